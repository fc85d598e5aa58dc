import {
  expectYears,
  getButton,
  getPrints,
  getYearGroup,
  leaveFilterSettings,
  openFilterSettings,
} from "./screens/today";
import { expect, test } from "./support/fixtures";

const TODAY_PHOTOS = [2025, 2026].map((year) => ({
  fileName: `${year}.jpg`,
  takenAt: `${year}-01-08T10:00:00Z`,
}));
const OTHER_DAY_PHOTO = { fileName: "other.jpg", takenAt: "2019-01-05T10:00:00Z" };

test.describe("other days", () => {
  test("the calendar marks only the days with memories", async ({ page, phone }) => {
    await phone.launchApp({
      photos: [
        OTHER_DAY_PHOTO,
        { fileName: "s.jpg", takenAt: "2019-01-12T10:00:00Z", isScreenshot: true },
      ],
    });
    await getButton(page, "Today, 8 January 2027").click();
    await expect(getButton(page, /2027, has memories$/)).toHaveAccessibleName(
      "5 January 2027, has memories",
    );
  });

  test("the calendar opens a marked day", async ({ page, phone }) => {
    await phone.launchApp({ photos: [...TODAY_PHOTOS, OTHER_DAY_PHOTO] });
    await getButton(page, "Today, 8 January 2027").click();
    await getButton(page, "5 January 2027, has memories").click();
    await expect(getButton(page, "Tuesday, 5 January 2027")).toBeVisible();
    await expectYears(page, [2019]);
  });

  test.describe("after an empty day has pointed to the nearest one", () => {
    test.beforeEach(async ({ page, phone }) => {
      await phone.launchApp({ photos: [OTHER_DAY_PHOTO] });
      await getButton(page, "See 5 January").click();
      await expectYears(page, [2019]);
    });

    test("Back to today returns", async ({ page }) => {
      await getButton(page, "Back to today").click();
      await expect(getButton(page, "Today, 8 January 2027")).toBeVisible();
    });

    test("the app reopens on today", async ({ page, phone }) => {
      await phone.relaunchApp();
      await expect(getButton(page, "Today, 8 January 2027")).toBeVisible();
    });
  });
});

test.describe("muted dates", () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.launchApp({ photos: TODAY_PHOTOS });
    await expectYears(page, [2026, 2025]);
  });

  async function openMuteForm(page, modeName: string) {
    await openFilterSettings(page);
    await getButton(page, "Mute dates").click();
    await page.getByRole("radio", { name: modeName }).click();
  }

  test("a muted range removes the photos taken in it", async ({ page }) => {
    await openMuteForm(page, "A range");
    await getButton(page, "Previous year").click();
    await getButton(page, "2 January 2026").click();
    await getButton(page, "20 January 2026").click();
    await getButton(page, "Mute 2 January to 20 January 2026").click();
    await expect(getButton(page, /^Unmute/)).toBeVisible();
    await leaveFilterSettings(page);
    await expectYears(page, [2025]);
  });

  test("a date muted in every year says that it is muted", async ({ page, phone }) => {
    await openMuteForm(page, "Every year");
    await getButton(page, "8 January 2027, today").click();
    await getButton(page, "Mute 8 January, every year").click();
    await expect(getButton(page, /^Unmute/)).toBeVisible();
    await phone.relaunchApp();
    await expect(page.getByText("This day is muted")).toBeVisible();
  });

  test("a day muted by a long press can be unmuted in Filter", async ({ page }) => {
    await getPrints(getYearGroup(page, 2026)).hover();
    await page.mouse.down();
    await expect(getButton(page, "Mute 8 January 2026")).toBeVisible();
    await page.mouse.up();
    await getButton(page, "Mute 8 January 2026").click();
    await expectYears(page, [2025]);
    await openFilterSettings(page);
    await getButton(page, "Unmute 8 January 2026").click();
    await leaveFilterSettings(page);
    await expectYears(page, [2026, 2025]);
  });
});
