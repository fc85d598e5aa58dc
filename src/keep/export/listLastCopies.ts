import { groupBy, keyBy } from "es-toolkit";

import { listHiddenItems } from "../../db/repositories/hiddenItems";
import { listCandidateOriginalIds, listViewableCopies } from "../../db/repositories/keptCopies";
import { listAssetsById } from "../../db/repositories/viewableAssets";
import type { Asset } from "../../memories/asset";
import { canReadLibrary } from "../../scan/librarySlice";
import { toEpochSecond } from "../../time/calendarDate";
import { isCopyRedundant } from "../copies/copyMatching";
import type { CopyWithImage } from "../copies/keptCopy";
import { hasImage } from "../copies/keptCopy";
import type { KeepContext } from "../keepContext";

export interface LastCopies {
  visibleCopies: CopyWithImage[];
  hiddenCopies: CopyWithImage[];
}

async function listCandidateOriginals(
  { ports, database, scanner }: KeepContext,
  userId: string,
): Promise<Asset[]> {
  const isLibraryReadable = canReadLibrary(await ports.photoLibrary.getAccess());
  // Removes the rows of photos that were deleted outside the app.
  if (isLibraryReadable) await scanner.scanLibrary();
  const assets = await listAssetsById(database, await listCandidateOriginalIds(database, userId));
  return assets.filter(
    ({ source }) => source.kind === "import" || (source.kind === "library" && isLibraryReadable),
  );
}

/** Lists the copies whose picture is in neither the library nor an import. */
export async function listLastCopies(context: KeepContext, userId: string): Promise<LastCopies> {
  const { database } = context;
  const assets = await listCandidateOriginals(context, userId);
  const assetsById = keyBy(assets, (asset) => asset.id);
  const assetsBySecond = groupBy(assets, (asset) => toEpochSecond(asset.takenAt));

  function isLastCopy(copy: CopyWithImage): boolean {
    const second = toEpochSecond(Date.parse(copy.image.metadata.takenAt));
    const candidates = [assetsById[copy.assetId] ?? [], assetsBySecond[second] ?? []].flat();
    return !candidates.some((asset) => isCopyRedundant(copy, asset));
  }

  const copies = (await listViewableCopies(database, userId)).filter(hasImage).filter(isLastCopy);
  const hiddenIds = new Set((await listHiddenItems(database)).map((item) => item.assetId));
  return {
    visibleCopies: copies.filter((copy) => !hiddenIds.has(copy.assetId)),
    hiddenCopies: copies.filter((copy) => hiddenIds.has(copy.assetId)),
  };
}
