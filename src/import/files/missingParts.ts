import { range } from "es-toolkit";

import type { ImportProblem } from "../importProblem";

/** Each pattern captures the export's name and the part number, which Snapchat omits for part 1. */
const PART_NAME_PATTERNS: readonly RegExp[] = [
  /^(mydata[~_]\d+)(?:-(\d{1,3}))?(?: ?\(\d+\))?\.zip$/i,
  /^(takeout-\w+(?:-\d+)?)-(\d{3})(?: ?\(\d+\))?\.zip$/i,
];

/** Finds the gaps in the part numbers. No name tells that the last part is missing. */
export function findMissingParts(zipNames: readonly string[]): ImportProblem[] {
  const partNumbersByExport = new Map<string, number[]>();
  for (const zipName of zipNames) {
    const match = PART_NAME_PATTERNS.map((pattern) => pattern.exec(zipName)).find(Boolean);
    if (!match) continue;
    const exportName = match[1].toLowerCase();
    const partNumbers = partNumbersByExport.get(exportName) ?? [];
    partNumbersByExport.set(exportName, [...partNumbers, Number(match[2] ?? 1)]);
  }

  return [...partNumbersByExport.values()]
    .map((present) => range(1, Math.max(1, ...present)).filter((part) => !present.includes(part)))
    .filter((partNumbers) => partNumbers.length > 0)
    .map((partNumbers) => ({ kind: "missingParts", partNumbers }));
}
