import { readFile } from "node:fs/promises";

import decodeHeic from "heic-decode";
import type { Sharp } from "sharp";
import sharp from "sharp";

import type { PixelDecoder, PixelImage } from "../../src/ports/pixelDecoder";

async function openImage(bytes: Uint8Array): Promise<Sharp> {
  // Phones display files with recoverable defects, which sharp rejects by default.
  const image = sharp(bytes, { autoOrient: true, failOn: "error" });
  const { compression } = await image.metadata();
  if (compression !== "hevc") return image;

  // The prebuilt sharp has no HEVC decoder.
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function decodeImageBytes(
  bytes: Uint8Array,
  maxLongEdge: number,
): Promise<PixelImage> {
  const image = await openImage(bytes);
  const { data, info } = await image
    .resize(maxLongEdge, maxLongEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The decoder accepts a `file:` URL or a path. */
export function createNodePixelDecoder(): PixelDecoder {
  return {
    async decodePixels(uri, maxLongEdge) {
      const bytes = await readFile(uri.startsWith("file:") ? new URL(uri) : uri);
      return decodeImageBytes(bytes, maxLongEdge);
    },
  };
}
