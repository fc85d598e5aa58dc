import type { ExportEntry } from "../files/exportEntry";
import { getMediaTypeFromBytes, getMediaTypeFromName } from "../files/mediaType";
import { ImportError } from "../importProblem";
import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_PIXEL_COUNT } from "../limits";
import type { SkippedItem, SkipReason } from "../readers/exportReader";
import type { ImageInfo } from "./imageInfo";
import { readImageInfo } from "./imageInfo";

export interface ImageFile extends ImageInfo {
  bytes: Uint8Array;
}

async function classifyEntry(entry: ExportEntry): Promise<ImageFile | SkipReason> {
  const isTooLarge = entry.byteCount > MAX_PHOTO_BYTE_COUNT;
  // A likely video is identified from its header, so that its gigabytes stay unread.
  if (isTooLarge || getMediaTypeFromName(entry.name) !== "image") {
    const mediaType = getMediaTypeFromBytes(await entry.readHeader());
    if ((mediaType ?? getMediaTypeFromName(entry.name)) === "video") return "video";
    if (isTooLarge) return "tooLarge";
  }

  const bytes = await entry.readBytes();
  const info = readImageInfo(bytes);
  if (info === null) {
    const mediaType = getMediaTypeFromBytes(bytes);
    return mediaType === "image" ? "unsupported" : (mediaType ?? "malformed");
  }
  const pixelCount = info.uprightSize.width * info.uprightSize.height;
  return pixelCount > MAX_PHOTO_PIXEL_COUNT ? "tooLarge" : { ...info, bytes };
}

/** Never rejects: whatever is wrong with one entry is a reason to skip it. */
export async function readImage(entry: ExportEntry): Promise<ImageFile | SkippedItem> {
  const result = await classifyEntry(entry).catch((error: unknown): SkipReason =>
    error instanceof ImportError ? "mediaMissing" : "malformed",
  );
  return typeof result === "string" ? { skipReason: result, label: entry.name } : result;
}
