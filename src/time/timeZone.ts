import lookUpTimeZone from "@photostructure/tz-lookup";
import { memoize } from "es-toolkit";

import type { Coordinates } from "../memories/asset";
import { MINUTE_MS } from "./calendarDate";

/** Returns the minutes east of UTC that apply at an instant. */
export type OffsetResolver = (instantMs: number) => number;

// Constructing a formatter is the slow part of Intl on Hermes, so each zone gets only one.
const getFormatter = memoize(
  (timeZone: string): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    }),
);

export function getZoneOffsetMinutes(timeZone: string, instantMs: number): number {
  const wholeMinuteMs = Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
  const formatted = getFormatter(timeZone).format(wholeMinuteMs);
  const [month, day, year, hour, minute] = formatted.split(/\D+/).map(Number);
  // With `hour12: false`, some engines format midnight as hour 24.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinuteMs) / MINUTE_MS;
}

/** Uses the zone at `coordinates`, or `fallback` without coordinates or data for that zone. */
export function createOffsetResolver(
  coordinates: Coordinates | null,
  fallback: OffsetResolver,
): OffsetResolver {
  if (coordinates === null) return fallback;
  const timeZone = lookUpTimeZone(coordinates.latitude, coordinates.longitude);
  return (instantMs) => {
    try {
      return getZoneOffsetMinutes(timeZone, instantMs);
    } catch {
      // An older OS rejects recently added zone names, such as Europe/Kyiv.
      return fallback(instantMs);
    }
  };
}
