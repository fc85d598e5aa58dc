import type { UnanalyzedAsset } from "../db/repositories/assetAnalysis";
import type { DayService } from "../memories/dayService";
import { extendHiddenGroups } from "../memories/extendHiddenGroups";
import { isClutter } from "../memories/rules/clutter";
import { getMatchingMonthDays } from "../memories/rules/matching";
import type { ServiceContext } from "../services/serviceContext";
import type { CalendarDate } from "../time/calendarDate";
import { getYear } from "../time/calendarDate";
import { getCaptureDate } from "../time/captureTime";
import { createSerialQueue } from "../utils/serialQueue";
import type { Analyzer } from "./analyzer";
import { listDay } from "./listDay";
import type { ListingOptions } from "./listLibrary";
import { listLibrary } from "./listLibrary";
import type { ScanGate } from "./scanGate";
import { OPEN_GATE } from "./scanGate";

/** The steps of a scan. Each is idempotent and can be interrupted at any point. */
export interface Scanner {
  /** Lists one date from the library into the cache. */
  refreshDay(date: CalendarDate, gate?: ScanGate): Promise<void>;
  /** Refreshes one date and analyzes it, retrying photos that failed before. */
  scanDay(date: CalendarDate, gate?: ScanGate): Promise<void>;
  /** Lists the whole library, unless it is unchanged since the last finished listing. */
  scanLibrary(options?: ListingOptions): Promise<void>;
  /** Analyzes one date's cached photos. */
  analyzeDay(date: CalendarDate, gate?: ScanGate): Promise<void>;
  /** Analyzes each year of a date only up to its first memory, which settles the year count. */
  analyzeYearCount(date: CalendarDate, gate?: ScanGate): Promise<void>;
}

export function createScanner(
  context: ServiceContext,
  analyzer: Analyzer,
  days: DayService,
): Scanner {
  const enqueueListing = createSerialQueue();
  const enqueueLibraryScan = createSerialQueue();

  /** Returns the years whose best memory is scored, and so cannot turn out to be clutter. */
  async function loadSettledYears(date: CalendarDate): Promise<Set<number>> {
    const { groups } = await days.loadDay(date);
    const settledGroups = groups.filter(({ memories }) => memories[0].asset.scores !== null);
    return new Set(settledGroups.map((group) => group.year));
  }

  function refreshDay(date: CalendarDate, gate: ScanGate = OPEN_GATE): Promise<void> {
    return enqueueListing(async () => {
      if ((await gate()) === "continue") await listDay(context, date);
    });
  }

  async function listUntriedCandidates(date: CalendarDate): Promise<UnanalyzedAsset[]> {
    const candidates = await analyzer.listCandidates(date);
    return candidates.filter((asset) => !analyzer.hasFailedSinceLaunch(asset.id));
  }

  async function analyzeAssets(
    assets: readonly UnanalyzedAsset[],
    date: CalendarDate,
    gate: ScanGate,
  ): Promise<void> {
    for (const asset of assets) {
      if ((await gate()) === "stop") break;
      await analyzer.analyzeAsset(asset, date);
    }
    if (assets.length > 0) await extendHiddenGroups(context, getMatchingMonthDays(date));
  }

  return {
    refreshDay,

    async scanDay(date, gate = OPEN_GATE) {
      await refreshDay(date, gate);
      await analyzeAssets(await analyzer.listCandidates(date), date, gate);
    },

    scanLibrary: (options) =>
      enqueueLibraryScan(() => listLibrary(context, enqueueListing, options)),

    async analyzeDay(date, gate = OPEN_GATE) {
      await analyzeAssets(await listUntriedCandidates(date), date, gate);
    },

    async analyzeYearCount(date, gate = OPEN_GATE) {
      const candidates = await listUntriedCandidates(date);
      if (candidates.length === 0) return;
      let settledYears = await loadSettledYears(date);
      for (const asset of candidates) {
        if (settledYears.has(getYear(getCaptureDate(asset)))) continue;
        if ((await gate()) === "stop") break;
        const scores = await analyzer.analyzeAsset(asset, date);
        const { strictness } = context.store.getState().settings;
        if (scores !== null && !isClutter(scores, strictness))
          settledYears = await loadSettledYears(date);
      }
      await extendHiddenGroups(context, getMatchingMonthDays(date));
    },
  };
}
