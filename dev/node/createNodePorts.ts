import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import type { Ports } from "../../src/ports";
import { createNodeExportPicker } from "../import/nodeExportPicker";
import { createDevBackend } from "../keep/devBackend";
import { createPlainSecureStorage } from "../keep/plainSecureStorage";
import { createSwitchableBilling } from "../keep/switchableBilling";
import { readPhotoFile } from "../photoFiles/readPhotoFile";
import type { RecordingReminder } from "../reminder/recordingReminder";
import { createRecordingReminder } from "../reminder/recordingReminder";
import { createNodeInference } from "../scoring/nodeInference";
import { createNodePixelDecoder } from "../scoring/nodePixelDecoder";
import type { RecordingSharing } from "../share/recordingSharing";
import { createRecordingSharing } from "../share/recordingSharing";
import type { ControllableClock } from "../standIns/controllableClock";
import { createControllableClock, DEFAULT_NOW } from "../standIns/controllableClock";
import type { MemoryPhotoLibrary } from "../standIns/memoryPhotoLibrary";
import { createMemoryPhotoLibrary } from "../standIns/memoryPhotoLibrary";
import { createMemoryStorage } from "../standIns/memoryStorage";
import type { PhotoInput } from "../standIns/photoRecord";
import type { SwitchableNetwork } from "../standIns/switchableNetwork";
import { createSwitchableNetwork } from "../standIns/switchableNetwork";
import type { SwitchableSystem } from "../standIns/switchableSystem";
import { createSwitchableSystem } from "../standIns/switchableSystem";
import { createWebCryptoHasher } from "../standIns/webCryptoHasher";
import type { RecordingWidget } from "../widget/recordingWidget";
import { createRecordingWidget } from "../widget/recordingWidget";
import { createNodeFileStorage } from "./fileStorage";
import { createNodeImageEncoder, readFileUri } from "./imageEncoder";
import { openNodeSqlConnection } from "./sqlConnection";

export interface NodePorts extends Ports {
  billing: ReturnType<typeof createSwitchableBilling>;
  clock: ControllableClock;
  network: SwitchableNetwork;
  photoLibrary: MemoryPhotoLibrary;
  reminder: RecordingReminder;
  sharing: RecordingSharing;
  system: SwitchableSystem;
  widget: RecordingWidget;
  /** The temporary directory that holds `documents/` and `cache/`. */
  storageDirectory: string;
  /** Deletes `storageDirectory`. */
  dispose(): void;
}

export interface NodePortOverrides extends Partial<Ports> {
  /** The Keep server's address. Without it, every backend request fails as offline. */
  backendUrl?: string;
}

/**
 * Creates every port for one simulated phone. The default ports use the overridden ones.
 * The database outlives the services, so a second `createServices(ports)` is a relaunch.
 */
export function createNodePorts<Overrides extends NodePortOverrides = Record<never, never>>(
  overrides?: Overrides,
): Omit<NodePorts, keyof Overrides> & Overrides {
  const storageDirectory = mkdtempSync(path.join(tmpdir(), "perennial-"));
  const storage = createMemoryStorage();
  const connection = openNodeSqlConnection();
  const clock = overrides?.clock ?? createControllableClock({ now: DEFAULT_NOW });
  const network = overrides?.network ?? createSwitchableNetwork();
  const fileStorage = overrides?.fileStorage ?? createNodeFileStorage(storageDirectory);
  const backendUrl = overrides?.backendUrl;

  async function readSavedPhoto(jpegUri: string): Promise<PhotoInput> {
    const filePath = path.join(storageDirectory, `${randomUUID()}.jpg`);
    await writeFile(filePath, await readFileUri(jpegUri));
    const content = await readPhotoFile(filePath, clock.getUtcOffsetMinutes);
    const createdAt = content.createdAt ?? clock.getNow();
    return { ...content, createdAt, uri: pathToFileURL(filePath).href };
  }

  const ports: Ports = {
    clock,
    network,
    fileStorage,
    openSqlConnection: async () => connection,
    backend: createDevBackend({
      baseUrl: backendUrl ?? "",
      network: backendUrl === undefined ? createSwitchableNetwork(false) : network,
      fileStorage,
    }),
    billing: createSwitchableBilling(clock, storage),
    exportPicker: createNodeExportPicker([]),
    haptics: { playImpact() {} },
    hasher: createWebCryptoHasher(),
    imageEncoder: createNodeImageEncoder(fileStorage),
    inference: createNodeInference(),
    photoLibrary: createMemoryPhotoLibrary({ network, readSavedPhoto }),
    pixelDecoder: createNodePixelDecoder(),
    reminder: createRecordingReminder(clock, storage),
    secureStorage: createPlainSecureStorage(storage),
    sharing: createRecordingSharing(),
    system: createSwitchableSystem(),
    widget: createRecordingWidget(),
  };
  const dispose = (): void => rmSync(storageDirectory, { recursive: true, force: true });
  return { ...ports, storageDirectory, dispose, ...overrides } as NodePorts & Overrides;
}
