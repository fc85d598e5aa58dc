import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";

import { createMemoriesQueryKey } from "../state/queryClient";
import type { CalendarDate } from "../time/calendarDate";

/** Runs `loadData` again whenever the memories of `dates` change. Null means any date. */
export function useMemoriesQuery<Data>(
  name: string,
  dates: readonly CalendarDate[] | null,
  loadData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey: createMemoriesQueryKey(name, dates), queryFn: loadData });
}
