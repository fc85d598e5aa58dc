import { keyBy, uniqBy } from "es-toolkit";

import {
  deleteHiddenGroup,
  insertHiddenGroup,
  listHiddenItems,
} from "../db/repositories/hiddenItems";
import { deleteMarkedMemory, insertMarkedMemory } from "../db/repositories/markedMemories";
import { listAssetsById } from "../db/repositories/viewableAssets";
import type { ServiceContext } from "../services/serviceContext";
import type { Asset } from "./asset";
import type { Memory } from "./rules/selectMemories";

export const UNDO_WINDOW_MS = 5000;

export interface HiddenMemory {
  groupId: string;
  asset: Asset;
}

/** The user's decisions about single photos. */
export interface CurationService {
  /** Also hides the memory's collapsed assets. The group id is `memory.asset.id`. */
  hideMemory(memory: Memory): Promise<void>;
  unhideMemory(groupId: string): Promise<void>;
  listHiddenMemories(): Promise<HiddenMemory[]>;
  /** A marked asset is exempt from the burst and clutter rules. */
  setMarkedAsMemory(assetId: string, isMarked: boolean): Promise<void>;
}

export function createCurationService({
  ports,
  database,
  store,
  events,
}: ServiceContext): CurationService {
  function emitHiddenChanged(assetIds: readonly string[], isHidden: boolean): void {
    events.emit("memoriesChanged", { monthDays: null });
    events.emit("hiddenChanged", { assetIds, isHidden });
  }

  return {
    async hideMemory({ asset, collapsedAssets }) {
      const assetIds = [asset, ...collapsedAssets].map(({ id }) => id);
      // A frame that is shown only because it is marked does not represent its burst.
      const isExtraFrame = asset.isMarkedAsMemory && collapsedAssets.length === 0;
      await insertHiddenGroup(database, {
        groupId: asset.id,
        assetIds,
        hidesBurst: store.getState().settings.collapseBursts && !isExtraFrame,
        hiddenAt: ports.clock.getNow(),
      });
      emitHiddenChanged(assetIds, true);
    },

    async unhideMemory(groupId) {
      emitHiddenChanged(await deleteHiddenGroup(database, groupId), false);
    },

    async listHiddenMemories() {
      const items = await listHiddenItems(database);
      const assets = await listAssetsById(
        database,
        items.map((item) => item.assetId),
      );
      const assetsById = keyBy(assets, (asset) => asset.id);
      const viewableItems = items.filter((item) => item.assetId in assetsById);
      return uniqBy(viewableItems, (item) => item.groupId).map((item) => ({
        groupId: item.groupId,
        asset: assetsById[item.assetId],
      }));
    },

    async setMarkedAsMemory(assetId, isMarked) {
      if (isMarked) await insertMarkedMemory(database, assetId);
      else await deleteMarkedMemory(database, assetId);
      events.emit("memoriesChanged", { monthDays: null });
    },
  };
}
