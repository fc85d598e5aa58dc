import type { PickedFile } from "../../ports/exportPicker";
import type { Checkpoint } from "../checkpoint";
import type { ImportProblem } from "../importProblem";
import { ImportError, toProblem } from "../importProblem";
import { MAX_ENTRY_COUNT } from "../limits";
import type { ExportEntry } from "./exportEntry";
import { getBaseName, HEADER_BYTE_COUNT, normalizePath } from "./exportEntry";
import { getMediaTypeFromName, hasZipSignature } from "./mediaType";
import { findMissingParts } from "./missingParts";
import { listZipEntries } from "./zipEntries";

const SYSTEM_FILE = /(?:^|\/)(?:__MACOSX\/|\._[^/]*$|(?:\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

export interface EntryListing {
  /** Sorted by path, so that no result depends on the order of parts or entries. */
  entries: ExportEntry[];
  problems: ImportProblem[];
}

/** Makes each read cancellable, and distinguishes a failed read from damaged content. */
function guardReads(file: PickedFile, checkpoint: Checkpoint): PickedFile {
  return {
    path: normalizePath(file.path),
    byteCount: file.byteCount,
    async readBytes(offset, length) {
      await checkpoint();
      return file.readBytes(offset, length).catch((error: unknown) => {
        throw new ImportError({ kind: "readFailed" }, error);
      });
    },
  };
}

function toExportEntry(file: PickedFile): ExportEntry {
  return {
    path: file.path,
    name: getBaseName(file.path),
    zipPath: null,
    byteCount: file.byteCount,
    crc32: null,
    zipTimeMs: null,
    readBytes: () => file.readBytes(0, file.byteCount),
    readHeader: () => file.readBytes(0, HEADER_BYTE_COUNT),
  };
}

async function isZip(file: PickedFile): Promise<boolean> {
  if (/\.zip$/i.test(file.path)) return true;
  if (/\.(?:json|html)$/i.test(file.path) || getMediaTypeFromName(file.path) !== null) return false;
  return hasZipSignature(await file.readBytes(0, HEADER_BYTE_COUNT));
}

function compareEntries(first: ExportEntry, second: ExportEntry): number {
  if (first.path !== second.path) return first.path < second.path ? -1 : 1;
  return (first.zipPath ?? "") < (second.zipPath ?? "") ? -1 : 1;
}

/** Lists the picked files, with each zip replaced by its entries. A bad zip is only a problem. */
export async function listEntries(
  pickedFiles: Iterable<PickedFile>,
  checkpoint: Checkpoint,
): Promise<EntryListing> {
  const entries: ExportEntry[] = [];
  const problems: ImportProblem[] = [];
  const zipNames: string[] = [];

  async function expandFile(file: PickedFile): Promise<ExportEntry[]> {
    if (!(await isZip(file))) return [toExportEntry(file)];
    zipNames.push(getBaseName(file.path));
    return listZipEntries(file, MAX_ENTRY_COUNT - entries.length, checkpoint);
  }

  for (const pickedFile of pickedFiles) {
    await checkpoint();
    const file = guardReads(pickedFile, checkpoint);
    if (SYSTEM_FILE.test(file.path)) continue;
    try {
      for (const entry of await expandFile(file)) entries.push(entry);
    } catch (error) {
      const problem = toProblem(error, { kind: "damagedZip", fileName: getBaseName(file.path) });
      if (problem.kind === "tooManyEntries" || problem.kind === "cancelled") throw error;
      problems.push(problem);
    }
    if (entries.length > MAX_ENTRY_COUNT) throw new ImportError({ kind: "tooManyEntries" });
  }

  return {
    entries: entries.filter((entry) => !SYSTEM_FILE.test(entry.path)).sort(compareEntries),
    problems: [...problems, ...findMissingParts(zipNames)],
  };
}
