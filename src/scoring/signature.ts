import { clamp } from "es-toolkit";

import type { ImageSize } from "../ports/imageEncoder";
import type { ImageFeatures } from "./features";
import { CHROMA_GRID_EDGE, LUMA_GRID_EDGE } from "./modelLayout";

const FORMAT_PREFIX = "0:";
const MIN_CHARACTER_CODE = 40;
const MAX_LEVEL = 85;
const ASPECT_OFFSET = FORMAT_PREFIX.length;
const SIGNATURE_LENGTH = ASPECT_OFFSET + 1 + 2 * CHROMA_GRID_EDGE ** 2 + LUMA_GRID_EDGE ** 2;

export function createSignature(
  { lumaGrid, chromaGrid }: ImageFeatures,
  { width, height }: ImageSize,
): string {
  const values = [width / (width + height), ...chromaGrid, ...lumaGrid];
  const codes = values.map(
    (value) => MIN_CHARACTER_CODE + Math.round(clamp(value, 0, 1) * MAX_LEVEL),
  );
  return FORMAT_PREFIX + String.fromCharCode(...codes);
}

function isValidSignature(signature: string): boolean {
  return signature.length === SIGNATURE_LENGTH && signature.startsWith(FORMAT_PREFIX);
}

function measureDistance(first: string, second: string): number {
  if (!isValidSignature(first) || !isValidSignature(second)) return Infinity;
  let total = 0;
  for (let index = ASPECT_OFFSET; index < SIGNATURE_LENGTH; index += 1) {
    total += Math.abs(first.charCodeAt(index) - second.charCodeAt(index));
  }
  return total / SIGNATURE_LENGTH;
}

export function isSamePicture(firstSignature: string, secondSignature: string): boolean {
  return measureDistance(firstSignature, secondSignature) < 0.4;
}

export function isSameShot(firstSignature: string, secondSignature: string): boolean {
  return measureDistance(firstSignature, secondSignature) < 4;
}
