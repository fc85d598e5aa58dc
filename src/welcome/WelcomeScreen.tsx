import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { RoundButton } from "../components/RoundButton";
import { ToastHost } from "../components/ToastHost";
import { useServices } from "../hooks/useServices";
import { GUTTER, MIN_TARGET_SIZE } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { PrintStack } from "./PrintStack";

const FIRST_RUN_TEXT = {
  heading: "This day, every year",
  message:
    "Each morning, see the photos you took on today’s date, without the screenshots, receipts and bursts.",
  // App Review rejects a button that says "Allow" before the system prompt.
  action: "Continue",
};

const DENIED_TEXT = {
  heading: "Perennial can’t see your photos",
  message: "Turn on photo access in Settings, then come back for today’s memories.",
  action: "Open Settings",
};

export function WelcomeScreen({ isDenied }: { isDenied: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const windowSize = useWindowDimensions();
  const { ports, scanScheduler } = useServices();
  const { mutate: requestAccess, isPending } = useMutation({
    mutationFn: () => (isDenied ? ports.system.openSettings() : scanScheduler.requestAccess()),
  });
  const text = isDenied ? DENIED_TEXT : FIRST_RUN_TEXT;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <AppText variant="monoCapitals" color="supportingText">
            Perennial
          </AppText>
          {/* Keep and Privacy stay reachable without photo access. */}
          {isDenied && (
            <RoundButton
              icon="cog-6-tooth"
              label="Perennial’s options"
              onPress={() => router.navigate("/settings")}
            />
          )}
        </View>
        <View style={styles.artwork}>
          <PrintStack
            printWidth={Math.round(Math.min(windowSize.width * 0.48, windowSize.height * 0.23))}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" role="heading" isCentered>
            {text.heading}
          </AppText>
          <AppText color="supportingText" isCentered>
            {text.message}
          </AppText>
          <Button
            label={text.action}
            isBusy={isPending}
            onPress={() => requestAccess()}
            style={styles.button}
          />
          <AppText variant="small" color="supportingText" isCentered>
            Perennial needs access to your photos. It reads them on this phone, offline, with no
            tracking.
          </AppText>
        </View>
      </ScrollView>
      <ToastHost />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 28 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: MIN_TARGET_SIZE,
  },
  artwork: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 12,
    paddingBottom: 28,
  },
  text: { alignSelf: "center", gap: 12, width: "100%", maxWidth: 330 },
  button: { minHeight: 52, marginTop: 16, marginBottom: 4 },
}));
