import { getGlobalLiteRtPromise, loadLiteRt } from "@litertjs/core";
import { expose } from "comlink";

import type { ModelName, TensorData } from "../../src/ports/inference";
import { createLiteRtInference, logRuntimeMessage } from "./liteRtInference";

const RUNTIME_URL = `${self.location.origin}/litert/wasm/`;

function loadRuntime(): Promise<unknown> {
  // By default, Emscripten looks for the .wasm file beside the worker's own script.
  const locateFile = (fileName: string): string => RUNTIME_URL + fileName;
  Object.assign(self, { Module: { locateFile, printErr: logRuntimeMessage } });
  return loadLiteRt(RUNTIME_URL);
}

const modelUrls: Record<string, string> = {};
const inference = createLiteRtInference({
  ensureRuntime: () => getGlobalLiteRtPromise() ?? loadRuntime(),
  resolveModel: async (name) => modelUrls[name],
});

function runModel(
  name: ModelName,
  modelUrl: string,
  inputs: readonly TensorData[],
): Promise<Float32Array<ArrayBuffer>[]> {
  modelUrls[name] = modelUrl;
  return inference.runModel(name, inputs);
}

export type InferenceWorker = typeof runModel;

expose(runModel);
