import type { Coordinates, Scores } from "../../memories/asset";
import type { StoragePath } from "../../ports/fileStorage";
import type { SqlConnection } from "../../ports/sqlConnection";
import type { MonthDay } from "../../time/calendarDate";
import { getMonthDay, getYear } from "../../time/calendarDate";
import type { CaptureTime } from "../../time/captureTime";
import { getCaptureDate } from "../../time/captureTime";

/** An asset that still needs its metadata read, its scores computed, or both. */
export type UnanalyzedAsset = CaptureTime & {
  id: string;
  fileName: string;
  createdAt: number | null;
  hasMetadata: 0 | 1;
  needsScores: 0 | 1;
  hasScoringFailed: 0 | 1;
} & ({ libraryId: string; mediaPath: null } | { libraryId: null; mediaPath: StoragePath });

/** Orders by year, newest first, then by time so that the frames of a burst are adjacent. */
export function listUnanalyzedAssets(
  connection: SqlConnection,
  monthDays: readonly MonthDay[],
  scorerVersion: number,
): Promise<UnanalyzedAsset[]> {
  return connection.queryRows<UnanalyzedAsset>(
    `SELECT id, library_id AS libraryId, media_path AS mediaPath, file_name AS fileName,
       library_created_at AS createdAt, taken_at AS takenAt,
       utc_offset_minutes AS utcOffsetMinutes, time_precision AS timePrecision,
       has_metadata AS hasMetadata, has_scoring_failed AS hasScoringFailed,
       (is_screenshot = 0 AND scorer_version IS NOT ?) AS needsScores
     FROM assets
     WHERE month_day IN (SELECT value FROM json_each(?)) AND (has_metadata = 0 OR needsScores)
     ORDER BY year DESC, taken_at, id`,
    [scorerVersion, JSON.stringify(monthDays)],
  );
}

/** Does nothing if the photo was re-dated after `asset` was read. */
export async function saveMetadata(
  connection: SqlConnection,
  asset: Pick<UnanalyzedAsset, "id" | "createdAt">,
  captureTime: CaptureTime,
  coordinates: Coordinates | null,
): Promise<void> {
  const captureDate = getCaptureDate(captureTime);
  await connection.runStatement(
    `UPDATE assets SET taken_at = ?, utc_offset_minutes = ?, time_precision = ?, month_day = ?,
       year = ?, latitude = ?, longitude = ?, has_metadata = 1
     WHERE id = ? AND library_created_at IS ?`,
    [
      captureTime.takenAt,
      captureTime.utcOffsetMinutes,
      captureTime.timePrecision,
      getMonthDay(captureDate),
      getYear(captureDate),
      coordinates?.latitude ?? null,
      coordinates?.longitude ?? null,
      asset.id,
      asset.createdAt,
    ],
  );
}

export async function saveScores(
  connection: SqlConnection,
  assetId: string,
  scores: Scores,
): Promise<void> {
  await connection.runStatement(
    `UPDATE assets SET doc_score = ?, screen_score = ?, face_count = ?, quality_score = ?,
       signature = ?, scorer_version = ?, has_scoring_failed = 0
     WHERE id = ?`,
    [
      scores.docScore,
      scores.screenScore,
      scores.faceCount,
      scores.qualityScore,
      scores.signature,
      scores.scorerVersion,
      assetId,
    ],
  );
}

export async function saveScoringFailure(
  connection: SqlConnection,
  assetId: string,
): Promise<void> {
  await connection.runStatement("UPDATE assets SET has_scoring_failed = 1 WHERE id = ?", [assetId]);
}
