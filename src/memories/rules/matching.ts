import type { CalendarDate, MonthDay } from "../../time/calendarDate";
import { getMonthDay, getYear, isLeapYear } from "../../time/calendarDate";

/** Returns the month-days that `date` shows. 28 February also shows 29 February in a common year. */
export function getMatchingMonthDays(date: CalendarDate): MonthDay[] {
  const monthDay = getMonthDay(date);
  return monthDay === "02-28" && !isLeapYear(getYear(date)) ? [monthDay, "02-29"] : [monthDay];
}

export function matchesDate(captureDate: CalendarDate, date: CalendarDate): boolean {
  return (
    getYear(captureDate) < getYear(date) &&
    getMatchingMonthDays(date).includes(getMonthDay(captureDate))
  );
}

/** Tells whether a `memoriesChanged` event for `monthDays` concerns any of `dates`. */
export function affectsAnyDate(
  monthDays: readonly MonthDay[] | null,
  dates: readonly CalendarDate[],
): boolean {
  return (
    monthDays === null ||
    dates.flatMap(getMatchingMonthDays).some((monthDay) => monthDays.includes(monthDay))
  );
}
