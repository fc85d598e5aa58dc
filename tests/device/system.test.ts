import { beforeEach, expect, test, vi } from "vitest";

import { crashReportSchema } from "../../api/crashes";
import { clearImageCacheInBackground } from "../../device/imageCache";
import { createSystem } from "../../device/system";
import { bitmaps } from "./doubles/bitmaps";
import { setPhone } from "./doubles/phone";
import { setAppState } from "./doubles/reactNative";

vi.mock("react-native", () => import("./doubles/reactNative"));
vi.mock("expo-image", () => import("./doubles/expoImage"));
vi.mock("expo-application", () => ({ nativeApplicationVersion: "1.2.0", nativeBuildVersion: "7" }));

beforeEach(() => setAppState("active"));

function recordForegroundChanges(states: Parameters<typeof setAppState>[0][]) {
  const changes: boolean[] = [];
  const unsubscribe = createSystem().subscribeToForeground((value) => changes.push(value));
  for (const state of states) setAppState(state);
  unsubscribe();
  return changes;
}

test("leaving and returning reports one transition each", () => {
  const changes = recordForegroundChanges(["inactive", "background", "inactive", "active"]);
  expect(changes).toEqual([false, true]);
});

test("an iOS system dialog reports no transition", () => {
  expect(recordForegroundChanges(["inactive", "active"])).toEqual([]);
});

test.each([
  ["ios", { osName: "iOS", osVersion: "18.2" }],
  ["android", { osName: "Android", osVersion: "15" }],
] as const)("the versions on %s are valid in a crash report", (os, expectedVersions) => {
  setPhone(os);
  const report = { errorType: "Error", frames: [], ...createSystem().getVersionInfo() };
  expect(crashReportSchema.parse(report)).toMatchObject({
    appVersion: "1.2.0 (7)",
    ...expectedVersions,
  });
});

test("the image disk cache is cleared in the background", () => {
  bitmaps.diskCache.set("scored photo", { data: Buffer.alloc(4), width: 1, height: 1 });
  clearImageCacheInBackground(createSystem());
  setAppState("background");
  expect(bitmaps.diskCache.size).toBe(0);
});
