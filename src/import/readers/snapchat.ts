import { isNotNil, partition, uniqBy } from "es-toolkit";
import { z } from "zod";

import { parseCoordinates } from "../../memories/asset";
import { toCalendarDate } from "../../time/calendarDate";
import { formatDate } from "../../time/formatTime";
import { getMediaTypeFromBytes, getMediaTypeFromName } from "../files/mediaType";
import { groupByKey } from "../groupByKey";
import type { ImportProblem } from "../importProblem";
import type {
  Candidate,
  ExportIndex,
  ExportReader,
  ReaderInput,
  ReaderResult,
  SkippedItem,
} from "./exportReader";
import { createMalformedItem, getList, optionalTextSchema } from "./exportReader";
import type { MatchResult, MemoryFile, MemoryRow } from "./snapchatMatching";
import { getFileDayKey, getRowDayKey, getTrustedZipTime, matchMemories } from "./snapchatMatching";
import { createStatedInstant, parseTimestamp } from "./statedTime";

const ROWS_KEY = "Saved Media";
const FILE_NAME = /^(?:(\d{4}-\d{2}-\d{2})_)?([\w~-]+)-(main|overlay)\.\w+$/;
const MEMORIES_DIRECTORY = /(?:^|\/)memories(?: ?\(?\d+\)?)?\/[^/]+$/i;
const OTHER_DIRECTORY = /(?:^|\/)(?:chat_media|shared_story)\//i;
const LOCATION = /(?:^|: ?)(-?[\d.]+(?:e-?\d+)?), ?(-?[\d.]+(?:e-?\d+)?)$/i;

const indexSchema = z.object({ [ROWS_KEY]: z.array(z.unknown()) });
const rowSchema = z.object({
  Date: z.string(),
  "Media Type": z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(["image", "photo", "video"])),
  Location: optionalTextSchema,
  "Download Link": optionalTextSchema,
  "Media Download Url": optionalTextSchema,
});

function getLinks(row: z.infer<typeof rowSchema>): string {
  return `${row["Download Link"]}&${row["Media Download Url"]}`.toLowerCase();
}

function parseRow(json: unknown): MemoryRow | null {
  const { data: row } = rowSchema.safeParse(json);
  if (row === undefined) return null;
  const time = parseTimestamp(row.Date);
  if (time?.timePrecision !== "exact") return null;

  const links = getLinks(row);
  const location = LOCATION.exec(row.Location);
  return {
    instantMs: "instantMs" in time ? time.instantMs : time.wallClockMs,
    mediaType: row["Media Type"] === "video" ? "video" : "image",
    coordinates: location && parseCoordinates(Number(location[1]), Number(location[2])),
    mediaId: /[?&]mid=([^&]+)/.exec(links)?.[1] ?? null,
    snapId: /[?&]sid=([^&]+)/.exec(links)?.[1] ?? null,
  };
}

/** A row that several indexes repeat counts once. Equal rows of one index are separate memories. */
function parseIndexes(indexes: readonly ExportIndex[]): {
  rows: MemoryRow[];
  malformedItems: SkippedItem[];
} {
  const rowsByContent = new Map<string, MemoryRow[]>();
  const malformedItems: SkippedItem[] = [];
  for (const index of indexes) {
    const rows = getList(index.json, ROWS_KEY).map(parseRow);
    for (const [rowIndex, row] of rows.entries()) {
      if (row === null) malformedItems.push(createMalformedItem(index, rowIndex));
    }
    const groups = groupByKey(rows.filter(isNotNil), (row) => JSON.stringify(row));
    for (const [content, equalRows] of groups) rowsByContent.set(content, equalRows);
  }
  return { rows: [...rowsByContent.values()].flat(), malformedItems };
}

function hasDownloadLinks(index: ExportIndex): boolean {
  return getList(index.json, ROWS_KEY).some((json) => {
    const { data: row } = rowSchema.safeParse(json);
    return row !== undefined && getLinks(row).includes("http");
  });
}

function getFileKey(file: MemoryFile): string {
  return `${file.date}_${file.uuid}`;
}

function listFiles({ entries, indexes }: ReaderInput, layer: "main" | "overlay"): MemoryFile[] {
  const files = entries.flatMap((entry) => {
    const match = FILE_NAME.exec(entry.name.toLowerCase());
    if (match?.[3] !== layer || OTHER_DIRECTORY.test(entry.path)) return [];
    if (indexes.length === 0 && !MEMORIES_DIRECTORY.test(entry.path)) return [];
    const mediaType = getMediaTypeFromName(entry.name) ?? "image";
    return [{ entry, uuid: match[2], date: match[1] ?? null, mediaType }];
  });
  // A directory often holds a zip beside its unzipped copy, which has lost the entry times.
  const [timedFiles, untimedFiles] = partition(files, (file) => getTrustedZipTime(file) !== null);
  return uniqBy([...timedFiles, ...untimedFiles], (file) => file.entry.name.toLowerCase());
}

/** A file with the wrong extension finds no row, so the unmatched ones are typed by content. */
async function matchByActualType(rows: MemoryRow[], files: MemoryFile[]): Promise<MatchResult> {
  const result = matchMemories(rows, files);
  if (result.unmatchedRows.length === 0 || result.matches.size === files.length) return result;
  for (const file of files.filter((file) => !result.matches.has(file))) {
    const actualType = await file.entry.readHeader().then(getMediaTypeFromBytes, () => null);
    file.mediaType = actualType ?? file.mediaType;
  }
  return matchMemories(rows, files);
}

function findIndexProblems({ entries }: ReaderInput, fileCount: number): ImportProblem[] {
  const names = new Set(entries.map((entry) => entry.name.toLowerCase()));
  // An index that is present but unreadable has already been reported.
  if (names.has("memories_history.json")) return [];
  if (names.has("memories_history.html")) return [{ kind: "htmlOnly", format: "snapchat" }];
  return fileCount > 0 ? [{ kind: "missingIndex" }] : [];
}

function findMatchProblems(files: MemoryFile[], result: MatchResult): ImportProblem[] {
  const unmatchedDays = new Set(result.unmatchedRows.map(getRowDayKey));
  const photoCount = files
    .filter((file) => file.mediaType === "image" && !result.matches.has(file))
    .filter(
      (file) => getTrustedZipTime(file) === null && unmatchedDays.has(getFileDayKey(file)),
    ).length;
  return photoCount > 0 ? [{ kind: "entryTimesLost", photoCount }] : [];
}

/** A row is not missing its media if an unmatched file of its day and type could be it. */
function listMissingItems(files: MemoryFile[], result: MatchResult): SkippedItem[] {
  const unmatchedFiles = files.filter((file) => !result.matches.has(file));
  const filesByDay = groupByKey(unmatchedFiles, getFileDayKey);
  return result.unmatchedRows.flatMap((row) => {
    if (filesByDay.get(getRowDayKey(row))?.pop() !== undefined) return [];
    const label = formatDate(toCalendarDate(row.instantMs, 0));
    return [{ skipReason: row.mediaType === "video" ? "video" : "mediaMissing", label }];
  });
}

async function readItems(input: ReaderInput): Promise<ReaderResult> {
  const { rows, malformedItems } = parseIndexes(input.indexes);
  const files = listFiles(input, "main");
  if (files.length === 0 && input.indexes.some(hasDownloadLinks)) {
    return { items: [], problems: [{ kind: "linkOnly" }] };
  }

  const result = await matchByActualType(rows, files);
  const overlays = new Map(listFiles(input, "overlay").map((file) => [getFileKey(file), file]));
  const filesByUuid = groupByKey(files, (file) => file.uuid);
  const candidates = files.map((file): Candidate => {
    const match = result.matches.get(file);
    const overlay = overlays.get(getFileKey(file));
    return {
      entry: file.entry,
      externalId: filesByUuid.get(file.uuid)?.length === 1 ? file.uuid : getFileKey(file),
      time: match ? createStatedInstant(match.instantMs) : parseTimestamp(file.date ?? ""),
      coordinates: match?.coordinates ?? null,
      isIndexed: match !== undefined,
      overlay: overlay && { entry: overlay.entry, placement: "cover" },
    };
  });
  return {
    items: [...candidates, ...malformedItems, ...listMissingItems(files, result)],
    problems:
      input.indexes.length === 0
        ? findIndexProblems(input, files.length)
        : findMatchProblems(files, result),
  };
}

export const snapchatReader: ExportReader = {
  format: "snapchat",
  index: {
    pathPattern: /(?:^|\/)memories_history[^/]*$/i,
    hasShape: ({ json }) => indexSchema.safeParse(json).success,
  },
  readItems,
};
