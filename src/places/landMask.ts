import { chunk } from "es-toolkit";

import type { Coordinates } from "../memories/asset";

/** A cell is 3.7 km from north to south. */
export const CELLS_PER_DEGREE = 30;

export type ColumnSpan = [firstColumn: number, lastColumn: number];

const COLUMN_RADIX = 36;

export function getRowIndex(latitude: number): number {
  return Math.floor((latitude + 90) * CELLS_PER_DEGREE);
}

export function getColumnIndex(longitude: number): number {
  return Math.floor((longitude + 180) * CELLS_PER_DEGREE);
}

/** A row of the mask lists the spans of cells that contain land. */
export function encodeLandRow(spans: readonly ColumnSpan[]): string {
  return spans
    .flat()
    .map((column) => column.toString(COLUMN_RADIX))
    .join(",");
}

function decodeLandRow(encodedRow: string): number[][] {
  if (encodedRow === "") return [];
  return chunk(
    encodedRow.split(",").map((text) => parseInt(text, COLUMN_RADIX)),
    2,
  );
}

/** An adjacent cell counts too, because the coastline is generalized and omits piers and spits. */
export function isNearLand(
  landRows: readonly string[],
  { latitude, longitude }: Coordinates,
): boolean {
  const row = getRowIndex(latitude);
  const column = getColumnIndex(longitude);
  return landRows
    .slice(Math.max(0, row - 1), row + 2)
    .flatMap(decodeLandRow)
    .some(([firstColumn, lastColumn]) => firstColumn - 1 <= column && column <= lastColumn + 1);
}
