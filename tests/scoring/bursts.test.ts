import { range } from "es-toolkit";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";

import type { Asset } from "../../src/memories/asset";
import { findBursts, parseBurstId } from "../../src/memories/bursts";
import { drawIllustration } from "../../training/synthesis/artworks";
import { createRandom } from "../../training/synthesis/random";
import { embedDrawing } from "../../training/synthesis/svg";
import { createAsset, createScores } from "../support/assets";
import { drawBurst, drawPerson, drawScene, encodeDrawing } from "../support/drawImages";
import { scoreImage } from "./scoreImage";

const START_TIME = "2020-07-04T12:00:00+00:00";
const sceneScores = await scoreImage(drawScene(2));

function createFrame(second: number, overrides: Partial<Asset> = {}) {
  const takenAt = Date.parse(START_TIME) + second * 1000;
  return createAsset(`at${second}`, START_TIME, { takenAt, scores: sceneScores, ...overrides });
}

/** Returns one asset for each file, one second apart. */
function createSequence(files: (Buffer | Promise<Buffer>)[]) {
  return Promise.all(
    files.map(async (file, second) => createFrame(second, { scores: await scoreImage(file) })),
  );
}

function drawGroupPhoto(seed: number) {
  const random = createRandom(seed);
  const pickShift = () => random.nextFloat(-12, 12);
  const background = drawIllustration(createRandom(2), { width: 640, height: 480 });
  const elements = [
    embedDrawing(background, [pickShift() - 20, pickShift() - 20, 680, 520]),
    ...range(3).map((index) =>
      embedDrawing(drawPerson(index), [
        index * 200 + 20 + pickShift(),
        230 + pickShift(),
        200,
        266,
      ]),
    ),
  ];
  return encodeDrawing({ ...background, elements });
}

test("eight shifted and blurred frames form one burst", async () => {
  const frames = await createSequence(await drawBurst(1, 8));
  expect(findBursts(frames)).toEqual([frames]);
});

test("six tries at a group photo form one burst", async () => {
  const frames = await createSequence(range(6).map(drawGroupPhoto));
  expect(findBursts(frames)).toEqual([frames]);
});

test("different shots a second apart form no burst", async () => {
  expect(findBursts(await createSequence(range(8).map(drawScene)))).toEqual([]);
});

test("a slow pan does not chain into one burst", async () => {
  const panorama = await sharp(await drawScene(2))
    .resize(1280)
    .toBuffer();
  const frames = await createSequence(
    range(16).map((index) =>
      sharp(panorama)
        .extract({ left: index * 40, top: 300, width: 640, height: 480 })
        .toBuffer(),
    ),
  );
  const burstLengths = findBursts(frames).map((burst) => burst.length);
  expect(burstLengths.length).toBeGreaterThan(1);
  expect(Math.max(...burstLengths)).toBeLessThanOrEqual(8);
});

test("another shot between two tries does not split their burst", async () => {
  const frames = await createSequence([2, 3, 2].map(drawScene));
  expect(findBursts(frames)).toEqual([[frames[0], frames[2]]]);
});

test("the same view a minute later is not a burst", () => {
  expect(findBursts([createFrame(0), createFrame(60)])).toEqual([]);
});

test.each(["day", "posted"] as const)(
  "photos with %s time precision form no burst",
  (timePrecision) => {
    expect(findBursts([0, 1].map((second) => createFrame(second, { timePrecision })))).toEqual([]);
  },
);

test("unscored photos without a burstId form no burst", () => {
  expect(findBursts([0, 1].map((second) => createFrame(second, { scores: null })))).toEqual([]);
});

test("a shared burstId groups frames regardless of likeness", () => {
  const frames = [
    createFrame(0, { burstId: "a", scores: null }),
    createFrame(1, { burstId: "a", scores: createScores() }),
  ];
  expect(findBursts(frames)).toEqual([frames]);
});

test("a single frame with a burstId is not a burst", () => {
  expect(findBursts([createFrame(0, { burstId: "a" })])).toEqual([]);
});

test("the result does not depend on the input order", () => {
  const frames = [
    ...[0, 1, 2, 100, 101].map((second) => createFrame(second)),
    ...[50, 51].map((second) => createFrame(second, { burstId: "a" })),
    createFrame(1, { id: "sameInstant" }),
  ];
  const permutations = fc.shuffledSubarray(frames, { minLength: frames.length });
  fc.assert(
    fc.property(permutations, (shuffledFrames) => {
      expect(findBursts(shuffledFrames)).toEqual(findBursts(frames));
    }),
    { seed: 1 },
  );
});

test.each([
  ["00000IMG_00000_BURST20190704203001123_COVER.jpg", "20190704203001123"],
  ["00003IMG_00003_BURST20190704203001123.jpg", "20190704203001123"],
  ["IMG_20190704_203001_BURST001_COVER.jpg", "20190704_203001"],
  ["IMG_20190704_203001_BURST12.jpg", "20190704_203001"],
  ["20190704_203001_Burst03.jpg", "20190704_203001"],
  ["20190704_203001_004.jpg", "20190704_203001"],
  ["20190704_203001_734.jpg", null],
  ["IMG_20190704_203001_004.jpg", null],
  ["20190704_203001.jpg", null],
  ["sunburst.jpg", null],
])("parseBurstId(%s) is %s", (fileName, expectedId) => {
  expect(parseBurstId(fileName)).toBe(expectedId);
});
