import type { Mute } from "../memories/rules/mutes";
import type { CalendarDate } from "../time/calendarDate";
import { getMonthDay, getYear } from "../time/calendarDate";
import { formatDate, formatMonthDay } from "../time/formatTime";

export type MuteMode = "day" | "range" | "yearly";

/** The state of the mute form. */
export interface MuteDraft {
  mode: MuteMode;
  /** At most two for a range, in the order they were chosen, and at most one otherwise. */
  dates: readonly CalendarDate[];
}

export function setDraftMode(draft: MuteDraft, mode: MuteMode): MuteDraft {
  return mode === draft.mode ? draft : { mode, dates: draft.dates.slice(0, 1) };
}

export function selectDraftDate(draft: MuteDraft, date: CalendarDate): MuteDraft {
  const completesRange = draft.mode === "range" && draft.dates.length === 1;
  return { ...draft, dates: completesRange ? [...draft.dates, date] : [date] };
}

/** Returns null until the draft has all the dates that its mode needs. */
export function buildMute({ mode, dates }: MuteDraft): Mute | null {
  if (dates.length < (mode === "range" ? 2 : 1)) return null;
  const [firstDate, lastDate = firstDate] = [...dates].sort();
  return mode === "yearly"
    ? { kind: "yearly", monthDay: getMonthDay(firstDate) }
    : { kind: "range", firstDate, lastDate };
}

export function formatMute(mute: Mute): string {
  if (mute.kind === "yearly") return `${formatMonthDay(mute.monthDay)}, every year`;
  if (mute.firstDate === mute.lastDate) return formatDate(mute.firstDate);
  const isSameYear = getYear(mute.firstDate) === getYear(mute.lastDate);
  const firstText = isSameYear
    ? formatMonthDay(getMonthDay(mute.firstDate))
    : formatDate(mute.firstDate);
  return `${firstText} to ${formatDate(mute.lastDate)}`;
}
