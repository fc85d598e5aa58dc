import { findCopy } from "../../db/repositories/keptCopies";
import type { StoragePath } from "../../ports/fileStorage";
import type { KeepContext } from "../keepContext";
import type { CopyWithImage } from "./keptCopy";
import { hasImage } from "./keptCopy";

/** Returns a function that resolves one of the current account's copies to a local URI. */
export function createCopyUriResolver(context: KeepContext): (assetId: string) => Promise<string> {
  const { ports, database, store, sessions, cache, files } = context;
  // A print, the detail screen and the widget can ask for one image at the same time.
  const downloadsByChecksum = new Map<string, Promise<StoragePath>>();

  async function downloadToCache(copy: CopyWithImage): Promise<StoragePath> {
    const session = sessions.requireSession();
    const bytes = await files.downloadImage(session, copy);
    // Sign-out has cleared the cache, which must stay empty.
    if (sessions.getSession() !== session) throw new Error("The session ended during the download");
    return cache.addImage(copy.image, bytes);
  }

  function getSharedDownload(copy: CopyWithImage): Promise<StoragePath> {
    const { sha256 } = copy.image;
    const download =
      downloadsByChecksum.get(sha256) ??
      downloadToCache(copy).finally(() => downloadsByChecksum.delete(sha256));
    downloadsByChecksum.set(sha256, download);
    return download;
  }

  return async (assetId) => {
    await sessions.restoreSession();
    const { account } = store.getState().keep;
    const copy = account && (await findCopy(database, { userId: account.userId, assetId }));
    if (copy === null || !hasImage(copy))
      throw new Error("The current account has no copy for assetId");
    const path = (await files.findLocalPath(copy)) ?? (await getSharedDownload(copy));
    return ports.fileStorage.getFileUri(path);
  };
}
