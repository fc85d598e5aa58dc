/** Appends operators to a graph. Image tensors have the shape [1, height, width, channels]. */
import { sumBy } from "es-toolkit";

import type { Graph, OperatorName, TableField, Tensor, TensorType } from "./tfliteFile";

const SAME_PADDING = { int8: 0 };
const VALID_PADDING = { int8: 1 };
const ACTIVATIONS = { none: { int8: 0 }, relu: { int8: 1 }, relu6: { int8: 3 } };
const CHANNEL_AXIS = 3;

export interface Convolution {
  /** Ordered [output, y, x, input], or [y, x, channel] if `isDepthwise`. */
  weights: ArrayLike<number>;
  biases: ArrayLike<number>;
  kernelEdge?: number;
  stride?: number;
  isDepthwise?: boolean;
  activation?: keyof typeof ACTIVATIONS;
  storageType?: "float32" | "float16";
}

export function createGraph(): Graph {
  return { tensors: [], operators: [], inputs: [] };
}

function addTensor(graph: Graph, type: TensorType, shape: number[], bytes?: Uint8Array): Tensor {
  const tensor = { index: graph.tensors.length, type, shape, bytes };
  graph.tensors.push(tensor);
  return tensor;
}

export function addInput(graph: Graph, type: TensorType, shape: number[]): Tensor {
  const tensor = addTensor(graph, type, shape);
  graph.inputs.push(tensor);
  return tensor;
}

function addOperator(
  graph: Graph,
  name: OperatorName,
  inputs: Tensor[],
  outputShape: number[],
  options: TableField[] = [],
): Tensor {
  const output = addTensor(graph, name === "gather" ? inputs[0].type : "float32", outputShape);
  graph.operators.push({ name, inputs, output, options });
  return output;
}

export function addElementwise(
  graph: Graph,
  name: "add" | "multiply" | "cast" | "dequantize" | "squareRoot",
  inputs: Tensor[],
): Tensor {
  return addOperator(graph, name, inputs, inputs[0].shape);
}

/** Returns the IEEE 754 binary16 bits of a `value` whose magnitude is at most 65504. */
function encodeFloat16(value: number): number {
  const magnitude = Math.abs(value);
  const exponent = Math.max(-14, Math.floor(Math.log2(magnitude)));
  // The implicit leading bit of the significand carries into the exponent field.
  const significand = Math.round(magnitude * 2 ** (10 - exponent));
  return (value < 0 ? 0x8000 : 0) + ((exponent + 14) << 10) + significand;
}

function addConstant(
  graph: Graph,
  type: "float32" | "float16",
  shape: number[],
  values: ArrayLike<number>,
): Tensor {
  if (type === "float32") {
    return addTensor(graph, type, shape, new Uint8Array(Float32Array.from(values).buffer));
  }
  const bytes = new Uint8Array(Uint16Array.from(values, encodeFloat16).buffer);
  return addElementwise(graph, "dequantize", [addTensor(graph, type, shape, bytes)]);
}

export function addConvolution(graph: Graph, input: Tensor, convolution: Convolution): Tensor {
  const { weights, biases, kernelEdge = 1, stride = 1, isDepthwise = false } = convolution;
  const { activation = "none", storageType = "float32" } = convolution;
  const [, height, width, channelCount] = input.shape;
  const kernelShape = [isDepthwise ? 1 : biases.length, kernelEdge, kernelEdge, channelCount];
  const depthMultiplier = isDepthwise ? [{ int32: 1 }] : [];
  return addOperator(
    graph,
    isDepthwise ? "depthwiseConvolution" : "convolution",
    [
      input,
      addConstant(graph, storageType, kernelShape, weights),
      addConstant(graph, storageType, [biases.length], biases),
    ],
    [1, Math.ceil(height / stride), Math.ceil(width / stride), biases.length],
    [
      SAME_PADDING,
      { int32: stride },
      { int32: stride },
      ...depthMultiplier,
      ACTIVATIONS[activation],
    ],
  );
}

/** Reduces a square `input` to `outputEdge` cells a side, with windows that do not overlap. */
export function addPooling(
  graph: Graph,
  name: "averagePool" | "maxPool",
  input: Tensor,
  outputEdge: number,
): Tensor {
  const [, inputEdge, , channelCount] = input.shape;
  const windowEdge = { int32: inputEdge / outputEdge };
  const options = [VALID_PADDING, windowEdge, windowEdge, windowEdge, windowEdge];
  return addOperator(graph, name, [input], [1, outputEdge, outputEdge, channelCount], options);
}

export function addGather(graph: Graph, input: Tensor, indices: Tensor, axis: number): Tensor {
  const outputShape = input.shape.with(axis, indices.shape[0]);
  return addOperator(graph, "gather", [input, indices], outputShape, [{ int32: axis }]);
}

export function addChannelConcatenation(graph: Graph, inputs: Tensor[]): Tensor {
  const channelCount = sumBy(inputs, (input) => input.shape[CHANNEL_AXIS]);
  const outputShape = inputs[0].shape.with(CHANNEL_AXIS, channelCount);
  return addOperator(graph, "concatenation", inputs, outputShape, [{ int32: CHANNEL_AXIS }]);
}
