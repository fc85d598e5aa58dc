import { Directory, File } from "expo-file-system";
import { createWidget as registerWidget, widgetsDirectory } from "expo-widgets";

import type { Widget } from "../src/ports/widget";
import { prepareStorageFile } from "./fileStorage";
import { MemoryWidget } from "./MemoryWidget";

/** Must equal the widget's `name` in app.config.ts. */
const WIDGET_NAME = "MemoryWidget";

export function createWidget(): Widget | null {
  // Null in a build that is signed without the App Group entitlement.
  if (!widgetsDirectory) return null;
  const directory = new Directory(widgetsDirectory);
  const nativeWidget = registerWidget(WIDGET_NAME, MemoryWidget);

  return {
    async setTimeline(entries) {
      // The props are stored in UserDefaults, which crashes the app on a null or undefined value.
      nativeWidget.updateTimeline(
        entries.map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props:
            content.kind === "memory"
              ? { memory: { ...content, imageUri: new File(directory, content.imageName).uri } }
              : { message: content.message },
        })),
      );
    },

    listImageNames: async () => directory.list().map((entry) => entry.name),

    async saveImage(imageName, jpegBytes) {
      const temporaryFile = prepareStorageFile(`cache/widget/${imageName}.partial`);
      temporaryFile.write(jpegBytes);
      await temporaryFile.move(new File(directory, imageName), { overwrite: true });
    },

    async deleteImage(imageName) {
      const file = new File(directory, imageName);
      if (file.exists) file.delete();
    },
  };
}
