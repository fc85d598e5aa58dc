import type { ChildProcess } from "node:child_process";
import { spawn } from "node:child_process";
import path from "node:path";

const DEV_DIRECTORY = path.dirname(__dirname);

/** Runs the Expo CLI on the dev entry, offline and without its interactive prompts. */
export function spawnExpo(cliArguments: readonly string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: DEV_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      // Otherwise the CLI downloads the native debugger and advertises itself over Bonjour.
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
}
