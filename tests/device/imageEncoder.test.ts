import { readFileSync } from "node:fs";

import sharp from "sharp";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { getStorageUri } from "../../device/fileStorage";
import { createImageEncoder } from "../../device/imageEncoder";
import { createAndroidPhotoReader } from "../../device/photos/androidPhotoReader";
import type { JpegRequest } from "../../src/ports/imageEncoder";
import { bitmaps, resetBitmaps } from "./doubles/bitmaps";
import {
  Directory,
  Paths,
  removeFileSystem,
  resetFileSystem,
  toLocalPath,
} from "./doubles/expoFileSystem";
import { PHONE_OSES, setPhone } from "./doubles/phone";
import { addSystemPhoto, resetSystemLibrary } from "./doubles/systemLibrary";
import { writeSolidImage } from "./solidImages";

vi.mock("react-native", () => import("./doubles/reactNative"));
vi.mock("react-native-nitro-image", () => import("./doubles/nitroImage"));
vi.mock("expo-file-system", () => import("./doubles/expoFileSystem"));
vi.mock("expo-image", () => import("./doubles/expoImage"));
vi.mock("expo-image-manipulator", () => import("./doubles/expoImageManipulator"));
vi.mock("expo-media-library", () => import("./doubles/expoMediaLibrary"));
vi.mock("expo-media-library/legacy", () => import("./doubles/expoMediaLibraryLegacy"));

beforeEach(resetFileSystem);
beforeEach(resetSystemLibrary);
beforeEach(resetBitmaps);
afterAll(removeFileSystem);

const DESTINATION_PATH = "documents/copies/output.jpg";

function encodeJpeg(request: Partial<JpegRequest> & { sourceUri: string }) {
  const defaults = { maxLongEdge: 160, quality: 0.85, destinationPath: DESTINATION_PATH } as const;
  return createImageEncoder().encodeJpeg({ ...defaults, ...request });
}

function openOutput() {
  return sharp(readFileSync(toLocalPath(getStorageUri(DESTINATION_PATH))));
}

async function readDominantChannel(left: number, top: number) {
  const pixel = await openOutput().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return ["red", "green", "blue"][pixel.indexOf(Math.max(...pixel))];
}

function writeOverlay(color: string) {
  return writeSolidImage({ width: 20, height: 20, color, fileName: "overlay.png" });
}

describe.each(PHONE_OSES)("encodeJpeg on %s", (os) => {
  beforeEach(() => setPhone(os));

  test.each([
    ["scales a large image down", { width: 400, height: 300 }, { width: 160, height: 120 }],
    ["does not scale a small image up", { width: 40, height: 30 }, { width: 40, height: 30 }],
    ["keeps a row of a thin panorama", { width: 900, height: 2 }, { width: 160, height: 1 }],
    ["rotates upright", { width: 400, height: 300, orientation: 6 }, { width: 120, height: 160 }],
  ])("%s", async (_description, source, expectedSize) => {
    expect(await encodeJpeg({ sourceUri: await writeSolidImage(source) })).toEqual(expectedSize);
    expect(await openOutput().metadata()).toMatchObject({ format: "jpeg", ...expectedSize });
  });

  test("removes EXIF from an image that needs no scaling", async () => {
    await encodeJpeg({ sourceUri: await writeSolidImage({ width: 40, height: 30 }) });
    expect((await openOutput().metadata()).exif).toBeUndefined();
  });

  test("encodes the current content of a reused path", async () => {
    const spec = { width: 40, height: 30, fileName: "reused.jpg" };
    await encodeJpeg({ sourceUri: await writeSolidImage({ ...spec, color: "#FF0000" }) });
    await encodeJpeg({ sourceUri: await writeSolidImage({ ...spec, color: "#0000FF" }) });
    expect(await readDominantChannel(0, 0)).toBe("blue");
  });

  test("scales an overlay to the whole upright photo", async () => {
    const sourceUri = await writeSolidImage({ width: 400, height: 300, orientation: 6 });
    await encodeJpeg({ sourceUri, overlayUri: await writeOverlay("#0000FF") });
    expect(await readDominantChannel(119, 159)).toBe("blue");
  });

  test("shows the photo through a transparent overlay", async () => {
    const sourceUri = await writeSolidImage({ width: 100, height: 100, color: "#00FF00" });
    await encodeJpeg({ sourceUri, overlayUri: await writeOverlay("#0000FF20") });
    expect(await readDominantChannel(50, 50)).toBe("green");
  });

  test("draws an overlay only inside overlayRect", async () => {
    await encodeJpeg({
      sourceUri: await writeSolidImage({ width: 100, height: 100 }),
      overlayUri: await writeOverlay("#0000FF"),
      overlayRect: { left: 0.2, top: 0.2, width: 0.4, height: 0.4 },
    });
    const diagonal = [15, 25, 55, 65].map((offset) => readDominantChannel(offset, offset));
    expect(await Promise.all(diagonal)).toEqual(["red", "blue", "blue", "red"]);
  });

  test("leaves no bitmap or temporary file", async () => {
    const sourceUri = await writeSolidImage({ width: 400, height: 300 });
    await encodeJpeg({ sourceUri });
    await encodeJpeg({ sourceUri, overlayUri: await writeOverlay("#0000FF") });
    expect(bitmaps.liveCount).toBe(0);
    expect(new Directory(Paths.cache, "ImageManipulator").list()).toEqual([]);
  });

  test("leaves no bitmap or temporary file after an unreadable overlay", async () => {
    const sourceUri = await writeSolidImage({ width: 400, height: 300 });
    await expect(encodeJpeg({ sourceUri, overlayUri: `${sourceUri}.missing` })).rejects.toThrow();
    expect(bitmaps.liveCount).toBe(0);
    expect(new Directory(Paths.cache, "ImageManipulator").list()).toEqual([]);
  });
});

describe("encodeJpeg of an Android library photo", () => {
  beforeEach(() => setPhone("android"));

  async function encodeLibraryPhoto(libraryId: string) {
    return encodeJpeg({ sourceUri: await createAndroidPhotoReader().getFullImageUri(libraryId) });
  }

  test("does not decode it at full size", async () => {
    const imageUri = await writeSolidImage({ width: 2000, height: 1500 });
    await encodeLibraryPhoto(addSystemPhoto({ imagePath: toLocalPath(imageUri) }).id);
    expect(bitmaps.maxDecodedLongEdge).toBe(200);
  });

  test("encodes an edit that preserved the modification time", async () => {
    const spec = { width: 40, height: 30, fileName: "edited.jpg" };
    const photo = addSystemPhoto({ imagePath: toLocalPath(await writeSolidImage(spec)) });
    await encodeLibraryPhoto(photo.id);
    await writeSolidImage({ ...spec, color: "#0000FF" });
    await encodeLibraryPhoto(photo.id);
    expect(await readDominantChannel(0, 0)).toBe("blue");
  });

  test("accepts a GIF", async () => {
    const imageUri = await writeSolidImage({ width: 40, height: 30, fileName: "animation.gif" });
    const { id } = addSystemPhoto({ imagePath: toLocalPath(imageUri) });
    expect(await encodeLibraryPhoto(id)).toEqual({ width: 40, height: 30 });
  });
});
