import type { CalendarDate } from "./calendarDate";
import { HOUR_MS, MINUTE_MS, toCalendarDate } from "./calendarDate";
import type { OffsetResolver } from "./timeZone";

/** "day": only the date is known. "posted": the time is that of the upload, not the capture. */
export type TimePrecision = "exact" | "day" | "posted";

export interface CaptureTime {
  /** Epoch milliseconds. */
  takenAt: number;
  /** Minutes east of UTC where the photo was taken. */
  utcOffsetMinutes: number;
  timePrecision: TimePrecision;
}

/** A zoneless date and time. */
export interface WallClockTime {
  /** The fields encoded as if they were UTC. A date without a time is encoded as noon. */
  wallClockMs: number;
  timePrecision: TimePrecision;
}

export const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
export const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
export const MIN_CAPTURE_YEAR = 1840;
const MIN_INSTANT_MS = Date.UTC(MIN_CAPTURE_YEAR, 0, 1);
const MAX_INSTANT_MS = Date.UTC(2200, 0, 1);

/** Rejects out-of-range values, and the Unix epoch in any zone, which encodes "no date". */
export function isPlausibleInstant(instantMs: number | null | undefined): instantMs is number {
  return (
    typeof instantMs === "number" &&
    instantMs >= MIN_INSTANT_MS &&
    instantMs < MAX_INSTANT_MS &&
    Math.abs(instantMs) > MAX_UTC_OFFSET_MS
  );
}

export function createCaptureTimeFromInstant(
  instantMs: number,
  resolveOffset: OffsetResolver,
  timePrecision: TimePrecision = "exact",
): CaptureTime {
  const takenAt = Math.floor(instantMs);
  return { takenAt, utcOffsetMinutes: resolveOffset(takenAt), timePrecision };
}

/** The result always shows the given wall clock, even inside a daylight-saving gap. */
export function createCaptureTimeFromWallClock(
  { wallClockMs, timePrecision }: WallClockTime,
  resolveOffset: OffsetResolver,
): CaptureTime {
  const estimatedInstantMs = wallClockMs - resolveOffset(wallClockMs) * MINUTE_MS;
  const utcOffsetMinutes = resolveOffset(estimatedInstantMs);
  return { takenAt: wallClockMs - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes, timePrecision };
}

/** Returns the date where the photo was taken. */
export function getCaptureDate(captureTime: CaptureTime): CalendarDate {
  return toCalendarDate(captureTime.takenAt, captureTime.utcOffsetMinutes);
}
