/** A classifier with one hidden layer, fitted with AdamW on cross-entropy. */
import { range, sum } from "es-toolkit";

import { computeSoftmax } from "../src/scoring/clutter";
import type { Random } from "./synthesis/random";

export interface Example {
  features: Float32Array;
  classIndex: number;
}

/** The last weight is the bias. */
interface Neuron {
  weights: Float32Array;
  gradient: Float32Array;
  firstMoment: Float32Array;
  secondMoment: Float32Array;
}

/** One row of weights for each neuron, with its bias last. */
export interface Perceptron {
  hiddenRows: Float32Array[];
  outputRows: Float32Array[];
}

export interface PerceptronOptions {
  classCount: number;
  hiddenCount: number;
  stepCount: number;
}

const BATCH_SIZE = 128;
const LEARNING_RATE = 0.001;
const WEIGHT_DECAY = 4;
const FIRST_MOMENT_DECAY = 0.9;
const SECOND_MOMENT_DECAY = 0.99;

function createLayer(random: Random, inputCount: number, neuronCount: number): Neuron[] {
  const length = inputCount + 1;
  const bound = 1 / Math.sqrt(inputCount);
  return range(neuronCount).map(() => ({
    weights: Float32Array.from({ length }, () => random.nextFloat(-bound, bound)),
    gradient: new Float32Array(length),
    firstMoment: new Float32Array(length),
    secondMoment: new Float32Array(length),
  }));
}

function applyNeuron({ weights }: Neuron, inputs: Float32Array): number {
  let total = weights[inputs.length];
  for (let index = 0; index < inputs.length; index += 1) total += weights[index] * inputs[index];
  return total;
}

function accumulateGradient({ gradient }: Neuron, inputs: Float32Array, error: number): void {
  for (let index = 0; index < inputs.length; index += 1) gradient[index] += error * inputs[index];
  gradient[inputs.length] += error;
}

function updateNeuron(
  { weights, gradient, firstMoment, secondMoment }: Neuron,
  step: number,
  learningRate: number,
): void {
  const biasCorrection =
    Math.sqrt(1 - SECOND_MOMENT_DECAY ** step) / (1 - FIRST_MOMENT_DECAY ** step);
  for (let index = 0; index < weights.length; index += 1) {
    firstMoment[index] += (1 - FIRST_MOMENT_DECAY) * (gradient[index] - firstMoment[index]);
    secondMoment[index] += (1 - SECOND_MOMENT_DECAY) * (gradient[index] ** 2 - secondMoment[index]);
    const direction =
      (biasCorrection * firstMoment[index]) / (Math.sqrt(secondMoment[index]) + 1e-6);
    weights[index] -= learningRate * (direction + WEIGHT_DECAY * weights[index]);
  }
  gradient.fill(0);
}

export function fitPerceptron(
  random: Random,
  examples: readonly Example[],
  { classCount, hiddenCount, stepCount }: PerceptronOptions,
): Perceptron {
  const inputs = new Float32Array(examples[0].features.length);
  const hiddenLayer = createLayer(random, inputs.length, hiddenCount);
  const outputLayer = createLayer(random, hiddenCount, classCount);

  /** Mixup: a blend of two examples has the same blend of labels, which grades the probabilities. */
  function backpropagateBlend(first: Example, second: Example, secondShare: number): void {
    for (let index = 0; index < inputs.length; index += 1) {
      inputs[index] =
        first.features[index] + secondShare * (second.features[index] - first.features[index]);
    }
    const hidden = Float32Array.from(hiddenLayer, (neuron) =>
      Math.max(0, applyNeuron(neuron, inputs)),
    );
    const errors = computeSoftmax(
      Float32Array.from(outputLayer, (neuron) => applyNeuron(neuron, hidden)),
    );
    errors[first.classIndex] -= 1 - secondShare;
    errors[second.classIndex] -= secondShare;

    outputLayer.forEach((neuron, classIndex) =>
      accumulateGradient(neuron, hidden, errors[classIndex]),
    );
    hiddenLayer.forEach((neuron, index) => {
      if (hidden[index] === 0) return;
      const error = sum(
        outputLayer.map(({ weights }, classIndex) => weights[index] * errors[classIndex]),
      );
      accumulateGradient(neuron, inputs, error);
    });
  }

  for (let step = 1; step <= stepCount; step += 1) {
    for (let index = 0; index < BATCH_SIZE; index += 1) {
      backpropagateBlend(
        random.pickItem(examples),
        random.pickItem(examples),
        random.nextFloat(0, 1) ** 2 / 2,
      );
    }
    const learningRate = LEARNING_RATE * (1 - step / stepCount);
    for (const neuron of [...hiddenLayer, ...outputLayer]) updateNeuron(neuron, step, learningRate);
  }
  return {
    hiddenRows: hiddenLayer.map(({ weights }) => weights),
    outputRows: outputLayer.map(({ weights }) => weights),
  };
}
