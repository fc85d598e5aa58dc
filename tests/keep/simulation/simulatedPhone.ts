import Sqlite from "better-sqlite3";
import { memoize } from "es-toolkit";

import { createPlainSecureStorage } from "../../../dev/keep/plainSecureStorage";
import { createSwitchableBilling } from "../../../dev/keep/switchableBilling";
import { createControllableClock, DEFAULT_NOW } from "../../../dev/standIns/controllableClock";
import { createMemoryPhotoLibrary } from "../../../dev/standIns/memoryPhotoLibrary";
import { createMemoryStorage } from "../../../dev/standIns/memoryStorage";
import type { PhotoInput } from "../../../dev/standIns/photoRecord";
import { createSwitchableNetwork } from "../../../dev/standIns/switchableNetwork";
import { computeSha256 } from "../../../server/src/sha256";
import { listMemories } from "../../../src/memories/rules/selectDay";
import type { Ports } from "../../../src/ports";
import type { StoragePath } from "../../../src/ports/fileStorage";
import type { JpegRequest } from "../../../src/ports/imageEncoder";
import type { Services } from "../../../src/services/createServices";
import { createServices } from "../../../src/services/createServices";
import { createMemoryFileStorage } from "./memoryFileStorage";
import type { Picture } from "./pictures";
import { decodePicture, encodePicture, pictureScorer } from "./pictures";
import { SimulatedProcess } from "./simulatedProcess";
import { SimulatedServer } from "./simulatedServer";

/** Each picture is from today's date in a year of its own. */
export function createPhoto(picture: Picture, overrides: PhotoInput = {}): PhotoInput {
  return {
    fileName: `picture-${picture.pictureId}.jpg`,
    takenAt: `${2025 - picture.pictureId}-01-08T10:00:00Z`,
    uri: JSON.stringify(picture),
    ...overrides,
  };
}

/** The app's real services and SQLite, over ports that never wait for real I/O. */
export class SimulatedPhone {
  readonly clock = createControllableClock({ now: DEFAULT_NOW });
  readonly library = createMemoryPhotoLibrary();
  readonly files = createMemoryFileStorage();
  readonly sqlite = new Sqlite(":memory:");
  readonly prepareStatement = memoize((sql: string) => this.sqlite.prepare(sql));
  services!: Services;
  process!: SimulatedProcess;
  private readonly network = createSwitchableNetwork();
  private readonly keyValueStorage = createMemoryStorage();
  private isOnline = true;
  private stopKeep = () => {};

  constructor(readonly server = new SimulatedServer()) {}

  get keep() {
    return this.services.keep;
  }

  get state() {
    return this.services.store.getState().keep;
  }

  /** Kills the running app, if any. The new one starts paused. */
  async launchApp() {
    this.process?.kill();
    this.stopKeep();
    if (this.sqlite.inTransaction) this.sqlite.exec("ROLLBACK");
    this.process = new SimulatedProcess();
    this.services = await createServices(this.createPorts(this.process), pictureScorer);
    this.process.pause();
    this.stopKeep = this.keep.start();
  }

  runUntilIdle() {
    return this.process.runSteps(Infinity);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.network.setConnected(isOnline);
  }

  resumeApp() {
    this.services.events.emit("appResumed");
  }

  signIn(accountIndex = 0) {
    const { email } = this.server.accounts[accountIndex];
    return this.keep.account.signIn({ email, password: "password" });
  }

  async listMemories() {
    const { days, store } = this.services;
    return listMemories(await days.loadDay(store.getState().date.today));
  }

  async scanToday() {
    const { scanner, store } = this.services;
    await scanner.scanDay(store.getState().date.today);
  }

  /** Does what the Today screen does. */
  async openToday() {
    const { events } = this.services;
    await this.scanToday();
    const assets = (await this.listMemories()).map((memory) => memory.asset);
    events.emit("memoriesSurfaced", { assets });
  }

  /** Loads the image of each memory on Today. */
  async listShownPictures() {
    const pictures = [];
    for (const { asset } of await this.listMemories()) {
      const uri = await this.services.images.getFullImageUri(asset);
      const isCopy = asset.source.kind === "copy";
      pictures.push(decodePicture(isCopy ? this.files.getBytes(uri as StoragePath) : uri));
    }
    return pictures;
  }

  listLibraryPictures() {
    return this.library.listRecords().map((record) => decodePicture(record.uri));
  }

  listRetainedPictures() {
    return this.files
      .listPaths("documents")
      .map((path) => decodePicture(this.files.getBytes(path)));
  }

  listServerPictures(accountIndex = 0) {
    const { copies } = this.server.accounts[accountIndex];
    return [...copies.values()].map(({ image }) => decodePicture(image));
  }

  private createPorts(process: SimulatedProcess) {
    const { server, files, prepareStatement } = this;
    const connection = process.controlPort({
      executeScript: async (sql: string) => void this.sqlite.exec(sql),
      runStatement: async (sql: string, values = []) => void prepareStatement(sql).run(values),
      queryRows: async (sql: string, values = []) => prepareStatement(sql).all(values),
    });
    const clientOptions = { isOnline: () => this.isOnline, getBytes: files.getBytes };
    // Keep and the scan use no other port.
    return {
      openSqlConnection: async () => connection,
      clock: this.clock,
      billing: createSwitchableBilling(this.clock, this.keyValueStorage),
      network: process.controlPort(this.network),
      fileStorage: process.controlPort(files.fileStorage),
      photoLibrary: process.controlPort(this.library),
      secureStorage: process.controlPort(createPlainSecureStorage(this.keyValueStorage)),
      hasher: { computeSha256: async (bytes: Uint8Array) => computeSha256(bytes) },
      imageEncoder: process.controlPort({
        async encodeJpeg({ sourceUri, destinationPath }: JpegRequest) {
          await files.fileStorage.writeFile(
            destinationPath,
            encodePicture(decodePicture(sourceUri)),
          );
          return { width: 1600, height: 1200 };
        },
      }),
      backend: {
        ...process.controlPort({
          logIn: async ({ email }: { email: string }) => server.logIn(email),
        }),
        createAccountClient: (token: string, onUnauthorized: () => void) =>
          process.controlPort(server.createClient(token, onUnauthorized, clientOptions)),
      },
    } as unknown as Ports;
  }
}
