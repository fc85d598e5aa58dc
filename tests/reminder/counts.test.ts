import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { FINAL_NOTIFICATION_BODY } from "../../src/reminder/createNotification";
import { getMonthDay, listDates } from "../../src/time/calendarDate";
import { createPhotos, createReminderApp } from "./reminderApp";

const NEUTRAL_BODY = "See this day in earlier years";

test("acceptance check 8: passing 07:30 gives one notification with the count", async () => {
  const app = await createReminderApp({ photos: createPhotos("01-08", [2021, 2022, 2023]) });
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();
  await app.services.reminder.setReminderTime("07:30");

  app.ports.clock.setTime("2027-01-08T23:00:00Z");

  expect(app.listDeliveryTimes()).toEqual(["2027-01-08T07:30"]);
  expect(app.listDeliveredBodies()).toEqual(["Memories from 3 years"]);
});

test("each day has its own text while the app stays closed", async () => {
  const app = await createReminderApp({
    now: "2027-01-08T09:00:00Z",
    photos: [...createPhotos("01-09", [2021, 2022, 2023]), ...createPhotos("01-11", [2020])],
  });
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();

  app.ports.clock.setTime("2027-01-11T09:00:00Z");

  expect(app.listDeliveredBodies()).toEqual([
    "Memories from 3 years",
    "A quiet day",
    "Memories from 1 year",
  ]);
});

test("the counts are right for 60 days while the app stays closed", async () => {
  const dates = listDates("2027-01-09", 60);
  const bodiesByCount = ["A quiet day", "Memories from 1 year", "Memories from 2 years"];
  const app = await createReminderApp({
    now: "2027-01-08T09:00:00Z",
    photos: dates.flatMap((date, index) =>
      createPhotos(getMonthDay(date), range(2020, 2020 + (index % 3))),
    ),
  });
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();

  app.ports.clock.setTime(`${dates[59]}T09:00:00Z`);

  expect(app.listDeliveredBodies()).toEqual(dates.map((_, index) => bodiesByCount[index % 3]));
});

test("the 64th and last notification asks to open the app", async () => {
  const app = await createReminderApp();
  await app.services.reminder.enableReminder();

  app.ports.clock.setTime("2028-01-08T09:00:00Z");

  expect(app.listDeliveredBodies().slice(63)).toEqual([FINAL_NOTIFICATION_BODY]);
});

test("a photo of this year counts for a date in the next year", async () => {
  const app = await createReminderApp({
    now: "2026-12-20T06:00:00Z",
    photos: createPhotos("01-05", [2026]),
  });
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();
  expect(app.getPendingBody("2027-01-05")).toBe("Memories from 1 year");
});

test("29 February counts on 28 February in a common year", async () => {
  const app = await createReminderApp({ photos: createPhotos("02-29", [2024]) });
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();
  expect(app.getPendingBody("2027-02-28")).toBe("Memories from 1 year");
});

test("a day is not reported as empty before the library is listed", async () => {
  const app = await createReminderApp({ photos: createPhotos("01-09", [2021]) });
  await app.services.reminder.enableReminder();
  expect(app.getPendingBody("2027-01-09")).toBe(NEUTRAL_BODY);
});

test("a day is not reported as empty before its photos are scored", async () => {
  const app = await createReminderApp({ photos: createPhotos("01-09", [2021]) });
  await app.services.scanner.scanLibrary();
  await app.services.reminder.enableReminder();
  expect(app.getPendingBody("2027-01-09")).toBe(NEUTRAL_BODY);
});

test("a day is not reported as empty while the listing of new photos is unfinished", async () => {
  const app = await createReminderApp();
  await app.scanUpcomingDays();
  await app.services.reminder.enableReminder();

  app.library.addPhotos(createPhotos("01-09", [2021]));
  await app.services.scanner.scanLibrary({ shouldContinue: async () => false });
  await app.services.reminder.syncNotifications();

  expect(app.getPendingBody("2027-01-09")).toBe(NEUTRAL_BODY);
});
