import type { Widget, WidgetContent, WidgetEntry } from "../../src/ports/widget";

export interface RecordingWidget extends Widget {
  getTimeline(): readonly WidgetEntry[];
  /** Returns what the Home Screen displays at `instantMs`, or null before the first entry. */
  getContentAt(instantMs: number): WidgetContent | null;
  getImage(imageName: string): Uint8Array | null;
}

export function createRecordingWidget(): RecordingWidget {
  const images = new Map<string, Uint8Array>();
  let timeline: readonly WidgetEntry[] = [];

  return {
    async setTimeline(entries) {
      timeline = entries;
    },
    listImageNames: async () => [...images.keys()],
    async saveImage(imageName, jpegBytes) {
      images.set(imageName, jpegBytes);
    },
    async deleteImage(imageName) {
      images.delete(imageName);
    },

    getTimeline: () => timeline,
    getContentAt: (instantMs) =>
      timeline.findLast((entry) => entry.startsAt <= instantMs)?.content ?? null,
    getImage: (imageName) => images.get(imageName) ?? null,
  };
}
