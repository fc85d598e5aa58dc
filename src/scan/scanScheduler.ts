import { delay } from "es-toolkit";

import { loadListingState } from "../db/repositories/listingState";
import type { Unsubscribe } from "../ports/subscription";
import type { ServiceContext } from "../services/serviceContext";
import { selectViewedDate } from "../time/dateSlice";
import { createCoalescedTask } from "../utils/coalescedTask";
import { prepareUpcomingDays, runBackfill } from "./backfill";
import type { ContinuationPredicate } from "./continuation";
import { canReadLibrary, setDayScanResult, setPhotoAccess, setScanProgress } from "./librarySlice";
import type { Scanner } from "./scanner";

// On a later launch the cached day is already drawing, and the backfill must not slow that down.
const BACKFILL_DELAY_MS = 2000;

// Long enough for a tap's screen to open, or for a flick to come to rest.
export const TOUCH_PAUSE_MS = 1000;

/** Decides when to scan: the viewed day first, then the backfill, and only in the foreground. */
export interface ScanScheduler {
  start(): Unsubscribe;
  requestAccess(): Promise<void>;
  /** Suspends the backfill for `TOUCH_PAUSE_MS`. The viewed day's scan continues. */
  pauseBackfill(): void;
  /**
   * Cancels the running scan and starts another. Resolves when the viewed day is scanned, and
   * never rejects. `isForced` lists the whole library even if it reports no change.
   */
  restartScan(options?: { isForced: boolean }): Promise<void>;
}

export function createScanScheduler(
  { ports, database, store, events }: ServiceContext,
  scanner: Scanner,
): ScanScheduler {
  let currentScanNumber = 0;
  let isStarted = false;
  let isForeground = true;
  let hasStartedBackfill = false;
  let pausedUntil = 0;
  let viewedDayScan = Promise.resolve();

  function cancelScan(): void {
    currentScanNumber += 1;
  }

  function createContinuationPredicate(): ContinuationPredicate {
    const scanNumber = currentScanNumber;
    // The timer lets touches and rendering run between two units of work.
    return () => delay(0).then(() => scanNumber === currentScanNumber);
  }

  async function waitWhilePaused(): Promise<void> {
    while (performance.now() < pausedUntil) await delay(pausedUntil - performance.now());
  }

  async function scanRemainingDays(
    shouldContinue: ContinuationPredicate,
    isForced: boolean,
  ): Promise<void> {
    const state = store.getState();
    const { today } = state.date;
    const { completedRevision } = await loadListingState(database);
    const isFirstSinceLaunch = !hasStartedBackfill;
    hasStartedBackfill = true;
    if (completedRevision !== null && !isForced) {
      if (isFirstSinceLaunch) await delay(BACKFILL_DELAY_MS);
      // Any new photo starts a full listing, which on a large library can outlast the visit.
      await prepareUpcomingDays(scanner, today, shouldContinue);
    }
    await scanner.scanLibrary({
      shouldContinue,
      isForced,
      // Only the full listing finds the viewed day's photos that have no library date.
      onPageListed: () => scanner.analyzeDay(selectViewedDate(state), shouldContinue),
    });
    await runBackfill(scanner, today, shouldContinue);
  }

  async function scanViewedDay(isForced: boolean): Promise<void> {
    cancelScan();
    if (!isStarted || !isForeground) return;
    const shouldContinue = createContinuationPredicate();
    const date = selectViewedDate(store.getState());

    async function reportFailure(): Promise<void> {
      if (!(await shouldContinue())) return;
      store.dispatch(setScanProgress(null));
      store.dispatch(setDayScanResult({ date, result: "failed" }));
    }

    try {
      const access = await ports.photoLibrary.getAccess();
      store.dispatch(setPhotoAccess(access));
      if (!canReadLibrary(access)) return;
      await scanner.scanDay(date, shouldContinue);
      if (!(await shouldContinue())) return;
      store.dispatch(setDayScanResult({ date, result: "complete" }));
      void scanRemainingDays(() => waitWhilePaused().then(shouldContinue), isForced).catch(
        reportFailure,
      );
    } catch {
      await reportFailure();
    }
  }

  function restartScan({ isForced } = { isForced: false }): Promise<void> {
    viewedDayScan = scanViewedDay(isForced);
    return viewedDayScan;
  }

  // A cloud sync reports changes continuously, so a change never cancels the viewed day's scan.
  const rescanAfterChange = createCoalescedTask(() => viewedDayScan.then(() => restartScan()));

  function subscribeToViewedDate(): Unsubscribe {
    let viewedDate = selectViewedDate(store.getState());
    return store.subscribe(() => {
      const nextDate = selectViewedDate(store.getState());
      if (nextDate === viewedDate) return;
      viewedDate = nextDate;
      void restartScan();
    });
  }

  return {
    restartScan,

    pauseBackfill() {
      pausedUntil = performance.now() + TOUCH_PAUSE_MS;
    },

    async requestAccess() {
      store.dispatch(setPhotoAccess(await ports.photoLibrary.requestAccess()));
      void restartScan();
    },

    start() {
      const handleChange = (): void => void rescanAfterChange();
      const subscriptions = [
        subscribeToViewedDate(),
        ports.photoLibrary.subscribeToChanges(handleChange),
        ports.system.subscribeToForeground((isNowForeground) => {
          isForeground = isNowForeground;
          void restartScan();
        }),
      ];
      events.on("assetsImported", handleChange);
      isStarted = true;
      void restartScan();

      return () => {
        isStarted = false;
        cancelScan();
        events.off("assetsImported", handleChange);
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },
  };
}
