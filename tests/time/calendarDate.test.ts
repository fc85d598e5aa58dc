import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addDays, DAY_MS, getUtcMidnight, isCalendarDate } from "../../src/time/calendarDate";
import {
  createCaptureTimeFromInstant,
  createCaptureTimeFromWallClock,
  getCaptureDate,
} from "../../src/time/captureTime";
import {
  formatCaptureTime,
  formatIsoTimestamp,
  formatRelativeDay,
} from "../../src/time/formatTime";
import { getZoneOffsetMinutes } from "../../src/time/timeZone";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const instants = fc
  .integer({ min: Date.UTC(1980, 0, 1) / 1000, max: Date.UTC(2037, 0, 1) / 1000 })
  .map((seconds) => seconds * 1000);
const timeZones = fc.constantFrom(
  "UTC",
  "Europe/London",
  "America/St_Johns",
  "America/Los_Angeles",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

describe("calendar dates", () => {
  it("adds days across month, year and leap boundaries", () => {
    fc.assert(
      fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
        expect(getUtcMidnight(addDays("2024-02-29", dayCount))).toBe(
          Date.UTC(2024, 1, 29) + dayCount * DAY_MS,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(["2027-02-29", "2027-13-01", "2027-00-10", "2027-1-8", "0000-00-00", ""])(
    "rejects %j",
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

describe("capture times", () => {
  it("has the date that Intl gives in the zone", () => {
    fc.assert(
      fc.property(instants, timeZones, (instantMs, timeZone) => {
        const captureTime = createCaptureTimeFromInstant(instantMs, (value) =>
          getZoneOffsetMinutes(timeZone, value),
        );
        expect(getCaptureDate(captureTime)).toBe(
          new Date(instantMs).toLocaleDateString("sv-SE", { timeZone }),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("keeps a zoneless wall clock in every zone", () => {
    fc.assert(
      fc.property(instants, timeZones, (wallClockMs, timeZone) => {
        const captureTime = createCaptureTimeFromWallClock(
          { wallClockMs, timePrecision: "exact" },
          (value) => getZoneOffsetMinutes(timeZone, value),
        );
        expect(formatIsoTimestamp(captureTime).slice(0, 19)).toBe(
          new Date(wallClockMs).toISOString().slice(0, 19),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("formats an ISO timestamp that parses back to the instant", () => {
    fc.assert(
      fc.property(instants, timeZones, (instantMs, timeZone) => {
        const captureTime = createCaptureTimeFromInstant(instantMs, (value) =>
          getZoneOffsetMinutes(timeZone, value),
        );
        expect(Date.parse(formatIsoTimestamp(captureTime))).toBe(instantMs);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("formatting", () => {
  it.each([
    ["00:05", false, "12:05 AM"],
    ["12:00", false, "12:00 PM"],
    ["21:30", false, "9:30 PM"],
    ["07:30", true, "07:30"],
  ])("formats %s with uses24HourClock %s as %s", (time, uses24HourClock, expected) => {
    const captureTime = createCaptureTimeFromInstant(Date.parse(`2022-12-19T${time}Z`), () => 0);
    expect(formatCaptureTime(captureTime, uses24HourClock)).toBe(expected);
  });

  it.each([
    ["2027-01-01", "Today"],
    ["2026-12-31", "Yesterday"],
    ["2027-01-02", "Tomorrow"],
    ["2027-01-04", "Monday"],
  ])("titles %s as %s on 1 January 2027", (date, expected) => {
    expect(formatRelativeDay(date, "2027-01-01")).toBe(expected);
  });
});
