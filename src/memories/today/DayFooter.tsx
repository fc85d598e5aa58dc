import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { useAppSelector } from "../../hooks/useAppSelector";
import { ReminderOffer } from "../../reminder/ReminderOffer";
import { GUTTER, MAX_CONTENT_WIDTH, MIN_TARGET_SIZE } from "../../styles/theme";
import { formatInteger } from "../../utils/formatQuantity";
import { summarizeLeftOut } from "../leftOut/leftOutSummary";
import type { DaySelection } from "../rules/selectDay";

export function DayFooter({ day }: { day: DaySelection }): ReactNode {
  const router = useRouter();
  const isToday = useAppSelector((state) => state.date.today === day.date);
  const { totalCount } = summarizeLeftOut(day);
  const label = `${formatInteger(totalCount)} left out`;

  return (
    <View style={styles.footer}>
      {totalCount > 0 && (
        <Touchable
          label={label}
          accessibilityHint="Shows what was left out and why"
          onPress={() => router.navigate("/left-out")}
          style={styles.link}
        >
          <AppText variant="monoDetail" color="supportingText">
            {label}
          </AppText>
          <Icon name="chevron-right" size={14} />
        </Touchable>
      )}
      {isToday && <ReminderOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: "center",
    gap: 20,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
  },
  link: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
  },
});
