import { nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import { AppState, Linking, Platform } from "react-native";

import type { System } from "../src/ports/system";

export function createSystem(): System {
  return {
    getVersionInfo: () => ({
      appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
      osName: Platform.OS === "android" ? "Android" : "iOS",
      // On Android, Platform.Version is the API level.
      osVersion: Platform.OS === "android" ? Platform.constants.Release : String(Platform.Version),
    }),

    openSettings: () => Linking.openSettings(),

    subscribeToForeground(listener) {
      let wasForeground = AppState.currentState !== "background";
      const subscription = AppState.addEventListener("change", (state) => {
        // iOS is "inactive" while a system dialog covers the app, which is not a transition.
        if (state !== "active" && state !== "background") return;
        const isForeground = state === "active";
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
