import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/AppText";
import { RoundButton } from "../components/RoundButton";
import { useMemoriesQuery } from "../hooks/useMemoriesQuery";
import { useServices } from "../hooks/useServices";
import { GUTTER, MAX_CONTROL_FONT_SCALE } from "../styles/theme";
import type { CalendarDate } from "../time/calendarDate";
import { getYear } from "../time/calendarDate";
import { DayCell } from "./DayCell";
import { MonthGrid } from "./MonthGrid";
import { getMonthName, listMonthDates } from "./months";

/** Fits the heading and six weeks. A fixed height lets the list open directly at any month. */
export const MONTH_HEIGHT = 372;

interface CalendarMonthProps {
  monthStart: CalendarDate;
  today: CalendarDate;
  viewedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function CalendarMonth({
  monthStart,
  today,
  viewedDate,
  onSelectDate,
}: CalendarMonthProps): ReactNode {
  const { days } = useServices();
  const dates = listMonthDates(monthStart);
  const {
    data: markedDates,
    isError,
    refetch,
  } = useMemoriesQuery("markedDates", dates, () => days.listDatesWithMemories(dates));

  return (
    <View style={styles.month}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {getMonthName(monthStart)}
          <AppText variant="monoYear" color="supportingText">{` ${getYear(monthStart)}`}</AppText>
        </AppText>
        {isError && (
          <RoundButton
            icon="arrow-path"
            label="Couldn’t mark the days. Try again"
            onPress={() => void refetch()}
          />
        )}
      </View>
      <MonthGrid
        monthStart={monthStart}
        renderDay={(date) => (
          <DayCell
            date={date}
            isSelected={date === viewedDate}
            isToday={date === today}
            hasMemories={markedDates?.includes(date)}
            onPress={onSelectDate}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  month: { height: MONTH_HEIGHT, paddingHorizontal: GUTTER },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: 64,
  },
});
