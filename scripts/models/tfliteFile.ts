/** Serializes a graph. Field indices and enum values follow TensorFlow Lite's schema.fbs. */
import { uniq } from "es-toolkit";
import { Builder } from "flatbuffers";

const SCHEMA_VERSION = 3;
const BUFFER_ALIGNMENT = 16;
const TENSOR_TYPES = { float32: 0, float16: 1, int32: 2, uint8: 3 };
const OPERATORS = {
  add: { code: 0, optionsType: 11 },
  averagePool: { code: 1, optionsType: 5 },
  concatenation: { code: 2, optionsType: 10 },
  convolution: { code: 3, optionsType: 1 },
  depthwiseConvolution: { code: 4, optionsType: 2 },
  dequantize: { code: 6, optionsType: 38 },
  maxPool: { code: 17, optionsType: 5 },
  multiply: { code: 18, optionsType: 21 },
  gather: { code: 36, optionsType: 23 },
  cast: { code: 53, optionsType: 37 },
  squareRoot: { code: 75, optionsType: 0 },
};

export type TensorType = keyof typeof TENSOR_TYPES;
export type OperatorName = keyof typeof OPERATORS;
export type TableField = { int8: number } | { int32: number } | { offset: number };

export interface Tensor {
  index: number;
  type: TensorType;
  shape: number[];
  /** Set for a constant. */
  bytes?: Uint8Array;
}

export interface Operator {
  name: OperatorName;
  inputs: Tensor[];
  output: Tensor;
  /** The fields of the operator's options table, in schema order. */
  options: TableField[];
}

export interface Graph {
  tensors: Tensor[];
  operators: Operator[];
  inputs: Tensor[];
}

function writeTable(builder: Builder, fields: TableField[]): number {
  builder.startObject(fields.length);
  for (const [index, field] of fields.entries()) {
    if ("int8" in field) builder.addFieldInt8(index, field.int8, null);
    else if ("int32" in field) builder.addFieldInt32(index, field.int32, null);
    else builder.addFieldOffset(index, field.offset, 0);
  }
  return builder.endObject();
}

function writeIntegers(builder: Builder, values: number[]): TableField {
  builder.startVector(4, values.length, 4);
  for (const value of values.toReversed()) builder.addInt32(value);
  return { offset: builder.endVector() };
}

function writeTensorIndices(builder: Builder, tensors: Tensor[]): TableField {
  const indices = tensors.map((tensor) => tensor.index);
  return writeIntegers(builder, indices);
}

function writeTables(builder: Builder, tables: TableField[][]): TableField {
  const offsets = tables.map((fields) => writeTable(builder, fields));
  builder.startVector(4, offsets.length, 4);
  for (const offset of offsets.toReversed()) builder.addOffset(offset);
  return { offset: builder.endVector() };
}

function writeBytes(builder: Builder, bytes: Uint8Array): TableField {
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT);
  for (const byte of bytes.toReversed()) builder.writeInt8(byte);
  return { offset: builder.endVector() };
}

export function serializeGraph(graph: Graph, outputs: Tensor[]): Uint8Array {
  const builder = new Builder();
  const operatorNames = uniq(graph.operators.map((operator) => operator.name));
  const operatorCodes = operatorNames.map((name) => {
    const { code } = OPERATORS[name];
    return [{ int8: code }, { offset: 0 }, { int32: 1 }, { int32: code }];
  });
  const buffers = graph.tensors.map(({ bytes }) => (bytes ? [writeBytes(builder, bytes)] : []));
  const tensors = graph.tensors.map(({ index, shape, type }) => [
    writeIntegers(builder, shape),
    { int8: TENSOR_TYPES[type] },
    // The schema reserves buffer 0.
    { int32: index + 1 },
    // react-native-fast-tflite keys its output buffers by name, so names must be unique.
    { offset: builder.createString(`tensor${index}`) },
  ]);
  const operators = graph.operators.map(({ name, inputs, output, options }) => [
    { int32: operatorNames.indexOf(name) },
    writeTensorIndices(builder, inputs),
    writeTensorIndices(builder, [output]),
    { int8: OPERATORS[name].optionsType },
    { offset: OPERATORS[name].optionsType === 0 ? 0 : writeTable(builder, options) },
  ]);
  const subgraph = [
    writeTables(builder, tensors),
    writeTensorIndices(builder, graph.inputs),
    writeTensorIndices(builder, outputs),
    writeTables(builder, operators),
  ];
  const model = writeTable(builder, [
    { int32: SCHEMA_VERSION },
    writeTables(builder, operatorCodes),
    writeTables(builder, [subgraph]),
    { offset: builder.createString("Perennial") },
    writeTables(builder, [[], ...buffers]),
  ]);
  builder.finish(model, "TFL3");
  return builder.asUint8Array();
}
