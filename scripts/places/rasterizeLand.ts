import { chunk, range, windowed } from "es-toolkit";

import { wrapLongitude } from "../../src/places/geometry";
import type { ColumnSpan } from "../../src/places/landMask";
import { CELLS_PER_DEGREE, getColumnIndex, getRowIndex } from "../../src/places/landMask";

const ROW_COUNT = 180 * CELLS_PER_DEGREE;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/** A closed list of [longitude, latitude] positions. */
type Ring = readonly number[][];

/** Makes a ring that crosses the antimeridian continuous, by letting longitudes exceed 180. */
function unwrapRing(ring: Ring): Ring {
  let previousLongitude = ring[0][0];
  return ring.map(([longitude, latitude]) => {
    previousLongitude += wrapLongitude(longitude - previousLongitude);
    return [previousLongitude, latitude];
  });
}

/** Returns, for each row, the longitudes at which the ring crosses the row's center line. */
function findCrossings(ring: Ring): Map<number, number[]> {
  const crossingsByRow = new Map<number, number[]>();
  for (const [[startX, startY], [endX, endY]] of windowed(ring, 2)) {
    const rows = range(
      getRowIndex(Math.min(startY, endY)),
      getRowIndex(Math.max(startY, endY)) + 1,
    );
    for (const row of rows) {
      const centerY = (row + 0.5) / CELLS_PER_DEGREE - 90;
      if (startY > centerY === endY > centerY) continue;
      const longitude = startX + ((centerY - startY) / (endY - startY)) * (endX - startX);
      crossingsByRow.set(row, [...(crossingsByRow.get(row) ?? []), longitude]);
    }
  }
  return crossingsByRow;
}

function fillCells(cells: Uint8Array, westLongitude: number, eastLongitude: number): void {
  const lastColumn = getColumnIndex(eastLongitude);
  for (let column = getColumnIndex(westLongitude); column <= lastColumn; column += 1) {
    cells[(column + COLUMN_COUNT) % COLUMN_COUNT] = 1;
  }
}

function listSpans(cells: Uint8Array): ColumnSpan[] {
  const spans: ColumnSpan[] = [];
  let firstColumn = cells.indexOf(1);
  while (firstColumn !== -1) {
    const seaColumn = cells.indexOf(0, firstColumn);
    const endColumn = seaColumn === -1 ? COLUMN_COUNT : seaColumn;
    spans.push([firstColumn, endColumn - 1]);
    firstColumn = cells.indexOf(1, endColumn);
  }
  return spans;
}

/** Returns the spans of land in each row, from south to north. */
export function rasterizeLand(landRings: readonly Ring[]): ColumnSpan[][] {
  const grid = range(ROW_COUNT).map(() => new Uint8Array(COLUMN_COUNT));
  for (const ring of landRings.map(unwrapRing)) {
    for (const [row, longitudes] of findCrossings(ring)) {
      longitudes.sort((first, second) => first - second);
      for (const [west, east] of chunk(longitudes, 2)) fillCells(grid[row], west, east);
    }
    // An island smaller than a cell can lie between two center lines.
    for (const [longitude, latitude] of ring)
      fillCells(grid[getRowIndex(latitude)], longitude, longitude);
  }
  return grid.map(listSpans);
}
