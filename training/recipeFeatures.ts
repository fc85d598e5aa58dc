/** Synthesizes the pictures of a recipe and caches their embeddings. */
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import { range } from "es-toolkit";

import { getModelPath } from "../dev/scoring/modelPath";
import { decodeImageBytes } from "../dev/scoring/nodePixelDecoder";
import type { Inference } from "../src/ports/inference";
import { createCanvas } from "../src/scoring/canvas";
import { extractFeatures } from "../src/scoring/features";
import { SCORING_PREVIEW_LONG_EDGE } from "../src/scoring/scorer";
import type { Recipe } from "./synthesis/recipes";
import { synthesizePicture } from "./synthesis/recipes";
import type { SynthesisContext } from "./synthesis/svg";

const SYNTHESIS_DIRECTORY = path.join(__dirname, "synthesis");
const CACHE_DIRECTORY = path.join(__dirname, "../.cache/training");

export async function computeEmbedding(
  inference: Inference,
  imageBytes: Uint8Array,
): Promise<Float32Array> {
  const canvas = createCanvas(await decodeImageBytes(imageBytes, SCORING_PREVIEW_LONG_EDGE));
  const { embedding } = await extractFeatures(inference, canvas);
  return embedding;
}

/** The path changes with the photos, the synthesis code and the feature extractor. */
export function getCachePath(recipe: Recipe, photos: SynthesisContext["photos"]): string {
  const hash = createHash("sha256").update(readFileSync(getModelPath("featureExtractor")));
  for (const fileName of readdirSync(SYNTHESIS_DIRECTORY).sort()) {
    hash.update(readFileSync(path.join(SYNTHESIS_DIRECTORY, fileName)));
  }
  for (const photo of Object.values(photos).flat()) hash.update(photo);
  return path.join(CACHE_DIRECTORY, hash.digest("hex").slice(0, 16), `${recipe.name}.f32`);
}

export async function loadRecipeEmbeddings(
  inference: Inference,
  recipe: Recipe,
  photos: SynthesisContext["photos"],
): Promise<Float32Array[]> {
  const cachePath = getCachePath(recipe, photos);
  if (!existsSync(cachePath)) {
    const chunks: Uint8Array[] = [];
    for (const index of range(recipe.count)) {
      const picture = await synthesizePicture(recipe, index, photos);
      chunks.push(new Uint8Array((await computeEmbedding(inference, picture)).buffer));
    }
    mkdirSync(path.dirname(cachePath), { recursive: true });
    writeFileSync(`${cachePath}.partial`, Buffer.concat(chunks));
    renameSync(`${cachePath}.partial`, cachePath);
  }
  const values = new Float32Array(new Uint8Array(readFileSync(cachePath)).buffer);
  const length = values.length / recipe.count;
  return range(recipe.count).map((index) => values.subarray(index * length, (index + 1) * length));
}
