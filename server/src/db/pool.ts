import { Socket } from "node:net";

import { noop } from "es-toolkit";
import type { FastifyBaseLogger } from "fastify";
import { Pool, TypeOverrides, types } from "pg";

export const CONNECTION_TIMEOUT_MS = 10_000;
const POOL_SIZE = 10;
const POOL_IDLE_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 15_000;
/** Above the two timeouts before it, so it fires only if the database stops responding. */
const SOCKET_IDLE_TIMEOUT_MS = 20_000;

/** Unlike pg's `query_timeout`, destroying the socket cannot return an open transaction to the pool. */
function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_IDLE_TIMEOUT_MS, () => {
    socket.destroy(new Error(`The database sent no data for ${SOCKET_IDLE_TIMEOUT_MS} ms.`));
  });
}

export function createPool(databaseUrl: string, logger: FastifyBaseLogger): Pool {
  const typeParsers = new TypeOverrides();
  // Every bigint in the schema is below 2^53.
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: POOL_IDLE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // An acknowledged copy must survive a database crash, whatever the cluster's default is.
    options: "-c synchronous_commit=on",
    stream: createSocket,
    types: typeParsers,
  });
  // An "error" event without a listener would end the process. The pool replaces failed connections.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "database connection lost"));
  });
  pool.on("error", noop);
  return pool;
}
