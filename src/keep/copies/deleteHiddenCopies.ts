import { findHiddenTime, listPendingDeletions } from "../../db/repositories/copyQueue";
import { applyCopyEvent } from "../../db/repositories/keptCopies";
import { UNDO_WINDOW_MS } from "../../memories/curationService";
import type { AccountSession } from "../account/sessionManager";
import type { KeepContext } from "../keepContext";
import { isOriginalOf } from "./copyMatching";
import type { CopyWithImage } from "./keptCopy";
import { hasImage } from "./keptCopy";
import { findOriginal } from "./originals";
import { fetchImageBytes } from "./preserveImage";
import { loadVerifiedCopy } from "./syncCopies";

/** A `hiddenAt` in the future means that the clock was set back, and counts as elapsed. */
function getRemainingUndoMs(hiddenAt: number, now: number): number {
  return hiddenAt > now ? 0 : Math.max(0, hiddenAt + UNDO_WINDOW_MS - now);
}

async function isDeletionDue({ ports, database }: KeepContext, assetId: string): Promise<boolean> {
  const hiddenAt = await findHiddenTime(database, assetId);
  return hiddenAt !== null && getRemainingUndoMs(hiddenAt, ports.clock.getNow()) === 0;
}

/** Resolves only once the picture is on the phone, as its original or as a retained image. */
async function ensureLocalPicture(
  context: KeepContext,
  session: AccountSession,
  copy: CopyWithImage,
): Promise<void> {
  const original = await findOriginal(context, copy.assetId);
  if (original.status === "present" && isOriginalOf(copy.image, original.asset)) return;
  const bytes = await fetchImageBytes(context, session, copy);
  if (bytes !== null) await context.files.retainImage(copy, bytes);
}

async function deleteHiddenCopy(
  context: KeepContext,
  session: AccountSession,
  assetId: string,
): Promise<void> {
  const { database, events } = context;
  if (!(await isDeletionDue(context, assetId))) return;
  const { copy } = await loadVerifiedCopy(context, session, assetId);
  if (copy === null) return;
  if (hasImage(copy)) await ensureLocalPicture(context, session, copy);
  if (!(await isDeletionDue(context, assetId))) return;

  // The row leaves "stored" first, since the reply can be lost. Unhide then uploads it again.
  await applyCopyEvent(database, copy, { type: "requeued" });
  events.emit("memoriesChanged", { monthDays: null });
  await session.client.deleteCopy(assetId);
  await applyCopyEvent(database, copy, { type: "deletionConfirmed" });
}

/**
 * Deletes hidden copies from the server. Returns the delay in milliseconds until the next undo
 * window ends, if any. One failure does not block the other deletions.
 */
export async function deleteHiddenCopies(
  context: KeepContext,
  session: AccountSession,
  requestUploads: () => void,
): Promise<number | null> {
  const { ports, database, sessions } = context;
  const errors: unknown[] = [];
  for (const { assetId } of await listPendingDeletions(database, session.userId)) {
    if (sessions.getSession() !== session) return null;
    await context
      .runWithCopyLock(() => deleteHiddenCopy(context, session, assetId))
      .catch((error: unknown) => errors.push(error));
    // The copy is due for upload if it was unhidden meanwhile.
    requestUploads();
  }
  if (errors.length > 0) throw errors[0];

  const now = ports.clock.getNow();
  const deletions = await listPendingDeletions(database, session.userId);
  const delaysMs = deletions.map(({ hiddenAt }) => getRemainingUndoMs(hiddenAt, now));
  return delaysMs.length === 0 ? null : Math.min(...delaysMs);
}
