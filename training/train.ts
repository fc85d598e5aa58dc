/** Trains the clutter head on the labelled directory that the first argument names. */
import { uniq } from "es-toolkit";

import { createNodeInference } from "../dev/scoring/nodeInference";
import type { ClutterClass } from "../src/scoring/modelLayout";
import { CLUTTER_CLASSES } from "../src/scoring/modelLayout";
import { fitHead } from "./fitHead";
import { COMMITTED_HEAD_PATH, writeHead } from "./headFiles";
import type { LabelledPhoto, PhotoClass } from "./labelledPhotos";
import {
  HELD_OUT_SOURCES,
  PHOTO_CLASSES,
  readPhotosByClass,
  runWithLabelledPhotos,
} from "./labelledPhotos";
import type { Example } from "./perceptron";
import { computeEmbedding, loadRecipeEmbeddings } from "./recipeFeatures";
import { RECIPES } from "./synthesis/recipes";

const LABELS: Record<PhotoClass, ClutterClass> = {
  people: "memory",
  scene: "memory",
  receipt: "document",
  document: "document",
  screen: "screen",
};

function createExample(features: Float32Array, label: ClutterClass): Example {
  return { features, classIndex: CLUTTER_CLASSES.indexOf(label) };
}

async function trainHead(labelledPhotos: LabelledPhoto[]): Promise<void> {
  const trainingPhotos = labelledPhotos.filter(({ source }) => !HELD_OUT_SOURCES.includes(source));
  const photos = readPhotosByClass(trainingPhotos);
  const inference = createNodeInference();

  const examples: Example[] = [];
  for (const photoClass of PHOTO_CLASSES) {
    for (const photo of photos[photoClass]) {
      examples.push(createExample(await computeEmbedding(inference, photo), LABELS[photoClass]));
    }
  }
  for (const recipe of RECIPES) {
    const embeddings = await loadRecipeEmbeddings(inference, recipe, photos);
    examples.push(...embeddings.map((embedding) => createExample(embedding, recipe.label)));
    console.log(`${recipe.name}: ${recipe.count} pictures`);
  }

  await writeHead(fitHead(examples), uniq(trainingPhotos.map(({ source }) => source)).sort());
  console.log(`Wrote ${COMMITTED_HEAD_PATH} from ${examples.length} examples.`);
}

void runWithLabelledPhotos(trainHead);
