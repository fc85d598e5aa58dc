import type { System } from "../../src/ports/system";
import { createListeners } from "./listeners";

export interface SwitchableSystem extends System {
  isForeground(): boolean;
  setForeground(isForeground: boolean): void;
  getOpenSettingsCount(): number;
}

export function createSwitchableSystem(): SwitchableSystem {
  const listeners = createListeners<boolean>();
  let isForeground = true;
  let openSettingsCount = 0;
  return {
    getVersionInfo: () => ({ appVersion: "1.0.0", osName: "ios", osVersion: "26.0" }),
    subscribeToForeground: listeners.subscribe,
    isForeground: () => isForeground,
    getOpenSettingsCount: () => openSettingsCount,
    async openSettings() {
      openSettingsCount += 1;
    },
    setForeground(nextValue) {
      if (nextValue === isForeground) return;
      isForeground = nextValue;
      listeners.emitChange(isForeground);
    },
  };
}
