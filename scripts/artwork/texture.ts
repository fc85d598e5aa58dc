import { once } from "es-toolkit";

import { createRandom } from "../../training/synthesis/random";
import { interpolateNumber } from "./geometry";
import type { Random } from "./scene";

const TILE_SIZE = 600;
const CHANNEL_COUNT = 3;

/** Returns a sampler of value noise in [-1, 1]. Both cell sizes must divide `TILE_SIZE`. */
function createNoise(
  random: Random,
  cellWidth: number,
  cellHeight: number,
): (x: number, y: number) => number {
  const columnCount = TILE_SIZE / cellWidth;
  const rowCount = TILE_SIZE / cellHeight;
  const values = new Float32Array(columnCount * rowCount).map(() => random.nextFloat(-1, 1));
  function sampleRow(row: number, x: number): number {
    const start = (row % rowCount) * columnCount;
    const column = Math.floor(x / cellWidth);
    return interpolateNumber(
      values[start + column],
      values[start + ((column + 1) % columnCount)],
      x / cellWidth - column,
    );
  }
  return (x, y) => {
    const row = Math.floor(y / cellHeight);
    return interpolateNumber(sampleRow(row, x), sampleRow(row + 1, x), y / cellHeight - row);
  };
}

type Octave = readonly [cellWidth: number, cellHeight: number, amplitude: number];

function createTile(seed: number, ...octaves: Octave[]): Int8Array {
  const random = createRandom(seed);
  const sums = new Float32Array(TILE_SIZE * TILE_SIZE);
  for (const [cellWidth, cellHeight, amplitude] of octaves) {
    const sampleNoise = createNoise(random, cellWidth, cellHeight);
    for (let index = 0; index < sums.length; index += 1) {
      sums[index] += amplitude * sampleNoise(index % TILE_SIZE, Math.floor(index / TILE_SIZE));
    }
  }
  return new Int8Array(sums.map(Math.round));
}

const getTiles = once(() => ({
  offsetsX: createTile(1, [24, 24, 1.1], [4, 4, 0.75]),
  offsetsY: createTile(2, [24, 24, 1.1], [4, 4, 0.75]),
  grain: createTile(3, [2, 2, 6], [5, 4, 2], [60, 8, 1.4], [100, 60, 1.2]),
}));

/**
 * Returns a copy of the RGB `pixels` with uneven edges and paper grain.
 * The equivalent SVG filter, feTurbulence with feDisplacementMap, is too slow in librsvg.
 */
export function applyPaperTexture(
  pixels: Uint8Array,
  width: number,
  height: number,
): Uint8ClampedArray {
  const { offsetsX, offsetsY, grain } = getTiles();
  const output = new Uint8ClampedArray(pixels.length);
  for (let y = 0; y < height; y += 1) {
    const tileRowStart = (y % TILE_SIZE) * TILE_SIZE;
    for (let x = 0; x < width; x += 1) {
      const tileIndex = tileRowStart + (x % TILE_SIZE);
      const sourceX = Math.min(width - 1, Math.max(0, x + offsetsX[tileIndex]));
      const sourceY = Math.min(height - 1, Math.max(0, y + offsetsY[tileIndex]));
      const sourceIndex = (sourceY * width + sourceX) * CHANNEL_COUNT;
      const outputIndex = (y * width + x) * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        output[outputIndex + channel] = pixels[sourceIndex + channel] + grain[tileIndex];
      }
    }
  }
  return output;
}
