import { isEqual } from "es-toolkit";

import { deleteAssets } from "../../db/repositories/assets";
import { applyCopyEvent, findCopy } from "../../db/repositories/keptCopies";
import type { Asset } from "../../memories/asset";
import type { AccountSession } from "../account/sessionManager";
import { recordEntitlement } from "../account/subscription";
import type { KeepContext } from "../keepContext";
import { isImageUpToDate } from "./copyMatching";
import { getUploadEligibility } from "./eligibility";
import type { CopyWithImage } from "./keptCopy";
import { hasImage } from "./keptCopy";
import { encodeOriginal, findOriginal, getStagingPath } from "./originals";
import { fetchServerChecksum } from "./preserveImage";
import { loadVerifiedCopy } from "./syncCopies";
import { uploadCopy } from "./uploadCopy";

/** The original is untouched unless the result is "deleted". */
export type DeleteOriginalResult =
  | "deleted"
  | "cancelled"
  | "offline"
  | "not-subscribed"
  | "not-verified";

/** A filter or markup changes no field of the library, so only encoding the photo reveals it. */
async function isEncodingOf(
  context: KeepContext,
  copy: CopyWithImage,
  asset: Asset,
): Promise<boolean> {
  const { image } = await encodeOriginal(context, asset);
  await context.ports.fileStorage.deletePath(getStagingPath(asset.id));
  return image.sha256 === copy.image.sha256 && isImageUpToDate(copy.image, asset);
}

/** Returns the copy once the server verifiably holds the photo as it is now, else null. */
async function ensureCopyIsCurrent(
  context: KeepContext,
  session: AccountSession,
  asset: Asset,
): Promise<CopyWithImage | null> {
  const { database } = context;
  const { copy, isOnServer } = await loadVerifiedCopy(context, session, asset.id);
  if (copy === null || !hasImage(copy)) return null;
  if (isOnServer && (await isEncodingOf(context, copy, asset))) return copy;

  await applyCopyEvent(database, copy, { type: "requeued" });
  await uploadCopy(context, session, copy);
  const newCopy = await findCopy(database, copy);
  if (newCopy?.state !== "stored" || !hasImage(newCopy)) return null;
  return (await fetchServerChecksum(session, asset.id)) === newCopy.image.sha256 ? newCopy : null;
}

/**
 * Deletes a library photo only after its copy is verified on the server and on the phone. The
 * caller must hold the copy lock.
 */
export async function deleteOriginal(
  context: KeepContext,
  session: AccountSession,
  assetId: string,
): Promise<DeleteOriginalResult> {
  const { ports, database, events, files } = context;
  const entitlement = await session.client.getEntitlement();
  await recordEntitlement(context, session, entitlement);
  if (!entitlement.active) return "not-subscribed";

  const original = await findOriginal(context, assetId);
  if (original.status !== "present") return "not-verified";
  const { asset } = original;
  const storedCopy = await findCopy(database, { userId: session.userId, assetId });
  const isDeletable =
    storedCopy?.state === "stored" && !asset.isHidden && getUploadEligibility(asset) === "eligible";
  if (!isDeletable || asset.source.kind !== "library") return "not-verified";

  const copy = await ensureCopyIsCurrent(context, session, asset);
  if (copy === null) return "not-verified";
  const bytes = (await files.readLocalImage(copy)) ?? (await files.downloadImage(session, copy));
  await files.retainImage(copy, bytes);

  // The steps above can take a minute, in which the photo can be edited or hidden.
  const isUnchanged = isEqual(await findOriginal(context, assetId), original);
  const result = isUnchanged
    ? await ports.photoLibrary.deletePhoto(asset.source.libraryId)
    : "not-verified";
  if (result === "deleted") {
    await deleteAssets(database, [assetId]);
    events.emit("memoriesChanged", { monthDays: null });
  } else if (!copy.isRetained) {
    await files.releaseImage(copy);
  }
  return result;
}
