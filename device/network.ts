import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { Network } from "../src/ports/network";

export function createNetwork(): Network {
  return {
    isConnected: async () => (await getNetworkStateAsync()).isConnected ?? false,

    subscribeToChanges(listener) {
      let wasConnected: boolean | null = null;
      // Android also emits an event for every change of signal strength.
      const subscription = addNetworkStateListener(({ isConnected = false }) => {
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
      return () => subscription.remove();
    },
  };
}
