import { describe, expect, test, vi } from "vitest";

import { COMMIT_BATCH_SIZE } from "../../src/import/pipeline/importExport";
import { createPlainExport, createZip, toPickedFiles } from "./support/exportFiles";
import { createImportApp, importFiles } from "./support/importApp";

const PHOTO_COUNT = COMMIT_BATCH_SIZE + 10;
const INTERRUPTED_WRITE_NUMBER = COMMIT_BATCH_SIZE + 5;
const files = { "export.zip": createZip(await createPlainExport(PHOTO_COUNT)) };

/** Writes half of one file, calls `interrupt`, and writes all of it if that resolves. */
function interruptWrite(app, interrupt: () => unknown) {
  const { fileStorage } = app.ports;
  const { writeFile } = fileStorage;
  const spy = vi.spyOn(fileStorage, "writeFile").mockImplementation(async (path, bytes) => {
    if (spy.mock.calls.length === INTERRUPTED_WRITE_NUMBER) {
      await writeFile(path, bytes.subarray(0, bytes.length / 2));
      await interrupt();
    }
    await writeFile(path, bytes);
  });
}

/** Abandons the running services at the point where `injectKill` stalls them, then relaunches. */
async function killApp(app, injectKill: (stall: () => Promise<never>) => void) {
  await new Promise<void>((resolve) => injectKill(() => new Promise(() => resolve())));
  vi.restoreAllMocks();
  await app.relaunchApp();
  app.services.importer.start();
  await app.services.importer.resetImport();
}

const INTERRUPTIONS = {
  async "a cancel"(app) {
    interruptWrite(app, app.services.importer.cancelImport);
    expect((await app.importFiles(files)).problems).toEqual([{ kind: "cancelled" }]);
  },
  async "a full disk"(app) {
    interruptWrite(app, () => {
      vi.spyOn(app.ports.fileStorage, "getAvailableByteCount").mockResolvedValue(0);
      throw new Error("ENOSPC");
    });
    expect((await app.importFiles(files)).problems).toEqual([{ kind: "storageFull" }]);
  },
  async "a nearly full disk"(app) {
    interruptWrite(app, () =>
      vi.spyOn(app.ports.fileStorage, "getAvailableByteCount").mockResolvedValue(50_000_000),
    );
    expect((await app.importFiles(files)).problems).toEqual([{ kind: "storageFull" }]);
  },
  async "a failed commit"(app) {
    interruptWrite(app, () =>
      vi
        .spyOn(app.services.database, "runTransaction")
        .mockRejectedValueOnce(new Error("SQLITE_IOERR")),
    );
    expect(await app.importFiles(files)).toMatchObject({
      importedCount: COMMIT_BATCH_SIZE,
      problems: [{ kind: "saveFailed" }],
    });
  },
  "a kill": (app) =>
    killApp(app, (stall) => {
      interruptWrite(app, stall);
      void app.importFiles(files);
    }),
};

describe.each(Object.entries(INTERRUPTIONS))("%s", (_name, interruptImport) => {
  test("leaves a file for each photo and no other file", async () => {
    const app = await createImportApp();
    await interruptImport(app);
    const mediaPaths = (await app.listPhotos()).map((photo) => photo.source.mediaPath);
    expect(mediaPaths.length).toBeGreaterThanOrEqual(COMMIT_BATCH_SIZE);
    expect(app.listStoredPaths().sort()).toEqual(mediaPaths.sort());
  });

  test("is finished by running the import again", async () => {
    const app = await createImportApp();
    await interruptImport(app);
    vi.restoreAllMocks();
    expect(await app.services.importer.listImports()).toMatchObject([{ status: "interrupted" }]);
    await app.importFiles(files);
    expect(await app.services.importer.listImports()).toMatchObject([
      { status: "complete", photoCount: PHOTO_COUNT },
    ]);
  });
});

test("a cancelled scan returns to the start and releases the selection", async () => {
  const app = await createImportApp();
  const [zip] = toPickedFiles(files);
  const { readBytes } = zip;
  zip.readBytes = (offset, length) => {
    app.services.importer.cancelImport();
    return readBytes(offset, length);
  };
  await expect(app.pickFiles([zip])).rejects.toMatchObject({ problem: { kind: "cancelled" } });
  expect([app.getState(), app.releaseCount]).toEqual([{ phase: "idle" }, 1]);
});

test("a removal that is killed is finished at the next launch", async () => {
  const { app } = await importFiles(await createPlainExport(2));
  await killApp(app, (stall) => {
    vi.spyOn(app.ports.fileStorage, "deletePath").mockImplementation(stall);
    void app.services.importer.removeImport(1);
  });
  expect([await app.listPhotos(), app.listStoredPaths()]).toEqual([[], []]);
});
