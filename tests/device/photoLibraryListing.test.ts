import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { createPhotoLibrary } from "../../device/photoLibrary";
import { removeFileSystem, resetFileSystem } from "./doubles/expoFileSystem";
import { PHONE_OSES, setPhone } from "./doubles/phone";
import {
  addSystemPhoto,
  removeSystemPhoto,
  resetSystemLibrary,
  systemLibrary,
} from "./doubles/systemLibrary";

vi.mock("react-native", () => import("./doubles/reactNative"));
vi.mock("expo-file-system", () => import("./doubles/expoFileSystem"));
vi.mock("expo-media-library", () => import("./doubles/expoMediaLibrary"));
vi.mock("expo-media-library/legacy", () => import("./doubles/expoMediaLibraryLegacy"));
vi.mock("../../modules/local-photos", () => import("./doubles/localPhotos"));

beforeEach(resetFileSystem);
beforeEach(resetSystemLibrary);
afterAll(removeFileSystem);

const START_MS = Date.UTC(2021, 6, 4);
const END_MS = Date.UTC(2021, 6, 5);

function addSystemPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, () => addSystemPhoto());
}

async function listFirstPage() {
  return (await createPhotoLibrary().listPhotoPage(null, 100)).photos;
}

async function getRevision() {
  return (await createPhotoLibrary().getSummary()).revision;
}

describe.each(PHONE_OSES)("listing on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("a range includes its start and excludes its end", async () => {
    for (const createdAt of [START_MS - 0.5, START_MS, END_MS - 1, END_MS]) {
      addSystemPhoto({ createdAt });
    }
    const photos = await createPhotoLibrary().listPhotosInRange(START_MS, END_MS);
    expect(photos.map((photo) => photo.createdAt)).toEqual([END_MS - 1, START_MS]);
  });

  test("a range is not limited to one page", async () => {
    addSystemPhotos(2500);
    const photos = await createPhotoLibrary().listPhotosInRange(START_MS, END_MS);
    expect(new Set(photos.map((photo) => photo.libraryId)).size).toBe(2500);
  });

  test("consecutive pages contain each photo once", async () => {
    const expectedIds = addSystemPhotos(4).map(({ id }) => id);
    const library = createPhotoLibrary();
    const firstPage = await library.listPhotoPage(null, 2);
    const lastPage = await library.listPhotoPage(firstPage.nextCursor, 2);
    const listedIds = [...firstPage.photos, ...lastPage.photos].map((photo) => photo.libraryId);
    expect(listedIds.sort()).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  test("an undated photo is listed", async () => {
    addSystemPhoto({ createdAt: null });
    expect(await listFirstPage()).toMatchObject([{ createdAt: os === "ios" ? null : 0 }]);
  });

  test("a video is not listed", async () => {
    addSystemPhoto({ mediaType: "video" });
    expect(await listFirstPage()).toEqual([]);
  });

  test("a rotated photo has its upright size", async () => {
    addSystemPhoto({ width: 4000, height: 3000, rotationDegrees: 90 });
    expect(await listFirstPage()).toMatchObject([{ width: 3000, height: 4000 }]);
  });

  test("an undecodable photo has the size 0", async () => {
    addSystemPhoto({ width: 0, height: 0 });
    expect(await listFirstPage()).toMatchObject([{ width: 0, height: 0 }]);
  });

  test("a screenshot is identified by the platform's own metadata", async () => {
    addSystemPhoto({ isScreenshot: true, directoryPath: "/sdcard/Pictures/Screenshots" });
    const expectedFields = {
      ios: { hasScreenshotFlag: true, directoryPath: null },
      android: { hasScreenshotFlag: false, directoryPath: "/sdcard/Pictures/Screenshots" },
    };
    expect(await listFirstPage()).toMatchObject([expectedFields[os]]);
  });
});

describe.each(PHONE_OSES)("getPhoto on %s", (os) => {
  beforeEach(() => setPhone(os));

  test.each([
    ["a fractional time", { createdAt: START_MS + 999.7 }],
    ["no date", { createdAt: null, isScreenshot: true }],
    ["no file name", { fileName: null }],
    ["a rotation", { rotationDegrees: 270 }],
    ["no decodable size", { width: 0, height: 0 }],
    ["reserved characters in its path", { directoryPath: "/sdcard/100% Été #1" }],
  ])("equals the listed row of a photo with %s", async (_description, fields) => {
    const { id } = addSystemPhoto(fields);
    expect([await createPhotoLibrary().getPhoto(id)]).toEqual(await listFirstPage());
  });

  test("is null for a deleted photo", async () => {
    const { id } = addSystemPhoto();
    removeSystemPhoto(id);
    expect(await createPhotoLibrary().getPhoto(id)).toBeNull();
  });

  test("is null for an id that now belongs to a video", async () => {
    systemLibrary.lookupError = new Error("No image has this id");
    expect(
      await createPhotoLibrary().getPhoto(addSystemPhoto({ mediaType: "video" }).id),
    ).toBeNull();
  });

  test("rejects if the lookup of an existing photo fails", async () => {
    systemLibrary.lookupError = new Error("Database is locked");
    await expect(createPhotoLibrary().getPhoto(addSystemPhoto().id)).rejects.toThrow(/locked/);
  });

  test("rejects after access is revoked", async () => {
    systemLibrary.access = "denied";
    await expect(createPhotoLibrary().getPhoto(addSystemPhoto().id)).rejects.toThrow(/permissions/);
  });
});

test("getPhoto is null for a photo in the iOS Hidden album", async () => {
  setPhone("ios");
  const { id } = addSystemPhoto({ isInHiddenAlbum: true });
  expect(await createPhotoLibrary().getPhoto(id)).toBeNull();
});

describe.each(PHONE_OSES)("getSummary on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("describes an empty library", async () => {
    const summary = await createPhotoLibrary().getSummary();
    expect(summary).toMatchObject({ photoCount: 0, earliestCreatedAt: null });
  });

  test("the earliest date ignores undated photos", async () => {
    for (const createdAt of [null, 0, END_MS, START_MS]) addSystemPhoto({ createdAt });
    const summary = await createPhotoLibrary().getSummary();
    expect(summary).toMatchObject({ photoCount: 4, earliestCreatedAt: START_MS });
  });

  test("the earliest date can be before 1970", async () => {
    const { createdAt } = addSystemPhoto({ createdAt: Date.UTC(1955, 0, 1) });
    addSystemPhoto({ createdAt: 0 });
    expect((await createPhotoLibrary().getSummary()).earliestCreatedAt).toBe(createdAt);
  });

  test("only the count reads every row", async () => {
    addSystemPhotos(1000);
    await createPhotoLibrary().getSummary();
    expect(systemLibrary.readRowCount).toBeLessThan(1010);
  });

  test("the revision is stable while nothing changes", async () => {
    addSystemPhotos(3);
    expect(await getRevision()).toBe(await getRevision());
  });

  test("the revision changes when a photo is edited", async () => {
    const [, photo] = addSystemPhotos(3);
    const previousRevision = await getRevision();
    photo.modifiedAt += 1000;
    expect(await getRevision()).not.toBe(previousRevision);
  });

  test("the revision changes when an old file replaces a deleted photo", async () => {
    const [, photo] = addSystemPhotos(3);
    const previousRevision = await getRevision();
    removeSystemPhoto(photo.id);
    addSystemPhoto({ modifiedAt: Date.UTC(2010, 0, 1) });
    expect(await getRevision()).not.toBe(previousRevision);
  });
});
