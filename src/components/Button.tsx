import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native";

import { MIN_TARGET_SIZE, RADII } from "../styles/theme";
import { createThemedStyles, useThemeColors } from "../styles/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  filled: "buttonText",
  outlined: "text",
  plain: "supportingText",
  destructive: "destructive",
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      <AppText variant="button" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 18,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    borderCurve: "continuous",
  },
  filled: { paddingHorizontal: 20, backgroundColor: colors.button },
  outlined: { borderWidth: 1, borderColor: colors.icon },
  destructive: { borderWidth: 1, borderColor: colors.destructive },
  plain: {},
  label: { flexShrink: 1 },
}));
