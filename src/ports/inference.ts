export const MODEL_NAMES = [
  "featureExtractor",
  "clutterHead",
  "faceResampler",
  "faceDetector",
  "cellStatistics",
] as const;

/** The base name of a bundled `.tflite` file. */
export type ModelName = (typeof MODEL_NAMES)[number];

/** Row-major tensor values. The view must span its whole buffer. */
export type TensorData =
  | Uint8Array<ArrayBuffer>
  | Int32Array<ArrayBuffer>
  | Float32Array<ArrayBuffer>;

export interface Inference {
  /** Loads a model ahead of its first run, which otherwise loads it. */
  preloadModel(name: ModelName): Promise<void>;
  /** Inputs and outputs are in the model's order. The caller owns the returned arrays. */
  runModel(name: ModelName, inputs: readonly TensorData[]): Promise<Float32Array<ArrayBuffer>[]>;
}
