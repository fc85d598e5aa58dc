// expo-sqlite's async API over real SQLite, with each platform's parameter binding.
import path from "node:path";

import Database from "better-sqlite3";

import { Paths, toLocalPath } from "./expoFileSystem";
import { phone } from "./phone";

const openDatabases: Database.Database[] = [];

// iOS binds every number as a double, as better-sqlite3 does. Android binds whole numbers as longs.
function convertParameters(parameters: unknown[]) {
  if (phone.os === "ios") return parameters;
  return parameters.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));
}

export async function openDatabaseAsync(databaseName: string) {
  const database = new Database(path.join(toLocalPath(Paths.document.uri), databaseName));
  openDatabases.push(database);
  return {
    async execAsync(sql: string) {
      database.exec(sql);
    },
    runAsync: async (sql: string, parameters: unknown[]) =>
      database.prepare(sql).run(convertParameters(parameters)),
    getAllAsync: async (sql: string, parameters: unknown[]) =>
      database.prepare(sql).all(convertParameters(parameters)),
  };
}

export function closeDatabases() {
  for (const database of openDatabases.splice(0)) database.close();
}
