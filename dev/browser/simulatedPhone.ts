import type { Ports } from "../../src/ports";
import type { HostConfig } from "../host/hostApi";
import { HOST_PATHS } from "../host/hostApi";
import { createBrowserExportPicker } from "../import/browserExportPicker";
import { createDevBackend } from "../keep/devBackend";
import { createPlainSecureStorage } from "../keep/plainSecureStorage";
import { createSwitchableBilling } from "../keep/switchableBilling";
import type { RecordingReminder } from "../reminder/recordingReminder";
import { createRecordingReminder } from "../reminder/recordingReminder";
import { createBrowserInference } from "../scoring/browserInference";
import { createBrowserPixelDecoder } from "../scoring/browserPixelDecoder";
import { createBrowserSharing } from "../share/browserSharing";
import type { ControllableClock, Instant } from "../standIns/controllableClock";
import { createControllableClock } from "../standIns/controllableClock";
import type { SwitchableNetwork } from "../standIns/switchableNetwork";
import { createSwitchableNetwork } from "../standIns/switchableNetwork";
import type { SwitchableSystem } from "../standIns/switchableSystem";
import { createSwitchableSystem } from "../standIns/switchableSystem";
import { createWebCryptoHasher } from "../standIns/webCryptoHasher";
import type { RecordingWidget } from "../widget/recordingWidget";
import { createRecordingWidget } from "../widget/recordingWidget";
import { createBrowserFileStorage } from "./fileStorage";
import { fetchJson } from "./http";
import { createBrowserImageEncoder } from "./imageEncoder";
import { openSqlConnectionForServer } from "./keepServerChange";
import type { PhoneSettingsStore } from "./phoneSettings";
import { loadPhoneSettings } from "./phoneSettings";
import type { BrowserPhotoLibrary } from "./photoLibrary";
import { createBrowserPhotoLibrary } from "./photoLibrary";

export interface BrowserPorts extends Ports {
  billing: ReturnType<typeof createSwitchableBilling>;
  clock: ControllableClock;
  network: SwitchableNetwork;
  photoLibrary: BrowserPhotoLibrary;
  reminder: RecordingReminder;
  system: SwitchableSystem;
  widget: RecordingWidget;
}

/** The controls of the panel and the browser tests. Changes made through them survive a reload. */
export interface SimulatedPhone extends PhoneSettingsStore {
  config: HostConfig;
  ports: BrowserPorts;
  setTime(instant: Instant): void;
  advanceTime(durationMs: number): void;
}

declare global {
  interface Window {
    /** Defined once the dev entry has started. */
    simulatedPhone: SimulatedPhone;
  }
}

function createBrowserPorts(config: HostConfig, settingsStore: PhoneSettingsStore): BrowserPorts {
  const { clockOffsetMs, timeZone, uses24HourClock, isConnected } = settingsStore.getSettings();
  const now = Date.now() + clockOffsetMs;
  const clock = createControllableClock({ now, timeZone, uses24HourClock, isRunning: true });
  const network = createSwitchableNetwork(isConnected);
  const fileStorage = createBrowserFileStorage(clock);
  return {
    openSqlConnection: () => openSqlConnectionForServer(config),
    clock,
    network,
    fileStorage,
    backend: createDevBackend({ baseUrl: config.keepServerUrl, network, fileStorage }),
    billing: createSwitchableBilling(clock, localStorage),
    exportPicker: createBrowserExportPicker(),
    haptics: { playImpact() {} },
    hasher: createWebCryptoHasher(),
    imageEncoder: createBrowserImageEncoder(fileStorage),
    inference: createBrowserInference(),
    photoLibrary: createBrowserPhotoLibrary(settingsStore, network),
    pixelDecoder: createBrowserPixelDecoder(),
    reminder: createRecordingReminder(clock, localStorage),
    secureStorage: createPlainSecureStorage(localStorage),
    sharing: createBrowserSharing(),
    system: createSwitchableSystem(),
    widget: createRecordingWidget(),
  };
}

export async function createSimulatedPhone(): Promise<SimulatedPhone> {
  const config = await fetchJson<HostConfig>(HOST_PATHS.config);
  const settingsStore = loadPhoneSettings();
  const ports = createBrowserPorts(config, settingsStore);
  const { clock, network, photoLibrary } = ports;
  await photoLibrary.reloadPhotos();

  settingsStore.subscribe(({ isConnected, timeZone, uses24HourClock }) => {
    if (isConnected !== undefined) network.setConnected(isConnected);
    if (timeZone !== undefined) clock.setTimeZone(timeZone);
    if (uses24HourClock !== undefined) clock.setUses24HourClock(uses24HourClock);
  });

  function saveClockOffset(): void {
    settingsStore.updateSettings({ clockOffsetMs: clock.getNow() - Date.now() });
  }

  return {
    ...settingsStore,
    config,
    ports,
    setTime(instant) {
      clock.setTime(instant);
      saveClockOffset();
    },
    advanceTime(durationMs) {
      clock.advanceTime(durationMs);
      saveClockOffset();
    },
  };
}
