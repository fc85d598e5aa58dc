import type { Network } from "../../src/ports/network";
import { createListeners } from "./listeners";

export interface SwitchableNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createSwitchableNetwork(isInitiallyConnected: boolean = true): SwitchableNetwork {
  const listeners = createListeners<boolean>();
  let isConnected = isInitiallyConnected;
  return {
    isConnected: async () => isConnected,
    subscribeToChanges: listeners.subscribe,
    setConnected(nextValue) {
      if (nextValue === isConnected) return;
      isConnected = nextValue;
      listeners.emitChange(isConnected);
    },
  };
}
