import { expect, test } from "vitest";

import type { Box } from "../../training/synthesis/svg";
import { drawRectangle, embedDrawing } from "../../training/synthesis/svg";
import { drawPerson, drawPortrait, drawScene, encodeDrawing } from "../support/drawImages";
import { scoreImage } from "./scoreImage";

function drawPeople(boxes: Box[]) {
  const people = boxes.map((box, seed) => embedDrawing(drawPerson(seed), box));
  return encodeDrawing({
    width: 640,
    height: 480,
    elements: [drawRectangle([0, 0, 640, 480], "#9db8c9"), ...people],
  });
}

test.each([1, 2, 3])("portrait %i has one face", async (seed) => {
  expect((await scoreImage(drawPortrait(seed))).faceCount).toBe(1);
});

test.each([1, 2, 3])("scene %i has no face", async (seed) => {
  expect((await scoreImage(drawScene(seed))).faceCount).toBe(0);
});

test("each face in a group counts once", async () => {
  const group = drawPeople([0, 210, 420].map((left) => [left, 200, 210, 280]));
  expect((await scoreImage(group)).faceCount).toBe(3);
});

test("a face that spans 4% of the frame is found", async () => {
  expect((await scoreImage(drawPeople([[400, 250, 66, 88]]))).faceCount).toBe(1);
});

test("a face that fills the frame's height is found", async () => {
  expect((await scoreImage(drawPeople([[-110, -250, 864, 1152]]))).faceCount).toBe(1);
});
