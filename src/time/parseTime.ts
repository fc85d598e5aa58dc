import { getUtcMidnight, HOUR_MS, isCalendarDate, MINUTE_MS } from "./calendarDate";
import type { WallClockTime } from "./captureTime";
import { isPlausibleInstant, MAX_UTC_OFFSET_MS, MIN_UTC_OFFSET_MS } from "./captureTime";

const EXIF_DATE_TIME = /^(\d{4})[:/-](\d{2})[:/-](\d{2})(?:[ T](\d{2}):(\d{2})(?::(\d{2}))?)?/;
const UTC_OFFSET = /^([+-])(\d{2}):?([0-5]\d)/;

// Matches IMG_20200615_143000, PXL_20200615_143000123, IMG-20200615-WA0003,
// "2020-06-15 14.30.00" and "WhatsApp Image 2020-06-15 at 14.30.00".
const FILE_NAME_DATE_TIME =
  /(?:^|\D)((?:19|20)\d{2})[-_.]?(\d{2})[-_.]?(\d{2})(?:(?:[-_ T]| at )?([01]\d|2[0-3])[-_.:]?([0-5]\d)[-_.:]?([0-5]\d)(?:\d{3})?(?!\s?[AP]M))?(?!\d)/;

// Digits inside a UUID or a hash can form a valid date by chance.
const RANDOM_IDENTIFIER = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{20,}/gi;

function toWallClockTime(match: RegExpExecArray | null): WallClockTime | null {
  if (match === null) return null;
  const [, year, month, day, hour, minute, second = "0"] = match;
  const date = `${year}-${month}-${day}`;
  const midnightMs = getUtcMidnight(date);
  if (!isCalendarDate(date) || !isPlausibleInstant(midnightMs)) return null;

  const hasValidTime = Number(hour) < 24 && Number(minute) < 60 && Number(second) < 60;
  if (!hasValidTime) return { wallClockMs: midnightMs + 12 * HOUR_MS, timePrecision: "day" };
  const timeOfDayMs = Number(hour) * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * 1000;
  return { wallClockMs: midnightMs + timeOfDayMs, timePrecision: "exact" };
}

/** Parses "2021:07:04 20:30:01", its ISO spelling, or a date alone. */
export function parseExifDateTime(text: string | null): WallClockTime | null {
  return text === null ? null : toWallClockTime(EXIF_DATE_TIME.exec(text.trim()));
}

export function parseFileNameDate(fileName: string): WallClockTime | null {
  return toWallClockTime(FILE_NAME_DATE_TIME.exec(fileName.replace(RANDOM_IDENTIFIER, "x")));
}

export function isValidUtcOffset(offsetMs: number): boolean {
  return offsetMs >= MIN_UTC_OFFSET_MS && offsetMs <= MAX_UTC_OFFSET_MS;
}

/** Parses "+02:00" to minutes east of UTC. */
export function parseUtcOffset(text: string | null): number | null {
  const match = text === null ? null : UTC_OFFSET.exec(text.trim());
  if (match === null) return null;
  const magnitude = Number(match[2]) * 60 + Number(match[3]);
  const offsetMinutes = match[1] === "-" ? 0 - magnitude : magnitude;
  return isValidUtcOffset(offsetMinutes * MINUTE_MS) ? offsetMinutes : null;
}

export interface ExifDateTags {
  DateTimeOriginal?: string;
  DateTimeDigitized?: string;
  DateTime?: string;
  ExposureTime?: unknown;
}

/**
 * Returns the tag that holds the capture time. DateTime is normally the time of the last edit, but
 * some cameras write no other date; an exposure time shows that a camera wrote the tags.
 */
export function selectExifDateTime(tags: ExifDateTags): string | null {
  const cameraDateTime = tags.ExposureTime ? tags.DateTime : undefined;
  const texts = [tags.DateTimeOriginal, tags.DateTimeDigitized, cameraDateTime];
  return texts.find((text) => parseExifDateTime(text ?? null) !== null) ?? null;
}
