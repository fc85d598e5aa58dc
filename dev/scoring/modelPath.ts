import path from "node:path";

import type { ModelName } from "../../src/ports/inference";

export const MODEL_DIRECTORY = path.join(__dirname, "../../assets/generated/models");

export function getModelPath(name: ModelName): string {
  return path.join(MODEL_DIRECTORY, `${name}.tflite`);
}
