import { useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useEffect, useState } from "react";

import { Screen } from "../../components/Screen";
import { ErrorView, LoadingView } from "../../components/StatusViews";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useGoBack } from "../../hooks/useGoBack";
import { isCalendarDate } from "../../time/calendarDate";
import { listMemories } from "../rules/selectDay";
import { useDay } from "../useDay";
import { useSurfacedMemories } from "../useSurfacedMemories";
import { MemoryViewer } from "./MemoryViewer";

export function MemoryDetailScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ id: string; date?: string }>();
  const today = useAppSelector((state) => state.date.today);
  // An open memory stays open across midnight.
  const [openedOn] = useState(today);
  const date =
    parameters.date !== undefined && isCalendarDate(parameters.date) ? parameters.date : openedOn;
  const { data: day, isError, refetch } = useDay(date);
  const memories = day === undefined ? [] : listMemories(day);
  useSurfacedMemories(date);

  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const isDayEmpty = day !== undefined && memories.length === 0;
  useEffect(() => {
    if (isDayEmpty && isFocused) goBack();
  }, [goBack, isDayEmpty, isFocused]);

  if (isDayEmpty) return null;
  if (day === undefined) {
    return (
      <Screen title="Memory" isScrollable={false}>
        {isError ? (
          <ErrorView title="Couldn’t open this memory" onRetry={() => void refetch()} />
        ) : (
          <LoadingView label="Opening" />
        )}
      </Screen>
    );
  }
  return (
    <MemoryViewer
      key={parameters.id}
      date={date}
      memories={memories}
      initialAssetId={parameters.id}
    />
  );
}
