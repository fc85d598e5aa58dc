import { chunk } from "es-toolkit";

import type { Coordinates } from "../../memories/asset";
import type { StoragePath } from "../../ports/fileStorage";
import type { SqlConnection, SqlValue } from "../../ports/sqlConnection";
import { getMonthDay, getYear } from "../../time/calendarDate";
import type { CaptureTime } from "../../time/captureTime";
import { getCaptureDate } from "../../time/captureTime";

/** An unscored row of `assets`. */
export interface AssetRecord {
  id: string;
  source:
    | {
        kind: "library";
        libraryId: string;
        createdAt: number | null;
        modifiedAt?: number;
        listingPass: number;
      }
    | { kind: "import"; mediaPath: StoragePath };
  fileName: string;
  width: number;
  height: number;
  isScreenshot: boolean;
  burstId: string | null;
  captureTime: CaptureTime | null;
  coordinates: Coordinates | null;
  /** False while `captureTime` is provisional and `coordinates` are unread. */
  hasMetadata: boolean;
}

const COLUMNS: readonly string[] = [
  "id",
  "library_id",
  "library_created_at",
  "library_modified_at",
  "listing_pass",
  "media_path",
  "file_name",
  "width",
  "height",
  "is_screenshot",
  "burst_id",
  "taken_at",
  "utc_offset_minutes",
  "time_precision",
  "month_day",
  "year",
  "latitude",
  "longitude",
  "has_metadata",
];
const ROW_PLACEHOLDERS = `(${COLUMNS.map(() => "?").join(",")})`;

// One statement per row is about 20 times slower, and SQLite allows 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

function toColumnValues(record: AssetRecord): SqlValue[] {
  const { source, captureTime, coordinates } = record;
  const isLibrary = source.kind === "library";
  const captureDate = captureTime === null ? null : getCaptureDate(captureTime);
  return [
    record.id,
    isLibrary ? source.libraryId : null,
    isLibrary ? source.createdAt : null,
    isLibrary ? (source.modifiedAt ?? null) : null,
    isLibrary ? source.listingPass : null,
    isLibrary ? null : source.mediaPath,
    record.fileName,
    record.width,
    record.height,
    Number(record.isScreenshot),
    record.burstId,
    captureTime?.takenAt ?? null,
    captureTime?.utcOffsetMinutes ?? null,
    captureTime?.timePrecision ?? null,
    captureDate === null ? null : getMonthDay(captureDate),
    captureDate === null ? null : getYear(captureDate),
    coordinates?.latitude ?? null,
    coordinates?.longitude ?? null,
    Number(record.hasMetadata),
  ];
}

/** Replaces any row with the same `id` or `library_id`, which discards that row's scores. */
export async function saveAssets(
  connection: SqlConnection,
  records: readonly AssetRecord[],
): Promise<void> {
  for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
    const parameters: SqlValue[] = [];
    for (const record of batch) parameters.push(...toColumnValues(record));
    const placeholders = batch.map(() => ROW_PLACEHOLDERS).join(",");
    await connection.runStatement(
      `INSERT OR REPLACE INTO assets (${COLUMNS.join(",")}) VALUES ${placeholders}`,
      parameters,
    );
  }
}

export async function deleteAssets(
  connection: SqlConnection,
  assetIds: readonly string[],
): Promise<void> {
  await connection.runStatement("DELETE FROM assets WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(assetIds),
  ]);
}
