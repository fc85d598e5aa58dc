import type { CalendarDate } from "../time/calendarDate";
import { DAY_MS, getUtcMidnight, HOUR_MS, MINUTE_MS, padTwoDigits } from "../time/calendarDate";
import { formatTimeOfDay } from "../time/formatTime";
import type { OffsetResolver } from "../time/timeZone";

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Parses the "HH:mm" of the settings. */
export function parseReminderTime(reminderTime: string): TimeOfDay {
  const [hour, minute] = reminderTime.split(":").map(Number);
  return { hour, minute };
}

/** "07:30" or "7:30 AM" */
export function formatReminderTime(reminderTime: string, uses24HourClock: boolean): string {
  const { hour, minute } = parseReminderTime(reminderTime);
  return formatTimeOfDay(hour, minute, uses24HourClock);
}

/** Each field wraps without carrying into the other, as on a picker wheel. */
export function shiftReminderTime(reminderTime: string, offset: Partial<TimeOfDay>): string {
  const { hour, minute } = parseReminderTime(reminderTime);
  const shiftedHour = (hour + (offset.hour ?? 0) + 24) % 24;
  const shiftedMinute = (minute + (offset.minute ?? 0) + 60) % 60;
  return `${padTwoDigits(shiftedHour)}:${padTwoDigits(shiftedMinute)}`;
}

/**
 * Returns the first instant at which the wall clock shows the time on `date`. A time that daylight
 * saving skips moves forward, so that it never falls on the previous date.
 */
export function getTriggerInstant(
  date: CalendarDate,
  { hour, minute }: TimeOfDay,
  resolveOffset: OffsetResolver,
): number {
  const wallClockMs = getUtcMidnight(date) + hour * HOUR_MS + minute * MINUTE_MS;
  const earlierOffset = resolveOffset(wallClockMs - DAY_MS);
  const laterOffset = resolveOffset(wallClockMs + DAY_MS);
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => resolveOffset(wallClockMs - offset * MINUTE_MS) === offset,
  );
  return wallClockMs - (validOffset ?? earlierOffset) * MINUTE_MS;
}
