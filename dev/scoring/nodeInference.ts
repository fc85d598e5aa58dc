import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { compileFunction } from "node:vm";

import { getGlobalLiteRtPromise, loadLiteRt } from "@litertjs/core";
import { omitBy } from "es-toolkit";

import type { Inference } from "../../src/ports/inference";
import { createLiteRtInference, logRuntimeMessage } from "./liteRtInference";
import { getModelPath } from "./modelPath";

const requireModule = createRequire(__filename);

/** The Web Worker function with which LiteRT loads the script that defines `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, "utf8")}\nself.ModuleFactory = ModuleFactory;`;
  compileFunction(source, ["require", "__dirname"])(requireModule, path.dirname(scriptPath));
}

/** LiteRT prints a stack trace unless WebGPU yields an adapter. A null device selects the CPU. */
const GPU_WITHOUT_DEVICE = {
  requestAdapter: () => ({ limits: {}, features: new Set(), requestDevice: () => null }),
};

/** LiteRT expects a Web Worker's globals. They exist only while it loads. */
async function loadRuntime(): Promise<void> {
  const workerGlobals = omitBy(
    { self: globalThis, navigator: {}, importScripts, Module: { printErr: logRuntimeMessage } },
    (_, name) => name in globalThis,
  );
  Object.assign(globalThis, workerGlobals);
  Object.assign(navigator, { gpu: GPU_WITHOUT_DEVICE });
  try {
    const packageDirectory = path.dirname(requireModule.resolve("@litertjs/core/package.json"));
    await loadLiteRt(path.join(packageDirectory, "wasm"));
  } finally {
    for (const name of Object.keys(workerGlobals)) Reflect.deleteProperty(globalThis, name);
  }
}

export function ensureNodeRuntime(): Promise<unknown> {
  return getGlobalLiteRtPromise() ?? loadRuntime();
}

export function createNodeInference(): Inference {
  return createLiteRtInference({
    ensureRuntime: ensureNodeRuntime,
    resolveModel: (name) => readFile(getModelPath(name)),
  });
}
