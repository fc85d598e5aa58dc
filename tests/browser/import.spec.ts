import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import {
  createPlainExport,
  createSnapchatRow,
  createUuid,
  createZip,
  LOS_ANGELES,
  PARIS,
  toBytes,
} from "../import/support/exportFiles";
import { drawScene } from "../support/drawImages";
import {
  expectImageDecoded,
  expectYears,
  getButton,
  getPrints,
  getViewer,
  getYearGroup,
} from "./screens/today";
import { expectNoAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

async function createSnapchatZip() {
  return createZip({
    "json/memories_history.json": {
      "Saved Media": [
        createSnapchatRow("2021-01-08 18:30:01", PARIS),
        { Date: "last winter", "Media Type": "Image" },
        createSnapchatRow("2023-01-09 05:00:00", LOS_ANGELES),
      ],
    },
    [`memories/2021-01-08_${createUuid(1)}-main.jpg`]: await drawScene(1),
    [`memories/2023-01-09_${createUuid(2)}-main.jpg`]: await drawScene(2),
  });
}

async function openFileChooser(page: Page, buttonName: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, buttonName).click(),
  ]);
  return fileChooser;
}

async function chooseZip(page: Page, buffer: Buffer) {
  const fileChooser = await openFileChooser(page, "Choose files");
  await fileChooser.setFiles({ name: "mydata~1.zip", mimeType: "application/zip", buffer });
}

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

async function importZip(page: Page, buffer: Buffer, expectedSummary: string) {
  await chooseZip(page, buffer);
  await getButton(page, "Import").click();
  await expectHeading(page, expectedSummary);
}

async function importInstagramDirectory(page: Page, directory: string) {
  await mkdir(directory);
  await writeFile(path.join(directory, "1.jpg"), await drawScene(3));
  await writeFile(
    path.join(directory, "posts_1.json"),
    toBytes([{ media: [{ uri: "1.jpg", creation_timestamp: 1641636000 }] }]),
  );
  await (await openFileChooser(page, "Choose a folder")).setFiles(directory);
  await getButton(page, "Import").click();
}

/** Pauses the import at its second photo. Returns a function that resumes it. */
async function pauseAtSecondPhoto(page: Page) {
  const resume = await page.evaluateHandle(() => {
    const { hasher } = window.simulatedPhone.ports;
    const { computeSha256 } = hasher;
    const { promise, resolve } = Promise.withResolvers();
    let callCount = 0;
    hasher.computeSha256 = async (bytes) => {
      callCount += 1;
      if (callCount === 2) await promise;
      return computeSha256(bytes);
    };
    return resolve;
  });
  return () => resume.evaluate((resolve) => resolve(undefined));
}

test.beforeEach(({ phone }) => phone.launchApp({ photos: [], path: "/import" }));

test("acceptance check 12: two of three items are imported, each at its exact time and place", async ({
  page,
}) => {
  await chooseZip(page, await createSnapchatZip());
  await expectHeading(page, "3 items found");
  await getButton(page, "Import").click();
  await expectHeading(page, "2 imported, 1 skipped");
  await expect(page.getByText("Malformed")).toBeVisible();

  await getButton(page, "Back").click();
  await expectYears(page, [2023, 2021]);
  for (const [year, time, place] of [
    [2023, "8 January 2023 · 21:00", "Los Angeles"],
    [2021, "8 January 2021 · 19:30", "Paris"],
  ] as const) {
    await expectImageDecoded(getYearGroup(page, year));
    await getPrints(getYearGroup(page, year)).click();
    await expect(getViewer(page).getByText(time)).toBeVisible();
    await expect(getViewer(page).getByText(place)).toBeVisible();
    await page.goBack();
  }
});

test("a directory is imported", async ({ page }, testInfo) => {
  await importInstagramDirectory(page, testInfo.outputPath("instagram"));
  await expectHeading(page, "1 imported, 0 skipped");
});

test("the viewer says that a photo has only a posting time", async ({ page }, testInfo) => {
  await importInstagramDirectory(page, testInfo.outputPath("instagram"));
  await expectHeading(page, "1 imported, 0 skipped");

  await getButton(page, "Back").click();
  await getPrints(getYearGroup(page, 2022)).click();
  await expect(getViewer(page).getByText(/posted/i)).toBeVisible();
});

test("a second import after a restart adds nothing", async ({ page, phone }) => {
  await importZip(page, await createSnapchatZip(), "2 imported, 1 skipped");
  await phone.relaunchApp("/import");
  await importZip(page, await createSnapchatZip(), "0 imported, 3 skipped");
  await expect(page.getByText("Already here")).toBeVisible();
});

test("a cancelled import is finished by choosing the export again", async ({ page }) => {
  const zip = createZip(await createPlainExport(3));
  const resumeImport = await pauseAtSecondPhoto(page);
  await chooseZip(page, zip);
  await getButton(page, "Import").click();
  await expect(page.getByText("1 of 3")).toBeVisible();
  await getButton(page, "Cancel").click();
  await resumeImport();
  await expectHeading(page, "1 imported, 0 skipped");
  await expect(page.getByText("Unfinished")).toBeVisible();

  await getButton(page, "Done").click();
  await importZip(page, zip, "2 imported, 1 skipped");
  await expect(page.getByText(/^3 photos · /)).toBeVisible();
});

test("a past import is removed only after a confirmation", async ({ page }) => {
  await importZip(page, await createSnapchatZip(), "2 imported, 1 skipped");
  await getButton(page, /^Remove Snapchat/).click();
  await getButton(page, "Cancel").click();
  await expect(page.getByText(/^2 photos · \d+ KB/)).toBeVisible();

  await getButton(page, /^Remove Snapchat/).click();
  await getButton(page, "Remove").click();
  await expect(page.getByText("Past imports")).toBeHidden();
  await getButton(page, "Back").click();
  await expectHeading(page, "Nothing from this day yet");
});

test("a truncated zip gets a message with its name and the remedy", async ({ page }) => {
  await chooseZip(page, (await createSnapchatZip()).subarray(0, 1000));
  await expect(
    page.getByText("mydata~1.zip is cut short or damaged. Download it again"),
  ).toBeVisible();
  await expect(getButton(page, "Choose files")).toBeEnabled();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`each step of an import is accessible in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await getButton(page, "Snapchat").click();
    await expect(page.getByText("open Settings, then My Data")).toBeVisible();
    await expectNoAccessibilityViolations(page);

    const resumeImport = await pauseAtSecondPhoto(page);
    await chooseZip(page, await createSnapchatZip());
    await expectHeading(page, "3 items found");
    await expectNoAccessibilityViolations(page);

    await getButton(page, "Import").click();
    await expect(page.getByRole("progressbar", { name: "Import progress" })).toBeVisible();
    await expectNoAccessibilityViolations(page);

    await resumeImport();
    await expect(getButton(page, /^Remove Snapchat/)).toBeVisible();
    await expectNoAccessibilityViolations(page);
  });
}
