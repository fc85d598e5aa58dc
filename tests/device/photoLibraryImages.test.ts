import { existsSync } from "node:fs";

import sharp from "sharp";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { createPhotoLibrary } from "../../device/photoLibrary";
import { MAX_PREVIEW_COUNT_PER_SIZE } from "../../device/photos/previewCache";
import { File, removeFileSystem, resetFileSystem, toLocalPath } from "./doubles/expoFileSystem";
import { localPhotosModule } from "./doubles/localPhotos";
import { PHONE_OSES, setPhone } from "./doubles/phone";
import type { SystemPhoto } from "./doubles/systemLibrary";
import {
  addSystemPhoto,
  removeSystemPhoto,
  resetSystemLibrary,
  systemLibrary,
} from "./doubles/systemLibrary";
import { writeSolidImage } from "./solidImages";

vi.mock("react-native", () => import("./doubles/reactNative"));
vi.mock("expo-file-system", () => import("./doubles/expoFileSystem"));
vi.mock("expo-media-library", () => import("./doubles/expoMediaLibrary"));
vi.mock("expo-media-library/legacy", () => import("./doubles/expoMediaLibraryLegacy"));
vi.mock("../../modules/local-photos", () => import("./doubles/localPhotos"));

beforeEach(resetFileSystem);
beforeEach(resetSystemLibrary);
afterAll(removeFileSystem);

const EXIF = { DateTimeOriginal: "2021:07:04 20:30:01", OffsetTimeOriginal: "+02:00" };
const PARIS = { latitude: 48.85, longitude: 2.35 };

async function addPhotoWithImage(fields: Partial<SystemPhoto> = {}) {
  const imageUri = await writeSolidImage({ width: 1200, height: 900 });
  return addSystemPhoto({ imagePath: toLocalPath(imageUri), ...fields });
}

async function readWidth(uri: string) {
  return (await sharp(toLocalPath(uri)).metadata()).width;
}

describe.each(PHONE_OSES)("reading a photo on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("metadata has the EXIF time and numeric coordinates", async () => {
    const { id } = addSystemPhoto({ exif: EXIF, location: PARIS });
    expect(await createPhotoLibrary().readMetadata(id)).toEqual({
      exifDateTime: "2021:07:04 20:30:01",
      exifOffset: os === "ios" ? "+02:00" : null,
      ...PARIS,
    });
  });

  test("absent metadata is null", async () => {
    const metadata = await createPhotoLibrary().readMetadata(addSystemPhoto().id);
    expect(Object.values(metadata)).toEqual([null, null, null, null]);
  });

  test("an edit changes the preview URI, which image caches use as their key", async () => {
    const photo = await addPhotoWithImage();
    const library = createPhotoLibrary();
    const previousUri = await library.getPreviewUri(photo.id, 900);
    photo.modifiedAt += 1000;
    expect(await library.getPreviewUri(photo.id, 900)).not.toBe(previousUri);
  });

  test("a deleted photo has no preview", async () => {
    const { id } = await addPhotoWithImage();
    const library = createPhotoLibrary();
    await library.getPreviewUri(id, 900);
    removeSystemPhoto(id);
    await expect(library.getPreviewUri(id, 900)).rejects.toThrow(/not found/);
  });
});

test("without the Android media location permission, metadata has a date and no place", async () => {
  setPhone("android");
  systemLibrary.hasMediaLocationPermission = false;
  const { id } = addSystemPhoto({ exif: EXIF, location: PARIS });
  expect(await createPhotoLibrary().readMetadata(id)).toMatchObject({
    exifDateTime: EXIF.DateTimeOriginal,
    latitude: null,
  });
});

describe("an offloaded iCloud photo", () => {
  beforeEach(() => setPhone("ios"));

  async function scanPhoto(libraryId: string) {
    const library = createPhotoLibrary();
    await library.getPhoto(libraryId);
    await library.readMetadata(libraryId);
    await library.getPreviewUri(libraryId, 900);
  }

  test("is scanned without a download", async () => {
    await scanPhoto((await addPhotoWithImage({ localLongEdge: 480 })).id);
    expect(systemLibrary.downloadCount).toBe(0);
  });

  test("is scanned without a copy of its Live Photo video", async () => {
    await scanPhoto((await addPhotoWithImage({ localLongEdge: 480, isLivePhoto: true })).id);
    expect(systemLibrary.leakedVideoCount).toBe(0);
  });

  test("still has its location", async () => {
    const { id } = addSystemPhoto({ localLongEdge: 480, location: PARIS });
    expect(await createPhotoLibrary().readMetadata(id)).toMatchObject(PARIS);
  });

  test.each([480, 120])("is previewed offline from its %i px derivative", async (localLongEdge) => {
    systemLibrary.isOnline = false;
    const { id } = await addPhotoWithImage({ localLongEdge });
    expect(await readWidth(await createPhotoLibrary().getPreviewUri(id, 900))).toBe(localLongEdge);
  });

  test("has no preview without a local derivative", async () => {
    const { id } = await addPhotoWithImage({ localLongEdge: 0 });
    await expect(createPhotoLibrary().getPreviewUri(id, 900)).rejects.toThrow(/no local preview/);
  });

  test("gets a full-size preview after its original is downloaded", async () => {
    const { id } = await addPhotoWithImage({ localLongEdge: 480 });
    const library = createPhotoLibrary();
    await library.getPreviewUri(id, 900);
    await library.getFullImageUri(id);
    expect(await readWidth(await library.getPreviewUri(id, 900))).toBe(900);
  });

  test("has no full image while offline", async () => {
    systemLibrary.isOnline = false;
    const { id } = addSystemPhoto({ localLongEdge: 480 });
    await expect(createPhotoLibrary().getFullImageUri(id)).rejects.toThrow(/Missing content/);
  });
});

describe("iOS preview files", () => {
  beforeEach(() => setPhone("ios"));

  async function loadPreviews(library: ReturnType<typeof createPhotoLibrary>, photoCount: number) {
    const imagePath = toLocalPath(await writeSolidImage({ width: 16, height: 16 }));
    const uris = [];
    for (let index = 0; index < photoCount; index += 1) {
      uris.push(await library.getPreviewUri(addSystemPhoto({ imagePath }).id, 16));
    }
    return uris;
  }

  test("a second request reuses the file", async () => {
    const { id } = await addPhotoWithImage();
    const library = createPhotoLibrary();
    await library.getPreviewUri(id, 900);
    const writePreview = vi.spyOn(localPhotosModule, "writePreview");
    await library.getPreviewUri(id, 900);
    expect(writePreview).not.toHaveBeenCalled();
  });

  test("only the most recently used files of a size remain", async () => {
    const uris = await loadPreviews(createPhotoLibrary(), MAX_PREVIEW_COUNT_PER_SIZE + 20);
    expect(uris.filter((uri) => existsSync(toLocalPath(uri)))).toEqual(uris.slice(20));
  });

  test("previews of one size do not evict another size", async () => {
    const library = createPhotoLibrary();
    const displayedUri = await library.getPreviewUri((await addPhotoWithImage()).id, 900);
    await loadPreviews(library, MAX_PREVIEW_COUNT_PER_SIZE + 1);
    expect(existsSync(toLocalPath(displayedUri))).toBe(true);
  });

  test("the files of the previous launch are deleted", async () => {
    const [previousUri] = await loadPreviews(createPhotoLibrary(), 1);
    await loadPreviews(createPhotoLibrary(), 1);
    expect(existsSync(toLocalPath(previousUri))).toBe(false);
  });

  test("a preview is written again after the system purges the cache", async () => {
    const { id } = await addPhotoWithImage();
    const library = createPhotoLibrary();
    new File(await library.getPreviewUri(id, 900)).parentDirectory.delete();
    expect(await readWidth(await library.getPreviewUri(id, 900))).toBe(900);
  });
});
