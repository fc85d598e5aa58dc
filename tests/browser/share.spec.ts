import type { Page } from "@playwright/test";
import sharp from "sharp";

import { SHARE_DIRECTORY, SHARE_FILE_RETENTION_MS } from "../../src/share/shareFiles";
import { drawScene } from "../support/drawImages";
import { downloadSharedFile } from "./screens/share";
import { getButton, getPrints } from "./screens/today";
import { expectNoAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import type { TestPhone, TestPhoto } from "./support/testPhone";

const MARKER_SIZE = 120;
const MAGENTA = [255, 0, 255];
const CYAN = [0, 255, 255];

/** Draws a magenta square in the top left corner, and a cyan one in the bottom right. */
async function drawMarkedScene(width: number, height: number) {
  const createMarker = (background: string) => ({
    create: { width: MARKER_SIZE, height: MARKER_SIZE, channels: 3 as const, background },
  });
  return sharp(await drawScene(1))
    .resize(width, height)
    .composite([
      { input: createMarker("magenta"), gravity: "northwest" },
      { input: createMarker("cyan"), gravity: "southeast" },
    ])
    .toBuffer();
}

/** Returns the bounding box of the pixels that are close to `color`. */
async function findMarker(filePath: string, color: number[]) {
  const { data, info } = await sharp(filePath).raw().toBuffer({ resolveWithObject: true });
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = 0; y < info.height; y += 1) {
    for (let x = 0; x < info.width; x += 1) {
      const offset = (y * info.width + x) * info.channels;
      if (color.some((value, channel) => Math.abs(data[offset + channel] - value) > 60)) continue;
      box.left = Math.min(box.left, x);
      box.top = Math.min(box.top, y);
      box.right = Math.max(box.right, x + 1);
      box.bottom = Math.max(box.bottom, y + 1);
    }
  }
  return box;
}

async function readBrightness(filePath: string, left: number, top: number) {
  const [brightness] = await sharp(filePath)
    .extract({ left, top, width: 1, height: 1 })
    .greyscale()
    .raw()
    .toBuffer();
  return brightness;
}

async function readMetadata(filePath: string) {
  const { format, width, height, exif, xmp, iptc } = await sharp(filePath).metadata();
  return { format, width, height, exif, xmp, iptc };
}

async function openMemory(page: Page, phone: TestPhone, overrides: Partial<TestPhoto> = {}) {
  const photo = {
    fileName: "lisbon.jpg",
    takenAt: "2021-01-08T10:00:00Z",
    latitude: 38.7,
    longitude: -9.1,
    ...overrides,
  };
  await phone.launchApp({ photos: [photo], isConnected: !photo.isOffloaded });
  await getPrints(page).click();
}

async function shareFramed(page: Page) {
  await getButton(page, "Share framed").click();
  return downloadSharedFile(page, "Share");
}

test("the bare photo is an upright full-size JPEG without metadata", async ({ page, phone }) => {
  await openMemory(page, phone, { image: drawMarkedScene(1600, 1200), orientation: 6 });
  const filePath = await downloadSharedFile(page, "Share photo");
  expect(await readMetadata(filePath)).toEqual({ format: "jpeg", width: 1200, height: 1600 });
  expect(await findMarker(filePath, MAGENTA)).toMatchObject({ top: 0, right: 1200 });
});

for (const { shape, width, height, deviceScaleFactor } of [
  { shape: "portrait", width: 1200, height: 1600, deviceScaleFactor: 1 },
  { shape: "landscape", width: 1800, height: 1200, deviceScaleFactor: 2 },
  { shape: "square", width: 1400, height: 1400, deviceScaleFactor: 2.625 },
  { shape: "panorama", width: 3600, height: 800, deviceScaleFactor: 3 },
]) {
  test.describe(`at pixel density ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test(`a framed ${shape} is whole and in proportion, without metadata`, async ({
      page,
      phone,
    }) => {
      await openMemory(page, phone, { image: drawMarkedScene(width, height) });
      const filePath = await shareFramed(page);
      expect(await readMetadata(filePath)).toEqual({ format: "jpeg", width: 1080, height: 1920 });

      const markers = [await findMarker(filePath, MAGENTA), await findMarker(filePath, CYAN)];
      const scale = (markers[1].right - markers[0].left) / width;
      // A precision of -1 allows 5 pixels, for JPEG's chroma subsampling.
      expect(markers[1].bottom - markers[0].top).toBeCloseTo(height * scale, -1);
      for (const { left, top, right, bottom } of markers) {
        expect(right - left).toBeCloseTo(MARKER_SIZE * scale, -1);
        expect(bottom - top).toBeCloseTo(MARKER_SIZE * scale, -1);
      }
    });

    test("the paper is white, with a sharp edge", async ({ page, phone }) => {
      await page.emulateMedia({ colorScheme: "dark" });
      await openMemory(page, phone);
      const middleRow = await sharp(await shareFramed(page))
        .extract({ left: 0, top: 960, width: 1080, height: 1 })
        .greyscale()
        .raw()
        .toBuffer();

      const backgroundEnd = middleRow.findIndex((brightness) => brightness > 80);
      const paperStart = middleRow.findIndex((brightness) => brightness > 240);
      expect([0, 1, 2]).toContain(paperStart - backgroundEnd);
    });
  });
}

test.describe("at a fractional pixel density", () => {
  test.use({ deviceScaleFactor: 2.625, colorScheme: "dark" });

  test("the background reaches the last pixel", async ({ page, phone }) => {
    await openMemory(page, phone);
    expect(await readBrightness(await shareFramed(page), 1079, 1919)).toBeLessThan(80);
  });
});

test("the preview's caption is the year", async ({ page, phone }) => {
  await openMemory(page, phone);
  await getButton(page, "Share framed").click();
  await expect(page.getByRole("img", { name: "Framed photo from 2021" })).toContainText("2021");
});

test("choosing the dark background changes the next shared file", async ({ page, phone }) => {
  await openMemory(page, phone);
  expect(await readBrightness(await shareFramed(page), 10, 10)).toBeGreaterThan(230);
  await page.getByRole("radio", { name: "Dark background" }).click();
  expect(await readBrightness(await downloadSharedFile(page, "Share"), 10, 10)).toBeLessThan(80);
});

test("a shared file is deleted later", async ({ page, phone }) => {
  const listShareFiles = () =>
    page.evaluate(
      (directory) => window.simulatedPhone.ports.fileStorage.listFiles(directory),
      SHARE_DIRECTORY,
    );
  await openMemory(page, phone);
  await downloadSharedFile(page, "Share photo");
  expect(await listShareFiles()).toHaveLength(1);

  // The stand-in's modification times follow the real clock.
  await phone.sendToBackground();
  await phone.setTime(Date.now() + SHARE_FILE_RETENTION_MS);
  await phone.resumeApp();

  await expect.poll(listShareFiles).toEqual([]);
});

test.describe("offline, with an offloaded original", () => {
  test.beforeEach(({ page, phone }) => openMemory(page, phone, { isOffloaded: true }));

  test("Share photo says so", async ({ page }) => {
    await getButton(page, "Share photo").click();
    await expect(page.getByText("You’re offline")).toBeVisible();
  });

  test("Share framed says so, and recovers after reconnecting", async ({ page, phone }) => {
    await getButton(page, "Share framed").click();
    await expect(page.getByText("You’re offline")).toBeVisible();
    await phone.setConnected(true);
    await getButton(page, "Try again").click();
    await expect(getButton(page, "Share")).toBeEnabled();
  });
});

test("a link to an unknown photo explains that it is missing", async ({ page, phone }) => {
  await phone.launchApp({ path: "/share/unknown" });
  await expect(page.getByText("This photo isn’t here")).toBeVisible();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the share sheet is accessible in ${colorScheme} mode`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await openMemory(page, phone);
    await getButton(page, "Share framed").click();
    await expect(getButton(page, "Share")).toBeEnabled();
    await expectNoAccessibilityViolations(page);
  });
}
