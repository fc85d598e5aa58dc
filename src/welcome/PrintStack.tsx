import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EaseView } from "react-native-ease";

import { Print } from "../components/Print";
import { getPrintSize, getStandardPrintLayout } from "../components/printLayout";
import { useMotionTransition } from "../hooks/useReducedMotion";
import { SHADOWS, SPRINGS } from "../styles/theme";

const PRINTS = [
  {
    image: require("../../assets/images/sample-3.jpg"),
    caption: "",
    rotation: -9,
    offsetRatio: -0.3,
  },
  {
    image: require("../../assets/images/sample-2.jpg"),
    caption: "",
    rotation: 8,
    offsetRatio: 0.3,
  },
  {
    image: require("../../assets/images/sample-1.jpg"),
    caption: "3 years ago today",
    rotation: -1,
    offsetRatio: 0,
  },
] as const;

export function PrintStack({ printWidth }: { printWidth: number }): ReactNode {
  const transition = useMotionTransition({ type: "spring", ...SPRINGS.print, delay: 200 });
  const layout = getStandardPrintLayout(printWidth);
  return (
    <View aria-hidden style={getPrintSize(layout)}>
      {PRINTS.map(({ image, caption, rotation, offsetRatio }) => (
        <EaseView
          key={rotation}
          initialAnimate={{ translateX: 0, rotate: 0 }}
          animate={{ translateX: offsetRatio * printWidth, rotate: rotation }}
          transition={transition}
          style={StyleSheet.absoluteFill}
        >
          <Print layout={layout} caption={caption} style={styles.print}>
            <Image source={image} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          </Print>
        </EaseView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  print: { boxShadow: SHADOWS.raisedControl },
});
