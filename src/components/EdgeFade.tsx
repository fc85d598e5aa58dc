import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

interface EdgeFadeProps {
  edge: "top" | "bottom";
  /** The background, as "#RRGGBB". */
  color: string;
  height: number;
}

/** Fades scrolling content into the background at one edge of its parent. */
export function EdgeFade({ edge, color, height }: EdgeFadeProps): ReactNode {
  const transparentColor = `${color}00`;
  return (
    <LinearGradient
      colors={edge === "top" ? [color, transparentColor] : [transparentColor, color]}
      style={[styles.fade, styles[edge], { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
