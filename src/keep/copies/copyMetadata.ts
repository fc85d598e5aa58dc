import type { CopyMetadata } from "../../../api/copies";
import type { Asset } from "../../memories/asset";
import { findPlaceName } from "../../places/findPlaceName";
import type { ImageSize } from "../../ports/imageEncoder";
import type { CaptureTime } from "../../time/captureTime";
import { formatIsoTimestamp } from "../../time/formatTime";
import { parseUtcOffset } from "../../time/parseTime";

const OFFSET_LENGTH = "+00:00".length;

/** Keeps the milliseconds, which order the frames of a burst. */
function formatTakenAt(captureTime: CaptureTime): string {
  const timestamp = formatIsoTimestamp(captureTime);
  const milliseconds = new Date(captureTime.takenAt).getUTCMilliseconds();
  const fraction = milliseconds === 0 ? "" : `.${String(milliseconds).padStart(3, "0")}`;
  return timestamp.slice(0, -OFFSET_LENGTH) + fraction + timestamp.slice(-OFFSET_LENGTH);
}

export function getCopyCaptureTime({ takenAt, timePrecision }: CopyMetadata): CaptureTime {
  // The only other suffix that the API accepts is "Z".
  const utcOffsetMinutes = parseUtcOffset(takenAt.slice(-OFFSET_LENGTH)) ?? 0;
  return { takenAt: Date.parse(takenAt), utcOffsetMinutes, timePrecision };
}

export async function createCopyMetadata(asset: Asset, jpegSize: ImageSize): Promise<CopyMetadata> {
  const place = asset.coordinates === null ? null : await findPlaceName(asset.coordinates);
  return {
    takenAt: formatTakenAt(asset),
    timePrecision: asset.timePrecision,
    width: jpegSize.width,
    height: jpegSize.height,
    place,
    // A location leaves the phone only if the app shows it.
    coordinates: place === null ? null : asset.coordinates,
    burstId: asset.burstId,
    scores: asset.scores,
    isMarkedAsMemory: asset.isMarkedAsMemory,
    original: { fileName: asset.fileName, width: asset.width, height: asset.height },
  };
}
