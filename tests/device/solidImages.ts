import { randomUUID } from "node:crypto";

import sharp from "sharp";

import { File, Paths, toLocalPath } from "./doubles/expoFileSystem";

interface SolidImageSpec {
  width: number;
  height: number;
  color?: string;
  /** The extension selects the format. */
  fileName?: string;
  orientation?: number;
}

/** Writes a single-color image with EXIF into the app's documents, and returns its URI. */
export async function writeSolidImage(spec: SolidImageSpec) {
  const { width, height, color = "#FF0000", fileName = `${randomUUID()}.jpg` } = spec;
  const { uri } = new File(Paths.document, fileName);
  await sharp({ create: { width, height, channels: 4, background: color } })
    .withMetadata({ orientation: spec.orientation ?? 1 })
    .toFile(toLocalPath(uri));
  return uri;
}
