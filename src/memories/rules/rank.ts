import type { Asset, Scores } from "../asset";

const FACE_BONUS = 0.5;

/** An unscored photo ranks 0, below every scored one. */
export function computeRank(scores: Scores | null, preferPeople: boolean): number {
  if (scores === null) return 0;
  return scores.qualityScore + (preferPeople && scores.faceCount > 0 ? FACE_BONUS : 0);
}

/** A total order, which makes every result independent of the order of database rows. */
export function compareByCaptureTime(first: Asset, second: Asset): number {
  return first.takenAt - second.takenAt || (first.id < second.id ? -1 : 1);
}
