import type { SqlConnection } from "../../ports/sqlConnection";

/** Returns the asset id for each of `aliasKeys` that has one. */
export async function loadAliases(
  connection: SqlConnection,
  aliasKeys: readonly string[],
): Promise<Map<string, string>> {
  const rows = await connection.queryRows<{ alias_key: string; asset_id: string }>(
    "SELECT alias_key, asset_id FROM json_each(?) JOIN asset_aliases ON alias_key = value",
    [JSON.stringify(aliasKeys)],
  );
  return new Map(rows.map((row) => [row.alias_key, row.asset_id]));
}

export async function saveAlias(
  connection: SqlConnection,
  aliasKey: string,
  assetId: string,
): Promise<void> {
  await connection.runStatement(
    "INSERT OR REPLACE INTO asset_aliases (alias_key, asset_id) VALUES (?, ?)",
    [aliasKey, assetId],
  );
}
