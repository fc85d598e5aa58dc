import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { matchesDate } from "../../src/memories/rules/matching";
import { selectDay } from "../../src/memories/rules/selectDay";
import { listDayRanges, listNearbyMonthDays, matchesDateInAnyZone } from "../../src/scan/dayRanges";
import { DEFAULT_FILTER_SETTINGS } from "../../src/settings/settings";
import { getMonthDay, listDates, toCalendarDate } from "../../src/time/calendarDate";
import { createAsset } from "../support/assets";

const PROPERTY_OPTIONS = { seed: 2, numRuns: 400 };
const offsets = fc.oneof(
  fc.constantFrom(-720, 840),
  fc.integer({ min: -48, max: 56 }).map((step) => step * 15),
);
const viewingYears = fc.constantFrom(2027, 2028);

// Instants around the end of February and the new year are the hard cases.
const instants = fc
  .tuple(
    fc.integer({ min: 2015, max: 2025 }),
    fc.oneof(fc.constantFrom(0, 2), fc.nat(11)),
    fc.integer({ min: -4320, max: 4320 }),
  )
  .map(([year, month, minute]) => Date.UTC(year, month, 1, 0, minute));

function listViewingDates(captureDate: string, year: number) {
  return listDates(`${year}-01-01`, 366).filter(
    (date) => date.startsWith(String(year)) && matchesDate(captureDate, date),
  );
}

function selectGroupIds(date: string, assets) {
  return selectDay(date, assets, DEFAULT_FILTER_SETTINGS).groups.map((group) =>
    group.memories.map(({ asset }) => asset.id),
  );
}

describe("matching", () => {
  const leapAssets = [
    createAsset("28th", "2024-02-28T10:00:00Z"),
    createAsset("29th", "2024-02-29T10:00:00Z"),
  ];

  it.each([
    ["2027-02-28", [["28th", "29th"]]],
    ["2027-03-01", []],
    ["2028-02-28", [["28th"]]],
    ["2028-02-29", [["29th"]]],
    ["2028-03-01", []],
    ["2100-02-28", [["28th", "29th"]]],
  ])("shows leap-day photos on %s as %j", (date, expected) => {
    expect(selectGroupIds(date, leapAssets)).toEqual(expected);
  });

  it("excludes photos from the current and later years", () => {
    const assets = [
      createAsset("current", "2027-01-08T07:00:00Z"),
      createAsset("future", "2030-01-08T07:00:00Z"),
    ];
    expect(selectGroupIds("2027-01-08", assets)).toEqual([]);
  });

  it("shows every photo on exactly one day of each later year", () => {
    fc.assert(
      fc.property(instants, offsets, viewingYears, (instantMs, offset, year) => {
        expect(listViewingDates(toCalendarDate(instantMs, offset), year)).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("the scan of one day", () => {
  it("queries exactly one range that holds the photo, whatever its zone", () => {
    fc.assert(
      fc.property(instants, offsets, viewingYears, (instantMs, offset, year) => {
        const [date] = listViewingDates(toCalendarDate(instantMs, offset), year);
        const ranges = listDayRanges(date, instantMs);
        expect(
          ranges.filter(({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs),
        ).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("considers the photo whatever provisional date the phone's zone gave it", () => {
    fc.assert(
      fc.property(
        instants,
        offsets,
        offsets,
        viewingYears,
        (instantMs, offset, phoneOffset, year) => {
          const [date] = listViewingDates(toCalendarDate(instantMs, offset), year);
          expect(listNearbyMonthDays(date)).toContain(
            getMonthDay(toCalendarDate(instantMs, phoneOffset)),
          );
          expect(matchesDateInAnyZone(instantMs, date)).toBe(true);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
