import { onTestFinished } from "vitest";

import type { PhotoInput } from "../../../dev/standIns/photoRecord";
import { UNDO_WINDOW_MS } from "../../../src/memories/curationService";
import type { Picture } from "./pictures";
import { createPhoto, SimulatedPhone } from "./simulatedPhone";
import type { SimulatedServer } from "./simulatedServer";

export const PICTURE: Picture = { pictureId: 0 };
export const OTHER_PICTURE: Picture = { pictureId: 1 };

interface PhoneOptions {
  photos?: PhotoInput[];
  server?: SimulatedServer;
}

/** Launches the app. Each returned action resolves once the app is idle again. */
export async function createUser({ photos = [createPhoto(PICTURE)], server }: PhoneOptions = {}) {
  const phone = new SimulatedPhone(server);
  onTestFinished(() => phone.process.kill());
  const [firstPhoto] = phone.library.addPhotos(photos);

  async function runAction<Result>(action: () => Result) {
    const result = await action();
    await phone.runUntilIdle();
    return result;
  }

  async function getFirstMemory() {
    return (await phone.listMemories())[0];
  }

  const user = {
    phone,
    server: phone.server,
    runAction,
    getFirstAsset: async () => (await getFirstMemory()).asset,
    relaunchApp: () => runAction(() => phone.launchApp()),
    resumeApp: () => runAction(() => phone.resumeApp()),
    openToday: () => runAction(() => phone.openToday()),
    signIn: (accountIndex = 0) => runAction(() => phone.signIn(accountIndex)),
    signOut: () => runAction(() => phone.keep.account.signOut()),
    setOnline: (isOnline: boolean) => runAction(() => phone.setOnline(isOnline)),
    advanceTime: (durationMs: number) => runAction(() => phone.clock.advanceTime(durationMs)),
    hideFirstMemory: () =>
      runAction(async () => phone.services.curation.hideMemory(await getFirstMemory())),
    async hideFirstMemoryPastUndo() {
      await user.hideFirstMemory();
      await user.advanceTime(UNDO_WINDOW_MS);
    },
    unhideMemory: () =>
      runAction(async () => {
        const [{ groupId }] = await phone.services.curation.listHiddenMemories();
        await phone.services.curation.unhideMemory(groupId);
      }),
    deleteFirstOriginal: () =>
      runAction(async () => phone.keep.deleteOriginal((await getFirstMemory()).asset.id)),
    editFirstPhoto: (picture: Picture, changes: PhotoInput = {}) =>
      phone.library.editPhoto(firstPhoto.libraryId, { uri: JSON.stringify(picture), ...changes }),
    async deleteFirstPhotoOutsideApp() {
      phone.library.removePhoto(firstPhoto.libraryId);
      await phone.scanToday();
    },
  };
  await user.relaunchApp();
  return user;
}

export async function createSubscriber(options?: PhoneOptions) {
  const user = await createUser(options);
  await user.signIn();
  return user;
}

export async function createSubscriberWithCopies(options?: PhoneOptions) {
  const user = await createSubscriber(options);
  await user.openToday();
  return user;
}
