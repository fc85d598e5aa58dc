import { isNotNil } from "es-toolkit";
import { createStore, delMany, get, keys, set } from "idb-keyval";

import type { Clock } from "../../src/ports/clock";
import type { FileStorage, StoragePath, StoredFile } from "../../src/ports/fileStorage";

function toDirectoryPrefix(directoryPath: StoragePath): string {
  return directoryPath.endsWith("/") ? directoryPath : `${directoryPath}/`;
}

/** Stores each file in IndexedDB under its path. */
export function createBrowserFileStorage(clock: Clock): FileStorage {
  const store = createStore("perennial-files", "files");
  const objectUrls = new Map<StoragePath, string>();

  async function loadFile(path: StoragePath): Promise<File> {
    const file = await get<File>(path, store);
    if (file === undefined) throw new Error(`File does not exist: ${path}`);
    return file;
  }

  async function saveFile(path: StoragePath, content: BlobPart): Promise<void> {
    const type = /\.jpe?g$/i.test(path) ? "image/jpeg" : "";
    await set(path, new File([content], path, { type, lastModified: clock.getNow() }), store);
    objectUrls.delete(path);
  }

  async function deleteFiles(paths: StoragePath[]): Promise<void> {
    await delMany(paths, store);
    for (const path of paths) {
      URL.revokeObjectURL(objectUrls.get(path) ?? "");
      objectUrls.delete(path);
    }
  }

  async function describeFile(path: StoragePath): Promise<StoredFile | null> {
    const file = await get<File>(path, store);
    return file ? { path, byteCount: file.size, modifiedAt: file.lastModified } : null;
  }

  async function listPaths(prefix: string): Promise<StoragePath[]> {
    return (await keys<StoragePath>(store)).filter((path) => path.startsWith(prefix));
  }

  return {
    writeFile: (path, bytes) => saveFile(path, new Uint8Array(bytes)),
    readFile: async (path) => new Uint8Array(await (await loadFile(path)).arrayBuffer()),
    getFileSize: async (path) => (await describeFile(path))?.byteCount ?? null,
    async moveFile(sourcePath, destinationPath) {
      await saveFile(destinationPath, await loadFile(sourcePath));
      if (sourcePath !== destinationPath) await deleteFiles([sourcePath]);
    },
    deletePath: async (path) => deleteFiles([path, ...(await listPaths(toDirectoryPrefix(path)))]),
    async listFiles(directoryPath) {
      const prefix = toDirectoryPrefix(directoryPath);
      const childPaths = (await listPaths(prefix)).filter(
        (path) => !path.includes("/", prefix.length),
      );
      return (await Promise.all(childPaths.map(describeFile))).filter(isNotNil);
    },
    async getFileUri(path) {
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(await loadFile(path));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async getAvailableByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
