import { isSamePicture } from "../../scoring/signature";
import { toEpochSecond } from "../../time/calendarDate";
import type { Asset, Scores } from "../asset";
import { isImported } from "../asset";

// Bounds the signature comparisons per asset, so that a day of 1,500 photos stays linear.
const NEIGHBOR_COUNT = 40;

function isSameSecond(first: Asset, second: Asset): boolean {
  return toEpochSecond(first.takenAt) === toEpochSecond(second.takenAt);
}

interface ScoredFile {
  fileName: string;
  scores: Pick<Scores, "signature"> | null;
}

function getFileStem(fileName: string): string {
  return fileName.replace(/\.\w+$/, "").toLowerCase();
}

/** A transfer can convert a file or rename it. The next frame of a burst differs in both ways. */
export function canBeSameFile(first: ScoredFile, second: ScoredFile): boolean {
  return (
    getFileStem(first.fileName) === getFileStem(second.fileName) ||
    first.scores?.signature === second.scores?.signature
  );
}

/** Likeness alone cannot tell a duplicate from the next frame of a burst in the library. */
function canBeDuplicates(first: Asset, second: Asset): boolean {
  if (isImported(first) || isImported(second)) return true;
  if (first.timePrecision !== second.timePrecision) return true;
  if (!isSameSecond(first, second)) return false;
  if (first.source.kind === "library" && second.source.kind === "library")
    return first.fileName === second.fileName;
  // A copy that was saved back to the library has a new name and the copy's pixel size.
  const canBeSavedCopy =
    first.source.kind !== second.source.kind &&
    first.width === second.width &&
    first.height === second.height;
  return canBeSavedCopy || canBeSameFile(first, second);
}

function areDuplicates(first: Asset, second: Asset): boolean {
  return (
    first.scores !== null &&
    second.scores !== null &&
    canBeDuplicates(first, second) &&
    isSamePicture(first.scores.signature, second.scores.signature)
  );
}

// A file on the phone comes before a copy, which is smaller and may need a connection.
function comparePreference(first: Asset, second: Asset): number {
  return (
    Number(second.isMarkedAsMemory) - Number(first.isMarkedAsMemory) ||
    Number(first.source.kind === "copy") - Number(second.source.kind === "copy") ||
    Number(second.timePrecision === "exact") - Number(first.timePrecision === "exact") ||
    Number(second.source.kind === "library") - Number(first.source.kind === "library") ||
    Number(second.hasStoredCopy) - Number(first.hasStoredCopy) ||
    (second.scores?.qualityScore ?? 0) - (first.scores?.qualityScore ?? 0) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the first asset of a group, with the location and the stored copy that any has. */
export function mergeDuplicates(group: readonly Asset[]): Asset {
  return {
    ...group[0],
    coordinates: group.find((asset) => asset.coordinates !== null)?.coordinates ?? null,
    hasStoredCopy: group.some((asset) => asset.hasStoredCopy),
  };
}

/**
 * Groups the assets that hold the same picture, the one to show first.
 * `sortedAssets` must be in capture order.
 */
export function findDuplicateGroups(sortedAssets: readonly Asset[]): Asset[][] {
  const [firstAsset] = sortedAssets;
  const requiresSameSecond = sortedAssets.every(
    (asset) => !isImported(asset) && asset.timePrecision === firstAsset.timePrecision,
  );
  const groupedAssets = new Set<Asset>();
  const groups: Asset[][] = [];

  for (const [index, asset] of sortedAssets.entries()) {
    if (groupedAssets.has(asset)) continue;
    const group = [asset];
    const endIndex = Math.min(sortedAssets.length, index + 1 + NEIGHBOR_COUNT);
    for (let neighborIndex = index + 1; neighborIndex < endIndex; neighborIndex += 1) {
      const neighbor = sortedAssets[neighborIndex];
      if (requiresSameSecond && !isSameSecond(asset, neighbor)) break;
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
