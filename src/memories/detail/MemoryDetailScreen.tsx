import { useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useEffect } from "react";

import { Screen } from "../../components/Screen";
import { ErrorView, LoadingView } from "../../components/StatusViews";
import { useGoBack } from "../../hooks/useGoBack";
import { isCalendarDate } from "../../time/calendarDate";
import { listMemories } from "../rules/selectDay";
import { useDay } from "../useDay";
import { useSurfacedMemories } from "../useSurfacedMemories";
import { MemoryViewer } from "./MemoryViewer";
import { useOpeningDate } from "./useOpeningDate";

export function MemoryDetailScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ id: string; date?: string }>();
  const { openedOn, isOutdated } = useOpeningDate();
  const date =
    parameters.date !== undefined && isCalendarDate(parameters.date) ? parameters.date : openedOn;
  const { data: day, isError, refetch } = useDay(date);
  const memories = day === undefined ? [] : listMemories(day);
  useSurfacedMemories(date);

  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const shouldClose = isOutdated || (day !== undefined && memories.length === 0);
  useEffect(() => {
    if (shouldClose && isFocused) goBack();
  }, [goBack, shouldClose, isFocused]);

  if (shouldClose) return null;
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
