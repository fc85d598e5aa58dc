import type { Database } from "../db/database";
import type { Ports } from "../ports";
import type { AppEvents } from "../state/events";
import type { AppStore } from "../state/store";

/** What every service is built from. */
export interface ServiceContext {
  ports: Ports;
  database: Database;
  store: AppStore;
  events: AppEvents;
}
