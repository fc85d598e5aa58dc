import { strFromU8, strToU8 } from "fflate";
import piexif from "piexifjs";

import type { CopyMetadata } from "../../../api/copies";
import type { Coordinates } from "../../memories/asset";
import { formatIsoTimestamp } from "../../time/formatTime";
import { getCopyCaptureTime } from "../copies/copyMetadata";

// piexifjs predates EXIF 2.31, so this tag is added to its public tag table.
const OFFSET_TIME_ORIGINAL = 0x9011;
Object.assign(piexif.TAGS.Exif, {
  [OFFSET_TIME_ORIGINAL]: { name: "OffsetTimeOriginal", type: "Ascii" },
});

function createGpsTags({ latitude, longitude }: Coordinates): Record<number, unknown> {
  const { GPSIFD, GPSHelper } = piexif;
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: latitude < 0 ? "S" : "N",
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(latitude)),
    [GPSIFD.GPSLongitudeRef]: longitude < 0 ? "W" : "E",
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(longitude)),
  };
}

/** Adds the capture time, its offset and the location, without re-encoding the pixels. */
export function insertExif(jpegBytes: Uint8Array, metadata: CopyMetadata): Uint8Array {
  const timestamp = formatIsoTimestamp(getCopyCaptureTime(metadata));
  const dateTime = timestamp.slice(0, 19).replaceAll("-", ":").replace("T", " ");
  const exif = piexif.dump({
    "0th": { [piexif.ImageIFD.DateTime]: dateTime },
    Exif: {
      [piexif.ExifIFD.ExifVersion]: "0231",
      [piexif.ExifIFD.DateTimeOriginal]: dateTime,
      [OFFSET_TIME_ORIGINAL]: timestamp.slice(19),
    },
    ...(metadata.coordinates && { GPS: createGpsTags(metadata.coordinates) }),
  });
  // piexifjs works on Latin-1 strings, one character a byte.
  const isLatin1 = true;
  return strToU8(piexif.insert(exif, strFromU8(jpegBytes, isLatin1)), isLatin1);
}
