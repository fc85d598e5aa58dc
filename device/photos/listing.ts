// Only the legacy API lists the iOS screenshot subtype and the Android path in bulk.
// Only the current API applies a limit in the database; the legacy API reads every matching row.
import { AssetField, MediaType, Query } from "expo-media-library";
import type { Asset as ListedAsset, AssetsOptions } from "expo-media-library/legacy";
import { getAssetsAsync } from "expo-media-library/legacy";

import type { LibraryPage, LibraryPhoto, LibrarySummary } from "../../src/ports/photoLibrary";
import { MIN_CAPTURE_YEAR } from "../../src/time/captureTime";

const FILE_SCHEME = "file://";
const RANGE_PAGE_SIZE = 1000;

// "default" is the row id on Android and the library's own order on iOS, newest first.
// Unlike a date it has no ties, so consecutive pages neither overlap nor skip a photo.
const PHOTO_QUERY: AssetsOptions = { mediaType: "photo", sortBy: "default" };

export function getDirectoryPath(filePath: string): string {
  return filePath.slice(0, filePath.lastIndexOf("/"));
}

/** Returns the text after "file://", which is still percent-encoded if `uri` is. */
export function removeFileScheme(uri: string): string {
  return uri.slice(FILE_SCHEME.length);
}

function convertAsset(asset: ListedAsset): LibraryPhoto {
  return {
    libraryId: asset.id,
    // Typed as a string, but both platforms can return null.
    fileName: asset.filename ?? "",
    // Android appends the path to the scheme without encoding it.
    directoryPath: asset.uri.startsWith(FILE_SCHEME)
      ? getDirectoryPath(removeFileScheme(asset.uri))
      : null,
    createdAt: asset.creationTime ?? null,
    modifiedAt: asset.modificationTime ?? undefined,
    // Android reports -1 for a file that it cannot decode.
    width: Math.max(asset.width, 0),
    height: Math.max(asset.height, 0),
    hasScreenshotFlag: asset.mediaSubtypes?.includes("screenshot") ?? false,
  };
}

async function queryPage(cursor: string | null, options: AssetsOptions): Promise<LibraryPage> {
  const page = await getAssetsAsync({ ...PHOTO_QUERY, ...options, after: cursor ?? undefined });
  return {
    photos: page.assets.map(convertAsset),
    nextCursor: page.hasNextPage ? page.endCursor : null,
  };
}

export function listPhotoPage(cursor: string | null, pageSize: number): Promise<LibraryPage> {
  return queryPage(cursor, { first: pageSize });
}

export async function listPhotosInRange(startMs: number, endMs: number): Promise<LibraryPhoto[]> {
  // Both native bounds are exclusive, and iOS times are fractional.
  const options = { first: RANGE_PAGE_SIZE, createdAfter: startMs - 1, createdBefore: endMs };
  const photos: LibraryPhoto[] = [];
  let cursor: string | null = null;
  do {
    const page: LibraryPage = await queryPage(cursor, options);
    photos.push(...page.photos);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return photos.filter(({ createdAt }) => createdAt !== null && createdAt >= startMs);
}

function createFirstPhotoQuery(key: AssetField, ascending: boolean): Query {
  return new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .orderBy({ key, ascending })
    .limit(1);
}

async function findFirstCreatedAt(minCreatedAt: number): Promise<number | null> {
  const [photo] = await createFirstPhotoQuery(AssetField.CREATION_TIME, true)
    .gte(AssetField.CREATION_TIME, minCreatedAt)
    .exeForMetadata();
  return photo === undefined ? null : (photo.creationTime ?? 0);
}

async function findEarliestCreatedAt(): Promise<number | null> {
  // A scanned print can be dated before 1970, whereas exactly 0 encodes "no date".
  const createdAt = await findFirstCreatedAt(Date.UTC(MIN_CAPTURE_YEAR, 0, 1));
  return createdAt === 0 ? findFirstCreatedAt(1) : createdAt;
}

export async function getSummary(): Promise<LibrarySummary> {
  const [{ totalCount, assets }, [lastModified], earliestCreatedAt] = await Promise.all([
    getAssetsAsync({ ...PHOTO_QUERY, first: 1 }),
    createFirstPhotoQuery(AssetField.MODIFICATION_TIME, false).exeForMetadata(),
    findEarliestCreatedAt(),
  ]);
  // The newest id detects a deletion combined with the addition of an old, unmodified file.
  const revision = [totalCount, assets[0]?.id, lastModified?.id, lastModified?.modificationTime];
  return { photoCount: totalCount, earliestCreatedAt, revision: JSON.stringify(revision) };
}
