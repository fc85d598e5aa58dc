import { once } from "node:events";
import path from "node:path";

import { spawnExpo } from "../../../dev/host/spawnExpo";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../../dev/dist");

/** Returns the directory of a production-mode web build: `WEB_BUILD_DIRECTORY`, or a new export. */
export async function exportWebBuild() {
  if (process.env.WEB_BUILD_DIRECTORY) return path.resolve(process.env.WEB_BUILD_DIRECTORY);
  const expo = spawnExpo(["export", "--platform", "web", "--output-dir", EXPORT_DIRECTORY]);
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
  return EXPORT_DIRECTORY;
}
