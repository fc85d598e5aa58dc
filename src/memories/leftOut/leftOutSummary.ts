import { compareByCaptureTime } from "../rules/rank";
import type { DaySelection } from "../rules/selectDay";
import type { Exclusion } from "../rules/selectMemories";

export interface LeftOutSummary {
  /** The exclusions that the user can overrule: clutter first, then burst frames, newest first. */
  reviewable: Exclusion[];
  /** Screenshots are counted and never displayed. */
  screenshotCount: number;
  totalCount: number;
}

export function summarizeLeftOut({ exclusions }: DaySelection): LeftOutSummary {
  const listExclusions = (reason: Exclusion["reason"]): Exclusion[] =>
    exclusions
      .filter((exclusion) => exclusion.reason === reason)
      .sort((first, second) => compareByCaptureTime(second.asset, first.asset));
  const reviewable = [...listExclusions("clutter"), ...listExclusions("burst")];
  const screenshotCount = listExclusions("screenshot").length;
  return { reviewable, screenshotCount, totalCount: reviewable.length + screenshotCount };
}

export function describeExclusion({ asset: { scores }, reason }: Exclusion): string {
  if (reason === "burst" || scores === null) return "Part of a burst";
  return scores.docScore >= scores.screenScore
    ? "Looks like a receipt or document"
    : "Looks like a photo of a screen";
}
