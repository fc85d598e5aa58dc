import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { KEEP_PRODUCT_ID } from "../../api/entitlement";
import { createBilling } from "../../device/billing";
import { getStorageUri } from "../../device/fileStorage";
import { createKeepBackend } from "../../device/keepBackend";
import { createSecureStorage } from "../../device/secureStorage";
import { removeFileSystem, resetFileSystem } from "../device/doubles/expoFileSystem";
import { appStore, resetAppStore } from "../device/doubles/expoIap";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  keychainItems,
} from "../device/doubles/expoSecureStore";
import { PHONE_OSES, setPhone } from "../device/doubles/phone";

const { appConfig, sentRequests } = vi.hoisted(() => ({
  appConfig: { extra: {} },
  sentRequests: [],
}));

vi.mock("expo-application", () => ({ applicationId: "app.perennial.photos" }));
vi.mock("expo-constants", () => ({ default: { expoConfig: appConfig } }));
vi.mock("expo-file-system", () => import("../device/doubles/expoFileSystem"));
vi.mock("expo-iap", () => import("../device/doubles/expoIap"));
vi.mock("expo-secure-store", () => import("../device/doubles/expoSecureStore"));
vi.mock("react-native", () => import("../device/doubles/reactNative"));
// The real axios, with a transport that records each request and sends none.
vi.mock("axios", async (importOriginal) => {
  const axios = await importOriginal<typeof import("axios")>();
  async function recordRequest(config) {
    sentRequests.push(config);
    return {
      status: 200,
      statusText: "",
      headers: {},
      config,
      data: { blobPath: "key", bytes: 1 },
    };
  }
  return { ...axios, create: (config) => axios.create({ ...config, adapter: recordRequest }) };
});

describe.each(PHONE_OSES)("billing on %s", (os) => {
  const billing = createBilling();

  beforeEach(() => {
    setPhone(os);
    resetAppStore();
  });

  test("subscribing to changes does not connect to the store", () => {
    createBilling().subscribeToChanges(() => {});
    expect(appStore.isConnected).toBe(false);
  });

  test("the price is the recurring one", async () => {
    expect(await billing.getProducts()).toEqual([
      { productId: KEEP_PRODUCT_ID, displayPrice: "19,99 €" },
    ]);
  });

  test("the purchase is of the plan whose price is shown", async () => {
    await billing.purchase(KEEP_PRODUCT_ID);
    expect(appStore.requestedOfferToken).toBe(os === "android" ? "base-plan" : null);
  });

  test.each(["purchased", "pending", "cancelled"] as const)(
    "a %s payment is reported",
    async (result) => {
      appStore.paymentResult = result;
      expect(await billing.purchase(KEEP_PRODUCT_ID)).toBe(result);
      expect(appStore.purchaseListeners.size + appStore.errorListeners.size).toBe(0);
    },
  );

  test("a failed payment rejects", async () => {
    appStore.paymentResult = "failed";
    await expect(billing.purchase(KEEP_PRODUCT_ID)).rejects.toMatchObject({
      code: "network-error",
    });
  });

  test("buying an owned subscription succeeds", async () => {
    appStore.purchaseState = "purchased";
    expect(await billing.purchase(KEEP_PRODUCT_ID)).toBe("purchased");
  });

  test("a purchase is unfinished until finishPurchase", async () => {
    await billing.purchase(KEEP_PRODUCT_ID);
    expect(await billing.currentEntitlement()).toEqual({
      state: "active",
      proof: { store: os === "ios" ? "apple" : "google", purchaseToken: "token" },
      isFinished: false,
    });
    await billing.finishPurchase();
    expect(await billing.restore()).toMatchObject({ isFinished: true });
  });

  test("a pending payment is not an active purchase", async () => {
    appStore.paymentResult = "pending";
    await billing.purchase(KEEP_PRODUCT_ID);
    expect((await billing.currentEntitlement())?.state).toBe(os === "ios" ? undefined : "pending");
  });
});

describe("secure storage", () => {
  const storage = createSecureStorage();

  test("a value can be read until it is deleted", async () => {
    await storage.setItem("keep.session", "secret");
    expect(await storage.getItem("keep.session")).toBe("secret");
    await storage.deleteItem("keep.session");
    expect(await storage.getItem("keep.session")).toBeNull();
  });

  test("a value does not migrate to another phone", async () => {
    await storage.setItem("key", "secret");
    expect(keychainItems.get("key").keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  });
});

describe("the backend in a release build", () => {
  beforeEach(() => {
    vi.stubGlobal("__DEV__", false);
    sentRequests.length = 0;
    resetFileSystem();
  });
  afterEach(() => vi.restoreAllMocks());
  afterAll(removeFileSystem);

  test.each(["http://keep.example.com", undefined])(
    "it sends nothing to %s",
    async (backendUrl) => {
      appConfig.extra = { backendUrl };
      await expect(createKeepBackend().requestPasswordReset("a@example.com")).rejects.toThrow(
        "https",
      );
      expect(sentRequests).toEqual([]);
    },
  );

  test("it uploads the image by URI, with the bearer token", async () => {
    appConfig.extra = { backendUrl: "https://keep.example.com" };
    const appendPart = vi.spyOn(FormData.prototype, "append");
    const client = createKeepBackend().createAccountClient("secret", () => {});
    await client.uploadCopy("asset-1", { width: 1600 }, "cache/copy.jpg");

    const uri = getStorageUri("cache/copy.jpg");
    expect(appendPart).toHaveBeenLastCalledWith("image", {
      uri,
      name: "copy.jpg",
      type: "image/jpeg",
    });
    expect(sentRequests).toMatchObject([
      { method: "put", url: "/copies/asset-1", headers: { Authorization: "Bearer secret" } },
    ]);
  });
});
