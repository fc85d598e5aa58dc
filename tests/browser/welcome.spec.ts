import { expectYears, getButton } from "./screens/today";
import { expect, test } from "./support/fixtures";

const photos = [
  { fileName: "a.jpg", takenAt: "2021-01-08T10:00:00Z", isSelected: true },
  { fileName: "b.jpg", takenAt: "2022-01-08T10:00:00Z" },
];

test("full access leads from Welcome to Today", async ({ page, phone }) => {
  await phone.launchApp({ photos, access: "undetermined" });
  await getButton(page, "Continue").click();
  await expectYears(page, [2022, 2021]);
});

test("denied access offers Open Settings", async ({ page, phone }) => {
  await phone.launchApp({ photos, access: "undetermined", accessResponse: "denied" });
  await getButton(page, "Continue").click();
  await getButton(page, "Open Settings").click();
  await expect.poll(() => phone.getOpenSettingsCount()).toBe(1);
});

test("Select more adds a photo under limited access", async ({ page, phone }) => {
  await phone.launchApp({ photos, access: "limited" });
  await expectYears(page, [2021]);
  await getButton(page, "Select more").click();
  await page.getByRole("checkbox", { name: "b.jpg" }).check();
  await getButton(page, "Done").click();
  await expectYears(page, [2022, 2021]);
});

test("access granted in the background opens Today", async ({ page, phone }) => {
  await phone.launchApp({ photos, access: "denied" });
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await phone.sendToBackground();
  await phone.updateSettings({ access: "full" });
  await phone.resumeApp();
  await expectYears(page, [2022, 2021]);
});

test("access revoked in the background closes Today", async ({ page, phone }) => {
  await phone.launchApp({ photos });
  await expectYears(page, [2022, 2021]);
  await phone.sendToBackground();
  await phone.updateSettings({ access: "denied" });
  await phone.resumeApp();
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await expectYears(page, []);
});
