export type ExportFormat = "snapchat" | "instagram" | "facebook" | "takeout" | "bereal" | "plain";

/** A fault of the export or the run as a whole, as opposed to one skipped item. */
export type ImportProblem =
  | { kind: "unrecognized" }
  | { kind: "linkOnly" }
  | { kind: "htmlOnly"; format: ExportFormat }
  | { kind: "missingIndex" }
  | { kind: "missingParts"; partNumbers: number[] }
  | { kind: "missingMedia" }
  | { kind: "entryTimesLost"; photoCount: number }
  | { kind: "damagedZip"; fileName: string }
  | { kind: "encryptedZip"; fileName: string }
  | { kind: "nestedZip"; fileName: string }
  | { kind: "damagedIndex"; fileName: string }
  | { kind: "indexTooLarge"; fileName: string }
  | { kind: "tooManyEntries" }
  | { kind: "readFailed" }
  | { kind: "storageFull" }
  | { kind: "saveFailed" }
  | { kind: "cancelled" };

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, cause?: unknown) {
    super(`Import failed: ${problem.kind}`, { cause });
    this.name = "ImportError";
    this.problem = problem;
  }
}

export function toProblem(error: unknown, fallback: ImportProblem): ImportProblem {
  return error instanceof ImportError ? error.problem : fallback;
}
