import { openSqlConnection } from "../../device/sqlConnection";
import { createDatabase } from "../../src/db/database";
import { migrateDatabase } from "../../src/db/migrate";
import { clearCurrentAccount } from "../../src/db/repositories/keepAccounts";
import type { SqlConnection } from "../../src/ports/sqlConnection";
import type { HostConfig } from "../host/hostApi";

const SERVER_ID_KEY = "perennial.keepServerId";

/**
 * Opens the app's database, and signs out of Keep if the server has changed since the last launch.
 * A restarted in-memory server has no record of the account, so signing in again would fail.
 */
export async function openSqlConnectionForServer(config: HostConfig): Promise<SqlConnection> {
  const connection = await openSqlConnection();
  // An in-memory server listens on a new port each time it starts.
  const serverId = config.isKeepPersistent ? "postgres" : config.keepServerUrl;
  const previousServerId = localStorage.getItem(SERVER_ID_KEY) ?? serverId;
  if (serverId !== previousServerId) {
    await migrateDatabase(createDatabase(connection));
    await clearCurrentAccount(connection);
  }
  localStorage.setItem(SERVER_ID_KEY, serverId);
  return connection;
}
