import { clamp, mean, sumBy } from "es-toolkit";

import type { Inference } from "../ports/inference";
import type { Canvas, Region } from "./canvas";
import { CELL_EDGE, CELLS_PER_ROW, EDGE_DIRECTIONS } from "./modelLayout";

/** The outputs of `cellStatistics`. Energies have one value for each cell and edge direction. */
interface CellStatistics {
  /** Mean luma, from 0 to 255. */
  luma: Float32Array;
  /** Mean squared second derivative, which blur reduces quickly. */
  fineEnergy: Float32Array;
  /** Mean squared first derivative, which blur reduces slowly. */
  coarseEnergy: Float32Array;
}

const SHARPNESS_WEIGHT = 0.7;
const EXPOSURE_WEIGHT = 0.2;
const CONTRAST_WEIGHT = 0.1;
const FACE_WEIGHT = 0.5;
const SUBJECT_CELL_FRACTION = 0.25;

function listCells({ left, top, width, height }: Region, canvas: Canvas): number[] {
  // Cells that touch the padding would measure the preview's border as an edge.
  const maxColumn = Math.max(0, Math.floor((canvas.width - 1) / CELL_EDGE) - 1);
  const maxRow = Math.max(0, Math.floor((canvas.height - 1) / CELL_EDGE) - 1);
  const toIndex = (position: number, maxIndex: number): number =>
    clamp(Math.floor(position / CELL_EDGE), 0, maxIndex);
  const lastRow = toIndex(top + height, maxRow);
  const lastColumn = toIndex(left + width, maxColumn);
  const cells: number[] = [];
  for (let row = toIndex(Math.max(top, CELL_EDGE), maxRow); row <= lastRow; row += 1) {
    for (
      let column = toIndex(Math.max(left, CELL_EDGE), maxColumn);
      column <= lastColumn;
      column += 1
    ) {
      cells.push(row * CELLS_PER_ROW + column);
    }
  }
  return cells;
}

function measureSharpness({ fineEnergy, coarseEnergy }: CellStatistics, cells: number[]): number {
  const count = EDGE_DIRECTIONS.length;
  const ratios = EDGE_DIRECTIONS.map(
    (_, direction) =>
      sumBy(cells, (cell) => fineEnergy[cell * count + direction]) /
      sumBy(cells, (cell) => coarseEnergy[cell * count + direction] + 1),
  );
  const ratio = Math.min(...ratios);
  return ratio / (ratio + SUBJECT_CELL_FRACTION);
}

export async function scoreQuality(
  inference: Inference,
  canvas: Canvas,
  faces: readonly Region[],
): Promise<number> {
  const [luma, fineEnergy, coarseEnergy] = await inference.runModel("cellStatistics", [
    canvas.tensor,
  ]);
  const statistics = { luma, fineEnergy, coarseEnergy };
  const cells = listCells({ left: 0, top: 0, width: canvas.width, height: canvas.height }, canvas);
  const faceCells = faces.flatMap((face) => listCells(face, canvas));
  const frameSharpness = measureSharpness(statistics, cells);
  const faceSharpness =
    faceCells.length > 0 ? measureSharpness(statistics, faceCells) : frameSharpness;
  const values = cells.map((cell) => luma[cell]);
  const exposure = clamp(Math.min(mean(values), 255 - mean(values)) / 40, 0, 1);
  const contrast = clamp((Math.max(...values) - Math.min(...values)) / 80, 0, 1);
  const sharpness = FACE_WEIGHT * faceSharpness + (1 - FACE_WEIGHT) * frameSharpness;
  return SHARPNESS_WEIGHT * sharpness + EXPOSURE_WEIGHT * exposure + CONTRAST_WEIGHT * contrast;
}
