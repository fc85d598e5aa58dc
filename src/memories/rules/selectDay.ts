import { groupBy } from "es-toolkit";

import type { FilterSettings } from "../../settings/settings";
import type { CalendarDate } from "../../time/calendarDate";
import { DAY_MS, getYear, MINUTE_MS } from "../../time/calendarDate";
import { getCaptureDate } from "../../time/captureTime";
import type { Asset } from "../asset";
import { matchesDate } from "./matching";
import { isDateMuted } from "./mutes";
import type { Exclusion, Memory } from "./selectMemories";
import { selectMemories } from "./selectMemories";

export interface YearGroup {
  year: number;
  /** Highest rank first. Never empty. */
  memories: Memory[];
}

export interface DaySelection {
  date: CalendarDate;
  /** Newest year first. */
  groups: YearGroup[];
  /** One entry for each asset that is not shown. */
  exclusions: Exclusion[];
}

/** Equal for assets with the same capture date, and much cheaper than formatting that date. */
function getEpochDay(asset: Asset): number {
  return Math.floor((asset.takenAt + asset.utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** Decides what `date` shows. Every feature that needs a day's memories goes through this. */
export function selectDay(
  date: CalendarDate,
  assets: readonly Asset[],
  filter: FilterSettings,
): DaySelection {
  let exclusions: Exclusion[] = [];
  const assetsByYear = new Map<number, Asset[]>();

  for (const sameDateAssets of Object.values(groupBy(assets, getEpochDay))) {
    const captureDate = getCaptureDate(sameDateAssets[0]);
    if (!matchesDate(captureDate, date)) {
      for (const asset of sameDateAssets) exclusions.push({ asset, reason: "other-day" });
    } else if (isDateMuted(filter.mutes, captureDate) || isDateMuted(filter.mutes, date)) {
      for (const asset of sameDateAssets) exclusions.push({ asset, reason: "muted" });
    } else {
      const year = getYear(captureDate);
      assetsByYear.set(year, sameDateAssets.concat(assetsByYear.get(year) ?? []));
    }
  }

  const groups: YearGroup[] = [];
  for (const [year, yearAssets] of assetsByYear) {
    const selection = selectMemories(yearAssets, filter);
    exclusions = exclusions.concat(selection.exclusions);
    if (selection.memories.length > 0) groups.push({ year, memories: selection.memories });
  }
  groups.sort((first, second) => second.year - first.year);
  return { date, groups, exclusions };
}

/** Returns a day's memories in display order. */
export function listMemories(day: DaySelection): Memory[] {
  return day.groups.flatMap((group) => group.memories);
}
