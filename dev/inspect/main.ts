import { ImportError } from "../../src/import/importProblem";
import type { ImportService } from "../../src/import/importService";
import { describeProblem, describeSummaryDetails } from "../../src/import/importText";
import { createServices } from "../../src/services/createServices";
import { readClock } from "../../src/time/dateTracker";
import { ensureDemoRoll } from "../cli/ensureDemoRoll";
import { createProcessClock } from "../cli/environment";
import { runCommand } from "../cli/runCommand";
import { createNodeExportPicker } from "../import/nodeExportPicker";
import { createNodePorts } from "../node/createNodePorts";
import { createPhotoDirectoryReader } from "../photoFiles/photoDirectory";
import { inspectDay } from "./inspectDay";
import { parseOptions, USAGE } from "./parseOptions";

interface ImportCounts {
  imported: number;
  skipped: number;
}

async function importExport(importer: ImportService): Promise<ImportCounts> {
  try {
    await importer.pickExport("files");
    const summary = await importer.runImport();
    for (const line of describeSummaryDetails(summary)) console.error(line);
    return { imported: summary.importedCount, skipped: summary.skippedCount };
  } catch (error) {
    throw error instanceof ImportError ? new Error(describeProblem(error.problem).message) : error;
  }
}

async function inspectPhotos(): Promise<void> {
  const { photoDirectory, importPaths, date, strictness, isHelpRequested } = parseOptions(
    process.argv.slice(2),
  );
  if (isHelpRequested) {
    console.log(USAGE);
    return;
  }

  const clock = createProcessClock();
  const { today } = readClock(clock);
  const ports = createNodePorts({ clock, exportPicker: createNodeExportPicker(importPaths) });
  process.once("exit", ports.dispose);

  const hasImport = importPaths.length > 0;
  const directory = photoDirectory ?? (hasImport ? undefined : await ensureDemoRoll(today));
  if (directory !== undefined) {
    const listPhotos = createPhotoDirectoryReader(directory, clock.getUtcOffsetMinutes);
    const photos = ports.photoLibrary.addPhotos(await listPhotos());
    if (photos.length === 0) console.error(`No image files in ${directory}`);
  }

  const services = await createServices(ports);
  await services.settings.updateSettings({ strictness });
  await services.scanner.scanLibrary();
  const importCounts = hasImport ? await importExport(services.importer) : null;

  for (const report of await inspectDay(services, date ?? today))
    console.log(JSON.stringify(report));
  if (importCounts !== null) console.log(JSON.stringify(importCounts));
}

// A reader such as `head` may close the pipe early.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

runCommand(inspectPhotos);
