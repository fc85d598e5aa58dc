import { Asset } from "expo-asset";
import { loadTensorflowModel } from "react-native-fast-tflite";

import type { Inference, ModelName } from "../src/ports/inference";
import { MODEL_ASSETS } from "../src/scoring/modelAssets";
import type { ModelRunner } from "../src/scoring/serialInference";
import { createSerialInference } from "../src/scoring/serialInference";

async function loadModel(name: ModelName): Promise<ModelRunner> {
  // The library cannot open a resource of an Android release build. This copies it to a file.
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
  if (localUri === null) throw new Error(`Model ${name} has no local file`);
  const model = await loadTensorflowModel({ url: localUri }, []);

  return async (inputs) => {
    const outputs = await model.run(inputs.map((input) => input.buffer));
    // The next run overwrites the output buffers.
    return outputs.map((output) => new Float32Array(output).slice());
  };
}

export function createInference(): Inference {
  return createSerialInference(loadModel);
}
