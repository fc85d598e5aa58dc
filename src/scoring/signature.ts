/**
 * A signature is a format prefix, the aspect ratio, a chroma grid, a luma grid and its block
 * means, with one character for each value. Comparisons read the characters in place and exit
 * early, because they run on every read of a day. Differences are in levels of 3/255.
 */
import { clamp, range, sumBy } from "es-toolkit";

import type { ImageSize } from "../ports/imageEncoder";
import type { ImageFeatures } from "./features";
import { CHROMA_GRID_EDGE, LUMA_GRID_EDGE } from "./modelLayout";

const FORMAT_PREFIX = "1:";
const MIN_CHARACTER_CODE = "(".charCodeAt(0);
const MAX_LEVEL = 85;
const LEVELS_PATTERN = /^[(-}]+$/;

const ASPECT_INDEX = FORMAT_PREFIX.length;
const CHROMA_START = ASPECT_INDEX + 1;
const CHROMA_ROW_LENGTH = 2 * CHROMA_GRID_EDGE;
const LUMA_START = CHROMA_START + CHROMA_ROW_LENGTH * CHROMA_GRID_EDGE;
const GRID_EDGE = LUMA_GRID_EDGE;
const BLOCK_EDGE = 4;
const BLOCKS_PER_ROW = GRID_EDGE / BLOCK_EDGE;
const BLOCKS_START = LUMA_START + GRID_EDGE ** 2;
const SIGNATURE_LENGTH = BLOCKS_START + BLOCKS_PER_ROW ** 2;

/** The most that re-encoding or resizing changes one cell. */
const MAX_ENCODING_DIFFERENCE = 2;
const MAX_CAPTION_ROW_COUNT = 4;
/** A caption bar darkens every column, but its white text offsets that in some. */
const MIN_CAPTION_COLUMN_COUNT = 10;
const MAX_CAPTION_LUMA_RATIO = 0.92;

/** Bounds on mean differences, which reject most pairs before the costlier gradient comparison. */
const MAX_SHOT_BLOCK_DIFFERENCE = 9;
const MAX_SHOT_CHROMA_DIFFERENCE = 2;
/** Unrelated photos measure about 0.7, and one photo shifted by half a cell up to 0.4. */
const MAX_SHOT_GRADIENT_DISTANCE = 0.43;
/** Index offsets of no shift, then of a shift by one cell in each direction. */
const SHOT_SHIFTS = [0, -GRID_EDGE, GRID_EDGE].flatMap((shift) => [shift, shift - 1, shift + 1]);
const GRADIENT_SPAN = 2;

function computeBlockMeans(lumaGrid: Float32Array): Float32Array {
  const means = new Float32Array(BLOCKS_PER_ROW ** 2);
  lumaGrid.forEach((luma, index) => {
    const blockRow = Math.floor(index / GRID_EDGE / BLOCK_EDGE);
    const blockColumn = Math.floor((index % GRID_EDGE) / BLOCK_EDGE);
    means[blockRow * BLOCKS_PER_ROW + blockColumn] += luma / BLOCK_EDGE ** 2;
  });
  return means;
}

export function createSignature(
  { lumaGrid, chromaGrid }: ImageFeatures,
  { width, height }: ImageSize,
): string {
  const values = [
    width / (width + height),
    ...chromaGrid,
    ...lumaGrid,
    ...computeBlockMeans(lumaGrid),
  ];
  const codes = values.map(
    (value) => MIN_CHARACTER_CODE + Math.round(clamp(value, 0, 1) * MAX_LEVEL),
  );
  return FORMAT_PREFIX + String.fromCharCode(...codes);
}

function getDifference(first: string, second: string, index: number): number {
  return Math.abs(first.charCodeAt(index) - second.charCodeAt(index));
}

function areComparable(first: string, second: string): boolean {
  return (
    first.length === SIGNATURE_LENGTH &&
    second.length === SIGNATURE_LENGTH &&
    getDifference(first, second, ASPECT_INDEX) <= 1
  );
}

function isWellFormed(signature: string): boolean {
  return signature.startsWith(FORMAT_PREFIX) && LEVELS_PATTERN.test(signature);
}

function isRangeUnchanged(first: string, second: string, start: number, length: number): boolean {
  for (let index = start; index < start + length; index += 1) {
    if (getDifference(first, second, index) > MAX_ENCODING_DIFFERENCE) return false;
  }
  return true;
}

/** Returns null if the changed luma rows are further apart than a caption bar is high. */
function findChangedRows(first: string, second: string): number[] | null {
  const rows: number[] = [];
  for (let row = 0; row < GRID_EDGE; row += 1) {
    if (isRangeUnchanged(first, second, LUMA_START + row * GRID_EDGE, GRID_EDGE)) continue;
    rows.push(row);
    if (row - rows[0] >= MAX_CAPTION_ROW_COUNT) return null;
  }
  return rows;
}

function hasCaptionBar(original: string, captioned: string, rows: readonly number[]): boolean {
  function sumColumn(signature: string, column: number): number {
    return sumBy(
      rows,
      (row) => signature.charCodeAt(LUMA_START + row * GRID_EDGE + column) - MIN_CHARACTER_CODE,
    );
  }
  const darkenedColumns = range(GRID_EDGE).filter(
    (column) =>
      sumColumn(captioned, column) <= MAX_CAPTION_LUMA_RATIO * sumColumn(original, column),
  );
  return darkenedColumns.length >= MIN_CAPTION_COLUMN_COUNT;
}

function isChromaUnchanged(first: string, second: string, captionRows: readonly number[]): boolean {
  const coveredRows = captionRows.map((row) => Math.floor((row * CHROMA_GRID_EDGE) / GRID_EDGE));
  return range(CHROMA_GRID_EDGE).every(
    (row) =>
      coveredRows.includes(row) ||
      isRangeUnchanged(first, second, CHROMA_START + row * CHROMA_ROW_LENGTH, CHROMA_ROW_LENGTH),
  );
}

/** True for the signatures of one picture that was re-encoded, resized or given a caption bar. */
export function isSamePicture(first: string, second: string): boolean {
  const changedRows = areComparable(first, second) ? findChangedRows(first, second) : null;
  if (changedRows === null || !isWellFormed(first) || !isWellFormed(second)) return false;
  if (!isChromaUnchanged(first, second, changedRows)) return false;
  return (
    changedRows.length === 0 ||
    hasCaptionBar(first, second, changedRows) ||
    hasCaptionBar(second, first, changedRows)
  );
}

function measureMeanDifference(first: string, second: string, start: number, end: number): number {
  let total = 0;
  for (let index = start; index < end; index += 1) total += getDifference(first, second, index);
  return total / (end - start);
}

/** Returns a value from 0 to 1. Gradients ignore exposure and the bright sky that photos share. */
function measureGradientDistance(first: string, second: string, shift: number): number {
  const end = GRID_EDGE - 1 - GRADIENT_SPAN;
  const verticalSpan = GRADIENT_SPAN * GRID_EDGE;
  let difference = 0;
  let magnitude = 0;
  for (let row = 1; row < end; row += 1) {
    // A checkerboard of cells halves the cost.
    for (let column = 1 + (row % 2); column < end; column += 2) {
      const firstIndex = LUMA_START + row * GRID_EDGE + column;
      const secondIndex = firstIndex + shift;
      const firstLuma = first.charCodeAt(firstIndex);
      const secondLuma = second.charCodeAt(secondIndex);
      const firstX = first.charCodeAt(firstIndex + GRADIENT_SPAN) - firstLuma;
      const firstY = first.charCodeAt(firstIndex + verticalSpan) - firstLuma;
      const secondX = second.charCodeAt(secondIndex + GRADIENT_SPAN) - secondLuma;
      const secondY = second.charCodeAt(secondIndex + verticalSpan) - secondLuma;
      difference += Math.abs(firstX - secondX) + Math.abs(firstY - secondY);
      // The constant keeps rounding errors from dominating on a flat area.
      magnitude +=
        Math.abs(firstX) + Math.abs(firstY) + Math.abs(secondX) + Math.abs(secondY) + 0.25;
    }
  }
  return difference / magnitude;
}

/** True for the signatures of two near-identical shots, despite hand shake, blur and small movements. */
export function isSameShot(first: string, second: string): boolean {
  return (
    areComparable(first, second) &&
    measureMeanDifference(first, second, BLOCKS_START, SIGNATURE_LENGTH) <=
      MAX_SHOT_BLOCK_DIFFERENCE &&
    measureMeanDifference(first, second, CHROMA_START, LUMA_START) <= MAX_SHOT_CHROMA_DIFFERENCE &&
    SHOT_SHIFTS.some(
      (shift) => measureGradientDistance(first, second, shift) <= MAX_SHOT_GRADIENT_DISTANCE,
    ) &&
    isWellFormed(first) &&
    isWellFormed(second)
  );
}
