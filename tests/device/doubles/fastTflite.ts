// Follows HybridTfliteModel.cpp in react-native-fast-tflite 3.0, and computes with LiteRT.
import path from "node:path";

import { createNodeInference } from "../../../dev/scoring/nodeInference";
import type { ModelName } from "../../../src/ports/inference";

const INPUT_TYPES = {
  featureExtractor: [Uint8Array, Int32Array, Int32Array],
  clutterHead: [Float32Array],
  faceResampler: [Uint8Array, Int32Array, Int32Array],
  faceDetector: [Float32Array],
  cellStatistics: [Uint8Array],
};

const inference = createNodeInference();

export const tflite = {
  runs: [] as { name: ModelName; inputs: ArrayBuffer[] }[],
  loadCount: 0,
  loadError: null as Error | null,
};

export function resetTflite() {
  Object.assign(tflite, { runs: [], loadCount: 0, loadError: null });
}

export async function loadTensorflowModel(source: number | { url: string }) {
  // In an Android release build, a required asset resolves to a resource name without a protocol.
  if (typeof source === "number" || !source.url.startsWith("file://")) {
    throw new Error("java.net.MalformedURLException: no protocol");
  }
  if (tflite.loadError) throw tflite.loadError;
  tflite.loadCount += 1;
  const name = path.basename(source.url, ".tflite") as ModelName;
  const reusedOutputs: Float32Array[] = [];

  return {
    async run(inputs: ArrayBuffer[]) {
      tflite.runs.push({ name, inputs: inputs.map((input) => input.slice(0)) });
      const tensors = INPUT_TYPES[name].map((TypedArray, index) => new TypedArray(inputs[index]));
      return (await inference.runModel(name, tensors)).map((output, index) => {
        reusedOutputs[index] ??= new Float32Array(output.length);
        reusedOutputs[index].set(output);
        return reusedOutputs[index].buffer;
      });
    },
  };
}
