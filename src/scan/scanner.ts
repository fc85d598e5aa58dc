import type { DayService } from "../memories/dayService";
import { isClutter } from "../memories/rules/clutter";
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
  /** Lists one date from the library and analyzes it, retrying photos that failed before. */
  scanDay(date: CalendarDate, gate?: ScanGate): Promise<void>;
  /** Lists the whole library, unless it is unchanged since the last finished listing. */
  scanLibrary(options?: Partial<ListingOptions>): Promise<void>;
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

  async function loadShownYears(date: CalendarDate): Promise<Set<number>> {
    const { groups } = await days.loadDay(date);
    return new Set(groups.map((group) => group.year));
  }

  return {
    async scanDay(date, gate = OPEN_GATE) {
      await enqueueListing(() => listDay(context, date));
      for (const asset of await analyzer.listCandidates(date)) {
        if ((await gate()) === "stop") return;
        await analyzer.analyzeAsset(asset, date);
      }
    },

    scanLibrary: ({ gate = OPEN_GATE, isForced = false } = {}) =>
      enqueueLibraryScan(() => listLibrary(context, enqueueListing, { gate, isForced })),

    async analyzeDay(date, gate = OPEN_GATE) {
      for (const asset of await analyzer.listCandidates(date)) {
        if (asset.hasScoringFailed) continue;
        if ((await gate()) === "stop") return;
        await analyzer.analyzeAsset(asset, date);
      }
    },

    async analyzeYearCount(date, gate = OPEN_GATE) {
      const candidates = await analyzer.listCandidates(date);
      if (candidates.length === 0) return;
      let shownYears = await loadShownYears(date);
      for (const asset of candidates) {
        if (asset.hasScoringFailed || shownYears.has(getYear(getCaptureDate(asset)))) continue;
        if ((await gate()) === "stop") return;
        const scores = await analyzer.analyzeAsset(asset, date);
        const { strictness } = context.store.getState().settings;
        if (scores !== null && !isClutter(scores, strictness))
          shownYears = await loadShownYears(date);
      }
    },
  };
}
