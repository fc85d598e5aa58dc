import type { Sharp } from "sharp";
import sharp from "sharp";
import { expect, test } from "vitest";

import { isSamePicture, isSameShot } from "../../src/scoring/signature";
import { createRandom } from "../../training/synthesis/random";
import { drawEllipse, drawRectangle, embedDrawing } from "../../training/synthesis/svg";
import { drawTextLine } from "../../training/synthesis/text";
import { drawReceipt, drawScene } from "../support/drawImages";
import { scoreImage } from "./scoreImage";

const scene = await drawScene(2);
const { signature } = await scoreImage(scene);

async function computeEditedSignature(edit: (image: Sharp) => Sharp) {
  return (await scoreImage(edit(sharp(scene)).toBuffer())).signature;
}

function addOverlay(image: Sharp, elements: string[]) {
  const svg = embedDrawing({ width: 640, height: 480, elements }, [0, 0, 640, 480]);
  return image.composite([{ input: Buffer.from(svg) }]);
}

function addCaptionBar(image: Sharp) {
  const style = { script: "lowercase", size: 18, color: "white", weight: 0.1 } as const;
  return addOverlay(image, [
    drawRectangle([0, 290, 640, 40], "#0009"),
    drawTextLine(createRandom(1), 170, 300, 300, style),
  ]);
}

test("a signature is at most 512 printable ASCII characters", () => {
  expect(signature).toMatch(/^[ -~]{1,512}$/);
});

test.each<[string, (image: Sharp) => Sharp]>([
  ["re-encoded", (image) => image.jpeg({ quality: 40 })],
  ["reduced", (image) => image.resize(320)],
  ["enlarged", (image) => image.resize(1600)],
  ["captioned", addCaptionBar],
])("the %s copy is the same picture, in either order", async (_, edit) => {
  const editedSignature = await computeEditedSignature(edit);
  expect(isSamePicture(signature, editedSignature)).toBe(true);
  expect(isSamePicture(editedSignature, signature)).toBe(true);
});

test.each<[string, (image: Sharp) => Sharp]>([
  ["a mirror image", (image) => image.flop()],
  ["a crop", (image) => image.extract({ left: 64, top: 48, width: 576, height: 432 })],
  ["a stretched copy", (image) => image.resize(480, 640, { fit: "fill" })],
  ["a greyscale edit", (image) => image.greyscale()],
  [
    "the same view with another subject",
    (image) => addOverlay(image, [drawEllipse(320, 240, 40, 40, "black")]),
  ],
])("%s is not the same picture", async (_, edit) => {
  expect(isSamePicture(signature, await computeEditedSignature(edit))).toBe(false);
});

test.each([
  ["scenes", drawScene],
  ["receipts", drawReceipt],
])("two different %s are not the same picture", async (_, draw) => {
  const [first, second] = await Promise.all([scoreImage(draw(3)), scoreImage(draw(4))]);
  expect(isSamePicture(first.signature, second.signature)).toBe(false);
});

test.each([
  ["an empty", ""],
  ["a truncated", signature.slice(0, -1)],
  ["another version's", `9${signature.slice(1)}`],
  ["a non-ASCII", `${signature.slice(0, -1)}é`],
])("%s signature does not even match itself", (_, malformedSignature) => {
  expect(isSamePicture(malformedSignature, malformedSignature)).toBe(false);
  expect(isSameShot(malformedSignature, malformedSignature)).toBe(false);
});
