import { loadListingState } from "../db/repositories/listingState";
import {
  listAssetsById,
  listAssetsOnDays,
  listYearsOnDays,
} from "../db/repositories/viewableAssets";
import type { YearRange } from "../db/repositories/viewableAssets";
import type { ServiceContext } from "../services/serviceContext";
import type { CalendarDate } from "../time/calendarDate";
import { addDays, getYear } from "../time/calendarDate";
import { getCaptureDate } from "../time/captureTime";
import type { Asset } from "./asset";
import { getMatchingMonthDays } from "./rules/matching";
import type { DaySelection } from "./rules/selectDay";
import { selectDay } from "./rules/selectDay";

const MAX_NEAREST_DISTANCE_DAYS = 183;

/** Reads days from SQLite. No method touches the photo library. */
export interface DayService {
  loadDay(date: CalendarDate): Promise<DaySelection>;
  loadAsset(assetId: string): Promise<Asset | null>;
  /** Returns the number of years with a memory, or null while the scan can still change it. */
  countYears(date: CalendarDate): Promise<number | null>;
  /** A pending photo counts as a memory, because most are and opening the day scores it. */
  hasMemories(date: CalendarDate): Promise<boolean>;
  /** Finds the closest other date with memories. The earlier date wins a tie. */
  findNearestDate(date: CalendarDate): Promise<CalendarDate | null>;
}

function hasUndecidedYear(day: DaySelection): boolean {
  const shownYears = new Set(day.groups.map((group) => group.year));
  return day.exclusions.some(
    ({ asset, reason }) => reason === "pending" && !shownYears.has(getYear(getCaptureDate(asset))),
  );
}

export function createDayService({ database, store }: ServiceContext): DayService {
  async function loadYears(date: CalendarDate, years: YearRange): Promise<DaySelection> {
    const assets = await listAssetsOnDays(database, getMatchingMonthDays(date), years);
    return selectDay(date, assets, store.getState().settings);
  }

  function loadDay(date: CalendarDate): Promise<DaySelection> {
    return loadYears(date, { firstYear: 0, lastYear: getYear(date) - 1 });
  }

  // The rules treat each year independently, so the first year with a memory settles the answer.
  async function hasMemories(date: CalendarDate): Promise<boolean> {
    const years = await listYearsOnDays(database, getMatchingMonthDays(date), getYear(date) - 1);
    for (const year of years) {
      const day = await loadYears(date, { firstYear: year, lastYear: year });
      if (day.groups.length > 0 || hasUndecidedYear(day)) return true;
    }
    return false;
  }

  return {
    loadDay,
    hasMemories,

    async loadAsset(assetId) {
      const [asset] = await listAssetsById(database, [assetId]);
      return asset ?? null;
    },

    async countYears(date) {
      const { completedRevision } = await loadListingState(database);
      if (completedRevision === null) return null;
      const day = await loadDay(date);
      return hasUndecidedYear(day) ? null : day.groups.length;
    },

    async findNearestDate(date) {
      for (let distance = 1; distance <= MAX_NEAREST_DISTANCE_DAYS; distance += 1) {
        for (const candidateDate of [addDays(date, -distance), addDays(date, distance)]) {
          if (await hasMemories(candidateDate)) return candidateDate;
        }
      }
      return null;
    },
  };
}
