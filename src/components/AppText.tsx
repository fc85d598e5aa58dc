import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text } from "react-native";

import { TEXT_STYLES } from "../styles/theme";
import { useThemeColors } from "../styles/useTheme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: "text" | "supportingText" | "destructive" | "buttonText";
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
