// Imported by the browser: keep this file free of Node APIs.

/** The page that shows the app at phone size beside the control panel. */
export const PANEL_PATH = "/panel";

export const HOST_PATHS = {
  config: "/host/config",
  photos: "/host/photos",
  jpeg: "/host/jpeg",
  inactiveTab: "/host/inactive-tab",
  reset: "/host/reset",
} as const;

export interface HostConfig {
  photoDirectory: string;
  keepServerUrl: string;
  /** True if the Keep server's data survives a restart. */
  isKeepPersistent: boolean;
}
