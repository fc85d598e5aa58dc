import { constants } from "node:os";

/** An invalid argument or environment variable. */
export class UsageError extends Error {}

/** Prints a failure without its stack, and exits with 2 for a `UsageError` and 1 otherwise. */
export function runCommand(command: () => Promise<void>): void {
  // The default signal handlers would skip the "exit" listeners, which clean up.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
  command().catch((error: Error) => {
    console.error(error.message || error);
    process.exit(error instanceof UsageError ? 2 : 1);
  });
}
