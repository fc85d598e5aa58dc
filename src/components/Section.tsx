import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText variant="monoCapitals" color="supportingText" role="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="small" color="supportingText" style={styles.text}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  text: { paddingHorizontal: 16 },
});
