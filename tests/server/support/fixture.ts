import { afterAll, afterEach, beforeAll, vi } from "vitest";

import type {
  DevKeepServer,
  DevKeepServerOptions,
} from "../../../dev/keepServer/startDevKeepServer";
import { createApp } from "../../../server/src/app";
import { runMaintenance } from "../../../server/src/maintenance";
import { registerAccount, registerSubscriber } from "../../support/keepServer";
import { KeepClient } from "./keepClient";

const SILENT_LOGGER = createApp({ logLevel: "silent", trustedProxies: [] }).log;

type Overrides = DevKeepServerOptions["overrides"];
export type StartServer = (overrides: Overrides) => Promise<DevKeepServer>;

/** Runs one server for the enclosing suite. Its clock and all spies are reset after each test. */
export function setUpServer(startServer: StartServer, overrides: Overrides = {}) {
  let server: DevKeepServer;
  let clockOffsetMs = 0;

  function getTime() {
    return Date.now() + clockOffsetMs;
  }

  beforeAll(async () => {
    server = await startServer({ getTime, ...overrides });
  });
  afterEach(() => {
    clockOffsetMs = 0;
    vi.restoreAllMocks();
  });
  afterAll(() => server?.close());

  return {
    get server() {
      return server;
    },
    getTime,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    createClient: (token?: string) => new KeepClient(server, token),
    async createAccount() {
      const account = await registerAccount(server.url);
      return { ...account, client: new KeepClient(server, account.token) };
    },
    async createSubscriber() {
      const account = await registerSubscriber(server.url);
      return { ...account, client: new KeepClient(server, account.token) };
    },
    runMaintenance: () => runMaintenance({ ...server.dependencies, logger: SILENT_LOGGER }),
    async hasBlob(blobKey: string) {
      const blob = await server.dependencies.blobStore.openBlob(blobKey);
      blob?.stream.destroy();
      return blob !== undefined;
    },
  };
}

export type Fixture = ReturnType<typeof setUpServer>;
