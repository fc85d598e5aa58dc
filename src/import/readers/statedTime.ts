import { MINUTE_MS } from "../../time/calendarDate";
import type { TimePrecision, WallClockTime } from "../../time/captureTime";
import { isPlausibleInstant } from "../../time/captureTime";
import { parseExifDateTime, parseUtcOffset } from "../../time/parseTime";

export interface StatedInstant {
  instantMs: number;
  /** Null if the export gives the time in UTC, which says nothing about where it was taken. */
  utcOffsetMinutes: number | null;
  timePrecision: TimePrecision;
}

/** A time as the export states it, before its zone is resolved. */
export type StatedTime = StatedInstant | WallClockTime;

const TIMESTAMP =
  /^(\d{4})[-/:.]?(\d{2})[-/:.]?(\d{2})(?:[T\s](\d{2}):?(\d{2})(?::?(\d{2})(\.\d+)?)?\s?(Z|UTC|GMT)?(?:([+-]\d{2}):?(\d{2})?)?)?$/i;

// As seconds this is the year 5138, and as milliseconds 1973.
const MIN_EPOCH_MILLISECONDS = 1e11;

export function createStatedInstant(
  instantMs: number,
  timePrecision: TimePrecision = "exact",
): StatedInstant | null {
  return isPlausibleInstant(instantMs)
    ? { instantMs, utcOffsetMinutes: null, timePrecision }
    : null;
}

/** Parses epoch seconds or milliseconds. */
export function parseEpochTime(
  epochTime: number,
  timePrecision: TimePrecision = "exact",
): StatedInstant | null {
  const isInSeconds = Math.abs(epochTime) < MIN_EPOCH_MILLISECONDS;
  return createStatedInstant(isInSeconds ? epochTime * 1000 : epochTime, timePrecision);
}

/** Parses ISO 8601 and its year-first variants, with or without a time and an offset. */
export function parseTimestamp(text: string): StatedTime | null {
  const match = TIMESTAMP.exec(text.trim());
  if (match === null) return null;
  const [, year, month, day, hour, minute, second = "00", fraction = "0", utcName] = match;
  const [offsetHours, offsetMinutes = "00"] = match.slice(9);

  const date = `${year}-${month}-${day}`;
  if (hour === undefined) return parseExifDateTime(date);
  const wallClock = parseExifDateTime(`${date} ${hour}:${minute}:${second}`);
  if (wallClock?.timePrecision !== "exact") return null;

  const wallClockMs = wallClock.wallClockMs + Math.floor(Number(fraction) * 1000);
  if (offsetHours === undefined) {
    return utcName === undefined
      ? { wallClockMs, timePrecision: "exact" }
      : createStatedInstant(wallClockMs);
  }
  const utcOffsetMinutes = parseUtcOffset(`${offsetHours}:${offsetMinutes}`);
  if (utcOffsetMinutes === null) return null;
  const instantMs = wallClockMs - utcOffsetMinutes * MINUTE_MS;
  return { instantMs, utcOffsetMinutes, timePrecision: "exact" };
}
