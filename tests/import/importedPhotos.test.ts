import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";

import { createServices } from "../../src/services/createServices";
import { drawReceipt, drawScene } from "../support/drawImages";
import { encodePhotoFile, writePhotoFile } from "../support/photoFiles";
import { createImage, createPlainExport, toPickedFiles } from "./support/exportFiles";
import { createImportApp, importFiles } from "./support/importApp";

const twoPhotos = await createPlainExport(2);

function createExport(images: Record<string, Uint8Array>, takenAt = "2021-01-08T10:00:00Z") {
  return {
    "export.json": Object.keys(images).map((mediaPath) => ({ takenAt, mediaPath })),
    ...images,
  };
}

describe("ids", () => {
  test("an id starts with a letter and is safe in a path", async () => {
    const { photos } = await importFiles(twoPhotos);
    expect(photos.map(({ id }) => /^[A-Za-z][\w-]{0,127}$/.test(id))).toEqual([true, true]);
  });

  test("a photo has the same id on a phone in another zone", async () => {
    const files = createExport({ "a.jpg": await createImage(1) }, "2021-01-08T10:00");
    const [first, second] = [
      await importFiles(files, "Asia/Tokyo"),
      await importFiles(files, "America/Lima"),
    ];
    expect(second.photos[0].id).toBe(first.photos[0].id);
  });

  test("a different photo under a reused externalId has another id", async () => {
    const first = await importFiles(twoPhotos);
    const second = await importFiles({ ...twoPhotos, "media/0.jpg": await createImage(9) });
    expect(second.photos[0].id).not.toBe(first.photos[0].id);
  });

  test("a zoneless photo is not imported again after the phone changes zone", async () => {
    const files = createExport({ "a.jpg": await createImage(1) }, "2021-01-08T10:00");
    const { app } = await importFiles(files, "Asia/Tokyo");
    app.ports.clock.setTimeZone("America/Lima");
    expect((await app.importFiles(files)).importedCount).toBe(0);
  });

  test("a hidden photo stays hidden after its import is removed and repeated", async () => {
    const { app } = await importFiles(twoPhotos);
    await app.runFullScan();
    await app.hidePhoto("0.jpg");
    await app.services.importer.removeImport(1);
    await app.importFiles(twoPhotos);
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["1.jpg"]);
  });

  test("a second import does not read the photos that it knows", async () => {
    const { app } = await importFiles(twoPhotos);
    const files = toPickedFiles(twoPhotos);
    const readBytes = vi.spyOn(files[1], "readBytes");
    await app.importFiles(files);
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe("metadata", () => {
  test.each(["jpeg", "png", "webp", "gif", "avif"] as const)(
    "a %s image named .jpg is stored unchanged under its real type",
    async (format) => {
      const image = await createImage(0, format);
      const {
        app,
        photos: [photo],
      } = await importFiles(createExport({ "a.jpg": image }));
      expect(photo).toMatchObject({
        width: 40,
        height: 30,
        source: { mediaPath: expect.stringMatching(`\\.${format}$`) },
      });
      expect(Buffer.from(await app.ports.fileStorage.readFile(photo.source.mediaPath))).toEqual(
        image,
      );
    },
  );

  test.each(["jpeg", "webp", "avif"] as const)(
    "the size of a rotated %s image is upright",
    async (format) => {
      const image = await sharp(await createImage(0))
        .withMetadata({ orientation: 6 })
        .toFormat(format)
        .toBuffer();
      expect((await importFiles(createExport({ "a.jpg": image }))).photos).toMatchObject([
        { width: 30, height: 40 },
      ]);
    },
  );

  test.each([
    ["Screenshot_20210108.png", false],
    ["Screenshots/a.jpg", false],
    ["IMG_1.jpg", true],
  ])("%s is a screenshot", async (fileName, isScreenshot) => {
    const { photos } = await importFiles(
      createExport({ [fileName]: await encodePhotoFile({ fileName, isScreenshot }) }),
    );
    expect(photos).toMatchObject([{ isScreenshot: true }]);
  });

  test("the frames of a camera burst show as one memory", async () => {
    const { app } = await importFiles(
      createExport({
        "IMG_20210108_100000_BURST001.jpg": await createImage(1),
        "IMG_20210108_100000_BURST002.jpg": await createImage(2),
      }),
    );
    await app.runFullScan();
    expect(await app.listMemories()).toHaveLength(1);
  });
});

describe("with the real scorer", () => {
  async function createScoringApp() {
    const app = await createImportApp();
    app.services = await createServices(app.ports);
    return app;
  }

  test("an imported receipt is left out", async () => {
    const app = await createScoringApp();
    await app.importFiles(
      createExport({ "scene.jpg": await drawScene(1), "receipt.jpg": await drawReceipt(1) }),
    );
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["scene.jpg"]);
  });

  test("a recompressed copy of a camera roll picture shows once", async () => {
    const app = await createScoringApp();
    const libraryPhoto = { fileName: "IMG_1.jpg", takenAt: "2021-01-08T08:15:00+00:00" };
    const uri = await writePhotoFile(app.ports.storageDirectory, {
      ...libraryPhoto,
      image: drawScene(1),
    });
    app.library.addPhoto({ ...libraryPhoto, uri });
    const recompressedCopy = await sharp(await drawScene(1))
      .resize(400)
      .webp({ quality: 60 })
      .toBuffer();
    await app.importFiles(
      createExport({ "copy.webp": recompressedCopy, "other.jpg": await drawScene(2) }),
    );
    await app.runFullScan();
    expect((await app.listShownFileNames()).sort()).toEqual(["IMG_1.jpg", "other.jpg"]);
  });
});

describe("the service", () => {
  test("a running app scores imported photos automatically", async () => {
    const app = await createImportApp();
    app.startServices();
    await app.importFiles(twoPhotos);
    await expect.poll(() => app.listMemories(), { timeout: 30_000 }).toHaveLength(2);
  });

  test("the state passes through each phase in order", async () => {
    const app = await createImportApp();
    const phases = new Set();
    app.services.store.subscribe(() => phases.add(app.getState().phase));
    await app.importFiles(twoPhotos);
    expect([...phases]).toEqual(["idle", "scanning", "ready", "importing", "finished"]);
  });

  test("a dismissed picker changes nothing", async () => {
    const app = await createImportApp();
    expect([await app.services.importer.pickExport("directory"), app.getState()]).toEqual([
      null,
      { phase: "idle" },
    ]);
  });

  test.each([
    ["an import", (app) => app.importFiles(twoPhotos)],
    ["a refusal", (app) => app.pickFiles({ "notes.txt": "milk" }).catch(() => {})],
    [
      "a discarded preview",
      (app) => app.pickFiles(twoPhotos).then(app.services.importer.resetImport),
    ],
  ])("the picker's copies are released after %s", async (_name, runScenario) => {
    const app = await createImportApp();
    await runScenario(app);
    expect(app.releaseCount).toBe(1);
  });

  test("past imports are listed with their size", async () => {
    const { app } = await importFiles(twoPhotos);
    const byteCount = twoPhotos["media/0.jpg"].length + twoPhotos["media/1.jpg"].length;
    expect(await app.services.importer.listImports()).toMatchObject([
      { formats: ["plain"], photoCount: 2, byteCount },
    ]);
  });

  test("removing an import deletes its photos and files, and no others", async () => {
    const { app } = await importFiles(twoPhotos);
    await app.importFiles(await createPlainExport(1, 7));
    await app.services.importer.removeImport(1);
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["7.jpg"]);
    expect(app.listStoredPaths()).toHaveLength(1);
  });
});
