import { Asset } from "expo-asset";
import type { TfliteModel } from "react-native-fast-tflite";
import { loadTensorflowModel } from "react-native-fast-tflite";

import type { Inference, ModelName } from "../src/ports/inference";
import { MODEL_ASSETS } from "../src/scoring/modelAssets";
import { createSerialQueue } from "../src/utils/serialQueue";

export function createInference(): Inference {
  const models = new Map<ModelName, TfliteModel>();
  // An interpreter is not thread-safe, and each run overwrites the previous run's output buffers.
  const enqueue = createSerialQueue();

  async function loadModel(name: ModelName): Promise<TfliteModel> {
    // The library cannot open a resource of an Android release build. This copies it to a file.
    const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
    if (localUri === null) throw new Error(`Model ${name} has no local file`);
    const model = await loadTensorflowModel({ url: localUri }, []);
    models.set(name, model);
    return model;
  }

  return {
    preloadModel: (name) =>
      enqueue(async () => {
        if (!models.has(name)) await loadModel(name);
      }),
    runModel: (name, inputs) =>
      enqueue(async () => {
        const model = models.get(name) ?? (await loadModel(name));
        const outputs = await model.run(inputs.map((input) => input.buffer));
        return outputs.map((output) => new Float32Array(output).slice());
      }),
  };
}
