import type { ModelName } from "../ports/inference";

/** Metro asset references to the files that scripts/generateModels.ts writes. */
export const MODEL_ASSETS: Record<ModelName, number> = {
  featureExtractor: require("../../assets/generated/models/featureExtractor.tflite"),
  clutterHead: require("../../assets/generated/models/clutterHead.tflite"),
  faceResampler: require("../../assets/generated/models/faceResampler.tflite"),
  faceDetector: require("../../assets/generated/models/faceDetector.tflite"),
  cellStatistics: require("../../assets/generated/models/cellStatistics.tflite"),
};
