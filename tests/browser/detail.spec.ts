import {
  dragFingers,
  expectYears,
  getButton,
  getPrints,
  getViewer,
  getYearGroup,
} from "./screens/today";
import { expect, test } from "./support/fixtures";

const photos = [
  {
    fileName: "lisbon.jpg",
    takenAt: "2023-01-08T21:30:00Z",
    latitude: 38.7139,
    longitude: -9.1334,
  },
  { fileName: "home.jpg", takenAt: "2021-01-08T10:00:00Z" },
];

async function getPrintWidth(page) {
  return (
    await getViewer(page)
      .getByRole("img", { name: /^Photo from/ })
      .boundingBox()
  ).width;
}

test.beforeEach(async ({ page, phone }) => {
  await phone.launchApp({ photos });
  await expectYears(page, [2023, 2021]);
  await getPrints(getYearGroup(page, 2023)).click();
  await expect(
    getViewer(page).getByRole("img", { name: /^Photo from 8 January 2023/ }),
  ).toBeVisible();
});

test("the viewer shows the years ago, date, time and place", async ({ page }) => {
  for (const text of ["4 years ago", "8 January 2023 · 21:30", "Lisbon, Portugal"]) {
    await expect(getViewer(page).getByText(text)).toBeVisible();
  }
});

test("a swipe moves to the next year's memory", async ({ page }) => {
  await dragFingers(page, [
    [
      { x: 340, y: 350 },
      { x: 60, y: 350 },
    ],
  ]);
  await expect(
    getViewer(page).getByRole("img", { name: /^Photo from 8 January 2021/ }),
  ).toBeInViewport({ ratio: 0.99 });
});

test("a pinch zooms the photo", async ({ page }) => {
  const initialWidth = await getPrintWidth(page);
  await dragFingers(page, [
    [
      { x: 165, y: 350 },
      { x: 40, y: 350 },
    ],
    [
      { x: 225, y: 350 },
      { x: 350, y: 350 },
    ],
  ]);
  await expect.poll(() => getPrintWidth(page)).toBeGreaterThan(initialWidth * 1.5);
});

test("a downward drag closes the viewer", async ({ page }) => {
  await dragFingers(page, [
    [
      { x: 195, y: 250 },
      { x: 195, y: 560 },
    ],
  ]);
  await expect(getViewer(page)).toBeHidden();
});

test("Undo returns to the hidden memory", async ({ page }) => {
  await getButton(page, "Hide forever").click();
  await expect(getViewer(page).getByText("6 years ago")).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(getViewer(page).getByText("4 years ago")).toBeVisible();
});

test("Undo works after the viewer has closed", async ({ page }) => {
  await getButton(page, "Hide forever").click();
  await expect(getViewer(page).getByText("6 years ago")).toBeVisible();
  await getButton(page, "Hide forever").click();
  await expect(getViewer(page)).toBeHidden();
  await getButton(page, "Undo").click();
  await expectYears(page, [2021]);
});

test("acceptance check 6: a hidden photo stays hidden after a rescan and is in the hidden list", async ({
  page,
  phone,
}) => {
  await getButton(page, "Hide forever").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await expect(getButton(page, "Undo")).toBeHidden();
  await phone.advanceTime(10_000);
  await phone.relaunchApp();
  // The new photo's group shows that the rescan has run.
  await phone.addPhotos([{ fileName: "new.jpg", takenAt: "2019-01-08T10:00:00Z" }]);
  await expectYears(page, [2021, 2019]);
  await phone.relaunchApp("/settings/hidden");
  await expect(page.getByRole("img", { name: /^Photo from 8 January 2023/ })).toBeVisible();
});

test("Unhide restores a hidden photo", async ({ page, phone }) => {
  await getButton(page, "Hide forever").click();
  await expect(getViewer(page).getByText("6 years ago")).toBeVisible();
  await phone.relaunchApp("/settings/hidden");
  await getButton(page, "Unhide").click();
  await expect(page.getByText("No hidden photos")).toBeVisible();
  await getButton(page, "Back").click();
  await expectYears(page, [2023, 2021]);
});

test("a deep link to a memory closes onto Today", async ({ page }) => {
  await page.reload();
  await expect(getViewer(page).getByText("4 years ago")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getViewer(page)).toBeHidden();
  await expectYears(page, [2023, 2021]);
});

test("the widget's link opens its memory over Today", async ({ page, phone }) => {
  const assetId = new URL(page.url()).pathname.replace("/memory/", "");
  await phone.relaunchApp(`/open?id=${assetId}&date=2027-01-08`);
  await expect(getViewer(page).getByText("4 years ago")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(page).toHaveURL(phone.getUrl("/"));
});

test("a viewer left open overnight closes on resume", async ({ page, phone }) => {
  await phone.sendToBackground();
  await phone.setTime("2027-01-09T08:00:00Z");
  await phone.resumeApp();
  await expect(page).toHaveURL(phone.getUrl("/"));
});
