import { inRange, noop } from "es-toolkit";

import type { Copy, CopyPage } from "../../../api/copies";
import { MAX_PAGE_SIZE } from "../../../api/copies";
import { loadCopySummary } from "../../db/repositories/copyQueue";
import { saveSyncTime } from "../../db/repositories/keepAccounts";
import {
  applyCopyEvent,
  deleteCopyRow,
  findCopies,
  findCopy,
  listStoredAssetIds,
  saveCopies,
} from "../../db/repositories/keptCopies";
import { insertMarkedMemory } from "../../db/repositories/markedMemories";
import { extendHiddenGroups } from "../../memories/extendHiddenGroups";
import { DAY_MS } from "../../time/calendarDate";
import type { AccountSession } from "../account/sessionManager";
import type { KeepContext } from "../keepContext";
import { selectIsSubscriber } from "../keepSlice";
import { arePicturesEqual } from "./copyMatching";
import type { KeptCopy } from "./keptCopy";
import { createQueuedCopy, hasImage } from "./keptCopy";
import { detachImage, fetchServerChecksum } from "./preserveImage";

// Bounds how long a change that leaves the totals equal, such as a new date, goes unnoticed.
const MAX_LISTING_AGE_MS = 30 * DAY_MS;

function toStoredCopy(userId: string, serverCopy: Copy, localCopy?: KeptCopy): KeptCopy {
  const { assetId, sha256, bytes: byteCount, blobPath: _blobPath, ...metadata } = serverCopy;
  const sameImageCopy = localCopy?.image?.sha256 === sha256 ? localCopy : undefined;
  const sourceLibraryId = sameImageCopy?.image?.sourceLibraryId ?? null;
  return {
    ...createQueuedCopy({ userId, assetId }),
    state: "stored",
    mayBeOnServer: true,
    isRetained: sameImageCopy?.isRetained ?? false,
    isExported: sameImageCopy?.isExported ?? false,
    image: { sha256, byteCount, metadata, sourceLibraryId },
  };
}

async function mergePage(
  context: KeepContext,
  session: AccountSession,
  serverCopies: readonly Copy[],
): Promise<void> {
  const { database, files } = context;
  const { userId } = session;
  const localCopies = await findCopies(
    database,
    userId,
    serverCopies.map(({ assetId }) => assetId),
  );
  for (const serverCopy of serverCopies) {
    const copy = localCopies.get(serverCopy.assetId);
    if (serverCopy.isMarkedAsMemory && !copy?.image?.metadata.isMarkedAsMemory)
      await insertMarkedMemory(database, serverCopy.assetId);
    if (copy?.isRetained && hasImage(copy) && copy.image.sha256 !== serverCopy.sha256) {
      if (arePicturesEqual(copy.image.metadata, serverCopy)) await files.releaseImage(copy);
      else await detachImage(context, session, copy);
    }
  }
  await saveCopies(
    database,
    serverCopies.map((copy) => toStoredCopy(userId, copy, localCopies.get(copy.assetId))),
  );
}

async function handleUnlistedCopies(
  { database }: KeepContext,
  userId: string,
  listedIds: ReadonlySet<string>,
): Promise<void> {
  const unlistedIds = (await listStoredAssetIds(database, userId)).filter(
    (id) => !listedIds.has(id),
  );
  for (const copy of (await findCopies(database, userId, unlistedIds)).values()) {
    if (copy.isRetained) await applyCopyEvent(database, copy, { type: "requeued" });
    else await deleteCopyRow(database, copy);
  }
}

async function publishCopies({ events, sessions }: KeepContext): Promise<void> {
  events.emit("memoriesChanged", { monthDays: null });
  await sessions.publishState();
}

function requestPage({ client }: AccountSession, cursor?: string): Promise<CopyPage> {
  const request = client.listCopies({ cursor, limit: MAX_PAGE_SIZE });
  // It can reject before the caller awaits it, which would be reported as an unhandled rejection.
  request.catch(noop);
  return request;
}

/** Makes the stored rows match the server's listing. The caller must hold the copy lock. */
export async function syncAllCopies(context: KeepContext, session: AccountSession): Promise<void> {
  const { ports, database } = context;
  const listedIds = new Set<string>();
  let pageRequest: Promise<CopyPage> | null = requestPage(session);
  while (pageRequest !== null) {
    const page: CopyPage = await pageRequest;
    // The next page downloads while this one is written.
    pageRequest = page.nextCursor === null ? null : requestPage(session, page.nextCursor);
    await mergePage(context, session, page.copies);
    for (const copy of page.copies) listedIds.add(copy.assetId);
    if (pageRequest !== null) await publishCopies(context);
  }

  await handleUnlistedCopies(context, session.userId, listedIds);
  await extendHiddenGroups(context, null);
  await saveSyncTime(database, session.userId, ports.clock.getNow());
  await publishCopies(context);
}

async function matchesServerTotals(
  { database, store }: KeepContext,
  { userId, client }: AccountSession,
): Promise<boolean> {
  const { usage } = await client.listCopies({ limit: 1 });
  const summary = await loadCopySummary(database, userId);
  const extraCount = usage.copyCount - summary.storedCount;
  const extraByteCount = usage.usedBytes - summary.storedByteCount;
  if (!selectIsSubscriber(store.getState())) return extraCount === 0 && extraByteCount === 0;
  // The queue resolves unconfirmed uploads by itself, which is much cheaper than a listing.
  return (
    inRange(extraCount, summary.unconfirmedCount + 1) &&
    inRange(extraByteCount, summary.unconfirmedByteCount + 1)
  );
}

/**
 * Costs one small request, and returns false, unless the server has changed. The caller must hold
 * the copy lock.
 */
export async function syncChangedCopies(
  context: KeepContext,
  session: AccountSession,
): Promise<boolean> {
  const syncedAt = context.store.getState().keep.account?.syncedAt ?? null;
  const isListingRecent =
    syncedAt !== null && Math.abs(context.ports.clock.getNow() - syncedAt) < MAX_LISTING_AGE_MS;
  if (isListingRecent && (await matchesServerTotals(context, session))) return false;
  await syncAllCopies(context, session);
  return true;
}

/**
 * Has the server verify one image, and returns the row, synced first if it describes another
 * image. The caller must hold the copy lock.
 */
export async function loadVerifiedCopy(
  context: KeepContext,
  session: AccountSession,
  assetId: string,
): Promise<{ copy: KeptCopy | null; isOnServer: boolean }> {
  const key = { userId: session.userId, assetId };
  const serverChecksum = await fetchServerChecksum(session, assetId);
  let copy = await findCopy(context.database, key);
  if (serverChecksum === null) return { copy, isOnServer: false };
  if (copy?.image?.sha256 !== serverChecksum) {
    await syncAllCopies(context, session);
    copy = await findCopy(context.database, key);
  }
  if (copy?.image?.sha256 !== serverChecksum) throw new Error("The copy changed during the sync");
  return { copy, isOnServer: true };
}
