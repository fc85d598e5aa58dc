import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import type { ReactNode } from "react";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useReducedMotion } from "../hooks/useReducedMotion";
import { useServices } from "../hooks/useServices";
import { useReminderNavigation } from "../reminder/useReminderNavigation";
import { useShareCleanup } from "../share/useShareCleanup";
import { DURATIONS_MS } from "../styles/theme";
import { useThemeColors } from "../styles/useTheme";

export function RootNavigator(): ReactNode {
  const { scanScheduler } = useServices();
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  useReminderNavigation();
  useShareCleanup();

  // The root view shows behind screens during a transition.
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  const overlayOptions = {
    presentation: "transparentModal",
    animation: isMotionReduced ? "none" : "fade",
    animationDuration: DURATIONS_MS.backdrop,
    contentStyle: { backgroundColor: "transparent" },
  } as const;

  return (
    <View
      style={styles.root}
      onTouchStart={scanScheduler.pauseBackfill}
      onTouchMove={scanScheduler.pauseBackfill}
    >
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          title: "Perennial",
          animation: isMotionReduced ? "none" : "default",
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="calendar" options={overlayOptions} />
        <Stack.Screen name="memory/[id]" options={overlayOptions} />
        <Stack.Screen name="open" options={{ ...overlayOptions, animation: "none" }} />
        <Stack.Screen name="share/[id]" options={overlayOptions} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
