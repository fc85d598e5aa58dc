import { defineConfig } from "@playwright/test";

import { findChromium } from "./tests/browser/support/findChromium";

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
