import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Screen } from "../../components/Screen";
import { EmptyView, ErrorView, LoadingView } from "../../components/StatusViews";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { getMonthDay } from "../../time/calendarDate";
import { selectViewedDate } from "../../time/dateSlice";
import { formatMonthDay } from "../../time/formatTime";
import { formatCount } from "../../utils/formatQuantity";
import { ReviewList } from "../ReviewList";
import type { DaySelection } from "../rules/selectDay";
import { showUndoToast } from "../showUndoToast";
import { useDay } from "../useDay";
import { describeExclusion, summarizeLeftOut } from "./leftOutSummary";

function LeftOutList({ day }: { day: DaySelection }): ReactNode {
  const { curation } = useServices();
  const { mutate: unmarkAsMemory } = useMutation({
    mutationFn: (assetId: string) => curation.setMarkedAsMemory(assetId, false),
  });
  const { mutate: markAsMemory } = useMutation({
    mutationFn: (assetId: string) => curation.setMarkedAsMemory(assetId, true),
    onSuccess: (_result, assetId) =>
      showUndoToast("Back with your memories", () => unmarkAsMemory(assetId)),
  });

  const { reviewable, screenshotCount } = summarizeLeftOut(day);
  const screenshotText =
    screenshotCount === 0
      ? undefined
      : `${formatCount(screenshotCount, "screenshot")} left out. Screenshots are never shown.`;
  if (reviewable.length === 0)
    return <EmptyView title="No photos to review" message={screenshotText} />;
  return (
    <ReviewList
      introduction="If Perennial got one wrong, bring it back for good."
      footnote={screenshotText}
      items={reviewable.map((exclusion) => ({
        key: exclusion.asset.id,
        asset: exclusion.asset,
        reason: describeExclusion(exclusion),
      }))}
      actionLabel="This is a memory"
      onAction={markAsMemory}
    />
  );
}

export function LeftOutScreen(): ReactNode {
  const date = useAppSelector(selectViewedDate);
  const isToday = useAppSelector((state) => state.date.today === date);
  const { data: day, isError, refetch } = useDay(date);
  return (
    <Screen
      title={isToday ? "Left out today" : `Left out on ${formatMonthDay(getMonthDay(date))}`}
      isScrollable={false}
    >
      {day !== undefined && <LeftOutList day={day} />}
      {day === undefined &&
        (isError ? (
          <ErrorView title="Couldn’t load this day" onRetry={() => void refetch()} />
        ) : (
          <LoadingView label="Loading" />
        ))}
    </Screen>
  );
}
