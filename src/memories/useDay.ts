import type { UseQueryResult } from "@tanstack/react-query";

import { useAppSelector } from "../hooks/useAppSelector";
import { useMemoriesQuery } from "../hooks/useMemoriesQuery";
import { useServices } from "../hooks/useServices";
import type { CalendarDate } from "../time/calendarDate";
import type { DaySelection } from "./rules/selectDay";

export function useDay(date: CalendarDate): UseQueryResult<DaySelection> {
  const { days } = useServices();
  return useMemoriesQuery("day", [date], () => days.loadDay(date));
}

/** Returns the day once its scan is complete and no photo is pending. */
export function useScannedDay(date: CalendarDate): DaySelection | undefined {
  const { data: day } = useDay(date);
  const isScanComplete = useAppSelector(
    (state) => state.library.dayScanResults[date] === "complete",
  );
  const hasPendingPhotos = day?.exclusions.some(({ reason }) => reason === "pending");
  return isScanComplete && !hasPendingPhotos ? day : undefined;
}
