import type { Unsubscribe } from "./subscription";

export type PhotoAccess = "undetermined" | "full" | "limited" | "denied";

/** The fields that a bulk listing provides without opening the file. */
export interface LibraryPhoto {
  /** Locates the photo on this phone only. Android reuses these values. */
  libraryId: string;
  fileName: string;
  /** Directory that contains the file. Null on iOS. */
  directoryPath: string | null;
  /** Epoch milliseconds as the library reports them: possibly fractional, 0, implausible or null. */
  createdAt: number | null;
  /** Changes when the photo or its location is edited. Absent if unknown. */
  modifiedAt?: number;
  width: number;
  height: number;
  /** The iOS screenshot subtype. Always false on Android. */
  hasScreenshotFlag: boolean;
}

/** Per-photo metadata, unparsed. A field is null if it is absent or would need a download. */
export interface PhotoMetadata {
  /** EXIF DateTimeOriginal, such as "2021:07:04 20:30:01". */
  exifDateTime: string | null;
  /** EXIF OffsetTimeOriginal, such as "+02:00". */
  exifOffset: string | null;
  latitude: number | null;
  longitude: number | null;
}

export interface LibrarySummary {
  photoCount: number;
  /** The earliest non-zero `createdAt`, or null if no photo has one. */
  earliestCreatedAt: number | null;
  /** Opaque value that changes when a photo is added, deleted or modified. */
  revision: string;
}

export interface LibraryPage {
  photos: LibraryPhoto[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** The camera roll, still photos only. Only `getFullImageUri` may use the network. */
export interface PhotoLibrary {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the system picker for limited access. The selection arrives as a change event. */
  presentLimitedPicker(): Promise<void>;
  subscribeToChanges(listener: () => void): Unsubscribe;

  getSummary(): Promise<LibrarySummary>;
  /** Lists every photo with `startMs <= createdAt < endMs`. */
  listPhotosInRange(startMs: number, endMs: number): Promise<LibraryPhoto[]>;
  /** Pages through all photos, undated ones included. Rejects if `cursor` is no longer valid. */
  listPhotoPage(cursor: string | null, pageSize: number): Promise<LibraryPage>;
  /** Null if the photo is deleted or outside the limited selection. Rejects without access. */
  getPhoto(libraryId: string): Promise<LibraryPhoto | null>;
  readMetadata(libraryId: string): Promise<PhotoMetadata>;

  /** Returns a local image URI. `longEdge` in pixels is a hint; the image may have another size. */
  getPreviewUri(libraryId: string, longEdge: number): Promise<string>;
  /** Returns a local URI of the full-quality image. Rejects if it is offloaded and unreachable. */
  getFullImageUri(libraryId: string): Promise<string>;

  /** Shows the system confirmation, if any. "deleted" means that the photo is verified absent. */
  deletePhoto(libraryId: string): Promise<"deleted" | "cancelled">;
  /** Adds a JPEG to the library, which takes the date and location from its EXIF. */
  savePhoto(jpegUri: string): Promise<void>;
}
