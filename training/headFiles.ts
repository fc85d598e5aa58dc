import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { getModelPath } from "../dev/scoring/modelPath";
import { addConvolution, addInput, createGraph } from "../scripts/models/graph";
import type { Convolution } from "../scripts/models/graph";
import { serializeGraph } from "../scripts/models/tfliteFile";
import type { Perceptron } from "./perceptron";

export const COMMITTED_HEAD_PATH = path.join(__dirname, "../assets/models/clutterHead.tflite");
const TRAINING_SOURCES_PATH = path.join(__dirname, "../assets/models/trainingSources.json");

function convertRows(rows: Float32Array[]): Convolution {
  return {
    weights: rows.flatMap((row) => Array.from(row.subarray(0, -1))),
    biases: rows.map((row) => row[row.length - 1]),
  };
}

export function serializeHead({ hiddenRows, outputRows }: Perceptron): Uint8Array {
  const graph = createGraph();
  const embedding = addInput(graph, "float32", [1, 1, 1, hiddenRows[0].length - 1]);
  const hidden = addConvolution(graph, embedding, {
    ...convertRows(hiddenRows),
    activation: "relu",
  });
  return serializeGraph(graph, [addConvolution(graph, hidden, convertRows(outputRows))]);
}

/** Writes the committed head, its bundled copy, and the sources that evaluation must exclude. */
export async function writeHead(head: Perceptron, trainingSources: string[]): Promise<void> {
  const bytes = serializeHead(head);
  await writeFile(COMMITTED_HEAD_PATH, bytes);
  await writeFile(getModelPath("clutterHead"), bytes);
  await writeFile(TRAINING_SOURCES_PATH, `${JSON.stringify(trainingSources)}\n`);
}

export async function readTrainingSources(): Promise<string[]> {
  return JSON.parse(await readFile(TRAINING_SOURCES_PATH, "utf8"));
}
