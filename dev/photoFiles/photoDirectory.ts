import { hash } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { isNotNil, mapAsync } from "es-toolkit";

import type { OffsetResolver } from "../../src/time/timeZone";
import type { PhotoRecord } from "../standIns/photoRecord";
import { readPhotoFile } from "./readPhotoFile";

export interface PhotoFile extends PhotoRecord {
  /** Changes when the file is modified. */
  version: string;
}

const IMAGE_EXTENSION = /\.(?:jpe?g|jpe|jfif|png|hei[cf]|hif|avif|webp|gif|tiff?)$/i;
const READ_CONCURRENCY = 8;

function hashText(text: string): string {
  return hash("sha256", text).slice(0, 20);
}

export function getLibraryId(absolutePath: string): string {
  return hashText(absolutePath);
}

/** Skips hidden entries, such as `.thumbnails/` and the `._IMG_1.jpg` files that macOS writes. */
async function listImagePaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  const pathLists = await mapAsync(entries, async (entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.name.startsWith(".")) return [];
    if (!entry.isDirectory()) return IMAGE_EXTENSION.test(entry.name) ? [entryPath] : [];
    return listImagePaths(entryPath).catch((error: Error) => {
      console.warn(`Skipped a directory: ${error.message}`);
      return [];
    });
  });
  return pathLists.flat().sort();
}

/** Returns a function that lists the images below `directory`, reading only new and changed files. */
export function createPhotoDirectoryReader(
  directory: string,
  resolvePhoneOffset: OffsetResolver,
): () => Promise<PhotoFile[]> {
  const filesByPath = new Map<string, PhotoFile>();

  async function describeFile(filePath: string): Promise<PhotoFile | null> {
    // The path is a broken link, or the file was deleted after the listing.
    const stats = await stat(filePath).catch(() => null);
    if (!stats?.isFile()) return null;
    const version = hashText(`${filePath}:${stats.size}:${stats.mtimeMs}`);
    const cachedFile = filesByPath.get(filePath);
    if (cachedFile?.version === version) return cachedFile;

    const file = {
      ...(await readPhotoFile(filePath, resolvePhoneOffset)),
      version,
      libraryId: getLibraryId(filePath),
      fileName: path.basename(filePath),
      directoryPath: path.dirname(filePath).replaceAll(path.sep, "/"),
      uri: pathToFileURL(filePath).href,
      isOffloaded: false,
      isUnreadable: false,
    };
    filesByPath.set(filePath, file);
    return file;
  }

  return async () => {
    const filePaths = await listImagePaths(path.resolve(directory));
    const files = await mapAsync(filePaths, describeFile, { concurrency: READ_CONCURRENCY });
    return files.filter(isNotNil);
  };
}
