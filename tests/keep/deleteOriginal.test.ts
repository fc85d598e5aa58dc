import { describe, expect, test } from "vitest";

import {
  createSubscriber,
  createSubscriberWithCopies,
  PICTURE,
} from "./simulation/createSubscriber";

function damageServerImage(user) {
  for (const entry of user.server.accounts[0].copies.values()) entry.image = Buffer.from("{}");
}

test("the memory shows from its copy, offline and with the cache purged", async () => {
  const user = await createSubscriberWithCopies();
  expect(await user.deleteFirstOriginal()).toBe("deleted");
  await user.setOnline(false);
  await user.phone.files.fileStorage.deletePath("cache/keep");
  await user.relaunchApp();
  expect(user.phone.listLibraryPictures()).toEqual([]);
  expect(await user.getFirstAsset()).toMatchObject({
    source: { kind: "copy" },
    hasStoredCopy: true,
  });
  expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
});

test("cancelling the system's confirmation changes nothing", async () => {
  const user = await createSubscriberWithCopies();
  const assetBefore = await user.getFirstAsset();
  user.phone.library.setDeletionResponse("cancelled");
  expect(await user.deleteFirstOriginal()).toBe("cancelled");
  expect(await user.getFirstAsset()).toEqual(assetBefore);
  expect(user.phone.listRetainedPictures()).toEqual([]);
});

test("a copy that the server loses afterwards is uploaded again from the phone", async () => {
  const user = await createSubscriberWithCopies();
  await user.deleteFirstOriginal();
  user.server.accounts[0].copies.clear();
  await user.resumeApp();
  expect(user.phone.listServerPictures()).toEqual([PICTURE]);
});

describe("the copy is uploaded again first", () => {
  test("if the server has lost it", async () => {
    const user = await createSubscriberWithCopies();
    user.server.accounts[0].copies.clear();
    expect(await user.deleteFirstOriginal()).toBe("deleted");
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("if it is damaged", async () => {
    const user = await createSubscriberWithCopies();
    damageServerImage(user);
    expect(await user.deleteFirstOriginal()).toBe("deleted");
    expect(user.phone.listServerPictures()).toEqual([PICTURE]);
  });

  test("if the photo has an edit that no scan can see", async () => {
    const user = await createSubscriberWithCopies();
    const filteredPicture = { ...PICTURE, filterCount: 1 };
    user.editFirstPhoto(filteredPicture);
    expect(await user.deleteFirstOriginal()).toBe("deleted");
    expect(user.phone.listServerPictures()).toEqual([filteredPicture]);
  });
});

describe("the original stays", () => {
  async function expectOriginalRetained(user, expectedResult: string) {
    expect(await user.deleteFirstOriginal().catch(() => "rejected")).toBe(expectedResult);
    expect(user.phone.library.getCallCount("deletePhoto")).toBe(0);
  }

  test("while offline", async () => {
    const user = await createSubscriberWithCopies();
    await user.setOnline(false);
    await expectOriginalRetained(user, "offline");
  });

  test("if the subscription has expired since the last check", async () => {
    const user = await createSubscriberWithCopies();
    user.server.accounts[0].isEntitled = false;
    await expectOriginalRetained(user, "not-subscribed");
  });

  test("while the copy is queued", async () => {
    const user = await createSubscriber();
    user.server.setFault("lost-reply", { route: "uploadCopy" });
    await user.openToday();
    await expectOriginalRetained(user, "not-verified");
  });

  test("if the verification request fails", async () => {
    const user = await createSubscriberWithCopies();
    user.server.setFault("storage_unavailable", { route: "verifyCopy" });
    await expectOriginalRetained(user, "rejected");
  });

  test("if the server damages the repaired copy too", async () => {
    const user = await createSubscriberWithCopies();
    user.server.onRequest = () => damageServerImage(user);
    await expectOriginalRetained(user, "not-verified");
  });

  test("if the phone has no space for the copy", async () => {
    const user = await createSubscriberWithCopies();
    user.phone.files.disk.isFull = true;
    await expectOriginalRetained(user, "rejected");
  });

  test("if its library id now belongs to another photo", async () => {
    const user = await createSubscriberWithCopies();
    user.editFirstPhoto({ pictureId: 1 }, { fileName: "new.jpg", takenAt: "2027-01-08T08:00:00Z" });
    await expectOriginalRetained(user, "not-verified");
  });

  test("if it is cropped during the check", async () => {
    const user = await createSubscriberWithCopies();
    damageServerImage(user);
    user.server.onRequest = (route) => {
      if (route === "uploadCopy")
        user.editFirstPhoto({ ...PICTURE, isCropped: true }, { width: 3500 });
    };
    await expectOriginalRetained(user, "not-verified");
  });
});
