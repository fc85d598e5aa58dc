import { range } from "es-toolkit";
import sharp from "sharp";

import type { Random } from "./random";

export interface SyntheticBurst {
  frames: Buffer[];
  sharpestIndex: number;
}

/** The largest shift between two frames, as a fraction of each edge. */
const MAX_SHIFT = 0.06;

/** Returns a kernel that smears along a row, a column or a diagonal. */
function createMotionKernel(random: Random): { width: number; height: number; kernel: number[] } {
  const radius = random.nextInteger(1, 3);
  const edge = 2 * radius + 1;
  const step = random.pickItem([1, edge, edge + 1, edge - 1]);
  const kernel = range(edge * edge).fill(0);
  for (const offset of range(-radius, radius + 1))
    kernel[(kernel.length - 1) / 2 + offset * step] = 1;
  return { width: edge, height: edge, kernel };
}

/** Returns JPEG frames with hand shake and exposure drift. All but one have defocus or motion blur. */
export async function synthesizeBurst(
  random: Random,
  photo: Buffer,
  frameCount: number,
  maxShift = MAX_SHIFT,
): Promise<SyntheticBurst> {
  const { width, height } = await sharp(photo).metadata();
  const marginX = Math.round(width * maxShift);
  const marginY = Math.round(height * maxShift);
  const sharpestIndex = random.nextInteger(0, frameCount - 1);
  const frames = range(frameCount).map((index) => {
    const frame = sharp(photo)
      .extract({
        left: random.nextInteger(0, marginX),
        top: random.nextInteger(0, marginY),
        width: width - marginX,
        height: height - marginY,
      })
      .linear(random.nextFloat(0.95, 1.05), 0)
      .jpeg({ quality: 90 });
    if (index === sharpestIndex) return frame;
    return random.nextBoolean(0.5)
      ? frame.blur(random.nextFloat(0.7, 2.5))
      : frame.convolve(createMotionKernel(random));
  });
  return { frames: await Promise.all(frames.map((frame) => frame.toBuffer())), sharpestIndex };
}
