import { loadAliases, saveAlias } from "../db/repositories/assetAliases";
import type { CachedPhoto } from "../db/repositories/libraryCache";
import { listCachedPhotos } from "../db/repositories/libraryCache";
import type { LibraryPhoto } from "../ports/photoLibrary";
import type { ServiceContext } from "../services/serviceContext";
import { isSamePhoto } from "./photoIdentity";
import { tryReadPhoto } from "./tryReadPhoto";

export interface IdRequest {
  photo: LibraryPhoto;
  derivedId: string;
  /** The id of this photo before an edit, or null if the cache does not know the photo. */
  previousId: string | null;
}

function getAliasKey({ photo, derivedId }: IdRequest): string {
  return `${derivedId}:${photo.directoryPath ?? ""}`;
}

/**
 * Returns a distinct asset id for each request, in order. Wherever an id differs from the derived
 * one, an alias records it, so that the photo gets the same id after a rebuild of the cache.
 */
export async function assignAssetIds(
  { ports, database }: ServiceContext,
  requests: readonly IdRequest[],
): Promise<string[]> {
  const aliasKeys = requests.map(getAliasKey);
  const aliases = await loadAliases(database, aliasKeys);
  const preferredIds = requests.map(
    (request, index) => aliases.get(aliasKeys[index]) ?? request.derivedId,
  );
  const cachedIds = new Set(
    (await listCachedPhotos(database, "id", preferredIds)).map(({ id }) => id),
  );
  const reservedIds = new Set(requests.map((request) => request.previousId));

  async function isStillInLibrary(cachedPhoto: CachedPhoto): Promise<boolean> {
    const photo = await tryReadPhoto(() => ports.photoLibrary.getPhoto(cachedPhoto.libraryId));
    return photo !== null && isSamePhoto(cachedPhoto, photo);
  }

  // An id whose cached photo has left the library is available: that is the same photo under a
  // new library id, as on a new phone.
  async function findAvailableId(preferredId: string): Promise<string> {
    for (let ordinal = 1; ; ordinal += 1) {
      const assetId = ordinal === 1 ? preferredId : `${preferredId}-${ordinal}`;
      if (reservedIds.has(assetId)) continue;
      const [owner] = await listCachedPhotos(database, "id", [assetId]);
      if (owner === undefined || !(await isStillInLibrary(owner))) return assetId;
    }
  }

  const assetIds: string[] = [];
  for (const [index, { photo, previousId }] of requests.entries()) {
    const preferredId = preferredIds[index];
    const hasIdCollision = cachedIds.has(preferredId) || reservedIds.has(preferredId);
    const assetId =
      previousId ?? (hasIdCollision ? await findAvailableId(preferredId) : preferredId);
    // Colliding photos with no directory share one alias key, which cannot tell them apart.
    const hasOwnAliasKey = previousId !== null || photo.directoryPath !== null;
    if (assetId !== preferredId && hasOwnAliasKey)
      await saveAlias(database, aliasKeys[index], assetId);
    reservedIds.add(assetId);
    assetIds.push(assetId);
  }
  return assetIds;
}
