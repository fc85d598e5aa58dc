import { isSameShot } from "../scoring/signature";
import type { Asset } from "./asset";
import { compareByCaptureTime } from "./rules/rank";

/** The longest interval between two consecutive frames. */
const MAX_FRAME_GAP_MS = 15_000;
/** The longest time from the first frame of a burst to its last. */
const MAX_BURST_DURATION_MS = 90_000;
/** The latest runs that accept frames. With two, one unrelated shot does not split a burst. */
const OPEN_RUN_COUNT = 2;

/** The first capture group of each pattern is common to all frames of one burst. */
const BURST_NAME_PATTERNS = [
  // Google Camera, Sony, Motorola: 00001IMG_00001_BURST20190704203001123_COVER.jpg
  /BURST(\d{14,17})/i,
  // Huawei, Xiaomi, OnePlus, LG: IMG_20190704_203001_BURST002.jpg
  /(\d{8}_?\d{6})_BURST\d{1,4}(?!\d)/i,
  // Samsung: 20190704_203001_002.jpg. With a prefix or above 100, the suffix is milliseconds.
  /^(\d{8}_\d{6})_(?:0\d\d|100)\.\w+$/,
];

/** Returns the burst identifier in a file name from an Android camera app, or null. */
export function parseBurstId(fileName: string): string | null {
  for (const pattern of BURST_NAME_PATTERNS) {
    const match = pattern.exec(fileName);
    if (match) return match[1];
  }
  return null;
}

/** Likeness is measured against the first frame, so that a slow pan does not chain. */
function canExtendRun(run: readonly Asset[], asset: Asset): boolean {
  const firstFrame = run[0];
  const lastFrame = run[run.length - 1];
  return (
    asset.takenAt - lastFrame.takenAt <= MAX_FRAME_GAP_MS &&
    asset.takenAt - firstFrame.takenAt <= MAX_BURST_DURATION_MS &&
    firstFrame.scores !== null &&
    asset.scores !== null &&
    isSameShot(firstFrame.scores.signature, asset.scores.signature)
  );
}

function findExtendableRun(runs: readonly Asset[][], asset: Asset): Asset[] | null {
  const minIndex = Math.max(0, runs.length - OPEN_RUN_COUNT);
  for (let index = runs.length - 1; index >= minIndex; index -= 1) {
    if (canExtendRun(runs[index], asset)) return runs[index];
  }
  return null;
}

/**
 * Returns the groups of two or more assets that share a `burstId`, or that have none and are
 * near-identical shots seconds apart. The result does not depend on the order of `assets`.
 */
export function findBursts(assets: readonly Asset[]): Asset[][] {
  const cameraBursts = new Map<string, Asset[]>();
  const runs: Asset[][] = [];
  for (const asset of [...assets].sort(compareByCaptureTime)) {
    if (asset.burstId !== null) {
      const frames = cameraBursts.get(asset.burstId);
      if (frames) frames.push(asset);
      else cameraBursts.set(asset.burstId, [asset]);
    } else if (asset.timePrecision === "exact" && asset.scores !== null) {
      const run = findExtendableRun(runs, asset);
      if (run) run.push(asset);
      else runs.push([asset]);
    }
  }
  return [...cameraBursts.values(), ...runs].filter((frames) => frames.length > 1);
}
