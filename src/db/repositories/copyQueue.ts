// Hiding writes nothing to kept_copies. These queries read hidden_items instead, so a kill
// between the two tables cannot leave them inconsistent.
import type { FailureReason, KeptCopy } from "../../keep/copies/keptCopy";
import { MAX_RETRY_DELAY_MS } from "../../keep/copies/keptCopy";
import type { SqlConnection } from "../../ports/sqlConnection";
import { queryCopies } from "./keptCopies";

const IS_HIDDEN = "asset_id IN (SELECT asset_id FROM hidden_items)";

export interface CopySummary {
  storedCount: number;
  storedByteCount: number;
  /** Queued or uploading. */
  pendingCount: number;
  /** The pending copies that the server may hold already. */
  unconfirmedCount: number;
  unconfirmedByteCount: number;
  /** The pending copies that are waiting for a retry. */
  delayedCount: number;
  /** The earliest `nextAttemptAt` of a queued copy, or null if none is queued. */
  nextAttemptAt: number | null;
  failedCount: number;
  /** The reason of one failed copy. */
  failureReason: FailureReason | null;
}

export interface PendingDeletion {
  assetId: string;
  hiddenAt: number;
}

/** Leaves existing rows unchanged. */
export async function insertQueuedCopies(
  connection: SqlConnection,
  userId: string,
  assetIds: readonly string[],
): Promise<void> {
  await connection.runStatement(
    `INSERT OR IGNORE INTO kept_copies (user_id, asset_id, state)
     SELECT ?, value, 'queued' FROM json_each(?)`,
    [userId, JSON.stringify(assetIds)],
  );
}

/** Orders by insertion. A time beyond the longest delay means that the clock was set back. */
export function listDueCopies(
  connection: SqlConnection,
  userId: string,
  now: number,
  limit: number,
): Promise<KeptCopy[]> {
  return queryCopies(
    connection,
    userId,
    `state = 'queued' AND NOT ${IS_HIDDEN} AND (next_attempt_at <= ? OR next_attempt_at > ?)
     ORDER BY rowid LIMIT ?`,
    [now, now + MAX_RETRY_DELAY_MS, limit],
  );
}

export function listCopiesInState(
  connection: SqlConnection,
  userId: string,
  state: "uploading" | "failed",
): Promise<KeptCopy[]> {
  return queryCopies(connection, userId, "state = ?", [state]);
}

/** Lists the hidden copies that the server may still hold. */
export function listPendingDeletions(
  connection: SqlConnection,
  userId: string,
): Promise<PendingDeletion[]> {
  // CROSS JOIN makes the small table the outer loop.
  return connection.queryRows<PendingDeletion>(
    `SELECT asset_id AS assetId, hidden_at AS hiddenAt
     FROM hidden_items CROSS JOIN kept_copies USING (asset_id)
     WHERE user_id = ? AND may_be_on_server = 1`,
    [userId],
  );
}

/** Returns null if the asset is not hidden. */
export async function findHiddenTime(
  connection: SqlConnection,
  assetId: string,
): Promise<number | null> {
  const [row] = await connection.queryRows<{ hidden_at: number }>(
    "SELECT hidden_at FROM hidden_items WHERE asset_id = ?",
    [assetId],
  );
  return row?.hidden_at ?? null;
}

export async function loadCopySummary(
  connection: SqlConnection,
  userId: string,
): Promise<CopySummary> {
  const [summary] = await connection.queryRows<CopySummary>(
    `SELECT * FROM (
       SELECT count(*) AS storedCount, total(byte_count) AS storedByteCount
       FROM kept_copies WHERE user_id = ? AND state = 'stored'
     ), (
       SELECT count(*) FILTER (WHERE state <> 'failed') AS pendingCount,
         count(*) FILTER (WHERE state <> 'failed' AND may_be_on_server) AS unconfirmedCount,
         total(byte_count) FILTER (WHERE state <> 'failed' AND may_be_on_server)
           AS unconfirmedByteCount,
         count(*) FILTER (WHERE state = 'queued' AND next_attempt_at > 0) AS delayedCount,
         min(next_attempt_at) FILTER (WHERE state = 'queued') AS nextAttemptAt,
         count(*) FILTER (WHERE state = 'failed') AS failedCount,
         min(failure_reason) FILTER (WHERE state = 'failed') AS failureReason
       FROM kept_copies
       WHERE user_id = ? AND state IN ('queued', 'uploading', 'failed') AND NOT ${IS_HIDDEN}
     )`,
    [userId, userId],
  );
  return summary;
}

export async function clearRetryDelays(connection: SqlConnection, userId: string): Promise<void> {
  await connection.runStatement(
    "UPDATE kept_copies SET next_attempt_at = 0 WHERE user_id = ? AND state = 'queued'",
    [userId],
  );
}
