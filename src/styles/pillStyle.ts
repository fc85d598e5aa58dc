import type { ViewStyle } from "react-native";

import type { ThemeColors } from "./theme";
import { RADII } from "./theme";

/** The surface of every floating control. */
export function getPillStyle(colors: ThemeColors): ViewStyle {
  return {
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderCurve: "continuous",
    borderColor: colors.pillOutline,
    backgroundColor: colors.pill,
  };
}
