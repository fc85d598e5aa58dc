import { saveSettings } from "../db/repositories/settings";
import type { ServiceContext } from "../services/serviceContext";
import type { Settings } from "./settings";
import { DEFAULT_FILTER_SETTINGS } from "./settings";
import { mergeSettings } from "./settingsSlice";

export interface SettingsService {
  /** Persists first, so the store never shows a value that failed to save. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsService({
  database,
  store,
  events,
}: ServiceContext): SettingsService {
  return {
    async updateSettings(changes) {
      await database.runTransaction((connection) => saveSettings(connection, changes));
      store.dispatch(mergeSettings(changes));
      if (Object.keys(changes).some((key) => key in DEFAULT_FILTER_SETTINGS)) {
        events.emit("memoriesChanged", { monthDays: null });
      }
    },
  };
}
