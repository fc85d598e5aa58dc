import { closeSync, openSync, readdirSync, readSync, statSync } from "node:fs";
import { basename, dirname, extname, join, resolve } from "node:path";

import type { ExportPicker, ExportSelection, PickedFile } from "../../src/ports/exportPicker";

const EXPORT_EXTENSIONS: readonly string[] = [".json", ".zip"];

// Synchronous, as file handles are on a phone.
function readRange(filePath: string, offset: number, length: number): Uint8Array {
  const descriptor = openSync(filePath, "r");
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}

function toPickedFile(filePath: string, path: string): PickedFile {
  return {
    path,
    byteCount: statSync(filePath).size,
    readBytes: async (offset, length) => readRange(filePath, offset, length),
  };
}

function* walkDirectory(directoryPath: string, pathPrefix: string): Generator<PickedFile> {
  for (const child of readdirSync(directoryPath, { withFileTypes: true })) {
    const childPath = join(directoryPath, child.name);
    if (child.isDirectory()) yield* walkDirectory(childPath, `${pathPrefix}/${child.name}`);
    else if (child.isFile()) yield toPickedFile(childPath, `${pathPrefix}/${child.name}`);
  }
}

function* listFiles(paths: readonly string[]): Generator<PickedFile> {
  for (const [index, path] of paths.entries()) {
    // The index separates two arguments that have the same base name.
    const pickedPath = `${index}/${basename(resolve(path))}`;
    if (statSync(path).isDirectory()) {
      yield* walkDirectory(path, pickedPath);
      continue;
    }
    yield toPickedFile(path, pickedPath);
    if (extname(path).toLowerCase() !== ".json") continue;
    for (const sibling of walkDirectory(dirname(path), String(index))) {
      if (!EXPORT_EXTENSIONS.includes(extname(sibling.path).toLowerCase())) yield sibling;
    }
  }
}

/** Each path is a zip, a directory, or a JSON file whose media are in or below its directory. */
export function createNodeExportPicker(paths: readonly string[]): ExportPicker {
  async function pickPaths(): Promise<ExportSelection | null> {
    return paths.length === 0 ? null : { files: listFiles(paths), release: async () => {} };
  }
  return { pickFiles: pickPaths, pickDirectory: pickPaths };
}
