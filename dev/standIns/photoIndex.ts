import hashString from "@emotion/hash";
import { sortedIndexBy } from "es-toolkit/compat";

import type { LibraryPage, LibraryPhoto, LibrarySummary } from "../../src/ports/photoLibrary";

/** An immutable, sorted view of a library's photos. */
export interface PhotoIndex {
  summary: LibrarySummary;
  listRange(startMs: number, endMs: number): LibraryPhoto[];
  /** Newest first. As on iOS, the cursor is the id of the previous page's last photo. */
  listPage(cursor: string | null, pageSize: number): LibraryPage;
}

type Dated = Pick<LibraryPhoto, "createdAt">;

function getSortKey(photo: Dated): number {
  return photo.createdAt ?? Number.MIN_SAFE_INTEGER;
}

export function createPhotoIndex(unsortedPhotos: readonly LibraryPhoto[]): PhotoIndex {
  const photos = [...unsortedPhotos].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
  const indexesById = new Map(photos.map((photo, index) => [photo.libraryId, index]));

  function findLowerBound(createdAt: number): number {
    return sortedIndexBy<Dated>(photos, { createdAt }, getSortKey);
  }

  return {
    summary: {
      photoCount: photos.length,
      earliestCreatedAt: photos.find((photo) => photo.createdAt)?.createdAt ?? null,
      // Derived from the content, so that an unchanged library has the same revision after a reload.
      revision: hashString(JSON.stringify(photos)),
    },

    listRange: (startMs, endMs) =>
      photos.slice(findLowerBound(startMs), findLowerBound(endMs)).reverse(),

    listPage(cursor, pageSize) {
      const endIndex = cursor === null ? photos.length : indexesById.get(cursor);
      if (endIndex === undefined) throw new Error(`The photo of cursor ${cursor} does not exist.`);
      const startIndex = Math.max(0, endIndex - pageSize);
      return {
        photos: photos.slice(startIndex, endIndex).reverse(),
        nextCursor: startIndex === 0 ? null : photos[startIndex].libraryId,
      };
    },
  };
}
