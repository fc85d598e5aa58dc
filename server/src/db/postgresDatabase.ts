import type { FastifyBaseLogger } from "fastify";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import type { Database } from "../dependencies";
import { migrateDatabase } from "./migrate";
import { createPool } from "./pool";
import { createAccountRepository } from "./repositories/accounts";
import { createCopyRepository } from "./repositories/copies";
import { createCrashRepository } from "./repositories/crashes";
import { createOrphanRepository } from "./repositories/orphans";
import { createPurchaseRepository } from "./repositories/purchases";
import type { Schema } from "./schema";

/** Applies pending migrations, then connects. */
export async function openPostgresDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<Database> {
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  const db = new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  return {
    accounts: createAccountRepository(db, pool),
    purchases: createPurchaseRepository(db, pool),
    copies: createCopyRepository(db, pool),
    orphans: createOrphanRepository(db),
    crashes: createCrashRepository(db),
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
      }),
    async checkHealth() {
      await pool.query("SELECT 1");
    },
    close: () => pool.end(),
  };
}
