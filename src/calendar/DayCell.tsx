import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import type { CalendarDate } from "../time/calendarDate";
import { formatDate } from "../time/formatTime";

interface DayCellProps {
  date: CalendarDate;
  isSelected: boolean;
  isToday: boolean;
  hasMemories?: boolean;
  onPress: (date: CalendarDate) => void;
}

export function DayCell({
  date,
  isSelected,
  isToday,
  hasMemories = false,
  onPress,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const label = compact([
    formatDate(date),
    isToday && "today",
    hasMemories && "has memories",
    isSelected && "selected",
  ]).join(", ");
  const unselectedColor = hasMemories ? "text" : "supportingText";
  return (
    <Touchable label={label} onPress={() => onPress(date)} style={styles.target}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="monoDate"
          color={isSelected ? "buttonText" : unselectedColor}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
        {hasMemories && <View style={[styles.mark, isSelected && styles.selectedMark]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: "center", paddingVertical: 2 },
  circle: {
    width: MIN_TARGET_SIZE - 2,
    height: MIN_TARGET_SIZE - 2,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: "transparent",
  },
  today: { borderColor: colors.icon },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
  mark: {
    position: "absolute",
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  selectedMark: { backgroundColor: colors.buttonText },
}));
