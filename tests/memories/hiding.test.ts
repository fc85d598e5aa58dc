import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { migrateDatabase } from "../../src/db/migrate";
import { MIGRATIONS } from "../../src/db/migrations";
import { createScriptedApp } from "../support/scriptedApp";

const PHOTOS = [
  { fileName: "a.jpg", takenAt: "2021-01-08T10:00:00Z" },
  { fileName: "b.jpg", takenAt: "2022-01-08T10:00:00Z" },
];
const BURST = range(8).map((index) => ({
  fileName: `IMG_20200108_100000_BURST00${index}.jpg`,
  takenAt: "2020-01-08T10:00:00Z",
}));

async function createAppWithHiddenPhoto(photos = PHOTOS) {
  const app = await createScriptedApp({
    photos,
    scores: { [photos[0].fileName]: { qualityScore: 0.9 } },
  });
  await app.runFullScan();
  return Object.assign(app, { groupId: await app.hidePhoto(photos[0].fileName) });
}

function swapLibraryIds(library) {
  const [first, second] = library.listRecords();
  library.replacePhotos([
    { ...first, libraryId: second.libraryId },
    { ...second, libraryId: first.libraryId },
  ]);
}

describe("a hidden photo", () => {
  it("is listed among the hidden photos", async () => {
    const app = await createAppWithHiddenPhoto();
    expect(await app.services.curation.listHiddenMemories()).toMatchObject([
      { asset: { fileName: "a.jpg" } },
    ]);
  });

  it("returns when it is unhidden", async () => {
    const app = await createAppWithHiddenPhoto();
    await app.services.curation.unhideMemory(app.groupId);
    expect(await app.listShownFileNames()).toEqual(["b.jpg", "a.jpg"]);
  });

  it("stays out of the day and its year count after a migration rebuilds the cache", async () => {
    const app = await createAppWithHiddenPhoto();
    await migrateDatabase(app.services.database, [...MIGRATIONS, "DELETE FROM assets"]);
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["b.jpg"]);
    expect(await app.services.days.countYears(app.getToday())).toBe(1);
  });

  it("stays hidden when a new phone changes every library id", async () => {
    const app = await createAppWithHiddenPhoto();
    app.library.renumberLibraryIds();
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["b.jpg"]);
  });

  it("stays hidden when a new phone swaps two library ids", async () => {
    const app = await createAppWithHiddenPhoto();
    swapLibraryIds(app.library);
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["b.jpg"]);
  });

  it("does not hide another photo that reuses its library id", async () => {
    const app = await createAppWithHiddenPhoto();
    app.library.replacePhotos([
      { libraryId: app.getLibraryId("a.jpg"), fileName: "c.jpg", takenAt: "2019-01-08T10:00:00Z" },
    ]);
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["c.jpg"]);
  });

  it("is not confused with another chat image that gets its library id", async () => {
    const app = await createAppWithHiddenPhoto([
      { fileName: "IMG-20200108-WA0001.jpg" },
      { fileName: "IMG-20220108-WA0007.jpg" },
    ]);
    swapLibraryIds(app.library);
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["IMG-20220108-WA0007.jpg"]);
  });

  describe.each([
    ["re-dated", { takenAt: "2015-01-08T10:00:00Z" }],
    ["renamed", { fileName: "renamed.jpg" }],
    ["cropped and re-dated", { width: 2000, takenAt: "2015-01-08T10:00:00Z" }],
    ["cropped", { width: 2000, height: 2000 }],
  ])("that is %s", (_name, changes) => {
    async function createAppWithEditedPhoto() {
      const app = await createAppWithHiddenPhoto();
      app.library.editPhoto(app.getLibraryId("a.jpg"), changes);
      await app.runFullScan();
      return app;
    }

    it("stays hidden", async () => {
      const app = await createAppWithEditedPhoto();
      expect(await app.listShownFileNames()).toEqual(["b.jpg"]);
    });

    it("stays hidden after the cache is rebuilt", async () => {
      const app = await createAppWithEditedPhoto();
      await app.clearAssetCache();
      await app.runFullScan();
      expect(await app.listShownFileNames()).toEqual(["b.jpg"]);
    });
  });
});

describe("a hidden burst", () => {
  it.each([true, false])("shows no other frame with collapseBursts %s", async (collapseBursts) => {
    const app = await createAppWithHiddenPhoto(BURST);
    await app.services.settings.updateSettings({ collapseBursts });
    expect(await app.listShownFileNames()).toEqual([]);
  });

  it("shows no frame found later, even after the hidden frame is deleted", async () => {
    const app = await createAppWithHiddenPhoto(BURST.slice(0, 1));
    app.library.addPhotos(BURST.slice(1));
    await app.runFullScan();
    app.library.removePhoto(app.getLibraryId(BURST[0].fileName));
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual([]);
  });

  it("is listed once, as the frame that was shown", async () => {
    const app = await createAppWithHiddenPhoto(BURST);
    expect(await app.services.curation.listHiddenMemories()).toMatchObject([
      { asset: { fileName: BURST[0].fileName } },
    ]);
  });

  it("returns with all its frames when it is unhidden", async () => {
    const app = await createAppWithHiddenPhoto(BURST);
    await app.services.curation.unhideMemory(app.groupId);
    await app.services.settings.updateSettings({ collapseBursts: false });
    expect(await app.listShownFileNames()).toHaveLength(8);
  });
});

describe("two photos with the same name, date and size", () => {
  const COLLIDING_PHOTOS = ["/Received", "/Sent"].map((directoryPath) => ({
    fileName: "IMG-20200108-WA0003.jpg",
    directoryPath,
  }));

  it("get different ids", async () => {
    const app = await createScriptedApp({ photos: COLLIDING_PHOTOS });
    await app.runFullScan();
    expect(new Set((await app.listMemories()).map(({ asset }) => asset.id)).size).toBe(2);
  });

  it("keep their ids when a rebuilt cache lists them in the other order", async () => {
    const app = await createScriptedApp({ photos: COLLIDING_PHOTOS });
    async function scanIdsByDirectory() {
      await app.runFullScan();
      const idsByDirectory = {};
      for (const { asset } of await app.listMemories()) {
        idsByDirectory[(await app.library.getPhoto(asset.source.libraryId)).directoryPath] =
          asset.id;
      }
      return idsByDirectory;
    }
    const expected = await scanIdsByDirectory();
    await app.clearAssetCache();
    app.library.replacePhotos([...COLLIDING_PHOTOS].reverse());
    expect(await scanIdsByDirectory()).toEqual(expected);
  });
});

describe("a photo marked as a memory", () => {
  it("stays a memory after the cache is rebuilt", async () => {
    const app = await createScriptedApp({
      photos: [PHOTOS[0]],
      scores: { "a.jpg": { docScore: 0.99 } },
    });
    await app.runFullScan();
    const { exclusions } = await app.services.days.loadDay(app.getToday());
    await app.services.curation.setMarkedAsMemory(exclusions[0].asset.id, true);
    await app.clearAssetCache();
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["a.jpg"]);
  });
});
