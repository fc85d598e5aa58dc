import fc from "fast-check";

import { BackendError } from "../../../src/ports/keepBackend";
import { MINUTE_MS } from "../../../src/time/calendarDate";
import type { KeepModel } from "./model";
import { SLOT_COUNT } from "./model";
import type { Picture } from "./pictures";
import { decodePicture } from "./pictures";
import { createPhoto } from "./simulatedPhone";
import type { Fault, Route } from "./simulatedServer";

const FAULTY_ROUTES: (Route | undefined)[] = ["uploadCopy", "deleteCopy", undefined];
const WAIT_DURATIONS_MS = [6000, MINUTE_MS, 31 * MINUTE_MS];

function findPhoto({ phone }: KeepModel, slot: number) {
  return phone.library.listRecords().find(({ fileName }) => fileName === `picture-${slot}.jpg`);
}

async function findMemory({ phone }: KeepModel, slot: number) {
  return (await phone.listMemories()).find(({ asset }) => asset.fileName === `picture-${slot}.jpg`);
}

/** The screens allow one of these actions at a time. */
async function runBlockingAction(model: KeepModel, action: () => Promise<unknown>) {
  if (model.isUserWaiting || !model.phone.state.isLoaded) return;
  model.isUserWaiting = true;
  try {
    await action();
  } catch (error) {
    // A later command can delete the photo while the action is reading it.
    const isExpected = error instanceof BackendError || error.message.endsWith("does not exist.");
    if (!isExpected) throw error;
  } finally {
    model.isUserWaiting = false;
  }
}

function deleteOriginal(model: KeepModel, slot: number, response: "deleted" | "cancelled") {
  return runBlockingAction(model, async () => {
    model.phone.library.setDeletionResponse(response);
    const memory = await findMemory(model, slot);
    if (memory) await model.phone.keep.deleteOriginal(memory.asset.id);
  });
}

async function unhideAsset(model: KeepModel, assetId: string | undefined) {
  if (assetId === undefined) return;
  model.settledHiddenIds = model.settledHiddenIds.filter((id) => id !== assetId);
  await model.phone.services.curation.unhideMemory(assetId);
}

function editPhoto(model: KeepModel, slot: number, edit: (picture: Picture) => Picture) {
  const photo = findPhoto(model, slot);
  if (photo === undefined || model.isUserWaiting) return;
  const picture = edit(decodePicture(photo.uri));
  const width = picture.isCropped ? 3500 : photo.width;
  model.phone.library.editPhoto(photo.libraryId, { uri: JSON.stringify(picture), width });
}

function injectFault({ phone }: KeepModel, fault: Fault, index: number) {
  phone.server.setFault(fault, { route: FAULTY_ROUTES[index], requestCount: 4 });
}

/** Each takes an index from 0 to 2, which selects a slot or a variant. */
const COMMANDS = {
  openToday: ({ phone }) => phone.openToday(),
  async hideMemory(model, slot) {
    model.recentlyHiddenSlots.add(slot);
    const memory = await findMemory(model, slot);
    if (memory) await model.phone.services.curation.hideMemory(memory);
  },
  undoHide: (model) => unhideAsset(model, model.listHiddenIds().at(-1)),
  unhideMemory: (model, index) => unhideAsset(model, model.listHiddenIds()[index]),
  deleteOriginal: (model, slot) => deleteOriginal(model, slot, "deleted"),
  cancelDeleteOriginal: (model, slot) => deleteOriginal(model, slot, "cancelled"),

  deleteOutsideApp(model, slot) {
    const photo = findPhoto(model, slot);
    if (photo === undefined) return;
    const { pictureId } = decodePicture(photo.uri);
    model.phone.library.removePhoto(photo.libraryId);
    const hasCopy = model.listDurableCopies().some((picture) => picture.pictureId === pictureId);
    if (!hasCopy || model.recentlyHiddenSlots.has(slot)) model.livePictureIds.delete(pictureId);
  },
  cropPhoto: (model, slot) =>
    editPhoto(model, slot, (picture) => ({ ...picture, isCropped: true })),
  applyFilter: (model, slot) =>
    editPhoto(model, slot, (picture) => ({
      ...picture,
      filterCount: (picture.filterCount ?? 0) + 1,
    })),
  /** Adds a different picture that derives the same asset id as the slot's deleted one. */
  async reuseAssetId(model, slot) {
    if (findPhoto(model, slot) !== undefined) return;
    const pictureId = slot + SLOT_COUNT;
    model.phone.server.applyTimedOutRequests();
    model.phone.library.addPhoto(
      createPhoto({ pictureId: slot }, { uri: JSON.stringify({ pictureId }) }),
    );
    model.livePictureIds.add(pictureId);
  },

  disconnectNetwork: ({ phone }) => phone.setOnline(false),
  connectNetwork: ({ phone }) => phone.setOnline(true),
  failWith500: (model, index) => injectFault(model, "internal_error", index),
  dropResponses: (model, index) => injectFault(model, "lost-reply", index),
  timeOutRequests: (model, index) => injectFault(model, "timeout", index),
  applyTimedOutRequests: ({ phone }) => phone.server.applyTimedOutRequests(),
  revokeTokens: ({ phone }) => phone.server.revokeTokens(),
  expireEntitlements({ phone }) {
    for (const account of phone.server.accounts) account.isEntitled = false;
  },
  renewEntitlements({ phone }) {
    for (const account of phone.server.accounts) account.isEntitled = true;
    phone.resumeApp();
  },
  signIn: (model, index) => runBlockingAction(model, () => model.phone.signIn(index % 2)),
  signOut: (model) => runBlockingAction(model, () => model.phone.keep.account.signOut()),
  resumeApp: ({ phone }) => phone.resumeApp(),
  advanceClock: ({ phone }, index) => phone.clock.advanceTime(WAIT_DURATIONS_MS[index]),
  purgeCache: ({ phone }) => phone.files.fileStorage.deletePath("cache/keep/images"),
} satisfies Record<string, (model: KeepModel, index: number) => unknown>;

type CommandName = keyof typeof COMMANDS | "killApp";

export interface Command {
  name: CommandName;
  index: number;
  /** How far the app runs before the next command interrupts it. */
  stepCount: number;
}

// Weighted so that most sequences reach stored copies, deletions and recoveries.
const WEIGHTS: Partial<Record<CommandName, number>> = {
  openToday: 5,
  hideMemory: 5,
  advanceClock: 7,
  deleteOriginal: 5,
  undoHide: 2,
  unhideMemory: 2,
  killApp: 4,
  connectNetwork: 3,
  signIn: 3,
  renewEntitlements: 2,
  dropResponses: 2,
  deleteOutsideApp: 2,
  reuseAssetId: 2,
};

export const commandArbitrary: fc.Arbitrary<Command> = fc.record({
  name: fc.oneof(
    ...([...Object.keys(COMMANDS), "killApp"] as CommandName[]).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  index: fc.nat(SLOT_COUNT - 1),
  stepCount: fc.oneof(fc.constant(Infinity), fc.noBias(fc.nat(50)), fc.noBias(fc.nat(250))),
});

/** Starts the command without awaiting it, so that later commands overlap with its work. */
export async function runCommand(model: KeepModel, { name, index, stepCount }: Command) {
  if (name === "killApp") await model.launchApp();
  else Promise.resolve(COMMANDS[name](model, index)).catch((error) => model.reportError(error));
  await model.phone.process.runSteps(stepCount);
  if (stepCount === Infinity) model.settledHiddenIds = model.listHiddenIds();
  model.checkInvariants();
}
