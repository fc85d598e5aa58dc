import type { StoragePath } from "./fileStorage";

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegRequest {
  sourceUri: string;
  /** An image that is drawn over the source, with its transparency. */
  overlayUri?: string;
  /** Where the overlay is drawn, in fractions of the upright source's size. Default: all of it. */
  overlayRect?: { left: number; top: number; width: number; height: number };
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
