import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { createPhotoLibrary } from "../../device/photoLibrary";
import { removeFileSystem, resetFileSystem } from "./doubles/expoFileSystem";
import { PHONE_OSES, setPhone } from "./doubles/phone";
import { addSystemPhoto, resetSystemLibrary, systemLibrary } from "./doubles/systemLibrary";

vi.mock("react-native", () => import("./doubles/reactNative"));
vi.mock("expo-file-system", () => import("./doubles/expoFileSystem"));
vi.mock("expo-media-library", () => import("./doubles/expoMediaLibrary"));
vi.mock("expo-media-library/legacy", () => import("./doubles/expoMediaLibraryLegacy"));
vi.mock("../../modules/local-photos", () => import("./doubles/localPhotos"));

beforeEach(resetFileSystem);
beforeEach(resetSystemLibrary);
afterAll(removeFileSystem);

describe.each(PHONE_OSES)("photo access on %s", (os) => {
  beforeEach(() => setPhone(os));

  test.each(["undetermined", "full", "limited", "denied"] as const)(
    "reports %s",
    async (access) => {
      systemLibrary.access = access;
      expect(await createPhotoLibrary().getAccess()).toBe(access);
    },
  );

  test.each(["full", "limited", "denied"] as const)("returns the answer %s", async (response) => {
    Object.assign(systemLibrary, { access: "undetermined", promptResponse: response });
    expect(await createPhotoLibrary().requestAccess()).toBe(response);
  });

  test("subscribing to changes shows no permission prompt", async () => {
    systemLibrary.access = "undetermined";
    const library = createPhotoLibrary();
    await library.getAccess();
    library.subscribeToChanges(() => {});
    expect(systemLibrary.promptCount).toBe(0);
  });

  test("a listener added before the grant receives later changes", async () => {
    systemLibrary.access = "undetermined";
    const library = createPhotoLibrary();
    const listener = vi.fn();
    library.subscribeToChanges(listener);
    await library.requestAccess();
    addSystemPhoto();
    expect(listener).toHaveBeenCalledOnce();
  });

  test("unsubscribing stops the native observer", async () => {
    const library = createPhotoLibrary();
    await library.getAccess();
    const unsubscribe = library.subscribeToChanges(() => {});
    unsubscribe();
    expect(systemLibrary.changeListeners.size).toBe(0);
  });
});

describe("photo access on Android only", () => {
  test("a denied media location permission still gives full access", async () => {
    setPhone("android", 29);
    systemLibrary.hasMediaLocationPermission = false;
    expect(await createPhotoLibrary().getAccess()).toBe("full");
  });

  test("subscribing without access does not throw on Android 9", async () => {
    setPhone("android", 28);
    systemLibrary.access = "denied";
    const library = createPhotoLibrary();
    await library.getAccess();
    expect(() => library.subscribeToChanges(() => {})).not.toThrow();
  });

  test("the limited picker reports a change when it closes", async () => {
    setPhone("android");
    systemLibrary.access = "limited";
    const library = createPhotoLibrary();
    const listener = vi.fn();
    library.subscribeToChanges(listener);
    await library.presentLimitedPicker();
    expect(listener).toHaveBeenCalledOnce();
  });
});

describe.each(PHONE_OSES)("changing the library on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("a confirmed deletion removes the photo", async () => {
    const { id } = addSystemPhoto();
    expect(await createPhotoLibrary().deletePhoto(id)).toBe("deleted");
    expect(systemLibrary.photos).toEqual([]);
  });

  test("a cancelled deletion is not an error", async () => {
    systemLibrary.deleteResponse = "cancelled";
    expect(await createPhotoLibrary().deletePhoto(addSystemPhoto().id)).toBe("cancelled");
  });

  test("a failed deletion rejects", async () => {
    systemLibrary.deleteResponse = "failed";
    await expect(createPhotoLibrary().deletePhoto(addSystemPhoto().id)).rejects.toThrow(/Could/);
  });

  test("a deletion that reports success but keeps the photo rejects", async () => {
    systemLibrary.deleteResponse = "ignored";
    await expect(createPhotoLibrary().deletePhoto(addSystemPhoto().id)).rejects.toThrow(/still/);
  });

  test("a saved photo keeps its EXIF", async () => {
    await createPhotoLibrary().savePhoto("file:///copy.jpg");
    expect(systemLibrary.savedFiles).toEqual([{ uri: "file:///copy.jpg", keepsExif: true }]);
  });
});
