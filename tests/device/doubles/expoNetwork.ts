type NetworkListener = (state: { isConnected: boolean }) => void;

const listeners = new Set<NetworkListener>();
let currentState = { isConnected: true };

/** Like Android's onCapabilitiesChanged, this emits even if `isConnected` has not changed. */
export function emitNetworkState(isConnected: boolean) {
  currentState = { isConnected };
  for (const listener of listeners) listener(currentState);
}

export async function getNetworkStateAsync() {
  return currentState;
}

export function addNetworkStateListener(listener: NetworkListener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
