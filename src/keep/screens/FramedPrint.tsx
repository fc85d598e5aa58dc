import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/Icon";
import { Print } from "../../components/Print";
import { getStandardPrintLayout } from "../../components/printLayout";
import { FIXED_COLORS, SHADOWS } from "../../styles/theme";

const PRINT_LAYOUT = getStandardPrintLayout(116);

/** Decorative. */
export function FramedPrint(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.mount}>
        <Print
          layout={PRINT_LAYOUT}
          caption="for keeps"
          badge={<Icon name="cloud" size={13} color={FIXED_COLORS.supportingInk} />}
          style={styles.print}
        >
          <Image
            source={require("../../../assets/images/sample-2.jpg")}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </Print>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    padding: 8,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: SHADOWS.openedPrint,
  },
  mount: {
    paddingHorizontal: 24,
    paddingVertical: 18,
    backgroundColor: FIXED_COLORS.emptyPhoto,
    boxShadow: `inset ${SHADOWS.raisedControl}`,
  },
  print: { boxShadow: SHADOWS.raisedControl },
});
