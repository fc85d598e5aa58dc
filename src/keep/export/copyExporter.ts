import { applyCopyEvent } from "../../db/repositories/keptCopies";
import type { StoragePath } from "../../ports/fileStorage";
import { BackendError } from "../../ports/keepBackend";
import { canReadLibrary } from "../../scan/librarySlice";
import { createSerialQueue } from "../../utils/serialQueue";
import { STAGING_DIRECTORY } from "../copies/copyFiles";
import type { CopyWithImage } from "../copies/keptCopy";
import { syncAllCopies } from "../copies/syncCopies";
import type { KeepContext } from "../keepContext";
import { getOnlineSession } from "../keepContext";
import type { ExportProgress } from "../keepSlice";
import { setExportProgress } from "../keepSlice";
import { insertExif } from "./insertExif";
import { listLastCopies } from "./listLastCopies";

export interface LastCopyCounts {
  visibleCount: number;
  hiddenCount: number;
}

export type ExportResult = ExportProgress | "access-denied";

/** "Save copies to Photos". */
export interface CopyExporter {
  /** Rejects if the server is unreachable, since a count that is too low can cause data loss. */
  countLastCopies(): Promise<LastCopyCounts>;
  /** Skips hidden copies, which would reappear as new photos. A repeat saves only what is left. */
  exportLastCopies(): Promise<ExportResult>;
  cancelExport(): void;
}

function isOutage(error: unknown): boolean {
  return error instanceof BackendError && (error.status === null || error.status >= 500);
}

export function createCopyExporter(context: KeepContext): CopyExporter {
  const { ports, database, store, sessions, files, runWithCopyLock } = context;
  const { fileStorage, photoLibrary } = ports;
  const runExclusively = createSerialQueue();
  let isCancelled = false;

  async function exportCopy(copy: CopyWithImage): Promise<void> {
    const bytes =
      (await files.readLocalImage(copy)) ??
      (await files.downloadImage(sessions.requireSession(), copy));
    // Android names the new photo after this file.
    const path: StoragePath = `${STAGING_DIRECTORY}/export/Perennial-${copy.image.sha256.slice(0, 20)}.jpg`;
    try {
      await fileStorage.writeFile(path, insertExif(bytes, copy.image.metadata));
      await photoLibrary.savePhoto(await fileStorage.getFileUri(path));
      await runWithCopyLock(() => applyCopyEvent(database, copy, { type: "imageExported" }));
    } finally {
      await fileStorage.deletePath(path);
    }
  }

  async function exportCopies(copies: readonly CopyWithImage[]): Promise<ExportProgress> {
    const totalCount = copies.length;
    let savedCount = 0;
    for (const copy of copies) {
      if (isCancelled || store.getState().keep.account?.userId !== copy.userId) break;
      store.dispatch(setExportProgress({ savedCount, totalCount }));
      try {
        await exportCopy(copy);
        savedCount += 1;
      } catch (error) {
        // One bad copy is reported through the counts; an outage would fail all the others too.
        if (isOutage(error)) break;
      }
    }
    store.dispatch(setExportProgress(null));
    return { savedCount, totalCount };
  }

  async function exportLastCopies(): Promise<ExportResult> {
    isCancelled = false;
    const { account } = store.getState().keep;
    if (account === null) throw new Error("exportLastCopies requires an account");
    if (!canReadLibrary(await photoLibrary.getAccess())) return "access-denied";
    // Retained images can be saved without the server.
    const session = await getOnlineSession(context);
    if (session !== null) await runWithCopyLock(() => syncAllCopies(context, session));
    return exportCopies((await listLastCopies(context, account.userId)).visibleCopies);
  }

  return {
    exportLastCopies: () => runExclusively(exportLastCopies),

    cancelExport() {
      isCancelled = true;
    },

    async countLastCopies() {
      const session = sessions.requireSession();
      await runWithCopyLock(() => syncAllCopies(context, session));
      const { visibleCopies, hiddenCopies } = await listLastCopies(context, session.userId);
      return { visibleCount: visibleCopies.length, hiddenCount: hiddenCopies.length };
    },
  };
}
