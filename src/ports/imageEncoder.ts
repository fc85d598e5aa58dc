import type { StoragePath } from "./fileStorage";

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegRequest {
  sourceUri: string;
  /** A transparent image, scaled to the source's size and drawn over it. */
  overlayUri?: string;
  /** A larger image is scaled down proportionally; a smaller one is never scaled up. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
  destinationPath: StoragePath;
}

export interface ImageEncoder {
  /** Writes an upright JPEG with no EXIF or GPS, and returns its size in pixels. */
  encodeJpeg(request: JpegRequest): Promise<ImageSize>;
}
