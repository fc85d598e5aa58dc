import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";

import createAppConfig from "../../app.config";
import { DARK_COLORS, LIGHT_COLORS } from "../../src/styles/theme";

function runJsonCommand(...commandArguments: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return JSON.parse(
    execFileSync("npx", [...commandArguments, "--json"], { env, encoding: "utf8" }),
  );
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("the introspected config", () => {
  let ios: any;
  let androidManifest: any;
  let androidStrings: any;

  beforeAll(() => {
    const { modResults } = runJsonCommand("expo", "config", "--type", "introspect")._internal;
    ios = modResults.ios;
    androidStrings = modResults.android.strings.resources.string;
    androidManifest = modResults.android.manifest.manifest;
  });

  test("the widget's App Group is the only iOS entitlement", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.security.application-groups": ["group.app.perennial.photos"],
    });
  });

  test("iOS declares only the permissions that are used", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(usageKeys.sort()).toEqual([
      // A build phase of expo-dev-client removes this one from release builds.
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(["UIBackgroundModes", "NSSupportsLiveActivities"])("iOS does not declare %s", (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  test("iOS does not allow arbitrary cleartext requests", () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("Android declares only the permissions that are used", () => {
    const permissions = androidManifest["uses-permission"]
      .filter(({ $ }: any) => $["tools:node"] !== "remove")
      .map(({ $ }: any) => $["android:name"]);
    expect(permissions.sort()).toEqual([
      "android.permission.ACCESS_MEDIA_LOCATION",
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.android.vending.BILLING",
    ]);
  });

  test("Android does not mirror the layout on a right-to-left phone", () => {
    const setting = androidStrings.find(({ $ }: any) => $.name === "ExpoLocalization_supportsRTL");
    expect(setting._).toBe("false");
  });

  test("Android uses the app's own backup rules", () => {
    expect(androidManifest.application[0].$).toMatchObject({
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });
});

test("iOS autolinks the local photos module", () => {
  const { modules } = runJsonCommand("expo-modules-autolinking", "resolve", "--platform", "apple");
  expect(modules.find(({ packageName }: any) => packageName === "local-photos")).toMatchObject({
    modules: [{ class: "LocalPhotosModule" }],
  });
});

test("every image that the config names exists", () => {
  const imagePaths = JSON.stringify(createAppConfig()).match(/\.\/assets\/[^"]+/g) ?? [];
  expect(imagePaths.filter((imagePath) => existsSync(imagePath))).toHaveLength(5);
});

test("the splash screen has the theme's page colors", () => {
  expect(createAppConfig().plugins).toContainEqual([
    "expo-splash-screen",
    expect.objectContaining({
      backgroundColor: LIGHT_COLORS.page,
      dark: { backgroundColor: DARK_COLORS.page },
    }),
  ]);
});

describe("KEEP_BACKEND_URL", () => {
  function readBackendUrl(nodeEnv: string | undefined, backendUrl: string | undefined) {
    vi.stubEnv("NODE_ENV", nodeEnv);
    vi.stubEnv("KEEP_BACKEND_URL", backendUrl);
    return createAppConfig().extra?.backendUrl;
  }

  test.each([undefined, ""])("is optional (%j)", (backendUrl) => {
    expect(readBackendUrl("production", backendUrl)).toBeUndefined();
  });

  test("accepts HTTPS in a release build", () => {
    expect(readBackendUrl("production", "https://keep.example")).toBe("https://keep.example");
  });

  test("accepts HTTP in a development build", () => {
    expect(readBackendUrl("development", "http://keep.local:3000")).toBe("http://keep.local:3000");
  });

  test.each(["production", undefined])("rejects HTTP when NODE_ENV is %s", (nodeEnv) => {
    expect(() => readBackendUrl(nodeEnv, "http://keep.example")).toThrow(/KEEP_BACKEND_URL/);
  });

  test("rejects a value that is not a URL", () => {
    expect(() => readBackendUrl("development", "keep.example")).toThrow(/KEEP_BACKEND_URL/);
  });
});

test("BUILD_NUMBER must be a positive integer", () => {
  vi.stubEnv("BUILD_NUMBER", "1.2");
  expect(createAppConfig).toThrow(/BUILD_NUMBER/);
});
