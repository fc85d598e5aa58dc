import { range } from "es-toolkit";
import { expect } from "vitest";

import { MAX_RETRY_DELAY_MS } from "../../../src/keep/copies/keptCopy";
import type { Asset } from "../../../src/memories/asset";
import { decodePicture } from "./pictures";
import { createPhoto, SimulatedPhone } from "./simulatedPhone";
import type { ServerAccount } from "./simulatedServer";

/** Slot `n` is a file name and date. It holds picture `n`, and may later hold `n + SLOT_COUNT`. */
export const SLOT_COUNT = 3;
const FIRST_FORBIDDEN_PICTURE_ID = 2 * SLOT_COUNT;

const PHOTOS = [
  ...range(SLOT_COUNT).map((pictureId) => createPhoto({ pictureId })),
  createPhoto({ pictureId: 6 }, { hasScreenshotFlag: true }),
  // Today shows these two under the default settings.
  createPhoto({ pictureId: 7, docScore: 0.6 }),
  createPhoto({ pictureId: 8, isUnscorable: true }),
  createPhoto({ pictureId: 9 }, { takenAt: "2020-01-07T10:00:00Z" }),
];

/** Observes a phone and its server from outside, and checks Keep's invariants. */
export class KeepModel {
  readonly phone = new SimulatedPhone();
  /** The pictures that must exist somewhere. Only the user removes one, outside the app. */
  readonly livePictureIds = new Set(range(SLOT_COUNT));
  /** The slots for which a DELETE may have been decided and not yet applied. */
  readonly recentlyHiddenSlots = new Set<number>();
  /** The ids that were hidden while the app was idle, and have been hidden since. */
  settledHiddenIds: string[] = [];
  lastSurfacedAssets: readonly Asset[] = [];
  /** Set while the user waits for "Delete original", sign-in or sign-out. */
  isUserWaiting = false;
  private readonly surfacedPictureIds = new Map(
    this.phone.server.accounts.map(({ userId }) => [userId, new Set<number>()]),
  );
  private readonly violations: string[] = [];

  constructor() {
    const { library, server } = this.phone;
    library.addPhotos(PHOTOS);
    server.onRequest = (route, account, [assetId, , image]) => {
      if (route === "uploadCopy") this.checkUpload(account, assetId, image);
    };
    const { deletePhoto } = library;
    library.deletePhoto = (libraryId) => {
      this.checkOriginalDeletion(libraryId);
      return deletePhoto(libraryId);
    };
  }

  async launchApp() {
    await this.phone.launchApp();
    this.isUserWaiting = false;
    this.lastSurfacedAssets = [];
    const { events, store } = this.phone.services;
    events.on("memoriesSurfaced", ({ assets }) => {
      this.lastSurfacedAssets = assets;
      this.recordSurfacedPictures();
    });
    store.subscribe(() => this.recordSurfacedPictures());
  }

  listHiddenIds() {
    const statement = this.phone.prepareStatement(
      "SELECT asset_id FROM hidden_items ORDER BY hidden_at",
    );
    return statement.pluck().all() as string[];
  }

  reportError(error: Error) {
    this.violations.push(`A user action threw: ${error.stack}`);
  }

  /** Call after each command. */
  checkInvariants() {
    const { phone } = this;
    const pictures = [...phone.listLibraryPictures(), ...this.listDurableCopies()];
    for (const pictureId of this.livePictureIds) {
      if (!pictures.some((picture) => picture.pictureId === pictureId))
        this.violations.push(`Picture ${pictureId} lost its last copy`);
    }
    if (this.violations.length > 0) throw new Error(this.violations.join("\n"));
  }

  /** A cached file is not durable. */
  listDurableCopies() {
    const { phone } = this;
    return [
      phone.listRetainedPictures(),
      phone.listServerPictures(0),
      phone.listServerPictures(1),
    ].flat();
  }

  /** Ends every fault, then checks each account in turn. */
  async checkSettledState() {
    const { phone } = this;
    const accountIndexes = [...phone.server.accounts.keys()];
    phone.server.clearFault();
    phone.server.applyTimedOutRequests();
    phone.setOnline(true);
    await this.waitUntilSettled();
    // Checked before any sign-in, which would list all copies and so repair more.
    if (phone.state.hasSession) this.checkHiddenCopiesDeleted();
    for (const [accountIndex, { copies }] of phone.server.accounts.entries()) {
      if (!this.listHiddenIds().some((assetId) => copies.has(assetId))) continue;
      await phone.signIn(accountIndex);
      await this.waitUntilSettled();
      this.checkHiddenCopiesDeleted();
    }

    this.settledHiddenIds = [];
    for (const assetId of this.listHiddenIds()) await phone.services.curation.unhideMemory(assetId);
    const shownIds = [];
    for (const accountIndex of accountIndexes)
      shownIds.push(...(await this.checkShownPictures(accountIndex)));
    expect(shownIds, "pictures that can be viewed").toEqual(
      expect.arrayContaining([...this.livePictureIds]),
    );
    this.checkInvariants();
  }

  private async waitUntilSettled() {
    const { phone } = this;
    await phone.runUntilIdle();
    await phone.scanToday();
    phone.resumeApp();
    await phone.runUntilIdle();
    phone.clock.advanceTime(MAX_RETRY_DELAY_MS);
    await phone.runUntilIdle();
  }

  private checkHiddenCopiesDeleted() {
    const { server, state } = this.phone;
    const { copies } = server.accounts.find(({ userId }) => userId === state.account?.userId)!;
    const remainingIds = this.listHiddenIds().filter((assetId) => copies.has(assetId));
    expect(remainingIds, "hidden copies on the server").toEqual([]);
  }

  /** Renews the account, and returns the ids of the uploadable pictures that it sees. */
  private async checkShownPictures(accountIndex: number) {
    const { phone } = this;
    const account = phone.server.accounts[accountIndex];
    account.isEntitled = true;
    await phone.signIn(accountIndex);
    await phone.openToday();
    await phone.keep.retryUploads();
    await phone.runUntilIdle();

    const shownIds = (await phone.listShownPictures())
      .map(({ pictureId }) => pictureId)
      .filter((pictureId) => pictureId < FIRST_FORBIDDEN_PICTURE_ID);
    const storedIds = phone.listServerPictures(accountIndex).map(({ pictureId }) => pictureId);
    const ownIds = [...this.surfacedPictureIds.get(account.userId)!];
    expect(ownIds, "the account's own pictures").toEqual(expect.arrayContaining(shownIds));
    expect(storedIds, "pictures on the server").toEqual(expect.arrayContaining(shownIds));
    return shownIds;
  }

  /** An account may upload what Today last showed from the library while it was signed in. */
  private recordSurfacedPictures() {
    const { state } = this.phone;
    if (state.account === null) return;
    const pictureIds = this.surfacedPictureIds.get(state.account.userId)!;
    const libraryPictureIds = this.phone.listLibraryPictures().map(({ pictureId }) => pictureId);
    for (const slot of range(SLOT_COUNT)) {
      if (!this.lastSurfacedAssets.some(({ fileName }) => fileName === `picture-${slot}.jpg`))
        continue;
      if (libraryPictureIds.includes(slot)) pictureIds.add(slot);
      // The queue holds asset ids, so a picture that takes over a queued id is uploaded in its place.
      pictureIds.add(slot + SLOT_COUNT);
    }
  }

  private checkUpload({ userId }: ServerAccount, assetId: string, image: Uint8Array) {
    const { pictureId } = decodePicture(image);
    if (pictureId >= FIRST_FORBIDDEN_PICTURE_ID)
      this.violations.push(`Forbidden picture ${pictureId} was uploaded`);
    if (!this.surfacedPictureIds.get(userId)!.has(pictureId))
      this.violations.push(`Picture ${pictureId} was uploaded to an account that never saw it`);
    if (this.settledHiddenIds.includes(assetId))
      this.violations.push(`Hidden picture ${pictureId} was uploaded`);
  }

  private checkOriginalDeletion(libraryId: string) {
    const record = this.phone.library.listRecords().find((photo) => photo.libraryId === libraryId);
    const retainedUris = this.phone
      .listRetainedPictures()
      .map((picture) => JSON.stringify(picture));
    if (record !== undefined && !retainedUris.includes(record.uri))
      this.violations.push(`The original ${record.uri} was deleted without an exact retained copy`);
  }
}
