import { noop } from "es-toolkit";

import type { Clock } from "../ports/clock";
import type { Unsubscribe } from "../ports/subscription";
import { createCoalescedTask } from "../utils/coalescedTask";
import { getRetryDelayMs } from "./copies/keptCopy";

export interface BackgroundTask {
  start(): Unsubscribe;
  /** Resolves after a run that began after this call. Never rejects. Does nothing until `start`. */
  requestRun(): Promise<void>;
}

/**
 * `work` resolves to the delay in milliseconds before its next run, or to null if it needs none.
 * If it rejects, it runs again with backoff, without a limit.
 */
export function createBackgroundTask(
  clock: Clock,
  work: () => Promise<number | null>,
): BackgroundTask {
  let isStarted = false;
  let failureCount = 0;
  let cancelTimer: () => void = noop;

  async function runWork(): Promise<number | null> {
    try {
      const delayMs = await work();
      failureCount = 0;
      return delayMs;
    } catch {
      failureCount += 1;
      return getRetryDelayMs(failureCount);
    }
  }

  const requestRun = createCoalescedTask(async () => {
    if (!isStarted) return;
    cancelTimer();
    const delayMs = await runWork();
    if (isStarted && delayMs !== null)
      cancelTimer = clock.startTimer(() => void requestRun(), delayMs);
  });

  return {
    requestRun,
    start() {
      isStarted = true;
      return () => {
        isStarted = false;
        cancelTimer();
      };
    },
  };
}
