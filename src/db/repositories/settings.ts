import type { SqlConnection } from "../../ports/sqlConnection";
import type { Settings } from "../../settings/settings";
import { DEFAULT_SETTINGS } from "../../settings/settings";

export async function loadSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.queryRows<{ key: string; json_value: string }>(
    "SELECT key, json_value FROM settings",
  );
  const storedEntries = rows.map((row) => [row.key, JSON.parse(row.json_value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export async function saveSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await connection.runStatement(
      "INSERT OR REPLACE INTO settings (key, json_value) VALUES (?, ?)",
      [key, JSON.stringify(value)],
    );
  }
}
