import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useState } from "react";
import { RefreshControl, StyleSheet, useWindowDimensions, View } from "react-native";

import { ErrorView, LoadingView } from "../../components/StatusViews";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { useThemeColors } from "../../styles/useTheme";
import type { CalendarDate } from "../../time/calendarDate";
import type { Memory } from "../rules/selectMemories";
import { useDay, useScannedDay } from "../useDay";
import { useSurfacedMemories } from "../useSurfacedMemories";
import { DayFooter } from "./DayFooter";
import { DayNotices } from "./DayNotices";
import { EmptyDay } from "./EmptyDay";
import { MemoryMenu } from "./MemoryMenu";
import { YearStrip } from "./YearStrip";

const EMPTY_STATE_HEIGHT_RATIO = 0.68;

interface DayListProps {
  date: CalendarDate;
  topInset: number;
  bottomInset: number;
}

export function DayList({ date, topInset, bottomInset }: DayListProps): ReactNode {
  const colors = useThemeColors();
  const { height: windowHeight } = useWindowDimensions();
  const { scanScheduler } = useServices();
  const scanResult = useAppSelector((state) => state.library.dayScanResults[date]);
  const dayQuery = useDay(date);
  const scannedDay = useScannedDay(date);
  const groups = dayQuery.data?.groups ?? [];
  const [menuMemory, setMenuMemory] = useState<Memory | null>(null);

  const hasFailed = dayQuery.isError || scanResult === "failed";
  useSurfacedMemories(date);

  const { mutate: refreshDay, isPending: isRefreshing } = useMutation({
    mutationFn: async () => {
      await scanScheduler.restartScan({ isForced: true });
      await dayQuery.refetch();
    },
  });

  function renderEmptyState(): ReactNode {
    if (hasFailed)
      return <ErrorView title="Couldn’t read your photos" onRetry={() => refreshDay()} />;
    if (scannedDay === undefined) return <LoadingView label="Looking through this day" />;
    return <EmptyDay date={date} />;
  }

  return (
    <>
      <FlashList
        data={groups}
        keyExtractor={(group) => String(group.year)}
        renderItem={({ item }) => (
          <YearStrip date={date} group={item} onLongPress={setMenuMemory} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => refreshDay()}
            progressViewOffset={topInset}
            tintColor={colors.icon}
          />
        }
        ListHeaderComponent={
          <View style={[styles.header, { paddingTop: topInset }]}>
            <DayNotices onRetry={hasFailed && groups.length > 0 ? () => refreshDay() : null} />
          </View>
        }
        ListEmptyComponent={
          <View
            style={{
              minHeight: (windowHeight - topInset - bottomInset) * EMPTY_STATE_HEIGHT_RATIO,
            }}
          >
            {renderEmptyState()}
          </View>
        }
        ListFooterComponent={
          <View style={{ paddingBottom: bottomInset }}>
            {scannedDay !== undefined && <DayFooter day={scannedDay} />}
          </View>
        }
      />
      {menuMemory !== null && (
        <MemoryMenu memory={menuMemory} onClose={() => setMenuMemory(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
});
