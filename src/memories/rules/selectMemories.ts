import { maxBy } from "es-toolkit";

import type { FilterSettings } from "../../settings/settings";
import type { Asset } from "../asset";
import { findBursts } from "../bursts";
import { isClutter } from "./clutter";
import { findDuplicateGroups, mergeDuplicates } from "./duplicates";
import { compareByCaptureTime, computeRank } from "./rank";

/** "pending" is a photo that the scan has not yet tried to score. */
export type ExclusionReason =
  | "other-day"
  | "muted"
  | "hidden"
  | "screenshot"
  | "pending"
  | "duplicate"
  | "burst"
  | "clutter";

export interface Exclusion {
  asset: Asset;
  reason: ExclusionReason;
}

export interface Memory {
  asset: Asset;
  rank: number;
  /** The duplicates and burst frames that `asset` represents. */
  collapsedAssets: Asset[];
}

/** The working state of one asset. The first rule that sets `reason` decides. */
interface Candidate extends Memory {
  reason: ExclusionReason | null;
}

function getUnconditionalReason(asset: Asset): ExclusionReason | null {
  if (asset.isHidden) return "hidden";
  if (asset.isScreenshot) return "screenshot";
  if (asset.scores === null && !asset.hasScoringFailed) return "pending";
  return null;
}

function excludeAsHidden(group: readonly Candidate[]): void {
  for (const candidate of group) candidate.reason ??= "hidden";
}

function collapseInto(
  representative: Candidate,
  group: readonly Candidate[],
  reason: ExclusionReason,
): void {
  for (const candidate of group) {
    if (candidate === representative || candidate.asset.isMarkedAsMemory) continue;
    candidate.reason = reason;
    representative.collapsedAssets.push(candidate.asset, ...candidate.collapsedAssets);
  }
}

function applyDuplicateRule(group: readonly Candidate[]): void {
  if (group.some(({ asset }) => asset.isHidden)) {
    excludeAsHidden(group);
  } else {
    collapseInto(group[0], group, "duplicate");
    group[0].asset = mergeDuplicates(group.map(({ asset }) => asset));
  }
}

function applyBurstRule(group: readonly Candidate[], collapseBursts: boolean): void {
  if (group.some(({ asset }) => asset.hidesBurst)) {
    excludeAsHidden(group.filter(({ asset }) => !asset.isMarkedAsMemory));
  } else if (collapseBursts) {
    const frames = group.filter((candidate) => candidate.reason === null);
    const burstPick = maxBy(frames, ({ asset }) => asset.scores?.qualityScore ?? -1);
    if (burstPick !== undefined) collapseInto(burstPick, frames, "burst");
  }
}

/** Applies the exclusion rules in order to the assets of one year's day, then ranks the rest. */
export function selectMemories(
  assets: readonly Asset[],
  filter: FilterSettings,
): { memories: Memory[]; exclusions: Exclusion[] } {
  const sortedAssets = [...assets].sort(compareByCaptureTime);
  const candidates = new Map<Asset, Candidate>();
  for (const asset of sortedAssets) {
    const rank = computeRank(asset.scores, filter.preferPeople);
    candidates.set(asset, {
      asset,
      rank,
      collapsedAssets: [],
      reason: getUnconditionalReason(asset),
    });
  }
  const getCandidate = (asset: Asset): Candidate => candidates.get(asset) as Candidate;

  // Hidden photos take part in grouping, so that no duplicate or later frame replaces them.
  const photos = sortedAssets.filter((asset) => !asset.isScreenshot);
  for (const group of findDuplicateGroups(photos)) applyDuplicateRule(group.map(getCandidate));

  const distinctPhotos = photos.filter((asset) => getCandidate(asset).reason !== "duplicate");
  for (const group of findBursts(distinctPhotos)) {
    applyBurstRule(group.map(getCandidate), filter.collapseBursts);
  }

  const memories: Memory[] = [];
  const exclusions: Exclusion[] = [];
  for (const { asset, rank, collapsedAssets, reason } of candidates.values()) {
    if (reason !== null) {
      exclusions.push({ asset, reason });
    } else if (
      !asset.isMarkedAsMemory &&
      asset.scores !== null &&
      isClutter(asset.scores, filter.strictness)
    ) {
      exclusions.push({ asset, reason: "clutter" });
    } else {
      memories.push({ asset, rank, collapsedAssets });
    }
  }
  memories.sort(
    (first, second) => second.rank - first.rank || compareByCaptureTime(first.asset, second.asset),
  );
  return { memories, exclusions };
}
