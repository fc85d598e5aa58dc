import type { UseQueryResult } from "@tanstack/react-query";

import { useMemoriesQuery } from "../hooks/useMemoriesQuery";
import { useServices } from "../hooks/useServices";
import type { CalendarDate } from "../time/calendarDate";
import type { DaySelection } from "./rules/selectDay";

export function useDay(date: CalendarDate): UseQueryResult<DaySelection> {
  const { days } = useServices();
  return useMemoriesQuery("day", [date], () => days.loadDay(date));
}
