import hashString from "@emotion/hash";

import type { LibraryPhoto } from "../ports/photoLibrary";
import { MINUTE_MS, toEpochSecond } from "../time/calendarDate";
import type { CaptureTime } from "../time/captureTime";
import { isPlausibleInstant } from "../time/captureTime";

export type PhotoIdentity = Pick<LibraryPhoto, "createdAt" | "fileName" | "width" | "height">;

export function normalizeCreatedAt(createdAt: number | null): number | null {
  return isPlausibleInstant(createdAt) ? Math.floor(createdAt) : null;
}

/** Derives an id from what survives a new phone: capture second, pixel size and file name. */
export function deriveAssetId(photo: PhotoIdentity, captureTime: CaptureTime | null): string {
  // Without a library date the instant can depend on the phone's zone; the wall clock cannot.
  const wallClockMs =
    captureTime === null ? 0 : captureTime.takenAt + captureTime.utcOffsetMinutes * MINUTE_MS;
  const seconds = toEpochSecond(normalizeCreatedAt(photo.createdAt) ?? wallClockMs);
  // Platforms disagree on whether the reported size includes the rotation.
  const size = `${Math.max(photo.width, photo.height)}x${Math.min(photo.width, photo.height)}`;
  return `${seconds}-${size}-${hashString(photo.fileName.normalize().toLowerCase())}`;
}

function hasSameDateAndSize(first: PhotoIdentity, second: PhotoIdentity): boolean {
  return (
    normalizeCreatedAt(first.createdAt) === normalizeCreatedAt(second.createdAt) &&
    first.width === second.width &&
    first.height === second.height
  );
}

export function hasSameIdentity(first: PhotoIdentity, second: PhotoIdentity): boolean {
  return first.fileName === second.fileName && hasSameDateAndSize(first, second);
}

/**
 * Compares two states of one library id. An edit keeps the file name, and a rename keeps the date
 * and the size. Otherwise the library has reused the id for another photo.
 */
export function isSamePhoto(first: PhotoIdentity, second: PhotoIdentity): boolean {
  const isRename = isPlausibleInstant(first.createdAt) && hasSameDateAndSize(first, second);
  return first.fileName === second.fileName || isRename;
}
