// Native bitmaps, which the image library doubles share.
import { readFileSync } from "node:fs";

import sharp from "sharp";

import { toLocalPath } from "./expoFileSystem";
import { findSystemPhotoByUri } from "./systemLibrary";

/** Rows of RGBA. */
export interface Pixels {
  data: Buffer;
  width: number;
  height: number;
}

export const bitmaps = {
  /** Native objects that have not been released. */
  liveCount: 0,
  maxDecodedLongEdge: 0,
  /** expo-image's disk cache. */
  diskCache: new Map<string, Pixels>(),
};

export function resetBitmaps() {
  Object.assign(bitmaps, { liveCount: 0, maxDecodedLongEdge: 0, diskCache: new Map() });
}

export function openImageUri(uri: string) {
  const isLibraryUri = uri.startsWith("content://media/");
  const imagePath = isLibraryUri ? findSystemPhotoByUri(uri)?.imagePath : toLocalPath(uri);
  if (imagePath === undefined) throw new Error(`No image at ${uri}`);
  return sharp(readFileSync(imagePath));
}

export async function readPixels(image: sharp.Sharp): Promise<Pixels> {
  const { data, info } = await image
    .toColorspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  bitmaps.maxDecodedLongEdge = Math.max(bitmaps.maxDecodedLongEdge, info.width, info.height);
  return { data, width: info.width, height: info.height };
}

export function openPixels({ data, width, height }: Pixels) {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export class NativeBitmap {
  private storedPixels: Pixels | null;

  constructor(pixels: Pixels) {
    this.storedPixels = pixels;
    bitmaps.liveCount += 1;
  }

  get pixels() {
    if (this.storedPixels === null) throw new Error("The bitmap was used after its release");
    return this.storedPixels;
  }

  get width() {
    return this.pixels.width;
  }

  get height() {
    return this.pixels.height;
  }

  release() {
    if (this.storedPixels !== null) bitmaps.liveCount -= 1;
    this.storedPixels = null;
  }
}
