import type { Page } from "@playwright/test";

import { createPlainExport, createZip } from "../import/support/exportFiles";
import { downloadSharedFile } from "./screens/share";
import { expectYears, getButton, getPrints, getYearGroup, selectStrictness } from "./screens/today";
import { expectNoAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const PHOTOS = [
  { fileName: "lisbon.jpg", takenAt: "2024-01-08T10:00:00Z", latitude: 38.6916, longitude: -9.216 },
  // Close to a border, so that the border data is loaded too.
  {
    fileName: "detroit.jpg",
    takenAt: "2023-01-08T10:00:00-05:00",
    latitude: 42.3316,
    longitude: -83.0466,
  },
];

async function shareAndHideMemory(page: Page) {
  await getPrints(getYearGroup(page, 2024)).click();
  await downloadSharedFile(page, "Share photo");
  await getButton(page, "Share framed").click();
  await downloadSharedFile(page, "Share");
  await page.getByRole("dialog", { name: "Share framed" }).getByLabel("Close").click();
  await getButton(page, "Hide forever").click();
  await expect(getButton(page, "Undo")).toBeVisible();
}

async function importExport(page: Page) {
  const buffer = createZip(await createPlainExport(1));
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose files").click(),
  ]);
  await fileChooser.setFiles({ name: "export.zip", mimeType: "application/zip", buffer });
  await getButton(page, "Import").click();
  await expect(page.getByRole("heading", { name: "1 imported, 0 skipped" })).toBeVisible();
}

test("a whole free session makes no request to the backend or any other host", async ({
  context,
  page,
  phone,
}) => {
  test.slow();
  const requestedOrigins = new Set<string>();
  context.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on("websocket", (socket) => requestedOrigins.add(new URL(socket.url()).origin));

  await phone.launchApp({ photos: PHOTOS, access: "undetermined" });
  await getButton(page, "Continue").click();
  await expectYears(page, [2024, 2023]);
  await expect(page.getByText("Lisbon, Portugal")).toBeVisible();
  await expect(page.getByText("Detroit, United States")).toBeVisible();
  await selectStrictness(page, "Relaxed");
  await shareAndHideMemory(page);

  await phone.relaunchApp("/settings/reminder");
  await page.getByRole("switch").click();
  await expect(page.getByRole("switch")).toBeChecked();

  await phone.relaunchApp("/import");
  await importExport(page);

  await phone.relaunchApp();
  await phone.sendToBackground();
  await phone.setTime("2027-01-09T08:00:00Z");
  await phone.resumeApp();
  await getButton(page, "Today, 9 January 2027").click();
  await expect(getButton(page, "8 January 2027, has memories")).toBeVisible();

  // The dev host stands in for the app bundle and the camera roll. The backend has another origin.
  expect([...requestedOrigins]).toEqual([new URL(phone.getUrl()).origin]);
});

for (const title of ["Privacy", "Credits"]) {
  for (const colorScheme of ["light", "dark"] as const) {
    test(`${title} is accessible in ${colorScheme} mode`, async ({ page, phone }) => {
      await page.emulateMedia({ colorScheme });
      await phone.launchApp({ path: "/settings" });
      await getButton(page, title).click();
      await expect(page.getByRole("heading", { name: title })).toBeVisible();
      await expectNoAccessibilityViolations(page);
    });
  }
}
