// Imported by the Playwright fixtures: use browser APIs only inside functions.
import type { PhotoAccess } from "../../src/ports/photoLibrary";
import type { Unsubscribe } from "../../src/ports/subscription";
import { createListeners } from "../standIns/listeners";
import type { AccessResponse, DeletionResponse } from "../standIns/memoryPhotoLibrary";

export const PHONE_SETTINGS_KEY = "perennial.phone";

/** "stalled" blocks every listing until the fault is cleared; "stalled-backfill" only the full one. */
export type LibraryFault = "none" | "stalled-backfill" | "stalled" | "failing";

export interface PhoneSettings {
  access: PhotoAccess;
  /** The user's answer to the permission prompt. */
  accessResponse: AccessResponse;
  /** The user's answer to the system's delete confirmation. */
  deletionResponse: DeletionResponse;
  /** The library ids that limited access exposes. */
  selectedIds: string[];
  offloadedIds: string[];
  libraryFault: LibraryFault;
  isConnected: boolean;
  /** The phone's time minus the real time. */
  clockOffsetMs: number;
  timeZone: string;
  uses24HourClock: boolean;
  /** Takes effect at the next launch. */
  fontScale: number;
}

export interface PhoneSettingsStore {
  getSettings(): PhoneSettings;
  updateSettings(changes: Partial<PhoneSettings>): void;
  subscribe(listener: (changes: Partial<PhoneSettings>) => void): Unsubscribe;
}

/** The settings are kept in `localStorage`, so they survive a reload. */
export function loadPhoneSettings(): PhoneSettingsStore {
  const defaults: PhoneSettings = {
    access: "undetermined",
    accessResponse: "full",
    deletionResponse: "deleted",
    selectedIds: [],
    offloadedIds: [],
    libraryFault: "none",
    isConnected: true,
    clockOffsetMs: 0,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: true,
    fontScale: 1,
  };
  const listeners = createListeners<Partial<PhoneSettings>>();
  const overrides = JSON.parse(localStorage.getItem(PHONE_SETTINGS_KEY) ?? "{}");

  return {
    subscribe: listeners.subscribe,
    getSettings: () => ({ ...defaults, ...overrides }),
    updateSettings(changes) {
      Object.assign(overrides, changes);
      localStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(overrides));
      listeners.emitChange(changes);
    },
  };
}
