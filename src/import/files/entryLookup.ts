import { groupByKey } from "../groupByKey";
import type { ExportEntry } from "./exportEntry";
import { getBaseName, getDirectory, normalizePath } from "./exportEntry";

/** Finds the files that an index refers to, across all parts and ignoring letter case. */
export interface EntryLookup {
  /** Resolves `reference` against the directory of `index`, then against each of its parents. */
  findByPath(index: ExportEntry, reference: string): ExportEntry | null;
  /** Lists the entries that have the base name of `reference`. */
  listByName(reference: string): readonly ExportEntry[];
}

export function createEntryLookup(entries: readonly ExportEntry[]): EntryLookup {
  const entriesByPath = groupByKey(entries, (entry) => entry.path.toLowerCase());
  const entriesByName = groupByKey(entries, (entry) => entry.name.toLowerCase());

  function findExactPath(path: string, zipPath: string | null): ExportEntry | null {
    const matches = entriesByPath.get(path.toLowerCase()) ?? [];
    const sameZipMatches = matches.filter((entry) => entry.zipPath === zipPath);
    const nearestMatches = sameZipMatches.length > 0 ? sameZipMatches : matches;
    return nearestMatches.find((entry) => entry.path === path) ?? nearestMatches[0] ?? null;
  }

  return {
    findByPath(index, reference) {
      let directory = index.path;
      while (directory !== "") {
        directory = getDirectory(directory);
        const entry = findExactPath(normalizePath(`${directory}/${reference}`), index.zipPath);
        if (entry !== null) return entry;
      }
      return null;
    },
    listByName: (reference) =>
      entriesByName.get(getBaseName(normalizePath(reference)).toLowerCase()) ?? [],
  };
}
