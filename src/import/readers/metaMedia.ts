import { isNotNil } from "es-toolkit";
import { z } from "zod";

import type { Coordinates } from "../../memories/asset";
import type { EntryLookup } from "../files/entryLookup";
import { removeExtension } from "../files/exportEntry";
import { groupByKey } from "../groupByKey";
import type { ExportFormat } from "../importProblem";
import type { ExportIndex, ExportItem, ExportReader } from "./exportReader";
import {
  coordinatesSchema,
  createMalformedItem,
  createMissingItem,
  getList,
  getReferenceName,
  numericSchema,
  optionalTextSchema,
} from "./exportReader";
import type { StatedTime } from "./statedTime";
import { createStatedInstant, parseEpochTime, parseTimestamp } from "./statedTime";

/** An unvalidated media object, which Instagram and Facebook share, and the post that holds it. */
export interface MediaReference {
  media: unknown;
  post?: unknown;
}

interface MetaFormat {
  format: ExportFormat;
  indexPattern: RegExp;
  htmlPattern: RegExp;
  hasShape(index: ExportIndex): boolean;
  listMedia(index: ExportIndex): MediaReference[];
}

interface ParsedMedia {
  index: ExportIndex;
  uri: string;
  /** In order of preference. */
  times: StatedTime[];
  coordinates: Coordinates | null;
}

const epochTimeSchema = numericSchema.default(0).catch(0);
const postSchema = z.object({
  creation_timestamp: epochTimeSchema,
  timestamp: epochTimeSchema,
});
const exifSchema = z.object({
  taken_timestamp: epochTimeSchema,
  date_time_original: optionalTextSchema,
});
const mediaSchema = z.object({
  uri: optionalTextSchema,
  creation_timestamp: epochTimeSchema,
  media_metadata: z.object({ photo_metadata: z.unknown() }).optional().catch(undefined),
  // Instagram's names for `uri` and `creation_timestamp` until 2020.
  path: optionalTextSchema,
  taken_at: optionalTextSchema,
});

/** Meta escapes each UTF-8 byte as its own character, so "é" arrives as "Ã©". */
export function repairMetaText(text: string): string {
  const codeUnits = text
    .normalize()
    .split("")
    .map((character) => character.charCodeAt(0));
  if (codeUnits.some((codeUnit) => codeUnit > 255)) return text;
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(Uint8Array.from(codeUnits));
  } catch {
    return text;
  }
}

/** `taken_at` is the upload time despite its name, and its offset is the server's. */
function parseLegacyTime(text: string): StatedTime | null {
  const time = parseTimestamp(text);
  if (time?.timePrecision !== "exact") return time;
  return "instantMs" in time
    ? createStatedInstant(time.instantMs, "posted")
    : { ...time, timePrecision: "posted" };
}

function parseMedia(index: ExportIndex, reference: MediaReference): ParsedMedia | null {
  const { data: media } = mediaSchema.safeParse(reference.media);
  if (media === undefined) return null;
  const { data: post } = postSchema.safeParse(reference.post ?? {});
  const exifJson = {};
  for (const element of getList(media.media_metadata?.photo_metadata, "exif_data")) {
    Object.assign(exifJson, element);
  }
  const exif = exifSchema.parse(exifJson);

  const uri = repairMetaText(media.uri || media.path);
  const times = [
    parseTimestamp(exif.date_time_original),
    parseEpochTime(exif.taken_timestamp),
    parseLegacyTime(media.taken_at),
    ...[media.creation_timestamp, post?.creation_timestamp, post?.timestamp].map((epochTime = 0) =>
      parseEpochTime(epochTime, "posted"),
    ),
  ].filter(isNotNil);
  if (uri === "" || times.length === 0) return null;
  return { index, uri, times, coordinates: coordinatesSchema.parse(exifJson) };
}

function getMediaId({ uri }: ParsedMedia): string {
  return removeExtension(getReferenceName(uri)).toLowerCase();
}

/** Merges the listings of one photo, such as in a post and in an album. */
function toItem(externalId: string, listings: ParsedMedia[], lookup: EntryLookup): ExportItem {
  const [{ index, uri }] = listings;
  const entry = lookup.findByPath(index.entry, uri) ?? lookup.listByName(uri)[0];
  if (entry === undefined) return createMissingItem(uri);
  const times = listings.flatMap((listing) => listing.times);
  return {
    entry,
    externalId,
    time: times.find((time) => time.timePrecision === "exact") ?? times[0],
    coordinates: listings.map((listing) => listing.coordinates).find(isNotNil) ?? null,
    isIndexed: true,
  };
}

function isArchiveIndex(index: ExportIndex): boolean {
  return getList(index.json, "ig_archived_post_media").length > 0;
}

export function createMetaReader(metaFormat: MetaFormat): ExportReader {
  const { format, indexPattern, htmlPattern, hasShape, listMedia } = metaFormat;
  return {
    format,
    index: { pathPattern: indexPattern, hasShape },
    async readItems({ entries, lookup, indexes }) {
      if (indexes.length === 0 && entries.some((entry) => htmlPattern.test(entry.path))) {
        return { items: [], problems: [{ kind: "htmlOnly", format }] };
      }

      const items: ExportItem[] = [];
      const allListings: ParsedMedia[] = [];
      for (const index of indexes) {
        for (const [rowIndex, reference] of listMedia(index).entries()) {
          const listing = parseMedia(index, reference);
          if (listing === null) items.push(createMalformedItem(index, rowIndex));
          else allListings.push(listing);
        }
      }
      for (const [mediaId, listings] of groupByKey(allListings, getMediaId)) {
        const isArchived = listings.every((listing) => isArchiveIndex(listing.index));
        items.push(
          isArchived
            ? { skipReason: "archived", label: getReferenceName(listings[0].uri) }
            : toItem(mediaId, listings, lookup),
        );
      }
      return { items, problems: [] };
    },
  };
}
