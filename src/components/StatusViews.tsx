import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { GUTTER } from "../styles/theme";
import { useThemeColors } from "../styles/useTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Print } from "./Print";
import { getStandardPrintLayout } from "./printLayout";

export function LoadingView({ label }: { label: string }): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.icon} />
      <AppText variant="monoDetail" color="supportingText" isCentered aria-hidden>
        {label}
      </AppText>
    </View>
  );
}

interface EmptyViewProps {
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyView({ title, message, children }: EmptyViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <Print layout={getStandardPrintLayout(120)} style={styles.print} />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="supportingText" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface ErrorViewProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorView({
  title,
  message = "Your photos are safe.",
  onRetry,
}: ErrorViewProps): ReactNode {
  return (
    <EmptyView title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: GUTTER,
  },
  print: { marginBottom: 20, transform: [{ rotate: "-3deg" }] },
  message: { maxWidth: 300 },
  actions: { alignItems: "center", gap: 8, maxWidth: "100%", minHeight: 44, marginTop: 12 },
});
