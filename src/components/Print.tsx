import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet, Text, View } from "react-native";

import { FIXED_COLORS, FONT_FAMILIES, SHADOWS } from "../styles/theme";
import type { PrintLayout } from "./printLayout";
import { getPrintSize } from "./printLayout";

const CAPTION_FONT_RATIO = 0.42;

interface PrintProps {
  layout: PrintLayout;
  caption?: string;
  /** Shown at the end of the caption band. */
  badge?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The photo, which fills the window. */
  children?: ReactNode;
}

export function Print({ layout, caption, badge, style, children }: PrintProps): ReactNode {
  const margins = { paddingTop: layout.topMargin, paddingHorizontal: layout.sideMargin };
  return (
    <View style={[styles.paper, getPrintSize(layout), margins, style]}>
      <View style={[styles.window, { height: layout.photoHeight }]}>{children}</View>
      <View style={styles.band}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.caption, { fontSize: layout.captionHeight * CAPTION_FONT_RATIO }]}
        >
          {caption}
        </Text>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: FIXED_COLORS.paper, boxShadow: SHADOWS.restingPrint },
  window: { overflow: "hidden", backgroundColor: FIXED_COLORS.emptyPhoto },
  band: { flex: 1, flexDirection: "row", alignItems: "center", gap: 4 },
  caption: { flex: 1, color: FIXED_COLORS.ink, fontFamily: FONT_FAMILIES.handwriting },
});
