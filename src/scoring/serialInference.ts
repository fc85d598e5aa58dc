import type { Inference, ModelName, TensorData } from "../ports/inference";
import { createSerialQueue } from "../utils/serialQueue";

export type ModelRunner = (inputs: readonly TensorData[]) => Promise<Float32Array<ArrayBuffer>[]>;

/**
 * Loads each model once, or again after a failure. Loads and runs never overlap, because an
 * interpreter is not thread-safe.
 */
export function createSerialInference(
  loadModel: (name: ModelName) => Promise<ModelRunner>,
): Inference {
  const runners = new Map<ModelName, ModelRunner>();
  const enqueue = createSerialQueue();

  async function getRunner(name: ModelName): Promise<ModelRunner> {
    const runner = runners.get(name) ?? (await loadModel(name));
    runners.set(name, runner);
    return runner;
  }

  return {
    async preloadModel(name) {
      await enqueue(() => getRunner(name));
    },
    runModel: (name, inputs) =>
      enqueue(async () => {
        const runModel = await getRunner(name);
        return runModel(inputs);
      }),
  };
}
