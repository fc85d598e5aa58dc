import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { RoundButton } from "../../components/RoundButton";
import { Touchable } from "../../components/Touchable";
import { useAppSelector } from "../../hooks/useAppSelector";
import { getPillStyle } from "../../styles/pillStyle";
import { MAX_CONTROL_FONT_SCALE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import type { CalendarDate } from "../../time/calendarDate";
import { setBrowsedDate } from "../../time/dateSlice";
import { formatDate, formatRelativeDay } from "../../time/formatTime";

export function DatePill({ date }: { date: CalendarDate }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const dispatch = useDispatch();
  const today = useAppSelector((state) => state.date.today);
  const title = formatRelativeDay(date, today);

  return (
    <View style={styles.pill}>
      <Touchable
        label={`${title}, ${formatDate(date)}`}
        accessibilityHint="Opens the calendar"
        onPress={() => router.navigate("/calendar")}
        style={styles.trigger}
      >
        <AppText variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </AppText>
        <View style={styles.dateLine}>
          <AppText
            variant="monoDate"
            color="supportingText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.date}
          >
            {formatDate(date)}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </View>
      </Touchable>
      {date !== today && (
        <RoundButton
          icon="arrow-uturn-left"
          label="Back to today"
          onPress={() => dispatch(setBrowsedDate(null))}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: { ...getPillStyle(colors), flexDirection: "row", alignItems: "center", paddingRight: 14 },
  trigger: { flex: 1, gap: 4, paddingLeft: 24, paddingVertical: 8 },
  dateLine: { flexDirection: "row", alignItems: "center", gap: 8 },
  date: { flexShrink: 1 },
}));
