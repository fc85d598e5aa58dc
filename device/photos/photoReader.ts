import type { LibraryPhoto, PhotoLibrary } from "../../src/ports/photoLibrary";

/** The per-photo operations, which differ between iOS and Android. */
export interface PhotoReader extends Pick<
  PhotoLibrary,
  "readMetadata" | "getPreviewUri" | "getFullImageUri"
> {
  /** Returns the photo as a listing would, or null if listings omit it. Rejects if it is absent. */
  readPhoto(libraryId: string): Promise<LibraryPhoto | null>;
  /** Matches the message of the error that a cancelled delete confirmation produces. */
  deleteCancelledPattern: RegExp;
}
