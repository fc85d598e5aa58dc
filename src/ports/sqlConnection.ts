export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}
