import type { Page } from "@playwright/test";

import { drawReceipt } from "../support/drawImages";
import { getButton, getPrints, openFilterSettings } from "./screens/today";
import { expectNoAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const VARIANTS = [
  { colorScheme: "light", width: 430, height: 932, fontScale: 1 },
  { colorScheme: "dark", width: 390, height: 844, fontScale: 1 },
  { colorScheme: "light", width: 320, height: 568, fontScale: 2 },
] as const;

function listSmallTargets(page: Page) {
  return page
    .locator('[role="button"], [role="switch"], [role="radio"]')
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(
          (element) =>
            element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
        )
        .map((element) => element.ariaLabel),
    );
}

/** Waits for the screen that has `buttonName`, then checks it. */
async function expectAccessibleScreen(page: Page, buttonName: string | RegExp) {
  await expect(getButton(page, buttonName)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  expect(await listSmallTargets(page)).toEqual([]);
}

for (const { colorScheme, width, height, fontScale } of VARIANTS) {
  test.describe(`${colorScheme}, ${width} wide, font scale ${fontScale}`, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      contextOptions: { reducedMotion: "reduce" },
    });

    test("Welcome and the empty Today are accessible", async ({ page, phone }) => {
      await phone.launchApp({ fontScale, access: "undetermined", accessResponse: "denied" });
      await expectAccessibleScreen(page, "Continue");
      await getButton(page, "Continue").click();
      await expectAccessibleScreen(page, "Open Settings");
      await phone.sendToBackground();
      await phone.updateSettings({ access: "limited" });
      await phone.resumeApp();
      await expect(page.getByText("Nothing from this day yet")).toBeVisible();
      await expectAccessibleScreen(page, "Select more");
    });

    test("the daily screens and their settings are accessible", async ({ page, phone }) => {
      await phone.launchApp({
        fontScale,
        photos: [
          { fileName: "scene.jpg", takenAt: "2023-01-08T09:00:00Z" },
          { fileName: "receipt.jpg", takenAt: "2021-01-08T10:00:00Z", image: drawReceipt(1) },
        ],
      });
      await expectAccessibleScreen(page, "1 left out");

      await getButton(page, "1 left out").click();
      await expectAccessibleScreen(page, "This is a memory");
      await getButton(page, "Back").click();

      await getButton(page, /^Today, /).click();
      await expectAccessibleScreen(page, /^8 January 2027, today, has memories/);
      await getButton(page, "Close").click();

      await getPrints(page).click();
      await expectAccessibleScreen(page, "Hide forever");
      await getButton(page, "Hide forever").click();

      await openFilterSettings(page);
      await expectAccessibleScreen(page, "Hidden photos");
      await getButton(page, "Hidden photos").click();
      await expectAccessibleScreen(page, "Unhide");
      await getButton(page, "Back").click();
      await getButton(page, "Mute dates").click();
      await expectAccessibleScreen(page, "Choose a day");

      await phone.relaunchApp("/settings");
      await expectAccessibleScreen(page, "Privacy");
    });
  });
}
