import { wrap } from "comlink";
import { once } from "es-toolkit";
import { Asset } from "expo-asset";

import type { Inference } from "../../src/ports/inference";
import { MODEL_ASSETS } from "../../src/scoring/modelAssets";
import type { InferenceWorker } from "./inferenceWorker";

export function createBrowserInference(): Inference {
  const getWorker = once(() =>
    wrap<InferenceWorker>(new Worker(new URL("./inferenceWorker", window.location.href))),
  );
  return {
    runModel(name, inputs) {
      const modelUrl = new URL(Asset.fromModule(MODEL_ASSETS[name]).uri, window.location.origin);
      const runInWorker = getWorker();
      return runInWorker(name, modelUrl.href, inputs);
    },
  };
}
