import type { Sharp } from "sharp";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { isClutter } from "../../src/memories/rules/clutter";
import { createCanvas } from "../../src/scoring/canvas";
import { isSamePicture } from "../../src/scoring/signature";
import { drawPortrait, drawReceipt, drawScene } from "../support/drawImages";
import { scoreImage } from "./scoreImage";

describe.each<[string, (image: Sharp) => Sharp]>([
  ["greyscale", (image) => image.toColourspace("b-w")],
  ["CMYK", (image) => image.toColourspace("cmyk")],
  ["16-bit", (image) => image.toColourspace("rgb16").png()],
  ["translucent", (image) => image.ensureAlpha(0.9).png()],
  ["greyscale and alpha", (image) => image.toColourspace("b-w").ensureAlpha().png()],
  ["160-pixel", (image) => image.resize(120, 160)],
  ["EXIF-rotated", (image) => image.rotate(270).withMetadata({ orientation: 6 })],
])("in a %s file", (_, convert) => {
  test("a portrait is a memory with one face", async () => {
    const scores = await scoreImage(convert(sharp(await drawPortrait(1))).toBuffer());
    expect(scores.faceCount).toBe(1);
    expect(isClutter(scores, "strict")).toBe(false);
  });

  test("a receipt is clutter", async () => {
    const scores = await scoreImage(convert(sharp(await drawReceipt(1))).toBuffer());
    expect(isClutter(scores, "balanced")).toBe(true);
  });
});

test.each([
  [1, 1],
  [16, 12],
  [4000, 500],
  [3000, 2],
  [2, 3000],
])("a %ix%i scene is a memory with a valid quality", async (width, height) => {
  const scores = await scoreImage(
    sharp(await drawScene(1))
      .resize(width, height, { fit: "fill" })
      .toBuffer(),
  );
  expect(isClutter(scores, "balanced")).toBe(false);
  expect(scores.qualityScore).toBeGreaterThanOrEqual(0);
  expect(scores.qualityScore).toBeLessThanOrEqual(1);
});

test("transparent pixels count as white", async () => {
  const translucent = await sharp(await drawScene(1))
    .ensureAlpha(0.5)
    .png()
    .toBuffer();
  const flattened = await scoreImage(
    sharp(translucent).flatten({ background: "white" }).toBuffer(),
  );
  expect(isSamePicture((await scoreImage(translucent)).signature, flattened.signature)).toBe(true);
});

test("a file that is not an image is rejected", async () => {
  await expect(scoreImage(Buffer.from("not an image"))).rejects.toThrow("unsupported image format");
});

test("pixels that do not match their stated size are rejected", () => {
  expect(() => createCanvas({ data: new Uint8Array(12), width: 2, height: 2 })).toThrow(RangeError);
});
