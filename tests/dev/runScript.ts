import { spawnSync } from "node:child_process";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const SCRIPT_TIMEOUT_MS = 60_000;

/** Runs a TypeScript file as its npm script does. */
export function runScript(scriptPath: string, args: string[], env: Record<string, string> = {}) {
  return spawnSync(process.execPath, ["--import", "tsx", scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, TZ: "UTC", ...env },
    encoding: "utf8",
    timeout: SCRIPT_TIMEOUT_MS,
  });
}
