import { sortBy, sumBy } from "es-toolkit";

import type { FileStorage, StoragePath } from "../../ports/fileStorage";
import { createSerialQueue } from "../../utils/serialQueue";
import type { CopyImage } from "./keptCopy";

const MAX_CACHE_BYTE_COUNT = 200_000_000;
// Evicting below the limit keeps a full cache from listing its directory on each write.
const EVICTION_TARGET_RATIO = 0.8;
const CACHE_DIRECTORY: StoragePath = "cache/keep/images";

type CachedImage = Pick<CopyImage, "sha256" | "byteCount">;

/** JPEGs by checksum, evicted oldest first. Nothing may depend on an entry's presence. */
export interface ImageCache {
  findPath(image: CachedImage): Promise<StoragePath | null>;
  addImage(image: CachedImage, bytes: Uint8Array): Promise<StoragePath>;
  clearImages(): Promise<void>;
}

function getCachePath(image: CachedImage): StoragePath {
  return `${CACHE_DIRECTORY}/${image.sha256}.jpg`;
}

export function createImageCache(
  fileStorage: FileStorage,
  maxByteCount: number = MAX_CACHE_BYTE_COUNT,
): ImageCache {
  const runExclusively = createSerialQueue();
  // An upper bound. It is unknown until the first write lists the directory.
  let usedByteCount = Infinity;

  async function evictImages(): Promise<void> {
    const files = sortBy(await fileStorage.listFiles(CACHE_DIRECTORY), ["modifiedAt"]);
    usedByteCount = sumBy(files, (file) => file.byteCount);
    for (const file of files) {
      if (usedByteCount <= maxByteCount * EVICTION_TARGET_RATIO) return;
      await fileStorage.deletePath(file.path);
      usedByteCount -= file.byteCount;
    }
  }

  return {
    async findPath(image) {
      // A write that was interrupted leaves a shorter file.
      const path = getCachePath(image);
      return (await fileStorage.getFileSize(path)) === image.byteCount ? path : null;
    },

    addImage: (image, bytes) =>
      runExclusively(async () => {
        if (usedByteCount + bytes.length > maxByteCount) await evictImages();
        usedByteCount += bytes.length;
        await fileStorage.writeFile(getCachePath(image), bytes);
        return getCachePath(image);
      }),

    clearImages: () => runExclusively(() => fileStorage.deletePath(CACHE_DIRECTORY)),
  };
}
