import { expect, onTestFinished, test, vi } from "vitest";

import { SYNC_DELAY_MS } from "../../src/reminder/reminderService";
import { setDayScanResult } from "../../src/scan/librarySlice";
import { MINUTE_MS } from "../../src/time/calendarDate";
import { startDateTracker } from "../../src/time/dateTracker";
import { createPlainExport, toPickedFiles } from "../import/support/exportFiles";
import { createPhotos, createReminderApp } from "./reminderApp";

type ReminderApp = Awaited<ReturnType<typeof createReminderApp>>;

async function createEnabledApp() {
  const app = await createReminderApp({
    photos: createPhotos("01-08", [2021, 2022]),
    scores: { "2021-01-08.jpg": { docScore: 0.6 } },
  });
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();
  return app;
}

function startReminder(app: ReminderApp) {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  onTestFinished(startDateTracker(app.services));
  onTestFinished(app.services.reminder.start());
}

function completeDayScan(app: ReminderApp) {
  app.services.store.dispatch(setDayScanResult({ date: app.getToday(), result: "complete" }));
}

async function runDelayedSync() {
  await vi.advanceTimersByTimeAsync(SYNC_DELAY_MS);
}

async function createRunningApp() {
  const app = await createEnabledApp();
  startReminder(app);
  completeDayScan(app);
  await runDelayedSync();
  return app;
}

test("hiding a photo updates the count", async () => {
  const app = await createRunningApp();
  await app.hidePhoto("2022-01-08.jpg");
  await runDelayedSync();
  expect(app.getPendingBody("2027-01-08")).toBe("Memories from 1 year");
});

test("a stricter filter updates the count", async () => {
  const app = await createRunningApp();
  await app.services.settings.updateSettings({ strictness: "strict" });
  await runDelayedSync();
  expect(app.getPendingBody("2027-01-08")).toBe("Memories from 1 year");
});

test("a hidden photo stays out of the count after the asset cache is rebuilt", async () => {
  const app = await createEnabledApp();
  await app.hidePhoto("2022-01-08.jpg");

  await app.clearAssetCache();
  await app.relaunchApp();
  await app.runFullScan();
  await app.services.reminder.syncNotifications();

  expect(app.getPendingBody("2027-01-08")).toBe("Memories from 1 year");
});

test("a new time zone moves the notifications", async () => {
  const app = await createRunningApp();

  app.ports.clock.setTimeZone("America/New_York");
  app.ports.clock.advanceTime(MINUTE_MS);
  await runDelayedSync();

  const [first] = app.ports.reminder.listPendingNotifications();
  expect(first.triggerAt).toBe(Date.parse("2027-01-08T08:00:00-05:00"));
});

test("going to the background syncs without waiting for the timer", async () => {
  const app = await createRunningApp();
  await app.hidePhoto("2022-01-08.jpg");

  app.ports.system.setForeground(false);
  await vi.advanceTimersByTimeAsync(0);

  expect(app.getPendingBody("2027-01-08")).toBe("Memories from 1 year");
});

test("many changes to one day recount that day once", async () => {
  const app = await createRunningApp();
  const countYears = vi.spyOn(app.services.days, "countYears");

  for (let index = 0; index < 100; index += 1) {
    app.services.events.emit("memoriesChanged", { monthDays: ["01-10", "07-04"] });
  }
  await runDelayedSync();

  expect(countYears.mock.calls).toEqual([["2027-01-10"]]);
});

test("only a changed notification is scheduled again", async () => {
  const app = await createRunningApp();
  const scheduleNotification = vi.spyOn(app.ports.reminder, "scheduleNotification");

  await app.hidePhoto("2022-01-08.jpg");
  await runDelayedSync();

  expect(scheduleNotification.mock.calls.map(([{ date }]) => date)).toEqual(["2027-01-08"]);
});

test("nothing is counted until Today has been scanned", async () => {
  const app = await createEnabledApp();
  await app.relaunchApp();
  const countYears = vi.spyOn(app.services.days, "countYears");

  startReminder(app);
  await runDelayedSync();

  expect(countYears).not.toHaveBeenCalled();
});

test("opening the app extends the schedule", async () => {
  const app = await createEnabledApp();
  app.ports.clock.setTime("2027-02-08T06:00:00Z");

  await app.relaunchApp();
  startReminder(app);
  completeDayScan(app);
  await runDelayedSync();

  expect(app.ports.reminder.listPendingNotifications()).toHaveLength(64);
});

test("a permission granted in the system settings takes effect on resume", async () => {
  const app = await createReminderApp();
  app.ports.reminder.setPromptResponse("denied");
  await app.services.reminder.enableReminder();
  startReminder(app);
  completeDayScan(app);
  app.ports.system.setForeground(false);
  await runDelayedSync();

  app.ports.reminder.setPermission("granted");
  app.ports.system.setForeground(true);
  await runDelayedSync();

  expect(app.ports.reminder.listPendingNotifications()).toHaveLength(64);
});

test("the backfill of a fresh install fills in the count of day 60", async () => {
  const app = await createReminderApp({ photos: createPhotos("03-09", [2019, 2020]) });
  await app.services.reminder.enableReminder();

  app.startServices();

  await expect
    .poll(() => app.getPendingBody("2027-03-09"), { timeout: 30_000 })
    .toBe("Memories from 2 years");
});

test("an import updates the count", async () => {
  const app = await createReminderApp({ photos: createPhotos("01-08", [2019]) });
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();
  app.startServices();
  const files = toPickedFiles(await createPlainExport(1));
  app.ports.exportPicker.pickFiles = async () => ({ files, release: async () => {} });

  await app.services.importer.pickExport("files");
  await app.services.importer.runImport();

  await expect
    .poll(() => app.getPendingBody("2027-01-08"), { timeout: 30_000 })
    .toBe("Memories from 2 years");
});
