import { noop, sumBy, throttle } from "es-toolkit";

import type { ImportRecord } from "../db/repositories/imports";
import { listImports } from "../db/repositories/imports";
import type { ExportSelection } from "../ports/exportPicker";
import type { Unsubscribe } from "../ports/subscription";
import type { ServiceContext } from "../services/serviceContext";
import { createSerialQueue } from "../utils/serialQueue";
import type { Checkpoint } from "./checkpoint";
import { createCheckpoint } from "./checkpoint";
import { getMediaTypeFromName } from "./files/mediaType";
import { recoverImports, removeImport } from "./importHistory";
import type { ImportProblem } from "./importProblem";
import { ImportError, toProblem } from "./importProblem";
import type { ExportPreview, ImportState } from "./importSlice";
import { setImportState } from "./importSlice";
import type { ImportSummary } from "./importSummary";
import { importExport } from "./pipeline/importExport";
import type { ScannedExport } from "./scanExport";
import { scanExport } from "./scanExport";

const PROGRESS_INTERVAL_MS = 200;

export type PickerKind = "files" | "directory";

/** Publishes each step in `state.import`, so that an import outlives its screen. */
export interface ImportService {
  start(): Unsubscribe;
  /**
   * Opens the picker and scans the selection. Resolves to null if the picker is dismissed, and
   * rejects with `ImportError` if the selection is unusable.
   */
  pickExport(pickerKind: PickerKind): Promise<ExportPreview | null>;
  /** Imports the picked export. A cancellation or a full disk is the summary's first problem. */
  runImport(): Promise<ImportSummary>;
  /** Stops the current scan or import. The photos imported so far stay. */
  cancelImport(): void;
  /** Discards the picked export, the summary or the failure. */
  resetImport(): Promise<void>;
  listImports(): Promise<ImportRecord[]>;
  removeImport(importId: number): Promise<void>;
}

interface PickedExport {
  selection: ExportSelection;
  scannedExport: ScannedExport;
  checkpoint: Checkpoint;
}

function createPreview({
  formats,
  candidates,
  skippedItems,
  problems,
}: ScannedExport): ExportPreview {
  const photos = candidates.filter(({ entry }) => getMediaTypeFromName(entry.name) !== "video");
  return {
    formats,
    itemCount: candidates.length + skippedItems.length,
    photoCount: photos.length,
    photoByteCount: sumBy(photos, ({ entry }) => entry.byteCount),
    problems,
  };
}

export function createImportService(context: ServiceContext): ImportService {
  const { ports, database, store, events } = context;
  const runExclusively = createSerialQueue();
  let pickedExport: PickedExport | null = null;
  let abortController = new AbortController();

  function setState(state: ImportState): void {
    store.dispatch(setImportState(state));
  }

  function reportFailure(error: unknown, fallback: ImportProblem): ImportError {
    const problem = toProblem(error, fallback);
    setState(problem.kind === "cancelled" ? { phase: "idle" } : { phase: "failed", problem });
    return new ImportError(problem, error);
  }

  /** A failed release is harmless: the picker deletes stale copies before it makes new ones. */
  async function releaseSelection(selection: ExportSelection | undefined): Promise<void> {
    pickedExport = null;
    await selection?.release().catch(noop);
  }

  async function resetImport(): Promise<void> {
    setState({ phase: "idle" });
    await releaseSelection(pickedExport?.selection);
  }

  async function pickExport(pickerKind: PickerKind): Promise<ExportPreview | null> {
    await resetImport();
    const { exportPicker } = ports;
    let selection: ExportSelection | null = null;
    try {
      selection = await (pickerKind === "files"
        ? exportPicker.pickFiles()
        : exportPicker.pickDirectory());
      if (selection === null) return null;

      abortController = new AbortController();
      setState({ phase: "scanning" });
      const checkpoint = createCheckpoint(abortController.signal);
      const scannedExport = await scanExport(selection.files, checkpoint);
      pickedExport = { selection, scannedExport, checkpoint };
      const preview = createPreview(scannedExport);
      setState({ phase: "ready", preview });
      return preview;
    } catch (error) {
      await releaseSelection(selection ?? undefined);
      throw reportFailure(error, { kind: "readFailed" });
    }
  }

  async function runImport(): Promise<ImportSummary> {
    if (pickedExport === null) throw new Error("runImport requires a successful pickExport");
    const { selection, scannedExport, checkpoint } = pickedExport;
    const preview = createPreview(scannedExport);
    const onProgress = throttle(
      (processedCount: number) => setState({ phase: "importing", preview, processedCount }),
      PROGRESS_INTERVAL_MS,
    );
    try {
      onProgress(0);
      const summary = await importExport(context, scannedExport, { checkpoint, onProgress });
      setState({ phase: "finished", summary });
      return summary;
    } catch (error) {
      throw reportFailure(error, { kind: "saveFailed" });
    } finally {
      onProgress.cancel();
      events.emit("memoriesChanged", { monthDays: null });
      events.emit("assetsImported");
      await releaseSelection(selection);
    }
  }

  /** Never rejects: the next import or launch tries again. */
  function tryRecoverImports(): Promise<void> {
    return recoverImports(context).catch(noop);
  }

  return {
    start() {
      void runExclusively(tryRecoverImports);
      return () => abortController.abort();
    },
    pickExport: (pickerKind) => runExclusively(() => pickExport(pickerKind)),
    runImport: () => runExclusively(() => tryRecoverImports().then(runImport)),
    cancelImport: () => abortController.abort(),
    resetImport: () => runExclusively(resetImport),
    listImports: () => listImports(database),
    removeImport: (importId) =>
      runExclusively(() => removeImport(context, importId)).finally(() =>
        events.emit("memoriesChanged", { monthDays: null }),
      ),
  };
}
