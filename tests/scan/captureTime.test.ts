import { describe, expect, it } from "vitest";

import { EMPTY_METADATA, resolveCaptureTime } from "../../src/scan/resolveCaptureTime";
import { formatCaptureTime, formatIsoTimestamp } from "../../src/time/formatTime";
import { getZoneOffsetMinutes } from "../../src/time/timeZone";
import { createScriptedApp } from "../support/scriptedApp";

const TOKYO = { latitude: 35.68, longitude: 139.69 };

function resolveInLondon(createdAt: string | null, metadata = {}, fileName = "IMG_1.jpg") {
  const captureTime = resolveCaptureTime(
    { createdAt: createdAt === null ? null : Date.parse(createdAt), fileName },
    { ...EMPTY_METADATA, ...metadata },
    (instantMs) => getZoneOffsetMinutes("Europe/London", instantMs),
  );
  return captureTime && formatIsoTimestamp(captureTime);
}

describe("resolveCaptureTime", () => {
  it("prefers the EXIF offset to the zone at the coordinates", () => {
    expect(resolveInLondon("2021-07-04T18:30:01Z", { exifOffset: "+02:00", ...TOKYO })).toBe(
      "2021-07-04T20:30:01+02:00",
    );
  });

  it("uses the zone at the coordinates without an EXIF offset", () => {
    expect(resolveInLondon("2021-07-04T18:30:01Z", TOKYO)).toBe("2021-07-05T03:30:01+09:00");
  });

  it("uses the phone's zone at that instant without metadata", () => {
    expect(resolveInLondon("2021-07-04T23:30:00Z")).toBe("2021-07-05T00:30:00+01:00");
  });

  it("treats coordinates of (0, 0) as absent", () => {
    expect(resolveInLondon("2021-07-04T23:30:00Z", { latitude: 0, longitude: 0 })).toBe(
      "2021-07-05T00:30:00+01:00",
    );
  });

  it("keeps the EXIF wall clock of a photo that the library read in the wrong zone", () => {
    expect(
      resolveInLondon("2021-07-04T21:30:00+01:00", {
        exifDateTime: "2021:07:04 21:30:00",
        ...TOKYO,
      }),
    ).toBe("2021-07-04T21:30:00+09:00");
  });

  it("infers the offset from the EXIF wall clock without coordinates", () => {
    expect(resolveInLondon("2022-12-20T02:30:00Z", { exifDateTime: "2022:12:19 21:30:00" })).toBe(
      "2022-12-19T21:30:00-05:00",
    );
  });

  it("prefers the library's date to the EXIF date of a re-dated photo", () => {
    expect(resolveInLondon("1998-01-08T12:00:00Z", { exifDateTime: "2022:12:19 21:30:00" })).toBe(
      "1998-01-08T12:00:00+00:00",
    );
  });

  it("prefers EXIF to the file name without a library date", () => {
    expect(
      resolveInLondon(null, { exifDateTime: "2015:04:10 20:12:23" }, "IMG_20200615_143000.jpg"),
    ).toBe("2015-04-10T20:12:23+01:00");
  });
});

describe("dates in a scanned library", () => {
  it.each([
    "America/New_York",
    "Europe/London",
    "Asia/Tokyo",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
  ])("shows an evening photo on its own day with the phone in %s", async (timeZone) => {
    const app = await createScriptedApp({
      timeZone,
      photos: [{ takenAt: "2022-12-19T21:30:00-05:00" }],
    });
    await app.runFullScan("2027-12-20");
    expect(await app.listMemories("2027-12-20")).toEqual([]);
    await app.runFullScan("2027-12-19");
    const [{ asset }] = await app.listMemories("2027-12-19");
    expect(formatCaptureTime(asset, true)).toBe("21:30");
  });

  it("moves no memory when the phone travels", async () => {
    const app = await createScriptedApp({
      photos: [{ fileName: "a.jpg", createdAt: Date.parse("2022-01-08T23:00:00Z") }],
    });
    await app.runFullScan();
    app.ports.clock.setTimeZone("Asia/Tokyo");
    await app.runFullScan();
    expect(await app.listShownFileNames()).toEqual(["a.jpg"]);
  });

  it("dates a chat image by its name, with no time", async () => {
    const app = await createScriptedApp({
      photos: [{ fileName: "IMG-20200615-WA0003.jpg", createdAt: 0 }],
    });
    await app.runFullScan("2027-06-15");
    const [{ asset }] = await app.listMemories("2027-06-15");
    expect(formatCaptureTime(asset, true)).toBeNull();
  });

  it.each([0, null, Date.UTC(54_000, 0, 1)])(
    "leaves a photo with createdAt %s undated",
    async (createdAt) => {
      const app = await createScriptedApp({ photos: [{ createdAt }] });
      await app.runFullScan("2027-01-01");
      expect(await app.services.database.queryRows("SELECT taken_at, year FROM assets")).toEqual([
        { taken_at: null, year: null },
      ]);
    },
  );

  it("shows a scanned print from before 1970", async () => {
    const app = await createScriptedApp({
      photos: [{ fileName: "print.jpg", takenAt: "1958-01-08T12:00:00Z" }],
    });
    await app.services.scanner.scanDay(app.getToday());
    expect(await app.listShownFileNames()).toEqual(["print.jpg"]);
  });
});
