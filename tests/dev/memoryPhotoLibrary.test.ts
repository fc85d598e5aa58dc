import { expect, test } from "vitest";

import { createMemoryPhotoLibrary } from "../../dev/standIns/memoryPhotoLibrary";
import { createSwitchableNetwork } from "../../dev/standIns/switchableNetwork";

const photos = [30, null, 10, 20].map((createdAt) => ({ createdAt }));

test("a range includes its start and excludes its end", async () => {
  const listedPhotos = await createMemoryPhotoLibrary({ photos }).listPhotosInRange(10, 30);
  expect(listedPhotos.map((photo) => photo.createdAt)).toEqual([20, 10]);
});

test("pages cover every photo once, undated ones last", async () => {
  const library = createMemoryPhotoLibrary({ photos });
  const firstPage = await library.listPhotoPage(null, 3);
  const lastPage = await library.listPhotoPage(firstPage.nextCursor, 3);
  expect(firstPage.photos.map((photo) => photo.createdAt)).toEqual([30, 20, 10]);
  expect(lastPage).toMatchObject({ photos: [{ createdAt: null }], nextCursor: null });
});

test("a cursor whose photo was deleted is rejected", async () => {
  const library = createMemoryPhotoLibrary({ photos });
  const page = await library.listPhotoPage(null, 1);
  library.removePhoto(page.photos[0].libraryId);
  await expect(library.listPhotoPage(page.nextCursor, 1)).rejects.toThrow("cursor");
});

test("an edit changes the revision", async () => {
  const library = createMemoryPhotoLibrary({ photos });
  const { revision } = await library.getSummary();
  library.editPhoto(library.listRecords()[0].libraryId, { width: 1 });
  expect((await library.getSummary()).revision).not.toBe(revision);
});

test("equal libraries have the same summary", async () => {
  const summary = await createMemoryPhotoLibrary({ photos }).getSummary();
  expect(await createMemoryPhotoLibrary({ photos }).getSummary()).toEqual(summary);
});

test("limited access lists only the selection", async () => {
  const library = createMemoryPhotoLibrary({ photos, access: "limited" });
  library.setLimitedSelection([library.listRecords()[0].libraryId]);
  expect((await library.listPhotoPage(null, 10)).photos).toMatchObject([{ createdAt: 30 }]);
});

test("renumbering keeps the photos and invalidates their ids", async () => {
  const library = createMemoryPhotoLibrary();
  const { libraryId, ...fields } = library.addPhoto();
  library.renumberLibraryIds();
  expect(library.listRecords()).toMatchObject([fields]);
  expect(await library.getPhoto(libraryId)).toBeNull();
});

test("an offloaded photo has a preview and no full image while offline", async () => {
  const library = createMemoryPhotoLibrary({ network: createSwitchableNetwork(false) });
  const { libraryId, uri } = library.addPhoto({ isOffloaded: true });
  expect(await library.getPreviewUri(libraryId, 100)).toBe(uri);
  await expect(library.getFullImageUri(libraryId)).rejects.toThrow("offloaded");
});

test("a cancelled deletion keeps the photo", async () => {
  const library = createMemoryPhotoLibrary();
  const { libraryId } = library.addPhoto();
  library.setDeletionResponse("cancelled");
  expect(await library.deletePhoto(libraryId)).toBe("cancelled");
  expect(library.listRecords()).toHaveLength(1);
});
