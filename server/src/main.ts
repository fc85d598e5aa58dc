import closeWithGrace from "close-with-grace";

import { parseConfig } from "./config";
import { startServer } from "./startServer";

const SHUTDOWN_TIMEOUT_MS = 25_000;

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A refused connection to a host with several addresses is an AggregateError with no message.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return [error.message, ...causes.filter(Boolean).map(describeError)].join(" ").trim();
}

async function main(): Promise<void> {
  const app = await startServer(parseConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err === undefined) app.log.info({ signal }, "shutting down");
    else app.log.error({ err }, "shutting down after an uncaught error");
    await app.close();
  });
}

main().catch((error: unknown) => {
  console.error(`The server failed to start. ${describeError(error)}`);
  process.exit(1);
});
