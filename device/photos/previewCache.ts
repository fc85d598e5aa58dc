import { once } from "es-toolkit";
import { Directory, File, Paths } from "expo-file-system";

/** More than any screen displays at once. */
export const MAX_PREVIEW_COUNT_PER_SIZE = 100;

/** Writes the preview to `destinationUri`. Resolves to false if it is unavailable. */
type PreviewWriter = (destinationUri: string) => Promise<boolean>;

export interface PreviewCache {
  /** Returns the URI of the cached file, calling `write` on a miss. Null if it is unavailable. */
  loadPreview(longEdge: number, key: string, write: PreviewWriter): Promise<string | null>;
}

/** Each `longEdge` has its own LRU order, so that scoring never evicts a displayed preview. */
export function createPreviewCache(): PreviewCache {
  const directory = new Directory(Paths.cache, "photo-previews");
  const urisByLongEdge = new Map<number, Set<string>>();

  const deletePreviousLaunchFiles = once(() => {
    if (directory.exists) directory.delete();
  });

  function recordUse(longEdge: number, uri: string): void {
    const uris = urisByLongEdge.get(longEdge) ?? new Set<string>();
    urisByLongEdge.set(longEdge, uris);
    uris.delete(uri);
    uris.add(uri);
    if (uris.size <= MAX_PREVIEW_COUNT_PER_SIZE) return;

    const [oldestUri] = uris;
    uris.delete(oldestUri);
    const oldestFile = new File(oldestUri);
    if (oldestFile.exists) oldestFile.delete();
  }

  return {
    async loadPreview(longEdge, key, write) {
      deletePreviousLaunchFiles();
      // The system can purge the cache directory at any time.
      directory.create({ idempotent: true });
      const file = new File(directory, `${longEdge}-${key.replace(/[^\w-]/g, "_")}.jpg`);
      if (!file.exists && !(await write(file.uri))) return null;
      recordUse(longEdge, file.uri);
      return file.uri;
    },
  };
}
