import { expect, test } from "vitest";

import { createImage, PARIS, VIDEO } from "./support/exportFiles";
import { importZip } from "./support/importApp";

const mediaFiles = {
  "Photos/post/b.webp": await createImage(40, "webp", "red"),
  "Photos/bereal/f.webp": await createImage(40, "webp", "blue"),
  "Photos/post/v.mp4": VIDEO,
};
const video = { path: "/Photos/USER/post/v.mp4" };
const memory = {
  backImage: { path: "/Photos/USER/post/b.webp" },
  frontImage: { path: "/Photos/USER/bereal/f.webp" },
  date: "2023-07-04T00:00:00.000Z",
  berealMoment: "2023-07-04T21:40:00.000Z",
  takenTime: "2023-07-05T00:10:00.000Z",
};

function importMemory(fields = {}, otherFiles = {}) {
  return importZip({ "memories.json": [{ ...memory, ...fields }], ...mediaFiles, ...otherFiles });
}

test("a memory is dated by takenTime and not by the daily prompt", async () => {
  const { photos } = await importMemory({ location: PARIS });
  expect(photos).toMatchObject([{ takenAt: "2023-07-05T02:10:00+02:00", coordinates: PARIS }]);
});

test("an offset in takenTime does not override the zone of the place", async () => {
  const { photos } = await importMemory({
    takenTime: "2023-07-04T20:10:00-04:00",
    location: PARIS,
  });
  expect(photos).toMatchObject([{ takenAt: "2023-07-05T02:10:00+02:00" }]);
});

test("the front image is an inset on the back image", async () => {
  const {
    app,
    photos: [photo],
  } = await importMemory();
  expect([await app.getColorAt(photo, 0.18, 0.25), await app.getColorAt(photo, 0.7, 0.7)]).toEqual([
    "blue",
    "red",
  ]);
});

test("a memory whose back is a video keeps its front image", async () => {
  expect((await importMemory({ backImage: video })).photos).toMatchObject([{ fileName: "f.webp" }]);
});

test("a memory whose front is a video keeps its back image", async () => {
  expect((await importMemory({ frontImage: video })).photos).toMatchObject([
    { fileName: "b.webp" },
  ]);
});

test("a memory of two videos is skipped as a video", async () => {
  expect((await importMemory({ backImage: video, frontImage: video })).summary.skipCounts).toEqual({
    video: 1,
  });
});

test("a memory without its back image is skipped, so that a complete export can still add it", async () => {
  expect((await importMemory({ backImage: { path: "absent.webp" } })).summary.skipCounts).toEqual({
    mediaMissing: 1,
  });
});

test("btsMedia is not an item", async () => {
  expect((await importMemory({ btsMedia: video })).summary).toMatchObject({
    importedCount: 1,
    skippedCount: 0,
  });
});

test("posts.json does not repeat a memory, and can add its place", async () => {
  const post = {
    primary: memory.backImage,
    secondary: memory.frontImage,
    takenAt: memory.takenTime,
    location: PARIS,
  };
  const { photos, summary } = await importMemory({}, { "posts.json": [post] });
  expect(photos).toMatchObject([{ coordinates: PARIS }]);
  expect(summary.skippedCount).toBe(0);
});

test("a day can have several posts", async () => {
  const post = { primary: memory.frontImage, takenAt: "2023-07-05T08:00:00.000Z" };
  expect((await importMemory({}, { "posts.json": [post] })).photos).toHaveLength(2);
});

test.each([
  ["America/New_York", "2023-07-04T20:10:00-04:00"],
  ["Not/AZone", "2023-07-05T00:10:00+00:00"],
])("without a place, the account's zone %s gives %s", async (timezone, takenAt) => {
  expect((await importMemory({}, { "user.json": { timezone } })).photos).toMatchObject([
    { takenAt, coordinates: null },
  ]);
});

test("a memory without takenTime is malformed", async () => {
  expect((await importMemory({ takenTime: undefined })).summary.skipCounts).toEqual({
    malformed: 1,
  });
});
