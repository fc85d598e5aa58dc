import { access, constants, mkdir, open, rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";

import { range } from "es-toolkit";

import type { BlobStore, OpenBlob } from "./blobStore";
import { rethrowStorageError } from "./blobStore";

const SHARD_NAMES = range(256).map((index) => index.toString(16).padStart(2, "0"));
const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;
/** Reads a typical copy in one system call. */
const MAX_CHUNK_BYTES = 1024 * 1024;

/** Makes the creation or removal of a directory's entries durable. */
async function syncDirectory(path: string): Promise<void> {
  const directory = await open(path, "r");
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

/** Needs no temporary file: nothing refers to `path` until this resolves. */
async function writeFileDurably(path: string, bytes: Buffer): Promise<void> {
  const file = await open(path, "wx", FILE_MODE);
  try {
    await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
  await syncDirectory(dirname(path));
}

/** A missing shard directory means an unmounted volume, and not a missing blob. */
async function requireShardDirectory(filePath: string): Promise<void> {
  await access(dirname(filePath));
}

async function openFileStream(path: string): Promise<OpenBlob> {
  const file = await open(path, "r");
  try {
    const { size } = await file.stat();
    const stream = file.createReadStream({
      end: Math.max(0, size - 1),
      highWaterMark: MAX_CHUNK_BYTES,
    });
    return { stream, byteCount: size };
  } catch (error) {
    await file.close();
    throw error;
  }
}

async function openFileIfPresent(path: string): Promise<OpenBlob | undefined> {
  try {
    return await openFileStream(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
    await requireShardDirectory(path);
    return undefined;
  }
}

async function deleteFile(path: string): Promise<void> {
  await requireShardDirectory(path);
  await rm(path, { force: true });
}

/** Directories are created only here, so a write under an empty mount point fails. */
export async function openDirectoryBlobStore(directory: string): Promise<BlobStore> {
  const root = resolve(directory);
  for (const name of SHARD_NAMES)
    await mkdir(join(root, name), { recursive: true, mode: DIRECTORY_MODE });
  await syncDirectory(root);

  return {
    writeBlob: (key, bytes) => writeFileDurably(join(root, key), bytes).catch(rethrowStorageError),

    openBlob: (key) => openFileIfPresent(join(root, key)).catch(rethrowStorageError),

    async deleteBlobs(keys) {
      await Promise.all(keys.map((key) => deleteFile(join(root, key)))).catch(rethrowStorageError);
    },

    checkHealth: () =>
      access(join(root, SHARD_NAMES[0]), constants.W_OK).catch(rethrowStorageError),
  };
}
