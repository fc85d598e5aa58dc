export interface SharedJpeg {
  /** From `FileStorage.getFileUri`. */
  uri: string;
  /** The file's base name, for a platform whose URIs do not contain it. */
  fileName: string;
}

export interface Sharing {
  /**
   * Opens the system share sheet, and resolves when it closes, whether or not the user shared.
   * On Android the receiving app can read the file after that.
   */
  shareJpeg(jpeg: SharedJpeg): Promise<void>;
}
