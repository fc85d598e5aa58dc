import { isEqual, minBy } from "es-toolkit";

import type { Coordinates } from "../../memories/asset";
import type { CalendarDate } from "../../time/calendarDate";
import { toCalendarDate, toEpochSecond } from "../../time/calendarDate";
import type { ExportEntry } from "../files/exportEntry";
import type { MediaType } from "../files/mediaType";
import { groupByKey } from "../groupByKey";

export interface MemoryRow {
  instantMs: number;
  mediaType: MediaType;
  coordinates: Coordinates | null;
  /** The link's `mid` and `sid` parameters in lower case. */
  mediaId: string | null;
  snapId: string | null;
}

export interface MemoryFile {
  entry: ExportEntry;
  uuid: string;
  /** The UTC day in the file name. */
  date: CalendarDate | null;
  mediaType: MediaType;
}

export interface MemoryMatch {
  instantMs: number;
  coordinates: Coordinates | null;
}

export interface MatchResult {
  matches: Map<MemoryFile, MemoryMatch>;
  unmatchedRows: MemoryRow[];
}

/** Returns the rows that fit a file equally well. */
type RowFinder = (file: MemoryFile) => readonly MemoryRow[];

const ZIP_TIME_RESOLUTION_MS = 2000;

/** An entry time on another day than the one in the name was reset by unzipping. */
export function getTrustedZipTime({ entry, date }: MemoryFile): number | null {
  if (entry.zipTimeMs === null) return null;
  return date === null || date === toCalendarDate(entry.zipTimeMs, 0) ? entry.zipTimeMs : null;
}

export function getRowDayKey(row: MemoryRow): string {
  return `${row.mediaType} ${toCalendarDate(row.instantMs, 0)}`;
}

export function getFileDayKey(file: MemoryFile): string {
  return `${file.mediaType} ${file.date}`;
}

function narrowRows(
  rows: readonly MemoryRow[],
  isPreferred: (row: MemoryRow) => boolean,
): readonly MemoryRow[] {
  const preferredRows = rows.filter(isPreferred);
  return preferredRows.length > 0 ? preferredRows : rows;
}

function createIdFinder(rows: readonly MemoryRow[]): RowFinder {
  const rowsByMediaId = groupByKey(rows, (row) => row.mediaId);
  const rowsBySnapId = groupByKey(rows, (row) => row.snapId);
  return (file) => {
    const zipTimeMs = getTrustedZipTime(file) ?? NaN;
    // One `mid` can repeat with different `sid`s.
    const tieBreakers: ((row: MemoryRow) => boolean)[] = [
      (row) => toCalendarDate(row.instantMs, 0) === file.date,
      (row) => Math.abs(row.instantMs - zipTimeMs) <= ZIP_TIME_RESOLUTION_MS,
      (row) => row.snapId === file.uuid,
    ];
    const linkedRows = rowsByMediaId.get(file.uuid) ?? rowsBySnapId.get(file.uuid) ?? [];
    return tieBreakers.reduce(narrowRows, linkedRows);
  };
}

/** Finds the rows of the file's type that are `offsetsSeconds` after its entry time. */
function createTimeFinder(rows: readonly MemoryRow[], offsetsSeconds: number[]): RowFinder {
  const rowsBySecond = groupByKey(rows, (row) => toEpochSecond(row.instantMs));
  return (file) => {
    const zipTimeMs = getTrustedZipTime(file);
    if (zipTimeMs === null) return [];
    return offsetsSeconds
      .flatMap((offset) => rowsBySecond.get(zipTimeMs / 1000 + offset) ?? [])
      .filter((row) => row.mediaType === file.mediaType);
  };
}

/** Counts matched rows and files too: the last unmatched row and file of a day need not be a pair. */
function createDayFinder(rows: readonly MemoryRow[], files: readonly MemoryFile[]): RowFinder {
  const rowsByDay = groupByKey(rows, getRowDayKey);
  const filesByDay = groupByKey(files, getFileDayKey);
  return (file) => {
    const dayKey = getFileDayKey(file);
    const dayRows = rowsByDay.get(dayKey) ?? [];
    return dayRows.length === 1 && filesByDay.get(dayKey)?.length === 1 ? dayRows : [];
  };
}

/** A place is given only if it is right whichever way the rows and the files pair up. */
function mergeTiedRows(rows: readonly MemoryRow[], fileCount: number): MemoryMatch {
  const { instantMs, coordinates } = minBy(rows, (row) => row.instantMs) ?? rows[0];
  const isLocationUnambiguous =
    rows.length >= fileCount && rows.every((row) => isEqual(row.coordinates, coordinates));
  return { instantMs, coordinates: isLocationUnambiguous ? coordinates : null };
}

/** Pairs by link id, then by zip entry time, then by day. List order is never evidence. */
export function matchMemories(
  rows: readonly MemoryRow[],
  files: readonly MemoryFile[],
): MatchResult {
  const matches = new Map<MemoryFile, MemoryMatch>();
  const unmatchedRows = new Set(rows);

  /** Files with the same key are indistinguishable to `findRows`. */
  function matchFiles(findRows: RowFinder, getKey: (file: MemoryFile) => unknown): void {
    const unmatchedFiles = files.filter((file) => !matches.has(file));
    for (const tiedFiles of groupByKey(unmatchedFiles, getKey).values()) {
      const tiedRows = findRows(tiedFiles[0]).filter((row) => unmatchedRows.has(row));
      if (tiedRows.length === 0) continue;
      const match = mergeTiedRows(tiedRows, tiedFiles.length);
      for (const file of tiedFiles) matches.set(file, match);
      for (const row of tiedRows.slice(0, tiedFiles.length)) unmatchedRows.delete(row);
    }
  }

  matchFiles(createIdFinder(rows), (file) => file);
  // An entry time is the row's, rounded down to an even second. Inexact matches come after.
  for (const offsetsSeconds of [[0, 1], [-1], [-2, 2]]) {
    matchFiles(
      createTimeFinder([...unmatchedRows], offsetsSeconds),
      (file) => `${file.mediaType} ${getTrustedZipTime(file)}`,
    );
  }
  matchFiles(createDayFinder(rows, files), (file) => file);
  return { matches, unmatchedRows: [...unmatchedRows] };
}
