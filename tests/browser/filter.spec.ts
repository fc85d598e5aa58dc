import { drawBurst, drawPortrait, drawReceipt } from "../support/drawImages";
import {
  dragFingers,
  expectYears,
  getButton,
  getPrints,
  leaveFilterSettings,
  listLabelsInScreenOrder,
  openFilterSettings,
  selectStrictness,
} from "./screens/today";
import { expect, test } from "./support/fixtures";

const SCENE = { fileName: "scene.jpg", takenAt: "2023-01-08T09:00:00Z" };
const SCREENSHOT = { fileName: "IMG_2.jpg", takenAt: "2022-01-08T10:00:00Z", isScreenshot: true };

const createReceipt = () => ({
  fileName: "receipt.jpg",
  takenAt: "2021-01-08T10:00:00Z",
  image: drawReceipt(1),
});

async function createBurst(frameCount: number) {
  const frames = await drawBurst(1, frameCount);
  return frames.map((image, index) => ({
    fileName: `IMG_${index}.jpg`,
    takenAt: `2020-01-08T10:00:0${Math.floor(index / 4)}Z`,
    image,
  }));
}

test("acceptance check 2: a screenshot is not shown at any strictness", async ({ page, phone }) => {
  await phone.launchApp({ photos: [SCENE, SCREENSHOT] });
  for (const strictness of ["Relaxed", "Balanced", "Strict"]) {
    await selectStrictness(page, strictness);
    await expect(getButton(page, "1 left out")).toBeVisible();
    await expectYears(page, [2023]);
  }
});

test("acceptance check 3: a burst of 8 frames shows one frame", async ({ page, phone }) => {
  await phone.launchApp({ photos: await createBurst(8) });
  await expect(getButton(page, "7 left out")).toBeVisible();
  await expect(getPrints(page)).toHaveCount(1);
});

test("acceptance check 4: a receipt with docScore 0.75 shows under Relaxed and not under Balanced", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ photos: [SCENE, createReceipt()] });
  await expect(getButton(page, "1 left out")).toBeVisible();
  await page.evaluate(async () => {
    const connection = await window.simulatedPhone.ports.openSqlConnection();
    await connection.runStatement(
      "UPDATE assets SET doc_score = 0.75, screen_score = 0 WHERE file_name = 'receipt.jpg'",
    );
  });
  await selectStrictness(page, "Relaxed");
  await expectYears(page, [2023, 2021]);
  await selectStrictness(page, "Balanced");
  await expectYears(page, [2023]);
});

test("acceptance check 5: the photo with a face comes first in its year", async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    photos: [
      SCENE,
      { fileName: "face.jpg", takenAt: "2023-01-08T18:00:00Z", image: drawPortrait(1) },
    ],
  });
  await expect
    .poll(() => listLabelsInScreenOrder(getPrints(page)))
    .toEqual(["Photo from 8 January 2023, 18:00", "Photo from 8 January 2023, 09:00"]);
});

test("turning off Collapse bursts shows every frame", async ({ page, phone }) => {
  await phone.launchApp({ photos: await createBurst(2) });
  await expect(getButton(page, "1 left out")).toBeVisible();
  await openFilterSettings(page);
  await page.getByRole("switch", { name: "Collapse bursts" }).click();
  await leaveFilterSettings(page);
  await expect(getPrints(page)).toHaveCount(2);
});

test("a strictness that the slider was dragged to persists", async ({ page, phone }) => {
  await phone.launchApp({ path: "/settings/filter" });
  const { y } = await page.getByRole("radiogroup", { name: "Strictness" }).boundingBox();
  await dragFingers(page, [
    [
      { x: 195, y: y + 20 },
      { x: 330, y: y + 20 },
    ],
  ]);
  await expect(page.getByRole("radio", { name: "Strict" })).toBeChecked();
  await phone.relaunchApp("/settings/filter");
  await expect(page.getByRole("radio", { name: "Strict" })).toBeChecked();
});

test("Left out shows a receipt with its reason and only counts a screenshot", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ photos: [createReceipt(), SCREENSHOT] });
  await getButton(page, "2 left out").click();
  await expect(page.getByText("Looks like a receipt or document")).toBeVisible();
  await expect(page.getByText("1 screenshot left out.")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Photo from/ })).toHaveCount(1);
});

test("This is a memory restores a photo permanently", async ({ page, phone }) => {
  await phone.launchApp({ photos: [createReceipt()] });
  await getButton(page, "1 left out").click();
  await getButton(page, "This is a memory").click();
  await expect(page.getByText("No photos to review")).toBeVisible();
  await phone.relaunchApp();
  await expectYears(page, [2021]);
});
