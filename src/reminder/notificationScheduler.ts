import { difference, isEqual } from "es-toolkit";

import type { ReminderNotification } from "../ports/reminder";
import type { CoreServices } from "../services/coreServices";
import type { CalendarDate } from "../time/calendarDate";
import { HOUR_MS } from "../time/calendarDate";

/** Android 12 and later can deliver an inexact alarm this long after its trigger time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export interface NotificationScheduler {
  /**
   * Makes the pending notifications equal to `notifications`, which are ordered by date, except
   * that today gets no second one. Calls must not overlap.
   */
  replaceNotifications(
    today: CalendarDate,
    notifications: readonly ReminderNotification[],
  ): Promise<void>;
}

export function createNotificationScheduler({
  ports: { clock, reminder },
  store,
  settings,
}: CoreServices): NotificationScheduler {
  // Empty at launch, so that everything is scheduled again: Android's "Force stop" clears the
  // alarms while expo-notifications still lists them.
  const scheduledByDate = new Map<CalendarDate, ReminderNotification>();

  /** No platform reports a past delivery, so it is inferred: scheduled, and no longer pending. */
  function wasDelivered(today: CalendarDate, pendingDates: readonly CalendarDate[]): boolean {
    const { firstReminderDate } = store.getState().settings;
    if (firstReminderDate === null || pendingDates.includes(today)) return false;
    const isInsideSchedule = firstReminderDate < today && pendingDates.some((date) => date > today);
    return firstReminderDate === today || isInsideSchedule;
  }

  function canBeDelivered(
    { date, triggerAt }: ReminderNotification,
    pendingDates: readonly CalendarDate[],
  ): boolean {
    const overdueMs = clock.getNow() - triggerAt;
    if (overdueMs < 0) return true;
    const scheduled = scheduledByDate.get(date);
    const hasTimeChanged = scheduled !== undefined && scheduled.triggerAt !== triggerAt;
    return pendingDates.includes(date) && !hasTimeChanged && overdueMs < MAX_DELIVERY_DELAY_MS;
  }

  async function scheduleIfChanged(
    notification: ReminderNotification,
    pendingDates: readonly CalendarDate[],
  ): Promise<void> {
    const { date, triggerAt } = notification;
    const isCurrent =
      pendingDates.includes(date) && isEqual(scheduledByDate.get(date), notification);
    if (isCurrent || triggerAt <= clock.getNow()) return;
    await reminder.scheduleNotification(notification);
    scheduledByDate.set(date, notification);
  }

  return {
    async replaceNotifications(today, notifications) {
      const pendingDates = await reminder.listPendingDates();
      const isTodayDelivered = wasDelivered(today, pendingDates);
      const upcoming = notifications
        .filter(({ date }) => !(date === today && isTodayDelivered))
        .filter((notification) => canBeDelivered(notification, pendingDates));
      const upcomingDates = upcoming.map(({ date }) => date);

      // Cancelling first keeps the total within the iOS limit.
      for (const date of difference(pendingDates, upcomingDates)) {
        await reminder.cancelNotification(date);
      }
      for (const notification of upcoming) await scheduleIfChanged(notification, pendingDates);

      const firstReminderDate = isTodayDelivered ? today : (upcomingDates[0] ?? null);
      if (firstReminderDate !== store.getState().settings.firstReminderDate) {
        await settings.updateSettings({ firstReminderDate });
      }
    },
  };
}
