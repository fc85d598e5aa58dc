import type { Page } from "@playwright/test";

import { getButton, getPrints, getViewer } from "./screens/today";
import { expectNoAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const PHOTOS = [2025, 2026].map((year) => ({
  fileName: `${year}.jpg`,
  takenAt: `${year}-01-08T10:00:00Z`,
}));
const REMINDER_PATH = "/settings/reminder";
const PERMISSION_DENIED_NOTICE = "Notifications are off for Perennial";

function getSwitch(page: Page) {
  return page.getByRole("switch", { name: "Daily reminder" });
}

function getNextNotification(page: Page) {
  return page.evaluate(() => window.simulatedPhone.ports.reminder.listPendingNotifications()[0]);
}

async function enableWithDeniedPermission(page: Page) {
  await page.evaluate(() => window.simulatedPhone.ports.reminder.setPromptResponse("denied"));
  await getSwitch(page).click();
  await expect(page.getByText(PERMISSION_DENIED_NOTICE)).toBeVisible();
}

test("acceptance check 8: a reminder at 07:30 gives one notification with the count", async ({
  page,
  phone,
}) => {
  const expected = { date: "2027-01-08", hour: 7, minute: 30, body: "Memories from 2 years" };
  await phone.launchApp({ photos: PHOTOS, now: "2027-01-08T06:00:00Z", path: REMINDER_PATH });
  await getSwitch(page).click();
  await getButton(page, "Earlier hour").click();
  for (let step = 0; step < 6; step += 1) await getButton(page, "Later minutes").click();
  await expect.poll(() => getNextNotification(page)).toMatchObject(expected);

  await phone.setTime("2027-01-08T09:00:00Z");

  const delivered = await page.evaluate(() =>
    window.simulatedPhone.ports.reminder.listDeliveredNotifications(),
  );
  expect(delivered).toMatchObject([expected]);
});

test("permission is requested at the first switch-on, and not before", async ({ page, phone }) => {
  const getPromptCount = () =>
    page.evaluate(() => window.simulatedPhone.ports.reminder.getPromptCount());
  await phone.launchApp({ path: REMINDER_PATH });
  await expect(getSwitch(page)).not.toBeChecked();
  expect(await getPromptCount()).toBe(0);

  await getSwitch(page).click();

  await expect(getSwitch(page)).toBeChecked();
  expect(await getPromptCount()).toBe(1);
});

test("a 24-hour phone shows the saved time after a restart", async ({ page, phone }) => {
  await phone.launchApp({ path: REMINDER_PATH, uses24HourClock: true });
  await getSwitch(page).click();
  await getButton(page, "Earlier hour").click();
  await expect.poll(() => getNextNotification(page)).toMatchObject({ hour: 7 });

  await phone.relaunchApp(REMINDER_PATH);

  await expect(page.getByText("Every day at 07:00")).toBeVisible();
});

test("a 12-hour phone offers AM and PM", async ({ page, phone }) => {
  await phone.launchApp({ path: REMINDER_PATH, uses24HourClock: false });
  await getSwitch(page).click();
  await page.getByRole("radio", { name: "PM" }).click();
  await expect(page.getByText("Every day at 8:00 PM")).toBeVisible();
});

test.describe("after a refusal", () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.launchApp({ path: REMINDER_PATH });
    await enableWithDeniedPermission(page);
  });

  test("the notice opens the system settings", async ({ page, phone }) => {
    await getButton(page, "Open Settings").click();
    await expect.poll(() => phone.getOpenSettingsCount()).toBe(1);
  });

  test("allowing notifications there starts the reminder", async ({ page, phone }) => {
    await phone.sendToBackground();
    await page.evaluate(() => window.simulatedPhone.ports.reminder.setPermission("granted"));
    await phone.resumeApp();
    await expect(getSwitch(page)).toBeChecked();
    await expect.poll(() => getNextNotification(page)).toMatchObject({ date: "2027-01-09" });
  });
});

test("a tap on the notification leaves another day's memory and opens Today", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ photos: [{ fileName: "other.jpg", takenAt: "2019-01-05T10:00:00Z" }] });
  await getButton(page, "See 5 January").click();
  await getPrints(page).click();
  await expect(getViewer(page)).toBeVisible();

  await page.evaluate(() => window.simulatedPhone.ports.reminder.tapNotification());

  await expect(getButton(page, "Today, 8 January 2027")).toBeVisible();
  await expect(page).toHaveURL(phone.getUrl("/"));
});

test("accepting the offer on Today sets the reminder for 08:00", async ({ page, phone }) => {
  await phone.launchApp({ photos: PHOTOS });
  await getButton(page, "Remind me").click();
  await expect(page.getByText("Reminder set for")).toBeVisible();
  expect(await getNextNotification(page)).toMatchObject({ hour: 8, minute: 0 });
});

test("a declined offer does not return", async ({ page, phone }) => {
  await phone.launchApp();
  await getButton(page, "No thanks").click();
  await expect(getButton(page, "Remind me")).toBeHidden();

  await phone.relaunchApp();

  await expect(page.getByText("Nothing from this day yet")).toBeVisible();
  await expect(getButton(page, "Remind me")).toBeHidden();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the reminder screen is accessible in ${colorScheme} mode`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launchApp({ path: REMINDER_PATH, uses24HourClock: false });
    await enableWithDeniedPermission(page);
    await expectNoAccessibilityViolations(page);
  });
}
