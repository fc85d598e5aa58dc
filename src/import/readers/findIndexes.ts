import { partition, sortBy } from "es-toolkit";

import type { ExportEntry } from "../files/exportEntry";
import { isJsonEntry, readJson } from "../files/exportEntry";
import { groupByKey } from "../groupByKey";
import type { ExportFormat, ImportProblem } from "../importProblem";
import { toProblem } from "../importProblem";
import { MAX_INDEX_BYTE_COUNT } from "../limits";
import type { ExportIndex, ExportReader } from "./exportReader";

/** Per zip, the JSON files with an unfamiliar name that are opened to check their shape. */
const MAX_PROBE_COUNT = 100;

/** Chats, sign-ins and device lists are never opened, not even to check their shape. */
const PRIVATE_NAME =
  /^(?:(?:chat|snap|talk|location|search|account)_history|messages?(?:_\d+)?|account|devices|friends|contacts)\.json$/i;
const PRIVATE_DIRECTORY =
  /(?:^|\/)(?:messages|conversations|google chat|\w+_information|location history[^/]*)\//i;

export interface IndexSearch {
  indexes: (ExportIndex & { format: ExportFormat })[];
  problems: ImportProblem[];
  /** Of files that may not be indexes at all. They matter only if nothing else is recognized. */
  probeProblems: ImportProblem[];
}

/** Returns the zip, or else the picked directory or file, that an entry came from. */
function getSource(entry: ExportEntry): string {
  return entry.zipPath ?? entry.path.split("/")[0];
}

/** Opens the JSON files with a known index name, then others in the zips that had none. */
export async function findIndexes(
  entries: readonly ExportEntry[],
  readers: readonly ExportReader[],
): Promise<IndexSearch> {
  const search: IndexSearch = { indexes: [], problems: [], probeProblems: [] };
  let remainingByteCount = MAX_INDEX_BYTE_COUNT;

  async function inspectEntry(
    entry: ExportEntry,
    eligibleReaders: readonly ExportReader[],
    problems: ImportProblem[],
  ): Promise<void> {
    if (entry.byteCount > remainingByteCount) {
      problems.push({ kind: "indexTooLarge", fileName: entry.name });
      return;
    }
    remainingByteCount -= entry.byteCount;
    try {
      const index = { entry, json: await readJson(entry) };
      const reader = eligibleReaders.find((reader) => reader.index?.hasShape(index));
      if (reader !== undefined) search.indexes.push({ ...index, format: reader.format });
    } catch (error) {
      problems.push(toProblem(error, { kind: "damagedIndex", fileName: entry.name }));
    }
  }

  const jsonEntries = entries.filter(
    (entry) => isJsonEntry(entry) && !PRIVATE_DIRECTORY.test(entry.path),
  );
  const [namedEntries, otherEntries] = partition(jsonEntries, (entry) =>
    readers.some((reader) => reader.index?.pathPattern?.test(entry.path)),
  );
  for (const entry of namedEntries) await inspectEntry(entry, readers, search.problems);

  // The other parts of a recognized export hold JSON that resembles an index and is not one.
  const probeReaders =
    search.indexes.length === 0 ? readers : readers.filter((reader) => reader.format === "plain");
  const indexedSources = new Set(search.indexes.map(({ entry }) => getSource(entry)));
  const probeEntries = otherEntries.filter((entry) => !PRIVATE_NAME.test(entry.name));
  for (const [source, sourceEntries] of groupByKey(probeEntries, getSource)) {
    if (indexedSources.has(source)) continue;
    const shallowestFirst = sortBy(sourceEntries, [(entry) => entry.path.split("/").length]);
    for (const entry of shallowestFirst.slice(0, MAX_PROBE_COUNT)) {
      await inspectEntry(entry, probeReaders, search.probeProblems);
    }
  }
  return search;
}
