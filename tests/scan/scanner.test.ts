import { range } from "es-toolkit";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { PAGE_SIZE } from "../../src/scan/listLibrary";
import { isScreenshot } from "../../src/scan/screenshot";
import { HOUR_MS } from "../../src/time/calendarDate";
import { createScriptedApp } from "../support/scriptedApp";

const TODAY = "2027-01-08";
const PHOTOS = [2021, 2022, 2023].map((year) => ({
  fileName: `${year}.jpg`,
  takenAt: `${year}-01-08T10:00:00Z`,
}));
const OTHER_PHOTOS = range(2 * PAGE_SIZE + 100).map((index) => ({
  createdAt: Date.UTC(2020, 2, 1) + index * HOUR_MS,
}));

async function createScannedApp(photos = PHOTOS) {
  const app = await createScriptedApp({ photos });
  await app.runFullScan();
  return app;
}

async function countAssets(app) {
  const [{ rowCount }] = await app.services.database.queryRows(
    "SELECT count(*) AS rowCount FROM assets",
  );
  return rowCount;
}

/** Stops a listing once it has stored one page. */
function createSinglePagePredicate(app) {
  const pageLimit = app.library.getCallCount("listPhotoPage") + 1;
  return async () => app.library.getCallCount("listPhotoPage") <= pageLimit;
}

describe("scanning a day", () => {
  it("shows the day without listing the library", async () => {
    const app = await createScriptedApp({ photos: [...PHOTOS, ...OTHER_PHOTOS] });
    await app.services.scanner.scanDay(TODAY);
    expect(await app.listShownFileNames()).toEqual(["2023.jpg", "2022.jpg", "2021.jpg"]);
    expect(app.library.getCallCount("listPhotoPage")).toBe(0);
  });

  it("finds an old photo that was added today", async () => {
    const app = await createScannedApp();
    app.library.addPhoto({ fileName: "2019.jpg", takenAt: "2019-01-08T10:00:00Z" });
    await app.services.scanner.scanDay(TODAY);
    expect(await app.listShownFileNames()).toContain("2019.jpg");
  });

  it("drops a deleted photo", async () => {
    const app = await createScannedApp();
    app.library.removePhoto(app.getLibraryId("2021.jpg"));
    await app.services.scanner.scanDay(TODAY);
    expect(await app.listShownFileNames()).toEqual(["2023.jpg", "2022.jpg"]);
  });

  it("moves a re-dated photo to its new day", async () => {
    const app = await createScannedApp([PHOTOS[0]]);
    app.library.editPhoto(app.getLibraryId("2021.jpg"), { takenAt: "2021-05-05T10:00:00Z" });
    await app.services.scanner.scanDay(TODAY);
    expect(await app.listShownFileNames()).toEqual([]);
    await app.services.scanner.analyzeDay("2027-05-05");
    expect(await app.listShownFileNames("2027-05-05")).toEqual(["2021.jpg"]);
  });

  it("drops a location that was removed from a photo", async () => {
    const app = await createScannedApp([
      { ...PHOTOS[0], modifiedAt: 1, latitude: 48.85, longitude: 2.35 },
    ]);
    app.library.editPhoto(app.getLibraryId("2021.jpg"), {
      modifiedAt: 2,
      latitude: null,
      longitude: null,
    });
    await app.services.scanner.scanDay(TODAY);
    expect(await app.listMemories()).toMatchObject([{ asset: { coordinates: null } }]);
  });

  it("continues when the lookup of one cached photo fails", async () => {
    const app = await createScannedApp([{ fileName: "IMG-20200108-WA0001.jpg" }]);
    app.library.addPhoto(PHOTOS[0]);
    vi.spyOn(app.library, "getPhoto").mockRejectedValue(new Error("Lookup failed"));
    await app.services.scanner.scanDay(TODAY);
    expect(await app.listShownFileNames()).toEqual(["2021.jpg", "IMG-20200108-WA0001.jpg"]);
  });

  it("keeps a photo that has no library date", async () => {
    const app = await createScannedApp([{ fileName: "IMG-20200108-WA0001.jpg" }]);
    await app.services.scanner.scanDay(TODAY);
    expect(await app.listShownFileNames()).toEqual(["IMG-20200108-WA0001.jpg"]);
  });

  it("scores an offloaded photo offline without a download", async () => {
    const app = await createScriptedApp({
      photos: [{ ...PHOTOS[0], isOffloaded: true }, ...PHOTOS.slice(1)],
    });
    app.ports.network.setConnected(false);
    await app.runFullScan();
    expect(app.scoredFileNames).toEqual(["2023.jpg", "2022.jpg", "2021.jpg"]);
    expect(app.library.getCallCount("getFullImageUri")).toBe(0);
  });

  it("never decodes a screenshot", async () => {
    const app = await createScannedApp([{ ...PHOTOS[0], hasScreenshotFlag: true }]);
    expect(app.library.getCallCount("getPreviewUri")).toBe(0);
  });

  it("rescores a photo that an older scorer scored", async () => {
    const app = await createScannedApp([PHOTOS[0]]);
    await app.services.database.executeScript(
      "UPDATE assets SET scorer_version = scorer_version - 1",
    );
    await app.services.scanner.scanDay(TODAY);
    expect(app.scoredFileNames).toEqual(["2021.jpg", "2021.jpg"]);
  });
});

describe("an unreadable photo", () => {
  const photos = [PHOTOS[0], { ...PHOTOS[1], isUnreadable: true }];

  it("is shown unscored and does not stop the scan", async () => {
    const app = await createScannedApp(photos);
    expect(
      (await app.listMemories()).map(({ asset }) => [asset.fileName, asset.scores !== null]),
    ).toEqual([
      ["2022.jpg", false],
      ["2021.jpg", true],
    ]);
  });

  it("is scored by the next scan of its day once it is readable", async () => {
    const app = await createScannedApp(photos);
    app.library.editPhoto(app.getLibraryId("2022.jpg"), { isUnreadable: false });
    await app.services.scanner.scanDay(TODAY);
    expect(app.scoredFileNames).toEqual(["2021.jpg", "2022.jpg"]);
  });

  it("is tried again for the year count after a relaunch", async () => {
    const app = await createScannedApp(photos);
    app.library.editPhoto(app.getLibraryId("2022.jpg"), { isUnreadable: false });
    await app.relaunchApp();
    await app.services.scanner.analyzeYearCount(TODAY);
    expect(app.scoredFileNames).toEqual(["2021.jpg", "2022.jpg"]);
  });

  it("does not stop the scan by hanging", async () => {
    const app = await createScriptedApp({ photos: PHOTOS });
    vi.spyOn(app.library, "getPreviewUri").mockReturnValueOnce(new Promise(() => {}));
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    await Promise.all([app.services.scanner.scanDay(TODAY), vi.runAllTimersAsync()]);
    expect(app.scoredFileNames).toEqual(["2022.jpg", "2021.jpg"]);
  });
});

describe("listing the library", () => {
  it("reports progress during the first pass and clears it at the end", async () => {
    const app = await createScriptedApp({ photos: OTHER_PHOTOS });
    await app.services.scanner.scanLibrary({ shouldContinue: createSinglePagePredicate(app) });
    const { listedCount, totalCount } = app.services.store.getState().library.scanProgress;
    expect([listedCount, totalCount]).toEqual([await countAssets(app), OTHER_PHOTOS.length]);
    await app.services.scanner.scanLibrary();
    expect(app.services.store.getState().library.scanProgress).toBeNull();
  });

  it("resumes after a relaunch from the last stored page", async () => {
    const app = await createScriptedApp({ photos: OTHER_PHOTOS });
    await app.services.scanner.scanLibrary({ shouldContinue: createSinglePagePredicate(app) });
    await app.relaunchApp();
    const listPhotoPage = vi.spyOn(app.library, "listPhotoPage");
    await app.services.scanner.scanLibrary();
    expect(listPhotoPage).toHaveBeenCalledTimes(2);
    expect(await countAssets(app)).toBe(OTHER_PHOTOS.length);
  });

  it("lists nothing and decodes nothing when the library is unchanged", async () => {
    const app = await createScannedApp([...PHOTOS, ...OTHER_PHOTOS]);
    const getCallCounts = () =>
      ["listPhotoPage", "getPreviewUri", "readMetadata"].map(app.library.getCallCount);
    const expected = getCallCounts();
    await app.relaunchApp();
    await app.services.scanner.scanDay(TODAY);
    await app.services.scanner.scanLibrary();
    expect(getCallCounts()).toEqual(expected);
  });

  it("drops a photo that was deleted from another day", async () => {
    const app = await createScannedApp(OTHER_PHOTOS);
    app.library.removePhoto(app.library.listRecords()[7].libraryId);
    await app.services.scanner.scanLibrary();
    expect(await countAssets(app)).toBe(OTHER_PHOTOS.length - 1);
  });

  it("ends with the right photos when the library changes between pages", async () => {
    const app = await createScannedApp(OTHER_PHOTOS);
    await app.services.scanner.scanLibrary({
      isForced: true,
      shouldContinue: createSinglePagePredicate(app),
    });
    for (const record of app.library.listRecords().filter((_, index) => index % 100 === 0))
      app.library.removePhoto(record.libraryId);
    await app.services.scanner.scanLibrary();
    const rows = await app.services.database.queryRows("SELECT library_id FROM assets");
    expect(new Set(rows.map((row) => row.library_id))).toEqual(
      new Set(app.library.listRecords().map((record) => record.libraryId)),
    );
  });

  it("starts again when the library rejects the cursor", async () => {
    const app = await createScriptedApp({ photos: OTHER_PHOTOS });
    await app.services.scanner.scanLibrary({ shouldContinue: createSinglePagePredicate(app) });
    vi.spyOn(app.library, "listPhotoPage").mockRejectedValueOnce(new Error("Invalid cursor"));
    await app.services.scanner.scanLibrary();
    expect(await countAssets(app)).toBe(OTHER_PHOTOS.length);
  });
});

describe("isScreenshot", () => {
  it.each([
    [{ hasScreenshotFlag: true }, true],
    [{ directoryPath: "/storage/emulated/0/Pictures/Screenshots" }, true],
    [{ fileName: "Screenshot_20220108-101500.png" }, true],
    [{ fileName: "Screen Shot 2022-01-08 at 10.15.00.png" }, true],
    [{ fileName: "IMG_0001.PNG" }, false],
    [{ fileName: "not a screenshot.jpg" }, false],
    [{ directoryPath: "/Pictures/Screenshots and more" }, false],
  ])("classifies %j as %s", (fields, expected) => {
    expect(
      isScreenshot({
        hasScreenshotFlag: false,
        directoryPath: null,
        fileName: "IMG_1.jpg",
        ...fields,
      }),
    ).toBe(expected);
  });
});
