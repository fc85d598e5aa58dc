import { delay } from "es-toolkit";

import type { CalendarDate } from "../time/calendarDate";
import { listDates } from "../time/calendarDate";
import type { ContinuationPredicate } from "./continuation";
import type { Scanner } from "./scanner";

/** Today and the week that the widget covers. */
const REFRESHED_DAY_COUNT = 8;
/** The days for which the reminder states a count. */
const YEAR_COUNT_DAY_COUNT = 63;
const EAGER_DAY_COUNT = 21;
const YEAR_DAY_COUNT = 366;

/** The idle time before each photo of a distant day, which keeps the processor mostly asleep. */
export const THROTTLE_DELAY_MS = 1000;

/** Does the least work that makes the widget and the reminder's counts current. */
export async function prepareUpcomingDays(
  scanner: Scanner,
  today: CalendarDate,
  shouldContinue: ContinuationPredicate,
): Promise<void> {
  for (const [index, date] of listDates(today, YEAR_COUNT_DAY_COUNT).entries()) {
    if (!(await shouldContinue())) return;
    if (index < REFRESHED_DAY_COUNT) await scanner.refreshDay(date, shouldContinue);
    await scanner.analyzeYearCount(date, shouldContinue);
  }
}

/** Analyzes the days in the order that they will come up. It follows a full listing. */
export async function runBackfill(
  scanner: Scanner,
  today: CalendarDate,
  shouldContinue: ContinuationPredicate,
): Promise<void> {
  const shouldContinueAfterDelay: ContinuationPredicate = () =>
    delay(THROTTLE_DELAY_MS).then(shouldContinue);
  for (const date of listDates(today, YEAR_COUNT_DAY_COUNT)) {
    if (!(await shouldContinue())) return;
    await scanner.analyzeYearCount(date, shouldContinue);
  }
  for (const [index, date] of listDates(today, YEAR_DAY_COUNT).entries()) {
    const shouldContinueDay = index < EAGER_DAY_COUNT ? shouldContinue : shouldContinueAfterDelay;
    if (!(await shouldContinueDay())) return;
    await scanner.analyzeDay(date, shouldContinueDay);
  }
}
