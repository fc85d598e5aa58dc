import { onTestFinished } from "vitest";

import { createNodePorts } from "../../dev/node/createNodePorts";
import { createControllableClock } from "../../dev/standIns/controllableClock";
import type { PhotoInput } from "../../dev/standIns/photoRecord";
import type { Scores } from "../../src/memories/asset";
import { listMemories } from "../../src/memories/rules/selectDay";
import { createServices, startServices } from "../../src/services/createServices";
import { createScores } from "./assets";

interface ScriptedAppOptions {
  photos?: PhotoInput[];
  /** By file name. Any other photo scores as an ordinary memory. */
  scores?: Record<string, Partial<Scores>>;
  now?: string;
  timeZone?: string;
}

/** Builds the app's services on real SQLite, with a scorer that returns scripted scores. */
export async function createScriptedApp({
  photos = [],
  scores = {},
  now = "2027-01-08T09:00:00Z",
  timeZone,
}: ScriptedAppOptions = {}) {
  const ports = createNodePorts({ clock: createControllableClock({ now, timeZone }) });
  onTestFinished(ports.dispose);
  const library = ports.photoLibrary;
  library.addPhotos(photos);

  const scoredFileNames: string[] = [];
  const scorer = {
    async scoreImage(uri: string) {
      const fileName = uri.replace("memory://", "");
      scoredFileNames.push(fileName);
      return createScores(scores[fileName]);
    },
  };

  const app = {
    ports,
    library,
    scoredFileNames,
    services: await createServices(ports, scorer),

    getToday: () => app.services.store.getState().date.today,
    getLibraryId: (fileName: string) =>
      library.listRecords().find((record) => record.fileName === fileName)!.libraryId,
    startServices: () => onTestFinished(startServices(app.services)),
    clearAssetCache: () => app.services.database.executeScript("DELETE FROM assets"),

    async relaunchApp() {
      app.services = await createServices(ports, scorer);
    },
    async runFullScan(date = app.getToday()) {
      await app.services.scanner.scanDay(date);
      await app.services.scanner.scanLibrary({ isForced: true });
      await app.services.scanner.analyzeDay(date);
    },
    async listMemories(date = app.getToday()) {
      return listMemories(await app.services.days.loadDay(date));
    },
    async listShownFileNames(date = app.getToday()) {
      return (await app.listMemories(date)).map((memory) => memory.asset.fileName);
    },
    async hidePhoto(fileName: string) {
      const memory = (await app.listMemories()).find(({ asset }) => asset.fileName === fileName)!;
      await app.services.curation.hideMemory(memory);
      return memory.asset.id;
    },
  };
  return app;
}
