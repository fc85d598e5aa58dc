import { getCopyCaptureTime } from "../../keep/copies/copyMetadata";
import type {
  CopyEvent,
  CopyKey,
  CopyState,
  FailureReason,
  KeptCopy,
} from "../../keep/copies/keptCopy";
import { reduceCopy } from "../../keep/copies/keptCopy";
import type { SqlConnection, SqlValue } from "../../ports/sqlConnection";
import { getMonthDay, getYear } from "../../time/calendarDate";
import { getCaptureDate } from "../../time/captureTime";

interface CopyRow {
  user_id: string;
  asset_id: string;
  state: CopyState;
  attempt_count: number;
  next_attempt_at: number;
  failure_reason: FailureReason | null;
  may_be_on_server: number;
  is_retained: number;
  is_exported: number;
  // The next two are null if and only if metadata_json is.
  sha256: string;
  byte_count: number;
  source_library_id: string | null;
  metadata_json: string | null;
}

const VALUE_COLUMNS: readonly string[] = [
  "state",
  "attempt_count",
  "next_attempt_at",
  "failure_reason",
  "may_be_on_server",
  "is_retained",
  "is_exported",
  "sha256",
  "byte_count",
  "source_library_id",
  "metadata_json",
  "taken_at",
  "utc_offset_minutes",
  "month_day",
  "year",
];
const ROW_PLACEHOLDERS = `(?,?,${VALUE_COLUMNS.map(() => "?").join(",")})`;

function toColumnValues(copy: KeptCopy): SqlValue[] {
  const { image } = copy;
  const captureTime = image && getCopyCaptureTime(image.metadata);
  const captureDate = captureTime && getCaptureDate(captureTime);
  return [
    copy.userId,
    copy.assetId,
    copy.state,
    copy.attemptCount,
    copy.nextAttemptAt,
    copy.failureReason,
    Number(copy.mayBeOnServer),
    Number(copy.isRetained),
    Number(copy.isExported),
    image?.sha256 ?? null,
    image?.byteCount ?? null,
    image?.sourceLibraryId ?? null,
    image === null ? null : JSON.stringify(image.metadata),
    captureTime?.takenAt ?? null,
    captureTime?.utcOffsetMinutes ?? null,
    captureDate === null ? null : getMonthDay(captureDate),
    captureDate === null ? null : getYear(captureDate),
  ];
}

function toKeptCopy(row: CopyRow): KeptCopy {
  return {
    userId: row.user_id,
    assetId: row.asset_id,
    state: row.state,
    attemptCount: row.attempt_count,
    nextAttemptAt: row.next_attempt_at,
    failureReason: row.failure_reason,
    mayBeOnServer: row.may_be_on_server === 1,
    isRetained: row.is_retained === 1,
    isExported: row.is_exported === 1,
    image:
      row.metadata_json === null
        ? null
        : {
            sha256: row.sha256,
            byteCount: row.byte_count,
            sourceLibraryId: row.source_library_id,
            metadata: JSON.parse(row.metadata_json),
          },
  };
}

/** `clauses` is the SQL that follows `WHERE user_id = ? AND`. */
export async function queryCopies(
  connection: SqlConnection,
  userId: string,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<KeptCopy[]> {
  const rows = await connection.queryRows<CopyRow>(
    `SELECT * FROM kept_copies WHERE user_id = ? AND ${clauses}`,
    [userId, ...parameters],
  );
  return rows.map(toKeptCopy);
}

export async function findCopy(
  connection: SqlConnection,
  { userId, assetId }: CopyKey,
): Promise<KeptCopy | null> {
  const [copy] = await queryCopies(connection, userId, "asset_id = ?", [assetId]);
  return copy ?? null;
}

/** Returns the copy for each of `assetIds` that has one. */
export async function findCopies(
  connection: SqlConnection,
  userId: string,
  assetIds: readonly string[],
): Promise<Map<string, KeptCopy>> {
  const copies = await queryCopies(
    connection,
    userId,
    "asset_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(assetIds)],
  );
  return new Map(copies.map((copy) => [copy.assetId, copy]));
}

/** Inserts or updates atomically. SQLite's parameter limit allows about 1,900 `copies`. */
export async function saveCopies(
  connection: SqlConnection,
  copies: readonly KeptCopy[],
): Promise<void> {
  if (copies.length === 0) return;
  await connection.runStatement(
    `INSERT INTO kept_copies (user_id, asset_id, ${VALUE_COLUMNS.join(",")})
     VALUES ${copies.map(() => ROW_PLACEHOLDERS).join(",")}
     ON CONFLICT (user_id, asset_id) DO UPDATE
     SET ${VALUE_COLUMNS.map((column) => `${column} = excluded.${column}`).join(",")}`,
    copies.flatMap(toColumnValues),
  );
}

/** Runs the state machine on a stored row. The caller must hold the copy lock. */
export async function applyCopyEvent(
  connection: SqlConnection,
  key: CopyKey,
  event: CopyEvent,
): Promise<KeptCopy> {
  const copy = await findCopy(connection, key);
  if (copy === null) throw new Error(`No kept_copies row for event "${event.type}"`);
  const nextCopy = reduceCopy(copy, event);
  await saveCopies(connection, [nextCopy]);
  return nextCopy;
}

export async function deleteCopyRow(connection: SqlConnection, key: CopyKey): Promise<void> {
  await connection.runStatement("DELETE FROM kept_copies WHERE user_id = ? AND asset_id = ?", [
    key.userId,
    key.assetId,
  ]);
}

export async function listStoredAssetIds(
  connection: SqlConnection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.queryRows<{ asset_id: string }>(
    "SELECT asset_id FROM kept_copies WHERE user_id = ? AND state = 'stored'",
    [userId],
  );
  return rows.map((row) => row.asset_id);
}

/** Lists the copies whose image is on the server or retained, the retained ones first. */
export function listViewableCopies(connection: SqlConnection, userId: string): Promise<KeptCopy[]> {
  return queryCopies(
    connection,
    userId,
    "(state = 'stored' OR is_retained = 1) ORDER BY is_retained DESC, taken_at",
  );
}

/** Lists the library and imported assets that share an id or a capture second with a copy. */
export async function listCandidateOriginalIds(
  connection: SqlConnection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.queryRows<{ id: string }>(
    `SELECT id FROM assets
     WHERE id IN (SELECT asset_id FROM kept_copies WHERE user_id = ?)
       OR taken_at / 1000 IN (SELECT taken_at / 1000 FROM kept_copies WHERE user_id = ?)`,
    [userId, userId],
  );
  return rows.map((row) => row.id);
}
