import {
  expectImageDecoded,
  expectYears,
  getButton,
  getPrints,
  getYearGroup,
} from "./screens/today";
import { expect, test } from "./support/fixtures";

const photos = [2021, 2022, 2023].map((year) => ({
  fileName: `${year}.jpg`,
  takenAt: `${year}-01-08T10:00:00Z`,
}));

test("acceptance check 1: three years show three groups, without yesterday's photo", async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    photos: [...photos, { fileName: "yesterday.jpg", takenAt: "2024-01-07T23:30:00Z" }],
  });
  await expectYears(page, [2023, 2022, 2021]);
  await expect(getPrints(page)).toHaveCount(3);
  await expect(page.getByRole("heading", { name: "5 years ago · 2022" })).toBeVisible();
});

test("acceptance check 7: photos load in airplane mode, an offloaded one included", async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    isConnected: false,
    photos: [photos[0], photos[1], { ...photos[2], isOffloaded: true }],
  });
  for (const year of [2023, 2022, 2021]) {
    await getYearGroup(page, year).scrollIntoViewIfNeeded();
    await expectImageDecoded(getYearGroup(page, year));
  }
  await expect(getButton(page, "Try again")).toBeHidden();
});

test("memories show while the first scan is still listing the library", async ({ page, phone }) => {
  await phone.launchApp({ photos, libraryFault: "stalled-backfill" });
  await expectYears(page, [2023, 2022, 2021]);
  await expect(page.getByText("Scanning 0 of 3")).toBeVisible();
  await phone.updateSettings({ libraryFault: "none" });
  await expect(page.getByText(/^Scanning/)).toBeHidden();
});

test("a later open does not wait for a scan", async ({ page, phone }) => {
  await phone.launchApp({ photos });
  await expectYears(page, [2023, 2022, 2021]);
  await phone.updateSettings({ libraryFault: "stalled" });
  await phone.relaunchApp();
  await expectYears(page, [2023, 2022, 2021]);
});

test("a day is not reported as empty before its scan ends", async ({ page, phone }) => {
  await phone.launchApp({ libraryFault: "stalled" });
  await expect(page.getByRole("progressbar", { name: "Looking through this day" })).toBeVisible();
  await phone.updateSettings({ libraryFault: "none" });
  await expect(page.getByText("Nothing from this day yet")).toBeVisible();
});

test("Try again recovers from a failed scan", async ({ page, phone }) => {
  await phone.launchApp({ photos, libraryFault: "failing" });
  await expect(page.getByText("Couldn’t read your photos")).toBeVisible();
  await phone.updateSettings({ libraryFault: "none" });
  await getButton(page, "Try again").click();
  await expectYears(page, [2023, 2022, 2021]);
});

test("a corrupt photo gets a placeholder and the other photos show", async ({ page, phone }) => {
  await phone.launchApp({ photos: [photos[0], { ...photos[1], isCorrupt: true }] });
  await expect(getYearGroup(page, 2022)).toContainText("Can’t load this photo right now");
  await expectImageDecoded(getYearGroup(page, 2021));
});

test("a year's only photo, deleted outside the app, removes its group", async ({ page, phone }) => {
  await phone.launchApp({ photos });
  await expectYears(page, [2023, 2022, 2021]);
  await phone.sendToBackground();
  await phone.deletePhoto("2022.jpg");
  await phone.resumeApp();
  await expectYears(page, [2023, 2021]);
});

test.describe("in Tokyo on the evening of 30 September", () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.launchApp({
      timeZone: "Asia/Tokyo",
      now: "2027-09-30T23:00:00+09:00",
      photos: [
        { fileName: "september.jpg", takenAt: "2020-09-30T12:00:00+09:00" },
        { fileName: "october.jpg", takenAt: "2021-10-01T12:00:00+09:00" },
      ],
    });
    await expectYears(page, [2020]);
  });

  test("the day changes at midnight", async ({ page, phone }) => {
    await phone.advanceTime(3_600_000);
    await expectYears(page, [2021]);
  });

  test("a resume the next morning shows 1 October", async ({ page, phone }) => {
    await phone.sendToBackground();
    await phone.setTime("2027-10-01T07:30:00+09:00");
    await phone.resumeApp();
    await expect(getButton(page, "Today, 1 October 2027")).toBeVisible();
    await expectYears(page, [2021]);
  });
});
