import type { CalendarDate } from "../time/calendarDate";
import { DAY_MS, getUtcMidnight, getYear, listDates, toCalendarDate } from "../time/calendarDate";
import { MONTH_NAMES } from "../time/formatTime";

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(5, 7)) - 1;
}

/** Returns the first day of the month that lies `monthCount` months from `date`. */
export function getMonthStart(date: CalendarDate, monthCount: number = 0): CalendarDate {
  return toCalendarDate(Date.UTC(getYear(date), getMonthIndex(date) + monthCount, 1), 0);
}

export function getMonthName(date: CalendarDate): string {
  return MONTH_NAMES[getMonthIndex(date)];
}

export function listMonthDates(monthStart: CalendarDate): CalendarDate[] {
  const monthLengthMs = getUtcMidnight(getMonthStart(monthStart, 1)) - getUtcMidnight(monthStart);
  return listDates(monthStart, monthLengthMs / DAY_MS);
}
