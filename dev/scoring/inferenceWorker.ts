import { getGlobalLiteRtPromise, loadLiteRt } from "@litertjs/core";
import { expose } from "comlink";

import type { Inference, ModelName } from "../../src/ports/inference";
import { createLiteRtInference, logRuntimeMessage } from "./liteRtInference";

const RUNTIME_URL = `${self.location.origin}/litert/wasm/`;

function loadRuntime(): Promise<unknown> {
  // By default, Emscripten looks for the .wasm file beside the worker's own script.
  const locateFile = (fileName: string): string => RUNTIME_URL + fileName;
  Object.assign(self, { Module: { locateFile, printErr: logRuntimeMessage } });
  return loadLiteRt(RUNTIME_URL);
}

let modelUrls: Readonly<Record<ModelName, string>>;

export interface InferenceWorker extends Inference {
  setModelUrls(urls: Readonly<Record<ModelName, string>>): void;
}

const worker: InferenceWorker = {
  ...createLiteRtInference({
    ensureRuntime: () => getGlobalLiteRtPromise() ?? loadRuntime(),
    resolveModel: async (name) => modelUrls[name],
  }),
  setModelUrls(urls) {
    modelUrls = urls;
  },
};

expose(worker);
