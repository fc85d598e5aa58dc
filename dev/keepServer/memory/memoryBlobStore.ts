import { Readable } from "node:stream";

import { asyncNoop } from "es-toolkit";

import type { BlobStore } from "../../../server/src/storage/blobStore";

export function createMemoryBlobStore(): BlobStore {
  const blobs = new Map<string, Buffer>();

  return {
    async writeBlob(key, bytes) {
      blobs.set(key, bytes);
    },

    async openBlob(key) {
      const bytes = blobs.get(key);
      if (bytes === undefined) return undefined;
      return { stream: Readable.from(bytes), byteCount: bytes.length };
    },

    async deleteBlobs(keys) {
      for (const key of keys) blobs.delete(key);
    },

    checkHealth: asyncNoop,
  };
}
