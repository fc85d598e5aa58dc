import { uniqBy } from "es-toolkit";

import type { PickedFile } from "../ports/exportPicker";
import type { Checkpoint } from "./checkpoint";
import { createEntryLookup } from "./files/entryLookup";
import type { ExportEntry } from "./files/exportEntry";
import { listEntries } from "./files/listEntries";
import type { ExportFormat, ImportProblem } from "./importProblem";
import { ImportError } from "./importProblem";
import { berealReader } from "./readers/bereal";
import type { Candidate, ExportReader, SkippedItem } from "./readers/exportReader";
import { isSkipped } from "./readers/exportReader";
import { facebookReader } from "./readers/facebook";
import { findIndexes } from "./readers/findIndexes";
import { instagramReader } from "./readers/instagram";
import { plainReader } from "./readers/plain";
import { snapchatReader } from "./readers/snapchat";
import { takeoutReader } from "./readers/takeout";

// The plain format is the most lenient, so it is tried last.
const READERS: readonly ExportReader[] = [
  snapchatReader,
  instagramReader,
  facebookReader,
  takeoutReader,
  berealReader,
  plainReader,
];

/** Each problem is a notice on the screen. */
const MAX_PROBLEM_COUNT = 5;

export interface ScannedCandidate extends Candidate {
  format: ExportFormat;
}

export interface ScannedExport {
  formats: ExportFormat[];
  candidates: ScannedCandidate[];
  skippedItems: SkippedItem[];
  problems: ImportProblem[];
}

function explainUnrecognized(entries: readonly ExportEntry[]): ImportProblem {
  const innerZip = entries.find((entry) => /\.zip$/i.test(entry.name));
  return innerZip ? { kind: "nestedZip", fileName: innerZip.name } : { kind: "unrecognized" };
}

/** Lists an export's items without reading its media. Rejects with `ImportError` if it has none. */
export async function scanExport(
  pickedFiles: Iterable<PickedFile>,
  checkpoint: Checkpoint,
): Promise<ScannedExport> {
  const { entries, problems } = await listEntries(pickedFiles, checkpoint);
  const search = await findIndexes(entries, READERS);
  problems.push(...search.problems);
  const lookup = createEntryLookup(entries);

  const formats: ExportFormat[] = [];
  const candidates: ScannedCandidate[] = [];
  const skippedItems: SkippedItem[] = [];
  for (const { format, readItems } of READERS) {
    const indexes = search.indexes.filter((index) => index.format === format);
    const result = await readItems({ entries, lookup, indexes });
    await checkpoint();
    if (result.items.length > 0) formats.push(format);
    problems.push(...result.problems);
    for (const item of result.items) {
      if (isSkipped(item)) skippedItems.push(item);
      else candidates.push({ ...item, format });
    }
  }

  if (formats.length === 0) {
    throw new ImportError(problems[0] ?? search.probeProblems[0] ?? explainUnrecognized(entries));
  }
  const hasMissingMedia = skippedItems.some((item) => item.skipReason === "mediaMissing");
  if (hasMissingMedia && problems.length === 0) problems.push({ kind: "missingMedia" });
  const distinctProblems = uniqBy(problems, (problem) => JSON.stringify(problem));
  return {
    formats,
    candidates,
    skippedItems,
    problems: distinctProblems.slice(0, MAX_PROBLEM_COUNT),
  };
}
