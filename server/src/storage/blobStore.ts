import { randomBytes } from "node:crypto";
import type { Readable } from "node:stream";

import { ApiError } from "../http/apiError";

/** The limit of S3's DeleteObjects. */
export const MAX_DELETE_BATCH_SIZE = 1000;

export interface OpenBlob {
  /** The caller must consume or destroy it. */
  stream: Readable;
  byteCount: number;
}

/** Holds immutable images. A failure is an `ApiError` with the code `storage_unavailable`. */
export interface BlobStore {
  /** Resolves when the bytes are durable. `key` must be new. */
  writeBlob(key: string, bytes: Buffer): Promise<void>;
  /** Returns undefined if the store is available and has no such blob. */
  openBlob(key: string): Promise<OpenBlob | undefined>;
  /** Takes from 1 to `MAX_DELETE_BATCH_SIZE` keys, and ignores missing blobs. */
  deleteBlobs(keys: string[]): Promise<void>;
  checkHealth(): Promise<void>;
}

/** Returns `<2 hex digits>/<30 hex digits>.jpg`. No part of a key comes from a request. */
export function generateBlobKey(): string {
  const name = randomBytes(16).toString("hex");
  return `${name.slice(0, 2)}/${name.slice(2)}.jpg`;
}

export function rethrowStorageError(cause: unknown): never {
  throw new ApiError("storage_unavailable", "The image storage is unavailable.", { cause });
}
