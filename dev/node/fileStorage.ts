import { mkdir, readdir, readFile, rename, rm, stat, statfs, writeFile } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { isNotNil } from "es-toolkit";

import type { FileStorage, StoragePath, StoredFile } from "../../src/ports/fileStorage";

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code !== "ENOENT") throw error;
  return null;
}

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  function resolvePath(storagePath: StoragePath): string {
    if (storagePath.split(/[\\/]/).includes("..")) {
      throw new Error(`Storage path must not contain "..": ${storagePath}`);
    }
    return path.join(rootDirectory, storagePath);
  }

  async function createParentDirectory(storagePath: StoragePath): Promise<void> {
    await mkdir(path.dirname(resolvePath(storagePath)), { recursive: true });
  }

  async function describeFile(storagePath: StoragePath): Promise<StoredFile | null> {
    const stats = await stat(resolvePath(storagePath)).catch(ignoreMissingPath);
    if (!stats?.isFile()) return null;
    return { path: storagePath, byteCount: stats.size, modifiedAt: stats.mtimeMs };
  }

  return {
    async writeFile(storagePath, bytes) {
      await createParentDirectory(storagePath);
      await writeFile(resolvePath(storagePath), bytes);
    },
    readFile: async (storagePath) => new Uint8Array(await readFile(resolvePath(storagePath))),
    getFileSize: async (storagePath) => (await describeFile(storagePath))?.byteCount ?? null,
    async moveFile(sourcePath, destinationPath) {
      await createParentDirectory(destinationPath);
      await rename(resolvePath(sourcePath), resolvePath(destinationPath));
    },
    deletePath: async (storagePath) =>
      rm(resolvePath(storagePath), { recursive: true, force: true }),
    async listFiles(directoryPath) {
      const names = (await readdir(resolvePath(directoryPath)).catch(ignoreMissingPath)) ?? [];
      const paths = names.map((name) => path.posix.join(directoryPath, name) as StoragePath);
      return (await Promise.all(paths.map(describeFile))).filter(isNotNil);
    },
    getFileUri: async (storagePath) => pathToFileURL(resolvePath(storagePath)).href,
    async getAvailableByteCount() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
