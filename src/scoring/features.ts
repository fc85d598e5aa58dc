import type { Inference } from "../ports/inference";
import type { Canvas } from "./canvas";
import { createResamplerInputs } from "./canvas";
import { FEATURE_INPUT_EDGE } from "./modelLayout";

export interface ImageFeatures {
  /** Pooled MobileNetV2 activations. */
  embedding: Float32Array<ArrayBuffer>;
  /** Mean luma of each grid cell, from 0 to 1. */
  lumaGrid: Float32Array;
  /** Interleaved mean Cb and Cr of each grid cell, from 0 to 1. */
  chromaGrid: Float32Array;
}

/** Stretches the whole preview to a square, since a crop would remove bezels and page edges. */
export async function extractFeatures(
  inference: Inference,
  canvas: Canvas,
): Promise<ImageFeatures> {
  const region = { left: 0, top: 0, width: canvas.width, height: canvas.height };
  const inputs = createResamplerInputs(canvas, region, FEATURE_INPUT_EDGE);
  const [embedding, lumaGrid, chromaGrid] = await inference.runModel("featureExtractor", inputs);
  return { embedding, lumaGrid, chromaGrid };
}
