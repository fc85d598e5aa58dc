import { hash } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import open from "open";

import { readClock } from "../src/time/dateTracker";
import { ensureDemoRoll } from "./cli/ensureDemoRoll";
import { CACHE_DIRECTORY, createProcessClock, resolveDirectory } from "./cli/environment";
import { runCommand, UsageError } from "./cli/runCommand";
import { PANEL_PATH } from "./host/hostApi";
import { probePort } from "./host/probePort";
import { startDevHost } from "./host/startDevHost";
import { startMetro } from "./host/startMetro";
import type { DevKeepServer } from "./keepServer/startDevKeepServer";
import { startDevKeepServer } from "./keepServer/startDevKeepServer";

const DEFAULT_PORT = 8081;
const MAX_PORT = 65_535;

async function choosePort(portText: string | undefined): Promise<number> {
  if (!portText) return probePort(DEFAULT_PORT).catch(() => probePort(0));
  if (!/^\d+$/.test(portText) || Number(portText) > MAX_PORT) {
    throw new UsageError(`PORT must be an integer from 0 to ${MAX_PORT}, got "${portText}".`);
  }
  return probePort(Number(portText)).catch((error: Error) => {
    throw new Error(`PORT ${portText} is not available: ${error.message}`);
  });
}

function startKeepServer(databaseUrl: string | undefined): Promise<DevKeepServer> {
  if (!databaseUrl) return startDevKeepServer();
  return startDevKeepServer({ databaseUrl }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The Keep server cannot use DATABASE_URL: ${error.message || error.code}`);
  });
}

/** A deleted original stays deleted exactly as long as the Keep server has its copy. */
function createOverlayDirectory(databaseUrl: string | undefined, photoDirectory: string): string {
  if (databaseUrl) {
    return path.join(CACHE_DIRECTORY, "overlays", hash("sha256", databaseUrl + photoDirectory));
  }
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "perennial-overlay-"));
  process.once("exit", () => rmSync(temporaryDirectory, { recursive: true, force: true }));
  return temporaryDirectory;
}

async function openBrowser(url: string): Promise<void> {
  const { BROWSER, DISPLAY, WAYLAND_DISPLAY } = process.env;
  const hasDisplay = process.platform !== "linux" || Boolean(DISPLAY || WAYLAND_DISPLAY);
  if (BROWSER === "none" || !hasDisplay) return;
  const reportFailure = (error: Error): void =>
    console.warn(`Cannot open a browser: ${error.message}`);
  await open(url).then((opener) => opener.once("error", reportFailure), reportFailure);
}

async function startDevelopment(): Promise<void> {
  const { PHOTOS, PORT, DATABASE_URL } = process.env;
  const port = await choosePort(PORT);
  const { today, timeZone } = readClock(createProcessClock());
  const photoDirectory = PHOTOS ? resolveDirectory("PHOTOS", PHOTOS) : await ensureDemoRoll(today);
  const keepServer = await startKeepServer(DATABASE_URL);
  const metroUrl = await startMetro();
  console.log(`Reading the photos in ${photoDirectory}…`);
  const host = await startDevHost({
    port,
    timeZone,
    config: {
      photoDirectory,
      keepServerUrl: keepServer.url,
      isKeepPersistent: Boolean(DATABASE_URL),
    },
    webSource: { metroUrl },
    overlayDirectory: createOverlayDirectory(DATABASE_URL, photoDirectory),
    previewDirectory: path.join(CACHE_DIRECTORY, "previews"),
  });

  console.log(`
Perennial is running. Press Ctrl+C to stop it.

  App           ${host.url}/
  App and panel ${host.url}${PANEL_PATH}
  Keep server   ${keepServer.url} (${DATABASE_URL ? "PostgreSQL" : "in memory"})
`);
  await openBrowser(host.url + PANEL_PATH);
}

runCommand(startDevelopment);
