// LiteRT cannot load among React Native's globals, so it runs outside Jest's sandbox.
import path from "node:path";
import { Worker } from "node:worker_threads";

import { wrap } from "comlink";
import createEndpoint from "comlink/dist/umd/node-adapter";

import type { Inference } from "../../../src/ports/inference";

export const inferenceWorker = new Worker(path.join(__dirname, "inferenceWorker.js"));

export function createNodeInference() {
  return wrap<Inference>(createEndpoint(inferenceWorker));
}
