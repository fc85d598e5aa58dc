import { memoize, minBy } from "es-toolkit";

import type { Clock } from "../../src/ports/clock";
import { DAY_MS } from "../../src/time/calendarDate";
import type { OffsetResolver } from "../../src/time/timeZone";
import { getZoneOffsetMinutes } from "../../src/time/timeZone";

/** Epoch milliseconds, or an ISO timestamp with an offset. */
export type Instant = number | string;

/** The time at which tests start. */
export const DEFAULT_NOW: Instant = "2027-01-08T09:00:00Z";

export interface ClockOptions {
  now: Instant;
  timeZone?: string;
  uses24HourClock?: boolean;
  /** If true, the clock also advances in real time. */
  isRunning?: boolean;
}

export interface ControllableClock extends Clock {
  /** Moves forward, firing each timer at its due time, including timers started meanwhile. */
  advanceTime(durationMs: number): void;
  /** Jumps to `instant`, then fires the overdue timers, as a phone does when it wakes. */
  setTime(instant: Instant): void;
  setTimeZone(timeZone: string): void;
  setUses24HourClock(uses24HourClock: boolean): void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

export function parseInstant(instant: Instant): number {
  const instantMs = new Date(instant).getTime();
  if (Number.isNaN(instantMs)) throw new RangeError(`Invalid instant: ${instant}`);
  return instantMs;
}

/** Calls Intl once per day, except on a day with an offset transition. */
function createCachedOffsetResolver(timeZone: string): OffsetResolver {
  const getMidnightOffset = memoize((epochDay: number) =>
    getZoneOffsetMinutes(timeZone, epochDay * DAY_MS),
  );
  return (instantMs) => {
    const epochDay = Math.floor(instantMs / DAY_MS);
    const offsetMinutes = getMidnightOffset(epochDay);
    const hasTransition = offsetMinutes !== getMidnightOffset(epochDay + 1);
    return hasTransition ? getZoneOffsetMinutes(timeZone, instantMs) : offsetMinutes;
  };
}

export function createControllableClock(options: ClockOptions): ControllableClock {
  const timers = new Set<Timer>();
  const getBaseTime = options.isRunning ? Date.now : () => 0;
  let { timeZone = "UTC", uses24HourClock = true } = options;
  let resolveOffset = createCachedOffsetResolver(timeZone);
  let baseOffsetMs = parseInstant(options.now) - getBaseTime();
  let realTimer: ReturnType<typeof setTimeout> | undefined;

  function getNow(): number {
    return getBaseTime() + baseOffsetMs;
  }

  function setNow(instantMs: number): void {
    baseOffsetMs = instantMs - getBaseTime();
  }

  function findNextTimer(): Timer | undefined {
    return minBy([...timers], (timer) => timer.dueAt);
  }

  function restartRealTimer(): void {
    if (!options.isRunning) return;
    clearTimeout(realTimer);
    const timer = findNextTimer();
    if (timer === undefined) return;
    // The delay of setTimeout overflows above 24.8 days.
    const delayMs = Math.min(timer.dueAt - getNow(), DAY_MS);
    realTimer = setTimeout(() => advanceTime(0), delayMs);
  }

  function advanceTime(durationMs: number): void {
    const endMs = getNow() + durationMs;
    for (let timer = findNextTimer(); timer && timer.dueAt <= endMs; timer = findNextTimer()) {
      timers.delete(timer);
      if (timer.dueAt > getNow()) setNow(timer.dueAt);
      timer.callback();
    }
    if (endMs > getNow()) setNow(endMs);
    restartRealTimer();
  }

  return {
    getNow,
    advanceTime,
    getTimeZone: () => timeZone,
    getUtcOffsetMinutes: (instantMs) => resolveOffset(instantMs),
    uses24HourClock: () => uses24HourClock,
    getFirstWeekday: () => 1,

    startTimer(callback, delayMs) {
      const timer = { dueAt: getNow() + delayMs, callback };
      timers.add(timer);
      restartRealTimer();
      return () => {
        timers.delete(timer);
        restartRealTimer();
      };
    },

    setTime(instant) {
      setNow(parseInstant(instant));
      advanceTime(0);
    },

    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
      resolveOffset = createCachedOffsetResolver(nextTimeZone);
    },

    setUses24HourClock(nextValue) {
      uses24HourClock = nextValue;
    },
  };
}
