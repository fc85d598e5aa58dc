import type { ReactNode } from "react";

import { getPillStyle } from "../styles/pillStyle";
import { MIN_TARGET_SIZE } from "../styles/theme";
import { createThemedStyles, useThemeColors } from "../styles/useTheme";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function RoundButton({ icon, label, onPress, isDisabled }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} color={colors.supportingText} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    ...getPillStyle(colors),
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
