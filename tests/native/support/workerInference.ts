// LiteRT cannot load among React Native's globals, so it runs outside Jest's sandbox.
import path from "node:path";
import { Worker } from "node:worker_threads";

import { wrap } from "comlink";
import createEndpoint from "comlink/dist/umd/node-adapter";

import type { Inference } from "../../../src/ports/inference";

// Created on first use: Jest runs no `afterAll` in a file whose tests are all filtered out.
let inferenceWorker: Worker | undefined;

export async function terminateInferenceWorker() {
  await inferenceWorker?.terminate();
}

export function createNodeInference() {
  inferenceWorker ??= new Worker(path.join(__dirname, "inferenceWorker.js"));
  return wrap<Inference>(createEndpoint(inferenceWorker));
}
