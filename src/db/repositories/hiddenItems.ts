import type { SqlConnection } from "../../ports/sqlConnection";
import type { MonthDay } from "../../time/calendarDate";

export interface HiddenItem {
  assetId: string;
  /** The id of the asset that the user hid. Its burst frames and duplicates share this value. */
  groupId: string;
  hiddenAt: number;
}

export interface HiddenGroup {
  groupId: string;
  assetIds: readonly string[];
  hidesBurst: boolean;
  hiddenAt: number;
}

const SELECT_HIDDEN_ITEMS =
  "SELECT asset_id AS assetId, group_id AS groupId, hidden_at AS hiddenAt FROM hidden_items";

export async function insertHiddenGroup(
  connection: SqlConnection,
  group: HiddenGroup,
): Promise<void> {
  await connection.runStatement(
    `INSERT OR IGNORE INTO hidden_items (asset_id, group_id, hides_burst, hidden_at, signature)
     SELECT ids.value, ?, ?, ?, (SELECT signature FROM viewable_assets WHERE id = ids.value)
     FROM json_each(?) AS ids`,
    [group.groupId, Number(group.hidesBurst), group.hiddenAt, JSON.stringify(group.assetIds)],
  );
}

/** Returns the ids of the assets that were in the group. */
export async function deleteHiddenGroup(
  connection: SqlConnection,
  groupId: string,
): Promise<string[]> {
  const rows = await connection.queryRows<{ asset_id: string }>(
    "DELETE FROM hidden_items WHERE group_id = ? RETURNING asset_id",
    [groupId],
  );
  return rows.map((row) => row.asset_id);
}

/** Orders the most recently hidden group first, and in a group the asset that the user hid. */
export function listHiddenItems(connection: SqlConnection): Promise<HiddenItem[]> {
  return connection.queryRows<HiddenItem>(
    `${SELECT_HIDDEN_ITEMS}
     ORDER BY hidden_at DESC, asset_id = group_id DESC, asset_id`,
  );
}

export function listHiddenItemsOnDays(
  connection: SqlConnection,
  monthDays: readonly MonthDay[],
): Promise<HiddenItem[]> {
  return connection.queryRows<HiddenItem>(
    `${SELECT_HIDDEN_ITEMS} WHERE asset_id IN (
       SELECT id FROM viewable_assets WHERE month_day IN (SELECT value FROM json_each(?))
     )`,
    [JSON.stringify(monthDays)],
  );
}

export function listHiddenSignatures(
  connection: SqlConnection,
): Promise<{ groupId: string; hiddenAt: number; signature: string }[]> {
  return connection.queryRows(
    `SELECT group_id AS groupId, hidden_at AS hiddenAt, signature FROM hidden_items
     WHERE signature IS NOT NULL`,
  );
}
