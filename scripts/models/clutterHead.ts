import { readFile } from "node:fs/promises";
import path from "node:path";

import { addConvolution, addInput, createGraph } from "./graph";
import { serializeGraph } from "./tfliteFile";

export interface DenseLayer {
  /** One row of input weights for each output. */
  weights: number[][];
  biases: number[];
}

export interface ClutterHead {
  /** The photo sources that training read, which evaluation must exclude. */
  trainingSources: string[];
  hiddenLayer: DenseLayer;
  outputLayer: DenseLayer;
}

export const CLUTTER_HEAD_PATH = path.join(__dirname, "../../assets/models/clutterHead.json");

export async function readClutterHead(): Promise<ClutterHead> {
  return JSON.parse(await readFile(CLUTTER_HEAD_PATH, "utf8"));
}

export function buildClutterHead({ hiddenLayer, outputLayer }: ClutterHead): Uint8Array {
  const graph = createGraph();
  const embedding = addInput(graph, "float32", [1, 1, 1, hiddenLayer.weights[0].length]);
  const hidden = addConvolution(graph, embedding, {
    weights: hiddenLayer.weights.flat(),
    biases: hiddenLayer.biases,
    activation: "relu",
  });
  const logits = addConvolution(graph, hidden, {
    weights: outputLayer.weights.flat(),
    biases: outputLayer.biases,
  });
  return serializeGraph(graph, [logits]);
}
