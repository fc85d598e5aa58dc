import type { CoreServices } from "../services/coreServices";
import type { SerialQueue } from "../utils/serialQueue";
import { createSerialQueue } from "../utils/serialQueue";
import type { AccountSession, SessionManager } from "./account/sessionManager";
import { createSessionManager } from "./account/sessionManager";
import type { CopyFiles } from "./copies/copyFiles";
import { createCopyFiles } from "./copies/copyFiles";
import type { ImageCache } from "./copies/imageCache";
import { createImageCache } from "./copies/imageCache";
import { setOnline } from "./keepSlice";

export interface KeepContext extends CoreServices {
  sessions: SessionManager;
  cache: ImageCache;
  files: CopyFiles;
  /** Held by whatever changes an existing copy, here or on the server. It is not reentrant. */
  runWithCopyLock: SerialQueue;
  /** The encoder decodes at full size, so concurrent calls could exhaust memory. */
  runWithEncoderLock: SerialQueue;
}

export function createKeepContext(core: CoreServices): KeepContext {
  const cache = createImageCache(core.ports.fileStorage);
  return {
    ...core,
    sessions: createSessionManager(core),
    cache,
    files: createCopyFiles(core, cache),
    runWithCopyLock: createSerialQueue(),
    runWithEncoderLock: createSerialQueue(),
  };
}

/** Returns null if nobody is signed in or the phone is offline. */
export async function getOnlineSession({
  ports,
  store,
  sessions,
}: KeepContext): Promise<AccountSession | null> {
  const isOnline = await ports.network.isConnected();
  store.dispatch(setOnline(isOnline));
  return isOnline ? sessions.getSession() : null;
}
