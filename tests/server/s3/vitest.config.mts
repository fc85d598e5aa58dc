import { defineConfig } from "vitest/config";

// Separate from `npm test`, because it needs SeaweedFS's `weed` on PATH.
export default defineConfig({
  test: {
    include: ["tests/server/s3/*.s3.ts"],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
