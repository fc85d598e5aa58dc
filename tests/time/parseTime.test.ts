import { describe, expect, it } from "vitest";

import {
  parseExifDateTime,
  parseFileNameDate,
  parseUtcOffset,
  selectExifDateTime,
} from "../../src/time/parseTime";

function formatWallClock(time) {
  const text = new Date(time.wallClockMs).toISOString();
  return time.timePrecision === "day" ? text.slice(0, 10) : text.slice(0, 19);
}

describe("parseFileNameDate", () => {
  it.each([
    ["IMG-20200615-WA0003.jpg", "2020-06-15"],
    ["IMG_20200615_143000.jpg", "2020-06-15T14:30:00"],
    ["IMG20200615143000.jpg", "2020-06-15T14:30:00"],
    ["PXL_20200615_143000123.MP.jpg", "2020-06-15T14:30:00"],
    ["2020-06-15 14.30.00.jpg", "2020-06-15T14:30:00"],
    ["signal-2020-06-15-143000.jpg", "2020-06-15T14:30:00"],
    ["photo_2020-06-15_14-30-00.jpg", "2020-06-15T14:30:00"],
    ["WhatsApp Image 2020-06-15 at 14.30.00.jpeg", "2020-06-15T14:30:00"],
    ["WhatsApp Image 2020-06-15 at 10.30.00 PM.jpeg", "2020-06-15"],
    ["1987-08-02 holiday.jpg", "1987-08-02"],
  ])("reads %s as %s", (fileName, expected) => {
    expect(formatWallClock(parseFileNameDate(fileName))).toBe(expected);
  });

  it.each([
    "IMG_2020.jpg",
    "DSC_20201345.jpg",
    "IMG-20210229-WA0001.jpg",
    "received_1020200615123456789.jpg",
    "20200615-aaaa-4bbb-8ccc-123456789abc.jpg",
    "d41d8cd9a20200615b204e9800998ecf.jpg",
  ])("finds no date in %s", (fileName) => {
    expect(parseFileNameDate(fileName)).toBeNull();
  });
});

describe("parseExifDateTime", () => {
  it.each(["2021:07:04 20:30:01", "2021-07-04T20:30:01", " 2021/07/04 20:30:01\0"])(
    "reads %j",
    (text) => {
      expect(formatWallClock(parseExifDateTime(text))).toBe("2021-07-04T20:30:01");
    },
  );

  it.each(["0000:00:00 00:00:00", "    :  :     :  :  ", "1970:01:01 00:00:00", ""])(
    "treats %j as no date",
    (text) => {
      expect(parseExifDateTime(text)).toBeNull();
    },
  );
});

describe("selectExifDateTime", () => {
  const DateTime = "2022:01:12 07:30:14";

  it("uses DateTime if a camera wrote no other date", () => {
    expect(selectExifDateTime({ DateTime, ExposureTime: 0.008 })).toBe(DateTime);
  });

  it("ignores the DateTime that an editor wrote", () => {
    expect(selectExifDateTime({ DateTime })).toBeNull();
  });
});

describe("parseUtcOffset", () => {
  it.each([
    ["+05:45", 345],
    ["-03:30", -210],
    ["-00:00", 0],
    ["+15:00", null],
    ["   :  ", null],
  ])("reads %j as %s", (text, expected) => {
    expect(parseUtcOffset(text)).toBe(expected);
  });
});
