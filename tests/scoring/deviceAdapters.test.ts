import { hash } from "node:crypto";
import { readdirSync, writeFileSync } from "node:fs";

import sharp from "sharp";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { createNodeInference } from "../../dev/scoring/nodeInference";
import { createNodePixelDecoder } from "../../dev/scoring/nodePixelDecoder";
import { createInference } from "../../device/inference";
import { createPixelDecoder } from "../../device/pixelDecoder";
import { createCanvas } from "../../src/scoring/canvas";
import { createScorer } from "../../src/scoring/scorer";
import { bitmaps, resetBitmaps } from "../device/doubles/bitmaps";
import {
  File,
  Paths,
  removeFileSystem,
  resetFileSystem,
  toContentUri,
  toLocalPath,
} from "../device/doubles/expoFileSystem";
import { resetTflite, tflite } from "../device/doubles/fastTflite";
import { PHONE_OSES, setPhone } from "../device/doubles/phone";
import { drawPortrait } from "../support/drawImages";

vi.mock("react-native-fast-tflite", () => import("../device/doubles/fastTflite"));
vi.mock("react-native-nitro-image", () => import("../device/doubles/nitroImage"));
vi.mock("expo-file-system", () => import("../device/doubles/expoFileSystem"));
vi.mock("expo-image", () => import("../device/doubles/expoImage"));
vi.mock("expo-image-manipulator", () => import("../device/doubles/expoImageManipulator"));
vi.mock("expo-asset", () => ({
  Asset: {
    fromModule: (name: string) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${name}.tflite` }),
    }),
  },
}));
// Only Metro can require a .tflite file.
vi.mock("../../src/scoring/modelAssets", async () => {
  const { MODEL_NAMES } = await import("../../src/ports/inference");
  return { MODEL_ASSETS: Object.fromEntries(MODEL_NAMES.map((name) => [name, name])) };
});

beforeEach(resetFileSystem);
beforeEach(resetBitmaps);
beforeEach(resetTflite);
afterAll(removeFileSystem);

function writePhoto(bytes: Buffer) {
  const { uri } = new File(Paths.document, "photo");
  writeFileSync(toLocalPath(uri), bytes);
  return uri;
}

function hashRun(name: string, inputs: ArrayBuffer[]) {
  return [name, ...inputs.map((input) => hash("sha256", Buffer.from(input)))];
}

function createGrayTensor(level: number) {
  return createCanvas({ data: new Uint8Array(32 * 32 * 4).fill(level), width: 32, height: 32 })
    .tensor;
}

describe.each(PHONE_OSES)("on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("the device adapters feed the models the same tensors as the dev adapters", async () => {
    const uri = writePhoto(
      await sharp(await drawPortrait(1))
        .resize(336, 448)
        .toBuffer(),
    );
    const devInference = createNodeInference();
    const runDevModel = vi.spyOn(devInference, "runModel");

    const expectedScores = await createScorer({
      inference: devInference,
      pixelDecoder: createNodePixelDecoder(),
    }).scoreImage(uri);
    const scores = await createScorer({
      inference: createInference(),
      pixelDecoder: createPixelDecoder(),
    }).scoreImage(uri);

    expect(tflite.runs.map(({ name, inputs }) => hashRun(name, inputs))).toEqual(
      runDevModel.mock.calls.map(([name, inputs]) =>
        hashRun(
          name,
          inputs.map((input) => input.buffer),
        ),
      ),
    );
    expect(scores).toEqual(expectedScores);
  });

  test("a rotated original is decoded upright and scaled down", async () => {
    const fileUri = writePhoto(
      await sharp(await drawPortrait(1))
        .rotate(270)
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    );
    const uri = os === "android" ? toContentUri(toLocalPath(fileUri)) : fileUri;
    const { width, height } = await createPixelDecoder().decodePixels(uri, 448);
    expect([width, height]).toEqual([336, 448]);
  });

  test("decoding leaves no bitmap or temporary file", async () => {
    await createPixelDecoder().decodePixels(writePhoto(await drawPortrait(1)), 448);
    const entries = readdirSync(toLocalPath(Paths.cache.uri), {
      recursive: true,
      withFileTypes: true,
    });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
    expect(bitmaps.liveCount).toBe(0);
  });
});

test("a later run does not overwrite an earlier run's outputs", async () => {
  const inference = createInference();
  const [luma] = await inference.runModel("cellStatistics", [createGrayTensor(50)]);
  await inference.runModel("cellStatistics", [createGrayTensor(200)]);
  expect(luma[0]).toBeCloseTo(50);
});

test("concurrent runs load a model once", async () => {
  const inference = createInference();
  await Promise.all(
    [50, 200].map((level) => inference.runModel("cellStatistics", [createGrayTensor(level)])),
  );
  expect(tflite.loadCount).toBe(1);
});

test("a model that failed to load is loaded again on the next run", async () => {
  const inference = createInference();
  tflite.loadError = new Error("Out of memory");
  await expect(inference.runModel("cellStatistics", [createGrayTensor(50)])).rejects.toThrow(
    "Out of memory",
  );
  tflite.loadError = null;
  await expect(inference.runModel("cellStatistics", [createGrayTensor(50)])).resolves.toHaveLength(
    3,
  );
});
