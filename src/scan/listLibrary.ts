import { chunk } from "es-toolkit";

import { deleteUnlistedPhotos } from "../db/repositories/libraryCache";
import type { ListingState } from "../db/repositories/listingState";
import { loadListingState, saveListingState } from "../db/repositories/listingState";
import type { ServiceContext } from "../services/serviceContext";
import type { SerialQueue } from "../utils/serialQueue";
import { cachePhotos } from "./cachePhotos";
import type { ContinuationPredicate } from "./continuation";
import { ALWAYS_CONTINUE } from "./continuation";
import { setScanProgress } from "./librarySlice";

// Both platforms run the whole query again for each page, so small pages are quadratic.
export const PAGE_SIZE = 2500;

// A page is cached in batches, so that a frame or the listing of a day never waits long.
const BATCH_SIZE = 500;

// A library that changes during every pass, as during a cloud restore, waits for the next scan.
const MAX_PASS_COUNT = 3;

export interface ListingOptions {
  shouldContinue?: ContinuationPredicate;
  /** Lists again even if the library reports the revision of the last finished pass. */
  isForced?: boolean;
  /** Awaited after each page is cached. */
  onPageListed?: () => Promise<void>;
}

function createNextPass(state: ListingState, revision: string): ListingState {
  return {
    ...state,
    passNumber: state.passNumber + 1,
    passRevision: revision,
    cursor: null,
    listedCount: 0,
  };
}

async function finishPass(
  { ports, database, events }: ServiceContext,
  state: ListingState,
): Promise<ListingState> {
  const { revision } = await ports.photoLibrary.getSummary();
  const finishedState = {
    ...state,
    passRevision: null,
    cursor: null,
    completedRevision: state.passRevision,
  };
  await database.runTransaction(async (connection) => {
    // Pages shift when the library changes, so only an undisturbed pass proves a deletion.
    if (revision === state.passRevision) await deleteUnlistedPhotos(connection, state.passNumber);
    await saveListingState(connection, finishedState);
  });
  events.emit("memoriesChanged", { monthDays: null });
  return finishedState;
}

/** Returns the next checkpoint, or null if `shouldContinue` stopped the listing. */
async function listNextPage(
  context: ServiceContext,
  enqueueListing: SerialQueue,
  state: ListingState,
  shouldContinue: ContinuationPredicate,
): Promise<ListingState | null> {
  if (!(await shouldContinue())) return null;
  const { photoLibrary } = context.ports;
  const page = await photoLibrary.listPhotoPage(state.cursor, PAGE_SIZE).catch((error: unknown) => {
    if (state.cursor === null) throw error;
    return null;
  });
  // iOS rejects a cursor whose photo has been deleted.
  if (page === null) return createNextPass(state, (await photoLibrary.getSummary()).revision);

  for (const batch of chunk(page.photos, BATCH_SIZE)) {
    if (!(await shouldContinue())) return null;
    await enqueueListing(() => cachePhotos(context, batch, state.passNumber));
  }
  if (page.nextCursor === null) return finishPass(context, state);
  return { ...state, cursor: page.nextCursor, listedCount: state.listedCount + page.photos.length };
}

/**
 * Lists the whole library into the cache, with a checkpoint after each page.
 * `enqueueListing` keeps each batch from interleaving with the listing of a single day.
 */
export async function listLibrary(
  context: ServiceContext,
  enqueueListing: SerialQueue,
  { shouldContinue = ALWAYS_CONTINUE, isForced = false, onPageListed }: ListingOptions = {},
): Promise<void> {
  const { ports, database, store } = context;
  let state = await loadListingState(database);
  let summary = await ports.photoLibrary.getSummary();
  const lastPassNumber = state.passNumber + MAX_PASS_COUNT;
  if (isForced && state.passRevision === null) state = createNextPass(state, summary.revision);

  while (state.passNumber <= lastPassNumber) {
    if (state.passRevision === null) {
      if (summary.revision === state.completedRevision) break;
      state = createNextPass(state, summary.revision);
    }
    await saveListingState(database, state);
    const totalCount = Math.max(summary.photoCount, state.listedCount);
    const isFirstPass = state.completedRevision === null;
    store.dispatch(
      setScanProgress(isFirstPass ? { listedCount: state.listedCount, totalCount } : null),
    );

    const nextState = await listNextPage(context, enqueueListing, state, shouldContinue);
    if (nextState === null) return;
    state = nextState;
    await onPageListed?.();
    // The library may have changed during the pass that has just finished.
    if (state.passRevision === null) summary = await ports.photoLibrary.getSummary();
  }
  store.dispatch(setScanProgress(null));
}
