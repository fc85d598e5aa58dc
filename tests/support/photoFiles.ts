// Used by both Vitest and Playwright, so this file imports neither.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { crc32 } from "node:zlib";

import sharp from "sharp";

import { createGpsTags } from "../../dev/demoRoll/createExif";
import { formatExifTime } from "../../dev/standIns/photoRecord";
import { drawScene } from "./drawImages";

export interface PhotoFileSpec {
  /** May include directories, as in "Screenshots/1.jpg". */
  fileName: string;
  /** "2021-07-04T20:30:01+02:00". Without an offset, the EXIF has none. */
  takenAt?: string;
  latitude?: number;
  longitude?: number;
  /** Writes the UserComment with which iOS marks a screenshot. */
  isScreenshot?: boolean;
  /** The EXIF orientation, from 1 to 8. The pixels are stored as given. */
  orientation?: number;
  /** Encoded image. Defaults to a scene that differs for each `fileName`. */
  image?: Uint8Array | Promise<Uint8Array>;
  /** Truncates the file after its headers, so that it has metadata and no pixels. */
  isCorrupt?: boolean;
}

const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);

function createExifTags({ takenAt, isScreenshot }: PhotoFileSpec) {
  const time = takenAt === undefined ? null : formatExifTime(takenAt);
  return {
    ...(time && { DateTimeOriginal: time.dateTime }),
    ...(time?.offset && { OffsetTimeOriginal: time.offset }),
    ...(isScreenshot && { UserComment: "Screenshot" }),
  };
}

/** Returns a JPEG with the EXIF that `spec` describes. */
export async function encodePhotoFile(spec: PhotoFileSpec): Promise<Buffer> {
  const { latitude, longitude } = spec;
  const hasCoordinates = latitude !== undefined && longitude !== undefined;
  const gpsTags = hasCoordinates ? createGpsTags({ latitude, longitude }) : {};
  const jpeg = await sharp(await (spec.image ?? drawScene(crc32(spec.fileName))))
    .withMetadata({ orientation: spec.orientation ?? 1 })
    .withExif({ IFD2: createExifTags(spec), IFD3: gpsTags })
    .jpeg({ quality: 90 })
    .toBuffer();
  return spec.isCorrupt ? jpeg.subarray(0, jpeg.lastIndexOf(START_OF_SCAN_MARKER)) : jpeg;
}

/** Returns the file's path. */
export async function writePhotoFile(directory: string, spec: PhotoFileSpec): Promise<string> {
  const filePath = path.join(directory, spec.fileName);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await encodePhotoFile(spec));
  return filePath;
}

export function writePhotoFiles(directory: string, specs: readonly PhotoFileSpec[]) {
  return Promise.all(specs.map((spec) => writePhotoFile(directory, spec)));
}
