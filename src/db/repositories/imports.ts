import type { ExportFormat } from "../../import/importProblem";
import type { SqlConnection } from "../../ports/sqlConnection";

export type ImportStatus = "running" | "interrupted" | "complete" | "removing";

export interface ImportRecord {
  id: number;
  formats: ExportFormat[];
  startedAt: number;
  status: ImportStatus;
  photoCount: number;
  byteCount: number;
}

/** Resumes an interrupted import of the same formats, or inserts one. Returns its id. */
export async function beginImport(
  connection: SqlConnection,
  formats: readonly ExportFormat[],
  startedAt: number,
): Promise<number> {
  const [{ id }] = await connection.queryRows<{ id: number }>(
    `INSERT OR REPLACE INTO imports (id, formats, started_at, status)
     VALUES ((SELECT MAX(id) FROM imports WHERE formats = ? AND status = 'interrupted'), ?, ?, 'running')
     RETURNING id`,
    [formats.join(), formats.join(), startedAt],
  );
  return id;
}

export function setImportStatus(
  connection: SqlConnection,
  importId: number,
  status: ImportStatus,
): Promise<void> {
  return connection.runStatement("UPDATE imports SET status = ? WHERE id = ?", [status, importId]);
}

export function deleteImport(connection: SqlConnection, importId: number): Promise<void> {
  return connection.runStatement("DELETE FROM imports WHERE id = ?", [importId]);
}

/** Lists the imports that have photos, newest first. */
export async function listImports(connection: SqlConnection): Promise<ImportRecord[]> {
  const rows = await connection.queryRows<Omit<ImportRecord, "formats"> & { formats: string }>(
    `SELECT id, formats, started_at AS startedAt, status,
       COUNT(asset_id) AS photoCount, TOTAL(byte_count) AS byteCount
     FROM imports JOIN imported_items ON import_id = id
     GROUP BY id ORDER BY started_at DESC, id DESC`,
  );
  return rows.map((row) => ({ ...row, formats: row.formats.split(",") as ExportFormat[] }));
}

export function listUnclosedImports(
  connection: SqlConnection,
): Promise<Pick<ImportRecord, "id" | "status">[]> {
  return connection.queryRows(
    "SELECT id, status FROM imports WHERE status IN ('running', 'removing')",
  );
}
