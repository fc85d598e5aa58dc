// Follows expo-iap's src/index.ts and its Swift and Kotlin modules. The OpenIAP libraries below
// those are not in the package, so the stores' own behavior follows its documented types.
import { KEEP_PRODUCT_ID } from "../../../api/entitlement";
import { createCodedError, phone } from "./phone";

export const ErrorCode = {
  AlreadyOwned: "already-owned",
  DeferredPayment: "deferred-payment",
  NetworkError: "network-error",
  NotPrepared: "not-prepared",
  Pending: "pending",
  UserCancelled: "user-cancelled",
};

function createInitialState() {
  return {
    isConnected: false,
    paymentResult: "purchased" as "purchased" | "pending" | "cancelled" | "failed",
    purchaseState: null as "purchased" | "pending" | null,
    isFinished: false,
    requestedOfferToken: null as string | null,
    isSettingsPageOpen: false,
    purchaseListeners: new Set<(purchase: unknown) => void>(),
    errorListeners: new Set<(error: unknown) => void>(),
  };
}

export const appStore = createInitialState();

export function resetAppStore() {
  Object.assign(appStore, createInitialState());
}

function assertConnected() {
  if (!appStore.isConnected) throw createCodedError(ErrorCode.NotPrepared, "Billing is not ready");
}

function createPlayOffer(offerTokenAndroid: string, prices: string[]) {
  const pricingPhaseList = prices.map((formattedPrice) => ({ formattedPrice }));
  return { offerTokenAndroid, displayPrice: prices[0], pricingPhasesAndroid: { pricingPhaseList } };
}

function listPurchases() {
  const { purchaseState, isFinished } = appStore;
  if (purchaseState === null) return [];
  const purchase = { id: "1", productId: KEEP_PRODUCT_ID, purchaseState, purchaseToken: "token" };
  return [phone.os === "ios" ? purchase : { ...purchase, isAcknowledgedAndroid: isFinished }];
}

function getPaymentErrorCode() {
  const { paymentResult, purchaseState } = appStore;
  if (paymentResult === "cancelled") return ErrorCode.UserCancelled;
  if (paymentResult === "failed") return ErrorCode.NetworkError;
  if (phone.os === "ios") return paymentResult === "pending" ? ErrorCode.DeferredPayment : null;
  return purchaseState === "purchased" ? ErrorCode.AlreadyOwned : null;
}

export async function initConnection() {
  appStore.isConnected = true;
  return true;
}

export async function fetchProducts({ skus, type }) {
  assertConnected();
  if (type !== "subs" || !skus.includes(KEEP_PRODUCT_ID)) return [];
  if (phone.os === "ios") return [{ id: KEEP_PRODUCT_ID, displayPrice: "19,99 €" }];
  const subscriptionOffers = [
    createPlayOffer("trial", ["Free", "19,99 €"]),
    createPlayOffer("base-plan", ["19,99 €"]),
  ];
  return [{ id: KEEP_PRODUCT_ID, displayPrice: "Free", subscriptionOffers }];
}

/** A failure is both emitted and thrown. */
export async function requestPurchase({ request }) {
  assertConnected();
  const code = getPaymentErrorCode();
  if (code !== null) {
    for (const listener of appStore.errorListeners) listener({ code, message: code });
    throw createCodedError(code, code);
  }
  appStore.requestedOfferToken = request.google.subscriptionOffers[0]?.offerToken ?? null;
  appStore.purchaseState = appStore.paymentResult === "pending" ? "pending" : "purchased";
  for (const listener of appStore.purchaseListeners) listener(listPurchases()[0]);
  return listPurchases();
}

export function purchaseUpdatedListener(listener) {
  appStore.purchaseListeners.add(listener);
  return { remove: () => appStore.purchaseListeners.delete(listener) };
}

export function purchaseErrorListener(listener) {
  appStore.errorListeners.add(listener);
  return { remove: () => appStore.errorListeners.delete(listener) };
}

export async function getAvailablePurchases() {
  assertConnected();
  return listPurchases();
}

export async function getPendingTransactionsIOS() {
  if (phone.os !== "ios") throw new Error("getPendingTransactionsIOS is only available on iOS");
  return appStore.isFinished ? [] : listPurchases();
}

export async function restorePurchases() {
  assertConnected();
}

export async function finishTransaction({ purchase, isConsumable }) {
  assertConnected();
  if (isConsumable || !purchase.purchaseToken) throw new Error("Invalid finishTransaction request");
  appStore.isFinished = true;
}

export async function deepLinkToSubscriptions({ packageNameAndroid }) {
  if (phone.os === "android" && !packageNameAndroid) throw new Error("packageName is required");
  appStore.isSettingsPageOpen = true;
}
