import type { CalendarDate, MonthDay } from "../../time/calendarDate";
import { getMonthDay } from "../../time/calendarDate";

/** A single day is a range whose bounds are equal. Both bounds are inclusive. */
export type Mute =
  | { kind: "range"; firstDate: CalendarDate; lastDate: CalendarDate }
  | { kind: "yearly"; monthDay: MonthDay };

/**
 * A mute covers the photos taken on its dates, and everything that would be shown on its dates.
 * A past range therefore never comes back, and a future range is a break from all memories.
 */
export function isDateMuted(mutes: readonly Mute[], date: CalendarDate): boolean {
  return mutes.some((mute) =>
    mute.kind === "yearly"
      ? mute.monthDay === getMonthDay(date)
      : mute.firstDate <= date && date <= mute.lastDate,
  );
}
