import { fileURLToPath } from "node:url";

import sharp from "sharp";
import { describe, expect, onTestFinished, test } from "vitest";

import type { PhotoInput } from "../../dev/standIns/photoRecord";
import {
  deleteExpiredShareFiles,
  SHARE_DIRECTORY,
  SHARE_FILE_RETENTION_MS,
  startShareCleanup,
} from "../../src/share/shareFiles";
import { describeShareError, prepareCanvasPhoto, sharePhoto } from "../../src/share/shareMemory";
import { writePhotoFile } from "../support/photoFiles";
import { createScriptedApp } from "../support/scriptedApp";

const METADATA = {
  fileName: "Ana at home.jpg",
  takenAt: "2021-12-31T23:30:00-05:00",
  latitude: 40.7,
  longitude: -74,
};

/** The photo is stored as 600 × 400 pixels, with an orientation that makes it a portrait. */
async function createShareApp(overrides: Partial<PhotoInput> = {}) {
  const app = await createScriptedApp({ now: "2027-12-31T09:00:00Z" });
  const image = sharp({ create: { width: 600, height: 400, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  const uri = await writePhotoFile(app.ports.storageDirectory, {
    ...METADATA,
    image,
    orientation: 6,
  });
  app.library.addPhoto({ ...METADATA, uri, ...overrides });
  await app.runFullScan();
  const [{ asset }] = await app.listMemories();
  // Modification times of files are real, so the clock must be too.
  app.ports.clock.setTime(Date.now());
  return { ...app, asset, listShareFiles: () => app.ports.fileStorage.listFiles(SHARE_DIRECTORY) };
}

describe("the bare photo", () => {
  async function shareAndDecode() {
    const { services, ports, asset } = await createShareApp();
    await sharePhoto(services, asset);
    const [{ uri, fileName }] = ports.sharing.listSharedJpegs();
    return { fileName, metadata: await sharp(fileURLToPath(uri)).metadata() };
  }

  test("is an upright JPEG at full size", async () => {
    const { metadata } = await shareAndDecode();
    expect(metadata).toMatchObject({ format: "jpeg", width: 400, height: 600 });
  });

  test("has no EXIF, XMP or IPTC", async () => {
    const { exif, xmp, iptc } = (await shareAndDecode()).metadata;
    expect({ exif, xmp, iptc }).toEqual({});
  });

  test("does not reveal the original's name", async () => {
    expect((await shareAndDecode()).fileName).toMatch(/^Perennial-2021-\d{8}\.jpg$/);
  });
});

describe("the photo on the canvas", () => {
  test("has the size of its pixels if the library reports none", async () => {
    const { services, asset } = await createShareApp({ width: 0, height: 0 });
    expect(await prepareCanvasPhoto(services, asset)).toMatchObject({ width: 400, height: 600 });
  });

  test("has the year where it was taken, not the UTC year", async () => {
    const { services, asset } = await createShareApp();
    expect((await prepareCanvasPhoto(services, asset)).year).toBe(2021);
  });
});

describe("without a connection", () => {
  test("a local photo is shared", async () => {
    const { services, ports, asset } = await createShareApp();
    ports.network.setConnected(false);
    await sharePhoto(services, asset);
    expect(ports.sharing.listSharedJpegs()).toHaveLength(1);
  });

  test("an offloaded photo gets a message that says so", async () => {
    const { services, ports, asset } = await createShareApp({ isOffloaded: true });
    ports.network.setConnected(false);
    expect(await sharePhoto(services, asset).catch(describeShareError)).toContain("You’re offline");
  });
});

test("a deleted photo is not reported as an offline one", async () => {
  const { services, library, getLibraryId, asset } = await createShareApp();
  library.removePhoto(getLibraryId(asset.fileName));
  expect(await sharePhoto(services, asset).catch(describeShareError)).toContain(
    "couldn’t be prepared",
  );
});

describe("a shared file", () => {
  test("is kept while the receiving app can still read it", async () => {
    const { services, ports, asset, listShareFiles } = await createShareApp();
    await sharePhoto(services, asset);
    await deleteExpiredShareFiles(ports);
    expect(await listShareFiles()).toHaveLength(1);
  });

  test("is deleted while the app stays open", async () => {
    const { services, ports, asset, listShareFiles } = await createShareApp();
    onTestFinished(startShareCleanup(services));
    await sharePhoto(services, asset);

    ports.clock.advanceTime(2 * SHARE_FILE_RETENTION_MS);

    await expect.poll(listShareFiles, { timeout: 30_000 }).toEqual([]);
  });

  test("is deleted at the next launch if the app was killed", async () => {
    const { services, ports, asset, listShareFiles } = await createShareApp();
    await sharePhoto(services, asset);
    ports.clock.advanceTime(2 * SHARE_FILE_RETENTION_MS);

    onTestFinished(startShareCleanup(services));

    await expect.poll(listShareFiles, { timeout: 30_000 }).toEqual([]);
  });
});
