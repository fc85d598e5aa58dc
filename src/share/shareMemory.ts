import type { Asset } from "../memories/asset";
import type { ImageSize } from "../ports/imageEncoder";
import type { CoreServices } from "../services/coreServices";
import { getYear } from "../time/calendarDate";
import { getCaptureDate } from "../time/captureTime";
import { CANVAS_SIZE } from "./canvasLayout";
import type { ShareFile } from "./shareFiles";
import { createShareFile } from "./shareFiles";

export const SHARE_JPEG_QUALITY = 0.92;

/** A 48-megapixel photo keeps its size. */
const MAX_SHARED_LONG_EDGE = 8192;

type ShareContext = Pick<CoreServices, "ports" | "images">;

export interface CanvasPhoto extends ImageSize {
  uri: string;
  year: number;
}

class OfflinePhotoError extends Error {
  override name = "OfflinePhotoError";
}

/** Returns the text that the user sees when a function of this module rejects. */
export function describeShareError(error: unknown): string {
  return error instanceof OfflinePhotoError
    ? "You’re offline, and this photo has to be downloaded first. Connect and try again."
    : "This photo couldn’t be prepared for sharing. Please try again.";
}

function getCaptureYear(asset: Asset): number {
  return getYear(getCaptureDate(asset));
}

async function fetchFullImageUri({ ports, images }: ShareContext, asset: Asset): Promise<string> {
  try {
    return await images.getFullImageUri(asset);
  } catch (cause) {
    if (asset.source.kind === "import" || (await ports.network.isConnected())) throw cause;
    throw new OfflinePhotoError("getFullImageUri failed without a connection", { cause });
  }
}

/** Re-encoding the pixels applies the orientation and drops all metadata. */
async function exportPhoto(
  context: ShareContext,
  asset: Asset,
  maxLongEdge: number,
): Promise<ShareFile & ImageSize> {
  const file = createShareFile(getCaptureYear(asset));
  const size = await context.ports.imageEncoder.encodeJpeg({
    sourceUri: await fetchFullImageUri(context, asset),
    maxLongEdge,
    quality: SHARE_JPEG_QUALITY,
    destinationPath: file.path,
  });
  return { ...file, ...size };
}

async function openShareSheet(
  { ports }: ShareContext,
  { path, fileName }: ShareFile,
): Promise<void> {
  await ports.sharing.shareJpeg({ uri: await ports.fileStorage.getFileUri(path), fileName });
}

export async function sharePhoto(context: ShareContext, asset: Asset): Promise<void> {
  await openShareSheet(context, await exportPhoto(context, asset, MAX_SHARED_LONG_EDGE));
}

/** The size comes from the pixels, because the library's can be missing or unrotated. */
export async function prepareCanvasPhoto(
  context: ShareContext,
  asset: Asset,
): Promise<CanvasPhoto> {
  const { path, width, height } = await exportPhoto(context, asset, CANVAS_SIZE.height);
  const uri = await context.ports.fileStorage.getFileUri(path);
  return { uri, width, height, year: getCaptureYear(asset) };
}

export async function shareCanvas(
  context: ShareContext,
  year: number,
  jpegBytes: Uint8Array,
): Promise<void> {
  const file = createShareFile(year);
  await context.ports.fileStorage.writeFile(file.path, jpegBytes);
  await openShareSheet(context, file);
}
