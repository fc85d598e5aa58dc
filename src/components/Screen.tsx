import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "../hooks/useGoBack";
import { GUTTER, MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { AppText } from "./AppText";
import { RoundButton } from "./RoundButton";
import { ToastHost } from "./ToastHost";

// Keeps a field's error and the button below it above the keyboard.
const KEYBOARD_CLEARANCE = 112;

interface ScreenProps {
  title: string;
  /** False if `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A pushed screen: a round back button, a title and a column of sections. */
export function Screen({ title, isScrollable = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <View style={styles.header}>
          <RoundButton icon="chevron-left" label="Back" onPress={goBack} />
          <AppText
            variant="title"
            role="heading"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[styles.content, { paddingBottom: insets.bottom + 2 * GUTTER }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      <ToastHost />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: colors.page },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  content: { gap: 24, paddingHorizontal: GUTTER, paddingTop: 16 },
}));
