import type { SqlConnection } from "../../ports/sqlConnection";

/** The checkpoint of the full library listing. */
export interface ListingState {
  passNumber: number;
  /** The library revision when the current pass began. Null if no pass is in progress. */
  passRevision: string | null;
  cursor: string | null;
  listedCount: number;
  /** The `passRevision` of the last finished pass. Null until the first pass finishes. */
  completedRevision: string | null;
}

export async function loadListingState(connection: SqlConnection): Promise<ListingState> {
  const [state] = await connection.queryRows<ListingState>(
    `SELECT pass_number AS passNumber, pass_revision AS passRevision, cursor,
       listed_count AS listedCount, completed_revision AS completedRevision
     FROM listing_state`,
  );
  return state;
}

export async function saveListingState(
  connection: SqlConnection,
  state: ListingState,
): Promise<void> {
  await connection.runStatement(
    `UPDATE listing_state
     SET pass_number = ?, pass_revision = ?, cursor = ?, listed_count = ?, completed_revision = ?`,
    [
      state.passNumber,
      state.passRevision,
      state.cursor,
      state.listedCount,
      state.completedRevision,
    ],
  );
}
