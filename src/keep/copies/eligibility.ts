import type { Asset } from "../../memories/asset";
import { isClutter } from "../../memories/rules/clutter";

export type UploadEligibility = "eligible" | "screenshot" | "unscored" | "clutter";

/** Neither the strictness setting nor "This is a memory" can make a document eligible. */
export function getUploadEligibility(asset: Asset): UploadEligibility {
  if (asset.isScreenshot) return "screenshot";
  if (asset.scores === null) return "unscored";
  return isClutter(asset.scores, "strict") ? "clutter" : "eligible";
}
