// Also used by the benchmarks, so this file does not import Vitest.
import { spawn } from "node:child_process";
import { once } from "node:events";

import { KEEP_PRODUCT_ID } from "../../../api/entitlement";
import type { TemporaryStorage, TestAccount } from "../../support/keepServer";
import { registerAccount } from "../../support/keepServer";
import type { TemporaryDatabase } from "../../support/postgres";

const LISTENING_PATTERN = /Server listening at (http:\/\/127\.0\.0\.1:\d+)\D/;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Returns everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Returns the exit code, or null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a TypeScript server with only the given variables. Rejects with its output if it exits early. */
export async function spawnServer(
  scriptPath: string,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", scriptPath], {
    env: { NODE_ENV: "production", ...variables },
  });
  const closed = once(child, "close");
  const chunks: string[] = [];
  const getOutput = () => chunks.join("");
  child.stdout.setEncoding("utf8").on("data", (chunk: string) => chunks.push(chunk));
  child.stderr.setEncoding("utf8").on("data", (chunk: string) => chunks.push(chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", function findUrl() {
      const match = LISTENING_PATTERN.exec(getOutput());
      if (match === null) return;
      child.stdout.off("data", findUrl);
      resolve(match[1]);
    });
    closed.then(([exitCode]) => reject(new Error(`Exit code ${exitCode}: ${getOutput()}`)), reject);
  });

  return {
    url,
    pid: child.pid!,
    getOutput,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}

/** Runs the production entry point on a free port. */
export function spawnProductionServer(
  storage: TemporaryStorage,
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  return spawnServer("server/src/main.ts", {
    DATABASE_URL: storage.database.url,
    STORAGE_DIRECTORY: storage.directory,
    PORT: "0",
    ...variables,
  });
}

/** The production server has no route that grants access without a store, so this writes the row. */
export async function insertSubscriber(
  serverUrl: string,
  database: TemporaryDatabase,
): Promise<TestAccount> {
  const account = await registerAccount(serverUrl);
  await database.query(
    `INSERT INTO purchases (store, purchase_id, user_id, product_id, expires_at, is_in_good_standing, refresh_at)
     VALUES ('apple', gen_random_uuid(), $1, $2, now() + interval '1 day', true, now() + interval '1 day')`,
    [account.userId, KEEP_PRODUCT_ID],
  );
  return account;
}
