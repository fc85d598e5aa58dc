import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PillStepper } from "../../components/PillStepper";
import { RoundButton } from "../../components/RoundButton";
import { GUTTER } from "../../styles/theme";
import { formatInteger } from "../../utils/formatQuantity";

interface ViewerHeaderProps {
  index: number;
  memoryCount: number;
  onSelectIndex: (index: number) => void;
  onClose: () => void;
}

export function ViewerHeader({
  index,
  memoryCount,
  onSelectIndex,
  onClose,
}: ViewerHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View>
        {memoryCount > 1 && (
          <PillStepper
            unitName="memory"
            displayValue={`${formatInteger(index + 1)} of ${formatInteger(memoryCount)}`}
            hasPrevious={index > 0}
            hasNext={index < memoryCount - 1}
            onStep={(step) => onSelectIndex(index + step)}
          />
        )}
      </View>
      <RoundButton icon="x-mark" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
});
