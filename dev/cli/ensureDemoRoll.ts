import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";

import type { CalendarDate } from "../../src/time/calendarDate";
import { writeDemoRoll } from "../demoRoll/writeDemoRoll";
import { CACHE_DIRECTORY } from "./environment";

const PARENT_DIRECTORY = path.join(CACHE_DIRECTORY, "demo-roll");

/** Returns the directory of the demo roll for `today`, which replaces that of any other day. */
export async function ensureDemoRoll(today: CalendarDate): Promise<string> {
  const outputDirectory = path.join(PARENT_DIRECTORY, today);
  if (existsSync(outputDirectory)) return outputDirectory;

  console.error("Drawing the demo camera roll…");
  await rm(PARENT_DIRECTORY, { recursive: true, force: true });
  await mkdir(PARENT_DIRECTORY, { recursive: true });
  // An interrupted run must not leave a partial roll under the final name.
  const temporaryDirectory = await mkdtemp(`${outputDirectory}-`);
  await writeDemoRoll(temporaryDirectory, today);
  await rename(temporaryDirectory, outputDirectory);
  return outputDirectory;
}
