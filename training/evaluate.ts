/** Measures the shipped scorer on the labelled directory that the first argument names. */
import { readFile } from "node:fs/promises";

import { maxBy, partition, uniq } from "es-toolkit";

import type { Target } from "../bench/report";
import { reportAbsolute } from "../bench/report";
import { openImage } from "../dev/node/openImage";
import { createNodeInference } from "../dev/scoring/nodeInference";
import { decodeImageBytes } from "../dev/scoring/nodePixelDecoder";
import type { Scores } from "../src/memories/asset";
import type { Strictness } from "../src/memories/rules/clutter";
import { isClutter } from "../src/memories/rules/clutter";
import { scorePixels, SCORING_PREVIEW_LONG_EDGE } from "../src/scoring/scorer";
import { readTrainingSources } from "./headFiles";
import type { LabelledPhoto, PhotoClass } from "./labelledPhotos";
import { FRAME_FILLING_SOURCES, runWithLabelledPhotos } from "./labelledPhotos";
import { synthesizeBurst } from "./synthesis/burstFrames";
import { createRandom } from "./synthesis/random";

type ScoredPhoto = LabelledPhoto & Scores;

const BURST_FRAME_COUNT = 5;
const inference = createNodeInference();

async function scoreImageBytes(imageBytes: Uint8Array): Promise<Scores> {
  return scorePixels(inference, await decodeImageBytes(imageBytes, SCORING_PREVIEW_LONG_EDGE));
}

function selectClasses(photos: ScoredPhoto[], ...photoClasses: PhotoClass[]): ScoredPhoto[] {
  return photos.filter((photo) => photoClasses.includes(photo.photoClass));
}

function formatFraction(outcomes: boolean[]): string {
  return `${outcomes.filter(Boolean).length}/${outcomes.length}`;
}

function reportRate(name: string, outcomes: boolean[], baseline: string, target: Target): void {
  if (outcomes.length === 0) {
    console.log(`${name}: no photos to measure`);
    return;
  }
  const value = (100 * outcomes.filter(Boolean).length) / outcomes.length;
  reportAbsolute({
    name: `${name} (${formatFraction(outcomes)})`,
    value,
    unit: "%",
    baseline,
    target,
  });
}

function reportClutter(photos: ScoredPhoto[]): void {
  const papers = selectClasses(photos, "receipt", "document");
  const memories = selectClasses(photos, "people", "scene");
  const [frameFilling, screens] = partition(selectClasses(photos, "screen"), ({ source }) =>
    FRAME_FILLING_SOURCES.includes(source),
  );
  const applyFilter = (group: ScoredPhoto[], strictness: Strictness = "balanced"): boolean[] =>
    group.map((photo) => isClutter(photo, strictness));

  const baseline = "logistic head without synthesis, on other photos,";
  reportRate(
    "Receipts and documents caught at Balanced",
    applyFilter(papers),
    `${baseline} 94.4 %`,
    { atLeast: 97 },
  );
  reportRate(
    "Screen photos caught at Balanced",
    applyFilter(screens),
    `${baseline} at most 72.7 %`,
    { atLeast: 90 },
  );
  reportRate("Memories dropped at Balanced", applyFilter(memories), `${baseline} 2.61 %`, {
    atMost: 0.5,
  });
  for (const strictness of ["relaxed", "balanced", "strict"] as const) {
    const counts = Object.entries({
      papers,
      screens,
      "frame-filling screens": frameFilling,
      memories,
    }).map(([name, group]) => `${name} ${formatFraction(applyFilter(group, strictness))}`);
    console.log(`  Left out at ${strictness}: ${counts.join(", ")}`);
  }
}

function reportFaces(photos: ScoredPhoto[], scope: string): void {
  const findFaces = (photoClass: PhotoClass): boolean[] =>
    selectClasses(photos, photoClass).map(({ faceCount }) => faceCount > 0);
  const baseline = "one detector pass, on other photos,";
  reportRate(
    `Face found in photos of people, ${scope}`,
    findFaces("people"),
    `${baseline} 91.9 %`,
    { atLeast: 90 },
  );
  reportRate(`Face found in scenes, ${scope}`, findFaces("scene"), `${baseline} 0 %`, {
    atMost: 5,
  });
}

async function reportBursts(photos: ScoredPhoto[]): Promise<void> {
  const outcomes: boolean[] = [];
  for (const [seed, { filePath }] of photos.entries()) {
    const image = await openImage(await readFile(filePath));
    const preview = await image
      .resize(SCORING_PREVIEW_LONG_EDGE, SCORING_PREVIEW_LONG_EDGE, { fit: "inside" })
      .png()
      .toBuffer();
    const { frames, sharpestIndex } = await synthesizeBurst(
      createRandom(seed),
      preview,
      BURST_FRAME_COUNT,
    );
    const frameScores = await Promise.all(frames.map(scoreImageBytes));
    outcomes.push(
      maxBy(frameScores, ({ qualityScore }) => qualityScore) === frameScores[sharpestIndex],
    );
  }
  reportRate(
    "Sharpest frame wins its burst",
    outcomes,
    `random pick ${100 / BURST_FRAME_COUNT} %`,
    { atLeast: 95 },
  );
}

async function evaluateScorer(labelledPhotos: LabelledPhoto[]): Promise<void> {
  const photos: ScoredPhoto[] = [];
  for (const photo of labelledPhotos) {
    try {
      photos.push({ ...photo, ...(await scoreImageBytes(await readFile(photo.filePath))) });
    } catch (error) {
      throw new Error(`Cannot score ${photo.filePath}: ${String(error)}`, { cause: error });
    }
  }
  const trainingSources = await readTrainingSources();
  const heldOutPhotos = photos.filter(({ source }) => !trainingSources.includes(source));
  const heldOutSources = uniq(heldOutPhotos.map(({ source }) => source)).sort();
  console.log(`${heldOutPhotos.length} photos from held-out sources: ${heldOutSources.join(", ")}`);

  reportClutter(heldOutPhotos);
  reportFaces(heldOutPhotos, "held-out sources");
  // The face detector is pretrained, so no source in the directory took part in its training here.
  if (heldOutPhotos.length < photos.length) reportFaces(photos, "all sources");
  await reportBursts(selectClasses(heldOutPhotos, "people", "scene"));
}

void runWithLabelledPhotos(evaluateScorer);
