import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Print } from "../../components/Print";
import { getStripPrintLayout } from "../../components/printLayout";
import { Touchable } from "../../components/Touchable";
import { useServices } from "../../hooks/useServices";
import type { CalendarDate } from "../../time/calendarDate";
import { AssetImage } from "../AssetImage";
import { CloudBadge } from "../CloudBadge";
import type { Memory } from "../rules/selectMemories";
import { useMemoryDescription } from "../useMemoryDescription";

interface MemoryPrintProps {
  date: CalendarDate;
  memory: Memory;
  maxPrintWidth: number;
  onLongPress: (memory: Memory) => void;
}

export function MemoryPrint({
  date,
  memory,
  maxPrintWidth,
  onLongPress,
}: MemoryPrintProps): ReactNode {
  const router = useRouter();
  const { haptics } = useServices().ports;
  const { asset } = memory;
  const { timeText, placeName, accessibilityLabel } = useMemoryDescription(asset);

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => router.navigate({ pathname: "/memory/[id]", params: { id: asset.id, date } })}
      onLongPress={() => {
        haptics.playImpact();
        onLongPress(memory);
      }}
    >
      <Print
        layout={getStripPrintLayout(asset, maxPrintWidth)}
        caption={placeName ?? timeText ?? undefined}
        badge={asset.hasStoredCopy && <CloudBadge />}
      >
        <AssetImage asset={asset} />
      </Print>
    </Touchable>
  );
}
