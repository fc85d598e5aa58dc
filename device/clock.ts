import { memoize } from "es-toolkit";
import { getCalendars } from "expo-localization";

import type { Clock } from "../src/ports/clock";
import { DAY_MS, HOUR_MS } from "../src/time/calendarDate";
import type { OffsetResolver } from "../src/time/timeZone";
import { getZoneOffsetMinutes } from "../src/time/timeZone";

// Reading the zone is a native call, which is too slow to make for every photo.
const ZONE_REFRESH_INTERVAL_MS = 1000;

const SAMPLE_INTERVALS_MS: readonly number[] = [7 * DAY_MS, DAY_MS, HOUR_MS];

function getEngineOffsetMinutes(instantMs: number): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - new Date(instantMs).getTimezoneOffset();
}

/** Intl is slow on Hermes, so an interval whose ends have equal offsets is treated as constant. */
function createZoneOffsetResolver(timeZone: string): OffsetResolver {
  const getSampledOffset = memoize((instantMs: number) => {
    try {
      return getZoneOffsetMinutes(timeZone, instantMs);
    } catch {
      // Intl rejects a custom zone id, such as "GMT+05:30" on Android.
      return getEngineOffsetMinutes(instantMs);
    }
  });

  return (instantMs) => {
    for (const intervalMs of SAMPLE_INTERVALS_MS) {
      const startMs = Math.floor(instantMs / intervalMs) * intervalMs;
      const offset = getSampledOffset(startMs);
      if (offset === getSampledOffset(startMs + intervalMs)) return offset;
    }
    return getSampledOffset(instantMs);
  };
}

function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

export function createClock(): Clock {
  let timeZone = readTimeZone();
  let zoneReadAt = Date.now();
  let resolveOffset: OffsetResolver = getEngineOffsetMinutes;

  function refreshTimeZone(): string {
    const currentTimeZone = readTimeZone();
    zoneReadAt = Date.now();
    if (currentTimeZone !== timeZone) {
      timeZone = currentTimeZone;
      // Hermes caches the zone, so Date reports the previous one until the app restarts.
      resolveOffset = createZoneOffsetResolver(timeZone);
    }
    return timeZone;
  }

  return {
    getNow: () => Date.now(),
    getTimeZone: refreshTimeZone,

    getUtcOffsetMinutes(instantMs) {
      if (Math.abs(Date.now() - zoneReadAt) >= ZONE_REFRESH_INTERVAL_MS) refreshTimeZone();
      return resolveOffset(instantMs);
    },

    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    // Both platforms number the weekdays from 1 for Sunday.
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,

    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
