import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createNodeInference } from "../../dev/scoring/nodeInference";
import { createNodePixelDecoder } from "../../dev/scoring/nodePixelDecoder";
import type { Asset, Scores } from "../../src/memories/asset";
import { createScorer, SCORER_VERSION } from "../../src/scoring/scorer";
import { parseUtcOffset } from "../../src/time/parseTime";
import { drawScene } from "./drawImages";

const scorer = createScorer({
  inference: createNodeInference(),
  pixelDecoder: createNodePixelDecoder(),
});

/** The default signature is malformed, so it resembles no other photo. */
export function createScores(overrides: Partial<Scores> = {}): Scores {
  return {
    docScore: 0,
    screenScore: 0,
    faceCount: 0,
    qualityScore: 0.5,
    signature: "",
    scorerVersion: SCORER_VERSION,
    ...overrides,
  };
}

/** `takenAt` is an ISO timestamp with an offset. */
export function createAsset(id: string, takenAt: string, overrides: Partial<Asset> = {}): Asset {
  return {
    id,
    source: { kind: "library", libraryId: id },
    fileName: `${id}.jpg`,
    width: 4032,
    height: 3024,
    takenAt: Date.parse(takenAt),
    utcOffsetMinutes: parseUtcOffset(takenAt.slice(-6)) ?? 0,
    timePrecision: "exact",
    coordinates: null,
    isScreenshot: false,
    burstId: null,
    scores: createScores(),
    hasScoringFailed: false,
    isHidden: false,
    hidesBurst: false,
    isMarkedAsMemory: false,
    hasStoredCopy: false,
    ...overrides,
  };
}

/** Returns the signature that the real scorer gives a drawn scene. */
export async function computeSceneSignature(seed: number) {
  const directory = await mkdtemp(path.join(tmpdir(), "perennial-signature-"));
  try {
    const filePath = path.join(directory, "scene.jpg");
    await writeFile(filePath, await drawScene(seed));
    return (await scorer.scoreImage(filePath)).signature;
  } finally {
    await rm(directory, { recursive: true });
  }
}
