import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { RoundButton } from "../components/RoundButton";
import { Touchable } from "../components/Touchable";
import { useAppSelector } from "../hooks/useAppSelector";
import type { AppState } from "../state/store";
import { getPillStyle } from "../styles/pillStyle";
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE } from "../styles/theme";
import { createThemedStyles, useThemeColors } from "../styles/useTheme";
import { selectIsSessionExpired, selectIsSubscriber } from "./keepSlice";

function selectPrompt(state: AppState): string | null {
  const { hasSession, purchaseStatus, summary } = state.keep;
  if (selectIsSessionExpired(state) || (!hasSession && purchaseStatus === "paid")) return "Sign in";
  return selectIsSubscriber(state) && summary.failedCount > 0 ? "Upload failed" : null;
}

/** Opens Keep from Today. It gains a label while Keep needs the user. */
export function KeepButton(): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const router = useRouter();
  const prompt = useAppSelector(selectPrompt);
  const openKeep = (): void => router.navigate("/keep");

  if (prompt === null) return <RoundButton icon="cloud" label="Keep" onPress={openKeep} />;
  return (
    <Touchable label={`Keep: ${prompt}`} onPress={openKeep} style={styles.pill}>
      <Icon name="cloud" color={colors.destructive} />
      <AppText variant="button" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {prompt}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    ...getPillStyle(colors),
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    height: MIN_TARGET_SIZE,
    paddingLeft: 12,
    paddingRight: 16,
  },
}));
