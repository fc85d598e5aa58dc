import { partition, round, sortBy } from "es-toolkit";

import { listUnanalyzedAssets } from "../../src/db/repositories/assetAnalysis";
import { listAssetsById } from "../../src/db/repositories/viewableAssets";
import type { Asset } from "../../src/memories/asset";
import { parseCoordinates } from "../../src/memories/asset";
import { computeRank } from "../../src/memories/rules/rank";
import { listMemories, selectDay } from "../../src/memories/rules/selectDay";
import type { ExclusionReason } from "../../src/memories/rules/selectMemories";
import { findPlaceName } from "../../src/places/findPlaceName";
import { SCORER_VERSION } from "../../src/scoring/scorer";
import type { CoreServices } from "../../src/services/coreServices";
import type { CalendarDate } from "../../src/time/calendarDate";
import { getMonthDay, listDates } from "../../src/time/calendarDate";
import { formatIsoTimestamp } from "../../src/time/formatTime";

export type Verdict = "shown" | "undated" | "unreadable" | Exclude<ExclusionReason, "duplicate">;

export interface PhotoReport {
  file: string;
  takenAt: string | null;
  verdict: Verdict;
  rank: number | null;
  docScore: number | null;
  screenScore: number | null;
  faceCount: number | null;
  qualityScore: number | null;
  lat: number | null;
  lon: number | null;
  place: string | null;
}

/** The columns that an undated photo also has. The app's repositories return only dated ones. */
interface PhotoRow {
  id: string;
  fileName: string;
  latitude: number | null;
  longitude: number | null;
  hasInvalidHeader: 0 | 1;
}

const SELECT_PHOTO_ROWS = `
  SELECT id, file_name AS fileName, latitude, longitude,
    (library_id IS NOT NULL AND width = 0) AS hasInvalidHeader
  FROM assets ORDER BY file_name, id`;

const ALL_MONTH_DAYS = listDates("2000-01-01", 366).map(getMonthDay);
const SCORE_PRECISION = 4;
const COORDINATE_PRECISION = 6;

function getVerdict(row: PhotoRow, asset?: Asset, reason?: ExclusionReason): Verdict {
  if (row.hasInvalidHeader || asset?.hasScoringFailed) return "unreadable";
  if (asset === undefined) return "undated";
  return reason === "duplicate" ? "burst" : (reason ?? "shown");
}

async function createReport(
  row: PhotoRow,
  asset: Asset | undefined,
  verdict: Verdict,
  preferPeople: boolean,
): Promise<PhotoReport> {
  const scores = asset?.scores ?? null;
  const coordinates = parseCoordinates(row.latitude, row.longitude);
  return {
    file: row.fileName,
    takenAt: asset === undefined ? null : formatIsoTimestamp(asset),
    verdict,
    rank: scores && round(computeRank(scores, preferPeople), SCORE_PRECISION),
    docScore: scores && round(scores.docScore, SCORE_PRECISION),
    screenScore: scores && round(scores.screenScore, SCORE_PRECISION),
    faceCount: scores && scores.faceCount,
    qualityScore: scores && round(scores.qualityScore, SCORE_PRECISION),
    lat: coordinates && round(coordinates.latitude, COORDINATE_PRECISION),
    lon: coordinates && round(coordinates.longitude, COORDINATE_PRECISION),
    place: coordinates && (await findPlaceName(coordinates)),
  };
}

/**
 * Reports on every cached photo: the shown ones in Today's order, then the rest by file name.
 * Only the photos of `date` are scored.
 */
export async function inspectDay(
  { analyzer, database, scanner, store }: CoreServices,
  date: CalendarDate,
): Promise<PhotoReport[]> {
  // The app reads metadata only near the viewed date; the report needs every time and place.
  for (const asset of await listUnanalyzedAssets(database, ALL_MONTH_DAYS, SCORER_VERSION)) {
    await analyzer.resolveMetadata(asset);
  }
  await scanner.scanDay(date);

  const { settings } = store.getState();
  const rows = await database.queryRows<PhotoRow>(SELECT_PHOTO_ROWS);
  const assets = await listAssetsById(
    database,
    rows.map((row) => row.id),
  );
  const day = selectDay(date, assets, settings);
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const reasonsById = new Map(day.exclusions.map(({ asset, reason }) => [asset.id, reason]));
  const displayIndexes = new Map(listMemories(day).map(({ asset }, index) => [asset.id, index]));

  const entries = rows.map((row) => {
    const asset = assetsById.get(row.id);
    return { row, asset, verdict: getVerdict(row, asset, reasonsById.get(row.id)) };
  });
  const [shown, others] = partition(entries, ({ verdict }) => verdict === "shown");
  const orderedEntries = [...sortBy(shown, [({ row }) => displayIndexes.get(row.id)]), ...others];
  return Promise.all(
    orderedEntries.map(({ row, asset, verdict }) =>
      createReport(row, asset, verdict, settings.preferPeople),
    ),
  );
}
