// Exports the iOS and Android production bundles, and fails if they contain non-app code.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findBundleProblems } from "./bundleProblems";

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8")) as Content;
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...platformArguments,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "inherit",
    },
  );
}

function checkBundle(outputDirectory: string, platform: Platform): void {
  const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, "metadata.json"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  const problems = findBundleProblems(sources);

  const megabyteCount = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} sources, ${megabyteCount} MB of Hermes bytecode, ${problems.length} problems`,
  );
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "perennial-bundles-"));
  try {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles();
