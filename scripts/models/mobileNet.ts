import { MobileNetV2Model } from "nsfwjs/models/mobilenet_v2";

import type { Convolution } from "./graph";
import { addConvolution, addElementwise } from "./graph";
import type { Graph, Tensor } from "./tfliteFile";

/** Keras weights by name, such as "block_1_expand/kernel". */
export type MobileNetWeights = Record<string, { shape: number[]; values: Float32Array }>;

const BATCH_NORM_EPSILON = 0.001;
const DOWNSAMPLING_BLOCKS = [1, 3, 6, 13];

export async function loadMobileNetWeights(): Promise<MobileNetWeights> {
  const { default: modelJson } = await MobileNetV2Model.modelJson();
  const { default: base64Weights } = await MobileNetV2Model.weightBundles[0]();
  const bytes = Buffer.from(base64Weights, "base64");

  const weights: MobileNetWeights = {};
  let offset = 0;
  for (const { name, shape, quantization } of modelJson.weightsManifest[0].weights) {
    const { dtype, min, scale } = quantization ?? {};
    if (dtype !== "uint8" || min === undefined || scale === undefined) {
      throw new Error(`Expected uint8 quantization for weight ${name}, received ${dtype}`);
    }
    const length = shape.reduce((product, dimension) => product * dimension, 1);
    const levels = new Float32Array(bytes.subarray(offset, offset + length));
    // A small variance is quantized to zero, which would amplify its channel up to 26 times.
    const lowerBound = name.endsWith("moving_variance") ? scale / 2 : -Infinity;
    const values = levels.map((level) => Math.max(lowerBound, min + level * scale));
    weights[name] = { shape, values };
    offset += length;
  }
  return weights;
}

/** Folds batch normalization into the preceding layer and transposes its kernel for TFLite. */
function convertLayer(
  source: MobileNetWeights,
  layerName: string,
  batchNormName = `${layerName}_BN`,
): Convolution {
  const isDepthwise = layerName.endsWith("depthwise");
  const kernel = source[`${layerName}/${isDepthwise ? "depthwise_kernel" : "kernel"}`];
  const [gamma, beta, mean, variance] = ["gamma", "beta", "moving_mean", "moving_variance"].map(
    (parameter) => source[`${batchNormName}/${parameter}`].values,
  );
  const scales = gamma.map(
    (value, channel) => value / Math.sqrt(variance[channel] + BATCH_NORM_EPSILON),
  );
  const biases = beta.map((value, channel) => value - mean[channel] * scales[channel]);

  const weights = new Float32Array(kernel.values.length);
  const weightsPerChannel = weights.length / scales.length;
  kernel.values.forEach((value, index) => {
    const channel = index % scales.length;
    const transposedIndex = channel * weightsPerChannel + Math.floor(index / scales.length);
    weights[isDepthwise ? index : transposedIndex] = value * scales[channel];
  });
  return {
    weights,
    biases,
    isDepthwise,
    kernelEdge: kernel.shape[0],
    activation: layerName.endsWith("project") ? "none" : "relu6",
    storageType: "float16",
  };
}

/** Returns the depthwise activations of blocks 0 to `lastBlock`, indexed by block. */
export function addMobileNet(
  graph: Graph,
  image: Tensor,
  weights: MobileNetWeights,
  lastBlock: number,
): Tensor[] {
  const addLayer = (input: Tensor, layerName: string, stride = 1): Tensor =>
    addConvolution(graph, input, { ...convertLayer(weights, layerName), stride });

  const stem = addConvolution(graph, image, {
    ...convertLayer(weights, "Conv1", "bn_Conv1"),
    stride: 2,
  });
  const activations = [addLayer(stem, "expanded_conv_depthwise")];
  let blockInput = addLayer(activations[0], "expanded_conv_project");
  for (let block = 1; block <= lastBlock; block += 1) {
    const stride = DOWNSAMPLING_BLOCKS.includes(block) ? 2 : 1;
    const expanded = addLayer(blockInput, `block_${block}_expand`);
    activations.push(addLayer(expanded, `block_${block}_depthwise`, stride));
    if (block === lastBlock) break;

    const projected = addLayer(activations[block], `block_${block}_project`);
    const isResidual = stride === 1 && projected.shape[3] === blockInput.shape[3];
    blockInput = isResidual ? addElementwise(graph, "add", [blockInput, projected]) : projected;
  }
  return activations;
}
