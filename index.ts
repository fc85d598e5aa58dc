import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createBilling } from "./device/billing";
import { createClock } from "./device/clock";
import { createExportPicker } from "./device/exportPicker";
import { createFileStorage } from "./device/fileStorage";
import { createHaptics } from "./device/haptics";
import { createHasher } from "./device/hasher";
import { clearImageCacheInBackground } from "./device/imageCache";
import { createImageEncoder } from "./device/imageEncoder";
import { createInference } from "./device/inference";
import { createKeepBackend } from "./device/keepBackend";
import { createNetwork } from "./device/network";
import { createPhotoLibrary } from "./device/photoLibrary";
import { createPixelDecoder } from "./device/pixelDecoder";
import { createReminder } from "./device/reminder";
import { createSecureStorage } from "./device/secureStorage";
import { createSharing } from "./device/sharing";
import { openSqlConnection } from "./device/sqlConnection";
import { createSystem } from "./device/system";
import { createWidget } from "./device/widget";
import { App } from "./src/App";
import type { Ports } from "./src/ports";

const ports: Ports = {
  openSqlConnection,
  backend: createKeepBackend(),
  billing: createBilling(),
  clock: createClock(),
  exportPicker: createExportPicker(),
  fileStorage: createFileStorage(),
  haptics: createHaptics(),
  hasher: createHasher(),
  imageEncoder: createImageEncoder(),
  inference: createInference(),
  network: createNetwork(),
  photoLibrary: createPhotoLibrary(),
  pixelDecoder: createPixelDecoder(),
  reminder: createReminder(),
  secureStorage: createSecureStorage(),
  sharing: createSharing(),
  system: createSystem(),
  widget: createWidget(),
};

clearImageCacheInBackground(ports.system);

registerRootComponent(() => createElement(App, { ports }));
