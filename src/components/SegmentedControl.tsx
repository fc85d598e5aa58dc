import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { useState } from "react";
import { View } from "react-native";
import { EaseView } from "react-native-ease";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useMotionTransition } from "../hooks/useReducedMotion";
import { MIN_TARGET_SIZE, RADII, SPRINGS } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const MAX_LABEL_FONT_SCALE = 1.2;

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A slider with labelled stops: tap a stop, or drag the thumb across them. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const transition = useMotionTransition({ type: "spring", ...SPRINGS.menu });
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / segments.length;
  const selectedIndex = segments.findIndex((segment) => segment.value === value);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onUpdate((event) => {
      const index = clamp(Math.floor(event.x / segmentWidth), 0, segments.length - 1);
      if (index !== selectedIndex) onChange(segments[index].value);
    });

  return (
    <View style={styles.pill}>
      <GestureDetector gesture={dragGesture}>
        <View
          role="radiogroup"
          aria-label={label}
          collapsable={false}
          style={styles.track}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          {trackWidth > 0 && (
            <EaseView
              animate={{ translateX: selectedIndex * segmentWidth }}
              transition={transition}
              style={[styles.thumb, { width: segmentWidth }]}
            />
          )}
          {segments.map((segment) => (
            <Touchable
              key={segment.value}
              role="radio"
              aria-checked={segment.value === value}
              label={segment.label}
              onPress={() => onChange(segment.value)}
              style={styles.segment}
            >
              <AppText
                variant="button"
                color={segment.value === value ? "buttonText" : "supportingText"}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                isCentered
              >
                {segment.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    padding: 3,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.pillOutline,
    backgroundColor: colors.page,
  },
  track: { flexDirection: "row" },
  thumb: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.button,
  },
  segment: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
}));
