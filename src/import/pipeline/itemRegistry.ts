import { isNotNil } from "es-toolkit";

import type { ImportedItem } from "../../db/repositories/importedItems";
import { IMPORT_ID_PREFIX } from "../../memories/asset";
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

/** Items that share a key are one photo. One picture listed at two times is two memories. */
function listIdentityKeys(identity: ItemIdentity): string[] {
  const { externalId, contentHash, takenAt, utcOffsetMinutes } = identity;
  return [
    ...(externalId === null ? [] : [externalId]),
    `${contentHash} instant ${takenAt}`,
    // The instant of a zoneless time changes with the phone's zone.
    `${contentHash} wall clock ${takenAt + utcOffsetMinutes * MINUTE_MS}`,
  ];
}

export function createItemRegistry(items: readonly ImportedItem[]): ItemRegistry {
  const itemsByAssetId = new Map<string, ImportedItem>();
  const assetIdsByKey = new Map<string, string>();
  const assetIdsByHash = new Map<string, string[]>();

  function saveItem(item: ImportedItem): void {
    const { assetId, contentHash } = item;
    if (!itemsByAssetId.has(assetId)) {
      const assetIds = assetIdsByHash.get(contentHash);
      if (assetIds === undefined) assetIdsByHash.set(contentHash, [assetId]);
      else assetIds.push(assetId);
    }
    itemsByAssetId.set(assetId, item);
    for (const key of listIdentityKeys(item)) assetIdsByKey.set(key, assetId);
  }

  function findByKey(key: string | null): ImportedItem | undefined {
    const assetId = key === null ? undefined : assetIdsByKey.get(key);
    return assetId === undefined ? undefined : itemsByAssetId.get(assetId);
  }

  /** A time that no index gave is unreliable, so the bytes alone match it to an indexed one. */
  function findByContent({ contentHash, isIndexed }: ItemIdentity): ImportedItem | undefined {
    const item = itemsByAssetId.get(assetIdsByHash.get(contentHash)?.[0] ?? "");
    return item?.isIndexed === isIndexed ? undefined : item;
  }

  for (const item of items) saveItem(item);
  return {
    saveItem,
    findByExternalId: findByKey,
    findSameItem: (identity) =>
      listIdentityKeys(identity).map(findByKey).find(isNotNil) ?? findByContent(identity),
    createAssetId({ contentHash }) {
      const baseId = IMPORT_ID_PREFIX + contentHash.slice(0, ID_HASH_LENGTH);
      let copyNumber = assetIdsByHash.get(contentHash)?.length ?? 0;
      let assetId = baseId;
      while (itemsByAssetId.has(assetId)) {
        copyNumber += 1;
        assetId = `${baseId}-${copyNumber}`;
      }
      return assetId;
    },
  };
}
