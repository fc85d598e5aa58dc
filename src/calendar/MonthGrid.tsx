import { useCalendar } from "@marceloterreiro/flash-calendar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/AppText";
import { useServices } from "../hooks/useServices";
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE } from "../styles/theme";
import type { CalendarDate } from "../time/calendarDate";

interface MonthGridProps {
  monthStart: CalendarDate;
  renderDay: (date: CalendarDate) => ReactNode;
}

export function MonthGrid({ monthStart, renderDay }: MonthGridProps): ReactNode {
  const { clock } = useServices().ports;
  const { weeksList, weekDaysList } = useCalendar({
    calendarMonthId: monthStart,
    calendarFirstDayOfWeek: clock.getFirstWeekday() === 1 ? "monday" : "sunday",
  });

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekDaysList.map((weekday, index) => (
          <AppText
            key={index}
            variant="monoCapitals"
            color="supportingText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            isCentered
            style={styles.cell}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      {weeksList.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {!day.isDifferentMonth && renderDay(day.id)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the gutter to keep its targets full size.
  grid: { alignSelf: "center", width: "100%", minWidth: 7 * MIN_TARGET_SIZE },
  week: { flexDirection: "row" },
  weekdays: { paddingBottom: 8 },
  cell: { flex: 1 },
});
