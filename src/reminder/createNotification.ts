import type { ReminderNotification } from "../ports/reminder";
import type { CalendarDate } from "../time/calendarDate";
import { MINUTE_MS } from "../time/calendarDate";
import type { OffsetResolver } from "../time/timeZone";
import { formatCount } from "../utils/formatQuantity";
import { getTriggerInstant, parseReminderTime } from "./reminderTime";

const NOTIFICATION_TITLE = "On this day";

/** The body of the last scheduled notification, which is delivered only if the app stays closed. */
export const FINAL_NOTIFICATION_BODY = "Open Perennial to keep your daily reminder coming";

/** `yearCount` is null while the scan can still change it. */
export function formatNotificationBody(yearCount: number | null): string {
  if (yearCount === null) return "See this day in earlier years";
  return yearCount === 0 ? "A quiet day" : `Memories from ${formatCount(yearCount, "year")}`;
}

export function createNotification(
  date: CalendarDate,
  reminderTime: string,
  body: string,
  resolveOffset: OffsetResolver,
): ReminderNotification {
  const triggerAt = getTriggerInstant(date, parseReminderTime(reminderTime), resolveOffset);
  // Differs from `reminderTime` only if daylight saving skips that time.
  const wallClock = new Date(triggerAt + resolveOffset(triggerAt) * MINUTE_MS);
  return {
    date,
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
    triggerAt,
    title: NOTIFICATION_TITLE,
    body,
  };
}
