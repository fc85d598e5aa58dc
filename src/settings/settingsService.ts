import { isEqual } from "es-toolkit";

import { saveSettings } from "../db/repositories/settings";
import type { Mute } from "../memories/rules/mutes";
import type { ServiceContext } from "../services/serviceContext";
import { createSerialQueue } from "../utils/serialQueue";
import type { Settings } from "./settings";
import { DEFAULT_FILTER_SETTINGS } from "./settings";
import { mergeSettings } from "./settingsSlice";

export interface SettingsService {
  /** Persists first, so the store never shows a value that failed to save. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  setMuted(mute: Mute, isMuted: boolean): Promise<void>;
}

export function createSettingsService({
  database,
  store,
  events,
}: ServiceContext): SettingsService {
  // Each change reads the list that the previous change stored.
  const enqueueMuteChange = createSerialQueue();

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await database.runTransaction((connection) => saveSettings(connection, changes));
    store.dispatch(mergeSettings(changes));
    if (Object.keys(changes).some((key) => key in DEFAULT_FILTER_SETTINGS)) {
      events.emit("memoriesChanged", { monthDays: null });
    }
  }

  return {
    updateSettings,
    setMuted: (mute, isMuted) =>
      enqueueMuteChange(() => {
        const otherMutes = store.getState().settings.mutes.filter((other) => !isEqual(other, mute));
        return updateSettings({ mutes: isMuted ? [...otherMutes, mute] : otherMutes });
      }),
  };
}
