// Used by both Vitest and Playwright, so this file imports neither.
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Session } from "../../api/accounts";
import { sessionSchema } from "../../api/accounts";
import { createDevPurchaseProof } from "../../dev/keepServer/devPurchase";
import type { DevKeepServer, DevKeepServerOptions } from "../../dev/keepServer/startDevKeepServer";
import { startDevKeepServer } from "../../dev/keepServer/startDevKeepServer";
import { DAY_MS } from "../../server/src/limits";
import type { TemporaryDatabase } from "./postgres";
import { createTemporaryDatabase } from "./postgres";

export interface TestAccount extends Session {
  password: string;
}

/** An empty database and an empty image directory. */
export interface TemporaryStorage {
  database: TemporaryDatabase;
  directory: string;
  remove(): Promise<void>;
}

export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const database = await createTemporaryDatabase();
  const parentDirectory = await mkdtemp(join(tmpdir(), "perennial-keep-"));
  return {
    database,
    directory: join(parentDirectory, "images"),
    async remove() {
      await rm(parentDirectory, { recursive: true, force: true });
      await database.drop();
    },
  };
}

/** Starts a server on a free loopback port. `close` also removes its database and images. */
export async function startTestKeepServer(
  backend: "memory" | "postgres" = "memory",
  options: Pick<DevKeepServerOptions, "port" | "overrides"> = {},
): Promise<DevKeepServer> {
  if (backend === "memory") return startDevKeepServer(options);
  const storage = await createTemporaryStorage();
  const server = await startDevKeepServer({
    ...options,
    databaseUrl: storage.database.url,
    storageDirectory: storage.directory,
  });
  return {
    ...server,
    async close() {
      await server.close();
      await storage.remove();
    },
  };
}

async function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { ...headers, "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function registerAccount(serverUrl: string): Promise<TestAccount> {
  const credentials = { email: `${randomUUID()}@example.com`, password: "correct horse battery" };
  const session = sessionSchema.parse(await postJson(`${serverUrl}/auth/register`, credentials));
  return { ...session, password: credentials.password };
}

/** Registers an account with a one-year dev purchase whose `purchaseId` is the user id. */
export async function registerSubscriber(serverUrl: string): Promise<TestAccount> {
  const account = await registerAccount(serverUrl);
  const proof = createDevPurchaseProof({
    purchaseId: account.userId,
    expiresAt: Date.now() + 365 * DAY_MS,
    isRevoked: false,
  });
  await postJson(`${serverUrl}/entitlement`, proof, { authorization: `Bearer ${account.token}` });
  return account;
}
