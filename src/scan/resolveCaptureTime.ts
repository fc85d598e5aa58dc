import { parseCoordinates } from "../memories/asset";
import type { LibraryPhoto, PhotoMetadata } from "../ports/photoLibrary";
import { MINUTE_MS } from "../time/calendarDate";
import type { CaptureTime, WallClockTime } from "../time/captureTime";
import {
  createCaptureTimeFromInstant,
  createCaptureTimeFromWallClock,
  isPlausibleInstant,
} from "../time/captureTime";
import {
  isValidUtcOffset,
  parseExifDateTime,
  parseFileNameDate,
  parseUtcOffset,
} from "../time/parseTime";
import type { OffsetResolver } from "../time/timeZone";
import { createOffsetResolver } from "../time/timeZone";

export const EMPTY_METADATA: PhotoMetadata = {
  exifDateTime: null,
  exifOffset: null,
  latitude: null,
  longitude: null,
};

const OFFSET_STEP_MS = 15 * MINUTE_MS;

// A camera app writes EXIF and the library date separately, up to a few seconds apart.
const MAX_CLOCK_SKEW_MS = 5000;

/** Returns the offset that turns `instantMs` into the EXIF time, or null if no real offset does. */
function inferUtcOffset(instantMs: number, exifTime: WallClockTime): number | null {
  if (exifTime.timePrecision !== "exact") return null;
  const differenceMs = exifTime.wallClockMs - instantMs;
  const offsetMs = Math.floor(differenceMs / OFFSET_STEP_MS + 0.5) * OFFSET_STEP_MS;
  const isOffset =
    Math.abs(differenceMs - offsetMs) <= MAX_CLOCK_SKEW_MS && isValidUtcOffset(offsetMs);
  return isOffset ? offsetMs / MINUTE_MS : null;
}

/**
 * Returns the wall clock where a photo was taken, or null if it is undated.
 * The date comes from the library, else EXIF, else the file name.
 * The offset comes from EXIF, else the zone at the coordinates, else the phone's zone.
 */
export function resolveCaptureTime(
  photo: Pick<LibraryPhoto, "createdAt" | "fileName">,
  metadata: PhotoMetadata,
  resolvePhoneOffset: OffsetResolver,
): CaptureTime | null {
  const exifTime = parseExifDateTime(metadata.exifDateTime);
  const exifOffset = parseUtcOffset(metadata.exifOffset);
  const coordinates = parseCoordinates(metadata.latitude, metadata.longitude);
  const resolveOffset: OffsetResolver =
    exifOffset === null ? createOffsetResolver(coordinates, resolvePhoneOffset) : () => exifOffset;

  if (!isPlausibleInstant(photo.createdAt)) {
    const wallClockTime = exifTime ?? parseFileNameDate(photo.fileName);
    return wallClockTime === null
      ? null
      : createCaptureTimeFromWallClock(wallClockTime, resolveOffset);
  }

  // Without an EXIF offset the library had to assume a zone, so the EXIF time is the better
  // source of the wall clock. If no offset links the two, the user has re-dated the photo.
  if (exifTime !== null && exifOffset === null) {
    const assumedOffset = inferUtcOffset(photo.createdAt, exifTime);
    if (assumedOffset !== null) {
      const wallClockMs = Math.floor(photo.createdAt) + assumedOffset * MINUTE_MS;
      return createCaptureTimeFromWallClock(
        { wallClockMs, timePrecision: "exact" },
        createOffsetResolver(coordinates, () => assumedOffset),
      );
    }
  }
  return createCaptureTimeFromInstant(photo.createdAt, resolveOffset);
}
