import { groupBy } from "es-toolkit";

import { findHiddenTime } from "../../db/repositories/copyQueue";
import { insertHiddenGroup, listHiddenItems } from "../../db/repositories/hiddenItems";
import { listAssetsById, listAssetsOnDays } from "../../db/repositories/viewableAssets";
import { selectMemories } from "../../memories/rules/selectMemories";
import type { SqlConnection } from "../../ports/sqlConnection";
import type { FilterSettings } from "../../settings/settings";
import { getMonthDay, getYear } from "../../time/calendarDate";
import { getCaptureDate } from "../../time/captureTime";
import type { KeepContext } from "../keepContext";

async function extendHiddenGroup(
  connection: SqlConnection,
  groupId: string,
  memberIds: readonly string[],
  filter: FilterSettings,
): Promise<void> {
  const [member] = await listAssetsById(connection, memberIds);
  const hiddenAt = await findHiddenTime(connection, memberIds[0]);
  if (member === undefined || hiddenAt === null) return;
  const date = getCaptureDate(member);
  const years = { firstYear: getYear(date), lastYear: getYear(date) };
  const assets = await listAssetsOnDays(connection, [getMonthDay(date)], years);
  // Without the other hidden groups, every "hidden" exclusion is caused by this one.
  const candidates = assets.filter((asset) => !asset.isHidden || memberIds.includes(asset.id));
  const assetIds = selectMemories(candidates, filter)
    .exclusions.filter(({ asset, reason }) => reason === "hidden" && asset.hasStoredCopy)
    .map(({ asset }) => asset.id);
  await insertHiddenGroup(connection, {
    groupId,
    assetIds,
    hidesBurst: member.hidesBurst,
    hiddenAt,
  });
}

/**
 * Adds to each hidden group the restored copies that the rules hide as its duplicates or burst
 * frames, so that they are deleted from the server too.
 */
export async function extendHiddenGroups({ database, store }: KeepContext): Promise<void> {
  const groups = groupBy(await listHiddenItems(database), (item) => item.groupId);
  for (const [groupId, items] of Object.entries(groups)) {
    const memberIds = items.map((item) => item.assetId);
    // The transaction excludes a concurrent Unhide, which the insert would otherwise revert.
    await database.runTransaction((connection) =>
      extendHiddenGroup(connection, groupId, memberIds, store.getState().settings),
    );
  }
}
