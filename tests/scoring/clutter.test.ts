import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { CLUTTER_THRESHOLDS, isClutter } from "../../src/memories/rules/clutter";
import { scoreClutter } from "../../src/scoring/clutter";
import { drawChildDrawing } from "../../training/synthesis/artworks";
import { drawHandwrittenPage, drawWhiteboard } from "../../training/synthesis/papers";
import { createRandom } from "../../training/synthesis/random";
import { embedDrawing } from "../../training/synthesis/svg";
import {
  drawPerson,
  drawPortrait,
  drawReceipt,
  drawScene,
  drawScreenPhoto,
  encodeDrawing,
} from "../support/drawImages";
import { scoreImage } from "./scoreImage";

describe.each([1, 2, 3])("with seed %i", (seed) => {
  test("a receipt scores as a document", async () => {
    const { docScore, screenScore } = await scoreImage(drawReceipt(seed));
    expect(docScore).toBeGreaterThanOrEqual(CLUTTER_THRESHOLDS.relaxed);
    expect(screenScore).toBeLessThan(docScore);
  });

  test("a photo of a laptop scores as a screen", async () => {
    const { docScore, screenScore } = await scoreImage(drawScreenPhoto(seed));
    expect(screenScore).toBeGreaterThanOrEqual(CLUTTER_THRESHOLDS.relaxed);
    expect(docScore).toBeLessThan(screenScore);
  });

  test.each([
    ["whiteboard", drawWhiteboard],
    ["handwritten page", drawHandwrittenPage],
  ])("a %s is clutter at Balanced", async (_, draw) => {
    const scores = await scoreImage(encodeDrawing(draw({ random: createRandom(seed) })));
    expect(isClutter(scores, "balanced")).toBe(true);
  });

  test.each([
    ["scene", drawScene],
    ["portrait", drawPortrait],
  ])("a %s is a memory at Strict", async (_, draw) => {
    expect(isClutter(await scoreImage(draw(seed)), "strict")).toBe(false);
  });

  test("a child's drawing is a memory at Strict", async () => {
    const drawing = drawChildDrawing({ random: createRandom(seed) });
    expect(isClutter(await scoreImage(encodeDrawing(drawing)), "strict")).toBe(false);
  });

  test("a person who holds a drawing is a memory at Strict", async () => {
    const person = drawPerson(seed);
    person.elements.push(
      embedDrawing(drawChildDrawing({ random: createRandom(seed) }), [80, 410, 320, 225]),
    );
    expect(isClutter(await scoreImage(encodeDrawing(person)), "strict")).toBe(false);
  });

  test("a black-and-white print with a border is a memory at Strict", async () => {
    const border = { top: 30, bottom: 30, left: 30, right: 30, background: "white" };
    const print = sharp(await drawPortrait(seed))
      .greyscale()
      .extend(border);
    expect(isClutter(await scoreImage(print.toBuffer()), "strict")).toBe(false);
  });
});

test("a photo that is equally a document and a screen is clutter at Relaxed", async () => {
  const inference = { runModel: async () => [Float32Array.of(0, 4, 4)] };
  const { docScore } = await scoreClutter(inference, new Float32Array());
  expect(docScore).toBeGreaterThanOrEqual(CLUTTER_THRESHOLDS.relaxed);
});
