import { HOST_PATHS } from "../host/hostApi";

const LOCK_NAME = "perennial.app";

/** Only one tab can open the database, so a new tab makes the previous one leave the app. */
export function acquireTabLock(): Promise<void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.postMessage("release");
  channel.addEventListener("message", () => window.location.replace(HOST_PATHS.inactiveTab));
  return new Promise((resolve) => {
    // The inner promise never settles, which holds the lock until the page unloads.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve()));
  });
}
