import type { CalendarDate, MonthDay } from "./calendarDate";
import {
  addDays,
  getMonthDay,
  getUtcMidnight,
  getYear,
  MINUTE_MS,
  padTwoDigits,
} from "./calendarDate";
import type { CaptureTime } from "./captureTime";

export const MONTH_NAMES: readonly string[] = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

const WEEKDAY_NAMES: readonly string[] = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

/** "8 January" */
export function formatMonthDay(monthDay: MonthDay): string {
  return `${Number(monthDay.slice(3))} ${MONTH_NAMES[Number(monthDay.slice(0, 2)) - 1]}`;
}

/** "8 January 2027" */
export function formatDate(date: CalendarDate): string {
  return `${formatMonthDay(getMonthDay(date))} ${getYear(date)}`;
}

/** "Friday" */
function formatWeekday(date: CalendarDate): string {
  return WEEKDAY_NAMES[new Date(getUtcMidnight(date)).getUTCDay()];
}

/** "21:30" or "9:30 PM" */
export function formatTimeOfDay(hour: number, minute: number, uses24HourClock: boolean): string {
  if (uses24HourClock) return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  return `${hour % 12 || 12}:${padTwoDigits(minute)} ${hour < 12 ? "AM" : "PM"}`;
}

/** Formats the time where the photo was taken. Returns null if only the date is known. */
export function formatCaptureTime(
  captureTime: CaptureTime,
  uses24HourClock: boolean,
): string | null {
  if (captureTime.timePrecision === "day") return null;
  const wallClock = new Date(captureTime.takenAt + captureTime.utcOffsetMinutes * MINUTE_MS);
  return formatTimeOfDay(wallClock.getUTCHours(), wallClock.getUTCMinutes(), uses24HourClock);
}

/** "2021-07-04T20:30:01+02:00" */
export function formatIsoTimestamp({ takenAt, utcOffsetMinutes }: CaptureTime): string {
  const wallClock = new Date(takenAt + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  const sign = utcOffsetMinutes < 0 ? "-" : "+";
  const magnitude = Math.abs(utcOffsetMinutes);
  return `${wallClock}${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

/** "3 years ago" */
export function formatYearsAgo(yearCount: number): string {
  return yearCount === 1 ? "1 year ago" : `${yearCount} years ago`;
}

/** "Today", "Yesterday", "Tomorrow", or the weekday. */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return "Today";
  if (date === addDays(today, -1)) return "Yesterday";
  if (date === addDays(today, 1)) return "Tomorrow";
  return formatWeekday(date);
}
