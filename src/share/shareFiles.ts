import { randomInt } from "es-toolkit";

import type { Ports } from "../ports";
import type { StoragePath } from "../ports/fileStorage";
import type { Unsubscribe } from "../ports/subscription";
import type { ServiceContext } from "../services/serviceContext";
import { MINUTE_MS } from "../time/calendarDate";

export const SHARE_DIRECTORY = "cache/share";

/** On Android the receiving app reads the file after the share sheet has closed. */
export const SHARE_FILE_RETENTION_MS = 10 * MINUTE_MS;

export interface ShareFile {
  path: StoragePath;
  fileName: string;
}

/** The recipient sees the name, so it holds nothing from the original but the year. */
export function createShareFile(year: number): ShareFile {
  const fileName = `Perennial-${year}-${randomInt(10_000_000, 100_000_000)}.jpg`;
  return { path: `${SHARE_DIRECTORY}/${fileName}`, fileName };
}

export async function deleteExpiredShareFiles({
  clock,
  fileStorage,
}: Pick<Ports, "clock" | "fileStorage">): Promise<void> {
  for (const { path, modifiedAt } of await fileStorage.listFiles(SHARE_DIRECTORY)) {
    // The age is negative if the user has set the clock back.
    const ageMs = Math.abs(clock.getNow() - modifiedAt);
    if (ageMs >= SHARE_FILE_RETENTION_MS) await fileStorage.deletePath(path);
  }
}

/** Deletes the expired files now, on each resume and periodically. */
export function startShareCleanup({
  ports,
  events,
}: Pick<ServiceContext, "ports" | "events">): Unsubscribe {
  let cancelTimer: (() => void) | null = null;

  function runCleanup(): void {
    cancelTimer?.();
    cancelTimer = ports.clock.startTimer(runCleanup, SHARE_FILE_RETENTION_MS);
    // The next run retries a failed deletion.
    deleteExpiredShareFiles(ports).catch(() => undefined);
  }

  events.on("appResumed", runCleanup);
  runCleanup();
  return () => {
    events.off("appResumed", runCleanup);
    cancelTimer?.();
  };
}
