import type { Migration } from "kysely";
import { Kysely, Migrator, PostgresDialect } from "kysely";
import { Pool } from "pg";

import { createTables } from "./migrations/0001CreateTables";
import { CONNECTION_TIMEOUT_MS } from "./pool";

/** Applied in order of name. Never edit a released migration: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  "0001-create-tables": createTables,
};

/** Concurrent calls are safe: the migrator runs in a transaction under an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A separate pool, because a migration may outlast the request pool's statement timeout.
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error !== undefined)
      throw new Error("Cannot migrate the database at DATABASE_URL.", { cause: error });
  } finally {
    await db.destroy();
  }
}
