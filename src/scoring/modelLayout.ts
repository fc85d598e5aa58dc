/** Tensor dimensions that the scorer and scripts/generateModels.ts share. */

/** Edge in pixels of the square input that holds the preview in its top left corner. */
export const CANVAS_EDGE = 448;
export const BYTES_PER_PIXEL = 4;

/** Source pixels that a resampler averages along each axis for one output pixel. */
export const SAMPLES_PER_AXIS = 2;
export const FEATURE_INPUT_EDGE = 224;
export const FACE_INPUT_EDGE = 192;

/** Edges of the thumbnails that `featureExtractor` outputs for the signature. */
export const LUMA_GRID_EDGE = 16;
export const CHROMA_GRID_EDGE = 4;

/** Edge in pixels of one cell of `cellStatistics`. */
export const CELL_EDGE = 14;
export const CELLS_PER_ROW = CANVAS_EDGE / CELL_EDGE;
/** Horizontal, vertical and the two diagonals, as [x, y] steps. */
export const EDGE_DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
] as const;

/** The order of the logits that `clutterHead` outputs. */
export const CLUTTER_CLASSES = ["memory", "document", "screen"] as const;
export type ClutterClass = (typeof CLUTTER_CLASSES)[number];
