import { isEqual, noop } from "es-toolkit";

import { affectsAnyDate } from "../memories/rules/matching";
import type { Unsubscribe } from "../ports/subscription";
import { isScanningViewedDay } from "../scan/isScanningViewedDay";
import type { CoreServices } from "../services/coreServices";
import type { AppEventMap } from "../state/events";
import type { AppState } from "../state/store";
import { createWidgetPublisher } from "./widgetPublisher";
import { listWidgetDates } from "./widgetTimeline";

/** A scan reports a change per photo. Its changes are published at most this often. */
export const SYNC_INTERVAL_MS = 5000;

function selectSyncTriggers(state: AppState): unknown[] {
  return [state.date.today, state.date.timeZone, state.library.access, isScanningViewedDay(state)];
}

/** Keeps the widget's timeline current for today and the following week. */
export function startWidgetSync(core: CoreServices): Unsubscribe {
  const { ports, store, events } = core;
  if (ports.widget === null) return noop;

  const publisher = createWidgetPublisher(core, ports.widget);
  let syncTriggers: unknown[] = [];
  let cancelTimer: (() => void) | null = null;
  let isOutdated = true;

  async function syncWidget(): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    isOutdated = false;
    try {
      await publisher.publishTimeline();
      if (!isScanningViewedDay(store.getState())) await publisher.saveMissingImages();
    } catch {
      // The next change, or the next move to the background, retries.
      isOutdated = true;
    }
  }

  async function handleMemoriesChange({
    monthDays,
  }: AppEventMap["memoriesChanged"]): Promise<void> {
    const state = store.getState();
    if (!affectsAnyDate(monthDays, listWidgetDates(state.date.today))) return;
    isOutdated = true;
    if (!isScanningViewedDay(state)) {
      cancelTimer ??= ports.clock.startTimer(() => void syncWidget(), SYNC_INTERVAL_MS);
    }
    // Hiding, muting and filter changes report null. Like a deletion, they do not wait.
    const mayRemoveMemory =
      monthDays === null || (await publisher.hasDeletedCandidate().catch(() => false));
    if (mayRemoveMemory) await syncWidget();
  }

  function handleStateChange(): void {
    const state = store.getState();
    if (isEqual(selectSyncTriggers(state), syncTriggers)) return;
    syncTriggers = selectSyncTriggers(state);
    isOutdated = true;
    if (!isScanningViewedDay(state)) void syncWidget();
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      publisher.clearFailures();
      isOutdated = true;
    } else if (isOutdated) {
      // The Home Screen is now visible, and timers are about to be suspended.
      void syncWidget();
    }
  }

  const subscriptions = [
    store.subscribe(handleStateChange),
    ports.system.subscribeToForeground(handleForegroundChange),
  ];
  events.on("memoriesChanged", handleMemoriesChange);
  handleStateChange();

  return () => {
    cancelTimer?.();
    events.off("memoriesChanged", handleMemoriesChange);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
