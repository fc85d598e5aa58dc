import { isNotNil } from "es-toolkit";
import { z } from "zod";

import type { Coordinates } from "../../memories/asset";
import { toEpochSecond } from "../../time/calendarDate";
import type { EntryLookup } from "../files/entryLookup";
import { readJson } from "../files/exportEntry";
import { getMediaTypeFromName } from "../files/mediaType";
import { groupByKey } from "../groupByKey";
import { MAX_SIDECAR_BYTE_COUNT } from "../limits";
import type { ExportIndex, ExportItem, ExportReader, ReaderInput } from "./exportReader";
import {
  coordinatesSchema,
  createMalformedItem,
  createMissingItem,
  getReferenceName,
  hasKey,
} from "./exportReader";
import type { StatedInstant } from "./statedTime";
import { parseTimestamp } from "./statedTime";

interface Moment {
  backPath: string;
  frontPath: string | undefined;
  time: StatedInstant;
  coordinates: Coordinates | null;
}

const userSchema = z.object({ timezone: z.string() });
const imageSchema = z
  .object({ path: z.string().min(1) })
  .optional()
  .catch(undefined);
const momentSchema = z.object({
  location: coordinatesSchema,
  // memories.json
  backImage: imageSchema,
  frontImage: imageSchema,
  takenTime: z.string().optional(),
  // posts.json
  primary: imageSchema,
  secondary: imageSchema,
  takenAt: z.string().optional(),
});

function listRows({ json }: ExportIndex): unknown[] {
  return Array.isArray(json) ? json : [];
}

function parseMoment(json: unknown): Moment | null {
  const { data: row } = momentSchema.safeParse(json);
  if (row === undefined) return null;
  const backImage = row.backImage ?? row.primary;
  const time = parseTimestamp(row.takenTime ?? row.takenAt ?? "");
  if (backImage === undefined || time === null || !("instantMs" in time)) return null;
  const frontPath = (row.frontImage ?? row.secondary)?.path;
  // Any offset is that of the server, not of the place.
  return {
    backPath: backImage.path,
    frontPath,
    time: { ...time, utcOffsetMinutes: null },
    coordinates: row.location,
  };
}

async function readTimeZone({ indexes, lookup }: ReaderInput): Promise<string | undefined> {
  const entry = indexes.length > 0 ? lookup.findByPath(indexes[0].entry, "user.json") : null;
  if (entry === null || entry.byteCount > MAX_SIDECAR_BYTE_COUNT) return undefined;
  return userSchema.safeParse(await readJson(entry).catch(() => null)).data?.timezone;
}

function getMomentId({ time, backPath }: Moment): string {
  return `${toEpochSecond(time.instantMs)} ${getReferenceName(backPath).toLowerCase()}`;
}

/** Merges the listings of one moment in memories.json and posts.json. */
function toItem(listings: Moment[], lookup: EntryLookup, fallbackTimeZone?: string): ExportItem {
  const [moment] = listings;
  const [photoPath = moment.backPath, insetPath] = [moment.backPath, moment.frontPath].filter(
    (path) => path !== undefined && getMediaTypeFromName(path) !== "video",
  );
  // Paths contain a user id directory that the zip lacks, so only the name is compared.
  const [entry] = lookup.listByName(photoPath);
  if (entry === undefined) return createMissingItem(photoPath);
  return {
    entry,
    externalId: getMomentId(moment),
    time: moment.time,
    coordinates: listings.map((listing) => listing.coordinates).find(isNotNil) ?? null,
    isIndexed: true,
    overlay: insetPath
      ? { entry: lookup.listByName(insetPath)[0] ?? null, placement: "inset" }
      : undefined,
    fallbackTimeZone,
  };
}

export const berealReader: ExportReader = {
  format: "bereal",
  index: {
    pathPattern: /(?:^|\/)(?:memories|posts)\.json$/i,
    hasShape: (index) =>
      listRows(index).some((row) => hasKey(row, "backImage") || hasKey(row, "primary")),
  },
  async readItems(input) {
    const items: ExportItem[] = [];
    const moments: Moment[] = [];
    for (const index of input.indexes) {
      for (const [rowIndex, moment] of listRows(index).map(parseMoment).entries()) {
        if (moment === null) items.push(createMalformedItem(index, rowIndex));
        else moments.push(moment);
      }
    }

    const fallbackTimeZone = await readTimeZone(input);
    for (const listings of groupByKey(moments, getMomentId).values()) {
      items.push(toItem(listings, input.lookup, fallbackTimeZone));
    }
    return { items, problems: [] };
  },
};
