import sharp from "sharp";
import { describe, expect, test } from "vitest";

import {
  createImage,
  createSnapchatRow,
  createUuid,
  createZip,
  LYON,
  PARIS,
  VIDEO,
} from "./support/exportFiles";
import { importFiles, importZip } from "./support/importApp";

const INDEX_PATH = "json/memories_history.json";
const FIRST_PATH = `memories/2021-07-04_${createUuid(1)}-main.jpg`;
const SECOND_PATH = `memories/2021-07-04_${createUuid(2)}-main.jpg`;
const OVERLAY_PATH = FIRST_PATH.replace("main.jpg", "overlay.png");
const DAY_ONLY = { takenAt: "2021-07-04T12:00:00+00:00", timePrecision: "day", coordinates: null };

const [firstImage, secondImage] = await Promise.all([createImage(1), createImage(2)]);
const bothImages = { [FIRST_PATH]: firstImage, [SECOND_PATH]: secondImage };
const parisRow = createSnapchatRow("2021-07-04 09:00:01", PARIS);
const lyonRow = createSnapchatRow("2021-07-04 17:00:00", LYON);
const swappedTimes = { [FIRST_PATH]: "2021-07-04T17:00:00", [SECOND_PATH]: "2021-07-04T09:00:00" };
const SECOND_IN_PARIS_FIRST_IN_LYON = [
  { width: 42, takenAt: "2021-07-04T11:00:01+02:00", coordinates: PARIS },
  { width: 41, takenAt: "2021-07-04T19:00:00+02:00", coordinates: LYON },
];

function createIndex(...rows: unknown[]) {
  return { [INDEX_PATH]: { "Saved Media": rows } };
}

function addLink(row: object, mediaId: string, snapId = "S") {
  return {
    ...row,
    "Download Link": `https://example.invalid/dmd/memories?uid=U&sid=${snapId}&mid=${mediaId}&sig=SIGNATURE`,
  };
}

describe("matching by link", () => {
  test("the link's mid names the file, in any letter case", async () => {
    const rows = [addLink(parisRow, createUuid(2).toUpperCase()), addLink(lyonRow, createUuid(1))];
    const { photos } = await importZip({ ...createIndex(...rows), ...bothImages });
    expect(photos).toMatchObject(SECOND_IN_PARIS_FIRST_IN_LYON);
  });

  test("the link's sid names the file if no mid does", async () => {
    const rows = [addLink(parisRow, "M", createUuid(2)), addLink(lyonRow, "M", createUuid(1))];
    const { photos } = await importZip({ ...createIndex(...rows), ...bothImages });
    expect(photos).toMatchObject(SECOND_IN_PARIS_FIRST_IN_LYON);
  });

  test("rows that repeat one mid are distinguished by sid", async () => {
    const rows = [
      addLink(parisRow, createUuid(1), createUuid(2)),
      addLink(lyonRow, createUuid(1), createUuid(1)),
    ];
    const { photos } = await importZip({ ...createIndex(...rows), ...bothImages });
    expect(photos).toMatchObject(SECOND_IN_PARIS_FIRST_IN_LYON);
  });

  test("a file name needs no date", async () => {
    const { photos } = await importZip({
      ...createIndex(addLink({ ...parisRow, "Media Type": "PHOTO" }, createUuid(1))),
      [`memories/${createUuid(1)}-main.jpg`]: firstImage,
    });
    expect(photos).toMatchObject([{ takenAt: "2021-07-04T11:00:01+02:00", coordinates: PARIS }]);
  });

  test("no part of a signed link is stored or reported", async () => {
    const rows = [addLink(parisRow, createUuid(1)), addLink(lyonRow, "absent")];
    const { app, summary } = await importZip({ ...createIndex(...rows), [FIRST_PATH]: firstImage });
    const storedRows = await app.services.database.queryRows(
      "SELECT * FROM assets, imported_items, imports",
    );
    expect(storedRows).toHaveLength(1);
    expect(JSON.stringify([storedRows, summary])).not.toMatch(/sig=|example\.invalid/i);
  });
});

describe("matching by zip entry time", () => {
  test.each(["UTC", "America/Los_Angeles", "Asia/Kolkata"])(
    "two memories of one day keep their own places on a phone in %s",
    async (timeZone) => {
      const files = { ...createIndex(parisRow, lyonRow), ...bothImages };
      const { photos } = await importZip(files, { entryTimes: swappedTimes, timeZone });
      expect(photos).toMatchObject(SECOND_IN_PARIS_FIRST_IN_LYON);
    },
  );

  test("an entry two seconds off matches its row", async () => {
    const entryTimes = { ...swappedTimes, [FIRST_PATH]: "2021-07-04T17:00:02" };
    const { photos } = await importZip(
      { ...createIndex(parisRow, lyonRow), ...bothImages },
      { entryTimes },
    );
    expect(photos).toMatchObject(SECOND_IN_PARIS_FIRST_IN_LYON);
  });

  test("an equal time outranks a near one", async () => {
    const entryTimes = {
      [FIRST_PATH]: "2021-07-04T09:00:02",
      [SECOND_PATH]: "2021-07-04T09:00:00",
    };
    const { photos } = await importZip({ ...createIndex(parisRow), ...bothImages }, { entryTimes });
    expect(photos).toMatchObject([{ width: 42, coordinates: PARIS }, DAY_ONLY]);
  });

  test("two memories of one second are both imported", async () => {
    const entryTimes = {
      [FIRST_PATH]: "2021-07-04T09:00:00",
      [SECOND_PATH]: "2021-07-04T09:00:00",
    };
    const { photos } = await importZip(
      { ...createIndex(parisRow, parisRow), ...bothImages },
      { entryTimes },
    );
    expect(photos).toMatchObject([{ coordinates: PARIS }, { coordinates: PARIS }]);
  });

  test("rows that tie on time and differ in place give no place", async () => {
    const files = {
      ...createIndex(parisRow, { ...lyonRow, Date: parisRow.Date }),
      [SECOND_PATH]: secondImage,
    };
    const { photos } = await importZip(files, { entryTimes: swappedTimes });
    expect(photos).toMatchObject([{ takenAt: "2021-07-04T09:00:01+00:00", coordinates: null }]);
  });

  test("a video's row does not date a photo", async () => {
    const files = {
      ...createIndex({ ...parisRow, "Media Type": "Video" }),
      [SECOND_PATH]: secondImage,
    };
    expect((await importZip(files, { entryTimes: swappedTimes })).photos).toMatchObject([DAY_ONLY]);
  });

  test("an entry time on another day than the name's is ignored", async () => {
    const files = {
      ...createIndex(createSnapchatRow("2022-03-05 10:00:00", LYON)),
      [FIRST_PATH]: firstImage,
    };
    const { photos } = await importZip(files, {
      entryTimes: { [FIRST_PATH]: "2022-03-05T10:00:00" },
    });
    expect(photos).toMatchObject([DAY_ONLY]);
  });
});

describe("matching by day", () => {
  test("the only file of a day, modified today, gets the time and place of the only row", async () => {
    const { photos } = await importZip({
      ...createIndex(createSnapchatRow("2021-07-04 18:30:01", PARIS)),
      [FIRST_PATH]: firstImage,
    });
    expect(photos).toMatchObject([
      { takenAt: "2021-07-04T20:30:01+02:00", timePrecision: "exact", coordinates: PARIS },
    ]);
  });

  test("unzipped files of a day with several rows are never paired by order", async () => {
    const { photos, summary } = await importFiles({
      ...createIndex(parisRow, lyonRow),
      ...bothImages,
    });
    expect(photos).toMatchObject([DAY_ONLY, DAY_ONLY]);
    expect(summary).toMatchObject({
      approximateCount: 2,
      skippedCount: 0,
      problems: [{ kind: "entryTimesLost", photoCount: 2 }],
    });
  });

  test("the unmatched row and file of a day with several rows are not paired", async () => {
    const entryTimes = { [SECOND_PATH]: "2021-07-04T09:00:00" };
    const { photos } = await importZip(
      { ...createIndex(parisRow, lyonRow), ...bothImages },
      { entryTimes },
    );
    expect(photos).toMatchObject([{ coordinates: PARIS }, DAY_ONLY]);
  });

  test("the original zip later dates the photos of an unzipped copy, under the same ids", async () => {
    const files = { ...createIndex(parisRow, lyonRow), ...bothImages };
    const {
      app,
      photos: [first, second],
    } = await importFiles(files);
    const summary = await app.importFiles({ "mydata~1.zip": createZip(files, swappedTimes) });
    expect(summary.redatedCount).toBe(2);
    expect(await app.listPhotos()).toMatchObject([
      { id: second.id, coordinates: PARIS },
      { id: first.id, coordinates: LYON },
    ]);
  });

  test("a zip beside its unzipped copy counts once", async () => {
    const files = { ...createIndex(parisRow, lyonRow), ...bothImages };
    const { photos, summary } = await importFiles({
      ...files,
      "mydata~1.zip": createZip(files, swappedTimes),
    });
    expect(photos).toMatchObject(SECOND_IN_PARIS_FIRST_IN_LYON);
    expect(summary.skippedCount).toBe(0);
  });
});

describe("rows and files", () => {
  test.each([
    ["Latitude, Longitude: 0.0, 0.0", null],
    ["", null],
    [undefined, null],
    ["Latitude, Longitude: 91.0, 2.0", null],
    ["Latitude, Longitude: 51.48, 0.0", { latitude: 51.48, longitude: 0 }],
    ["Latitude, Longitude: 51.48, -5.0E-4", { latitude: 51.48, longitude: -0.0005 }],
  ])("the location %j is %j", async (location, coordinates) => {
    const { photos } = await importZip({
      ...createIndex({ ...parisRow, Location: location }),
      [FIRST_PATH]: firstImage,
    });
    expect(photos).toMatchObject([{ timePrecision: "exact", coordinates }]);
  });

  test("each kind of skipped row has its own reason", async () => {
    const { summary } = await importZip({
      ...createIndex(parisRow, { Date: "yesterday" }, createSnapchatRow("2020-01-01 10:00:00"), {
        ...lyonRow,
        "Media Type": "Video",
      }),
      [FIRST_PATH]: firstImage,
      [SECOND_PATH.replace("jpg", "mp4")]: VIDEO,
    });
    expect(summary).toMatchObject({
      importedCount: 1,
      skipCounts: { malformed: 1, mediaMissing: 1, video: 1 },
    });
  });

  test("the pieces of a long video are not missing media", async () => {
    const rows = ["00", "10", "20"].map((second) =>
      createSnapchatRow(`2021-07-04 17:00:${second}`, LYON, { "Media Type": "Video" }),
    );
    const { summary } = await importZip({
      ...createIndex(...rows),
      [FIRST_PATH.replace("jpg", "mp4")]: VIDEO,
    });
    expect(summary).toMatchObject({ skippedCount: 3, skipCounts: { video: 3 }, problems: [] });
  });

  test("a photo named .mp4 gets the time and place of its row", async () => {
    const { photos } = await importZip({
      ...createIndex(parisRow),
      [FIRST_PATH.replace("jpg", "mp4")]: firstImage,
    });
    expect(photos).toMatchObject([{ coordinates: PARIS }]);
  });

  test.each(["chat_media", "shared_story"])("%s is not imported", async (directory) => {
    const { summary } = await importZip({
      ...createIndex(parisRow),
      [FIRST_PATH]: firstImage,
      [SECOND_PATH.replace("memories", directory)]: secondImage,
    });
    expect(summary).toMatchObject({ importedCount: 1, skippedCount: 0 });
  });

  test("a new export with new uuids adds nothing", async () => {
    const { app } = await importZip({ ...createIndex(parisRow), [FIRST_PATH]: firstImage });
    const summary = await app.importFiles({ ...createIndex(parisRow), [SECOND_PATH]: firstImage });
    expect(summary).toMatchObject({ importedCount: 0, skipCounts: { alreadyImported: 1 } });
  });
});

describe("captions", () => {
  function createCaption(format: "png" | "webp") {
    return sharp({ create: { width: 82, height: 30, channels: 4, background: "blue" } })
      .extend({ top: 30, background: "transparent" })
      .toFormat(format)
      .toBuffer();
  }

  test.each(["png", "webp"] as const)("a %s overlay is drawn over its photo", async (format) => {
    const {
      app,
      photos: [photo],
    } = await importZip({
      ...createIndex(parisRow),
      [FIRST_PATH]: firstImage,
      [OVERLAY_PATH]: await createCaption(format),
    });
    expect([await app.getColorAt(photo, 0.5, 0.2), await app.getColorAt(photo, 0.5, 0.8)]).toEqual([
      "red",
      "blue",
    ]);
    expect(app.listStoredPaths()).toEqual([photo.source.mediaPath]);
  });

  test.each([
    ["a SCOF wrapper", async () => "\0\0\0\0SCOF wrapped layers"],
    ["a truncated PNG", async () => (await createCaption("png")).subarray(0, 40)],
  ])("an overlay that is %s does not lose the photo", async (_name, createOverlay) => {
    const {
      app,
      summary,
      photos: [photo],
    } = await importZip({
      ...createIndex(parisRow),
      [FIRST_PATH]: firstImage,
      [OVERLAY_PATH]: await createOverlay(),
    });
    expect(Buffer.from(await app.ports.fileStorage.readFile(photo.source.mediaPath))).toEqual(
      firstImage,
    );
    expect(summary.omittedOverlayCount).toBe(1);
  });

  test("an overlay without a photo is not imported", async () => {
    const { photos } = await importZip({
      ...createIndex(parisRow),
      [SECOND_PATH]: secondImage,
      [OVERLAY_PATH]: await createCaption("png"),
    });
    expect(photos).toMatchObject([{ width: 42 }]);
  });
});

describe("incomplete exports", () => {
  test("a link-only export is refused", async () => {
    await expect(importZip(createIndex(addLink(parisRow, "M")))).rejects.toMatchObject({
      problem: { kind: "linkOnly" },
    });
  });

  test("an HTML-only export is refused", async () => {
    await expect(importZip({ "html/memories_history.html": "<html>" })).rejects.toMatchObject({
      problem: { kind: "htmlOnly", format: "snapchat" },
    });
  });

  test("an HTML export with media gives each photo its day", async () => {
    const { photos, summary } = await importZip({
      "html/memories_history.html": "<html>",
      [FIRST_PATH]: firstImage,
    });
    expect(photos).toMatchObject([DAY_ONLY]);
    expect(summary.problems).toEqual([{ kind: "htmlOnly", format: "snapchat" }]);
  });

  test("a second part alone reports the first as missing", async () => {
    const { summary } = await importFiles({
      "mydata~17-2.zip": createZip({ [FIRST_PATH]: firstImage }),
    });
    expect(summary.problems).toEqual([
      { kind: "missingParts", partNumbers: [1] },
      { kind: "missingIndex" },
    ]);
  });

  test("a first part alone reports missing media", async () => {
    const { summary } = await importFiles({ "mydata~17.zip": createZip(createIndex(parisRow)) });
    expect(summary.problems).toEqual([{ kind: "missingMedia" }]);
  });
});
