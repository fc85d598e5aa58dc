import { createSerialQueue } from "./serialQueue";

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made
 * before a run starts share it, so the result always reflects the state after the request.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueue(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
