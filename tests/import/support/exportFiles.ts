// Used by both Vitest and Playwright, so this file imports neither.
import { mapValues } from "es-toolkit";
import { zipSync } from "fflate";
import sharp from "sharp";

import type { PickedFile } from "../../../src/ports/exportPicker";

export const PARIS = { latitude: 48.85, longitude: 2.35 };
export const LYON = { latitude: 45.76, longitude: 4.84 };
export const LOS_ANGELES = { latitude: 34.05, longitude: -118.24 };
export const VIDEO = Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom", "latin1");

/** By path. Bytes and strings are written as they are, and anything else as JSON. */
export type Files = Record<string, unknown>;

export function toBytes(content: unknown): Uint8Array {
  if (content instanceof Uint8Array) return content;
  return Buffer.from(typeof content === "string" ? content : JSON.stringify(content, null, 2));
}

/** A tiny image whose bytes differ for each `seed`. */
export function createImage(
  seed: number,
  format: keyof sharp.FormatEnum = "jpeg",
  background = "red",
) {
  return sharp({ create: { width: 40 + seed, height: 30, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}

/** `entryTimes` holds DOS fields by path, such as "2021-07-04T18:30:00". */
export function createZip(files: Files, entryTimes: Record<string, string> = {}, level: 0 | 6 = 6) {
  const entries = mapValues(files, (content, path) => [
    toBytes(content),
    { mtime: entryTimes[path] ?? "2027-01-08T09:00:00" },
  ]);
  return Buffer.from(zipSync(entries, { level }));
}

export function toPickedFiles(files: Files): PickedFile[] {
  return Object.entries(mapValues(files, toBytes)).map(([path, bytes]) => ({
    path,
    byteCount: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  }));
}

export function createUuid(seed: number) {
  return `abcdef00-0000-4000-8000-${String(seed).padStart(12, "0")}`;
}

export function createSnapchatRow(
  utcTime: string,
  place = { latitude: 0, longitude: 0 },
  fields = {},
) {
  return {
    Date: `${utcTime} UTC`,
    "Media Type": "Image",
    Location: `Latitude, Longitude: ${place.latitude}, ${place.longitude}`,
    "Download Link": "",
    "Media Download Url": "",
    ...fields,
  };
}

export function createMetaMedia(uri: string, exifData?: object[]) {
  return {
    uri,
    creation_timestamp: 1625562000,
    ...(exifData && { media_metadata: { photo_metadata: { exif_data: exifData } } }),
  };
}

export function createSidecar(title: string, utcTime: string, fields = {}) {
  return {
    title,
    photoTakenTime: { timestamp: String(Date.parse(utcTime) / 1000) },
    creationTime: { timestamp: "1700000000" },
    geoData: { latitude: 0, longitude: 0 },
    geoDataExif: { latitude: 0, longitude: 0 },
    ...fields,
  };
}

/** A plain export of `photoCount` different photos, a minute apart on 8 January 2021. */
export async function createPlainExport(photoCount: number, firstSeed = 0): Promise<Files> {
  const seeds = Array.from({ length: photoCount }, (_, index) => firstSeed + index);
  const items = seeds.map((seed) => ({
    externalId: `id-${seed}`,
    takenAt: new Date(Date.UTC(2021, 0, 8, 10, seed)).toISOString(),
    mediaPath: `media/${seed}.jpg`,
  }));
  const media = await Promise.all(
    seeds.map(async (seed) => [`media/${seed}.jpg`, await createImage(seed)]),
  );
  return { "export.json": items, ...Object.fromEntries(media) };
}
