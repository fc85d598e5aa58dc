import { clamp } from "es-toolkit";

import type { ImageSize } from "../ports/imageEncoder";
import type { TensorData } from "../ports/inference";
import type { PixelImage } from "../ports/pixelDecoder";
import { BYTES_PER_PIXEL, CANVAS_EDGE, SAMPLES_PER_AXIS } from "./modelLayout";

/** A preview of `width` by `height` pixels, padded with black to the models' fixed input size. */
export interface Canvas extends ImageSize {
  tensor: Uint8Array<ArrayBuffer>;
}

/** A rectangle in canvas pixels. */
export interface Region extends ImageSize {
  left: number;
  top: number;
}

export function createCanvas({ data, width, height }: PixelImage): Canvas {
  const rowLength = width * BYTES_PER_PIXEL;
  const isSizeValid = Math.min(width, height) >= 1 && Math.max(width, height) <= CANVAS_EDGE;
  if (!isSizeValid || data.length !== rowLength * height) {
    throw new RangeError(
      `Expected 4-byte pixels with edges from 1 to ${CANVAS_EDGE}, received ${width}x${height} in ${data.length} bytes`,
    );
  }
  const tensor = new Uint8Array(CANVAS_EDGE * CANVAS_EDGE * BYTES_PER_PIXEL);
  for (let row = 0; row < height; row += 1) {
    const rowBytes = data.subarray(row * rowLength, (row + 1) * rowLength);
    tensor.set(rowBytes, row * CANVAS_EDGE * BYTES_PER_PIXEL);
  }
  return { tensor, width, height };
}

function createSampleIndices(start: number, length: number, outputEdge: number): TensorData {
  const indices = new Int32Array(outputEdge * SAMPLES_PER_AXIS);
  const step = length / indices.length;
  for (let index = 0; index < indices.length; index += 1) {
    indices[index] = clamp(Math.floor(start + (index + 0.5) * step), 0, CANVAS_EDGE - 1);
  }
  return indices;
}

/**
 * Returns the inputs with which a model scales `region` to a square of `outputEdge` pixels.
 * Resampling runs inside the models because Hermes has no JIT for per-pixel loops.
 */
export function createResamplerInputs(
  canvas: Canvas,
  region: Region,
  outputEdge: number,
): TensorData[] {
  return [
    canvas.tensor,
    createSampleIndices(region.top, region.height, outputEdge),
    createSampleIndices(region.left, region.width, outputEdge),
  ];
}
