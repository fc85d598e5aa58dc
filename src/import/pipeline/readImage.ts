import type { ExportEntry } from "../files/exportEntry";
import {
  getMediaTypeFromBytes,
  getMediaTypeFromName,
  isUnsupportedImage,
} from "../files/mediaType";
import { ImportError } from "../importProblem";
import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_PIXEL_COUNT } from "../limits";
import type { SkippedItem, SkipReason } from "../readers/exportReader";
import type { ImageInfo } from "./imageInfo";
import { readImageInfo } from "./imageInfo";

export interface ImageFile extends ImageInfo {
  bytes: Uint8Array;
}

async function classifyEntry(entry: ExportEntry): Promise<ImageFile | SkipReason> {
  // A likely video is identified from its header, so that the rest of the file is not read.
  const namedType = getMediaTypeFromName(entry.name);
  if (namedType !== "image") {
    const mediaType = getMediaTypeFromBytes(await entry.readHeader()) ?? namedType;
    if (mediaType === "video") return "video";
  }
  if (entry.byteCount > MAX_PHOTO_BYTE_COUNT) return "tooLarge";

  const bytes = await entry.readBytes();
  const info = readImageInfo(bytes);
  if (info === null) {
    if (getMediaTypeFromBytes(bytes) === "video") return "video";
    return isUnsupportedImage(bytes) ? "unsupported" : "malformed";
  }
  const pixelCount = info.uprightSize.width * info.uprightSize.height;
  return pixelCount > MAX_PHOTO_PIXEL_COUNT ? "tooLarge" : { ...info, bytes };
}

/** Never rejects: any failure of one entry becomes a skip reason. */
export async function readImage(entry: ExportEntry): Promise<ImageFile | SkippedItem> {
  const result = await classifyEntry(entry).catch((error: unknown): SkipReason =>
    error instanceof ImportError ? "mediaMissing" : "malformed",
  );
  return typeof result === "string" ? { skipReason: result, label: entry.name } : result;
}
