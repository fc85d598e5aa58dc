import type { Exif, ExifDir } from "sharp";

import type { Coordinates } from "../../src/memories/asset";
import { createCaptureTimeFromWallClock } from "../../src/time/captureTime";
import { formatIsoTimestamp } from "../../src/time/formatTime";
import { getZoneOffsetMinutes } from "../../src/time/timeZone";
import { formatExifTime } from "../standIns/photoRecord";
import type { DemoPhoto } from "./planDemoRoll";

/** Formats the magnitude of `degrees` as EXIF rationals: degrees, minutes and seconds. */
function formatAngle(degrees: number): string {
  const milliarcseconds = Math.round(Math.abs(degrees) * 3_600_000);
  const minutes = Math.floor(milliarcseconds / 60_000);
  return `${Math.floor(minutes / 60)}/1 ${minutes % 60}/1 ${milliarcseconds % 60_000}/1000`;
}

export function createGpsTags({ latitude, longitude }: Coordinates): ExifDir {
  return {
    GPSLatitudeRef: latitude < 0 ? "S" : "N",
    GPSLatitude: formatAngle(latitude),
    GPSLongitudeRef: longitude < 0 ? "W" : "E",
    GPSLongitude: formatAngle(longitude),
  };
}

export function createExif({ date, time, timeZone, coordinates }: DemoPhoto): Exif {
  const [, milliseconds = "000"] = time.split(".");
  const captureTime = createCaptureTimeFromWallClock(
    { wallClockMs: Date.parse(`${date}T${time}Z`), timePrecision: "exact" },
    (instantMs) => getZoneOffsetMinutes(timeZone, instantMs),
  );
  const { dateTime, offset } = formatExifTime(formatIsoTimestamp(captureTime));
  return {
    IFD2: {
      DateTimeOriginal: dateTime,
      SubSecTimeOriginal: milliseconds,
      ...(offset && { OffsetTimeOriginal: offset }),
    },
    ...(coordinates && { IFD3: createGpsTags(coordinates) }),
  };
}
