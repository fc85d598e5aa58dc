import type { ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { EaseView } from "react-native-ease";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useGoBack } from "../hooks/useGoBack";
import { useMotionTransition } from "../hooks/useReducedMotion";
import { GUTTER, MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE, RADII, SPRINGS } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { AppText } from "./AppText";
import { isDismissDrag } from "./dragThresholds";
import { RoundButton } from "./RoundButton";
import { ToastHost } from "./ToastHost";

interface SheetProps {
  title: string;
  /** Fills the height. Otherwise the sheet fits `children`, which must scroll if they overflow. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** The content of a route that is presented as a transparent modal. */
export function Sheet({ title, isFullHeight = false, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const closeSheet = useGoBack();
  const transition = useMotionTransition({ type: "spring", ...SPRINGS.menu });

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (isDismissDrag(event.translationY, event.velocityY)) scheduleOnRN(closeSheet);
      else dragOffset.set(withSpring(0, SPRINGS.menu));
    });

  const heightStyle = isFullHeight ? styles.fullHeight : styles.fitHeight;
  return (
    <View
      style={[styles.backdrop, { paddingTop: insets.top + 12 }]}
      onAccessibilityEscape={closeSheet}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <EaseView
        initialAnimate={{ translateY: windowHeight / 2 }}
        animate={{ translateY: 0 }}
        transition={transition}
        style={[styles.column, heightStyle]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, heightStyle, { paddingBottom: insets.bottom }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <AppText
                  variant="title"
                  role="heading"
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <RoundButton icon="x-mark" label="Close" onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </EaseView>
      <ToastHost />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
    backgroundColor: colors.backdrop,
  },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  fullHeight: { flex: 1 },
  fitHeight: { flexShrink: 1 },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: "continuous",
    backgroundColor: colors.sheet,
  },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1 },
}));
