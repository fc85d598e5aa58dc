// Follows WidgetObject.swift and WidgetsModule.swift in expo-widgets 57.
import { getContainerDirectory } from "./expoFileSystem";

interface TimelineEntry {
  date: Date;
  props: Record<string, any>;
}

/** The contents of the App Group's UserDefaults, by widget name. */
export const widgetStorage = new Map<string, { layout: unknown; timeline: TimelineEntry[] }>();

export let widgetsDirectory: string | null = null;

export function resetWidgets({ hasAppGroup = true } = {}) {
  const directory = getContainerDirectory("AppGroup/ExpoWidgets");
  directory.create({ intermediates: true, idempotent: true });
  widgetsDirectory = hasAppGroup ? directory.uri : null;
  widgetStorage.clear();
}

function assertPropertyList(value: unknown) {
  if (value === null || value === undefined) {
    throw new Error("Attempt to insert non-property list object");
  }
  if (typeof value === "object") Object.values(value).forEach(assertPropertyList);
}

export function createWidget(name: string, layout: unknown) {
  widgetStorage.set(name, { layout, timeline: [] });
  return {
    updateTimeline(timeline: TimelineEntry[]) {
      assertPropertyList(timeline);
      widgetStorage.set(name, { layout, timeline });
    },
  };
}
