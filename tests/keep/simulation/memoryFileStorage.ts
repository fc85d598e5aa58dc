import type { FileStorage, StoragePath } from "../../../src/ports/fileStorage";

/** Synchronous inside, so that a simulation is deterministic. A file's URI is its path. */
export function createMemoryFileStorage() {
  const files = new Map<StoragePath, Uint8Array>();
  const disk = { isFull: false };

  function getBytes(path: StoragePath) {
    const bytes = files.get(path);
    if (bytes === undefined) throw new Error(`No file at ${path}`);
    return bytes;
  }

  function listPaths(prefix: string) {
    return [...files.keys()].filter((path) => path === prefix || path.startsWith(`${prefix}/`));
  }

  const fileStorage: FileStorage = {
    async writeFile(path, bytes) {
      if (disk.isFull) throw new Error("The disk is full");
      files.set(path, bytes);
    },
    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, getBytes(sourcePath));
      files.delete(sourcePath);
    },
    async deletePath(prefix) {
      for (const path of listPaths(prefix)) files.delete(path);
    },
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path, index) => ({
        path,
        byteCount: getBytes(path).length,
        modifiedAt: index,
      })),
    readFile: async (path) => getBytes(path),
    getFileSize: async (path) => files.get(path)?.length ?? null,
    getFileUri: async (path) => path,
    getAvailableByteCount: async () => (disk.isFull ? 0 : Infinity),
  };
  return { fileStorage, disk, getBytes, listPaths };
}
