import type { SqlConnection } from "../ports/sqlConnection";
import { createSerialQueue } from "../utils/serialQueue";

/** A connection that runs statements and transactions one at a time, in call order. */
export interface Database extends SqlConnection {
  /** `work` must use the connection that it receives; calling the `Database` would deadlock. */
  runTransaction<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const runExclusively = createSerialQueue();

  return {
    executeScript: (sql) => runExclusively(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) =>
      runExclusively(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => runExclusively(() => connection.queryRows(sql, parameters)),
    runTransaction: (work) =>
      runExclusively(async () => {
        await connection.executeScript("BEGIN IMMEDIATE");
        try {
          const result = await work(connection);
          await connection.executeScript("COMMIT");
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as SQLITE_FULL.
          await connection.executeScript("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
