import { loadAndCompile, Tensor } from "@litertjs/core";

import type { Inference, ModelName } from "../../src/ports/inference";
import { createSerialInference } from "../../src/scoring/serialInference";

interface LiteRtHost {
  /** Loads the WebAssembly runtime unless it is loaded already. */
  ensureRuntime(): Promise<unknown>;
  /** Returns the model's bytes or URL. */
  resolveModel(name: ModelName): Promise<Uint8Array | string>;
}

/** LiteRT writes its start-up log to the error stream. Only real errors are forwarded. */
export function logRuntimeMessage(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) console.error(message);
}

export function createLiteRtInference(host: LiteRtHost): Inference {
  return createSerialInference(async (name) => {
    await host.ensureRuntime();
    const model = await loadAndCompile(await host.resolveModel(name), { accelerator: "wasm" });

    return async (inputs) => {
      const inputTensors = model
        .getInputDetails()
        .map(({ shape }, index) => new Tensor(inputs[index], shape));
      let outputTensors: Tensor[] = [];
      try {
        outputTensors = await model.run(inputTensors);
        return outputTensors.map((tensor) => new Float32Array(tensor.toTypedArray()));
      } finally {
        for (const tensor of [...inputTensors, ...outputTensors]) tensor.delete();
      }
    };
  });
}
