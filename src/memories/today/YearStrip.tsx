import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { GUTTER } from "../../styles/theme";
import type { CalendarDate } from "../../time/calendarDate";
import { getYear } from "../../time/calendarDate";
import { formatYearsAgo } from "../../time/formatTime";
import type { YearGroup } from "../rules/selectDay";
import type { Memory } from "../rules/selectMemories";
import { MemoryPrint } from "./MemoryPrint";
import { computeStripLayout, PRINT_GAP } from "./stripLayout";

const SHADOW_CLEARANCE = 8;

interface YearStripProps {
  date: CalendarDate;
  group: YearGroup;
  onLongPress: (memory: Memory) => void;
}

export function YearStrip({ date, group, onLongPress }: YearStripProps): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const { maxPrintWidth, height, snapOffsets } = computeStripLayout(
    group.memories.map((memory) => memory.asset),
    windowWidth,
  );
  const stripHeight = height + SHADOW_CLEARANCE;

  return (
    <View role="group" aria-label={`Memories from ${group.year}`} style={styles.group}>
      <AppText variant="title" role="heading" style={styles.heading}>
        {formatYearsAgo(getYear(date) - group.year)}
        <AppText variant="lead" color="supportingText">
          {" ·\u00A0"}
        </AppText>
        <AppText variant="monoYear" color="supportingText">
          {group.year}
        </AppText>
      </AppText>
      <View style={{ height: stripHeight }}>
        <FlashList
          // The outer list recycles this component, and a scroll position belongs to one year.
          key={group.year}
          horizontal
          data={group.memories}
          keyExtractor={(memory) => memory.asset.id}
          renderItem={({ item }) => (
            <View style={[styles.cell, { height: stripHeight }]}>
              <MemoryPrint
                date={date}
                memory={item}
                maxPrintWidth={maxPrintWidth}
                onLongPress={onLongPress}
              />
            </View>
          )}
          // A better photo that is scored later must appear at the start, not off screen.
          maintainVisibleContentPosition={{ disabled: true }}
          snapToOffsets={snapOffsets}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, paddingBottom: 28 },
  heading: { paddingHorizontal: GUTTER },
  content: { paddingLeft: GUTTER, paddingRight: GUTTER - PRINT_GAP },
  cell: { justifyContent: "center", paddingRight: PRINT_GAP },
});
