import { existsSync, statSync } from "node:fs";
import path from "node:path";

import type { ControllableClock } from "../standIns/controllableClock";
import { createControllableClock } from "../standIns/controllableClock";
import { UsageError } from "./runCommand";

export const CACHE_DIRECTORY = path.resolve(__dirname, "../../.cache/dev");

/** npm runs scripts in the project root, and records the user's directory in INIT_CWD. */
export function resolveExistingPath(optionName: string, value: string): string {
  if (value === "") throw new UsageError(`${optionName} must not be empty.`);
  const absolutePath = path.resolve(process.env.INIT_CWD ?? ".", value);
  if (!existsSync(absolutePath))
    throw new UsageError(`${optionName} does not exist: ${absolutePath}`);
  return absolutePath;
}

export function resolveDirectory(optionName: string, value: string): string {
  const absolutePath = resolveExistingPath(optionName, value);
  if (statSync(absolutePath).isDirectory()) return absolutePath;
  throw new UsageError(`${optionName} is not a directory: ${absolutePath}`);
}

/** Returns a clock that is stopped at the current time, in the zone of the process. */
export function createProcessClock(): ControllableClock {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (!timeZone || timeZone === "Etc/Unknown") {
    throw new UsageError(`TZ must be an IANA zone such as Europe/Paris, got "${process.env.TZ}".`);
  }
  return createControllableClock({ now: Date.now(), timeZone });
}
