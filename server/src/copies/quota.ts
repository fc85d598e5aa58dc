import type { Quota } from "../limits";
import type { StoredImage, Usage } from "./copyRepository";

/** Returns the usage after `image` is stored in place of `replacedImage`, if there is one. */
export function computeNextUsage(
  usage: Usage,
  image: StoredImage,
  replacedImage: StoredImage | undefined,
): Usage {
  return {
    copyCount: usage.copyCount + (replacedImage === undefined ? 1 : 0),
    usedBytes: usage.usedBytes + image.byteCount - (replacedImage?.byteCount ?? 0),
  };
}

export function isWithinQuota(usage: Usage, quota: Quota): boolean {
  return usage.copyCount <= quota.maxCopyCount && usage.usedBytes <= quota.maxBytes;
}
