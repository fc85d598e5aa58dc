/** The models that read the canvas. They hold all per-pixel arithmetic of the scorer. */
import {
  BYTES_PER_PIXEL,
  CANVAS_EDGE,
  CELLS_PER_ROW,
  CHROMA_GRID_EDGE,
  EDGE_DIRECTIONS,
  FACE_INPUT_EDGE,
  FEATURE_INPUT_EDGE,
  LUMA_GRID_EDGE,
  SAMPLES_PER_AXIS,
} from "../../src/scoring/modelLayout";
import {
  addChannelConcatenation,
  addConvolution,
  addElementwise,
  addGather,
  addInput,
  addPooling,
  createGraph,
} from "./graph";
import type { MobileNetWeights } from "./mobileNet";
import { addMobileNet } from "./mobileNet";
import type { Graph, Tensor } from "./tfliteFile";
import { serializeGraph } from "./tfliteFile";

/** ITU-R BT.601 coefficients of red, green and blue. */
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];
const CHROMA_WEIGHTS = [-0.169, -0.331, 0.5, 0.5, -0.419, -0.081];

/** Middle blocks respond to text and edges, and the last block to whole objects. */
const AVERAGE_POOLED_BLOCKS = [8, 10, 12, 13, 16];
const MAX_POOLED_BLOCKS = [10, 13];

function addCanvasInput(graph: Graph): Tensor {
  return addInput(graph, "uint8", [1, CANVAS_EDGE, CANVAS_EDGE, BYTES_PER_PIXEL]);
}

/** Adds the inputs of `createResamplerInputs`, and returns an RGB square from `minValue` to 1. */
function addResampler(graph: Graph, outputEdge: number, minValue: number): Tensor {
  const canvas = addCanvasInput(graph);
  const rowIndices = addInput(graph, "int32", [outputEdge * SAMPLES_PER_AXIS]);
  const columnIndices = addInput(graph, "int32", [outputEdge * SAMPLES_PER_AXIS]);
  const rows = addGather(graph, canvas, rowIndices, 1);
  const samples = addElementwise(graph, "cast", [addGather(graph, rows, columnIndices, 2)]);
  const scale = (1 - minValue) / 255;
  return addConvolution(graph, addPooling(graph, "averagePool", samples, outputEdge), {
    weights: [
      [scale, 0, 0, 0],
      [0, scale, 0, 0],
      [0, 0, scale, 0],
    ].flat(),
    biases: [minValue, minValue, minValue],
  });
}

export function buildFeatureExtractor(weights: MobileNetWeights): Uint8Array {
  const graph = createGraph();
  // Unlike Keras's MobileNetV2, these weights have batch statistics for inputs from 0 to 1.
  const image = addResampler(graph, FEATURE_INPUT_EDGE, 0);
  const lastBlock = Math.max(...AVERAGE_POOLED_BLOCKS, ...MAX_POOLED_BLOCKS);
  const activations = addMobileNet(graph, image, weights, lastBlock);
  const pooled = addChannelConcatenation(graph, [
    ...AVERAGE_POOLED_BLOCKS.map((block) =>
      addPooling(graph, "averagePool", activations[block], 1),
    ),
    ...MAX_POOLED_BLOCKS.map((block) => addPooling(graph, "maxPool", activations[block], 1)),
  ]);
  return serializeGraph(graph, [
    // The square root keeps one dominant texture from outweighing all other channels.
    addElementwise(graph, "squareRoot", [pooled]),
    addConvolution(graph, addPooling(graph, "averagePool", image, LUMA_GRID_EDGE), {
      weights: LUMA_WEIGHTS,
      biases: [0],
    }),
    addConvolution(graph, addPooling(graph, "averagePool", image, CHROMA_GRID_EDGE), {
      weights: CHROMA_WEIGHTS,
      biases: [0.5, 0.5],
    }),
  ]);
}

export function buildFaceResampler(): Uint8Array {
  const graph = createGraph();
  return serializeGraph(graph, [addResampler(graph, FACE_INPUT_EDGE, -1)]);
}

/** Returns each cell's mean squared response to the three `taps` along each edge direction. */
function addDirectionalEnergy(graph: Graph, luma: Tensor, taps: number[]): Tensor {
  const centerIndex = 4;
  const weights = EDGE_DIRECTIONS.flatMap(([stepX, stepY]) => {
    const kernel = Array.from({ length: 9 }, () => 0);
    const step = stepY * 3 + stepX;
    [kernel[centerIndex - step], kernel[centerIndex], kernel[centerIndex + step]] = taps;
    return kernel;
  });
  const biases = new Float32Array(EDGE_DIRECTIONS.length);
  // A quarter of the pixels is enough for a cell's mean.
  const response = addConvolution(graph, luma, { weights, biases, kernelEdge: 3, stride: 2 });
  const energy = addElementwise(graph, "multiply", [response, response]);
  return addPooling(graph, "averagePool", energy, CELLS_PER_ROW);
}

export function buildCellStatistics(): Uint8Array {
  const graph = createGraph();
  const pixels = addElementwise(graph, "cast", [addCanvasInput(graph)]);
  const luma = addConvolution(graph, pixels, { weights: [...LUMA_WEIGHTS, 0], biases: [0] });
  return serializeGraph(graph, [
    addPooling(graph, "averagePool", luma, CELLS_PER_ROW),
    addDirectionalEnergy(graph, luma, [1, -2, 1]),
    addDirectionalEnergy(graph, luma, [-1, 0, 1]),
  ]);
}
