import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "../components/AppText";
import { RoundButton } from "../components/RoundButton";
import type { Segment } from "../components/SegmentedControl";
import { SegmentedControl } from "../components/SegmentedControl";
import { MAX_CONTROL_FONT_SCALE } from "../styles/theme";
import { padTwoDigits } from "../time/calendarDate";
import type { TimeOfDay } from "./reminderTime";
import { formatReminderTime, parseReminderTime, shiftReminderTime } from "./reminderTime";

const MINUTE_STEP = 5;

const DAY_PERIODS: readonly Segment<"AM" | "PM">[] = [
  { value: "AM", label: "AM" },
  { value: "PM", label: "PM" },
];

interface StepperProps {
  /** Completes the button labels "Later …" and "Earlier …". */
  unitName: string;
  text: string;
  onStep: (direction: 1 | -1) => void;
}

interface TimePickerProps {
  /** "HH:mm" */
  value: string;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
}

function ClockText({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="monoYear" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
      {children}
    </AppText>
  );
}

function Stepper({ unitName, text, onStep }: StepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <RoundButton icon="chevron-up" label={`Later ${unitName}`} onPress={() => onStep(1)} />
      <ClockText>{text}</ClockText>
      <RoundButton icon="chevron-down" label={`Earlier ${unitName}`} onPress={() => onStep(-1)} />
    </View>
  );
}

export function TimePicker({ value, uses24HourClock, onChange }: TimePickerProps): ReactNode {
  const { hour, minute } = parseReminderTime(value);
  const dayPeriod = hour < 12 ? "AM" : "PM";

  function shiftTime(offset: Partial<TimeOfDay>): void {
    const shiftedTime = shiftReminderTime(value, offset);
    AccessibilityInfo.announceForAccessibility(formatReminderTime(shiftedTime, uses24HourClock));
    onChange(shiftedTime);
  }

  return (
    <View role="group" aria-label="Reminder time" style={styles.picker}>
      <View style={styles.clock}>
        <Stepper
          unitName="hour"
          text={uses24HourClock ? padTwoDigits(hour) : String(hour % 12 || 12)}
          onStep={(direction) => shiftTime({ hour: direction })}
        />
        <ClockText>:</ClockText>
        <Stepper
          unitName="minutes"
          text={padTwoDigits(minute)}
          onStep={(direction) => shiftTime({ minute: direction * MINUTE_STEP })}
        />
      </View>
      {!uses24HourClock && (
        <SegmentedControl
          label="AM or PM"
          segments={DAY_PERIODS}
          value={dayPeriod}
          onChange={(period) => shiftTime({ hour: period === dayPeriod ? 0 : 12 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center", gap: 16, paddingVertical: 8 },
  clock: { flexDirection: "row", alignItems: "center", gap: 4 },
  stepper: { alignItems: "center", gap: 8, minWidth: 72 },
  text: { fontSize: 44, lineHeight: 52 },
});
