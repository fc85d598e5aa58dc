import { uniq } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { planDemoRoll } from "../../dev/demoRoll/planDemoRoll";
import { matchesDate } from "../../src/memories/rules/matching";
import { addDays, getYear, isCalendarDate, listDates } from "../../src/time/calendarDate";

describe.each(["2027-01-01", "2027-02-28", "2027-12-31", "2028-02-28", "2028-02-29"])(
  "the demo roll for %s",
  (today) => {
    const photos = planDemoRoll(today);
    const listPhotosOn = (date: string) => photos.filter((photo) => matchesDate(photo.date, date));

    it("has photos of today in six earlier years", () => {
      expect(uniq(listPhotosOn(today).map((photo) => getYear(photo.date)))).toHaveLength(6);
    });

    it("has only dates that exist", () => {
      expect(photos.map((photo) => photo.date).filter((date) => !isCalendarDate(date))).toEqual([]);
    });

    it("gives each photo its own path", () => {
      expect(uniq(photos.map((photo) => photo.relativePath))).toHaveLength(photos.length);
    });

    it("has photos for tomorrow's reminder", () => {
      expect(listPhotosOn(addDays(today, 1))).not.toHaveLength(0);
    });

    it("leaves a minority of the nearby days empty", () => {
      const nearbyDates = listDates(addDays(today, -42), 85);
      const emptyDates = nearbyDates.filter((date) => listPhotosOn(date).length === 0);

      expect(emptyDates.length).toBeGreaterThan(0);
      expect(emptyDates.length).toBeLessThan(nearbyDates.length / 2);
    });
  },
);
