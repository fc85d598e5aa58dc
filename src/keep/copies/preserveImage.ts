import { applyCopyEvent, findCopy, saveCopies } from "../../db/repositories/keptCopies";
import { BackendError } from "../../ports/keepBackend";
import type { AccountSession } from "../account/sessionManager";
import type { KeepContext } from "../keepContext";
import { getRetainedPath } from "./copyFiles";
import type { CopyWithImage } from "./keptCopy";
import { createQueuedCopy } from "./keptCopy";

/** Returns null only if the Keep server itself reports the copy as missing or damaged. */
export async function fetchServerChecksum(
  { client }: AccountSession,
  assetId: string,
): Promise<string | null> {
  try {
    return (await client.verifyCopy(assetId)).sha256;
  } catch (error) {
    const code = error instanceof BackendError ? error.code : null;
    if (code === "copy_not_found" || code === "copy_damaged") return null;
    throw error;
  }
}

/** Returns null only if the image is verified to exist nowhere. Rejects if that is uncertain. */
export async function fetchImageBytes(
  { files }: KeepContext,
  session: AccountSession,
  copy: CopyWithImage,
): Promise<Uint8Array | null> {
  const localBytes = await files.readLocalImage(copy);
  if (localBytes !== null) return localBytes;
  if ((await fetchServerChecksum(session, copy.assetId)) === null) return null;
  return files.downloadImage(session, copy);
}

/**
 * Moves the image to a new queued copy, before another photo that has the same asset id
 * overwrites it. The caller must hold the copy lock.
 */
export async function detachImage(
  context: KeepContext,
  session: AccountSession,
  copy: CopyWithImage,
): Promise<void> {
  const { ports, database, files, events } = context;
  // The id depends only on the image, so a repeat after a kill finds the earlier result.
  const key = { userId: copy.userId, assetId: `copy-${copy.image.sha256}` };
  const isDetached = (await findCopy(database, key)) !== null;
  const bytes = isDetached ? null : await fetchImageBytes(context, session, copy);
  if (bytes !== null) {
    const detachedCopy = { ...createQueuedCopy(key), image: copy.image, isRetained: true };
    await files.writeRetainedFile(detachedCopy, bytes);
    await saveCopies(database, [detachedCopy]);
    events.emit("memoriesChanged", { monthDays: null });
  }
  await applyCopyEvent(database, copy, { type: "imageDetached" });
  await ports.fileStorage.deletePath(getRetainedPath(copy));
}
