import type { ReactNode } from "react";
import { createNanoIconSet } from "react-native-nano-icons";

import glyphMap from "../../assets/generated/icons/icons.glyphmap.json";
import { useThemeColors } from "../styles/useTheme";

const Glyph = createNanoIconSet(glyphMap, require("../../assets/generated/icons/icons.ttf"));

/** The names are listed in scripts/generateIcons.ts. */
export type IconName = keyof typeof glyphMap.i;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Glyph
      name={name}
      size={size}
      color={color ?? colors.icon}
      frame="square"
      allowFontScaling={false}
    />
  );
}
