import type { Query } from "@tanstack/react-query";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { clamp, delay } from "es-toolkit";

import { showToast } from "../components/toastStore";
import { affectsAnyDate } from "../memories/rules/matching";
import type { Unsubscribe } from "../ports/subscription";
import type { CalendarDate } from "../time/calendarDate";
import { createCoalescedTask } from "../utils/coalescedTask";
import type { AppEventMap, AppEvents } from "./events";

type MemoriesQueryKey = ["memories", name: string, dates: readonly CalendarDate[] | null];

// A scan reports a change per photo; screens reload at intervals.
const MIN_RELOAD_INTERVAL_MS = 200;
const MAX_RELOAD_INTERVAL_MS = 600;

// Reloading a day of 1,500 photos must leave most of the time for scoring them.
const IDLE_TO_RELOAD_RATIO = 4;

export function createMemoriesQueryKey(
  name: string,
  dates: readonly CalendarDate[] | null,
): MemoriesQueryKey {
  return ["memories", name, dates];
}

/** Queries read local data, so they ignore connectivity and stay fresh until invalidated. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      // No failed action is silent: a mutation without its own onError gets this message.
      onError: (_error, _variables, _result, mutation) => {
        if (mutation.options.onError === undefined)
          showToast({ message: "That didn’t work. Please try again." });
      },
    }),
  });
}

export function startQueryInvalidation(queryClient: QueryClient, events: AppEvents): Unsubscribe {
  let changes: AppEventMap["memoriesChanged"][] = [];

  const reloadQueries = createCoalescedTask(async () => {
    const startedAt = performance.now();
    const handledChanges = changes;
    changes = [];
    const filters = {
      queryKey: ["memories"],
      predicate: (query: Query): boolean => {
        const [, , dates] = query.queryKey as MemoriesQueryKey;
        return (
          dates === null || handledChanges.some(({ monthDays }) => affectsAnyDate(monthDays, dates))
        );
      },
    };
    // A stale result must not flash a hidden photo when its screen opens again.
    queryClient.removeQueries({ ...filters, type: "inactive" });
    // Invalidation alone would reuse a first load that started before the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    const idleMs = IDLE_TO_RELOAD_RATIO * (performance.now() - startedAt);
    await delay(clamp(idleMs, MIN_RELOAD_INTERVAL_MS, MAX_RELOAD_INTERVAL_MS));
  });

  function handleChange(change: AppEventMap["memoriesChanged"]): void {
    changes.push(change);
    void reloadQueries();
  }

  events.on("memoriesChanged", handleChange);
  return () => events.off("memoriesChanged", handleChange);
}
