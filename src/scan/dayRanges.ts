import { uniq } from "es-toolkit";

import { getMatchingMonthDays, matchesDate } from "../memories/rules/matching";
import type { CalendarDate, MonthDay } from "../time/calendarDate";
import {
  addDays,
  DAY_MS,
  getMonthDay,
  getUtcMidnight,
  getYear,
  isCalendarDate,
  listDates,
  toCalendarDate,
} from "../time/calendarDate";
import { MAX_UTC_OFFSET_MS, MIN_CAPTURE_YEAR, MIN_UTC_OFFSET_MS } from "../time/captureTime";

export interface InstantRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

/** Returns, newest first, the instants of each earlier year that fall on `date` in some zone. */
export function listDayRanges(date: CalendarDate, earliestInstantMs: number): InstantRange[] {
  const ranges: InstantRange[] = [];
  for (let year = getYear(date) - 1; year >= MIN_CAPTURE_YEAR; year -= 1) {
    const captureDates = getMatchingMonthDays(date)
      .map((monthDay) => `${year}-${monthDay}`)
      .filter(isCalendarDate);
    if (captureDates.length === 0) continue;
    const midnightMs = getUtcMidnight(captureDates[0]);
    const endMs = midnightMs + captureDates.length * DAY_MS - MIN_UTC_OFFSET_MS;
    if (endMs <= earliestInstantMs) break;
    ranges.push({ startMs: midnightMs - MAX_UTC_OFFSET_MS, endMs });
  }
  return ranges;
}

export function matchesDateInAnyZone(instantMs: number, date: CalendarDate): boolean {
  return [MIN_UTC_OFFSET_MS, 0, MAX_UTC_OFFSET_MS].some((offsetMs) =>
    matchesDate(toCalendarDate(instantMs + offsetMs, 0), date),
  );
}

/** Zones span 26 hours, so a provisional date is at most two days from the real one. */
export function listNearbyMonthDays(date: CalendarDate): MonthDay[] {
  // The neighbors of a day in late February differ between a leap year and a common year.
  const referenceDates = getMatchingMonthDays(date)
    .flatMap((monthDay) => [`2000-${monthDay}`, `2001-${monthDay}`])
    .filter(isCalendarDate);
  return uniq(
    referenceDates
      .flatMap((referenceDate) => listDates(addDays(referenceDate, -2), 5))
      .map(getMonthDay),
  );
}
