import { attempt } from "es-toolkit";

import type { Coordinates } from "../../memories/asset";
import { parseCoordinates } from "../../memories/asset";
import type { PhotoMetadata } from "../../ports/photoLibrary";
import { EMPTY_METADATA, resolveCaptureTime } from "../../scan/resolveCaptureTime";
import type { CaptureTime } from "../../time/captureTime";
import {
  createCaptureTimeFromInstant,
  createCaptureTimeFromWallClock,
  MAX_UTC_OFFSET_MS,
} from "../../time/captureTime";
import { parseExifDateTime } from "../../time/parseTime";
import type { OffsetResolver } from "../../time/timeZone";
import { createOffsetResolver, getZoneOffsetMinutes } from "../../time/timeZone";
import type { Candidate } from "../readers/exportReader";
import type { StatedTime } from "../readers/statedTime";

export interface TimeAndPlace {
  captureTime: CaptureTime;
  coordinates: Coordinates | null;
}

/** The export outranks EXIF, which counts only where it can describe the same moment. */
function isExifRelevant(time: StatedTime | null, exif: PhotoMetadata): boolean {
  if (time === null) return true;
  const exifTime = parseExifDateTime(exif.exifDateTime);
  if (exifTime === null || time.timePrecision !== "exact") return false;
  const statedMs = "instantMs" in time ? time.instantMs : time.wallClockMs;
  return Math.abs(exifTime.wallClockMs - statedMs) <= MAX_UTC_OFFSET_MS;
}

function createFallbackResolver(
  timeZone: string | undefined,
  resolvePhoneOffset: OffsetResolver,
): OffsetResolver {
  if (timeZone === undefined) return resolvePhoneOffset;
  return (instantMs) =>
    attempt(() => getZoneOffsetMinutes(timeZone, instantMs))[1] ?? resolvePhoneOffset(instantMs);
}

function resolveTime(
  { time, entry }: Candidate,
  metadata: PhotoMetadata,
  fallback: OffsetResolver,
): CaptureTime | null {
  const fileName = entry.name;
  if (time === null) return resolveCaptureTime({ createdAt: null, fileName }, metadata, fallback);

  const coordinates = parseCoordinates(metadata.latitude, metadata.longitude);
  if ("wallClockMs" in time) {
    return createCaptureTimeFromWallClock(time, createOffsetResolver(coordinates, fallback));
  }
  const { instantMs, utcOffsetMinutes, timePrecision } = time;
  if (timePrecision !== "exact") {
    const resolveOffset = createOffsetResolver(coordinates, fallback);
    return createCaptureTimeFromInstant(instantMs, resolveOffset, timePrecision);
  }
  if (utcOffsetMinutes === null) {
    return resolveCaptureTime({ createdAt: instantMs, fileName }, metadata, fallback);
  }
  // Many programs write UTC as "+00:00", so the zone of the place outranks that one offset.
  const zoneCoordinates = utcOffsetMinutes === 0 ? coordinates : null;
  return createCaptureTimeFromInstant(
    instantMs,
    createOffsetResolver(zoneCoordinates, () => utcOffsetMinutes),
  );
}

/** Returns null if neither the export, EXIF nor the file name has a date. */
export function resolveTimeAndPlace(
  candidate: Candidate,
  exif: PhotoMetadata,
  resolvePhoneOffset: OffsetResolver,
): TimeAndPlace | null {
  const relevantExif = isExifRelevant(candidate.time, exif) ? exif : EMPTY_METADATA;
  const metadata = { ...relevantExif, ...candidate.coordinates };
  const fallback = createFallbackResolver(candidate.fallbackTimeZone, resolvePhoneOffset);
  const captureTime = resolveTime(candidate, metadata, fallback);
  if (captureTime === null) return null;
  return { captureTime, coordinates: parseCoordinates(metadata.latitude, metadata.longitude) };
}
