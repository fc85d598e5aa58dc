import { pick } from "es-toolkit";

import type { LibraryPhoto, PhotoMetadata } from "../../src/ports/photoLibrary";
import { parseInstant } from "./controllableClock";

/** Everything that the stand-in library knows about one photo. */
export interface PhotoRecord extends LibraryPhoto, PhotoMetadata {
  uri: string;
  /** Only in iCloud: it has a preview and coordinates, no EXIF, and no full image while offline. */
  isOffloaded: boolean;
  /** Listed, but every read of its metadata or pixels rejects. */
  isUnreadable: boolean;
}

export interface PhotoInput extends Partial<PhotoRecord> {
  /** Sets `createdAt`, `exifDateTime` and `exifOffset`, from "2021-07-04T20:30:01+02:00". */
  takenAt?: string;
}

const ISO_TIMESTAMP = /^(\d{4})-(\d\d)-(\d\d)T(\d\d:\d\d)(:\d\d)?(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/** Converts an ISO timestamp, with or without an offset, to the EXIF spelling. */
export function formatExifTime(takenAt: string): { dateTime: string; offset: string | null } {
  const match = ISO_TIMESTAMP.exec(takenAt);
  if (match === null) throw new RangeError(`takenAt is not an ISO timestamp: ${takenAt}`);
  const [, year, month, day, hourAndMinute, second = ":00", offset = null] = match;
  return {
    dateTime: `${year}:${month}:${day} ${hourAndMinute}${second}`,
    offset: offset === "Z" ? "+00:00" : offset,
  };
}

/** A `takenAt` without an offset is read as UTC, and leaves `exifOffset` null. */
export function expandPhotoInput({ takenAt, ...fields }: PhotoInput): Partial<PhotoRecord> {
  if (takenAt === undefined) return fields;
  const { dateTime, offset } = formatExifTime(takenAt);
  const createdAt = parseInstant(offset === null ? `${takenAt}Z` : takenAt);
  return { createdAt, exifDateTime: dateTime, exifOffset: offset, ...fields };
}

export function createPhotoRecord(input: PhotoInput, serialNumber: number): PhotoRecord {
  const fileName = input.fileName ?? `IMG_${String(serialNumber).padStart(4, "0")}.jpg`;
  return {
    libraryId: `photo-${serialNumber}`,
    fileName,
    directoryPath: null,
    createdAt: null,
    width: 4032,
    height: 3024,
    hasScreenshotFlag: false,
    exifDateTime: null,
    exifOffset: null,
    latitude: null,
    longitude: null,
    uri: `memory://${fileName}`,
    isOffloaded: false,
    isUnreadable: false,
    ...expandPhotoInput(input),
  };
}

export function toLibraryPhoto(record: PhotoRecord): LibraryPhoto {
  return pick(record, [
    "libraryId",
    "fileName",
    "directoryPath",
    "createdAt",
    "modifiedAt",
    "width",
    "height",
    "hasScreenshotFlag",
  ]);
}

export function toPhotoMetadata(record: PhotoRecord): PhotoMetadata {
  return {
    exifDateTime: record.isOffloaded ? null : record.exifDateTime,
    exifOffset: record.isOffloaded ? null : record.exifOffset,
    latitude: record.latitude,
    longitude: record.longitude,
  };
}
