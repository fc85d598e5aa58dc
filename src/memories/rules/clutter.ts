import type { Scores } from "../asset";

export type Strictness = "relaxed" | "balanced" | "strict";

export const CLUTTER_THRESHOLDS: Readonly<Record<Strictness, number>> = {
  relaxed: 0.85,
  balanced: 0.7,
  strict: 0.5,
};

export function isClutter(
  scores: Pick<Scores, "docScore" | "screenScore">,
  strictness: Strictness,
): boolean {
  return Math.max(scores.docScore, scores.screenScore) >= CLUTTER_THRESHOLDS[strictness];
}
