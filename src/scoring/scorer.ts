import type { Scores } from "../memories/asset";
import type { Inference } from "../ports/inference";
import type { PixelDecoder, PixelImage } from "../ports/pixelDecoder";
import { createCanvas } from "./canvas";
import { scoreClutter } from "./clutter";
import { detectFaces } from "./faces";
import { extractFeatures } from "./features";
import { CANVAS_EDGE } from "./modelLayout";
import { scoreQuality } from "./quality";
import { createSignature } from "./signature";

/** Increment after a change to a model, the head or a formula, so that photos are rescored. */
export const SCORER_VERSION: number = 1;
export const SCORING_PREVIEW_LONG_EDGE = CANVAS_EDGE;

export interface Scorer {
  /** Rejects if `uri` is not a readable image. */
  scoreImage(uri: string): Promise<Scores>;
}

interface ScorerDependencies {
  pixelDecoder: PixelDecoder;
  inference: Inference;
}

export async function scorePixels(inference: Inference, image: PixelImage): Promise<Scores> {
  const canvas = createCanvas(image);
  const features = await extractFeatures(inference, canvas);
  const { docScore, screenScore } = await scoreClutter(inference, features.embedding);
  const faces = await detectFaces(inference, canvas);
  return {
    docScore,
    screenScore,
    faceCount: faces.length,
    qualityScore: await scoreQuality(inference, canvas, faces),
    signature: createSignature(features, canvas),
    scorerVersion: SCORER_VERSION,
  };
}

export function createScorer({ pixelDecoder, inference }: ScorerDependencies): Scorer {
  return {
    async scoreImage(uri) {
      const image = await pixelDecoder.decodePixels(uri, SCORING_PREVIEW_LONG_EDGE);
      return scorePixels(inference, image);
    },
  };
}
