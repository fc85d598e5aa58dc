import type { Unsubscribe } from "./subscription";

export interface VersionInfo {
  appVersion: string;
  osName: string;
  osVersion: string;
}

export interface System {
  getVersionInfo(): VersionInfo;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Reports each transition between the foreground and the background. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
