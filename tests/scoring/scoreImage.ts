import { createNodeInference } from "../../dev/scoring/nodeInference";
import { decodeImageBytes } from "../../dev/scoring/nodePixelDecoder";
import { scorePixels, SCORING_PREVIEW_LONG_EDGE } from "../../src/scoring/scorer";

const inference = createNodeInference();

/** Scores an image file with the real models. */
export async function scoreImage(file: Buffer | Promise<Buffer>) {
  return scorePixels(inference, await decodeImageBytes(await file, SCORING_PREVIEW_LONG_EDGE));
}
