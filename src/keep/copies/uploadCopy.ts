import { findHiddenTime } from "../../db/repositories/copyQueue";
import { applyCopyEvent, deleteCopyRow } from "../../db/repositories/keptCopies";
import { BackendError } from "../../ports/keepBackend";
import { getMonthDay } from "../../time/calendarDate";
import { getCaptureDate } from "../../time/captureTime";
import type { AccountSession } from "../account/sessionManager";
import type { KeepContext } from "../keepContext";
import { getOnlineSession } from "../keepContext";
import { getRetainedPath } from "./copyFiles";
import { isOriginalOf } from "./copyMatching";
import { getCopyCaptureTime } from "./copyMetadata";
import { getUploadEligibility } from "./eligibility";
import type { CopyKey, FailureReason, KeptCopy } from "./keptCopy";
import { hasImage } from "./keptCopy";
import type { EncodedImage } from "./originals";
import { encodeOriginal, findOriginal, getStagingPath } from "./originals";
import { detachImage, fetchImageBytes } from "./preserveImage";

type AttemptResult =
  | { outcome: "stored"; source: EncodedImage }
  | { outcome: "failed"; reason: FailureReason }
  | { outcome: "cancelled" | "entitlement-required" | "no-source" };

export type UploadOutcome = AttemptResult["outcome"];

function classifyError(error: unknown): AttemptResult {
  if (!(error instanceof BackendError)) return { outcome: "failed", reason: "unreadable" };
  const { status, code } = error;
  if (status === null || status >= 500) return { outcome: "failed", reason: "unreachable" };
  if (status === 401) return { outcome: "cancelled" };
  if (code === "entitlement_required") return { outcome: "entitlement-required" };
  return { outcome: "failed", reason: code === "quota_exceeded" ? "quota" : "rejected" };
}

/** Prefers the original to the copy's existing image. Returns null if there is neither. */
async function prepareSource(
  context: KeepContext,
  session: AccountSession,
  copy: KeptCopy,
): Promise<EncodedImage | null> {
  const original = await findOriginal(context, copy.assetId);
  if (original.status === "unknown") throw new Error("The asset's row does not match the library");
  if (original.status === "present") {
    // Checked again here, because the photo can be edited while it is queued.
    const eligibility = getUploadEligibility(original.asset);
    if (eligibility === "eligible") return encodeOriginal(context, original.asset);
    if (eligibility === "unscored") throw new Error("The asset has not been scored since its edit");
  }
  if (!hasImage(copy)) return null;
  // After a lost reply, the server can hold the last copy of a photo that was since deleted.
  const bytes = await fetchImageBytes(context, session, copy);
  if (bytes === null) return null;
  await context.files.retainImage(copy, bytes);
  return { image: copy.image, bytes, path: getRetainedPath(copy) };
}

async function sendCopy(
  context: KeepContext,
  session: AccountSession,
  copy: KeptCopy,
): Promise<AttemptResult> {
  const { database } = context;
  const source = await prepareSource(context, session, copy);
  if (source === null) return { outcome: "no-source" };
  const { image, path, asset } = source;
  if (asset !== undefined && hasImage(copy) && !isOriginalOf(copy.image, asset))
    await detachImage(context, session, copy);

  const canSend =
    (await getOnlineSession(context)) === session &&
    (await findHiddenTime(database, copy.assetId)) === null;
  if (!canSend) return { outcome: "cancelled" };
  await applyCopyEvent(database, copy, { type: "requestPrepared", image });
  await session.client.uploadCopy(copy.assetId, { ...image.metadata, sha256: image.sha256 }, path);
  return { outcome: "stored", source };
}

async function recordUpload(
  { ports, database, cache, events }: KeepContext,
  copy: KeptCopy,
  { image, bytes }: EncodedImage,
): Promise<void> {
  const { isRetained } = await applyCopyEvent(database, copy, { type: "uploadConfirmed", image });
  const captureDate = getCaptureDate(getCopyCaptureTime(image.metadata));
  events.emit("memoriesChanged", { monthDays: [getMonthDay(captureDate)] });
  if (copy.isRetained && !isRetained) await ports.fileStorage.deletePath(getRetainedPath(copy));
  // The entry only saves a download, so a full disk is no failure.
  await cache.addImage(image, bytes).catch(() => undefined);
}

/** Makes one attempt and records its result. The caller must hold the copy lock. */
export async function uploadCopy(
  context: KeepContext,
  session: AccountSession,
  key: CopyKey,
): Promise<UploadOutcome> {
  const { ports, database } = context;
  const copy = await applyCopyEvent(database, key, { type: "attemptStarted" });
  const result = await sendCopy(context, session, copy).catch(classifyError);
  switch (result.outcome) {
    case "stored":
      await recordUpload(context, copy, result.source);
      break;
    case "failed": {
      const failedAt = ports.clock.getNow();
      await applyCopyEvent(database, key, {
        type: "attemptFailed",
        reason: result.reason,
        failedAt,
      });
      break;
    }
    case "no-source":
      await deleteCopyRow(database, key);
      break;
    default:
      await applyCopyEvent(database, key, { type: "attemptCancelled" });
  }
  await ports.fileStorage.deletePath(getStagingPath(key.assetId));
  return result.outcome;
}
