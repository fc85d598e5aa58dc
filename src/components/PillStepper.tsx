import type { ReactNode } from "react";
import { useState } from "react";
import { View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { getPillStyle } from "../styles/pillStyle";
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface PillStepperProps {
  /** Completes the button labels "Previous …" and "Next …". */
  unitName: string;
  displayValue: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PillStepper({
  unitName,
  displayValue,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: PillStepperProps): ReactNode {
  const styles = useStyles();
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? displayValue : undefined);

  function handleStep(step: -1 | 1): void {
    setHasStepped(true);
    onStep(step);
  }

  return (
    <View style={styles.pill}>
      <Touchable
        label={`Previous ${unitName}`}
        disabled={!hasPrevious}
        onPress={() => handleStep(-1)}
        style={styles.step}
      >
        <Icon name="chevron-left" size={18} />
      </Touchable>
      <AppText variant="monoDetail" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {displayValue}
      </AppText>
      <Touchable
        label={`Next ${unitName}`}
        disabled={!hasNext}
        onPress={() => handleStep(1)}
        style={styles.step}
      >
        <Icon name="chevron-right" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: { ...getPillStyle(colors), flexDirection: "row", alignItems: "center" },
  step: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
