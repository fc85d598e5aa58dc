import type { Widget } from "../src/ports/widget";

/** expo-widgets cannot render a layout on Android, and the layout imports iOS-only views. */
export function createWidget(): Widget | null {
  return null;
}
