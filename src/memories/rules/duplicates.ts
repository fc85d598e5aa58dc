import { isSamePicture } from "../../scoring/signature";
import { toEpochSecond } from "../../time/calendarDate";
import type { Asset } from "../asset";

// Bounds the signature comparisons per asset, so that a day of 1,500 photos stays linear.
const NEIGHBOR_COUNT = 40;

function isSameSecond(first: Asset, second: Asset): boolean {
  return toEpochSecond(first.takenAt) === toEpochSecond(second.takenAt);
}

/** Likeness alone cannot tell a duplicate from the next frame of a burst; the origin can. */
function canBeDuplicates(first: Asset, second: Asset): boolean {
  if (first.source.kind === "copy" || second.source.kind === "copy") {
    return isSameSecond(first, second) || first.timePrecision !== second.timePrecision;
  }
  if (first.source.kind !== second.source.kind) return true;
  if (first.timePrecision !== second.timePrecision) return true;
  return isSameSecond(first, second) && first.fileName === second.fileName;
}

function areDuplicates(first: Asset, second: Asset): boolean {
  return (
    first.scores !== null &&
    second.scores !== null &&
    canBeDuplicates(first, second) &&
    isSamePicture(first.scores.signature, second.scores.signature)
  );
}

// A stored copy comes first, so that one picture is never uploaded under two ids.
function comparePreference(first: Asset, second: Asset): number {
  return (
    Number(second.isMarkedAsMemory) - Number(first.isMarkedAsMemory) ||
    Number(second.hasStoredCopy) - Number(first.hasStoredCopy) ||
    Number(second.timePrecision === "exact") - Number(first.timePrecision === "exact") ||
    Number(second.source.kind === "library") - Number(first.source.kind === "library") ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Groups the assets that hold the same picture, the one to show first.
 * `sortedAssets` must be in capture order.
 */
export function findDuplicateGroups(sortedAssets: readonly Asset[]): Asset[][] {
  const [firstAsset] = sortedAssets;
  const hasSingleOrigin = sortedAssets.every(
    (asset) =>
      asset.source.kind === firstAsset.source.kind &&
      asset.timePrecision === firstAsset.timePrecision,
  );
  const groupedAssets = new Set<Asset>();
  const groups: Asset[][] = [];

  for (const [index, asset] of sortedAssets.entries()) {
    if (groupedAssets.has(asset)) continue;
    const group = [asset];
    const endIndex = Math.min(sortedAssets.length, index + 1 + NEIGHBOR_COUNT);
    for (let neighborIndex = index + 1; neighborIndex < endIndex; neighborIndex += 1) {
      const neighbor = sortedAssets[neighborIndex];
      if (hasSingleOrigin && !isSameSecond(asset, neighbor)) break;
      if (
        !groupedAssets.has(neighbor) &&
        group.every((member) => areDuplicates(member, neighbor))
      ) {
        group.push(neighbor);
        groupedAssets.add(neighbor);
      }
    }
    if (group.length > 1) groups.push(group.sort(comparePreference));
  }
  return groups;
}
