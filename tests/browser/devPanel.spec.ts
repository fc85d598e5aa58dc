import type { Page } from "@playwright/test";

import { HOST_PATHS, PANEL_PATH } from "../../dev/host/hostApi";
import { FAULTS_PATH, TEST_LOGINS } from "../../dev/keepServer/controls";
import { signIn } from "./screens/keep";
import { expect, test } from "./support/fixtures";

const photos = [
  { fileName: "january.jpg", takenAt: "2021-01-08T10:00:00Z" },
  { fileName: "april.jpg", takenAt: "2015-04-10T10:00:00Z" },
];

test.use({ viewport: { width: 1280, height: 900 } });

function getApp(page: Page) {
  return page.getByTitle("Perennial").contentFrame();
}

function getYearHeading(page: Page, year: number) {
  return getApp(page).getByRole("heading", { name: String(year) });
}

test("the panel shows the app at phone size", async ({ page, phone }) => {
  await phone.launchApp({ photos, path: PANEL_PATH });
  await expect(getYearHeading(page, 2021)).toBeVisible();
  expect(await page.getByTitle("Perennial").boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test("a time set in the panel survives a reload", async ({ page, phone }) => {
  await phone.launchApp({ photos, path: PANEL_PATH });
  await page.getByLabel("Now").fill("2027-04-10T09:00");
  await expect(getYearHeading(page, 2015)).toBeVisible();
  await page.reload();
  await expect(getYearHeading(page, 2015)).toBeVisible();
});

test("under limited access, Select more adds a photo", async ({ page, phone }) => {
  await phone.launchApp({ photos, access: "denied", path: PANEL_PATH });
  await page.getByLabel("Photo access").selectOption("limited");
  await getApp(page).getByRole("button", { name: "Select more" }).click();
  await expect(getYearHeading(page, 2021)).toBeHidden();
  await getApp(page).getByRole("checkbox", { name: "january.jpg" }).check();
  await getApp(page).getByRole("button", { name: "Done" }).click();
  await expect(getYearHeading(page, 2021)).toBeVisible();
});

test("the panel sets the Keep server's faults", async ({ page, phone, keepServer }) => {
  await phone.launchApp({ path: PANEL_PATH });
  await page.getByLabel("Failure").selectOption("server-error");
  await expect
    .poll(async () => (await fetch(keepServer.url + FAULTS_PATH)).json())
    .toMatchObject({ failure: "server-error" });
});

test("a reset erases the app's database", async ({ page, phone }) => {
  await phone.launchApp({ photos, path: PANEL_PATH });
  const declineButton = getApp(page).getByRole("button", { name: "No thanks" });
  await declineButton.click();
  await expect(declineButton).toBeHidden();
  await page.getByRole("button", { name: "Reset app data" }).click();
  await expect(declineButton).toBeVisible();
});

test("a second tab takes the app over from the first", async ({ context, page, phone }) => {
  await phone.launchApp({ photos, path: PANEL_PATH });
  await expect(getYearHeading(page, 2021)).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto(phone.getUrl(PANEL_PATH));
  await expect(getYearHeading(secondPage, 2021)).toBeVisible();
  await expect(getApp(page).getByText("open in another tab")).toBeVisible();
});

test("a change of Keep server signs the app out", async ({ page, phone }) => {
  await phone.launchApp({ path: "/keep" });
  await signIn(page, TEST_LOGINS.subscriber);
  const config = await page.evaluate(() => window.simulatedPhone.config);
  await page.route(phone.getUrl(HOST_PATHS.config), (route) =>
    route.fulfill({ json: { ...config, isKeepPersistent: true } }),
  );
  await phone.relaunchApp("/keep");
  await expect(page.getByRole("button", { name: "Subscribe" })).toBeVisible();
});

test("a stored file survives a reload", async ({ page, phone }) => {
  await phone.launchApp();
  await page.evaluate(() =>
    window.simulatedPhone.ports.fileStorage.writeFile("documents/a", Uint8Array.of(1, 2)),
  );
  await phone.relaunchApp();
  const bytes = await page.evaluate(async () => [
    ...(await window.simulatedPhone.ports.fileStorage.readFile("documents/a")),
  ]);
  expect(bytes).toEqual([1, 2]);
});

test("fontScale multiplies the text size", async ({ page, phone }) => {
  const getFontSize = () =>
    page
      .getByText("Privacy", { exact: true })
      .evaluate((element) => Number.parseFloat(getComputedStyle(element).fontSize));
  await phone.launchApp({ path: "/settings" });
  const defaultFontSize = await getFontSize();
  await phone.updateSettings({ fontScale: 2 });
  await phone.relaunchApp("/settings");
  expect(await getFontSize()).toBe(2 * defaultFontSize);
});
