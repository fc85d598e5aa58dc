import { readdirSync } from "node:fs";
import path from "node:path";

import sharp from "sharp";

import { listImportedItems } from "../../../src/db/repositories/importedItems";
import { listAssetsById } from "../../../src/db/repositories/viewableAssets";
import type { PickedFile } from "../../../src/ports/exportPicker";
import { formatIsoTimestamp } from "../../../src/time/formatTime";
import { createScriptedApp } from "../../support/scriptedApp";
import type { Files } from "./exportFiles";
import { createZip, toPickedFiles } from "./exportFiles";

type Selection = Files | PickedFile[];

export async function createImportApp(options?: Parameters<typeof createScriptedApp>[0]) {
  const scriptedApp = await createScriptedApp(options);
  const { ports } = scriptedApp;

  const app = Object.assign(scriptedApp, {
    releaseCount: 0,
    getState: () => app.services.store.getState().import,

    pickFiles(selection: Selection) {
      const files = Array.isArray(selection) ? selection : toPickedFiles(selection);
      ports.exportPicker.pickFiles = async () => ({
        files,
        async release() {
          app.releaseCount += 1;
        },
      });
      return app.services.importer.pickExport("files");
    },
    async importFiles(selection: Selection) {
      await app.pickFiles(selection);
      return app.services.importer.runImport();
    },
    /** Lists the imported assets in capture order, with `takenAt` as an ISO timestamp. */
    async listPhotos() {
      const { database } = app.services;
      const assetIds = (await listImportedItems(database)).map((item) => item.assetId);
      return (await listAssetsById(database, assetIds))
        .sort((first, second) => first.takenAt - second.takenAt || first.width - second.width)
        .map((asset) => ({ ...asset, takenAt: formatIsoTimestamp(asset) }));
    },
    listStoredPaths: () =>
      readdirSync(ports.storageDirectory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) =>
          path.relative(ports.storageDirectory, path.join(entry.parentPath, entry.name)),
        ),
    /** Names the strongest channel at a position given in fractions of the stored image's size. */
    async getColorAt(photo, left: number, top: number) {
      const pixels = await sharp(await ports.fileStorage.readFile(photo.source.mediaPath))
        .raw()
        .toBuffer();
      const offset =
        3 * (Math.floor(top * photo.height) * photo.width + Math.floor(left * photo.width));
      const channels = [...pixels.subarray(offset, offset + 3)];
      return ["red", "green", "blue"][channels.indexOf(Math.max(...channels))];
    },
  });
  return app;
}

/** Imports the picked files on a new phone. */
export async function importFiles(selection: Selection, timeZone?: string) {
  const app = await createImportApp({ timeZone });
  const summary = await app.importFiles(selection);
  return { app, summary, photos: await app.listPhotos() };
}

export function importZip(files: Files, { entryTimes = {}, timeZone = "UTC" } = {}) {
  return importFiles({ "export.zip": createZip(files, entryTimes) }, timeZone);
}
