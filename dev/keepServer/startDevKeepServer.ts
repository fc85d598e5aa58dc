import cors from "@fastify/cors";
import { mapValues } from "es-toolkit";

import { createApp, registerRoutes } from "../../server/src/app";
import { DEFAULT_STORAGE_DIRECTORY } from "../../server/src/config";
import { openPostgresDatabase } from "../../server/src/db/postgresDatabase";
import type { Dependencies } from "../../server/src/dependencies";
import type { Limits } from "../../server/src/limits";
import { DEFAULT_LIMITS } from "../../server/src/limits";
import type { MailMessage } from "../../server/src/mail/mailer";
import { openDirectoryBlobStore } from "../../server/src/storage/directoryBlobStore";
import type { Faults } from "./controls";
import { MAIL_PATH } from "./controls";
import { createDevVerifier } from "./devVerifier";
import { registerFaultInjection } from "./faults";
import { createMemoryBlobStore } from "./memory/memoryBlobStore";
import { createMemoryDatabase } from "./memory/memoryDatabase";
import { registerTestLogins } from "./testLogins";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Every dev and test client has the loopback address, so the limits per address are lifted. */
export const DEV_LIMITS: Limits = {
  ...DEFAULT_LIMITS,
  rateLimits: mapValues(DEFAULT_LIMITS.rateLimits, (limit, name) =>
    name.endsWith("PerAddress") ? { ...limit, requestCount: 1_000_000 } : limit,
  ),
};

export interface DevKeepServerOptions {
  /** Defaults to a free port. */
  port?: number;
  host?: string;
  /** If set, rows go to PostgreSQL and images to `storageDirectory`. Otherwise both are in memory. */
  databaseUrl?: string;
  storageDirectory?: string;
  /** Replaces individual dependencies, such as the clock or the limits. */
  overrides?: Partial<Dependencies>;
}

export interface DevKeepServer {
  url: string;
  dependencies: Dependencies;
  /** The messages that the server has sent, oldest first. */
  sentMail: MailMessage[];
  /** Replaces the active faults; `{}` clears them. */
  setFaults(faults: Faults): void;
  close(): Promise<void>;
}

/** Starts the production routes with a dev purchase verifier, a recording mailer and test logins. */
export async function startDevKeepServer({
  port = 0,
  host = "127.0.0.1",
  databaseUrl,
  storageDirectory = DEFAULT_STORAGE_DIRECTORY,
  overrides,
}: DevKeepServerOptions = {}): Promise<DevKeepServer> {
  const app = createApp({ logLevel: "silent", trustedProxies: [] });
  const sentMail: MailMessage[] = [];
  const verifier = createDevVerifier();

  async function recordMessage(message: MailMessage): Promise<void> {
    sentMail.push(message);
  }

  const database = databaseUrl
    ? await openPostgresDatabase(databaseUrl, app.log)
    : createMemoryDatabase();
  const dependencies: Dependencies = {
    database,
    blobStore: databaseUrl
      ? await openDirectoryBlobStore(storageDirectory)
      : createMemoryBlobStore(),
    purchaseVerifiers: { apple: verifier, google: verifier },
    mail: { mailer: { sendMessage: recordMessage }, getPublicUrl: () => app.listeningOrigin },
    limits: DEV_LIMITS,
    getTime: () => Date.now(),
    ...overrides,
  };
  await registerTestLogins(app, dependencies);

  // A request delayed by a fault must not delay shutdown.
  app.addHook("preClose", async () => app.server.closeAllConnections());
  app.addHook("onClose", () => database.close());
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: ["etag", "retry-after"],
  });
  const setFaults = registerFaultInjection(app);
  app.get(MAIL_PATH, async () => sentMail);
  await registerRoutes(app, dependencies);

  const url = await app.listen({ host, port });
  return { url, dependencies, sentMail, setFaults, close: () => app.close() };
}
