import { wrap } from "comlink";
import { mapValues, once } from "es-toolkit";
import { Asset } from "expo-asset";

import type { Inference } from "../../src/ports/inference";
import { MODEL_ASSETS } from "../../src/scoring/modelAssets";
import type { InferenceWorker } from "./inferenceWorker";

export function createBrowserInference(): Inference {
  const getWorker = once(() => {
    const worker = wrap<InferenceWorker>(
      new Worker(new URL("./inferenceWorker", window.location.href)),
    );
    void worker.setModelUrls(
      mapValues(
        MODEL_ASSETS,
        (asset) => new URL(Asset.fromModule(asset).uri, window.location.origin).href,
      ),
    );
    return worker;
  });
  return {
    preloadModel: (name) => getWorker().preloadModel(name),
    runModel: (name, inputs) => getWorker().runModel(name, inputs),
  };
}
