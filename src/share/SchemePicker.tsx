import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "../components/Touchable";
import { MIN_TARGET_SIZE, RADII } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import type { CanvasScheme } from "./ShareCanvas";
import { CANVAS_COLORS } from "./ShareCanvas";

const SWATCHES: readonly { scheme: CanvasScheme; label: string }[] = [
  { scheme: "light", label: "Light background" },
  { scheme: "dark", label: "Dark background" },
];

interface SchemePickerProps {
  value: CanvasScheme;
  onChange: (scheme: CanvasScheme) => void;
}

export function SchemePicker({ value, onChange }: SchemePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Background" style={styles.swatches}>
      {SWATCHES.map(({ scheme, label }) => (
        <Touchable
          key={scheme}
          role="radio"
          aria-checked={scheme === value}
          label={label}
          onPress={() => onChange(scheme)}
          style={[styles.ring, scheme === value && styles.selectedRing]}
        >
          <View style={[styles.swatch, { backgroundColor: CANVAS_COLORS[scheme].page }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexDirection: "row", gap: 8 },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: "transparent",
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADII.pill, borderColor: colors.icon },
}));
