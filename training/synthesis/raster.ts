import sharp from "sharp";

import type { ImageSize } from "../../src/ports/imageEncoder";
import type { Random } from "./random";
import type { Drawing } from "./svg";
import { embedDrawing } from "./svg";

/** RGBA pixels. */
export interface Raster extends ImageSize {
  data: Uint8Array;
}

export interface Placement {
  /** Position of the layer's center as fractions of the target's size. */
  centerX: number;
  centerY: number;
  /** Target pixels for each layer pixel. */
  scale: number;
  /** Radians. */
  rotation: number;
  /** Relative change in scale from one side of the target to the other. */
  tiltX: number;
  tiltY: number;
  /** Vertical bend as a fraction of the layer's width. */
  curl: number;
}

export async function renderDrawing(drawing: Drawing, scale = 1): Promise<Raster> {
  const width = Math.round(drawing.width * scale);
  const height = Math.round(drawing.height * scale);
  const svg = Buffer.from(embedDrawing(drawing, [0, 0, width, height]));
  return { data: await sharp(svg).ensureAlpha().raw().toBuffer(), width, height };
}

/** Draws `layer` over `target` in perspective, with bilinear sampling. */
export function compositeLayer(target: Raster, layer: Raster, placement: Placement): void {
  const { centerX, centerY, scale, rotation, tiltX, tiltY, curl } = placement;
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  const { data } = layer;
  const rowLength = layer.width * 4;
  function sampleLayer(index: number, fractionX: number, fractionY: number): number {
    const upper = data[index] + (data[index + 4] - data[index]) * fractionX;
    const below = index + rowLength;
    const lower = data[below] + (data[below + 4] - data[below]) * fractionX;
    return upper + (lower - upper) * fractionY;
  }

  for (let y = 0; y < target.height; y += 1) {
    for (let x = 0; x < target.width; x += 1) {
      const offsetX = x - centerX * target.width;
      const offsetY = y - centerY * target.height;
      const localScale =
        scale * (1 + (tiltX * offsetX) / target.width + (tiltY * offsetY) / target.height);
      const u = (offsetX * cosine + offsetY * sine) / localScale;
      const v = (offsetY * cosine - offsetX * sine) / localScale + (curl * u * u) / layer.width;
      const layerX = u + layer.width / 2;
      const layerY = v + layer.height / 2;
      if (!(layerX >= 0 && layerY >= 0 && layerX < layer.width - 1 && layerY < layer.height - 1))
        continue;

      const column = Math.floor(layerX);
      const row = Math.floor(layerY);
      const layerIndex = row * rowLength + column * 4;
      const alpha = sampleLayer(layerIndex + 3, layerX - column, layerY - row) / 255;
      for (let channel = 0; channel < 3; channel += 1) {
        const index = (y * target.width + x) * 4 + channel;
        const value = sampleLayer(layerIndex + channel, layerX - column, layerY - row);
        target.data[index] += (value - target.data[index]) * alpha;
      }
    }
  }
}

export interface Lighting {
  /** Multiplies all channels. */
  exposure: number;
  /** Peak brightness of a reflection, from 0 to 255. */
  glare: number;
  /** From 0, for none, to 1, for a uniform white. */
  haze: number;
  /** 0 is grayscale and 1 is unchanged. */
  saturation: number;
}

/** Adds uneven light, a shadow, a color cast, noise and blur, and returns a JPEG file. */
export function simulateCamera(
  random: Random,
  { data, width, height }: Raster,
  { exposure, glare, haze, saturation }: Lighting,
): Promise<Buffer> {
  const warmth = random.nextFloat(-0.12, 0.2) * random.nextFloat(0, 1);
  const gains = [1 + warmth, random.nextFloat(0.96, 1.03), 1 - warmth];
  const [lightX, lightY, glareX, glareY, shadowX, shadowY] = Array.from({ length: 6 }, () =>
    random.nextFloat(-0.5, 0.5),
  );
  const falloff = random.nextFloat(0, 0.9);
  const glareFalloff = random.nextFloat(3, 12) ** 2;
  const shadowDepth = random.nextBoolean(0.25) ? random.nextFloat(0.1, 0.45) : 0;
  const noiseAmplitude = random.nextFloat(0, exposure < 0.6 ? 12 : 5);

  const output = new Uint8ClampedArray(width * height * 3);
  for (let pixel = 0; pixel < width * height; pixel += 1) {
    const x = (pixel % width) / width - 0.5;
    const y = pixel / width / height - 0.5;
    const shadow = shadowDepth * Math.min(1, Math.max(0, (x * shadowX + y * shadowY - 0.04) * 30));
    const light =
      (exposure * (1 - shadow)) / (1 + falloff * ((x - lightX) ** 2 + (y - lightY) ** 2));
    const reflection = glare / (1 + glareFalloff * ((x - glareX) ** 2 + (y - glareY) ** 2));
    const offset = reflection + 255 * haze + random.nextFloat(-noiseAmplitude, noiseAmplitude);
    const luma = 0.3 * data[pixel * 4] + 0.59 * data[pixel * 4 + 1] + 0.11 * data[pixel * 4 + 2];
    for (let channel = 0; channel < 3; channel += 1) {
      const value = luma + (data[pixel * 4 + channel] - luma) * saturation;
      output[pixel * 3 + channel] = (value * light * (1 - haze) + offset) * gains[channel];
    }
  }
  return sharp(output, { raw: { width, height, channels: 3 } })
    .blur(random.nextBoolean(0.35) && { sigma: random.nextFloat(0.5, 1.3), minAmplitude: 0.05 })
    .jpeg({ quality: random.nextInteger(60, 92), optimiseCoding: false })
    .toBuffer();
}
