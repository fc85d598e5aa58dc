import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { EaseView } from "react-native-ease";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useMotionTransition } from "../hooks/useReducedMotion";
import {
  DURATIONS_MS,
  FIXED_COLORS,
  GUTTER,
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADII,
} from "../styles/theme";
import { AppText } from "./AppText";
import { dismissToast, getToast, subscribeToToast } from "./toastStore";
import { Touchable } from "./Touchable";

interface ToastHostProps {
  /** Distance above the bottom safe area, to clear the screen's own controls. */
  bottomOffset?: number;
}

/** Each route renders a host, because a native modal covers everything outside its own route. */
export function ToastHost({ bottomOffset = GUTTER }: ToastHostProps): ReactNode {
  const toast = useSyncExternalStore(subscribeToToast, getToast);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const transition = useMotionTransition({ type: "timing", duration: DURATIONS_MS.toast });

  useAnnouncement(isFocused ? toast?.message : undefined);

  if (toast === null || !isFocused) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { bottom: insets.bottom + bottomOffset }]}>
      <EaseView
        key={message}
        initialAnimate={{ opacity: 0, translateY: 8 }}
        animate={{ opacity: 1, translateY: 0 }}
        transition={transition}
        style={styles.toast}
      >
        <AppText
          variant="toast"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          role="status"
          style={[styles.text, styles.message]}
        >
          {message}
        </AppText>
        {action !== undefined && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <AppText
              variant="toast"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={[styles.text, styles.actionText]}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </EaseView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    zIndex: 3,
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    borderRadius: RADII.toast,
    backgroundColor: FIXED_COLORS.toast,
  },
  text: { color: FIXED_COLORS.toastText },
  message: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8 },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", paddingHorizontal: 16 },
  actionText: { textDecorationLine: "underline" },
});
