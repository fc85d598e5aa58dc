import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { EdgeFade } from "../components/EdgeFade";
import { Sheet } from "../components/Sheet";
import { useAppSelector } from "../hooks/useAppSelector";
import { useGoBack } from "../hooks/useGoBack";
import { useThemeColors } from "../styles/useTheme";
import type { CalendarDate } from "../time/calendarDate";
import { selectViewedDate, setBrowsedDate } from "../time/dateSlice";
import { CalendarMonth, MONTH_HEIGHT } from "./CalendarMonth";
import { getMonthStart } from "./months";

const PAST_MONTH_COUNT = 12;
const FUTURE_MONTH_COUNT = 7;
const BOTTOM_FADE_HEIGHT = 64;

export function CalendarSheet(): ReactNode {
  const colors = useThemeColors();
  const dispatch = useDispatch();
  const closeSheet = useGoBack();
  const today = useAppSelector((state) => state.date.today);
  const viewedDate = useAppSelector(selectViewedDate);
  const monthStarts = range(-PAST_MONTH_COUNT, FUTURE_MONTH_COUNT + 1).map((offset) =>
    getMonthStart(today, offset),
  );

  function openDate(date: CalendarDate): void {
    dispatch(setBrowsedDate(date));
    closeSheet();
  }

  return (
    <Sheet title="Other days" isFullHeight>
      <View style={styles.list}>
        <FlatList
          data={monthStarts}
          keyExtractor={(monthStart) => monthStart}
          renderItem={({ item }) => (
            <CalendarMonth
              monthStart={item}
              today={today}
              viewedDate={viewedDate}
              onSelectDate={openDate}
            />
          )}
          initialScrollIndex={Math.max(0, monthStarts.indexOf(getMonthStart(viewedDate)))}
          getItemLayout={(_months, index) => ({
            index,
            length: MONTH_HEIGHT,
            offset: index * MONTH_HEIGHT,
          })}
          initialNumToRender={2}
          windowSize={3}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        />
        <EdgeFade edge="top" color={colors.sheet} height={16} />
        <EdgeFade edge="bottom" color={colors.sheet} height={BOTTOM_FADE_HEIGHT} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: BOTTOM_FADE_HEIGHT },
});
