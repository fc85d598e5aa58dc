import { delay, range } from "es-toolkit";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { THROTTLE_DELAY_MS } from "../../src/scan/backfill";
import { TOUCH_PAUSE_MS } from "../../src/scan/scanScheduler";
import { setBrowsedDate } from "../../src/time/dateSlice";
import { createScriptedApp } from "../support/scriptedApp";

const createPhoto = (date: string) => ({
  fileName: `photo of ${date.slice(5)}.jpg`,
  takenAt: `${date}T12:00:00Z`,
});
const TODAY_PHOTO = createPhoto("2022-01-08");

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Runs all unthrottled scan work. */
function runEagerWork() {
  return vi.advanceTimersByTimeAsync(THROTTLE_DELAY_MS / 2);
}

async function startApp(photos, access = "full") {
  const app = await createScriptedApp({ photos });
  app.library.setAccess(access);
  app.startServices();
  await runEagerWork();
  return app;
}

async function resumeApp(app) {
  app.ports.system.setForeground(false);
  app.ports.system.setForeground(true);
  await runEagerWork();
}

describe("the scan scheduler", () => {
  it("scores days in the order that they will come up", async () => {
    const app = await startApp(
      ["2022-01-07", "2022-06-01", "2022-01-20", "2022-01-08", "2022-01-09"].map(createPhoto),
    );
    await vi.advanceTimersByTimeAsync(400 * THROTTLE_DELAY_MS);
    expect(app.scoredFileNames).toEqual(
      ["01-08", "01-09", "01-20", "06-01", "01-07"].map((monthDay) => `photo of ${monthDay}.jpg`),
    );
  });

  it("throttles the scoring of distant days", async () => {
    const app = await startApp(
      range(50).map((minute) => ({ createdAt: Date.UTC(2022, 0, 30, 12, minute) })),
    );
    await vi.advanceTimersByTimeAsync(10 * THROTTLE_DELAY_MS);
    expect(app.scoredFileNames.length).toBeGreaterThan(1);
    expect(app.scoredFileNames.length).toBeLessThanOrEqual(11);
  });

  it("pauses the backfill, but not the viewed day, after a touch", async () => {
    const app = await createScriptedApp({ photos: [TODAY_PHOTO, createPhoto("2022-01-09")] });
    app.services.scanScheduler.pauseBackfill();
    app.startServices();
    await vi.advanceTimersByTimeAsync(TOUCH_PAUSE_MS - 1);
    expect(app.scoredFileNames).toEqual([TODAY_PHOTO.fileName]);
    await runEagerWork();
    expect(app.scoredFileNames).toHaveLength(2);
  });

  it("does no work in the background", async () => {
    const app = await startApp([createPhoto("2022-06-01")]);
    app.ports.system.setForeground(false);
    await vi.advanceTimersByTimeAsync(400 * THROTTLE_DELAY_MS);
    expect(app.scoredFileNames).toEqual([]);
  });

  it("scans a browsed day ahead of the backfill", async () => {
    const app = await startApp([createPhoto("2022-06-01")]);
    app.services.store.dispatch(setBrowsedDate("2026-06-01"));
    await runEagerWork();
    expect(await app.listShownFileNames("2026-06-01")).toHaveLength(1);
  });

  it("rescans when the library reports a change", async () => {
    const app = await startApp([]);
    app.library.addPhoto(TODAY_PHOTO);
    await runEagerWork();
    expect(await app.listShownFileNames()).toEqual([TODAY_PHOTO.fileName]);
  });

  it("shows each photo once after three refreshes during the first scan", async () => {
    const app = await createScriptedApp({
      photos: [2021, 2022].map((year) => ({
        fileName: `${year}.jpg`,
        takenAt: `${year}-01-08T12:00:00Z`,
      })),
    });
    app.startServices();
    for (let refreshCount = 0; refreshCount < 3; refreshCount += 1)
      void app.services.scanScheduler.restartScan({ isForced: true });
    await runEagerWork();
    expect(await app.listShownFileNames()).toEqual(["2022.jpg", "2021.jpg"]);
  });

  it("settles tomorrow's count while a later listing is still running", async () => {
    const app = await startApp([]);
    vi.spyOn(app.library, "listPhotoPage").mockReturnValue(new Promise(() => {}));
    app.library.addPhoto(createPhoto("2022-01-09"));
    await runEagerWork();
    expect(await app.services.days.countYears("2027-01-09")).toBe(1);
  });

  it("shows today while the library reports changes continuously", async () => {
    const app = await createScriptedApp({ photos: [TODAY_PHOTO] });
    const { listPhotosInRange } = app.library;
    vi.spyOn(app.library, "listPhotosInRange").mockImplementation((startMs, endMs) =>
      delay(300).then(() => listPhotosInRange(startMs, endMs)),
    );
    app.startServices();
    setInterval(app.library.emitChange, 100);
    await runEagerWork();
    expect(await app.listShownFileNames()).toEqual([TODAY_PHOTO.fileName]);
  });

  it("does not read the library before access is granted", async () => {
    const app = await startApp([TODAY_PHOTO], "undetermined");
    expect(app.library.getCallCount("getSummary")).toBe(0);
  });

  it("scans on resume if access was granted in the background", async () => {
    const app = await startApp([TODAY_PHOTO], "denied");
    app.library.setAccess("full");
    await resumeApp(app);
    expect(await app.listShownFileNames()).toEqual([TODAY_PHOTO.fileName]);
  });

  it("drops unselected photos on resume if access became limited", async () => {
    const app = await startApp([TODAY_PHOTO]);
    app.library.setAccess("limited");
    await resumeApp(app);
    expect(await app.listShownFileNames()).toEqual([]);
  });

  it("reports a failed scan, and recovers on the next one", async () => {
    const app = await startApp([TODAY_PHOTO]);
    const getScanResult = () => app.services.store.getState().library.dayScanResults["2027-01-08"];
    vi.spyOn(app.library, "getSummary").mockRejectedValueOnce(new Error("Library unavailable"));
    await resumeApp(app);
    expect(getScanResult()).toBe("failed");
    await resumeApp(app);
    expect(getScanResult()).toBe("complete");
  });
});
