import decodeHeic from "heic-decode";
import type { Sharp } from "sharp";
import sharp from "sharp";

/** Returns a pipeline that yields the upright pixels of any supported format, HEIC included. */
export async function openImage(bytes: Uint8Array): Promise<Sharp> {
  // Phones display files with recoverable defects, which sharp rejects by default.
  const image = sharp(bytes, { autoOrient: true, failOn: "error" });
  const { compression } = await image.metadata();
  if (compression !== "hevc") return image;

  // The prebuilt sharp has no HEVC decoder.
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
