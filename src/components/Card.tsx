import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { View } from "react-native";

import { RADII } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADII.card,
    borderCurve: "continuous",
    backgroundColor: colors.card,
  },
}));
