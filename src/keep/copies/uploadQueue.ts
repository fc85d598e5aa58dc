import { difference } from "es-toolkit";

import {
  clearRetryDelays,
  insertQueuedCopies,
  listCopiesInState,
  listDueCopies,
} from "../../db/repositories/copyQueue";
import { saveEntitlement } from "../../db/repositories/keepAccounts";
import { applyCopyEvent, findCopies } from "../../db/repositories/keptCopies";
import { listAssetsById } from "../../db/repositories/viewableAssets";
import { listMemories } from "../../memories/rules/selectDay";
import type { AccountSession } from "../account/sessionManager";
import type { KeepContext } from "../keepContext";
import { getOnlineSession } from "../keepContext";
import { selectHasSubscribed } from "../keepSlice";
import { isImageUpToDate } from "./copyMatching";
import { getUploadEligibility } from "./eligibility";
import type { KeptCopy } from "./keptCopy";
import { hasImage } from "./keptCopy";
import type { UploadOutcome } from "./uploadCopy";
import { uploadCopy } from "./uploadCopy";

// One photo is encoded while the others are in transit.
const MAX_BATCH_SIZE = 4;

/** Reads the day again, because a restored copy with another id can arrive after Today showed. */
async function excludeStoredPictures(
  { days, store }: KeepContext,
  assetIds: string[],
): Promise<string[]> {
  const day = await days.loadDay(store.getState().date.today);
  const duplicates = day.exclusions.filter(({ reason }) => reason === "duplicate");
  const storedMemories = listMemories(day).filter(({ asset }) => asset.hasStoredCopy);
  return difference(
    assetIds,
    [...duplicates, ...storedMemories].map(({ asset }) => asset.id),
  );
}

/** Also enqueues after a 401 or expiry, so that sign-in or renewal misses no memory. */
export async function enqueueAssets(
  context: KeepContext,
  assetIds: readonly string[],
): Promise<void> {
  const { database, store, sessions } = context;
  const { account } = store.getState().keep;
  if (account === null || account.syncedAt === null || !selectHasSubscribed(store.getState()))
    return;
  const { userId } = account;
  const assets = (await listAssetsById(database, assetIds)).filter(
    (asset) => asset.source.kind !== "copy" && getUploadEligibility(asset) === "eligible",
  );
  const copies = await findCopies(database, userId, assetIds);

  // New rows do not wait for the lock, so closing the app during a slow request loses none.
  const newIds = assets.map(({ id }) => id).filter((id) => !copies.has(id));
  if (newIds.length > 0) {
    await insertQueuedCopies(database, userId, await excludeStoredPictures(context, newIds));
    await sessions.publishState();
  }

  for (const asset of assets) {
    const copy = copies.get(asset.id);
    if (copy?.state === "stored" && hasImage(copy) && !isImageUpToDate(copy.image, asset))
      await context.runWithCopyLock(() => applyCopyEvent(database, copy, { type: "requeued" }));
  }
}

export async function retryCopies({ database }: KeepContext, userId: string): Promise<void> {
  await clearRetryDelays(database, userId);
  for (const copy of await listCopiesInState(database, userId, "failed"))
    await applyCopyEvent(database, copy, { type: "requeued" });
}

/** Uploads wait for the first listing, so that they never overwrite a copy unknown to this phone. */
async function getUploadSession(context: KeepContext): Promise<AccountSession | null> {
  const session = await getOnlineSession(context);
  const { account } = context.store.getState().keep;
  if (session === null || account?.userId !== session.userId) return null;
  return account.entitlement?.active && account.syncedAt !== null ? session : null;
}

async function deactivateEntitlement(
  { ports, database, store }: KeepContext,
  userId: string,
): Promise<void> {
  const { account } = store.getState().keep;
  if (account?.userId !== userId || account.entitlement === null) return;
  const checkedAt = ports.clock.getNow();
  await saveEntitlement(database, userId, { ...account.entitlement, active: false, checkedAt });
}

async function selectBatch({ ports, database }: KeepContext, userId: string): Promise<KeptCopy[]> {
  // No attempt is in progress while the caller holds the lock.
  for (const copy of await listCopiesInState(database, userId, "uploading"))
    await applyCopyEvent(database, copy, { type: "attemptInterrupted" });
  const copies = await listDueCopies(database, userId, ports.clock.getNow(), MAX_BATCH_SIZE);
  // A retry gets the whole uplink, in case sharing it caused a timeout.
  return copies.some((copy) => copy.attemptCount > 0) ? copies.slice(0, 1) : copies;
}

/** Returns null if uploads are paused, and an empty array if no copy is due. */
async function uploadBatch(context: KeepContext): Promise<UploadOutcome[] | null> {
  const session = await getUploadSession(context);
  if (session === null) return null;
  const copies = await selectBatch(context, session.userId);
  const uploads = copies.map((copy) => uploadCopy(context, session, copy));
  // The lock must be held until every attempt has ended, even if one rejects.
  await Promise.allSettled(uploads);
  const outcomes = await Promise.all(uploads);
  if (outcomes.includes("entitlement-required"))
    await deactivateEntitlement(context, session.userId);
  return outcomes;
}

/** Uploads every due copy. Returns the delay in milliseconds until the next retry, if any. */
export async function drainUploadQueue(context: KeepContext): Promise<number | null> {
  const { ports, store, sessions } = context;
  let outcomes: UploadOutcome[] | null;
  do {
    outcomes = await context.runWithCopyLock(() => uploadBatch(context));
    await sessions.publishState();
    if (outcomes === null) return null;
  } while (outcomes.length > 0);
  const { nextAttemptAt } = store.getState().keep.summary;
  return nextAttemptAt === null ? null : Math.max(0, nextAttemptAt - ports.clock.getNow());
}
