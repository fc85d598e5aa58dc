import type { AssetRecord } from "../../db/repositories/assets";
import type { ImportedItem } from "../../db/repositories/importedItems";
import { parseBurstId } from "../../memories/bursts";
import type { Ports } from "../../ports";
import { isScreenshot } from "../../scan/screenshot";
import { getDirectory } from "../files/exportEntry";
import { getMediaDirectory } from "../importHistory";
import { ImportError } from "../importProblem";
import { RESERVED_STORAGE_BYTE_COUNT } from "../limits";
import type { SkippedItem } from "../readers/exportReader";
import type { ScannedCandidate } from "../scanExport";
import type { ItemIdentity, ItemRegistry } from "./itemRegistry";
import type { ImageFile } from "./readImage";
import { readImage } from "./readImage";
import type { TimeAndPlace } from "./resolveTimeAndPlace";
import { resolveTimeAndPlace } from "./resolveTimeAndPlace";
import { storeComposite, storeImage } from "./storeImage";

export interface ImportRun {
  ports: Pick<Ports, "clock" | "fileStorage" | "hasher" | "imageEncoder">;
  importId: number;
  registry: ItemRegistry;
}

/** The uncommitted rows of a photo whose file is complete. */
export interface StoredPhoto {
  item: ImportedItem;
  asset: AssetRecord;
  isRedated: boolean;
  isOverlayOmitted: boolean;
}

function getExternalId({ format, externalId }: ScannedCandidate): string | null {
  return externalId === null ? null : `${format}:${externalId}`;
}

/** A photo that came without its index row is dated by a later import that has the row. */
function canRedate(knownItem: ImportedItem, candidate: ScannedCandidate): boolean {
  return candidate.isIndexed && !knownItem.isIndexed;
}

function createAssetRecord(
  item: ImportedItem,
  { entry }: ScannedCandidate,
  image: ImageFile,
  timeAndPlace: TimeAndPlace,
): AssetRecord {
  return {
    id: item.assetId,
    source: { kind: "import", mediaPath: item.mediaPath },
    fileName: entry.name,
    width: item.width,
    height: item.height,
    isScreenshot: isScreenshot({
      fileName: entry.name,
      directoryPath: getDirectory(entry.path),
      hasScreenshotFlag: image.hasScreenshotComment,
    }),
    burstId: parseBurstId(entry.name),
    ...timeAndPlace,
    hasMetadata: true,
  };
}

/** Leaves the file unread if its id is known, so that a repeated or resumed import is quick. */
export async function readCandidate(
  { registry }: ImportRun,
  candidate: ScannedCandidate,
): Promise<ImageFile | SkippedItem> {
  const knownItem = registry.findByExternalId(getExternalId(candidate));
  return knownItem === undefined || canRedate(knownItem, candidate)
    ? readImage(candidate.entry)
    : { skipReason: "alreadyImported", label: candidate.entry.name };
}

/** Rejects only if the app's own storage fails. */
export async function storeCandidate(
  { ports, importId, registry }: ImportRun,
  candidate: ScannedCandidate,
  image: ImageFile,
): Promise<StoredPhoto | SkippedItem> {
  const label = candidate.entry.name;
  const timeAndPlace = resolveTimeAndPlace(
    candidate,
    image.metadata,
    ports.clock.getUtcOffsetMinutes,
  );
  if (timeAndPlace === null) return { skipReason: "undated", label };

  const [contentHash, availableByteCount] = await Promise.all([
    ports.hasher.computeSha256(image.bytes),
    ports.fileStorage.getAvailableByteCount(),
  ]);
  const identity: ItemIdentity = {
    externalId: getExternalId(candidate),
    contentHash,
    isIndexed: candidate.isIndexed,
    takenAt: timeAndPlace.captureTime.takenAt,
    utcOffsetMinutes: timeAndPlace.captureTime.utcOffsetMinutes,
  };
  const knownItem = registry.findSameItem(identity);
  if (knownItem !== undefined) {
    if (!canRedate(knownItem, candidate)) return { skipReason: "alreadyImported", label };
    const item = { ...knownItem, ...identity };
    const asset = createAssetRecord(item, candidate, image, timeAndPlace);
    return { item, asset, isRedated: true, isOverlayOmitted: false };
  }

  if (availableByteCount - image.bytes.length < RESERVED_STORAGE_BYTE_COUNT) {
    throw new ImportError({ kind: "storageFull" });
  }
  const assetId = registry.createAssetId(identity);
  const request = { assetId, directory: getMediaDirectory(importId), image };
  const composite = candidate.overlay && (await storeComposite(ports, request, candidate.overlay));
  const storedImage = composite ?? (await storeImage(ports, request));
  const item = { assetId, importId, ...identity, ...storedImage };
  const asset = createAssetRecord(item, candidate, image, timeAndPlace);
  return { item, asset, isRedated: false, isOverlayOmitted: composite === null };
}
