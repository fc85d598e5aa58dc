import { clamp, meanBy } from "es-toolkit";

import type { Inference } from "../ports/inference";
import type { Canvas, Region } from "./canvas";
import { CELL_EDGE, CELLS_PER_ROW, EDGE_DIRECTIONS } from "./modelLayout";

/** Outputs of `cellStatistics`, with one value for each cell and edge direction. */
interface EdgeEnergies {
  /** Mean squared second derivative of luma, which blur reduces quickly. */
  fine: Float32Array;
  /** Mean squared first derivative of luma, which blur reduces slowly. */
  coarse: Float32Array;
  /** The part of each fine energy that sensor noise causes. */
  noise: number;
}

const SHARPNESS_WEIGHT = 0.7;
const EXPOSURE_WEIGHT = 0.2;
const CONTRAST_WEIGHT = 0.1;
/** The share of sharpness and exposure that is measured on faces, if there are any. */
const FACE_WEIGHT = 0.6;

/** The ratio of fine to coarse energy at which sharpness is 0.5. */
const MIDPOINT_ENERGY_RATIO = 0.15;
/** Added to each cell's coarse energy, so that noise on a flat area does not count as detail. */
const COARSE_ENERGY_FLOOR = 10;
const NOISE_QUANTILE = 0.15;
/** Above this, the flattest cells hold texture rather than noise. */
const MAX_NOISE_ENERGY = 200;

/** Luma is from 0 to 255. Highlights at least this bright make a night shot well exposed. */
const MIN_HIGHLIGHT_LUMA = 90;
const MAX_SHADOW_LUMA = 170;
const MIN_LUMA_RANGE = 70;
const CLIPPED_LUMA = 250;
const TAIL_FRACTION = 0.02;

/** Omits the cells along the preview's border, where the padding would register as an edge. */
function listCells({ left, top, width, height }: Region, canvas: Canvas): number[] {
  function toCellIndex(position: number, previewLength: number): number {
    const maxIndex = Math.max(0, Math.floor((previewLength - 1) / CELL_EDGE) - 1);
    return clamp(Math.floor(position / CELL_EDGE), 0, maxIndex);
  }
  const firstColumn = toCellIndex(left, canvas.width);
  const lastColumn = toCellIndex(left + width, canvas.width);
  const lastRow = toCellIndex(top + height, canvas.height);
  const cells: number[] = [];
  for (let row = toCellIndex(top, canvas.height); row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      cells.push(row * CELLS_PER_ROW + column);
    }
  }
  return cells;
}

/** The flattest cells hold only noise. */
function estimateNoise(fineEnergy: Float32Array, cells: readonly number[]): number {
  const energies = Float32Array.from(cells, (cell) => fineEnergy[cell * EDGE_DIRECTIONS.length]);
  return Math.min(energies.sort()[Math.floor(cells.length * NOISE_QUANTILE)], MAX_NOISE_ENERGY);
}

/**
 * The energy ratio is independent of brightness, and a soft background adds little to either sum.
 * The weakest direction counts, because camera shake blurs only one.
 */
function measureSharpness({ fine, coarse, noise }: EdgeEnergies, cells: readonly number[]): number {
  const directionCount = EDGE_DIRECTIONS.length;
  let minRatio = Infinity;
  for (let direction = 0; direction < directionCount; direction += 1) {
    let fineTotal = 0;
    let coarseTotal = cells.length * COARSE_ENERGY_FLOOR;
    for (const cell of cells) {
      fineTotal += Math.max(0, fine[cell * directionCount + direction] - noise);
      coarseTotal += coarse[cell * directionCount + direction];
    }
    minRatio = Math.min(minRatio, fineTotal / coarseTotal);
  }
  return minRatio / (minRatio + MIDPOINT_ENERGY_RATIO);
}

/** Uses the darkest and brightest cells rather than the mean, which penalizes night and snow. */
function measureTones(
  luma: Float32Array,
  cells: readonly number[],
): { exposure: number; contrast: number } {
  const sortedLuma = Float32Array.from(cells, (cell) => luma[cell]).sort();
  const tailLength = Math.floor(cells.length * TAIL_FRACTION);
  const shadow = sortedLuma[tailLength];
  const highlight = sortedLuma[cells.length - 1 - tailLength];
  const clippedFraction = meanBy(cells, (cell) => Number(luma[cell] > CLIPPED_LUMA));
  const exposure = Math.min(
    1 - clippedFraction ** 2,
    highlight / MIN_HIGHLIGHT_LUMA,
    (255 - shadow) / (255 - MAX_SHADOW_LUMA),
  );
  return {
    exposure: Math.max(0, exposure),
    contrast: Math.min(1, (highlight - shadow) / MIN_LUMA_RANGE),
  };
}

/** Returns a score from 0 to 1. */
export async function scoreQuality(
  inference: Inference,
  canvas: Canvas,
  faces: readonly Region[],
): Promise<number> {
  const [luma, fine, coarse] = await inference.runModel("cellStatistics", [canvas.tensor]);
  const frameCells = listCells(
    { left: 0, top: 0, width: canvas.width, height: canvas.height },
    canvas,
  );
  const frameTones = measureTones(luma, frameCells);
  const energies = { fine, coarse, noise: estimateNoise(fine, frameCells) };
  let sharpness = measureSharpness(energies, frameCells);
  let { exposure } = frameTones;

  if (faces.length > 0) {
    const faceCells = faces.flatMap((face) => listCells(face, canvas));
    sharpness += FACE_WEIGHT * (measureSharpness(energies, faceCells) - sharpness);
    exposure += FACE_WEIGHT * (measureTones(luma, faceCells).exposure - exposure);
  }
  return (
    SHARPNESS_WEIGHT * sharpness +
    EXPOSURE_WEIGHT * exposure +
    CONTRAST_WEIGHT * frameTones.contrast
  );
}
