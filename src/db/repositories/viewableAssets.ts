import type { Asset, AssetSource, Scores } from "../../memories/asset";
import { parseCoordinates } from "../../memories/asset";
import type { StoragePath } from "../../ports/fileStorage";
import type { SqlConnection, SqlValue } from "../../ports/sqlConnection";
import type { MonthDay } from "../../time/calendarDate";
import type { TimePrecision } from "../../time/captureTime";

interface AssetRow {
  id: string;
  library_id: string | null;
  media_path: StoragePath | null;
  file_name: string;
  width: number;
  height: number;
  is_screenshot: number;
  burst_id: string | null;
  taken_at: number;
  utc_offset_minutes: number;
  time_precision: TimePrecision;
  latitude: number | null;
  longitude: number | null;
  // The five score columns are null if and only if scorer_version is.
  doc_score: number;
  screen_score: number;
  face_count: number;
  quality_score: number;
  signature: string;
  scorer_version: number | null;
  has_scoring_failed: number;
  has_stored_copy: number;
  /** Null if the asset is not hidden. */
  hides_burst: number | null;
  is_marked: number;
}

const SELECT_ASSETS = `
  SELECT id, library_id, media_path, file_name, width, height, is_screenshot, burst_id,
    taken_at, utc_offset_minutes, time_precision, latitude, longitude,
    doc_score, screen_score, face_count, quality_score, signature, scorer_version,
    has_scoring_failed, has_stored_copy,
    (SELECT hides_burst FROM hidden_items WHERE asset_id = viewable_assets.id) AS hides_burst,
    id IN (SELECT asset_id FROM marked_memories) AS is_marked
  FROM viewable_assets`;

function toSource(row: AssetRow): AssetSource {
  if (row.library_id !== null) return { kind: "library", libraryId: row.library_id };
  if (row.media_path !== null) return { kind: "import", mediaPath: row.media_path };
  return { kind: "copy" };
}

function toScores(row: AssetRow): Scores | null {
  if (row.scorer_version === null) return null;
  return {
    docScore: row.doc_score,
    screenScore: row.screen_score,
    faceCount: row.face_count,
    qualityScore: row.quality_score,
    signature: row.signature,
    scorerVersion: row.scorer_version,
  };
}

function toAsset(row: AssetRow): Asset {
  return {
    id: row.id,
    source: toSource(row),
    fileName: row.file_name,
    width: row.width,
    height: row.height,
    takenAt: row.taken_at,
    utcOffsetMinutes: row.utc_offset_minutes,
    timePrecision: row.time_precision,
    coordinates: parseCoordinates(row.latitude, row.longitude),
    isScreenshot: row.is_screenshot === 1,
    burstId: row.burst_id,
    scores: toScores(row),
    hasScoringFailed: row.has_scoring_failed === 1,
    isHidden: row.hides_burst !== null,
    hidesBurst: row.hides_burst === 1,
    isMarkedAsMemory: row.is_marked === 1,
    hasStoredCopy: row.has_stored_copy === 1,
  };
}

async function queryAssets(
  connection: SqlConnection,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<Asset[]> {
  const rows = await connection.queryRows<AssetRow>(
    `${SELECT_ASSETS} WHERE ${condition}`,
    parameters,
  );
  return rows.map(toAsset);
}

/** Both bounds are inclusive. */
export interface YearRange {
  firstYear: number;
  lastYear: number;
}

export interface DayFilter {
  monthDays: readonly MonthDay[];
  years: YearRange;
}

function getDayCondition({ monthDays }: DayFilter): string {
  return `month_day IN (${monthDays.map(() => "?").join(",")}) AND year BETWEEN ? AND ?`;
}

function getDayParameters({ monthDays, years }: DayFilter): SqlValue[] {
  return [...monthDays, years.firstYear, years.lastYear];
}

export function listAssetsOnDays(
  connection: SqlConnection,
  monthDays: readonly MonthDay[],
  years: YearRange,
): Promise<Asset[]> {
  const filter = { monthDays, years };
  return queryAssets(connection, getDayCondition(filter), getDayParameters(filter));
}

/** Returns at most `rowLimit` assets for each of `filters`, in one statement. */
export async function sampleAssetsOnDays(
  connection: SqlConnection,
  filters: readonly DayFilter[],
  rowLimit: number,
): Promise<Asset[]> {
  const subqueries = filters.map(
    (filter) =>
      `SELECT id FROM (SELECT id FROM viewable_assets WHERE ${getDayCondition(filter)} LIMIT ?)`,
  );
  const rows = await connection.queryRows<{ id: string }>(
    subqueries.join(" UNION ALL "),
    filters.flatMap((filter) => [...getDayParameters(filter), rowLimit]),
  );
  return listAssetsById(
    connection,
    rows.map((row) => row.id),
  );
}

/** Omits the ids of missing and undated assets. */
export function listAssetsById(
  connection: SqlConnection,
  assetIds: readonly string[],
): Promise<Asset[]> {
  return queryAssets(
    connection,
    "id IN (SELECT value FROM json_each(?)) AND taken_at IS NOT NULL",
    [JSON.stringify(assetIds)],
  );
}
