import sharp from "sharp";
import { expect, test } from "vitest";

import { computeRank } from "../../src/memories/rules/rank";
import { createRandom } from "../../training/synthesis/random";
import { embedDrawing } from "../../training/synthesis/svg";
import { drawBurst, drawPerson, drawPortrait, drawScene } from "../support/drawImages";
import { scoreImage } from "./scoreImage";

async function measureQuality(file: Buffer | Promise<Buffer>) {
  return (await scoreImage(file)).qualityScore;
}

async function drawLayeredPortrait(blurredLayer: "person" | "background" | "none") {
  const person = await sharp(Buffer.from(embedDrawing(drawPerson(1), [0, 0, 480, 640])))
    .blur(blurredLayer === "person" && 3)
    .toBuffer();
  return sharp(await drawScene(1))
    .resize(480, 640)
    .blur(blurredLayer === "background" && 8)
    .composite([{ input: person }])
    .toBuffer();
}

async function addNoise(file: Buffer) {
  const random = createRandom(1);
  const { data, info } = await sharp(file).resize(448).raw().toBuffer({ resolveWithObject: true });
  const noisyData = Uint8ClampedArray.from(data, (value) => value + random.nextFloat(-6, 6));
  return sharp(noisyData, { raw: info }).png().toBuffer();
}

test.each([1, 2, 3])("the sharp frame of burst %i has the highest quality", async (seed) => {
  const qualities = await Promise.all((await drawBurst(seed, 5)).map(measureQuality));
  expect(qualities.indexOf(Math.max(...qualities))).toBe(2);
});

test("noise does not raise a blurred frame above a sharp one", async () => {
  const scene = await drawScene(2);
  const blurredScene = await sharp(scene).blur(4).toBuffer();
  expect(await measureQuality(addNoise(scene))).toBeGreaterThan(
    await measureQuality(addNoise(blurredScene)),
  );
});

test("a soft background does not lower a portrait's quality", async () => {
  const expectedQuality = await measureQuality(drawLayeredPortrait("none"));
  expect(await measureQuality(drawLayeredPortrait("background"))).toBeGreaterThan(
    expectedQuality - 0.03,
  );
});

test("a blurred face lowers a portrait's quality despite a sharp background", async () => {
  const sharpQuality = await measureQuality(drawLayeredPortrait("none"));
  expect(await measureQuality(drawLayeredPortrait("person"))).toBeLessThan(sharpQuality - 0.15);
});

test("a night shot with a lit subject scores like a daylight one", async () => {
  const nightShot = sharp(await drawScene(2))
    .resize(280)
    .extend({ top: 200, bottom: 70, left: 180, right: 180, background: "#05060c" });
  expect(await measureQuality(nightShot.toBuffer())).toBeGreaterThan(
    (await measureQuality(drawScene(2))) - 0.03,
  );
});

test("an underexposed photo scores lower than a well exposed one", async () => {
  const scene = await drawScene(2);
  const darkScene = sharp(scene).linear(0.1, 0).toBuffer();
  expect(await measureQuality(darkScene)).toBeLessThan((await measureQuality(scene)) - 0.2);
});

test("a slightly soft portrait outranks a sharp scene", async () => {
  const portrait = await scoreImage(
    sharp(await drawPortrait(1))
      .blur(1.5)
      .toBuffer(),
  );
  const scene = await scoreImage(drawScene(2));
  expect(computeRank(portrait, true)).toBeGreaterThan(computeRank(scene, true));
});
