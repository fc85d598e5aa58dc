import { delay } from "es-toolkit";

import type { CalendarDate } from "../time/calendarDate";
import { listDates } from "../time/calendarDate";
import type { ScanGate } from "./scanGate";
import type { Scanner } from "./scanner";

/** Today and the 60 days that the reminder can cover. */
const YEAR_COUNT_DAY_COUNT = 61;
export const EAGER_DAY_COUNT = 21;
const YEAR_DAY_COUNT = 366;

/** The idle time before each photo of a distant day, which keeps the processor mostly asleep. */
export const THROTTLE_DELAY_MS = 1000;

/** Analyzes the cached days in the order that they will come up. */
export async function runBackfill(
  scanner: Scanner,
  today: CalendarDate,
  gate: ScanGate,
): Promise<void> {
  const throttledGate: ScanGate = () => delay(THROTTLE_DELAY_MS).then(gate);
  const dates = listDates(today, YEAR_DAY_COUNT);

  for (const date of dates.slice(0, YEAR_COUNT_DAY_COUNT)) {
    if ((await gate()) === "stop") return;
    await scanner.analyzeYearCount(date, gate);
  }
  for (const [index, date] of dates.entries()) {
    const dayGate = index < EAGER_DAY_COUNT ? gate : throttledGate;
    if ((await dayGate()) === "stop") return;
    await scanner.analyzeDay(date, dayGate);
  }
}
