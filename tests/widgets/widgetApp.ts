import { delay } from "es-toolkit";
import { onTestFinished, vi } from "vitest";

import { setDayScanResult } from "../../src/scan/librarySlice";
import { startWidgetSync } from "../../src/widgets/widgetSync";
import { createScriptedApp } from "../support/scriptedApp";

type Options = NonNullable<Parameters<typeof createScriptedApp>[0]>;

const DEFAULT_OPTIONS: Options = {
  photos: [
    { fileName: "good.jpg", takenAt: "2024-01-08T10:00:00Z" },
    { fileName: "best.jpg", takenAt: "2021-01-08T10:00:00Z" },
    { fileName: "tomorrow.jpg", takenAt: "2026-01-09T10:00:00Z" },
  ],
  scores: { "good.jpg": { qualityScore: 0.6 }, "best.jpg": { qualityScore: 0.9 } },
};

/** Every port that the sync uses resolves in microtasks, so one macrotask completes its work. */
export function flushPromises() {
  return delay(0);
}

/** Each encoded image contains its source's file name, so a test can tell which photo it shows. */
export async function createWidgetApp(options: Options = {}) {
  const app = await createScriptedApp({ ...DEFAULT_OPTIONS, ...options });
  const { clock, fileStorage, imageEncoder, widget } = app.ports;

  const temporaryFiles = new Map<string, Uint8Array>();
  const encodeJpeg = vi.spyOn(imageEncoder, "encodeJpeg").mockImplementation(async (request) => {
    const fileName = request.sourceUri.replace("memory://", "");
    temporaryFiles.set(request.destinationPath, new TextEncoder().encode(fileName));
    return { width: 640, height: 480 };
  });
  vi.spyOn(fileStorage, "readFile").mockImplementation(async (path) => temporaryFiles.get(path)!);
  vi.spyOn(fileStorage, "deletePath").mockImplementation(async (path) => {
    temporaryFiles.delete(path);
  });

  const readFileName = (imageName: string) => new TextDecoder().decode(widget.getImage(imageName)!);

  return Object.assign(app, {
    encodeJpeg,
    temporaryFiles,

    async startSync() {
      const stopSync = startWidgetSync(app.services);
      onTestFinished(stopSync);
      await flushPromises();
      return stopSync;
    },
    async finishTodayScan() {
      await app.runFullScan();
      app.services.store.dispatch(setDayScanResult({ date: app.getToday(), result: "complete" }));
      await flushPromises();
    },
    /** Returns the file name of the displayed photo, or the displayed message. */
    getDisplayedContent(instant?: string) {
      const content = widget.getContentAt(instant ? Date.parse(instant) : clock.getNow());
      return content?.kind === "memory" ? readFileName(content.imageName) : content?.message;
    },
    listSavedFileNames: async () => (await widget.listImageNames()).map(readFileName).sort(),
  });
}

/** Returns an app whose widget has been published after a scan of today and tomorrow. */
export async function createSyncedWidgetApp(options: Options = {}) {
  const app = await createWidgetApp(options);
  await app.runFullScan("2027-01-09");
  await app.finishTodayScan();
  return Object.assign(app, { stopSync: await app.startSync() });
}
