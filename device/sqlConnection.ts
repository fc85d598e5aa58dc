import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "../src/ports/sqlConnection";

const DATABASE_NAME = "perennial.db";

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync("PRAGMA journal_mode = WAL");

  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
  };
}
