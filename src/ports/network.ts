import type { Unsubscribe } from "./subscription";

/** Connectivity is a hint: "connected" does not prove that the backend is reachable. */
export interface Network {
  isConnected(): Promise<boolean>;
  subscribeToChanges(listener: (isConnected: boolean) => void): Unsubscribe;
}
