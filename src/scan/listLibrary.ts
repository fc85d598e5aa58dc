import { deleteUnlistedPhotos } from "../db/repositories/libraryCache";
import type { ListingState } from "../db/repositories/listingState";
import { loadListingState, saveListingState } from "../db/repositories/listingState";
import type { ServiceContext } from "../services/serviceContext";
import type { SerialQueue } from "../utils/serialQueue";
import { cachePhotos } from "./cachePhotos";
import { setScanProgress } from "./librarySlice";
import type { ScanGate } from "./scanGate";

const PAGE_SIZE = 500;

// A library that changes during every pass, as during a cloud restore, waits for the next scan.
const MAX_PASS_COUNT = 3;

export interface ListingOptions {
  gate: ScanGate;
  /** Lists again even if the library reports the revision of the last finished pass. */
  isForced: boolean;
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

async function listNextPage(context: ServiceContext, state: ListingState): Promise<ListingState> {
  const { photoLibrary } = context.ports;
  const page = await photoLibrary.listPhotoPage(state.cursor, PAGE_SIZE).catch((error: unknown) => {
    if (state.cursor === null) throw error;
    return null;
  });
  // iOS rejects a cursor whose photo has been deleted.
  if (page === null) return createNextPass(state, (await photoLibrary.getSummary()).revision);

  await cachePhotos(context, page.photos, state.passNumber);
  if (page.nextCursor === null) return finishPass(context, state);
  return { ...state, cursor: page.nextCursor, listedCount: state.listedCount + page.photos.length };
}

/**
 * Lists the whole library into the cache, with a checkpoint after each page.
 * `enqueueListing` keeps each page from interleaving with the listing of a single day.
 */
export async function listLibrary(
  context: ServiceContext,
  enqueueListing: SerialQueue,
  { gate, isForced }: ListingOptions,
): Promise<void> {
  const { ports, database, store } = context;
  let state = await loadListingState(database);
  let summary = await ports.photoLibrary.getSummary();
  const lastPassNumber = state.passNumber + MAX_PASS_COUNT;
  if (isForced && state.passRevision === null) state = createNextPass(state, summary.revision);

  while (state.passNumber <= lastPassNumber) {
    if (state.passRevision === null) {
      summary = await ports.photoLibrary.getSummary();
      if (summary.revision === state.completedRevision) break;
      state = createNextPass(state, summary.revision);
    }
    await saveListingState(database, state);
    const totalCount = Math.max(summary.photoCount, state.listedCount);
    const isFirstPass = state.completedRevision === null;
    store.dispatch(
      setScanProgress(isFirstPass ? { listedCount: state.listedCount, totalCount } : null),
    );

    if ((await gate()) === "stop") return;
    const currentState = state;
    state = await enqueueListing(() => listNextPage(context, currentState));
  }
  store.dispatch(setScanProgress(null));
}
