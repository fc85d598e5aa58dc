import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["tests/**/*.test.ts"],
    // tests/native runs under Jest and tests/browser under Playwright.
    exclude: ["tests/native/**", "tests/browser/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
