import { chunk, groupBy, range } from "es-toolkit";

import { loadListingState } from "../db/repositories/listingState";
import type { DayFilter } from "../db/repositories/viewableAssets";
import {
  listAssetsById,
  listAssetsOnDays,
  sampleAssetsOnDays,
} from "../db/repositories/viewableAssets";
import type { ServiceContext } from "../services/serviceContext";
import type { CalendarDate } from "../time/calendarDate";
import { addDays, getMonthDay, getYear } from "../time/calendarDate";
import { getCaptureDate } from "../time/captureTime";
import type { Asset } from "./asset";
import { getMatchingMonthDays } from "./rules/matching";
import type { DaySelection } from "./rules/selectDay";
import { selectDay } from "./rules/selectDay";

const MAX_NEAREST_DISTANCE_DAYS = 183;
const SEARCH_BATCH_DATE_COUNT = 30;
const SAMPLE_SIZE = 4;

/** Reads days from SQLite. No method touches the photo library. */
export interface DayService {
  loadDay(date: CalendarDate): Promise<DaySelection>;
  /** Loads one year of a day. The rules treat each year independently. */
  loadYear(date: CalendarDate, year: number): Promise<DaySelection>;
  loadAsset(assetId: string): Promise<Asset | null>;
  /** Returns the number of years with a memory, or null while the scan can still change it. */
  countYears(date: CalendarDate): Promise<number | null>;
  /**
   * Filters at most a month of `dates`. A pending photo counts as a memory, because most are and
   * opening the day scores it.
   */
  listDatesWithMemories(dates: readonly CalendarDate[]): Promise<CalendarDate[]>;
  /** Finds the closest other date with memories. The earlier date wins a tie. */
  findNearestDate(date: CalendarDate): Promise<CalendarDate | null>;
}

function hasUndecidedYear(day: DaySelection): boolean {
  const shownYears = new Set(day.groups.map((group) => group.year));
  return day.exclusions.some(
    ({ asset, reason }) => reason === "pending" && !shownYears.has(getYear(getCaptureDate(asset))),
  );
}

function mayHaveMemories(day: DaySelection): boolean {
  return day.groups.length > 0 || hasUndecidedYear(day);
}

function getDayFilter(date: CalendarDate): DayFilter {
  return {
    monthDays: getMatchingMonthDays(date),
    years: { firstYear: 0, lastYear: getYear(date) - 1 },
  };
}

export function createDayService({ database, store }: ServiceContext): DayService {
  async function loadSelection(
    date: CalendarDate,
    { monthDays, years }: DayFilter,
  ): Promise<DaySelection> {
    const assets = await listAssetsOnDays(database, monthDays, years);
    return selectDay(date, assets, store.getState().settings);
  }

  function loadDay(date: CalendarDate): Promise<DaySelection> {
    return loadSelection(date, getDayFilter(date));
  }

  // A few photos of a day usually include a memory, so a whole day is rarely read.
  async function listDatesWithMemories(dates: readonly CalendarDate[]): Promise<CalendarDate[]> {
    const sampledAssets = await sampleAssetsOnDays(database, dates.map(getDayFilter), SAMPLE_SIZE);
    const samplesByMonthDay = groupBy(sampledAssets, (asset) => getMonthDay(getCaptureDate(asset)));
    const matchingDates: CalendarDate[] = [];
    for (const date of dates) {
      const sample = getMatchingMonthDays(date).flatMap(
        (monthDay) => samplesByMonthDay[monthDay] ?? [],
      );
      const isMatch =
        mayHaveMemories(selectDay(date, sample, store.getState().settings)) ||
        (sample.length >= SAMPLE_SIZE && mayHaveMemories(await loadDay(date)));
      if (isMatch) matchingDates.push(date);
    }
    return matchingDates;
  }

  return {
    loadDay,
    listDatesWithMemories,

    loadYear: (date, year) =>
      loadSelection(date, { ...getDayFilter(date), years: { firstYear: year, lastYear: year } }),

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
      const datesByDistance = range(1, MAX_NEAREST_DISTANCE_DAYS + 1).flatMap((distance) => [
        addDays(date, -distance),
        addDays(date, distance),
      ]);
      for (const dates of chunk(datesByDistance, SEARCH_BATCH_DATE_COUNT)) {
        const [nearestDate] = await listDatesWithMemories(dates);
        if (nearestDate !== undefined) return nearestDate;
      }
      return null;
    },
  };
}
