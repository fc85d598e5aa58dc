import type { ImportedItem } from "../../db/repositories/importedItems";
import { MINUTE_MS } from "../../time/calendarDate";

const ID_HASH_LENGTH = 32;

export type ItemIdentity = Pick<
  ImportedItem,
  "externalId" | "contentHash" | "isIndexed" | "takenAt" | "utcOffsetMinutes"
>;

/** The imported photos, including those of the current run that are not yet committed. */
export interface ItemRegistry {
  findByExternalId(externalId: string | null): ImportedItem | undefined;
  findSameItem(identity: ItemIdentity): ImportedItem | undefined;
  /** Derives the id from the content, so that it is the same on any phone and in any export. */
  createAssetId(identity: ItemIdentity): string;
  /** Replaces the item with the same `assetId`. */
  saveItem(item: ImportedItem): void;
}

function getWallClockMs(identity: ItemIdentity): number {
  return identity.takenAt + identity.utcOffsetMinutes * MINUTE_MS;
}

/** One picture that an export lists at two times is two memories. */
function canBeSameMoment(first: ItemIdentity, second: ItemIdentity): boolean {
  return (
    first.isIndexed !== second.isIndexed ||
    first.takenAt === second.takenAt ||
    // The instant of a zoneless time changes with the phone's zone.
    getWallClockMs(first) === getWallClockMs(second)
  );
}

export function createItemRegistry(items: readonly ImportedItem[]): ItemRegistry {
  const itemsByExternalId = new Map<string | null, ImportedItem>();
  const itemsByHash = new Map<string, Map<string, ImportedItem>>();

  function saveItem(item: ImportedItem): void {
    if (item.externalId !== null) itemsByExternalId.set(item.externalId, item);
    const itemsByAssetId = itemsByHash.get(item.contentHash) ?? new Map<string, ImportedItem>();
    itemsByHash.set(item.contentHash, itemsByAssetId.set(item.assetId, item));
  }
  for (const item of items) saveItem(item);

  return {
    saveItem,
    findByExternalId: (externalId) => itemsByExternalId.get(externalId),
    findSameItem: (identity) =>
      itemsByExternalId.get(identity.externalId) ??
      [...(itemsByHash.get(identity.contentHash)?.values() ?? [])].find((item) =>
        canBeSameMoment(item, identity),
      ),
    createAssetId({ contentHash }) {
      const baseId = `i${contentHash.slice(0, ID_HASH_LENGTH)}`;
      let assetId = baseId;
      for (let copyNumber = 2; itemsByHash.get(contentHash)?.has(assetId); copyNumber += 1) {
        assetId = `${baseId}-${copyNumber}`;
      }
      return assetId;
    },
  };
}
