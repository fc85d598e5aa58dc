import { StyleSheet, useColorScheme } from "react-native";

import type { ThemeColors } from "./theme";
import { DARK_COLORS, LIGHT_COLORS } from "./theme";

export function useThemeColors(): ThemeColors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useColorScheme() === "dark" ? darkStyles : lightStyles;
  };
}
