import type { Clock } from "../ports/clock";
import type { Unsubscribe } from "../ports/subscription";
import type { ServiceContext } from "../services/serviceContext";
import { MINUTE_MS, toCalendarDate } from "./calendarDate";
import type { ClockReading } from "./dateSlice";
import { setBrowsedDate, setClockReading } from "./dateSlice";

// A shorter absence, such as a visit to the system share sheet, keeps the browsed day open.
const BROWSED_DATE_TIMEOUT_MS = 10 * MINUTE_MS;

export function readClock(clock: Clock): ClockReading {
  const now = clock.getNow();
  return {
    today: toCalendarDate(now, clock.getUtcOffsetMinutes(now)),
    timeZone: clock.getTimeZone(),
    uses24HourClock: clock.uses24HourClock(),
  };
}

/** Keeps the stored date current on every minute, which includes midnight, and on resume. */
export function startDateTracker({ ports, store, events }: ServiceContext): Unsubscribe {
  const { clock, system } = ports;
  let cancelTimer: (() => void) | null = null;
  let backgroundedAt: number | null = null;

  function updateClockReading(): void {
    store.dispatch(setClockReading(readClock(clock)));
    cancelTimer?.();
    cancelTimer = clock.startTimer(updateClockReading, MINUTE_MS - (clock.getNow() % MINUTE_MS));
  }

  const unsubscribe = system.subscribeToForeground((isForeground) => {
    if (!isForeground) {
      backgroundedAt = clock.getNow();
      return;
    }
    if (backgroundedAt !== null && clock.getNow() - backgroundedAt >= BROWSED_DATE_TIMEOUT_MS) {
      store.dispatch(setBrowsedDate(null));
    }
    backgroundedAt = null;
    updateClockReading();
    events.emit("appResumed");
  });

  updateClockReading();
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
