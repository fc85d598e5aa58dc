import createEmitter from "mitt";

import { createDatabase } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { loadSettings } from "../db/repositories/settings";
import type { ImportService } from "../import/importService";
import { createImportService } from "../import/importService";
import type { KeepService } from "../keep/keepService";
import { createKeepService } from "../keep/keepService";
import { createAssetImages } from "../memories/assetImages";
import { createCurationService } from "../memories/curationService";
import { createDayService } from "../memories/dayService";
import type { Ports } from "../ports";
import type { Unsubscribe } from "../ports/subscription";
import type { ReminderService } from "../reminder/reminderService";
import { createReminderService } from "../reminder/reminderService";
import { createAnalyzer } from "../scan/analyzer";
import { setPhotoAccess } from "../scan/librarySlice";
import { createScanner } from "../scan/scanner";
import { createScanScheduler } from "../scan/scanScheduler";
import type { Scorer } from "../scoring/scorer";
import { createScorer } from "../scoring/scorer";
import { createSettingsService } from "../settings/settingsService";
import { mergeSettings } from "../settings/settingsSlice";
import type { AppEventMap } from "../state/events";
import { createAppStore } from "../state/store";
import { setClockReading } from "../time/dateSlice";
import { readClock, startDateTracker } from "../time/dateTracker";
import { startWidgetSync } from "../widgets/widgetSync";
import type { CoreServices } from "./coreServices";
import type { ServiceContext } from "./serviceContext";

export interface Services extends CoreServices {
  importer: ImportService;
  keep: KeepService;
  reminder: ReminderService;
}

async function createServiceContext(ports: Ports): Promise<ServiceContext> {
  const [connection, access] = await Promise.all([
    ports.openSqlConnection(),
    ports.photoLibrary.getAccess(),
  ]);
  const database = createDatabase(connection);
  await migrateDatabase(database);

  const store = createAppStore();
  store.dispatch(mergeSettings(await loadSettings(database)));
  store.dispatch(setClockReading(readClock(ports.clock)));
  store.dispatch(setPhotoAccess(access));
  return { ports, database, store, events: createEmitter<AppEventMap>() };
}

/** Opens the database and builds every service. No background work runs until `startServices`. */
export async function createServices(
  ports: Ports,
  scorer: Scorer = createScorer(ports),
): Promise<Services> {
  const context = await createServiceContext(ports);
  const images = createAssetImages(ports, (assetId) => keep.getCopyUri(assetId));
  const days = createDayService(context);
  const analyzer = createAnalyzer(context, images, scorer);
  const scanner = createScanner(context, analyzer, days);
  const core: CoreServices = {
    ...context,
    analyzer,
    curation: createCurationService(context),
    days,
    images,
    scanner,
    scanScheduler: createScanScheduler(context, scanner),
    settings: createSettingsService(context),
  };
  const keep: KeepService = createKeepService(core);
  return {
    ...core,
    importer: createImportService(core),
    keep,
    reminder: createReminderService(core),
  };
}

export function startServices(services: Services): Unsubscribe {
  const subscriptions = [
    startDateTracker(services),
    services.scanScheduler.start(),
    services.keep.start(),
    services.importer.start(),
    services.reminder.start(),
    startWidgetSync(services),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
