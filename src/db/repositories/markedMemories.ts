import type { SqlConnection } from "../../ports/sqlConnection";

export async function insertMarkedMemory(
  connection: SqlConnection,
  assetId: string,
): Promise<void> {
  await connection.runStatement("INSERT OR IGNORE INTO marked_memories (asset_id) VALUES (?)", [
    assetId,
  ]);
}

export async function deleteMarkedMemory(
  connection: SqlConnection,
  assetId: string,
): Promise<void> {
  await connection.runStatement("DELETE FROM marked_memories WHERE asset_id = ?", [assetId]);
}
