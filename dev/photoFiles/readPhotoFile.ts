import type { ExpandedTags } from "exifreader";
import { load as loadTags } from "exifreader";
import sharp from "sharp";

import type { ImageSize } from "../../src/ports/imageEncoder";
import type { LibraryPhoto, PhotoMetadata } from "../../src/ports/photoLibrary";
import { createCaptureTimeFromWallClock } from "../../src/time/captureTime";
import { parseExifDateTime, parseUtcOffset, selectExifDateTime } from "../../src/time/parseTime";
import type { OffsetResolver } from "../../src/time/timeZone";

export interface PhotoFileContent
  extends PhotoMetadata, ImageSize, Pick<LibraryPhoto, "createdAt" | "hasScreenshotFlag"> {}

const XMP_OFFSET = /T.*([+-]\d\d:\d\d)$/;
// EXIF prefixes UserComment with an 8-byte character code.
const SCREENSHOT_COMMENT = /^(?:ASCII|UNICODE)?Screenshot$/;

function readTags(filePath: string): Promise<ExpandedTags> {
  return loadTags(filePath, { expanded: true, async: true, excludeTags: { mpf: true } });
}

async function readUprightSize(filePath: string): Promise<ImageSize> {
  return (await sharp(filePath).metadata()).autoOrient;
}

function extractMetadata({ exif, xmp, gps }: ExpandedTags): PhotoMetadata {
  const xmpDateTime = (xmp?.DateTimeOriginal ?? xmp?.DateCreated)?.description;
  return {
    exifDateTime: selectExifDateTime({
      DateTimeOriginal: exif?.DateTimeOriginal?.description,
      DateTimeDigitized: xmpDateTime ?? exif?.DateTimeDigitized?.description,
      DateTime: exif?.DateTime?.description,
      ExposureTime: exif?.ExposureTime,
    }),
    exifOffset:
      exif?.OffsetTimeOriginal?.description ?? xmpDateTime?.match(XMP_OFFSET)?.[1] ?? null,
    latitude: gps?.Latitude ?? null,
    longitude: gps?.Longitude ?? null,
  };
}

/** Like a phone's library, assumes the phone's zone for an EXIF time that has no offset. */
function computeCreatedAt(tags: ExpandedTags, resolvePhoneOffset: OffsetResolver): number | null {
  const { exifDateTime, exifOffset } = extractMetadata(tags);
  const wallClockTime = parseExifDateTime(exifDateTime);
  if (wallClockTime?.timePrecision !== "exact") return null;
  const offsetMinutes = parseUtcOffset(exifOffset);
  const resolveOffset = offsetMinutes === null ? resolvePhoneOffset : () => offsetMinutes;
  const secondFraction = Number(`0.${tags.exif?.SubSecTimeOriginal?.description}`) || 0;
  const { takenAt } = createCaptureTimeFromWallClock(wallClockTime, resolveOffset);
  return takenAt + Math.floor(secondFraction * 1000);
}

function hasScreenshotComment({ exif, xmp }: ExpandedTags): boolean {
  const exifValue = (exif?.UserComment as { value: unknown } | undefined)?.value;
  const exifComment = Array.isArray(exifValue)
    ? exifValue
        .map((item) => (typeof item === "number" ? String.fromCharCode(item) : item))
        .join("")
    : "";
  return [exifComment, xmp?.UserComment?.description ?? ""].some((comment) =>
    SCREENSHOT_COMMENT.test(comment.replaceAll("\0", "").trim()),
  );
}

/** Never rejects: a corrupt file has no metadata and a size of 0 by 0. */
export async function readPhotoFile(
  filePath: string,
  resolvePhoneOffset: OffsetResolver,
): Promise<PhotoFileContent> {
  const [tags, size] = await Promise.all([
    readTags(filePath).catch((): ExpandedTags => ({})),
    readUprightSize(filePath).catch(() => ({ width: 0, height: 0 })),
  ]);
  return {
    ...size,
    ...extractMetadata(tags),
    createdAt: computeCreatedAt(tags, resolvePhoneOffset),
    hasScreenshotFlag: hasScreenshotComment(tags),
  };
}
