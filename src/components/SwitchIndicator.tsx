import type { ReactNode } from "react";
import { View } from "react-native";
import { EaseView } from "react-native-ease";

import { useMotionTransition } from "../hooks/useReducedMotion";
import { DURATIONS_MS } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";

const THUMB_TRAVEL = 20;

/** Draws the state of a `SwitchRow`, which handles touch and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const transition = useMotionTransition({ type: "timing", duration: DURATIONS_MS.control });
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <EaseView animate={{ translateX: isOn ? THUMB_TRAVEL : 0 }} transition={transition}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </EaseView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    alignItems: "flex-start",
    padding: 3,
    borderWidth: 1,
    borderRadius: 15,
    borderColor: colors.icon,
  },
  activeTrack: { borderColor: colors.button, backgroundColor: colors.button },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.icon },
  activeThumb: { backgroundColor: colors.buttonText },
}));
