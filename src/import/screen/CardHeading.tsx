import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { useAnnouncement } from "../../hooks/useAnnouncement";

interface CardHeadingProps {
  overline: string;
  title: string;
}

/** Each step replaces the focused button, so a screen reader is told the new title. */
export function CardHeading({ overline, title }: CardHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText variant="monoCapitals" color="supportingText">
        {overline}
      </AppText>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
});
