import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useReducedMotion } from "../hooks/useReducedMotion";
import { GUTTER, RADII } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  onCancel: () => void;
  cancelLabel?: string;
  /** The buttons above Cancel. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onCancel,
  cancelLabel = "Cancel",
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View
        style={[
          styles.backdrop,
          { paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER },
        ]}
        onAccessibilityEscape={onCancel}
      >
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="supportingText">{message}</AppText>
          <View style={styles.actions}>
            {children}
            <Button variant="plain" label={cancelLabel} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GUTTER,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 380,
    borderRadius: RADII.sheet,
    borderCurve: "continuous",
    backgroundColor: colors.sheet,
  },
  content: { gap: 8, padding: 24, paddingBottom: 12 },
  actions: { gap: 8, marginTop: 16 },
}));
