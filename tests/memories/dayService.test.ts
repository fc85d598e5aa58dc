import { describe, expect, it } from "vitest";

import { createScriptedApp } from "../support/scriptedApp";

const TOMORROW = "2027-01-09";
const PHOTOS = [
  { fileName: "a.jpg", takenAt: "2021-01-09T10:00:00Z" },
  { fileName: "b.jpg", takenAt: "2021-01-09T11:00:00Z" },
  { fileName: "c.jpg", takenAt: "2022-01-09T10:00:00Z" },
  { fileName: "receipt.jpg", takenAt: "2023-01-09T10:00:00Z" },
];
const SCORES = { "receipt.jpg": { docScore: 0.99 } };

async function createListedApp(photos = PHOTOS) {
  const app = await createScriptedApp({ photos, scores: SCORES });
  await app.services.scanner.scanLibrary();
  return app;
}

describe("countYears", () => {
  it("is unknown until the library is listed", async () => {
    const app = await createScriptedApp({ photos: PHOTOS });
    expect(await app.services.days.countYears(TOMORROW)).toBeNull();
  });

  it("is unknown while a year has only pending photos", async () => {
    const app = await createListedApp();
    expect(await app.services.days.countYears(TOMORROW)).toBeNull();
  });

  it("is 0 for a listed day without photos", async () => {
    const app = await createListedApp();
    expect(await app.services.days.countYears("2027-06-01")).toBe(0);
  });

  it("counts the years that have a memory", async () => {
    const app = await createListedApp();
    await app.services.scanner.analyzeYearCount(TOMORROW);
    expect(await app.services.days.countYears(TOMORROW)).toBe(2);
  });

  it("needs only one memory of each year to be scored", async () => {
    const app = await createListedApp();
    await app.services.scanner.analyzeYearCount(TOMORROW);
    expect(app.scoredFileNames).toEqual(["receipt.jpg", "c.jpg", "a.jpg"]);
  });
});

describe("listDatesWithMemories", () => {
  it("skips a year that holds only clutter", async () => {
    const app = await createListedApp();
    await app.services.scanner.analyzeDay(TOMORROW);
    expect(await app.services.days.listDatesWithMemories([TOMORROW, "2027-01-10"])).toEqual([
      TOMORROW,
    ]);
  });

  it("finds one memory among many screenshots", async () => {
    const screenshots = Array.from({ length: 40 }, (_, index) => ({
      takenAt: `${2016 + (index % 10)}-01-09T10:00:00Z`,
      hasScreenshotFlag: true,
    }));
    const app = await createListedApp([...screenshots, PHOTOS[0]]);
    expect(await app.services.days.listDatesWithMemories([TOMORROW])).toEqual([TOMORROW]);
  });

  it("omits a day that holds only clutter", async () => {
    const app = await createListedApp([PHOTOS[3]]);
    await app.services.scanner.analyzeDay(TOMORROW);
    expect(await app.services.days.listDatesWithMemories([TOMORROW])).toEqual([]);
  });

  it("omits a muted day", async () => {
    const app = await createListedApp();
    await app.services.settings.setMuted({ kind: "yearly", monthDay: "01-09" }, true);
    expect(await app.services.days.listDatesWithMemories([TOMORROW])).toEqual([]);
  });
});

describe("findNearestDate", () => {
  it.each([
    ["a later day", ["2020-01-12", "2020-01-02"], "2027-01-12"],
    ["a day across the new year", ["2020-12-30", "2020-03-01"], "2026-12-30"],
    ["the earlier of two equally near days", ["2020-01-06", "2020-01-10"], "2027-01-06"],
    ["nothing in an empty library", [], null],
  ])("finds %s", async (_name, captureDates, expected) => {
    const app = await createListedApp(
      captureDates.map((date) => ({ takenAt: `${date}T12:00:00Z` })),
    );
    expect(await app.services.days.findNearestDate("2027-01-08")).toBe(expected);
  });
});
