import { expect, test } from "vitest";

import { findBundleProblems } from "../../scripts/bundleProblems";

const APP_SOURCES = ["/index.ts", "/device/photoLibrary.ts", "/src/app/index.tsx"];

test("app code and a dependency's own dev directory are allowed", () => {
  const sources = [...APP_SOURCES, "/api/copies.ts", "/node_modules/library/dev/index.js"];
  expect(findBundleProblems(sources)).toEqual([]);
});

test.each([
  "/dev/widget/recordingWidget.ts",
  "/tests/support/assets.ts",
  "/server/src/limits.ts",
  "/node_modules/@perennial/dev/index.ts",
])("%s is reported", (source) => {
  expect(findBundleProblems([...APP_SOURCES, source])).toEqual([
    `The bundle must not contain ${source}`,
  ]);
});

test("a source map with another path format does not pass", () => {
  expect(findBundleProblems(APP_SOURCES.map((source) => `/checkout${source}`))).toHaveLength(3);
});
