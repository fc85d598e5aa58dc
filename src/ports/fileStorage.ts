/**
 * A path in the app's private storage. It is relative because iOS can move the app's container.
 * `documents/` is durable; the system may purge `cache/`.
 */
export type StoragePath = `documents/${string}` | `cache/${string}`;

export interface StoredFile {
  path: StoragePath;
  byteCount: number;
  modifiedAt: number;
}

export interface FileStorage {
  /** Creates parent directories and overwrites. Not atomic: record the path after it resolves. */
  writeFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
  readFile(path: StoragePath): Promise<Uint8Array>;
  /** Resolves to null if the file does not exist. */
  getFileSize(path: StoragePath): Promise<number | null>;
  /** Creates parent directories and overwrites. */
  moveFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing path is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Lists the files directly in a directory. A missing directory is empty. */
  listFiles(directoryPath: StoragePath): Promise<StoredFile[]>;
  /** Returns a URI for display, decoding, upload or sharing. Never persist it. */
  getFileUri(path: StoragePath): Promise<string>;
  getAvailableByteCount(): Promise<number>;
}
