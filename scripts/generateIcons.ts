import { copyFile, mkdir, rm } from "node:fs/promises";
import path from "node:path";

import { buildAllFonts } from "react-native-nano-icons/cli";

const ICON_NAMES: readonly string[] = [
  "adjustments-horizontal",
  "archive-box",
  "arrow-down-tray",
  "arrow-path",
  "arrow-top-right-on-square",
  "arrow-up-tray",
  "arrow-uturn-left",
  "bell",
  "calendar",
  "check-circle",
  "chevron-down",
  "chevron-left",
  "chevron-right",
  "chevron-up",
  "clock",
  "cloud",
  "device-phone-mobile",
  "exclamation-triangle",
  "eye",
  "eye-slash",
  "heart",
  "information-circle",
  "lock-closed",
  "map-pin",
  "photo",
  "plus",
  "cog-6-tooth",
  "trash",
  "x-mark",
];

const PROJECT_ROOT = path.resolve(__dirname, "..");
const SOURCE_DIRECTORY = path.join(
  path.dirname(require.resolve("heroicons/package.json")),
  "24/outline",
);
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "assets/generated/icons");
const SVG_DIRECTORY = path.join(OUTPUT_DIRECTORY, "svg");

/** Builds an icon font from the Heroicons that the app uses. */
async function generateIcons(): Promise<void> {
  await rm(SVG_DIRECTORY, { recursive: true, force: true });
  await mkdir(SVG_DIRECTORY, { recursive: true });
  for (const name of ICON_NAMES) {
    await copyFile(
      path.join(SOURCE_DIRECTORY, `${name}.svg`),
      path.join(SVG_DIRECTORY, `${name}.svg`),
    );
  }
  await buildAllFonts(
    [
      {
        inputDir: SVG_DIRECTORY,
        outputDir: OUTPUT_DIRECTORY,
        fontFamily: "icons",
        linking: "dynamic",
      },
    ],
    PROJECT_ROOT,
  );
}

void generateIcons();
