/** Writes the bundled models, from the installed npm packages and the committed head. */
import { mkdir, readFile, writeFile } from "node:fs/promises";

import { getModelPath, MODEL_DIRECTORY } from "../dev/scoring/modelPath";
import type { ModelName } from "../src/ports/inference";
import { MODEL_NAMES } from "../src/ports/inference";
import { COMMITTED_HEAD_PATH } from "../training/headFiles";
import {
  buildCellStatistics,
  buildFaceResampler,
  buildFeatureExtractor,
} from "./models/imageModels";
import { loadMobileNetWeights } from "./models/mobileNet";

async function generateModels(): Promise<void> {
  const models: Record<ModelName, Uint8Array> = {
    featureExtractor: buildFeatureExtractor(await loadMobileNetWeights()),
    clutterHead: await readFile(COMMITTED_HEAD_PATH),
    faceResampler: buildFaceResampler(),
    faceDetector: await readFile(
      require.resolve("@mediapipe/face_detection/face_detection_full_range.tflite"),
    ),
    cellStatistics: buildCellStatistics(),
  };
  await mkdir(MODEL_DIRECTORY, { recursive: true });
  for (const name of MODEL_NAMES) await writeFile(getModelPath(name), models[name]);
}

void generateModels();
