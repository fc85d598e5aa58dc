import { sum } from "es-toolkit";

import type { Scores } from "../memories/asset";
import type { Inference, TensorData } from "../ports/inference";

export function computeSoftmax(logits: Float32Array): number[] {
  const maxLogit = Math.max(...logits);
  const weights = Array.from(logits, (logit) => Math.exp(logit - maxLogit));
  const totalWeight = sum(weights);
  return weights.map((weight) => weight / totalWeight);
}

/**
 * The larger score is the probability of clutter of either class. Otherwise a document displayed
 * on a monitor would split its probability between the classes and pass every threshold.
 */
export async function scoreClutter(
  inference: Inference,
  embedding: TensorData,
): Promise<Pick<Scores, "docScore" | "screenScore">> {
  const [logits] = await inference.runModel("clutterHead", [embedding]);
  const [memoryProbability, documentProbability, screenProbability] = computeSoftmax(logits);
  const clutterProbability = 1 - memoryProbability;
  const maxProbability = Math.max(documentProbability, screenProbability, Number.MIN_VALUE);
  return {
    docScore: clutterProbability * (documentProbability / maxProbability),
    screenScore: clutterProbability * (screenProbability / maxProbability),
  };
}
