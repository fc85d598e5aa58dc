import Sqlite from "better-sqlite3";

import type { SqlConnection, SqlValue } from "../../src/ports/sqlConnection";

export interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

export function openNodeSqlConnection(databasePath: string = ":memory:"): NodeSqlConnection {
  const sqlite = new Sqlite(databasePath);
  return {
    executeScript: async (sql) => void sqlite.exec(sql),
    runStatement: async (sql, parameters = []) => void sqlite.prepare(sql).run(parameters),
    queryRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      sqlite.prepare(sql).all(parameters) as Row[],
    close: () => void sqlite.close(),
  };
}
