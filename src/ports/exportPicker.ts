export interface PickedFile {
  /** The file's name, or its "/"-separated path from the picked directory's name down. */
  path: string;
  byteCount: number;
  /** Reads a range without loading the rest of the file. The result is shorter at the end. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ExportSelection {
  /** Walks a directory lazily, so that the caller can stop at a limit. Iterate it once. */
  files: Iterable<PickedFile>;
  /** Deletes the temporary copies that the picker made. Never deletes the user's own files. */
  release(): Promise<void>;
}

/** Both methods resolve to null if the user cancels. */
export interface ExportPicker {
  pickFiles(): Promise<ExportSelection | null>;
  pickDirectory(): Promise<ExportSelection | null>;
}
