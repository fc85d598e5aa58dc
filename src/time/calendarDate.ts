/** A date with no zone, as "YYYY-MM-DD". Values compare correctly as strings. */
export type CalendarDate = string;

/** A date in every year, as "MM-DD". */
export type MonthDay = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toEpochSecond(instantMs: number): number {
  return Math.floor(instantMs / 1000);
}

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Returns the date that a wall clock at `utcOffsetMinutes` shows at `instantMs`. */
export function toCalendarDate(instantMs: number, utcOffsetMinutes: number): CalendarDate {
  const wallClock = new Date(instantMs + utcOffsetMinutes * MINUTE_MS);
  const month = padTwoDigits(wallClock.getUTCMonth() + 1);
  return `${wallClock.getUTCFullYear()}-${month}-${padTwoDigits(wallClock.getUTCDate())}`;
}

export function getUtcMidnight(date: CalendarDate): number {
  return Date.UTC(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthDay(date: CalendarDate): MonthDay {
  return date.slice(5);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(getUtcMidnight(date) + dayCount * DAY_MS, 0);
}

/** Returns `dayCount` consecutive dates, starting with `firstDate`. */
export function listDates(firstDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toCalendarDate(getUtcMidnight(text), 0) === text;
}

export function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}
