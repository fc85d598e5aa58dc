import { expect, test, vi } from "vitest";

import { setClockReading } from "../../src/time/dateSlice";
import { readClock } from "../../src/time/dateTracker";
import { createSyncedWidgetApp, createWidgetApp, flushPromises } from "./widgetApp";

const OPEN_APP_MESSAGE = "Open Perennial to see today’s memories";

test("today shows the highest-ranked memory across all years", async () => {
  const app = await createSyncedWidgetApp();
  expect(app.getDisplayedContent()).toBe("best.jpg");
});

test("a memory is captioned with its year", async () => {
  const app = await createSyncedWidgetApp();
  expect(app.ports.widget.getTimeline()[0].content).toMatchObject({
    title: "2021",
    subtitle: "6 years ago",
    accessibilityLabel: "Photo from 8 January 2021, 6 years ago",
  });
});

test("a tap opens the memory on the date of its entry", async () => {
  const app = await createSyncedWidgetApp();
  const [{ asset }] = await app.listMemories("2027-01-09");
  expect(app.ports.widget.getTimeline()[1].content).toMatchObject({
    url: `perennial:///open?id=${asset.id}&date=2027-01-09`,
  });
});

test("the next day's memory starts at local midnight", async () => {
  const app = await createSyncedWidgetApp({ timeZone: "Asia/Tokyo" });
  expect(app.getDisplayedContent("2027-01-08T23:59:59+09:00")).toBe("best.jpg");
  expect(app.getDisplayedContent("2027-01-09T00:00:00+09:00")).toBe("tomorrow.jpg");
});

test("midnight follows a daylight saving transition within the week", async () => {
  const app = await createSyncedWidgetApp({
    now: "2027-10-30T09:00:00Z",
    timeZone: "Europe/London",
  });
  const startTimes = app.ports.widget.getTimeline().map(({ startsAt }) => startsAt);
  expect(startTimes.slice(1, 3)).toEqual([
    Date.parse("2027-10-31T00:00:00+01:00"),
    Date.parse("2027-11-01T00:00:00Z"),
  ]);
});

test("a change of zone moves midnight", async () => {
  const app = await createSyncedWidgetApp();
  app.ports.clock.setTimeZone("Asia/Tokyo");
  app.services.store.dispatch(setClockReading(readClock(app.ports.clock)));
  await flushPromises();
  expect(app.getDisplayedContent("2027-01-09T00:00:00+09:00")).toBe("tomorrow.jpg");
});

test("the last prepared photo is replaced by a message after its day", async () => {
  const app = await createWidgetApp({
    photos: [{ fileName: "next-week.jpg", takenAt: "2022-01-15T10:00:00Z" }],
  });
  await app.runFullScan("2027-01-15");
  await app.finishTodayScan();
  await app.startSync();
  expect(app.getDisplayedContent("2027-01-15T23:59:59Z")).toBe("next-week.jpg");
  expect(app.getDisplayedContent("2027-01-16T00:00:00Z")).toBe(OPEN_APP_MESSAGE);
});

test("a day with no memory shows the empty state", async () => {
  const app = await createSyncedWidgetApp();
  expect(app.getDisplayedContent("2027-01-10T09:00:00Z")).toBe("Nothing from this day yet");
});

test("a day whose photos are not scored yet is not described as empty", async () => {
  const app = await createWidgetApp();
  await app.finishTodayScan();
  await app.startSync();
  expect(app.getDisplayedContent("2027-01-09T09:00:00Z")).toBe(OPEN_APP_MESSAGE);
});

test("a photo that could not be scored is not shown", async () => {
  const app = await createWidgetApp();
  const getPreviewUri = vi.spyOn(app.services.images, "getPreviewUri");
  getPreviewUri.mockRejectedValue(new Error("No local preview"));
  await app.finishTodayScan();
  getPreviewUri.mockRestore();
  await app.startSync();
  expect(app.getDisplayedContent()).toBe(OPEN_APP_MESSAGE);
});

test("the next memory is shown if the best one cannot be encoded", async () => {
  const app = await createWidgetApp();
  app.encodeJpeg.mockRejectedValueOnce(new Error("Corrupt image"));
  await app.finishTodayScan();
  await app.startSync();
  expect(app.getDisplayedContent()).toBe("good.jpg");
});

test("encoding leaves no temporary file", async () => {
  const app = await createSyncedWidgetApp();
  expect(app.temporaryFiles.size).toBe(0);
});
