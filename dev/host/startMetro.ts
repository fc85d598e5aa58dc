import { retry } from "es-toolkit";

import { probePort } from "./probePort";
import { spawnExpo } from "./spawnExpo";

const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 180_000;

/**
 * Starts Metro and returns its URL once the first bundle is built.
 * Metro and this process exit together.
 */
export async function startMetro(): Promise<string> {
  const port = await probePort(0);
  const metro = spawnExpo(["start", "--localhost", "--port", String(port)]);
  process.once("exit", () => metro.kill());
  metro.once("exit", (exitCode) => process.exit(exitCode ?? 1));

  const metroUrl = `http://localhost:${port}`;
  const page = await retry(() => fetch(metroUrl, { headers: { accept: "text/html" } }), {
    delay: POLL_INTERVAL_MS,
    retries: STARTUP_TIMEOUT_MS / POLL_INTERVAL_MS,
  });
  // The browser would show a blank page while Metro builds the bundle.
  for (const [, bundlePath] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
  }
  return metroUrl;
}
