import { randomBytes } from "node:crypto";

import { Client } from "pg";

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/postgres";

export interface TemporaryDatabase {
  url: string;
  /** Runs one statement on a new connection and returns its rows. */
  query(text: string, values?: unknown[]): Promise<any[]>;
  drop(): Promise<void>;
}

async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
  await client.connect().catch((cause) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}. Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL, whose role needs CREATEDB. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `perennial_test_${randomBytes(8).toString("hex")}`;
  await runQuery(ADMIN_DATABASE_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = `/${name}`;

  return {
    url: url.href,
    query: (text, values) => runQuery(url.href, text, values),
    async drop() {
      await runQuery(ADMIN_DATABASE_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
