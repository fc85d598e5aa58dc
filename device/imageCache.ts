import { Image } from "expo-image";

import type { System } from "../src/ports/system";

/**
 * `Image.loadAsync` always writes to expo-image's disk cache, which has no size limit on iOS.
 * Without this, a scan would leave a copy of every scored photo there.
 */
export function clearImageCacheInBackground(system: System): void {
  system.subscribeToForeground((isForeground) => {
    if (!isForeground) void Image.clearDiskCache();
  });
}
