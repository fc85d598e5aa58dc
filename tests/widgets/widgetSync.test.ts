import { describe, expect, test, vi } from "vitest";

import { setPhotoAccess } from "../../src/scan/librarySlice";
import { setClockReading } from "../../src/time/dateSlice";
import { readClock } from "../../src/time/dateTracker";
import { SYNC_INTERVAL_MS } from "../../src/widgets/widgetSync";
import { createSyncedWidgetApp, createWidgetApp, flushPromises } from "./widgetApp";

// The clock is frozen, so a result that appears without advanceTime did not wait for a timer.
describe("immediate removal", () => {
  test("a hidden memory is replaced, and its image is deleted", async () => {
    const app = await createSyncedWidgetApp();
    await app.hidePhoto("best.jpg");
    await flushPromises();
    expect(app.getDisplayedContent()).toBe("good.jpg");
    expect(await app.listSavedFileNames()).toEqual(["good.jpg", "tomorrow.jpg"]);
  });

  test("a muted day is emptied, and its image is deleted", async () => {
    const app = await createSyncedWidgetApp();
    await app.services.settings.updateSettings({ mutes: [{ kind: "yearly", monthDay: "01-09" }] });
    await flushPromises();
    expect(app.getDisplayedContent("2027-01-09T09:00:00Z")).toBe("Nothing from this day yet");
    expect(await app.listSavedFileNames()).toEqual(["best.jpg"]);
  });

  test("a deleted photo is replaced, and its image is deleted", async () => {
    const app = await createSyncedWidgetApp();
    app.library.removePhoto(app.getLibraryId("best.jpg"));
    await app.services.scanner.scanDay(app.getToday());
    await flushPromises();
    expect(app.getDisplayedContent()).toBe("good.jpg");
    expect(await app.listSavedFileNames()).toEqual(["good.jpg", "tomorrow.jpg"]);
  });

  test("revoked access removes every entry and image", async () => {
    const app = await createSyncedWidgetApp();
    app.services.store.dispatch(setPhotoAccess("denied"));
    await flushPromises();
    expect(app.ports.widget.getTimeline()).toMatchObject([{ content: { kind: "message" } }]);
    expect(await app.listSavedFileNames()).toEqual([]);
  });

  test("access revoked while the app was closed removes every image at launch", async () => {
    const app = await createSyncedWidgetApp();
    app.stopSync();
    app.library.setAccess("denied");
    await app.relaunchApp();
    await app.startSync();
    expect(await app.listSavedFileNames()).toEqual([]);
  });

  test("hiding does not wait for today's scan", async () => {
    const app = await createSyncedWidgetApp();
    app.stopSync();
    await app.relaunchApp();
    await app.startSync();
    await app.hidePhoto("best.jpg");
    await flushPromises();
    expect(await app.listSavedFileNames()).toEqual(["tomorrow.jpg"]);
  });

  test("a removal does not wait for a stalled encoder", async () => {
    const app = await createSyncedWidgetApp();
    app.encodeJpeg.mockReturnValue(new Promise(() => {}));
    await app.hidePhoto("best.jpg");
    await flushPromises();
    app.services.store.dispatch(setPhotoAccess("denied"));
    await flushPromises();
    expect(await app.listSavedFileNames()).toEqual([]);
  });

  test("a memory hidden while its image is being encoded leaves no image", async () => {
    const app = await createSyncedWidgetApp();
    const encodeJpeg = app.encodeJpeg.getMockImplementation()!;
    app.encodeJpeg.mockImplementationOnce(async (request) => {
      await app.hidePhoto("good.jpg");
      return encodeJpeg(request);
    });
    await app.hidePhoto("best.jpg");
    await flushPromises();
    expect(await app.listSavedFileNames()).toEqual(["tomorrow.jpg"]);
  });

  test("a hidden memory does not return after the asset cache is rebuilt", async () => {
    const app = await createSyncedWidgetApp();
    await app.hidePhoto("best.jpg");
    await app.clearAssetCache();
    await app.finishTodayScan();
    expect(app.getDisplayedContent()).toBe("good.jpg");
  });
});

describe("scheduling", () => {
  function countSyncs(app: Awaited<ReturnType<typeof createWidgetApp>>) {
    const listImageNames = vi.spyOn(app.ports.widget, "listImageNames");
    return () => listImageNames.mock.calls.length;
  }

  test("nothing is read or encoded before today's scan ends", async () => {
    const app = await createWidgetApp();
    const loadDay = vi.spyOn(app.services.days, "loadDay");
    await app.startSync();
    await app.services.scanner.scanDay(app.getToday());
    app.ports.clock.advanceTime(SYNC_INTERVAL_MS);
    await flushPromises();
    expect(loadDay).not.toHaveBeenCalled();
    expect(app.encodeJpeg).not.toHaveBeenCalled();
  });

  test("the end of today's scan publishes the timeline", async () => {
    const app = await createWidgetApp();
    await app.startSync();
    await app.finishTodayScan();
    expect(app.getDisplayedContent()).toBe("best.jpg");
  });

  test("many scan events within one interval cause one sync", async () => {
    const app = await createSyncedWidgetApp();
    const getSyncCount = countSyncs(app);
    for (let index = 0; index < 50; index += 1) {
      app.services.events.emit("memoriesChanged", { monthDays: ["01-09"] });
      app.ports.clock.advanceTime(SYNC_INTERVAL_MS / 50);
      await flushPromises();
    }
    expect(getSyncCount()).toBe(1);
  });

  test("a change outside the coming week causes no sync", async () => {
    const app = await createSyncedWidgetApp();
    const getSyncCount = countSyncs(app);
    app.services.events.emit("memoriesChanged", { monthDays: ["06-01"] });
    app.ports.clock.advanceTime(SYNC_INTERVAL_MS);
    await flushPromises();
    expect(getSyncCount()).toBe(0);
  });

  test("leaving the app publishes a pending change", async () => {
    const app = await createWidgetApp();
    await app.finishTodayScan();
    await app.startSync();
    await app.services.scanner.analyzeDay("2027-01-09");
    app.ports.system.setForeground(false);
    await flushPromises();
    expect(app.getDisplayedContent("2027-01-09T09:00:00Z")).toBe("tomorrow.jpg");
  });

  test("an unchanged timeline is not set again", async () => {
    const app = await createSyncedWidgetApp();
    const setTimeline = vi.spyOn(app.ports.widget, "setTimeline");
    app.services.events.emit("memoriesChanged", { monthDays: null });
    await flushPromises();
    expect(setTimeline).not.toHaveBeenCalled();
  });

  test("a relaunch with nothing changed encodes no image", async () => {
    const app = await createSyncedWidgetApp();
    app.stopSync();
    app.encodeJpeg.mockClear();
    await app.relaunchApp();
    await app.startSync();
    await app.finishTodayScan();
    expect(app.encodeJpeg).not.toHaveBeenCalled();
  });

  test("a new date deletes the previous day's image", async () => {
    const app = await createSyncedWidgetApp();
    app.ports.clock.setTime("2027-01-09T07:00:00Z");
    app.services.store.dispatch(setClockReading(readClock(app.ports.clock)));
    await app.finishTodayScan();
    expect(await app.listSavedFileNames()).toEqual(["tomorrow.jpg"]);
  });

  test("a failed update is retried on leaving the app", async () => {
    const app = await createSyncedWidgetApp();
    vi.spyOn(app.ports.widget, "setTimeline").mockRejectedValueOnce(new Error("Disk is full"));
    await app.hidePhoto("best.jpg");
    await flushPromises();
    app.ports.system.setForeground(false);
    await flushPromises();
    expect(app.getDisplayedContent()).toBe("good.jpg");
  });
});
