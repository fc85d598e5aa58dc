import { describe, expect, test, vi } from "vitest";

import { createReminderApp } from "./reminderApp";

async function createEnabledApp(options?: Parameters<typeof createReminderApp>[0]) {
  const app = await createReminderApp(options);
  await app.services.reminder.enableReminder();
  return app;
}

describe("daylight saving", () => {
  test("London gets one notification at 08:00 each day when the clocks go back", async () => {
    const app = await createEnabledApp({ now: "2027-10-29T12:00:00Z", timeZone: "Europe/London" });
    app.ports.clock.setTime("2027-11-01T12:00:00Z");
    expect(app.listDeliveryTimes()).toEqual([
      "2027-10-30T07:00",
      "2027-10-31T08:00",
      "2027-11-01T08:00",
    ]);
  });

  test("a time that occurs twice is delivered the first time", async () => {
    const app = await createEnabledApp({ now: "2027-10-30T12:00:00Z", timeZone: "Europe/London" });
    await app.services.reminder.setReminderTime("01:30");
    app.ports.clock.setTime("2027-10-31T12:00:00Z");
    expect(app.listDeliveryTimes()).toEqual(["2027-10-31T00:30"]);
  });

  test("a time that is skipped at midnight moves forward within its date", async () => {
    const app = await createEnabledApp({
      now: "2027-09-04T18:00:00Z",
      timeZone: "America/Santiago",
    });
    await app.services.reminder.setReminderTime("00:30");
    const [first] = app.ports.reminder.listPendingNotifications();
    expect(first).toMatchObject({ date: "2027-09-05", hour: 1, minute: 30 });
  });
});

describe("after today's notification was delivered", () => {
  test("a later time starts tomorrow", async () => {
    const app = await createEnabledApp();
    app.ports.clock.setTime("2027-01-08T09:00:00Z");

    await app.services.reminder.setReminderTime("20:00");

    app.ports.clock.setTime("2027-01-09T21:00:00Z");
    expect(app.listDeliveryTimes()).toEqual(["2027-01-08T08:00", "2027-01-09T20:00"]);
  });

  test("a later time starts tomorrow if the app was closed for days", async () => {
    const app = await createEnabledApp();
    app.ports.clock.setTime("2027-01-12T09:00:00Z");
    await app.relaunchApp();

    await app.services.reminder.setReminderTime("20:00");

    expect(app.ports.reminder.listPendingNotifications()[0].date).toBe("2027-01-13");
  });

  test("switching off and on again gives no second one", async () => {
    const app = await createEnabledApp();
    app.ports.clock.setTime("2027-01-09T09:00:00Z");

    await app.services.reminder.disableReminder();
    await app.relaunchApp();
    await app.services.reminder.setReminderTime("20:00");
    await app.services.reminder.enableReminder();

    expect(app.ports.reminder.listPendingNotifications()[0].date).toBe("2027-01-10");
  });

  test("traveling west gives no second one", async () => {
    const app = await createEnabledApp({ timeZone: "Europe/London" });
    app.ports.clock.setTime("2027-01-08T15:00:00Z");

    app.ports.clock.setTimeZone("America/Los_Angeles");
    await app.services.reminder.syncNotifications();

    app.ports.clock.setTime("2027-01-09T20:00:00Z");
    expect(app.listDeliveryTimes()).toEqual(["2027-01-08T08:00", "2027-01-09T16:00"]);
  });
});

describe("before today's notification was delivered", () => {
  test("switching on after 08:00 and choosing a later time notifies today", async () => {
    const app = await createEnabledApp({ now: "2027-01-08T09:00:00Z" });
    await app.services.reminder.setReminderTime("09:05");
    app.ports.clock.setTime("2027-01-08T23:00:00Z");
    expect(app.listDeliveryTimes()).toEqual(["2027-01-08T09:05"]);
  });

  test("a time in the past cancels today's", async () => {
    const app = await createEnabledApp();
    await app.services.reminder.setReminderTime("05:55");
    app.ports.clock.setTime("2027-01-09T23:00:00Z");
    expect(app.listDeliveryTimes()).toEqual(["2027-01-09T05:55"]);
  });

  test("stepping through a time in the past does not lose today's", async () => {
    const app = await createEnabledApp();
    await app.services.reminder.setReminderTime("05:00");
    await app.services.reminder.setReminderTime("07:00");
    app.ports.clock.setTime("2027-01-08T23:00:00Z");
    expect(app.listDeliveryTimes()).toEqual(["2027-01-08T07:00"]);
  });

  test("a sync does not cancel a notification that Android is delaying", async () => {
    const app = await createEnabledApp();
    const pendingDates = await app.ports.reminder.listPendingDates();
    vi.spyOn(app.ports.reminder, "listPendingDates").mockResolvedValue(pendingDates);
    const cancelNotification = vi.spyOn(app.ports.reminder, "cancelNotification");

    app.ports.clock.setTime("2027-01-08T08:10:00Z");
    await app.services.reminder.syncNotifications();

    expect(cancelNotification).not.toHaveBeenCalled();
  });
});

test("switching off cancels every notification", async () => {
  const app = await createEnabledApp();
  await app.services.reminder.disableReminder();
  expect(app.ports.reminder.listPendingNotifications()).toEqual([]);
});

test("overlapping time changes leave only the last time", async () => {
  const app = await createEnabledApp();
  await Promise.all(["09:00", "10:00", "11:00"].map(app.services.reminder.setReminderTime));
  const hours = app.ports.reminder.listPendingNotifications().map(({ hour }) => hour);
  expect(hours).toEqual(Array(64).fill(11));
});

test("a refusal schedules nothing", async () => {
  const app = await createReminderApp();
  app.ports.reminder.setPromptResponse("denied");
  expect(await app.services.reminder.enableReminder()).toBe("denied");
  expect(app.ports.reminder.listPendingNotifications()).toEqual([]);
});

test("the sync after a failed one schedules what is missing", async () => {
  const app = await createReminderApp();
  vi.spyOn(app.ports.reminder, "scheduleNotification").mockRejectedValueOnce(new Error("Failed"));
  await expect(app.services.reminder.enableReminder()).rejects.toThrow("Failed");

  await app.services.reminder.syncNotifications();

  expect(app.ports.reminder.listPendingNotifications()).toHaveLength(64);
});
