import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { runInThisContext } from "node:vm";

import { TextDecoder as ExpoTextDecoder } from "expo/src/winter/TextDecoder";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { createZip, toPickedFiles } from "./support/exportFiles";

// Hermes lacks these, or React Native's version cannot hold bytes.
const UNAVAILABLE_GLOBALS = [
  "WebAssembly",
  "Worker",
  "CompressionStream",
  "DecompressionStream",
  "Blob",
  "Response",
  "SharedArrayBuffer",
  "crypto",
];
const POLYFILLED_GLOBALS = ["ReadableStream", "WritableStream", "TransformStream"];

const content = new TextEncoder().encode(
  Array.from({ length: 200_000 }, (_, index) => index).join(),
);
const NodeReadableStream = ReadableStream;

async function listZipEntries(file) {
  // zip.js captures globals when it loads, so it is imported after they are replaced.
  const zipEntries = await import("../../src/import/files/zipEntries");
  return zipEntries.listZipEntries(file, 10, async () => {});
}

beforeAll(() => {
  const polyfillPath = createRequire(import.meta.url).resolve("expo/virtual/streams.js");
  for (const name of [...UNAVAILABLE_GLOBALS, ...POLYFILLED_GLOBALS])
    vi.stubGlobal(name, undefined);
  vi.stubGlobal("TextDecoder", ExpoTextDecoder);
  runInThisContext(readFileSync(polyfillPath, "utf8"));
  expect([undefined, NodeReadableStream]).not.toContain(ReadableStream);
});
afterAll(vi.unstubAllGlobals);

test.each([0, 6] as const)(
  "an entry of compression level %i is read with only a phone's globals",
  async (level) => {
    const [entry] = await listZipEntries(
      toPickedFiles({ "a.zip": createZip({ "é.txt": content }, {}, level) })[0],
    );
    expect(entry.name).toBe("é.txt");
    expect(Buffer.compare(await entry.readBytes(), content)).toBe(0);
    expect(await entry.readHeader()).toEqual(content.subarray(0, 512));
  },
);

test("a Zip64 entry beyond 4 GiB is read by random access", async () => {
  const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } =
    await import("@zip.js/zip.js/index-native.js");
  const entryOffset = 5 * 2 ** 30;
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    offset: entryOffset,
    zip64: true,
    useWebWorkers: false,
  });
  await writer.add("a.txt", new Uint8ArrayReader(content));
  const [tail] = toPickedFiles({ "a.zip": await writer.close() });

  const [entry] = await listZipEntries({
    path: tail.path,
    byteCount: entryOffset + tail.byteCount,
    readBytes(offset, length) {
      expect(offset).toBeGreaterThanOrEqual(entryOffset);
      return tail.readBytes(offset - entryOffset, length);
    },
  });
  expect(Buffer.compare(await entry.readBytes(), content)).toBe(0);
});
