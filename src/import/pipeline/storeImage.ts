import type { Ports } from "../../ports";
import type { StoragePath } from "../../ports/fileStorage";
import type { ImageSize, JpegRequest } from "../../ports/imageEncoder";
import type { Overlay } from "../readers/exportReader";
import { isSkipped } from "../readers/exportReader";
import type { ImageFile } from "./readImage";
import { readImage } from "./readImage";

const LAYER_DIRECTORY = "cache/import-layers";
const COMPOSITE_MAX_LONG_EDGE = 4096;
const COMPOSITE_QUALITY = 0.92;
/** As fractions of the photo's width. */
const INSET_WIDTH = 0.3;
const INSET_MARGIN = 0.035;

type StoragePorts = Pick<Ports, "fileStorage" | "imageEncoder">;

export interface StoreRequest {
  /** Names the file. No text from an export is ever part of a storage path. */
  assetId: string;
  directory: StoragePath;
  image: ImageFile;
}

export interface StoredImage extends ImageSize {
  mediaPath: StoragePath;
  byteCount: number;
}

function getInsetRect(photo: ImageSize, inset: ImageSize): JpegRequest["overlayRect"] {
  const photoAspectRatio = photo.width / photo.height;
  return {
    left: INSET_MARGIN,
    top: INSET_MARGIN * photoAspectRatio,
    width: INSET_WIDTH,
    height: INSET_WIDTH * photoAspectRatio * (inset.height / inset.width),
  };
}

export async function storeImage(
  { fileStorage }: StoragePorts,
  { assetId, directory, image }: StoreRequest,
): Promise<StoredImage> {
  const mediaPath: StoragePath = `${directory}/${assetId}.${image.format}`;
  await fileStorage.writeFile(mediaPath, image.bytes);
  return { mediaPath, byteCount: image.bytes.length, ...image.uprightSize };
}

/** Stores the photo with `overlay` drawn on it. Resolves to null if that cannot be drawn. */
export async function storeComposite(
  ports: StoragePorts,
  { assetId, directory, image }: StoreRequest,
  overlay: Overlay,
): Promise<StoredImage | null> {
  const { fileStorage, imageEncoder } = ports;
  const overlayImage = overlay.entry && (await readImage(overlay.entry));
  if (overlayImage === null || isSkipped(overlayImage)) return null;

  // Image loaders cache by URI, so each photo's layers get paths of their own.
  async function writeLayer(layerName: string, layer: ImageFile): Promise<string> {
    const layerPath: StoragePath = `${LAYER_DIRECTORY}/${assetId}-${layerName}.${layer.format}`;
    await fileStorage.writeFile(layerPath, layer.bytes);
    return fileStorage.getFileUri(layerPath);
  }

  try {
    const request: JpegRequest = {
      sourceUri: await writeLayer("photo", image),
      overlayUri: await writeLayer("overlay", overlayImage),
      overlayRect:
        overlay.placement === "inset"
          ? getInsetRect(image.uprightSize, overlayImage.uprightSize)
          : undefined,
      maxLongEdge: COMPOSITE_MAX_LONG_EDGE,
      quality: COMPOSITE_QUALITY,
      destinationPath: `${LAYER_DIRECTORY}/${assetId}.jpeg`,
    };
    const size = await imageEncoder.encodeJpeg(request).catch(() => null);
    if (size === null) return null;
    const mediaPath: StoragePath = `${directory}/${assetId}.jpeg`;
    await fileStorage.moveFile(request.destinationPath, mediaPath);
    return { mediaPath, byteCount: (await fileStorage.getFileSize(mediaPath)) ?? 0, ...size };
  } finally {
    await fileStorage.deletePath(LAYER_DIRECTORY);
  }
}
