import { expect, test } from "vitest";

import { encodePhotoFile } from "../support/photoFiles";
import { createImage, createZip, LYON, PARIS } from "./support/exportFiles";
import { importFiles, importZip } from "./support/importApp";

const [firstImage, secondImage] = await Promise.all([createImage(1), createImage(2)]);
const firstItem = {
  externalId: "a",
  takenAt: "2021-07-04T20:30:01+02:00",
  lat: 48.85,
  lon: 2.35,
  mediaPath: "media/a.jpg",
};
const secondItem = { externalId: "b", takenAt: "2022-07-04T10:00:00Z", mediaPath: "media/b.jpg" };
const FIRST_PHOTO = { fileName: "a.jpg", takenAt: "2021-07-04T20:30:01+02:00", coordinates: PARIS };

function importList(list: unknown, timeZone?: string) {
  return importZip(
    { "export.json": list, "media/a.jpg": firstImage, "media/b.jpg": secondImage },
    { timeZone },
  );
}

test.each([
  ["a bare array", [firstItem]],
  ["a wrapped list", { version: 1, items: [firstItem] }],
  ["a list under any key", { media: [firstItem] }],
  ["a single item", firstItem],
  [
    "other spellings of the fields",
    [{ id: 7, taken_at: firstItem.takenAt, Latitude: "48.85", lng: "2.35", file: "media/a.jpg" }],
  ],
  [
    "a nested location",
    [{ takenAt: firstItem.takenAt, location: PARIS, mediaPath: "media/a.jpg" }],
  ],
])("%s is read", async (_name, list) => {
  expect((await importList(list)).photos).toMatchObject([FIRST_PHOTO]);
});

test.each([
  "memories.json",
  "media.json",
  "posts_1.json",
  "memories_history.json",
  "photo_history.json",
])("a plain list may be named %s", async (name) => {
  expect(
    (await importZip({ [name]: [firstItem], "media/a.jpg": firstImage })).photos,
  ).toMatchObject([FIRST_PHOTO]);
});

test.each([
  "2021-07-04T18:30:01Z",
  "2021-07-04T18:30:01.250Z",
  "2021-07-04T18:30:01+00:00",
  "2021-07-04 18:30:01 UTC",
  "2021-07-04\u00a018:30:01\u00a0UTC",
  "2021-07-04T20:30:01+0200",
  "2021-07-04T20:30:01",
  "2021:07:04 20:30:01",
  " 2021/07/04 20:30:01 ",
  1625423401,
  1625423401000,
  "1625423401",
])("takenAt %j in Paris is 20:30:01 on a phone in Tokyo", async (takenAt) => {
  expect((await importList([{ ...firstItem, takenAt }], "Asia/Tokyo")).photos).toMatchObject([
    FIRST_PHOTO,
  ]);
});

test.each([
  ["2022-12-19T21:30:00-05:00", "2022-12-19T21:30:00-05:00"],
  ["2022-12-19T21:30:00+00:00", "2022-12-19T21:30:00+00:00"],
  ["2022-12-19T21:30:00Z", "2022-12-20T06:30:00+09:00"],
  ["2022-12-19T21:30", "2022-12-19T21:30:00+09:00"],
])("takenAt %s without a place is %s on a phone in Tokyo", async (takenAt, expectedTime) => {
  expect((await importList([{ ...secondItem, takenAt }], "Asia/Tokyo")).photos).toMatchObject([
    { takenAt: expectedTime },
  ]);
});

test("a date without a time has day precision", async () => {
  expect((await importList([{ ...secondItem, takenAt: "2022-07-04" }])).photos).toMatchObject([
    { timePrecision: "day" },
  ]);
});

test("EXIF of another moment changes neither the time nor the place", async () => {
  const image = await encodePhotoFile({
    fileName: "b.jpg",
    takenAt: "2015-04-10T20:12:23+09:00",
    ...LYON,
  });
  const { photos } = await importZip({ "export.json": [secondItem], "media/b.jpg": image });
  expect(photos).toMatchObject([{ takenAt: "2022-07-04T10:00:00+00:00", coordinates: null }]);
});

test.each([
  null,
  "text",
  { ...secondItem, takenAt: undefined },
  { ...secondItem, takenAt: "yesterday" },
  { ...secondItem, takenAt: "04/07/2022 10:00" },
  { ...secondItem, takenAt: "2022-02-30T10:00:00Z" },
  { ...secondItem, takenAt: "2022-07-04T25:00:00Z" },
  { ...secondItem, takenAt: 0 },
  { ...secondItem, mediaPath: 7 },
  { ...secondItem, externalId: undefined },
  { ...secondItem, lat: 91, lon: 0 },
  { ...secondItem, lat: "north", lon: 0 },
])("the item %j is skipped as malformed, and named", async (item) => {
  const { summary } = await importList([firstItem, item]);
  expect(summary).toMatchObject({
    importedCount: 1,
    skipExamples: { malformed: ["item 2 of export.json"] },
  });
});

test("a repeated externalId is skipped", async () => {
  const { summary, photos } = await importList([firstItem, { ...secondItem, externalId: "a" }]);
  expect(photos).toMatchObject([FIRST_PHOTO]);
  expect(summary.skipCounts).toEqual({ alreadyImported: 1 });
});

test("one picture listed at two times is two memories", async () => {
  expect(
    (await importList([firstItem, { ...secondItem, mediaPath: "media/a.jpg" }])).photos,
  ).toHaveLength(2);
});

test.each(["./media/a.jpg", "media\\a.jpg", "/media/a.jpg", "C:\\Users\\me\\a.jpg", "a.jpg"])(
  "the mediaPath %s finds its file",
  async (mediaPath) => {
    expect((await importList([{ ...firstItem, mediaPath }])).photos).toMatchObject([FIRST_PHOTO]);
  },
);

test("files that are picked one by one are matched by name", async () => {
  expect(
    (await importFiles({ "export.json": [firstItem], "a.jpg": firstImage })).photos,
  ).toMatchObject([FIRST_PHOTO]);
});

test("a missing file is not replaced by a file of the same name in another directory", async () => {
  const { summary } = await importList([firstItem, { ...secondItem, mediaPath: "other/a.jpg" }]);
  expect(summary).toMatchObject({ importedCount: 1, skipCounts: { mediaMissing: 1 } });
});

test("two zips with the same paths keep their own media", async () => {
  const { photos } = await importFiles({
    "first.zip": createZip({ "export.json": [firstItem], "media/a.jpg": firstImage }),
    "second.zip": createZip({
      "export.json": [{ ...secondItem, mediaPath: "media/a.jpg" }],
      "media/a.jpg": secondImage,
    }),
  });
  expect(photos).toMatchObject([{ width: 41 }, { width: 42 }]);
});
