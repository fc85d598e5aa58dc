import { listDates } from "../../src/time/calendarDate";
import { createScriptedApp } from "../support/scriptedApp";

/** Returns one photo, named "<year>-<monthDay>.jpg", for each year. */
export function createPhotos(monthDay: string, years: number[]) {
  return years.map((year) => ({
    fileName: `${year}-${monthDay}.jpg`,
    takenAt: `${year}-${monthDay}T12:00:00+00:00`,
  }));
}

/** Unless overridden, it is 06:00 UTC on 8 January 2027, two hours before the default reminder. */
export async function createReminderApp(options: Parameters<typeof createScriptedApp>[0] = {}) {
  const app = await createScriptedApp({ now: "2027-01-08T06:00:00Z", ...options });
  const { reminder } = app.ports;
  return Object.assign(app, {
    async scanUpcomingDays() {
      await app.services.scanner.scanLibrary();
      for (const date of listDates(app.getToday(), 61)) await app.services.scanner.analyzeDay(date);
    },
    getPendingBody: (date: string) =>
      reminder.listPendingNotifications().find((notification) => notification.date === date)?.body,
    listDeliveredBodies: () => reminder.listDeliveredNotifications().map(({ body }) => body),
    /** In UTC, to the minute. */
    listDeliveryTimes: () =>
      reminder
        .listDeliveredNotifications()
        .map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(0, 16)),
  });
}
