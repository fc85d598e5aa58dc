import { partition, uniq } from "es-toolkit";

import type { UnanalyzedAsset } from "../db/repositories/assetAnalysis";
import {
  listUnanalyzedAssets,
  saveMetadata,
  saveScores,
  saveScoringFailure,
} from "../db/repositories/assetAnalysis";
import type { AssetSource, Scores } from "../memories/asset";
import { parseCoordinates } from "../memories/asset";
import type { AssetImages } from "../memories/assetImages";
import { hideIfPictureIsHidden } from "../memories/hideIfPictureIsHidden";
import { matchesDate } from "../memories/rules/matching";
import type { Scorer } from "../scoring/scorer";
import { SCORER_VERSION, SCORING_PREVIEW_LONG_EDGE } from "../scoring/scorer";
import type { ServiceContext } from "../services/serviceContext";
import type { CalendarDate } from "../time/calendarDate";
import { getMonthDay } from "../time/calendarDate";
import { getCaptureDate } from "../time/captureTime";
import { createSerialQueue } from "../utils/serialQueue";
import { listNearbyMonthDays, matchesDateInAnyZone } from "./dayRanges";
import { resolveCaptureTime } from "./resolveCaptureTime";
import { tryReadPhoto } from "./tryReadPhoto";

/** The per-photo work of a scan: reading metadata and scoring. */
export interface Analyzer {
  /** Lists the unanalyzed assets that may belong to `date`, the likely ones first. */
  listCandidates(date: CalendarDate): Promise<UnanalyzedAsset[]>;
  /** Tells whether scoring the asset has failed since the app was launched. */
  hasFailedSinceLaunch(assetId: string): boolean;
  /** Stores the final capture time and location, and returns the capture date. */
  resolveMetadata(asset: UnanalyzedAsset): Promise<CalendarDate>;
  /** Resolves the metadata, then scores the asset if it belongs to `date`. Returns new scores. */
  analyzeAsset(asset: UnanalyzedAsset, date: CalendarDate): Promise<Scores | null>;
}

function getSource(asset: UnanalyzedAsset): AssetSource {
  return asset.libraryId === null
    ? { kind: "import", mediaPath: asset.mediaPath }
    : { kind: "library", libraryId: asset.libraryId };
}

export function createAnalyzer(
  { ports, database, events }: ServiceContext,
  images: AssetImages,
  scorer: Scorer,
): Analyzer {
  const enqueueScoring = createSerialQueue();
  const failedAssetIds = new Set<string>();

  async function computeScores(asset: UnanalyzedAsset): Promise<Scores> {
    const location = { id: asset.id, source: getSource(asset) };
    return scorer.scoreImage(await images.getPreviewUri(location, SCORING_PREVIEW_LONG_EDGE));
  }

  async function resolveMetadata(asset: UnanalyzedAsset): Promise<CalendarDate> {
    const { libraryId } = asset;
    const storedDate = getCaptureDate(asset);
    if (asset.hasMetadata || libraryId === null) return storedDate;
    const metadata = await tryReadPhoto(() => ports.photoLibrary.readMetadata(libraryId));
    if (metadata === null) return storedDate;

    // The stored offset stands for the phone's zone, so that a second read after travel moves nothing.
    const captureTime = resolveCaptureTime(asset, metadata, () => asset.utcOffsetMinutes) ?? asset;
    await saveMetadata(
      database,
      asset,
      captureTime,
      parseCoordinates(metadata.latitude, metadata.longitude),
    );
    const captureDate = getCaptureDate(captureTime);
    // A pending asset is not displayed, so only a move to another day changes any screen.
    const isPending = asset.needsScores && !asset.hasScoringFailed;
    if (captureDate !== storedDate || !isPending) {
      events.emit("memoriesChanged", {
        monthDays: uniq([storedDate, captureDate].map(getMonthDay)),
      });
    }
    return captureDate;
  }

  return {
    resolveMetadata,
    hasFailedSinceLaunch: (assetId) => failedAssetIds.has(assetId),

    async listCandidates(date) {
      const assets = await listUnanalyzedAssets(
        database,
        listNearbyMonthDays(date),
        SCORER_VERSION,
      );
      const [onDate, nearby] = partition(assets, (asset) =>
        matchesDate(getCaptureDate(asset), date),
      );
      return onDate.concat(
        nearby.filter((asset) => !asset.hasMetadata && matchesDateInAnyZone(asset.takenAt, date)),
      );
    },

    async analyzeAsset(asset, date) {
      const captureDate = await resolveMetadata(asset);
      if (!asset.needsScores || !matchesDate(captureDate, date)) return null;

      const scores = await enqueueScoring(() => tryReadPhoto(() => computeScores(asset)));
      if (scores === null) {
        failedAssetIds.add(asset.id);
        await saveScoringFailure(database, asset.id);
      } else {
        await database.runTransaction(async (connection) => {
          await saveScores(connection, asset.id, scores);
          if (asset.mediaPath !== null)
            await hideIfPictureIsHidden(connection, asset.id, scores.signature);
        });
      }
      events.emit("memoriesChanged", { monthDays: [getMonthDay(captureDate)] });
      return scores;
    },
  };
}
