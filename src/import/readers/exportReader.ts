import { z } from "zod";

import type { Coordinates } from "../../memories/asset";
import { parseCoordinates } from "../../memories/asset";
import type { EntryLookup } from "../files/entryLookup";
import type { ExportEntry } from "../files/exportEntry";
import { getBaseName, normalizePath } from "../files/exportEntry";
import { getMediaTypeFromName } from "../files/mediaType";
import type { ExportFormat, ImportProblem } from "../importProblem";
import type { StatedTime } from "./statedTime";

export interface Overlay {
  /** Null if the export lists the overlay and lacks its file. */
  entry: ExportEntry | null;
  /** "cover" is a transparent caption layer; "inset" is a second photo in a corner. */
  placement: "cover" | "inset";
}

/** A file to import, with what the export says about it. Its bytes are still unread. */
export interface Candidate {
  entry: ExportEntry;
  /** Unique within its format. Null if only the content can identify the photo. */
  externalId: string | null;
  /** Null falls back to EXIF, then to the file name. */
  time: StatedTime | null;
  coordinates: Coordinates | null;
  /** False if no index row or sidecar dated it, so that a later import may still do so. */
  isIndexed: boolean;
  overlay?: Overlay;
  /** The IANA zone to use instead of the phone's when there are no coordinates. */
  fallbackTimeZone?: string;
}

export type SkipReason =
  | "alreadyImported"
  | "malformed"
  | "mediaMissing"
  | "video"
  | "undated"
  | "archived"
  | "unsupported"
  | "tooLarge";

export interface SkippedItem {
  skipReason: SkipReason;
  /** A file name, a date or a position, by which the user can find the item. */
  label: string;
}

export type ExportItem = Candidate | SkippedItem;

/** A parsed JSON file that lists items. */
export interface ExportIndex {
  entry: ExportEntry;
  json: unknown;
}

export interface ReaderInput {
  entries: readonly ExportEntry[];
  lookup: EntryLookup;
  /** The indexes of this reader's format. */
  indexes: readonly ExportIndex[];
}

/** Both lists are empty if the files are not of the reader's format. */
export interface ReaderResult {
  items: ExportItem[];
  problems: ImportProblem[];
}

export interface ExportReader {
  format: ExportFormat;
  /** Absent for a format that has no index. */
  index?: {
    /** Matches the paths that the index usually has. Only `hasShape` decides. */
    pathPattern?: RegExp;
    hasShape(index: ExportIndex): boolean;
  };
  readItems(input: ReaderInput): Promise<ReaderResult>;
}

export function isSkipped(item: object): item is SkippedItem {
  return "skipReason" in item;
}

export function createMalformedItem(index: ExportIndex, rowIndex: number): SkippedItem {
  return { skipReason: "malformed", label: `item ${rowIndex + 1} of ${index.entry.name}` };
}

/** A reference can be a signed link, whose query must be neither stored nor shown. */
export function getReferenceName(reference: string): string {
  return getBaseName(normalizePath(reference.split("?")[0]));
}

export function createMissingItem(reference: string): SkippedItem {
  const label = getReferenceName(reference);
  return { skipReason: getMediaTypeFromName(label) === "video" ? "video" : "mediaMissing", label };
}

export function hasKey<Key extends string>(json: unknown, key: Key): json is Record<Key, unknown> {
  return typeof json === "object" && json !== null && key in json;
}

/** Returns the array at `json[key]`, or an empty one. */
export function getList(json: unknown, key: string): unknown[] {
  const value = hasKey(json, key) ? json[key] : undefined;
  return Array.isArray(value) ? value : [];
}

/** Parses a number, or a number written as a string. */
export const numericSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

/** Parses `{ latitude, longitude }`. Anything else is no place, and never an error. */
export const coordinatesSchema = z
  .object({ latitude: numericSchema, longitude: numericSchema })
  .nullish()
  .catch(null)
  .transform((place) => parseCoordinates(place?.latitude, place?.longitude));

/** Parses a string. Anything else is the empty string. */
export const optionalTextSchema = z.string().trim().default("").catch("");
