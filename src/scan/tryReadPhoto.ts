import { rejectOnTimeout } from "../utils/timeout";

const PHOTO_TIMEOUT_MS = 30_000;

/** Resolves to null if `readPhoto` rejects or hangs, so that one photo never stops a scan. */
export function tryReadPhoto<Result>(readPhoto: () => Promise<Result>): Promise<Result | null> {
  return rejectOnTimeout(readPhoto(), PHOTO_TIMEOUT_MS).catch(() => null);
}
