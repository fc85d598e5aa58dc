import { Client } from "pg";
import { afterAll, beforeAll, expect, onTestFinished, vi } from "vitest";

import type { TemporaryStorage } from "../../support/keepServer";
import { createTemporaryStorage } from "../../support/keepServer";
import { KeepClient } from "./keepClient";
import { insertSubscriber, spawnProductionServer } from "./serverProcess";

export const WAIT_OPTIONS = { timeout: 30_000 };

/** Gives the enclosing suite one temporary storage, on which each test runs its own server process. */
export function setUpProduction() {
  let storage: TemporaryStorage;

  beforeAll(async () => {
    storage = await createTemporaryStorage();
  });
  afterAll(() => storage?.remove());

  return {
    get storage() {
      return storage;
    },

    async startWithSubscriber(variables: Record<string, string> = {}) {
      const server = await spawnProductionServer(storage, variables);
      onTestFinished(async () => {
        await server.stop("SIGKILL");
      });
      const account = await insertSubscriber(server.url, storage.database);
      return { server, account, client: new KeepClient(server, account.token) };
    },

    /** Holds the user's row lock, so that an upload blocks inside its commit transaction. */
    async blockCommits(userId: string) {
      const connection = new Client(storage.database.url);
      await connection.connect();
      onTestFinished(() => connection.end());
      await connection.query("BEGIN");
      await connection.query("SELECT FROM users WHERE id = $1 FOR UPDATE", [userId]);
      return {
        waitUntilBlocked: () =>
          vi.waitFor(async () => {
            const rows = await storage.database.query(
              "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
            );
            expect(rows).toHaveLength(1);
          }, WAIT_OPTIONS),
        release: () => connection.query("ROLLBACK"),
      };
    },
  };
}
