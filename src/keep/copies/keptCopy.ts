import type { CopyMetadata } from "../../../api/copies";
import { MINUTE_MS } from "../../time/calendarDate";

const MAX_ATTEMPT_COUNT = 5;
export const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const FIRST_RETRY_DELAYS_MS: readonly number[] = [MINUTE_MS, 5 * MINUTE_MS];

export type CopyState = "queued" | "uploading" | "stored" | "failed";

/** "unreachable" and "unreadable" are transient; "quota" and "rejected" are 4xx refusals. */
export type FailureReason = "unreachable" | "unreadable" | "quota" | "rejected";

export interface CopyKey {
  userId: string;
  assetId: string;
}

/** Describes one JPEG. */
export interface CopyImage {
  sha256: string;
  byteCount: number;
  metadata: CopyMetadata;
  /** The library photo on this phone that the JPEG was encoded from, if known. */
  sourceLibraryId: string | null;
}

export interface KeptCopy extends CopyKey {
  state: CopyState;
  /** Includes the attempt in progress. */
  attemptCount: number;
  /** Epoch milliseconds. 0 means immediately. */
  nextAttemptAt: number;
  failureReason: FailureReason | null;
  /** True from before the first PUT until a DELETE is confirmed, because a reply can be lost. */
  mayBeOnServer: boolean;
  /** True if `image` is in the phone's durable storage, as opposed to its cache. */
  isRetained: boolean;
  /** True once "Save copies to Photos" has written it to the library. */
  isExported: boolean;
  /** The last image that the server confirmed, else the first one that was sent. */
  image: CopyImage | null;
}

export type CopyWithImage = KeptCopy & { image: CopyImage };

export type CopyEvent =
  | { type: "requeued" }
  | { type: "attemptStarted" }
  | { type: "requestPrepared"; image: CopyImage }
  | { type: "uploadConfirmed"; image: CopyImage }
  | { type: "attemptFailed"; reason: FailureReason; failedAt: number }
  /** The session or the entitlement ended, or the photo was hidden. */
  | { type: "attemptCancelled" }
  /** The process was killed during the attempt. */
  | { type: "attemptInterrupted" }
  | { type: "imageRetained" }
  | { type: "imageReleased" }
  /** `image` shows another photo than the asset with this id, and has moved to a row of its own. */
  | { type: "imageDetached" }
  | { type: "imageExported" }
  | { type: "deletionConfirmed" };

export function hasImage(copy: KeptCopy): copy is CopyWithImage {
  return copy.image !== null;
}

/** Returns 1 minute after the first failure, 5 after the second and 30 after any other. */
export function getRetryDelayMs(failureCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

export function createQueuedCopy({ userId, assetId }: CopyKey): KeptCopy {
  return {
    userId,
    assetId,
    state: "queued",
    attemptCount: 0,
    nextAttemptAt: 0,
    failureReason: null,
    mayBeOnServer: false,
    isRetained: false,
    isExported: false,
    image: null,
  };
}

function recordFailure(copy: KeptCopy, reason: FailureReason, nextAttemptAt: number): KeptCopy {
  const isTransient = reason === "unreachable" || reason === "unreadable";
  const canRetry = isTransient && copy.attemptCount < MAX_ATTEMPT_COUNT;
  return { ...copy, state: canRetry ? "queued" : "failed", failureReason: reason, nextAttemptAt };
}

/** The state machine of one copy. */
export function reduceCopy(copy: KeptCopy, event: CopyEvent): KeptCopy {
  const noAttempts = { attemptCount: 0, nextAttemptAt: 0, failureReason: null };
  switch (event.type) {
    case "requeued":
      return { ...copy, ...noAttempts, state: "queued" };
    case "attemptStarted":
      return { ...copy, state: "uploading", attemptCount: copy.attemptCount + 1 };
    case "requestPrepared":
      return { ...copy, mayBeOnServer: true, image: copy.image ?? event.image };
    case "uploadConfirmed": {
      const isRetained = copy.isRetained && copy.image?.sha256 === event.image.sha256;
      return { ...copy, ...noAttempts, state: "stored", isRetained, image: event.image };
    }
    case "attemptFailed":
      return recordFailure(copy, event.reason, event.failedAt + getRetryDelayMs(copy.attemptCount));
    case "attemptCancelled":
      return { ...copy, state: "queued", attemptCount: copy.attemptCount - 1 };
    case "attemptInterrupted":
      // The attempt counts, so a photo that crashes the decoder cannot crash every launch.
      return recordFailure(copy, "unreadable", 0);
    case "imageRetained":
      return { ...copy, isRetained: true };
    case "imageReleased":
      return { ...copy, isRetained: false };
    case "imageDetached":
      return { ...copy, isRetained: false, isExported: false, image: null };
    case "imageExported":
      return { ...copy, isExported: true };
    case "deletionConfirmed":
      return { ...copy, mayBeOnServer: false, image: copy.isRetained ? copy.image : null };
  }
}
