import { expect, test } from "vitest";

import { createImageCache } from "../../src/keep/copies/imageCache";
import { createMemoryFileStorage } from "./simulation/memoryFileStorage";

const MAX_BYTE_COUNT = 1000;
const BYTES = new Uint8Array(100);

function createImage(index: number) {
  return { sha256: `checksum-${index}`, byteCount: BYTES.length };
}

test("the cache stays within its limit, also across launches", async () => {
  const { fileStorage, listPaths } = createMemoryFileStorage();
  let cache = createImageCache(fileStorage, MAX_BYTE_COUNT);
  for (let index = 0; index < 40; index += 1) {
    if (index % 13 === 0) cache = createImageCache(fileStorage, MAX_BYTE_COUNT);
    await cache.addImage(createImage(index), BYTES);
    expect(listPaths("cache").length * BYTES.length).toBeLessThanOrEqual(MAX_BYTE_COUNT);
  }
});

test("the oldest image is evicted first", async () => {
  const cache = createImageCache(createMemoryFileStorage().fileStorage, MAX_BYTE_COUNT);
  for (let index = 0; index <= 10; index += 1) await cache.addImage(createImage(index), BYTES);
  expect(await cache.findPath(createImage(0))).toBeNull();
  expect(await cache.findPath(createImage(9))).not.toBeNull();
});

test("a truncated file is a miss", async () => {
  const cache = createImageCache(createMemoryFileStorage().fileStorage, MAX_BYTE_COUNT);
  await cache.addImage(createImage(0), BYTES.subarray(1));
  expect(await cache.findPath(createImage(0))).toBeNull();
});
