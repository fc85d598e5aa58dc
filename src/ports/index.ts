import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { ExportPicker } from "./exportPicker";
import type { FileStorage } from "./fileStorage";
import type { Haptics } from "./haptics";
import type { Hasher } from "./hasher";
import type { ImageEncoder } from "./imageEncoder";
import type { Inference } from "./inference";
import type { KeepBackend } from "./keepBackend";
import type { Network } from "./network";
import type { PhotoLibrary } from "./photoLibrary";
import type { PixelDecoder } from "./pixelDecoder";
import type { Reminder } from "./reminder";
import type { SecureStorage } from "./secureStorage";
import type { Sharing } from "./sharing";
import type { SqlConnection } from "./sqlConnection";
import type { System } from "./system";
import type { Widget } from "./widget";

/** Everything that an entry point passes to the app. */
export interface Ports {
  openSqlConnection: () => Promise<SqlConnection>;
  backend: KeepBackend;
  billing: Billing;
  clock: Clock;
  exportPicker: ExportPicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  hasher: Hasher;
  imageEncoder: ImageEncoder;
  inference: Inference;
  network: Network;
  photoLibrary: PhotoLibrary;
  pixelDecoder: PixelDecoder;
  reminder: Reminder;
  secureStorage: SecureStorage;
  sharing: Sharing;
  system: System;
  /** Null on a platform that has no widget. */
  widget: Widget | null;
}
