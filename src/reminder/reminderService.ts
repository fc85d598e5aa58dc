import { isEqual } from "es-toolkit";

import type { ReminderNotification } from "../ports/reminder";
import type { Unsubscribe } from "../ports/subscription";
import { isScanningViewedDay } from "../scan/isScanningViewedDay";
import type { CoreServices } from "../services/coreServices";
import type { AppState } from "../state/store";
import type { CalendarDate } from "../time/calendarDate";
import { listDates } from "../time/calendarDate";
import { readClock } from "../time/dateTracker";
import { createCoalescedTask } from "../utils/coalescedTask";
import {
  createNotification,
  FINAL_NOTIFICATION_BODY,
  formatNotificationBody,
} from "./createNotification";
import { createNotificationScheduler } from "./notificationScheduler";
import { createYearCountCache } from "./yearCountCache";

/** iOS keeps at most 64 pending notifications for an app. */
const SCHEDULED_DAY_COUNT = 64;

/** A scan reports a change per photo; the changes within this interval share one sync. */
export const SYNC_DELAY_MS = 500;

export interface ReminderService {
  /** Keeps the notifications current until the returned function is called. */
  start(): Unsubscribe;
  /** After a refusal the setting stays on, so a later grant in the system settings takes effect. */
  enableReminder(): Promise<"granted" | "denied">;
  disableReminder(): Promise<void>;
  /** `reminderTime` is "HH:mm". */
  setReminderTime(reminderTime: string): Promise<void>;
  /** Brings the pending notifications up to date with the settings, the clock and the counts. */
  syncNotifications(): Promise<void>;
}

function selectScheduleInputs({ settings, date }: AppState): unknown[] {
  return [settings.reminderOn, settings.reminderTime, date.today, date.timeZone];
}

export function createReminderService(core: CoreServices): ReminderService {
  const { ports, store, events, settings } = core;
  const yearCounts = createYearCountCache(core);
  const scheduler = createNotificationScheduler(core);
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  async function createNotifications(today: CalendarDate): Promise<ReminderNotification[]> {
    const { reminderOn, reminderTime } = store.getState().settings;
    if (!reminderOn || (await ports.reminder.getPermission()) !== "granted") return [];
    const dates = listDates(today, SCHEDULED_DAY_COUNT);
    const counts = await yearCounts.loadCounts(dates.slice(0, -1));
    const bodies = [...counts.map(formatNotificationBody), FINAL_NOTIFICATION_BODY];
    return dates.map((date, index) =>
      createNotification(date, reminderTime, bodies[index], ports.clock.getUtcOffsetMinutes),
    );
  }

  const syncNotifications = createCoalescedTask(async () => {
    const { today } = readClock(ports.clock);
    await scheduler.replaceNotifications(today, await createNotifications(today));
  });

  function cancelSyncTimer(): void {
    clearTimeout(syncTimer);
    syncTimer = undefined;
  }

  function syncImmediately(): void {
    cancelSyncTimer();
    // After a failure the earlier notifications stay pending, and the next sync retries.
    syncNotifications().catch(() => undefined);
  }

  function requestSync(): void {
    syncTimer ??= setTimeout(() => {
      cancelSyncTimer();
      if (isScanningViewedDay(store.getState())) requestSync();
      else syncImmediately();
    }, SYNC_DELAY_MS);
  }

  function subscribeToScheduleInputs(): Unsubscribe {
    let inputs = selectScheduleInputs(store.getState());
    return store.subscribe(() => {
      const previousInputs = inputs;
      inputs = selectScheduleInputs(store.getState());
      if (!isEqual(inputs, previousInputs)) requestSync();
    });
  }

  events.on("memoriesChanged", ({ monthDays }) => yearCounts.invalidateCounts(monthDays));

  return {
    syncNotifications,

    async enableReminder() {
      const permission = await ports.reminder.requestPermission();
      await settings.updateSettings({ reminderOn: true, hasOfferedReminder: true });
      await syncNotifications();
      return permission;
    },

    async disableReminder() {
      await settings.updateSettings({ reminderOn: false });
      await syncNotifications();
    },

    async setReminderTime(reminderTime) {
      await settings.updateSettings({ reminderTime });
      await syncNotifications();
    },

    start() {
      const subscriptions = [
        subscribeToScheduleInputs(),
        // Timers stop in the background, so a delayed sync would not run before the next launch.
        ports.system.subscribeToForeground((isForeground) =>
          isForeground ? requestSync() : syncImmediately(),
        ),
      ];
      events.on("memoriesChanged", requestSync);
      requestSync();

      return () => {
        cancelSyncTimer();
        events.off("memoriesChanged", requestSync);
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },
  };
}
