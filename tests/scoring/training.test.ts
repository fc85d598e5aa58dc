import { intersection, range } from "es-toolkit";
import { expect, test } from "vitest";

import { createLiteRtInference } from "../../dev/scoring/liteRtInference";
import { ensureNodeRuntime } from "../../dev/scoring/nodeInference";
import { fitHead } from "../../training/fitHead";
import { readTrainingSources, serializeHead } from "../../training/headFiles";
import { HELD_OUT_SOURCES, listLabelledPhotos } from "../../training/labelledPhotos";
import { createRandom } from "../../training/synthesis/random";
import { RECIPES, synthesizePicture } from "../../training/synthesis/recipes";
import { drawReceipt, drawScene } from "../support/drawImages";

test("the committed head was trained on no held-out source", async () => {
  expect(intersection(await readTrainingSources(), HELD_OUT_SOURCES)).toEqual([]);
});

test("every recipe reproduces its pictures", async () => {
  const [scenes, receipts] = [[await drawScene(1)], [await drawReceipt(1)]];
  const photos = {
    people: scenes,
    scene: scenes,
    screen: scenes,
    receipt: receipts,
    document: receipts,
  };
  for (const recipe of RECIPES) {
    const picture = await synthesizePicture(recipe, 0, photos);
    expect(picture.equals(await synthesizePicture(recipe, 0, photos)), recipe.name).toBe(true);
  }
});

test("a fitted and serialized head classifies unstandardized features", async () => {
  const random = createRandom(1);
  const centers = [
    [100, 5],
    [140, 5],
    [100, 9],
  ];
  const examples = range(60).map((index) => ({
    features: Float32Array.from(centers[index % 3], (value) => value + random.nextFloat(-1, 1)),
    classIndex: index % 3,
  }));
  const model = serializeHead(fitHead(examples));
  const inference = createLiteRtInference({
    ensureRuntime: ensureNodeRuntime,
    resolveModel: async () => model,
  });

  for (const [classIndex, center] of centers.entries()) {
    const [logits] = await inference.runModel("clutterHead", [Float32Array.from(center)]);
    expect(logits.indexOf(Math.max(...logits))).toBe(classIndex);
  }
});

test("a directory without labelled photos is rejected", () => {
  expect(() => listLabelledPhotos(__dirname)).toThrow("Found no images");
});
