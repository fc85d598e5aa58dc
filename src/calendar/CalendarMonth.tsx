import { filterAsync } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { useMemoriesQuery } from "../hooks/useMemoriesQuery";
import { useServices } from "../hooks/useServices";
import { GUTTER, MAX_CONTROL_FONT_SCALE } from "../styles/theme";
import type { CalendarDate } from "../time/calendarDate";
import { getYear } from "../time/calendarDate";
import { DayCell } from "./DayCell";
import { MonthGrid } from "./MonthGrid";
import { getMonthName, listMonthDates } from "./months";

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
  } = useMemoriesQuery("markedDates", dates, () => filterAsync(dates, days.hasMemories));

  return (
    <View style={styles.month}>
      <AppText variant="heading" role="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {getMonthName(monthStart)}
        <AppText variant="monoYear" color="supportingText">{` ${getYear(monthStart)}`}</AppText>
      </AppText>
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
      {isError && (
        <Button
          variant="plain"
          label="Couldn’t mark the days. Try again"
          onPress={() => void refetch()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 12 },
});
