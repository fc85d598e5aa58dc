import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  return (
    <Card aria-live="polite" style={styles.card}>
      <Icon name={icon} size={22} />
      <View style={styles.content}>
        <AppText variant="button">{title}</AppText>
        {message !== undefined && (
          <AppText variant="small" color="supportingText">
            {message}
          </AppText>
        )}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start" },
  content: { flex: 1, gap: 4 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
});
