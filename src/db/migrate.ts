import type { Database } from "./database";
import { MIGRATIONS } from "./migrations";

/** Commits each pending migration together with its version, so an interrupted upgrade resumes. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: currentVersion }] = await database.queryRows<{ user_version: number }>(
    "PRAGMA user_version",
  );
  if (currentVersion > migrations.length) {
    throw new Error(
      `Database version ${currentVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let version = currentVersion; version < migrations.length; version += 1) {
    await database.runTransaction(async (connection) => {
      await connection.executeScript(migrations[version]);
      await connection.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
