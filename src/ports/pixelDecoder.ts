import type { ImageSize } from "./imageEncoder";

export interface PixelImage extends ImageSize {
  /** Tightly packed rows of red, green, blue and one ignored byte. */
  data: Uint8Array;
}

export interface PixelDecoder {
  /**
   * Returns upright pixels, with transparency composited over white. A larger image is scaled down
   * proportionally to `maxLongEdge`. Rejects if `uri` is not a readable image.
   */
  decodePixels(uri: string, maxLongEdge: number): Promise<PixelImage>;
}
