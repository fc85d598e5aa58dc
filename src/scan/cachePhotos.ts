import { isNotNil, uniq, uniqBy } from "es-toolkit";

import type { AssetRecord } from "../db/repositories/assets";
import { saveAssets } from "../db/repositories/assets";
import type { CachedPhoto } from "../db/repositories/libraryCache";
import {
  listCachedPhotos,
  markPhotoModified,
  markPhotosListed,
} from "../db/repositories/libraryCache";
import { parseCoordinates } from "../memories/asset";
import { parseBurstId } from "../memories/bursts";
import type { Clock } from "../ports/clock";
import type { LibraryPhoto, PhotoMetadata } from "../ports/photoLibrary";
import type { ServiceContext } from "../services/serviceContext";
import type { MonthDay } from "../time/calendarDate";
import { getMonthDay } from "../time/calendarDate";
import { getCaptureDate, isPlausibleInstant } from "../time/captureTime";
import type { IdRequest } from "./assignAssetIds";
import { assignAssetIds } from "./assignAssetIds";
import { deriveAssetId, hasSameIdentity, isSamePhoto, normalizeCreatedAt } from "./photoIdentity";
import { EMPTY_METADATA, resolveCaptureTime } from "./resolveCaptureTime";
import { isScreenshot } from "./screenshot";
import { tryReadPhoto } from "./tryReadPhoto";

function canKeepRow(cachedPhoto: CachedPhoto, photo: LibraryPhoto): boolean {
  const needsDateRetry = cachedPhoto.monthDay === null && cachedPhoto.hasMetadata === 0;
  return (
    !needsDateRetry &&
    hasSameIdentity(cachedPhoto, photo) &&
    cachedPhoto.isScreenshot === Number(isScreenshot(photo))
  );
}

function createRecord(
  photo: LibraryPhoto,
  metadata: PhotoMetadata | null,
  clock: Clock,
  listingPass: number,
): AssetRecord {
  const captureTime = resolveCaptureTime(
    photo,
    metadata ?? EMPTY_METADATA,
    clock.getUtcOffsetMinutes,
  );
  return {
    id: deriveAssetId(photo, captureTime),
    source: {
      kind: "library",
      libraryId: photo.libraryId,
      createdAt: normalizeCreatedAt(photo.createdAt),
      modifiedAt: photo.modifiedAt,
      listingPass,
    },
    fileName: photo.fileName,
    width: photo.width,
    height: photo.height,
    isScreenshot: isScreenshot(photo),
    burstId: parseBurstId(photo.fileName),
    captureTime,
    coordinates: parseCoordinates(metadata?.latitude, metadata?.longitude),
    hasMetadata: metadata !== null,
  };
}

/** Writes the new and edited `photos` to the cache, and marks all of them as listed in the pass. */
export async function cachePhotos(
  context: ServiceContext,
  photos: readonly LibraryPhoto[],
  passNumber: number,
): Promise<void> {
  const { ports, database, events } = context;
  const cachedPhotos = await listCachedPhotos(
    database,
    "library_id",
    photos.map((photo) => photo.libraryId),
  );
  const cachedByLibraryId = new Map(cachedPhotos.map((photo) => [photo.libraryId, photo]));

  const records: AssetRecord[] = [];
  const idRequests: IdRequest[] = [];
  const changedMonthDays: (MonthDay | null)[] = [];
  for (const photo of uniqBy(photos, ({ libraryId }) => libraryId)) {
    const cachedPhoto = cachedByLibraryId.get(photo.libraryId);
    if (cachedPhoto !== undefined && canKeepRow(cachedPhoto, photo)) {
      const { libraryId, modifiedAt } = photo;
      const isModified = modifiedAt !== undefined && modifiedAt !== cachedPhoto.modifiedAt;
      if (isModified) await markPhotoModified(database, libraryId, modifiedAt);
      continue;
    }

    // Metadata is read lazily, except where it is the only source of a date.
    const metadata = isPlausibleInstant(photo.createdAt)
      ? null
      : await tryReadPhoto(() => ports.photoLibrary.readMetadata(photo.libraryId));
    const record = createRecord(photo, metadata, ports.clock, passNumber);
    const isEdit = cachedPhoto !== undefined && isSamePhoto(cachedPhoto, photo);
    records.push(record);
    idRequests.push({ photo, derivedId: record.id, previousId: isEdit ? cachedPhoto.id : null });
    if (cachedPhoto !== undefined) changedMonthDays.push(cachedPhoto.monthDay);
    if (record.captureTime !== null)
      changedMonthDays.push(getMonthDay(getCaptureDate(record.captureTime)));
  }

  if (cachedPhotos.length > 0)
    await markPhotosListed(database, [...cachedByLibraryId.keys()], passNumber);
  if (records.length === 0) return;

  const assetIds = await assignAssetIds(context, idRequests);
  for (const [index, record] of records.entries()) record.id = assetIds[index];
  await database.runTransaction((connection) => saveAssets(connection, records));
  events.emit("memoriesChanged", { monthDays: uniq(changedMonthDays).filter(isNotNil) });
}
