import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createClock } from "../../device/clock";
import { HOUR_MS } from "../../src/time/calendarDate";
import { readClock } from "../../src/time/dateTracker";
import { getZoneOffsetMinutes } from "../../src/time/timeZone";
import { calendarSettings } from "./doubles/expoLocalization";

vi.mock("expo-localization", () => import("./doubles/expoLocalization"));
vi.mock("../../src/time/timeZone", { spy: true });

// As on Hermes, Date stays in the launch zone while `calendarSettings.timeZone` changes.
beforeEach(() => {
  vi.stubEnv("TZ", "America/New_York");
  calendarSettings.timeZone = "America/New_York";
  vi.useFakeTimers({ now: Date.parse("2027-09-30T22:30:00Z") });
  vi.clearAllMocks();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

function createClockAndChangeZone(timeZone: string) {
  const clock = createClock();
  calendarSettings.timeZone = timeZone;
  vi.advanceTimersByTime(1000);
  return clock;
}

test("the offset is the one in effect at the given instant", () => {
  const clock = createClock();
  expect(clock.getUtcOffsetMinutes(Date.UTC(2022, 0, 15))).toBe(-300);
  expect(clock.getUtcOffsetMinutes(Date.UTC(2022, 6, 15))).toBe(-240);
});

test("the launch zone needs no Intl call", () => {
  createClock().getUtcOffsetMinutes(Date.UTC(2022, 0, 15));
  expect(getZoneOffsetMinutes).not.toHaveBeenCalled();
});

test("the date follows a change of zone", () => {
  const clock = createClockAndChangeZone("Asia/Tokyo");
  expect(readClock(clock)).toMatchObject({ today: "2027-10-01", timeZone: "Asia/Tokyo" });
});

test("after a change of zone, offsets are exact around a daylight saving transition", () => {
  const clock = createClockAndChangeZone("Australia/Adelaide");
  const transitionMs = Date.parse("2022-10-01T16:30:00Z");
  fc.assert(
    fc.property(fc.integer({ min: -200 * HOUR_MS, max: 200 * HOUR_MS }), (distanceMs) => {
      expect(clock.getUtcOffsetMinutes(transitionMs + distanceMs)).toBe(distanceMs < 0 ? 570 : 630);
    }),
    { seed: 1, numRuns: 500, examples: [[-1], [0]] },
  );
});

test("after a change of zone, a year of hourly photos needs few Intl calls", () => {
  const clock = createClockAndChangeZone("Europe/Paris");
  for (let hour = 0; hour < 365 * 24; hour += 1) {
    clock.getUtcOffsetMinutes(Date.UTC(2022, 0, 1, hour));
  }
  expect(vi.mocked(getZoneOffsetMinutes).mock.calls.length).toBeLessThan(150);
});

test("a zone that Intl rejects keeps the engine's offset", () => {
  const clock = createClockAndChangeZone("Custom/Zone");
  expect(clock.getUtcOffsetMinutes(Date.UTC(2022, 0, 15))).toBe(-300);
});

test("weekdays are numbered from 0 for Sunday", () => {
  calendarSettings.firstWeekday = 2;
  expect(createClock().getFirstWeekday()).toBe(1);
});

test("a cancelled timer does not fire", () => {
  const clock = createClock();
  const firedTimers: string[] = [];
  clock.startTimer(() => firedTimers.push("active"), 100);
  const cancelTimer = clock.startTimer(() => firedTimers.push("cancelled"), 100);
  cancelTimer();
  vi.advanceTimersByTime(100);
  expect(firedTimers).toEqual(["active"]);
});
