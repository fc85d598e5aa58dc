import { deleteAssets } from "../db/repositories/assets";
import { listCachedPhotosOnDays } from "../db/repositories/libraryCache";
import { loadListingState } from "../db/repositories/listingState";
import { getMatchingMonthDays } from "../memories/rules/matching";
import type { LibraryPhoto } from "../ports/photoLibrary";
import type { ServiceContext } from "../services/serviceContext";
import type { CalendarDate } from "../time/calendarDate";
import { getYear } from "../time/calendarDate";
import { cachePhotos } from "./cachePhotos";
import { listDayRanges } from "./dayRanges";

/** Brings one date's cached photos in line with the library, with one range query per year. */
export async function listDay(context: ServiceContext, date: CalendarDate): Promise<void> {
  const { database, events } = context;
  const { photoLibrary } = context.ports;
  const { earliestCreatedAt } = await photoLibrary.getSummary();
  const ranges = earliestCreatedAt === null ? [] : listDayRanges(date, earliestCreatedAt);
  const photosByRange = await Promise.all(
    ranges.map(({ startMs, endMs }) => photoLibrary.listPhotosInRange(startMs, endMs)),
  );
  const listedPhotos = photosByRange.flat();
  const { passNumber } = await loadListingState(database);
  await cachePhotos(context, listedPhotos, passNumber);

  // A cached photo that no range returned was deleted, was re-dated, or has no library date.
  const monthDays = getMatchingMonthDays(date);
  const listedIds = new Set(listedPhotos.map((photo) => photo.libraryId));
  const remainingPhotos: LibraryPhoto[] = [];
  const deletedAssetIds: string[] = [];
  for (const cachedPhoto of await listCachedPhotosOnDays(database, monthDays, getYear(date) - 1)) {
    if (listedIds.has(cachedPhoto.libraryId)) continue;
    // A failed lookup proves nothing, so the row stays until the full listing decides.
    const photo = await photoLibrary.getPhoto(cachedPhoto.libraryId).catch(() => undefined);
    if (photo === null) deletedAssetIds.push(cachedPhoto.id);
    else if (photo !== undefined) remainingPhotos.push(photo);
  }
  if (deletedAssetIds.length > 0) {
    await deleteAssets(database, deletedAssetIds);
    events.emit("memoriesChanged", { monthDays });
  }
  await cachePhotos(context, remainingPhotos, passNumber);
}
