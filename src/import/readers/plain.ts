import { isNotNil, isPlainObject, uniq } from "es-toolkit";
import { z } from "zod";

import { parseCoordinates } from "../../memories/asset";
import type { EntryLookup } from "../files/entryLookup";
import type { ExportEntry } from "../files/exportEntry";
import { groupByKey } from "../groupByKey";
import type { ExportIndex, ExportItem, ExportReader } from "./exportReader";
import {
  createMalformedItem,
  createMissingItem,
  getReferenceName,
  numericSchema,
} from "./exportReader";
import type { StatedTime } from "./statedTime";
import { parseEpochTime, parseTimestamp } from "./statedTime";

/** The accepted spellings of each field, without case or separators, in order of preference. */
const FIELD_ALIASES = {
  externalId: ["externalid", "id"],
  takenAt: ["takenat", "timestamp", "datetime", "date", "time"],
  mediaPath: ["mediapath", "path", "file", "filename", "media"],
  lat: ["lat", "latitude"],
  lon: ["lon", "lng", "long", "longitude"],
} as const;

type Fields = Partial<Record<keyof typeof FIELD_ALIASES, unknown>>;

function parseTakenAt(text: string): StatedTime | null {
  // Shorter digit strings are years or basic ISO dates.
  return /^-?\d{9,}(?:\.\d+)?$/.test(text) ? parseEpochTime(Number(text)) : parseTimestamp(text);
}

const textSchema = z.union([z.string(), z.number()]).transform((value) => String(value).trim());
const itemSchema = z.object({
  externalId: textSchema.optional(),
  takenAt: textSchema.transform(parseTakenAt).refine(isNotNil),
  mediaPath: z.string().trim().min(1),
  lat: numericSchema.pipe(z.number().min(-90).max(90)).optional(),
  lon: numericSchema.pipe(z.number().min(-180).max(180)).optional(),
});

function readFields(row: unknown): Fields {
  if (!isPlainObject(row)) return {};
  const properties = Object.entries({ ...(isPlainObject(row.location) && row.location), ...row });
  const values = new Map(
    properties
      .filter(([, value]) => typeof value !== "string" || value.trim() !== "")
      .map(([key, value]) => [key.toLowerCase().replace(/[\s_-]/g, ""), value]),
  );
  return Object.fromEntries(
    Object.entries(FIELD_ALIASES).map(([field, aliases]) => [
      field,
      aliases.map((alias) => values.get(alias)).find(isNotNil),
    ]),
  );
}

function isItemList(json: unknown): json is unknown[] {
  return (
    Array.isArray(json) &&
    json.some((row) => {
      const { mediaPath, takenAt } = readFields(row);
      return typeof mediaPath === "string" && takenAt !== undefined;
    })
  );
}

/** Accepts a bare list, lists under any keys of an object, or a single item. */
function listRows(json: unknown): unknown[] {
  if (!isPlainObject(json)) return isItemList(json) ? json : [];
  const wrappedRows = Object.values(json).filter(isItemList).flat();
  return wrappedRows.length === 0 && isItemList([json]) ? [json] : wrappedRows;
}

function readIndex(index: ExportIndex, lookup: EntryLookup): ExportItem[] {
  const rows = listRows(index.json).map(readFields);
  const usesIds = rows.some((row) => row.externalId !== undefined);
  const mediaPaths = rows.map((row) => row.mediaPath).filter((path) => typeof path === "string");
  const pathsByName = groupByKey(uniq(mediaPaths), (path) =>
    getReferenceName(path.trim()).toLowerCase(),
  );

  /** Files that are picked one by one lose their directories. An unambiguous name still matches. */
  function findByUniqueName(mediaPath: string): ExportEntry | null {
    const entries = lookup.listByName(mediaPath);
    const paths = pathsByName.get(getReferenceName(mediaPath).toLowerCase());
    return entries.length === 1 && paths?.length === 1 ? entries[0] : null;
  }

  return rows.map((row, rowIndex) => {
    const { data: item } = itemSchema.safeParse(row);
    if (item === undefined || (usesIds && item.externalId === undefined)) {
      return createMalformedItem(index, rowIndex);
    }
    const entry =
      lookup.findByPath(index.entry, item.mediaPath) ?? findByUniqueName(item.mediaPath);
    if (entry === null) return createMissingItem(item.mediaPath);
    return {
      entry,
      externalId: item.externalId ?? null,
      time: item.takenAt,
      coordinates: parseCoordinates(item.lat, item.lon),
      isIndexed: true,
    };
  });
}

export const plainReader: ExportReader = {
  format: "plain",
  index: { hasShape: ({ json }) => listRows(json).length > 0 },
  readItems: async ({ indexes, lookup }) => ({
    items: indexes.flatMap((index) => readIndex(index, lookup)),
    problems: [],
  }),
};
