import type { UnanalyzedAsset } from "../db/repositories/assetAnalysis";
import type { DayService } from "../memories/dayService";
import { extendHiddenGroups } from "../memories/extendHiddenGroups";
import { getMatchingMonthDays } from "../memories/rules/matching";
import type { DaySelection } from "../memories/rules/selectDay";
import type { ServiceContext } from "../services/serviceContext";
import type { CalendarDate } from "../time/calendarDate";
import { getYear } from "../time/calendarDate";
import { getCaptureDate } from "../time/captureTime";
import { createSerialQueue } from "../utils/serialQueue";
import type { Analyzer } from "./analyzer";
import type { ContinuationPredicate } from "./continuation";
import { ALWAYS_CONTINUE } from "./continuation";
import { listDay } from "./listDay";
import type { ListingOptions } from "./listLibrary";
import { listLibrary } from "./listLibrary";

/** The steps of a scan. Each is idempotent and can be interrupted at any point. */
export interface Scanner {
  /** Lists one date from the library into the cache. */
  refreshDay(date: CalendarDate, shouldContinue?: ContinuationPredicate): Promise<void>;
  /** Refreshes one date and analyzes it, retrying photos that failed before. */
  scanDay(date: CalendarDate, shouldContinue?: ContinuationPredicate): Promise<void>;
  /** Lists the whole library, unless it is unchanged since the last finished listing. */
  scanLibrary(options?: ListingOptions): Promise<void>;
  /** Analyzes one date's cached photos. */
  analyzeDay(date: CalendarDate, shouldContinue?: ContinuationPredicate): Promise<void>;
  /** Analyzes each year of a date only up to its first memory, which settles the year count. */
  analyzeYearCount(date: CalendarDate, shouldContinue?: ContinuationPredicate): Promise<void>;
}

/** Returns the years whose best memory is scored, and so cannot turn out to be clutter. */
function listSettledYears({ groups }: DaySelection): number[] {
  return groups.filter(({ memories }) => memories[0].asset.scores !== null).map(({ year }) => year);
}

export function createScanner(
  context: ServiceContext,
  analyzer: Analyzer,
  days: DayService,
): Scanner {
  const enqueueListing = createSerialQueue();
  const enqueueLibraryScan = createSerialQueue();

  function refreshDay(
    date: CalendarDate,
    shouldContinue: ContinuationPredicate = ALWAYS_CONTINUE,
  ): Promise<void> {
    return enqueueListing(async () => {
      if (await shouldContinue()) await listDay(context, date);
    });
  }

  async function listUnattemptedCandidates(date: CalendarDate): Promise<UnanalyzedAsset[]> {
    const candidates = await analyzer.listCandidates(date);
    return candidates.filter((asset) => !analyzer.hasFailedSinceLaunch(asset.id));
  }

  async function analyzeAssets(
    assets: readonly UnanalyzedAsset[],
    date: CalendarDate,
    shouldContinue: ContinuationPredicate,
  ): Promise<void> {
    for (const asset of assets) {
      if (!(await shouldContinue())) break;
      await analyzer.analyzeAsset(asset, date);
    }
    if (assets.length > 0) await extendHiddenGroups(context, getMatchingMonthDays(date));
  }

  return {
    refreshDay,

    async scanDay(date, shouldContinue = ALWAYS_CONTINUE) {
      await refreshDay(date, shouldContinue);
      await analyzeAssets(await analyzer.listCandidates(date), date, shouldContinue);
    },

    scanLibrary: (options) =>
      enqueueLibraryScan(() => listLibrary(context, enqueueListing, options)),

    async analyzeDay(date, shouldContinue = ALWAYS_CONTINUE) {
      await analyzeAssets(await listUnattemptedCandidates(date), date, shouldContinue);
    },

    async analyzeYearCount(date, shouldContinue = ALWAYS_CONTINUE) {
      const candidates = await listUnattemptedCandidates(date);
      if (candidates.length === 0) return;
      const settledYears = listSettledYears(await days.loadDay(date));
      for (const asset of candidates) {
        const year = getYear(getCaptureDate(asset));
        if (settledYears.includes(year)) continue;
        if (!(await shouldContinue())) break;
        const scores = await analyzer.analyzeAsset(asset, date);
        if (scores !== null)
          settledYears.push(...listSettledYears(await days.loadYear(date, year)));
      }
      await extendHiddenGroups(context, getMatchingMonthDays(date));
    },
  };
}
