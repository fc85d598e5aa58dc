import type { Entitlement } from "../../../api/entitlement";
import type { SqlConnection } from "../../ports/sqlConnection";
import type { Database } from "../database";

export interface CheckedEntitlement extends Entitlement {
  checkedAt: number;
}

export interface KeepAccount {
  userId: string;
  email: string;
  /** The server's last response. Null until there is one. */
  entitlement: CheckedEntitlement | null;
  /** When all copies were last listed. Null from sign-in until the first listing ends. */
  syncedAt: number | null;
}

export async function loadCurrentAccount(connection: SqlConnection): Promise<KeepAccount | null> {
  const [row] = await connection.queryRows<
    Omit<KeepAccount, "entitlement"> & { entitlement: string }
  >(
    `SELECT user_id AS userId, email, coalesce(entitlement_json, 'null') AS entitlement,
       synced_at AS syncedAt
     FROM keep_accounts WHERE is_current = 1`,
  );
  return row === undefined ? null : { ...row, entitlement: JSON.parse(row.entitlement) };
}

export async function clearCurrentAccount(connection: SqlConnection): Promise<void> {
  await connection.runStatement("UPDATE keep_accounts SET is_current = 0");
}

export function saveCurrentAccount(
  database: Database,
  { userId, email }: Pick<KeepAccount, "userId" | "email">,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    await clearCurrentAccount(connection);
    await connection.runStatement(
      `INSERT INTO keep_accounts (user_id, email, is_current) VALUES (?, ?, 1)
       ON CONFLICT (user_id) DO UPDATE SET email = excluded.email, is_current = 1, synced_at = NULL`,
      [userId, email],
    );
  });
}

export async function saveEntitlement(
  connection: SqlConnection,
  userId: string,
  entitlement: CheckedEntitlement,
): Promise<void> {
  await connection.runStatement("UPDATE keep_accounts SET entitlement_json = ? WHERE user_id = ?", [
    JSON.stringify(entitlement),
    userId,
  ]);
}

export async function saveSyncTime(
  connection: SqlConnection,
  userId: string,
  syncedAt: number,
): Promise<void> {
  await connection.runStatement("UPDATE keep_accounts SET synced_at = ? WHERE user_id = ?", [
    syncedAt,
    userId,
  ]);
}

export function deleteAccountRows(database: Database, userId: string): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.runStatement("DELETE FROM kept_copies WHERE user_id = ?", [userId]);
    await connection.runStatement("DELETE FROM keep_accounts WHERE user_id = ?", [userId]);
  });
}
