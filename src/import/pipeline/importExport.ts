import { noop, partition } from "es-toolkit";

import { saveAssets } from "../../db/repositories/assets";
import { listImportedItems, saveImportedItems } from "../../db/repositories/importedItems";
import { beginImport } from "../../db/repositories/imports";
import type { FileStorage } from "../../ports/fileStorage";
import type { ServiceContext } from "../../services/serviceContext";
import type { Checkpoint } from "../checkpoint";
import { closeImport } from "../importHistory";
import type { ImportProblem } from "../importProblem";
import { toProblem } from "../importProblem";
import type { ImportSummary } from "../importSummary";
import { countSkippedItem, createSummary } from "../importSummary";
import { RESERVED_STORAGE_BYTE_COUNT } from "../limits";
import { isSkipped } from "../readers/exportReader";
import type { ScannedCandidate, ScannedExport } from "../scanExport";
import type { ImportRun, StoredPhoto } from "./importPhoto";
import { readCandidate, storeCandidate } from "./importPhoto";
import { createItemRegistry } from "./itemRegistry";

/** The maximum number of uncommitted photos, which the run after a kill copies again. */
export const COMMIT_BATCH_SIZE = 100;

export interface ImportControls {
  checkpoint: Checkpoint;
  /** Receives the number of items that are imported or skipped so far. */
  onProgress(processedCount: number): void;
}

async function diagnoseFailure(error: unknown, fileStorage: FileStorage): Promise<ImportProblem> {
  const isFull = (await fileStorage.getAvailableByteCount()) < RESERVED_STORAGE_BYTE_COUNT;
  return toProblem(error, { kind: isFull ? "storageFull" : "saveFailed" });
}

/**
 * Moves the candidates into a stack, so that each zip entry's 2 KB is freed once it is imported.
 * Indexed ones pop first, because of two copies of one photo the dated one must be stored.
 */
function takeCandidates({ candidates }: ScannedExport): ScannedCandidate[] {
  return partition(candidates.splice(0), ({ isIndexed }) => isIndexed)
    .flat()
    .reverse();
}

/**
 * Copies the photos into the app's storage. A photo's rows are committed after its file is
 * complete, so an interruption leaves at most unreferenced files, which `closeImport` deletes.
 */
export async function importExport(
  context: ServiceContext,
  scannedExport: ScannedExport,
  { checkpoint, onProgress }: ImportControls,
): Promise<ImportSummary> {
  const { ports, database } = context;
  const summary = createSummary(scannedExport.skippedItems, scannedExport.problems);
  const run: ImportRun = {
    ports,
    registry: createItemRegistry(await listImportedItems(database)),
    importId: await beginImport(database, scannedExport.formats, ports.clock.getNow()),
  };
  let batch: StoredPhoto[] = [];

  async function commitBatch(): Promise<void> {
    await database.runTransaction(async (connection) => {
      await saveAssets(
        connection,
        batch.map((photo) => photo.asset),
      );
      await saveImportedItems(
        connection,
        batch.map((photo) => photo.item),
      );
    });
    summary.importedCount += batch.length;
    summary.approximateCount += batch.filter(
      ({ asset }) => asset.captureTime?.timePrecision !== "exact",
    ).length;
    summary.redatedCount += batch.filter((photo) => photo.isRedated).length;
    summary.omittedOverlayCount += batch.filter((photo) => photo.isOverlayOmitted).length;
    batch = [];
  }

  async function storeCandidates(): Promise<void> {
    const stack = takeCandidates(scannedExport);
    const itemCount = scannedExport.skippedItems.length + stack.length;
    let prefetchedImage: ReturnType<typeof readCandidate> | undefined;
    for (let candidate = stack.pop(); candidate !== undefined; candidate = stack.pop()) {
      const image = await (prefetchedImage ?? readCandidate(run, candidate));
      // The next file inflates while the ports hash and write this one.
      const nextCandidate = stack.at(-1);
      prefetchedImage = nextCandidate && readCandidate(run, nextCandidate);
      const outcome = isSkipped(image) ? image : await storeCandidate(run, candidate, image);

      // A cancellation makes reads fail, and such a failure must not count as a skipped item.
      await checkpoint();
      if (isSkipped(outcome)) {
        countSkippedItem(summary, outcome);
      } else {
        run.registry.saveItem(outcome.item);
        batch.push(outcome);
      }
      if (batch.length === COMMIT_BATCH_SIZE) await commitBatch();
      onProgress(itemCount - stack.length);
    }
  }

  let status: "complete" | "interrupted" = "complete";
  try {
    // The photos that were stored before a failure are committed too.
    await storeCandidates().finally(commitBatch);
  } catch (error) {
    status = "interrupted";
    summary.problems.unshift(await diagnoseFailure(error, ports.fileStorage));
  }
  // If this fails too, the import stays "running" and the next recovery closes it.
  await closeImport(context, run.importId, status).catch(noop);
  return summary;
}
