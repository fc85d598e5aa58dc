import { expect, test } from "vitest";

import { DAY_MS } from "../../src/time/calendarDate";
import {
  createSubscriber,
  createSubscriberWithCopies,
  createUser,
  PICTURE,
} from "./simulation/createSubscriber";

test("a user who never opens Keep makes no request to the server or the store", async () => {
  const user = await createUser();
  await user.openToday();
  await user.hideFirstMemoryPastUndo();
  await user.setOnline(false);
  await user.setOnline(true);
  await user.advanceTime(DAY_MS);
  await user.resumeApp();
  expect(user.server.requestedRoutes).toEqual([]);
  expect(user.phone.services.ports.billing.getRequestCount()).toBe(0);
});

test("a 401 clears the stored session and keeps the queue", async () => {
  const user = await createSubscriber();
  user.server.revokeTokens();
  await user.openToday();
  await user.setOnline(false);
  await user.relaunchApp();
  expect(user.phone.state).toMatchObject({ hasSession: false, summary: { pendingCount: 1 } });
});

test("signing in after a 401 resumes the queue", async () => {
  const user = await createSubscriber();
  user.server.revokeTokens();
  await user.openToday();
  await user.relaunchApp();
  await user.signIn();
  expect(user.phone.listServerPictures()).toEqual([PICTURE]);
});

test("a memory without an original stays on Today after a 401", async () => {
  const user = await createSubscriberWithCopies();
  await user.deleteFirstOriginal();
  user.server.revokeTokens();
  await user.resumeApp();
  expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
});

test("one account's queue is not uploaded to the next account", async () => {
  const user = await createSubscriber();
  await user.setOnline(false);
  await user.openToday();
  await user.signOut();
  await user.relaunchApp();
  await user.setOnline(true);
  await user.signIn(1);
  expect(user.server.countRequests("uploadCopy")).toBe(0);
});

test("one account's copies are neither listed nor readable by the next account", async () => {
  const user = await createSubscriberWithCopies();
  const { id } = await user.getFirstAsset();
  await user.deleteFirstOriginal();
  await user.signOut();
  await user.signIn(1);
  expect(await user.phone.listMemories()).toEqual([]);
  await expect(user.phone.keep.getCopyUri(id)).rejects.toThrow("no copy");
});

test("signing out and in again keeps a hidden last copy", async () => {
  const user = await createSubscriberWithCopies();
  await user.deleteFirstOriginal();
  await user.hideFirstMemoryPastUndo();
  await user.signOut();
  await user.signIn();
  await user.unhideMemory();
  expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
});

test("a token that the keychain kept across a reinstall is not used", async () => {
  const user = await createSubscriber();
  user.phone.sqlite.exec("DELETE FROM keep_accounts");
  const requestCount = user.server.requestedRoutes.length;
  await user.relaunchApp();
  expect(user.server.requestedRoutes).toHaveLength(requestCount);
});

test("deleting the account leaves no file or row on the phone", async () => {
  const user = await createSubscriberWithCopies();
  await user.deleteFirstOriginal();
  await user.runAction(() => user.phone.keep.account.deleteAccount());
  const { files, sqlite } = user.phone;
  expect([...files.listPaths("documents"), ...files.listPaths("cache")]).toEqual([]);
  expect(sqlite.prepare("SELECT * FROM kept_copies").all()).toEqual([]);
});

test("a failed account deletion changes nothing on the phone", async () => {
  const user = await createSubscriberWithCopies();
  await user.deleteFirstOriginal();
  user.server.setFault("internal_error");
  await expect(user.phone.keep.account.deleteAccount()).rejects.toMatchObject({ status: 500 });
  expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
});
