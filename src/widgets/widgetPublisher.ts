import { difference, isEqual } from "es-toolkit";

import { listAssetsById } from "../db/repositories/viewableAssets";
import type { Asset } from "../memories/asset";
import type { Widget, WidgetEntry } from "../ports/widget";
import { canReadLibrary } from "../scan/librarySlice";
import { tryReadPhoto } from "../scan/tryReadPhoto";
import type { CoreServices } from "../services/coreServices";
import { createCoalescedTask } from "../utils/coalescedTask";
import { getWidgetImageName, saveWidgetImage } from "./widgetImages";
import type { WidgetDay } from "./widgetTimeline";
import { createTimeline, createWidgetDay, listWidgetDates } from "./widgetTimeline";

/** Publishing and encoding are separate tasks, so that a removal never waits for an image. */
export interface WidgetPublisher {
  /** Sets the timeline from the saved images, and deletes the images that it does not use. */
  publishTimeline(): Promise<void>;
  /** Saves the images that the last timeline lacked, and publishes them. */
  saveMissingImages(): Promise<void>;
  /** Tells whether a candidate of the last timeline no longer exists. Reads no whole day. */
  hasDeletedCandidate(): Promise<boolean>;
  /** Allows another attempt for the images that could not be saved. */
  clearFailures(): void;
}

function listTimelineImageNames(timeline: readonly WidgetEntry[]): string[] {
  return timeline.flatMap(({ content }) => (content.kind === "memory" ? [content.imageName] : []));
}

export function createWidgetPublisher(core: CoreServices, widget: Widget): WidgetPublisher {
  const failedImageNames = new Set<string>();
  let publishedDays: WidgetDay[] = [];
  let publishedTimeline: WidgetEntry[] = [];

  const publishTimeline = createCoalescedTask(async () => {
    const { date, library } = core.store.getState();
    const dates = canReadLibrary(library.access) ? listWidgetDates(date.today) : [];
    const days: WidgetDay[] = [];
    // Sequential, so that a screen's query waits for at most one day.
    for (const widgetDate of dates) days.push(createWidgetDay(await core.days.loadDay(widgetDate)));

    const savedImageNames = await widget.listImageNames();
    const timeline = createTimeline(date.today, days, savedImageNames, core.ports.clock);
    if (!isEqual(timeline, publishedTimeline)) await widget.setTimeline(timeline);
    publishedDays = days;
    publishedTimeline = timeline;

    for (const imageName of difference(savedImageNames, listTimelineImageNames(timeline))) {
      await widget.deleteImage(imageName);
    }
  });

  function listAssetsWithoutImage(): Asset[] {
    const publishedImageNames = listTimelineImageNames(publishedTimeline);
    return publishedDays.flatMap(({ candidates }) => {
      for (const asset of candidates) {
        const imageName = getWidgetImageName(asset);
        if (publishedImageNames.includes(imageName)) return [];
        if (!failedImageNames.has(imageName)) return [asset];
      }
      return [];
    });
  }

  const saveMissingImages = createCoalescedTask(async () => {
    let assets = listAssetsWithoutImage();
    while (assets.length > 0) {
      for (const asset of assets) {
        const isSaved = await tryReadPhoto(() =>
          saveWidgetImage(core, widget, asset).then(() => true),
        );
        if (!isSaved) failedImageNames.add(getWidgetImageName(asset));
      }
      await publishTimeline();
      assets = listAssetsWithoutImage();
    }
  });

  return {
    publishTimeline,
    saveMissingImages,
    clearFailures: () => failedImageNames.clear(),

    async hasDeletedCandidate() {
      const assetIds = publishedDays.flatMap(({ candidates }) => candidates.map(({ id }) => id));
      return (await listAssetsById(core.database, assetIds)).length < assetIds.length;
    },
  };
}
