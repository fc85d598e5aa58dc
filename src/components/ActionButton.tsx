import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { getPillStyle } from "../styles/pillStyle";
import { MAX_CONTROL_FONT_SCALE } from "../styles/theme";
import { createThemedStyles, useThemeColors } from "../styles/useTheme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

/** A labelled circle that shares a row equally with its siblings. */
export function ActionButton({
  icon,
  label,
  onPress,
  isDestructive = false,
  isBusy = false,
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const iconColor = isDestructive ? colors.destructive : colors.text;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={styles.action}
    >
      <View style={styles.circle}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={iconColor} />
        ) : (
          <Icon name={icon} color={iconColor} />
        )}
      </View>
      <AppText
        variant="label"
        color={isDestructive ? "destructive" : "supportingText"}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: { flex: 1, maxWidth: 96, alignItems: "center", gap: 8, paddingHorizontal: 3 },
  circle: {
    ...getPillStyle(colors),
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
  },
}));
