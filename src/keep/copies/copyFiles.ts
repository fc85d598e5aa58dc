import { applyCopyEvent } from "../../db/repositories/keptCopies";
import type { StoragePath } from "../../ports/fileStorage";
import type { ServiceContext } from "../../services/serviceContext";
import type { AccountSession } from "../account/sessionManager";
import type { ImageCache } from "./imageCache";
import type { CopyKey, CopyWithImage } from "./keptCopy";

export const STAGING_DIRECTORY: StoragePath = "cache/keep/staging";

/** Reads and writes the JPEGs of copies. Every returned byte array matches the copy's checksum. */
export interface CopyFiles {
  /** Returns the retained or cached file, checked by size only. */
  findLocalPath(copy: CopyWithImage): Promise<StoragePath | null>;
  readLocalImage(copy: CopyWithImage): Promise<Uint8Array | null>;
  downloadImage(session: AccountSession, copy: CopyWithImage): Promise<Uint8Array>;
  /** Writes the durable file and reads it back. It does not update the row. */
  writeRetainedFile(copy: CopyWithImage, bytes: Uint8Array): Promise<void>;
  retainImage(copy: CopyWithImage, bytes: Uint8Array): Promise<void>;
  releaseImage(copy: CopyKey): Promise<void>;
}

export function getRetainedDirectory(userId: string): StoragePath {
  return `documents/keep/${userId}`;
}

export function getRetainedPath({ userId, assetId }: CopyKey): StoragePath {
  return `${getRetainedDirectory(userId)}/${assetId}.jpg`;
}

export function createCopyFiles({ ports, database }: ServiceContext, cache: ImageCache): CopyFiles {
  const { fileStorage, hasher } = ports;

  async function matchesChecksum(copy: CopyWithImage, bytes: Uint8Array): Promise<boolean> {
    return (await hasher.computeSha256(bytes)) === copy.image.sha256;
  }

  async function findLocalPath(copy: CopyWithImage): Promise<StoragePath | null> {
    const path = getRetainedPath(copy);
    const hasFile =
      copy.isRetained && (await fileStorage.getFileSize(path)) === copy.image.byteCount;
    return hasFile ? path : cache.findPath(copy.image);
  }

  async function writeRetainedFile(copy: CopyWithImage, bytes: Uint8Array): Promise<void> {
    // A kill during the write must not truncate an existing file.
    const stagingPath: StoragePath = `${STAGING_DIRECTORY}/retained/${copy.assetId}.jpg`;
    await fileStorage.writeFile(stagingPath, bytes);
    if (!(await matchesChecksum(copy, await fileStorage.readFile(stagingPath))))
      throw new Error("The retained file does not match the copy's sha256");
    await fileStorage.moveFile(stagingPath, getRetainedPath(copy));
  }

  return {
    findLocalPath,
    writeRetainedFile,

    async readLocalImage(copy) {
      const path = await findLocalPath(copy);
      if (path === null) return null;
      const bytes = await fileStorage.readFile(path);
      return (await matchesChecksum(copy, bytes)) ? bytes : null;
    },

    async downloadImage({ client }, copy) {
      const bytes = await client.downloadImage(copy.assetId);
      if (!(await matchesChecksum(copy, bytes)))
        throw new Error("The downloaded image does not match the copy's sha256");
      return bytes;
    },

    async retainImage(copy, bytes) {
      await writeRetainedFile(copy, bytes);
      await applyCopyEvent(database, copy, { type: "imageRetained" });
    },

    async releaseImage(copy) {
      await applyCopyEvent(database, copy, { type: "imageReleased" });
      await fileStorage.deletePath(getRetainedPath(copy));
    },
  };
}
