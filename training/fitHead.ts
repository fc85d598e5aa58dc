import { mean, meanBy, range } from "es-toolkit";

import type { ClutterClass } from "../src/scoring/modelLayout";
import { CLUTTER_CLASSES } from "../src/scoring/modelLayout";
import type { Example, Perceptron } from "./perceptron";
import { fitPerceptron } from "./perceptron";
import { createRandom } from "./synthesis/random";

const SEED = 1;
const HIDDEN_COUNT = 32;
const STEP_COUNT = 1400;
/** Keeps a nearly constant feature from being amplified. */
const DEVIATION_FLOOR = 0.02;

/**
 * A class must lead "memory" by this many logits to score 0.5. The screen margin is the larger
 * because glossy, boxy objects resemble screens more than any memory resembles a page of text.
 */
const LOGIT_MARGINS: Record<ClutterClass, number> = { memory: 0, document: -0.3, screen: 1.15 };
/** Mixup compresses the logits. This scale puts plain clutter above the Relaxed threshold. */
const LOGIT_SCALE = 1.25;

interface FeatureStatistics {
  center: number;
  deviation: number;
}

function measureFeatures(examples: readonly Example[]): FeatureStatistics[] {
  return range(examples[0].features.length).map((index) => {
    const values = examples.map(({ features }) => features[index]);
    const center = mean(values);
    const variance = meanBy(values, (value) => (value - center) ** 2);
    return { center, deviation: Math.sqrt(variance) + DEVIATION_FLOOR };
  });
}

/** Returns the row that computes on raw features what `row` computes on standardized ones. */
function foldStandardization(row: Float32Array, statistics: FeatureStatistics[]): Float32Array {
  const folded = row.slice();
  for (const [index, { center, deviation }] of statistics.entries()) {
    folded[index] /= deviation;
    folded[statistics.length] -= folded[index] * center;
  }
  return folded;
}

function calibrateRow(row: Float32Array, classIndex: number): Float32Array {
  const bias = row[HIDDEN_COUNT] - LOGIT_MARGINS[CLUTTER_CLASSES[classIndex]];
  return row.with(HIDDEN_COUNT, bias).map((weight) => weight * LOGIT_SCALE);
}

/** Returns a head that maps a raw embedding to calibrated logits. */
export function fitHead(examples: readonly Example[]): Perceptron {
  const statistics = measureFeatures(examples);
  const standardizedExamples = examples.map(({ features, classIndex }) => ({
    features: features.map(
      (value, index) => (value - statistics[index].center) / statistics[index].deviation,
    ),
    classIndex,
  }));
  const { hiddenRows, outputRows } = fitPerceptron(createRandom(SEED), standardizedExamples, {
    classCount: CLUTTER_CLASSES.length,
    hiddenCount: HIDDEN_COUNT,
    stepCount: STEP_COUNT,
  });
  return {
    hiddenRows: hiddenRows.map((row) => foldStandardization(row, statistics)),
    outputRows: outputRows.map(calibrateRow),
  };
}
