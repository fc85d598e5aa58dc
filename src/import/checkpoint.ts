import { delay } from "es-toolkit";

import { ImportError } from "./importProblem";

const TIME_SLICE_MS = 50;

/** Rejects once the import is cancelled. */
export type Checkpoint = () => Promise<void>;

/** File reads and inflation are synchronous, so only a timer lets touches and renders through. */
export function createCheckpoint(signal: AbortSignal): Checkpoint {
  let sliceStartedAt = performance.now();
  return async () => {
    if (performance.now() - sliceStartedAt > TIME_SLICE_MS) {
      await delay(0);
      sliceStartedAt = performance.now();
    }
    if (signal.aborted) throw new ImportError({ kind: "cancelled" });
  };
}
