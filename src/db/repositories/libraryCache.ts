import type { SqlConnection } from "../../ports/sqlConnection";
import type { MonthDay } from "../../time/calendarDate";

/** What the library last reported for a photo. */
export interface CachedPhoto {
  id: string;
  libraryId: string;
  fileName: string;
  createdAt: number | null;
  modifiedAt: number | null;
  width: number;
  height: number;
  monthDay: MonthDay | null;
  isScreenshot: 0 | 1;
  hasMetadata: 0 | 1;
}

const SELECT_CACHED_PHOTOS = `
  SELECT id, library_id AS libraryId, file_name AS fileName, library_created_at AS createdAt,
    library_modified_at AS modifiedAt, width, height, month_day AS monthDay,
    is_screenshot AS isScreenshot, has_metadata AS hasMetadata
  FROM assets WHERE media_path IS NULL`;

export function listCachedPhotos(
  connection: SqlConnection,
  column: "id" | "library_id",
  values: readonly string[],
): Promise<CachedPhoto[]> {
  return connection.queryRows<CachedPhoto>(
    `${SELECT_CACHED_PHOTOS} AND ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
}

export function listCachedPhotosOnDays(
  connection: SqlConnection,
  monthDays: readonly MonthDay[],
  lastYear: number,
): Promise<CachedPhoto[]> {
  return connection.queryRows<CachedPhoto>(
    `${SELECT_CACHED_PHOTOS} AND month_day IN (SELECT value FROM json_each(?)) AND year <= ?`,
    [JSON.stringify(monthDays), lastYear],
  );
}

export async function markPhotosListed(
  connection: SqlConnection,
  libraryIds: readonly string[],
  passNumber: number,
): Promise<void> {
  await connection.runStatement(
    `UPDATE assets SET listing_pass = ?
     WHERE library_id IN (SELECT value FROM json_each(?)) AND listing_pass < ?`,
    [passNumber, JSON.stringify(libraryIds), passNumber],
  );
}

/** Makes the next analysis of the photo's day read its metadata again. */
export async function markPhotoModified(
  connection: SqlConnection,
  libraryId: string,
  modifiedAt: number,
): Promise<void> {
  await connection.runStatement(
    "UPDATE assets SET library_modified_at = ?, has_metadata = 0 WHERE library_id = ?",
    [modifiedAt, libraryId],
  );
}

export async function deleteUnlistedPhotos(
  connection: SqlConnection,
  passNumber: number,
): Promise<void> {
  await connection.runStatement("DELETE FROM assets WHERE listing_pass < ?", [passNumber]);
}
