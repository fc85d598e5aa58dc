export interface WidgetMemory {
  kind: "memory";
  /** A name that was passed to `saveImage`. */
  imageName: string;
  /** "2022" */
  title: string;
  /** "3 years ago" */
  subtitle: string;
  accessibilityLabel: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface WidgetMessage {
  kind: "message";
  message: string;
}

export type WidgetContent = WidgetMemory | WidgetMessage;

export interface WidgetEntry {
  /** Epoch milliseconds. The entry is displayed until the next one starts. */
  startsAt: number;
  content: WidgetContent;
}

/** The Home Screen widget. It runs in another process, so it has its own copy of each image. */
export interface Widget {
  /** Replaces the whole timeline. `entries` are in ascending order of `startsAt`. */
  setTimeline(entries: readonly WidgetEntry[]): Promise<void>;
  listImageNames(): Promise<string[]>;
  /** Atomic: a listed image is always complete. */
  saveImage(imageName: string, jpegBytes: Uint8Array): Promise<void>;
  deleteImage(imageName: string): Promise<void>;
}
