import type { Exif, ExifDir } from "sharp";

import type { Coordinates } from "../../src/memories/asset";
import { createCaptureTimeFromWallClock } from "../../src/time/captureTime";
import { formatIsoTimestamp } from "../../src/time/formatTime";
import { getZoneOffsetMinutes } from "../../src/time/timeZone";
import type { DemoPhoto } from "./planDemoRoll";

/** Formats the magnitude of `degrees` as EXIF rationals: degrees, minutes and seconds. */
function formatAngle(degrees: number): string {
  const seconds = Math.round(Math.abs(degrees) * 3600);
  return `${Math.floor(seconds / 3600)}/1 ${Math.floor(seconds / 60) % 60}/1 ${seconds % 60}/1`;
}

function createGpsTags({ latitude, longitude }: Coordinates): ExifDir {
  return {
    GPSLatitudeRef: latitude < 0 ? "S" : "N",
    GPSLatitude: formatAngle(latitude),
    GPSLongitudeRef: longitude < 0 ? "W" : "E",
    GPSLongitude: formatAngle(longitude),
  };
}

export function createExif({ date, time, timeZone, coordinates }: DemoPhoto): Exif {
  const [wholeSecondTime, milliseconds = "000"] = time.split(".");
  const captureTime = createCaptureTimeFromWallClock(
    { wallClockMs: Date.parse(`${date}T${time}Z`), timePrecision: "exact" },
    (instantMs) => getZoneOffsetMinutes(timeZone, instantMs),
  );
  return {
    IFD2: {
      DateTimeOriginal: `${date.replaceAll("-", ":")} ${wholeSecondTime}`,
      SubSecTimeOriginal: milliseconds,
      OffsetTimeOriginal: formatIsoTimestamp(captureTime).slice(-"+00:00".length),
    },
    ...(coordinates && { IFD3: createGpsTags(coordinates) }),
  };
}
