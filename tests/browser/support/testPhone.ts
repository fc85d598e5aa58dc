import { mkdir, rm } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import type { PhoneSettings } from "../../../dev/browser/phoneSettings";
import { PHONE_SETTINGS_KEY } from "../../../dev/browser/phoneSettings";
import type { DevHost } from "../../../dev/host/startDevHost";
import { startDevHost } from "../../../dev/host/startDevHost";
import { getLibraryId } from "../../../dev/photoFiles/photoDirectory";
import type { ControllableClock, Instant } from "../../../dev/standIns/controllableClock";
import type { PhotoFileSpec } from "../../support/photoFiles";
import { writePhotoFiles } from "../../support/photoFiles";
import { exportWebBuild } from "./exportWebBuild";

export interface TestPhoto extends PhotoFileSpec {
  /** Visible under limited access. */
  isSelected?: boolean;
  isOffloaded?: boolean;
}

export interface LaunchOptions extends Partial<PhoneSettings> {
  photos?: readonly TestPhoto[];
  /** An existing directory to use as the camera roll, instead of `photos`. */
  photoDirectory?: string;
  /** The clock starts here and runs in real time. */
  now?: Instant;
  /** The route to open. */
  path?: string;
}

/** Drives the dev entry's simulated phone, which the page exposes as `window.simulatedPhone`. */
export class TestPhone {
  private host?: DevHost;
  private readonly photoDirectory: string;

  constructor(
    private readonly page: Page,
    private readonly temporaryDirectory: string,
    private readonly keepServerUrl: string,
    private readonly serverClock: ControllableClock,
  ) {
    this.photoDirectory = path.join(temporaryDirectory, "photos");
  }

  /** Opens a fresh install. Unless overridden, it has full photo access and its zone is UTC. */
  async launchApp({
    photos = [],
    photoDirectory,
    now,
    path: route,
    timeZone = "UTC",
    ...overrides
  }: LaunchOptions = {}) {
    if (this.host) throw new Error("launchApp() was already called. Use relaunchApp().");
    await mkdir(this.photoDirectory);
    await writePhotoFiles(this.photoDirectory, photos);
    this.host = await startDevHost({
      timeZone,
      config: {
        photoDirectory: photoDirectory ?? this.photoDirectory,
        keepServerUrl: this.keepServerUrl,
        isKeepPersistent: false,
      },
      webSource: { exportDirectory: await exportWebBuild() },
      overlayDirectory: path.join(this.temporaryDirectory, "overlay"),
      previewDirectory: path.join(this.temporaryDirectory, "previews"),
    });

    if (now !== undefined) this.serverClock.setTime(now);
    const settings: Partial<PhoneSettings> = {
      timeZone,
      access: "full",
      clockOffsetMs: this.serverClock.getNow() - Date.now(),
      selectedIds: photos
        .filter((photo) => photo.isSelected)
        .map(({ fileName }) => this.getLibraryId(fileName)),
      offloadedIds: photos
        .filter((photo) => photo.isOffloaded)
        .map(({ fileName }) => this.getLibraryId(fileName)),
      ...overrides,
    };
    await this.page.addInitScript(
      ([origin, key, json]) => {
        if (location.origin === origin) localStorage[key] ??= json;
      },
      [this.host.url, PHONE_SETTINGS_KEY, JSON.stringify(settings)],
    );
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId: timeZone });
    await this.relaunchApp(route);
  }

  getUrl(route = "/") {
    if (!this.host) throw new Error("Call launchApp() first.");
    return this.host.url + route;
  }

  /** Kills the app and starts it again at `route`. Its data and the phone's state persist. */
  async relaunchApp(route = "/") {
    await this.page.goto(this.getUrl(route));
    // On the panel page, the app is in the first frame.
    await this.page.waitForFunction(() =>
      Boolean(window.simulatedPhone ?? frames[0]?.simulatedPhone),
    );
  }

  async addPhotos(photos: readonly PhotoFileSpec[]) {
    await writePhotoFiles(this.photoDirectory, photos);
    await this.rescanLibrary();
  }

  /** Deletes a photo from outside the app. */
  async deletePhoto(fileName: string) {
    await rm(path.join(this.photoDirectory, fileName));
    await this.rescanLibrary();
  }

  /** Emits the library's change event. It replaces pull to refresh, which the web build lacks. */
  async rescanLibrary() {
    await this.page.evaluate(() => window.simulatedPhone.ports.photoLibrary.reloadPhotos());
  }

  listPhotos() {
    return this.page.evaluate(() => window.simulatedPhone.ports.photoLibrary.listRecords());
  }

  /** As on a phone, the app notices a new access, zone or hour format when it resumes. */
  async updateSettings(changes: Partial<PhoneSettings>) {
    await this.page.evaluate((value) => window.simulatedPhone.updateSettings(value), changes);
  }

  async setConnected(isConnected: boolean) {
    await this.updateSettings({ isConnected });
  }

  async sendToBackground() {
    await this.page.evaluate(() => window.simulatedPhone.ports.system.setForeground(false));
  }

  async resumeApp() {
    await this.page.evaluate(() => window.simulatedPhone.ports.system.setForeground(true));
  }

  /** Jumps to `instant`, then fires the overdue timers. The Keep server's clock follows. */
  async setTime(instant: Instant) {
    this.serverClock.setTime(instant);
    await this.page.evaluate((value) => window.simulatedPhone.setTime(value), instant);
  }

  /** Fires each timer at its due time. The Keep server's clock follows. */
  async advanceTime(durationMs: number) {
    this.serverClock.advanceTime(durationMs);
    await this.page.evaluate((value) => window.simulatedPhone.advanceTime(value), durationMs);
  }

  getOpenSettingsCount() {
    return this.page.evaluate(() => window.simulatedPhone.ports.system.getOpenSettingsCount());
  }

  async close() {
    await this.host?.close();
    // A preview that was being encoded can still arrive in the directory.
    await rm(this.temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  private getLibraryId(fileName: string) {
    return getLibraryId(path.join(this.photoDirectory, fileName));
  }
}
