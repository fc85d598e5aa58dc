import { loadListingState } from "../db/repositories/listingState";
import { affectsAnyDate } from "../memories/rules/matching";
import type { CoreServices } from "../services/coreServices";
import type { CalendarDate, MonthDay } from "../time/calendarDate";

export interface YearCountCache {
  /** Returns the count of each date, or null where it is not known yet. */
  loadCounts(dates: readonly CalendarDate[]): Promise<(number | null)[]>;
  /** Discards the counts that a `memoriesChanged` event for `monthDays` concerns. */
  invalidateCounts(monthDays: readonly MonthDay[] | null): void;
}

export function createYearCountCache({ database, days }: CoreServices): YearCountCache {
  // Holds promises, so that an invalidation also discards a count that is still loading.
  const countsByDate = new Map<CalendarDate, Promise<number | null>>();

  async function loadCount(date: CalendarDate): Promise<number | null> {
    const count = countsByDate.get(date) ?? days.countYears(date);
    countsByDate.set(date, count);
    try {
      return await count;
    } catch (error) {
      countsByDate.delete(date);
      throw error;
    }
  }

  return {
    async loadCounts(dates) {
      // An unfinished listing can still find photos for a date that has none in the cache.
      const isListing = (await loadListingState(database)).passRevision !== null;
      const counts: (number | null)[] = [];
      // Sequential, so that a screen's query waits behind one date at most.
      for (const date of dates) {
        const count = await loadCount(date);
        counts.push(count === 0 && isListing ? null : count);
      }
      return counts;
    },

    invalidateCounts(monthDays) {
      for (const date of countsByDate.keys()) {
        if (affectsAnyDate(monthDays, [date])) countsByDate.delete(date);
      }
    },
  };
}
