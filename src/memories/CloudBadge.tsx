import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../components/Icon";
import { FIXED_COLORS } from "../styles/theme";

export const CLOUD_BADGE_LABEL = "Kept in the cloud";

export function CloudBadge(): ReactNode {
  return (
    <View role="img" aria-label={CLOUD_BADGE_LABEL}>
      <Icon name="cloud" size={18} color={FIXED_COLORS.supportingInk} />
    </View>
  );
}
