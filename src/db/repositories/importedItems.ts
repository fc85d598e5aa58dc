import type { StoragePath } from "../../ports/fileStorage";
import type { SqlConnection } from "../../ports/sqlConnection";

export interface ImportedItem {
  assetId: string;
  importId: number;
  /** Prefixed with the format. Null if only the content identifies the photo. */
  externalId: string | null;
  /** Of the file in the export, before any overlay is drawn. */
  contentHash: string;
  isIndexed: boolean;
  byteCount: number;

  // The rest is stored in `assets`.
  mediaPath: StoragePath;
  width: number;
  height: number;
  takenAt: number;
  utcOffsetMinutes: number;
}

export async function listImportedItems(connection: SqlConnection): Promise<ImportedItem[]> {
  const rows = await connection.queryRows<Omit<ImportedItem, "isIndexed"> & { isIndexed: number }>(
    `SELECT asset_id AS assetId, import_id AS importId, external_id AS externalId,
       content_hash AS contentHash, is_indexed AS isIndexed, byte_count AS byteCount,
       media_path AS mediaPath, width, height, taken_at AS takenAt,
       utc_offset_minutes AS utcOffsetMinutes
     FROM imported_items JOIN assets ON assets.id = asset_id`,
  );
  return rows.map((row) => ({ ...row, isIndexed: row.isIndexed === 1 }));
}

export function saveImportedItems(
  connection: SqlConnection,
  items: readonly ImportedItem[],
): Promise<void> {
  return connection.runStatement(
    `INSERT OR REPLACE INTO imported_items
       (asset_id, import_id, external_id, content_hash, is_indexed, byte_count)
     SELECT value ->> 'assetId', value ->> 'importId', value ->> 'externalId',
       value ->> 'contentHash', value ->> 'isIndexed', value ->> 'byteCount'
     FROM json_each(?)`,
    [JSON.stringify(items)],
  );
}

export async function listMediaPaths(
  connection: SqlConnection,
  importId: number,
): Promise<StoragePath[]> {
  const rows = await connection.queryRows<{ media_path: StoragePath }>(
    "SELECT media_path FROM imported_items JOIN assets ON assets.id = asset_id WHERE import_id = ?",
    [importId],
  );
  return rows.map((row) => row.media_path);
}

/** Deletes their rows of `assets` too. Call it in a transaction. */
export async function deleteImportedItems(
  connection: SqlConnection,
  importId: number,
): Promise<void> {
  await connection.runStatement(
    "DELETE FROM assets WHERE id IN (SELECT asset_id FROM imported_items WHERE import_id = ?)",
    [importId],
  );
  await connection.runStatement("DELETE FROM imported_items WHERE import_id = ?", [importId]);
}
