import { attempt } from "es-toolkit";
import type { ExpandedTags } from "exifreader";
import { load as loadTags } from "exifreader";
import { imageDimensionsFromData } from "image-dimensions";

import type { ImageSize } from "../../ports/imageEncoder";
import type { PhotoMetadata } from "../../ports/photoLibrary";
import { selectExifDateTime } from "../../time/parseTime";

/** The formats that both platforms display. Each is also a file extension. */
const SUPPORTED_FORMATS: readonly string[] = ["jpeg", "png", "webp", "gif", "heic", "avif"];
const MIN_TRANSPOSED_ORIENTATION = 5;

export interface ImageInfo {
  format: string;
  uprightSize: ImageSize;
  metadata: PhotoMetadata;
  /** iOS writes this EXIF comment in its screenshots. */
  hasScreenshotComment: boolean;
}

function readTags(bytes: Uint8Array): ExpandedTags {
  return loadTags(bytes, {
    expanded: true,
    includeTags: {
      file: true,
      gps: true,
      exif: [
        "Orientation",
        "DateTimeOriginal",
        "DateTimeDigitized",
        "DateTime",
        "ExposureTime",
        "OffsetTimeOriginal",
        "UserComment",
      ],
    },
  });
}

/** In a damaged file, a text tag can have any type. */
function getTagText(tag: { description: unknown } | undefined): string {
  return String(tag?.description ?? "");
}

function isTransposed(format: string, tags: ExpandedTags | null): boolean {
  // HEIF decoders apply the container's rotation and ignore the one in EXIF.
  if (format === "heic" || format === "avif") return (tags?.file?.Rotation?.value ?? 0) % 180 !== 0;
  return Number(tags?.exif?.Orientation?.value) >= MIN_TRANSPOSED_ORIENTATION;
}

/** Reads headers only. Returns null unless `bytes` are an image in a supported format. */
export function readImageInfo(bytes: Uint8Array): ImageInfo | null {
  const [, tags] = attempt(() => readTags(bytes));
  const { file, exif, gps } = tags ?? {};
  // The file group has a size only for JPEG, HEIC and AVIF.
  const header = file?.["Image Width"]
    ? {
        type: file.FileType?.value,
        width: file["Image Width"].value,
        height: file["Image Height"]?.value,
      }
    : attempt(() => imageDimensionsFromData(bytes))[1];
  const { type: format = "", width, height } = header ?? {};
  if (!SUPPORTED_FORMATS.includes(format) || !width || !height) return null;

  const userComment = exif?.UserComment as { description?: string } | undefined;
  return {
    format,
    uprightSize: isTransposed(format, tags) ? { width: height, height: width } : { width, height },
    metadata: {
      exifDateTime: selectExifDateTime({
        DateTimeOriginal: getTagText(exif?.DateTimeOriginal),
        DateTimeDigitized: getTagText(exif?.DateTimeDigitized),
        DateTime: getTagText(exif?.DateTime),
        ExposureTime: exif?.ExposureTime,
      }),
      exifOffset: getTagText(exif?.OffsetTimeOriginal),
      latitude: gps?.Latitude ?? null,
      longitude: gps?.Longitude ?? null,
    },
    hasScreenshotComment: userComment?.description === "Screenshot",
  };
}
