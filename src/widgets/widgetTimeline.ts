import type { Asset } from "../memories/asset";
import type { DaySelection } from "../memories/rules/selectDay";
import { listMemories } from "../memories/rules/selectDay";
import type { Clock } from "../ports/clock";
import type { WidgetContent, WidgetEntry } from "../ports/widget";
import type { CalendarDate } from "../time/calendarDate";
import { addDays, getUtcMidnight, getYear, listDates } from "../time/calendarDate";
import { createCaptureTimeFromWallClock, getCaptureDate } from "../time/captureTime";
import { formatDate, formatYearsAgo } from "../time/formatTime";
import { getWidgetImageName } from "./widgetImages";

/** Today and the following week. */
const WIDGET_DAY_COUNT = 8;

/** Bounds the attempts for a day whose images cannot be encoded. */
const MAX_CANDIDATE_COUNT = 3;

const EMPTY_DAY_CONTENT: WidgetContent = { kind: "message", message: "Nothing from this day yet" };
const OPEN_APP_CONTENT: WidgetContent = {
  kind: "message",
  message: "Open Perennial to see today’s memories",
};

export interface WidgetDay {
  date: CalendarDate;
  /** The day's best memories across all years, highest rank first. */
  candidates: Asset[];
  isEmpty: boolean;
}

export function listWidgetDates(today: CalendarDate): CalendarDate[] {
  return listDates(today, WIDGET_DAY_COUNT);
}

export function createWidgetDay(day: DaySelection): WidgetDay {
  const candidates = listMemories(day)
    // An unscored photo can be a receipt, which must not appear on the Home Screen.
    .filter(({ asset }) => asset.scores !== null)
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ asset }) => asset);
  const hasPendingPhotos = day.exclusions.some(({ reason }) => reason === "pending");
  return { date: day.date, candidates, isEmpty: day.groups.length === 0 && !hasPendingPhotos };
}

function createContent(day: WidgetDay, savedImageNames: readonly string[]): WidgetContent {
  const asset = day.candidates.find((candidate) =>
    savedImageNames.includes(getWidgetImageName(candidate)),
  );
  if (asset === undefined) return day.isEmpty ? EMPTY_DAY_CONTENT : OPEN_APP_CONTENT;

  const captureDate = getCaptureDate(asset);
  const yearsAgo = formatYearsAgo(getYear(day.date) - getYear(captureDate));
  return {
    kind: "memory",
    imageName: getWidgetImageName(asset),
    title: String(getYear(captureDate)),
    subtitle: yearsAgo,
    accessibilityLabel: `Photo from ${formatDate(captureDate)}, ${yearsAgo}`,
    url: `perennial:///open?id=${asset.id}&date=${day.date}`,
  };
}

function getLocalMidnight(date: CalendarDate, clock: Clock): number {
  const midnight = { wallClockMs: getUtcMidnight(date), timePrecision: "exact" } as const;
  return createCaptureTimeFromWallClock(midnight, clock.getUtcOffsetMinutes).takenAt;
}

/**
 * `days` are consecutive from `today`, and may be empty. The last entry has no photo, because it
 * remains on the Home Screen until the app is opened again.
 */
export function createTimeline(
  today: CalendarDate,
  days: readonly WidgetDay[],
  savedImageNames: readonly string[],
  clock: Clock,
): WidgetEntry[] {
  const contents = [...days.map((day) => createContent(day, savedImageNames)), OPEN_APP_CONTENT];
  return contents.map((content, dayIndex) => ({
    startsAt: getLocalMidnight(addDays(today, dayIndex), clock),
    content,
  }));
}
