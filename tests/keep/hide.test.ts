import { describe, expect, test } from "vitest";

import { UNDO_WINDOW_MS } from "../../src/memories/curationService";
import { HOUR_MS, MINUTE_MS } from "../../src/time/calendarDate";
import {
  createSubscriber,
  createSubscriberWithCopies,
  PICTURE,
} from "./simulation/createSubscriber";

async function createSubscriberWithServerOnlyCopy() {
  const user = await createSubscriberWithCopies();
  await user.deleteFirstPhotoOutsideApp();
  await user.phone.files.fileStorage.deletePath("cache/keep");
  return user;
}

test("hiding takes a memory out of the queue", async () => {
  const user = await createSubscriber();
  await user.setOnline(false);
  await user.openToday();
  await user.hideFirstMemory();
  expect(user.phone.state.summary.pendingCount).toBe(0);
  await user.setOnline(true);
  expect(user.server.countRequests("uploadCopy")).toBe(0);
});

test("Undo leaves the cloud copy untouched", async () => {
  const user = await createSubscriberWithCopies();
  await user.hideFirstMemory();
  await user.advanceTime(UNDO_WINDOW_MS - 1);
  await user.unhideMemory();
  await user.advanceTime(HOUR_MS);
  expect(user.server.countRequests("deleteCopy")).toBe(0);
});

test("Unhide uploads the memory again", async () => {
  const user = await createSubscriberWithCopies();
  await user.hideFirstMemoryPastUndo();
  await user.relaunchApp();
  await user.unhideMemory();
  expect(user.phone.listServerPictures()).toEqual([PICTURE]);
});

test("Unhide uploads again if the deletion's reply was lost", async () => {
  const user = await createSubscriberWithCopies();
  user.server.setFault("lost-reply", { route: "deleteCopy" });
  await user.hideFirstMemoryPastUndo();
  await user.unhideMemory();
  expect(user.phone.listServerPictures()).toEqual([PICTURE]);
});

describe("the cloud copy is deleted", () => {
  test("when the undo window ends, with no retained file beside the original", async () => {
    const user = await createSubscriberWithCopies();
    await user.hideFirstMemoryPastUndo();
    expect(user.phone.listServerPictures()).toEqual([]);
    expect(user.phone.listRetainedPictures()).toEqual([]);
  });

  test("if it was hidden offline and the app was killed", async () => {
    const user = await createSubscriberWithCopies();
    await user.setOnline(false);
    await user.hideFirstMemoryPastUndo();
    await user.relaunchApp();
    await user.setOnline(true);
    expect(user.phone.listServerPictures()).toEqual([]);
  });

  test("if it was hidden in mid-upload", async () => {
    const user = await createSubscriber();
    await user.phone.scanToday();
    const [memory] = await user.phone.listMemories();
    user.server.onRequest = () => void user.phone.services.curation.hideMemory(memory);
    await user.openToday();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
    await user.advanceTime(UNDO_WINDOW_MS);
    expect(user.phone.listServerPictures()).toEqual([]);
  });

  test("if a timed-out upload arrives after the deletion", async () => {
    const user = await createSubscriber();
    user.server.setFault("timeout", { route: "uploadCopy" });
    await user.openToday();
    await user.hideFirstMemoryPastUndo();
    user.server.applyTimedOutRequests();
    await user.resumeApp();
    expect(user.phone.listServerPictures()).toEqual([]);
  });

  test("after more than five failed attempts", async () => {
    const user = await createSubscriberWithCopies();
    user.server.setFault("internal_error", { route: "deleteCopy", requestCount: 7 });
    await user.hideFirstMemoryPastUndo();
    for (let attempt = 0; attempt < 7; attempt += 1) await user.advanceTime(30 * MINUTE_MS);
    expect(user.phone.listServerPictures()).toEqual([]);
  });
});

describe("a last copy", () => {
  test("moves to the phone, and Unhide restores it", async () => {
    const user = await createSubscriberWithServerOnlyCopy();
    await user.hideFirstMemoryPastUndo();
    expect(user.phone.listServerPictures()).toEqual([]);
    await user.unhideMemory();
    expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("is retained if the original's deletion has not been scanned yet", async () => {
    const user = await createSubscriberWithCopies();
    user.phone.library.replacePhotos([]);
    await user.hideFirstMemoryPastUndo();
    expect(user.phone.listRetainedPictures()).toEqual([PICTURE]);
  });

  test("stays on the server while it cannot be downloaded", async () => {
    const user = await createSubscriberWithServerOnlyCopy();
    user.server.setFault("internal_error", { route: "downloadImage" });
    await user.hideFirstMemoryPastUndo();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("stays on the server while the phone is full", async () => {
    const user = await createSubscriberWithServerOnlyCopy();
    user.phone.files.disk.isFull = true;
    await user.hideFirstMemoryPastUndo();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("is shown again by Unhide after expiry", async () => {
    const user = await createSubscriberWithServerOnlyCopy();
    user.server.accounts[0].isEntitled = false;
    await user.hideFirstMemoryPastUndo();
    await user.unhideMemory();
    expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
  });
});
