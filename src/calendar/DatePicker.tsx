import type { ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PillStepper } from "../components/PillStepper";
import { useAppSelector } from "../hooks/useAppSelector";
import type { CalendarDate } from "../time/calendarDate";
import { getYear } from "../time/calendarDate";
import { DayCell } from "./DayCell";
import { MonthGrid } from "./MonthGrid";
import { getMonthName, getMonthStart } from "./months";

interface DatePickerProps {
  isDateSelected: (date: CalendarDate) => boolean;
  onSelectDate: (date: CalendarDate) => void;
}

/** One month at a time, with separate steppers so that a distant year is a few taps away. */
export function DatePicker({ isDateSelected, onSelectDate }: DatePickerProps): ReactNode {
  const today = useAppSelector((state) => state.date.today);
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  return (
    <View style={styles.picker}>
      <View style={styles.steppers}>
        <PillStepper
          unitName="month"
          displayValue={getMonthName(monthStart).slice(0, 3)}
          onStep={(step) => setMonthStart(getMonthStart(monthStart, step))}
        />
        <PillStepper
          unitName="year"
          displayValue={String(getYear(monthStart))}
          onStep={(step) => setMonthStart(getMonthStart(monthStart, 12 * step))}
        />
      </View>
      <MonthGrid
        monthStart={monthStart}
        renderDay={(date) => (
          <DayCell
            date={date}
            isSelected={isDateSelected(date)}
            isToday={date === today}
            onPress={onSelectDate}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 20 },
  steppers: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 8 },
});
