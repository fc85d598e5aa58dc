import { deleteImportedItems, listMediaPaths } from "../db/repositories/importedItems";
import { deleteImport, listUnclosedImports, setImportStatus } from "../db/repositories/imports";
import type { StoragePath } from "../ports/fileStorage";
import type { ServiceContext } from "../services/serviceContext";

export function getMediaDirectory(importId: number): StoragePath {
  return `documents/imports/${importId}`;
}

/** Deletes the rows before the files, so that no photo is ever listed without its file. */
export async function removeImport(
  { ports, database }: ServiceContext,
  importId: number,
): Promise<void> {
  await database.runTransaction(async (connection) => {
    await deleteImportedItems(connection, importId);
    await setImportStatus(connection, importId, "removing");
  });
  await ports.fileStorage.deletePath(getMediaDirectory(importId));
  await deleteImport(database, importId);
}

/** Removes an import that added nothing, and the files that an interrupted one never committed. */
export async function closeImport(
  context: ServiceContext,
  importId: number,
  status: "complete" | "interrupted",
): Promise<void> {
  const { fileStorage } = context.ports;
  const mediaPaths = new Set(await listMediaPaths(context.database, importId));
  if (mediaPaths.size === 0) return removeImport(context, importId);

  if (status === "interrupted") {
    for (const file of await fileStorage.listFiles(getMediaDirectory(importId))) {
      if (!mediaPaths.has(file.path)) await fileStorage.deletePath(file.path);
    }
  }
  await setImportStatus(context.database, importId, status);
}

/** Cleans up after a kill. No import may be running. */
export async function recoverImports(context: ServiceContext): Promise<void> {
  for (const { id, status } of await listUnclosedImports(context.database)) {
    if (status === "removing") await removeImport(context, id);
    else await closeImport(context, id, "interrupted");
  }
}
