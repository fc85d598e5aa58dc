import sharp from "sharp";

import { drawScene } from "../support/drawImages";
import type { TestAccount } from "../support/keepServer";
import { registerSubscriber } from "../support/keepServer";
import {
  confirmDeleteOriginal,
  fetchAsAccount,
  getCloudBadges,
  getDialogButton,
  getStatistic,
  listServerCopies,
  openKeep,
  signIn,
  signInFromToday,
} from "./screens/keep";
import {
  expectImageDecoded,
  expectYears,
  getButton,
  getPrints,
  getViewer,
  getYearGroup,
} from "./screens/today";
import { expect, test } from "./support/fixtures";

test.use({ keepBackend: "postgres" });

const PHOTO_2023 = { fileName: "a.jpg", takenAt: "2023-01-08T21:30:00-05:00", image: drawScene(1) };
const PHOTO_2021 = { fileName: "b.jpg", takenAt: "2021-01-08T10:00:00Z", image: drawScene(2) };

let account: TestAccount;

test.beforeEach(async ({ keepServer }) => {
  account = await registerSubscriber(keepServer.url);
});

async function launchWithStoredCopy({ page, phone }) {
  await phone.launchApp({ photos: [PHOTO_2023] });
  await signInFromToday(page, account);
  await expect(getCloudBadges(page)).toHaveCount(1);
}

async function launchWithLastCopy({ page, phone }) {
  await launchWithStoredCopy({ page, phone });
  await getPrints(page).click();
  await confirmDeleteOriginal(page);
  await expect(getViewer(page).getByText("Shown from your kept copy.")).toBeVisible();
}

function readThumbnail(image: Buffer) {
  return sharp(image).resize(32, 24).removeAlpha().raw().toBuffer();
}

test("acceptance check 9: a copy queued offline is stored at 1600 px on reconnecting", async ({
  page,
  phone,
  keepServer,
}) => {
  const image = await sharp(await drawScene(1))
    .resize(3200, 2400)
    .toBuffer();
  await phone.launchApp();
  await openKeep(page);
  await signIn(page, account);
  await expect(page.getByText("Up to date")).toBeVisible();
  await phone.setConnected(false);
  await phone.addPhotos([{ ...PHOTO_2023, image }]);
  await phone.relaunchApp();
  await expectYears(page, [2023]);
  await getPrints(page).click();
  await expect(page.getByText("Queued. It will be kept when you’re online.")).toBeVisible();
  await phone.relaunchApp("/keep");
  await expect(page.getByText("1 memory queued")).toBeVisible();
  expect(await listServerCopies(keepServer.url, account)).toEqual([]);

  await phone.setConnected(true);
  await expect(getStatistic(page, "1 copy kept")).toBeVisible();

  const [{ assetId }] = await listServerCopies(keepServer.url, account);
  const response = await fetchAsAccount(`${keepServer.url}/copies/${assetId}/image`, account);
  const jpeg = Buffer.from(await response.arrayBuffer());
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: "jpeg", width: 1600, height: 1200 });
  const [storedPixels, originalPixels] = await Promise.all([jpeg, image].map(readThumbnail));
  const differences = storedPixels.map((value, index) => Math.abs(value - originalPixels[index]));
  expect(Math.max(...differences)).toBeLessThan(16);
});

test("acceptance check 10: a deleted original shows from its copy with the badge, offline too", async ({
  page,
  phone,
}) => {
  await launchWithLastCopy({ page, phone });
  await phone.setConnected(false);
  await phone.relaunchApp();
  await expect(getCloudBadges(getYearGroup(page, 2023))).toBeVisible();
  await expectImageDecoded(getPrints(page));
  expect(await phone.listPhotos()).toEqual([]);
});

test("acceptance check 11: a non-subscriber is not offered Delete original", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ photos: [PHOTO_2023] });
  await getPrints(page).click();
  await expect(getButton(page, "Hide forever")).toBeVisible();
  await expect(getButton(page, "Delete original")).toHaveCount(0);
});

test("a memory can be shared offline from its copy", async ({ page, phone }) => {
  await launchWithLastCopy({ page, phone });
  await phone.setConnected(false);
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, "Share photo").click();
  const sharedImage = sharp(await (await downloadPromise).path());
  expect(await sharedImage.metadata()).toMatchObject({ width: 640, height: 480 });
});

test("after every library id changes, a hidden photo stays hidden and a kept one shows once", async ({
  page,
  phone,
  keepServer,
}) => {
  await phone.launchApp({ photos: [PHOTO_2023, PHOTO_2021] });
  await signInFromToday(page, account);
  await expect(getCloudBadges(page)).toHaveCount(2);
  await getPrints(getYearGroup(page, 2023)).click();
  await getButton(page, "Hide forever").click();
  await expect.poll(() => listServerCopies(keepServer.url, account)).toHaveLength(1);

  // The stand-in derives a library id from the file's path.
  const previousIds = (await phone.listPhotos()).map((photo) => photo.libraryId);
  await phone.sendToBackground();
  for (const [index, photo] of [PHOTO_2023, PHOTO_2021].entries()) {
    await phone.deletePhoto(photo.fileName);
    await phone.addPhotos([{ ...photo, fileName: `${index}/${photo.fileName}` }]);
  }
  await phone.relaunchApp();

  await expectYears(page, [2021]);
  await expect(getPrints(page)).toHaveCount(1);
  await expect(getCloudBadges(page)).toHaveCount(1);
  await expectImageDecoded(getPrints(page));
  await expectYears(page, [2021]);
  for (const { libraryId } of await phone.listPhotos())
    expect(previousIds).not.toContain(libraryId);
});

test("a new phone gets each copy on its day, without duplicating an original", async ({
  page,
  phone,
  context,
  createPhone,
  keepServer,
}) => {
  await phone.launchApp({ photos: [PHOTO_2023, PHOTO_2021] });
  await signInFromToday(page, account);
  await expect(getCloudBadges(page)).toHaveCount(2);

  const newPage = await context.newPage();
  await (await createPhone(newPage)).launchApp({ photos: [PHOTO_2021], timeZone: "Asia/Tokyo" });
  await expectYears(newPage, [2021]);
  await signInFromToday(newPage, account);

  await expectYears(newPage, [2023, 2021]);
  await expect(getPrints(newPage)).toHaveCount(2);
  await expect(getCloudBadges(newPage)).toHaveCount(2);
  await expectImageDecoded(getYearGroup(newPage, 2023));
  expect(await listServerCopies(keepServer.url, account)).toHaveLength(2);
});

test("a 401 asks for sign-in without blocking Today or losing the queue", async ({
  page,
  phone,
  keepServer,
}) => {
  await launchWithStoredCopy({ page, phone });
  keepServer.setFaults({ failure: "unauthorized", method: "PUT", requestCount: 1 });
  await phone.addPhotos([PHOTO_2021]);
  await expectYears(page, [2023, 2021]);
  await getButton(page, "Keep: Sign in").click();
  await expect(page.getByText("1 memory queued")).toBeVisible();
  await signIn(page, account);
  await expect(getStatistic(page, "2 copies kept")).toBeVisible();
});

test("Retry stores a copy whose reply was lost", async ({ page, phone, keepServer }) => {
  keepServer.setFaults({ failure: "lost-reply", method: "PUT", requestCount: 1 });
  await phone.launchApp({ photos: [PHOTO_2023] });
  await expectImageDecoded(getPrints(page));
  await openKeep(page);
  await signIn(page, account);
  await getButton(page, "Retry").click();
  await expect(getStatistic(page, "1 copy kept")).toBeVisible();
});

test("deleting the account first offers to save the memories that exist only as copies", async ({
  page,
  phone,
  keepServer,
}) => {
  await launchWithLastCopy({ page, phone });
  await phone.relaunchApp("/keep");
  await getButton(page, "Delete account").click();
  await expect(page.getByText("1 memory exists only as a copy")).toBeVisible();
  await getDialogButton(page, "Delete your account?", "Save copies to Photos").click();
  await expect(page.getByText("Saved 1 copy to Photos")).toBeVisible();
  expect(await phone.listPhotos()).toMatchObject([{ createdAt: Date.parse(PHOTO_2023.takenAt) }]);

  await getButton(page, "Delete account").click();
  await expect(page.getByText("No memory exists only as a copy")).toBeVisible();
  await getDialogButton(page, "Delete your account?", "Delete account and copies").click();
  await expect(getButton(page, "Subscribe")).toBeVisible();
  expect((await fetchAsAccount(`${keepServer.url}/copies`, account)).status).toBe(401);
  await phone.relaunchApp();
  await expectYears(page, [2023]);
});
