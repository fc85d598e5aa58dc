import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage, StoragePath } from "../src/ports/fileStorage";

export function getStorageUri(path: StoragePath): string {
  const [rootName, ...segments] = path.split("/");
  if (segments.includes("..")) throw new Error('A storage path must not contain ".."');
  const rootDirectory = rootName === "documents" ? Paths.document : Paths.cache;
  return Paths.join(rootDirectory, segments.join("/"));
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareStorageFile(path: StoragePath): File {
  const file = new File(getStorageUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createFileStorage(): FileStorage {
  return {
    writeFile: async (path, bytes) => prepareStorageFile(path).write(bytes),
    readFile: async (path) => new File(getStorageUri(path)).bytes(),

    async getFileSize(path) {
      const file = new File(getStorageUri(path));
      return file.exists ? file.size : null;
    },

    async moveFile(sourcePath, destinationPath) {
      const sourceFile = new File(getStorageUri(sourcePath));
      // With `overwrite`, iOS deletes the destination before it looks at the source.
      if (!sourceFile.exists) throw new Error("The file at sourcePath does not exist");
      if (sourcePath === destinationPath) return;
      await sourceFile.move(prepareStorageFile(destinationPath), { overwrite: true });
    },

    async deletePath(path) {
      const directory = new Directory(getStorageUri(path));
      const entry = directory.exists ? directory : new File(getStorageUri(path));
      if (entry.exists) entry.delete();
    },

    async listFiles(directoryPath) {
      const directory = new Directory(getStorageUri(directoryPath));
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          path: `${directoryPath.replace(/\/$/, "")}/${file.name}` as StoragePath,
          byteCount: file.size,
          modifiedAt: file.lastModified ?? 0,
        }));
    },

    getFileUri: async (path) => getStorageUri(path),
    getAvailableByteCount: async () => Paths.availableDiskSpace,
  };
}
