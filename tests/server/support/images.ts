import { createHash } from "node:crypto";

import sharp from "sharp";

import { computeSha256 } from "../../../server/src/sha256";

export interface TestImage {
  bytes: Buffer;
  width: number;
  height: number;
}

/** Returns deterministic noise. Different seeds give different pixels. */
export function createNoise(seed: string, width: number, height: number) {
  const pixels = createHash("shake128", { outputLength: width * height * 3 })
    .update(seed)
    .digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function createJpeg(seed = "default", width = 96, height = 64): Promise<TestImage> {
  const bytes = await createNoise(seed, width, height).jpeg({ quality: 85 }).toBuffer();
  return { bytes, width, height };
}

export function computeImageSha256({ bytes }: { bytes: Buffer }) {
  return computeSha256(bytes);
}
