import type { ImportProblem } from "./importProblem";
import type { SkippedItem, SkipReason } from "./readers/exportReader";

const MAX_EXAMPLE_COUNT = 3;

export interface ImportSummary {
  importedCount: number;
  /** Of the imported photos, those that have only a day or a posting time. */
  approximateCount: number;
  /** Of the imported photos, those that were already stored and received an exact time and place. */
  redatedCount: number;
  /** Of the imported photos, those whose caption or inset could not be drawn. */
  omittedOverlayCount: number;
  skippedCount: number;
  skipCounts: Partial<Record<SkipReason, number>>;
  /** The labels of the first few items skipped for each reason. */
  skipExamples: Partial<Record<SkipReason, string[]>>;
  problems: ImportProblem[];
}

export function countSkippedItem(summary: ImportSummary, { skipReason, label }: SkippedItem): void {
  summary.skippedCount += 1;
  summary.skipCounts[skipReason] = (summary.skipCounts[skipReason] ?? 0) + 1;
  const examples = (summary.skipExamples[skipReason] ??= []);
  if (examples.length < MAX_EXAMPLE_COUNT) examples.push(label);
}

export function createSummary(
  skippedItems: readonly SkippedItem[],
  problems: readonly ImportProblem[],
): ImportSummary {
  const summary: ImportSummary = {
    importedCount: 0,
    approximateCount: 0,
    redatedCount: 0,
    omittedOverlayCount: 0,
    skippedCount: 0,
    skipCounts: {},
    skipExamples: {},
    problems: [...problems],
  };
  for (const item of skippedItems) countSkippedItem(summary, item);
  return summary;
}
