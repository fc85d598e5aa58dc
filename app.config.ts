import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.perennial.photos";

// The page colors of src/styles/theme.ts. Expo loads this file alone, so it cannot import them.
const LIGHT_PAGE_COLOR = "#EEEEEE";
const DARK_PAGE_COLOR = "#44403B";

/** Permissions that the template or a library's dependencies declare, and the app never uses. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-network: the IP address.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store: biometric unlock.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-application: install attribution.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications: push messages and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Returns undefined if KEEP_BACKEND_URL is unset, which builds the app without Keep. */
function readBackendUrl(): string | undefined {
  const backendUrl = process.env.KEEP_BACKEND_URL;
  if (!backendUrl) return undefined;
  // Expo CLI sets NODE_ENV to "development" for debug builds only.
  const allowedProtocols =
    process.env.NODE_ENV === "development" ? ["https:", "http:"] : ["https:"];
  if (!URL.canParse(backendUrl) || !allowedProtocols.includes(new URL(backendUrl).protocol)) {
    throw new Error(
      `KEEP_BACKEND_URL must be an https:// URL (http:// is accepted in a development build only), but is "${backendUrl}"`,
    );
  }
  return backendUrl;
}

function readBuildNumber(): number {
  const buildNumber = process.env.BUILD_NUMBER || "1";
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, but is "${buildNumber}"`);
  }
  return Number(buildNumber);
}

export default function createAppConfig(): ExpoConfig {
  return {
    name: "Perennial",
    slug: "perennial",
    scheme: "perennial",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    experiments: { reactCompiler: true },
    extra: { backendUrl: readBackendUrl() },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(readBuildNumber()),
      appleTeamId: process.env.APPLE_TEAM_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Local networking lets a development build reach Metro.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      versionCode: readBuildNumber(),
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
        backgroundColor: "#D6D3D1",
      },
    },
    plugins: [
      "./plugins/withoutPushCapabilities",
      "./plugins/withBackupRules",
      "expo-router",
      "expo-iap",
      // The app is in English only, and Android would mirror it on a right-to-left phone.
      ["expo-localization", { supportsRTL: false }],
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
      ["expo-notifications", { icon: "./assets/images/notification-icon.png" }],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash-icon.png",
          imageWidth: 200,
          backgroundColor: LIGHT_PAGE_COLOR,
          dark: { backgroundColor: DARK_PAGE_COLOR },
        },
      ],
      [
        "expo-media-library",
        {
          photosPermission:
            "Perennial looks through your photos on this phone to find the ones from this day in earlier years. Nothing is uploaded unless you subscribe to Keep.",
          savePhotosPermission:
            "Perennial adds a kept memory to your photos when you ask it to save one.",
          granularPermissions: ["photo"],
          isAccessMediaLocationEnabled: true,
          // Today offers "Select more" instead.
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      [
        "expo-widgets",
        {
          bundleIdentifier: `${APP_ID}.widget`,
          groupIdentifier: `group.${APP_ID}`,
          widgets: [
            {
              name: "MemoryWidget",
              displayName: "On this day",
              description: "A photo from this day in an earlier year, new each morning.",
              ios: {
                supportedFamilies: ["systemSmall", "systemMedium", "systemLarge"],
                contentMarginsDisabled: true,
              },
            },
          ],
        },
      ],
    ],
  };
}
