import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useDispatch } from "react-redux";

import { Button } from "../../components/Button";
import { EmptyView } from "../../components/StatusViews";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useMemoriesQuery } from "../../hooks/useMemoriesQuery";
import { useServices } from "../../hooks/useServices";
import type { CalendarDate } from "../../time/calendarDate";
import { getMonthDay } from "../../time/calendarDate";
import { setBrowsedDate } from "../../time/dateSlice";
import { formatMonthDay } from "../../time/formatTime";
import { isDateMuted } from "../rules/mutes";

function NearestDayButton({ date }: { date: CalendarDate }): ReactNode {
  const dispatch = useDispatch();
  const { days } = useServices();
  const { data: nearestDate } = useMemoriesQuery(`nearestDate/${date}`, null, () =>
    days.findNearestDate(date),
  );
  if (!nearestDate) return null;
  return (
    <Button
      variant="outlined"
      label={`See ${formatMonthDay(getMonthDay(nearestDate))}`}
      onPress={() => dispatch(setBrowsedDate(nearestDate))}
    />
  );
}

export function EmptyDay({ date }: { date: CalendarDate }): ReactNode {
  const router = useRouter();
  const isMuted = useAppSelector((state) => isDateMuted(state.settings.mutes, date));

  if (isMuted) {
    return (
      <EmptyView title="This day is muted" message="Its photos are still in your library.">
        <Button
          variant="outlined"
          label="Muted dates"
          onPress={() => router.navigate("/settings/filter")}
        />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      title="Nothing from this day yet"
      message="A photo taken on this date comes back here every year."
    >
      <NearestDayButton date={date} />
    </EmptyView>
  );
}
