import { groupBy } from "es-toolkit";

import {
  insertHiddenGroup,
  listHiddenItems,
  listHiddenItemsOnDays,
} from "../db/repositories/hiddenItems";
import type { HiddenItem } from "../db/repositories/hiddenItems";
import { listAssetsById, listAssetsOnDays } from "../db/repositories/viewableAssets";
import type { SqlConnection } from "../ports/sqlConnection";
import type { ServiceContext } from "../services/serviceContext";
import type { FilterSettings } from "../settings/settings";
import type { MonthDay } from "../time/calendarDate";
import { getMonthDay, getYear } from "../time/calendarDate";
import { getCaptureDate } from "../time/captureTime";
import { selectMemories } from "./rules/selectMemories";

/** Returns the ids of the added assets. `items` are the members of one group. */
async function extendHiddenGroup(
  connection: SqlConnection,
  items: readonly HiddenItem[],
  filter: FilterSettings,
): Promise<string[]> {
  const memberIds = items.map((item) => item.assetId);
  const [member] = await listAssetsById(connection, memberIds);
  if (member === undefined) return [];
  const date = getCaptureDate(member);
  const years = { firstYear: getYear(date), lastYear: getYear(date) };
  const assets = await listAssetsOnDays(connection, [getMonthDay(date)], years);
  // Without the other hidden groups, every "hidden" exclusion is caused by this one.
  const candidates = assets.filter((asset) => !asset.isHidden || memberIds.includes(asset.id));
  const assetIds = selectMemories(candidates, filter)
    .exclusions.filter(({ asset, reason }) => reason === "hidden" && !asset.isHidden)
    .map(({ asset }) => asset.id);
  const { groupId, hiddenAt } = items[0];
  await insertHiddenGroup(connection, {
    groupId,
    assetIds,
    hidesBurst: member.hidesBurst,
    hiddenAt,
  });
  return assetIds;
}

/**
 * Adds to each hidden group the duplicates and burst frames that were found after it was hidden,
 * so that they stay hidden when the hidden photo is deleted. Null `monthDays` means every day.
 */
export async function extendHiddenGroups(
  { database, store, events }: ServiceContext,
  monthDays: readonly MonthDay[] | null,
): Promise<void> {
  // The transaction excludes a concurrent Unhide, which an insert would otherwise revert.
  const assetIds = await database.runTransaction(async (connection) => {
    const items = await (monthDays === null
      ? listHiddenItems(connection)
      : listHiddenItemsOnDays(connection, monthDays));
    const addedIds: string[] = [];
    for (const group of Object.values(groupBy(items, (item) => item.groupId))) {
      addedIds.push(...(await extendHiddenGroup(connection, group, store.getState().settings)));
    }
    return addedIds;
  });
  if (assetIds.length > 0) events.emit("hiddenChanged", { assetIds, isHidden: true });
}
