import { mapKeys } from "es-toolkit";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { encodePhotoFile } from "../support/photoFiles";
import type { Files } from "./support/exportFiles";
import { createImage, createSidecar, createZip, LYON, PARIS, VIDEO } from "./support/exportFiles";
import { importFiles, importZip } from "./support/importApp";

const YEAR_DIRECTORY = "Takeout/Google Photos/Photos from 2021";
const FIRST_TIME = "2021-07-04T18:30:00+00:00";
const SECOND_TIME = "2021-08-05T10:00:00+00:00";
const BOTH_PHOTOS = [
  { width: 41, takenAt: FIRST_TIME },
  { width: 42, takenAt: SECOND_TIME },
];
const [firstImage, secondImage] = await Promise.all([createImage(1), createImage(2)]);
const firstPhoto = {
  "IMG_1.jpg": firstImage,
  "IMG_1.jpg.json": createSidecar("IMG_1.jpg", FIRST_TIME),
};

function moveInto(directory: string, files: Files) {
  return mapKeys(files, (_content, name) => `${directory}/${name}`);
}

function importYear(files: Files) {
  return importZip(moveInto(YEAR_DIRECTORY, files));
}

function getSidecarName(mediaName: string, copyNumber = "") {
  return `${`${mediaName}.supplemental-metadata`.slice(0, 46)}${copyNumber}.json`;
}

describe("finding the sidecar", () => {
  test.each([
    "IMG_1.jpg.json",
    "IMG_1.jpg.supplemental-metadata.json",
    "IMG_1.supplemental-metadata.json",
    "IMG_1.json",
  ])("%s dates IMG_1.jpg", async (sidecarName) => {
    const { photos } = await importYear({
      "IMG_1.jpg": firstImage,
      [sidecarName]: createSidecar("upload name.jpg", FIRST_TIME),
    });
    expect(photos).toMatchObject([{ takenAt: FIRST_TIME }]);
  });

  test("a sidecar name is found at any truncation length", async () => {
    const files: Files = {};
    for (let stemLength = 18; stemLength <= 47; stemLength += 1) {
      const name = `${String(stemLength).padEnd(stemLength, "x")}.jpg`;
      files[name] = await createImage(stemLength);
      files[getSidecarName(name)] = createSidecar(name, FIRST_TIME);
    }
    expect((await importYear(files)).summary).toMatchObject({ importedCount: 30, skippedCount: 0 });
  });

  test.each(["IMG_1.jpg(1).json", "IMG_1.jpg.supplemental-metadata(1).json", "IMG_1(1).jpg.json"])(
    "IMG_1(1).jpg is a different photo, dated by %s",
    async (sidecarName) => {
      const { photos } = await importYear({
        ...firstPhoto,
        "IMG_1(1).jpg": secondImage,
        [sidecarName]: createSidecar("IMG_1.jpg", SECOND_TIME),
      });
      expect(photos).toMatchObject(BOTH_PHOTOS);
    },
  );

  test("the number follows the truncated name", async () => {
    const stem = "x".repeat(36);
    const { photos } = await importYear({
      [`${stem}.jpg`]: firstImage,
      [getSidecarName(`${stem}.jpg`)]: createSidecar(`${stem}.jpg`, FIRST_TIME),
      [`${stem}(1).jpg`]: secondImage,
      [getSidecarName(`${stem}.jpg`, "(1)")]: createSidecar(`${stem}.jpg`, SECOND_TIME),
    });
    expect(photos).toMatchObject(BOTH_PHOTOS);
  });

  test("the title separates two names that differ only in the truncated part", async () => {
    const stem = "x".repeat(46);
    const { photos } = await importYear({
      [`${stem}a.jpg`]: firstImage,
      [`${stem}(1).json`]: createSidecar(`${stem}a-longer.jpg`, FIRST_TIME),
      [`${stem}b.jpg`]: secondImage,
      [`${stem}.json`]: createSidecar(`${stem}b-longer.jpg`, SECOND_TIME),
    });
    expect(photos).toMatchObject(BOTH_PHOTOS);
  });

  test("a numbered photo without a sidecar does not use the unnumbered one", async () => {
    const { summary } = await importYear({ ...firstPhoto, "IMG_1(1).jpg": secondImage });
    expect(summary).toMatchObject({
      importedCount: 1,
      skipExamples: { undated: ["IMG_1(1).jpg"] },
    });
  });

  test("a sidecar without an extension dates only the file in its title", async () => {
    const { photos } = await importYear({
      "IMG_1.jpg": firstImage,
      "IMG_1.png": secondImage,
      "IMG_1.json": createSidecar("IMG_1.jpg", FIRST_TIME),
    });
    expect(photos).toMatchObject([{ fileName: "IMG_1.jpg" }]);
  });

  test("parts that were unzipped into separate directories share their sidecars", async () => {
    const { photos } = await importFiles({
      "Downloads/Takeout/Google Photos/Trip/IMG_1.jpg": firstImage,
      "Downloads/Takeout 2/Google Photos/Trip/IMG_1.jpg.json": createSidecar(
        "IMG_1.jpg",
        FIRST_TIME,
      ),
    });
    expect(photos).toMatchObject([{ takenAt: FIRST_TIME }]);
  });

  test("two exports with one file name keep their own sidecars", async () => {
    const secondPhoto = {
      "IMG_1.jpg": secondImage,
      "IMG_1.jpg.json": createSidecar("IMG_1.jpg", SECOND_TIME),
    };
    const { photos } = await importFiles({
      "a.zip": createZip(moveInto(YEAR_DIRECTORY, firstPhoto)),
      "b.zip": createZip(moveInto(YEAR_DIRECTORY, secondPhoto)),
    });
    expect(photos).toMatchObject(BOTH_PHOTOS);
  });
});

describe("edits and copies", () => {
  test.each([
    "-edited",
    "-bearbeitet",
    "-modifié".normalize("NFD"),
    "-modificato",
    "-bewerkt",
    "-ha editado",
    "-編集済み",
  ])("IMG_1%s.jpg replaces its original", async (suffix) => {
    const { photos } = await importYear({ ...firstPhoto, [`IMG_1${suffix}.jpg`]: secondImage });
    expect(photos).toMatchObject([{ width: 42, takenAt: FIRST_TIME }]);
  });

  test("an edit whose suffix is truncated replaces its original", async () => {
    const stem = "x".repeat(43);
    const { photos } = await importYear({
      [`${stem}.jpg`]: firstImage,
      [getSidecarName(`${stem}.jpg`)]: createSidecar(`${stem}.jpg`, FIRST_TIME),
      [`${stem}-edi.jpg`]: secondImage,
    });
    expect(photos).toMatchObject([{ width: 42, takenAt: FIRST_TIME }]);
  });

  test("the edit of a numbered photo takes the numbered sidecar", async () => {
    const { photos } = await importYear({
      ...firstPhoto,
      "IMG_1(1).jpg": await createImage(3),
      "IMG_1.jpg(1).json": createSidecar("IMG_1.jpg", SECOND_TIME),
      "IMG_1-edited(1).jpg": secondImage,
    });
    expect(photos).toMatchObject(BOTH_PHOTOS);
  });

  test("an upload named -edited, with its own sidecar, replaces nothing", async () => {
    const { photos } = await importYear({
      ...firstPhoto,
      "IMG_1-edited.jpg": secondImage,
      "IMG_1-edited.jpg.json": createSidecar("IMG_1-edited.jpg", SECOND_TIME),
    });
    expect(photos).toMatchObject(BOTH_PHOTOS);
  });

  test("an edit also replaces the album copy of its original", async () => {
    const { photos } = await importZip({
      ...moveInto(YEAR_DIRECTORY, { ...firstPhoto, "IMG_1-edited.jpg": secondImage }),
      ...moveInto("Takeout/Google Photos/Trip", firstPhoto),
    });
    expect(photos).toMatchObject([{ width: 42 }]);
  });

  test("an album copy is imported once", async () => {
    const { photos } = await importZip({
      ...moveInto(YEAR_DIRECTORY, firstPhoto),
      ...moveInto("Takeout/Google Photos/Trip", firstPhoto),
    });
    expect(photos).toHaveLength(1);
  });

  test("two photos with one title and one second are both imported", async () => {
    const { photos } = await importYear({
      ...firstPhoto,
      "IMG_1(1).jpg": secondImage,
      "IMG_1.jpg(1).json": createSidecar("IMG_1.jpg", FIRST_TIME),
    });
    expect(photos).toHaveLength(2);
  });

  test("the video of a Live Photo is not an item", async () => {
    const { summary } = await importYear({ ...firstPhoto, "IMG_1.MP4": VIDEO, "VID_2.mp4": VIDEO });
    expect(summary).toMatchObject({ importedCount: 1, skipExamples: { video: ["VID_2.mp4"] } });
  });
});

describe("metadata", () => {
  function importSidecar(fields: object, image = firstImage) {
    return importYear({
      "IMG_1.jpg": image,
      "IMG_1.jpg.json": createSidecar("IMG_1.jpg", FIRST_TIME, fields),
    });
  }

  test.each([
    [{ geoData: PARIS, geoDataExif: LYON }, PARIS],
    [{ geoDataExif: LYON }, LYON],
    [{}, null],
  ])("the geo blocks %j give the place %j", async (fields, coordinates) => {
    expect((await importSidecar(fields)).photos).toMatchObject([{ coordinates }]);
  });

  test.each(["trashed", "archived"])("a photo that is %s is left out", async (flag) => {
    expect((await importSidecar({ [flag]: true })).summary).toMatchObject({
      importedCount: 0,
      skipCounts: { archived: 1 },
    });
  });

  test("the EXIF offset gives the wall clock where there is no place", async () => {
    const image = await encodePhotoFile({
      fileName: "a.jpg",
      takenAt: "2021-07-05T03:30:00+09:00",
    });
    expect((await importSidecar({}, image)).photos).toMatchObject([
      { takenAt: "2021-07-05T03:30:00+09:00" },
    ]);
  });

  test('the timestamp "0" falls back to EXIF and never to creationTime', async () => {
    const image = await encodePhotoFile({
      fileName: "a.jpg",
      takenAt: "2015-04-10T20:12:23+02:00",
    });
    expect(
      (await importSidecar({ photoTakenTime: { timestamp: "0" } }, image)).photos,
    ).toMatchObject([{ takenAt: "2015-04-10T20:12:23+02:00" }]);
  });

  test("without a sidecar, EXIF gives the time and place", async () => {
    const { photos } = await importYear({
      "IMG_1.jpg": await encodePhotoFile({
        fileName: "a.jpg",
        takenAt: "2021-07-04T20:30:00",
        ...PARIS,
      }),
    });
    expect(photos).toMatchObject([
      { takenAt: "2021-07-04T20:30:00+02:00", coordinates: { latitude: expect.closeTo(48.85) } },
    ]);
  });

  test("without a sidecar, a camera that writes only DateTime gives the time", async () => {
    const exif = { IFD0: { DateTime: "2021:07:04 18:30:00" }, IFD2: { ExposureTime: "1/100" } };
    const { photos } = await importYear({
      "IMG_1.jpg": await sharp(firstImage).withExif(exif).toBuffer(),
    });
    expect(photos).toMatchObject([{ takenAt: FIRST_TIME }]);
  });

  test("without a sidecar or EXIF, the file name gives the day", async () => {
    const { photos } = await importYear({ "IMG-20200615-WA0003.jpg": firstImage });
    expect(photos).toMatchObject([{ takenAt: "2020-06-15T12:00:00+00:00", timePrecision: "day" }]);
  });

  test("an album's JSON is not a sidecar", async () => {
    const { summary } = await importYear({
      "Metadaten.jpg": firstImage,
      "Metadaten.json": { title: "Trip", date: { timestamp: "1625423400" } },
    });
    expect(summary.skipCounts).toEqual({ undated: 1 });
  });
});

test("a translated Google Photos directory is read, and other products are not", async () => {
  const { photos } = await importZip({
    ...moveInto("Takeout/Google フォト/2021 年の写真", firstPhoto),
    "Takeout/Google フォト/旅行/IMG_20210805_100000.jpg": secondImage,
    "Takeout/Drive/Scans/IMG_20210101_100000.jpg": await createImage(3),
  });
  expect(photos).toMatchObject(BOTH_PHOTOS);
});

test("a gap in the part numbers is reported", async () => {
  const { summary } = await importFiles({
    "takeout-20270101T000000Z-001.zip": createZip(moveInto(YEAR_DIRECTORY, firstPhoto)),
    "takeout-20270101T000000Z-003.zip": createZip({ "Takeout/archive_browser.html": "<html>" }),
  });
  expect(summary.problems).toEqual([{ kind: "missingParts", partNumbers: [2] }]);
});
