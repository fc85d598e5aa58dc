import { describe, expect, test } from "vitest";

import { MINUTE_MS } from "../../src/time/calendarDate";
import {
  createSubscriber,
  createSubscriberWithCopies,
  createUser,
  OTHER_PICTURE,
  PICTURE,
} from "./simulation/createSubscriber";
import { createPhoto } from "./simulation/simulatedPhone";

const CROPPED_PICTURE = { ...PICTURE, isCropped: true };

async function createSubscriberWithFault(fault, options = {}) {
  const user = await createSubscriber();
  user.server.setFault(fault, { route: "uploadCopy", ...options });
  await user.openToday();
  return user;
}

async function exhaustAttempts(user) {
  for (const minutes of [1, 5, 30, 30]) await user.advanceTime(minutes * MINUTE_MS);
}

function getServerCopy(user) {
  return [...user.server.accounts[0].copies.values()][0].copy;
}

describe("what is uploaded", () => {
  test("a surfaced memory is stored", async () => {
    const user = await createSubscriberWithCopies();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
    expect(await user.getFirstAsset()).toMatchObject({ hasStoredCopy: true });
  });

  test("a scanned photo that has not surfaced is not uploaded", async () => {
    const user = await createSubscriber();
    await user.runAction(() => user.phone.scanToday());
    expect(user.server.countRequests("uploadCopy")).toBe(0);
  });

  test("surfacing again uploads nothing more", async () => {
    const user = await createSubscriberWithCopies();
    await user.relaunchApp();
    await user.openToday();
    expect(user.server.countRequests("uploadCopy")).toBe(1);
  });

  test.each([
    ["a photo that Strict would leave out", { docScore: 0.5 }],
    ["an unscored photo", { isUnscorable: true }],
  ])("%s is shown and not uploaded", async (_name, traits) => {
    const user = await createSubscriberWithCopies({
      photos: [createPhoto({ ...PICTURE, ...traits })],
    });
    expect(await user.phone.listMemories()).toHaveLength(1);
    expect(user.server.countRequests("uploadCopy")).toBe(0);
  });

  test("a document marked as a memory is not uploaded", async () => {
    const user = await createSubscriberWithCopies({
      photos: [createPhoto({ ...PICTURE, docScore: 0.6 })],
    });
    await user.phone.services.curation.setMarkedAsMemory((await user.getFirstAsset()).id, true);
    await user.openToday();
    expect(user.server.countRequests("uploadCopy")).toBe(0);
  });

  test("a screenshot is refused even if it is reported as surfaced", async () => {
    const user = await createSubscriberWithCopies({
      photos: [createPhoto(PICTURE, { hasScreenshotFlag: true })],
    });
    const { days, events } = user.phone.services;
    const [{ asset }] = (await days.loadDay("2027-01-08")).exclusions;
    await user.runAction(() => events.emit("memoriesSurfaced", { assets: [asset] }));
    expect(user.server.countRequests("uploadCopy")).toBe(0);
  });

  test("a queued photo that is cropped to a document is not uploaded", async () => {
    const user = await createSubscriber();
    await user.setOnline(false);
    await user.openToday();
    user.editFirstPhoto({ ...CROPPED_PICTURE, docScore: 0.9 }, { width: 900 });
    await user.setOnline(true);
    await user.phone.scanToday();
    await exhaustAttempts(user);
    expect(user.server.countRequests("uploadCopy")).toBe(0);
  });

  test("subscribing after seeing Today keeps today's memories", async () => {
    const user = await createUser();
    await user.openToday();
    await user.signIn();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("the capture time keeps its offset and milliseconds", async () => {
    const takenAt = "2022-01-08T21:30:01.250-05:00";
    const user = await createSubscriberWithCopies({ photos: [createPhoto(PICTURE, { takenAt })] });
    expect(getServerCopy(user).takenAt).toBe(takenAt);
  });
});

describe("edits", () => {
  test("a crop replaces the copy", async () => {
    const user = await createSubscriberWithCopies();
    user.editFirstPhoto(CROPPED_PICTURE, { width: 3500 });
    await user.openToday();
    expect(user.phone.listServerPictures()).toEqual([CROPPED_PICTURE]);
  });

  test("another photo that takes over the id does not overwrite a last copy", async () => {
    const user = await createSubscriberWithCopies();
    await user.deleteFirstPhotoOutsideApp();
    user.phone.library.addPhoto(createPhoto(PICTURE, { uri: JSON.stringify(OTHER_PICTURE) }));
    await user.openToday();
    expect(user.phone.listServerPictures()).toEqual([OTHER_PICTURE, PICTURE]);
    expect(await user.phone.listMemories()).toHaveLength(2);
  });
});

describe("failures", () => {
  test("being offline consumes no attempt", async () => {
    const user = await createSubscriber();
    await user.setOnline(false);
    await user.openToday();
    await exhaustAttempts(user);
    expect(user.phone.state.summary).toMatchObject({ pendingCount: 1, delayedCount: 0 });
    await user.setOnline(true);
    expect(user.phone.state.summary).toMatchObject({ pendingCount: 0, storedCount: 1 });
  });

  test.each(["internal_error", "timeout"])(
    "%s is retried after 1, 5, 30 and 30 minutes",
    async (fault) => {
      const user = await createSubscriberWithFault(fault);
      for (const [index, minutes] of [1, 5, 30, 30].entries()) {
        await user.advanceTime(minutes * MINUTE_MS - 1);
        expect(user.server.countRequests("uploadCopy")).toBe(index + 1);
        await user.advanceTime(1);
        expect(user.server.countRequests("uploadCopy")).toBe(index + 2);
      }
    },
  );

  test("the fifth failure is final", async () => {
    const user = await createSubscriberWithFault("internal_error");
    await exhaustAttempts(user);
    await user.relaunchApp();
    await user.openToday();
    await exhaustAttempts(user);
    expect(user.server.countRequests("uploadCopy")).toBe(5);
    expect(user.phone.state.summary).toMatchObject({
      failedCount: 1,
      failureReason: "unreachable",
    });
  });

  test("Retry uploads a failed copy", async () => {
    const user = await createSubscriberWithFault("internal_error", { requestCount: 5 });
    await exhaustAttempts(user);
    await user.runAction(() => user.phone.keep.retryUploads());
    expect(user.phone.state.summary).toMatchObject({ failedCount: 0, storedCount: 1 });
  });

  test.each([
    ["image_corrupt", "rejected"],
    ["rate_limited", "rejected"],
    ["quota_exceeded", "quota"],
  ])("the refusal %s fails the copy at once", async (code, failureReason) => {
    const user = await createSubscriberWithFault(code);
    expect(user.phone.state.summary).toMatchObject({ failedCount: 1, failureReason });
  });

  test("a relaunch does not shorten a retry delay", async () => {
    const user = await createSubscriberWithFault("internal_error", { requestCount: 1 });
    await user.relaunchApp();
    expect(user.phone.listServerPictures()).toEqual([]);
    await user.advanceTime(MINUTE_MS);
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("setting the clock back does not postpone a retry", async () => {
    const user = await createSubscriberWithFault("internal_error", { requestCount: 1 });
    user.phone.clock.setTime("2026-01-08T09:00:00Z");
    await user.resumeApp();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("an unreadable original does not block the others", async () => {
    const user = await createSubscriber({
      photos: [createPhoto(PICTURE), createPhoto(OTHER_PICTURE)],
    });
    await user.phone.scanToday();
    user.editFirstPhoto(PICTURE, { isUnreadable: true });
    await user.openToday();
    expect(user.phone.listServerPictures()).toEqual([OTHER_PICTURE]);
  });

  test("a copy whose reply was lost is shown after its original is deleted", async () => {
    const user = await createSubscriberWithFault("lost-reply", { requestCount: 1 });
    await user.deleteFirstPhotoOutsideApp();
    await user.advanceTime(MINUTE_MS);
    expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
  });

  test("a queued photo that is deleted leaves the queue", async () => {
    const user = await createSubscriberWithFault("internal_error", { requestCount: 1 });
    await user.deleteFirstPhotoOutsideApp();
    await user.advanceTime(MINUTE_MS);
    expect(user.phone.state.summary).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  test("a kill in mid-upload resumes at the next launch", async () => {
    const user = await createSubscriber();
    const { process } = user.phone;
    user.server.onRequest = () => process.kill();
    user.server.setFault("timeout", { requestCount: 1 });
    await user.openToday();
    expect(user.phone.listServerPictures()).toEqual([]);
    await user.relaunchApp();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });
});

describe("expiry", () => {
  test("it stops uploads, and renewal resumes them", async () => {
    const user = await createSubscriber();
    user.server.accounts[0].isEntitled = false;
    await user.openToday();
    await exhaustAttempts(user);
    expect(user.server.countRequests("uploadCopy")).toBe(1);
    user.server.accounts[0].isEntitled = true;
    await user.resumeApp();
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });
});
