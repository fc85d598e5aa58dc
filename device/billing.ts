import { applicationId } from "expo-application";
import type { ProductSubscription, Purchase, SubscriptionOffer } from "expo-iap";
import * as Iap from "expo-iap";
import { Platform } from "react-native";

import { KEEP_PRODUCT_ID } from "../api/entitlement";
import type { Billing, PurchaseOutcome, StorePurchase } from "../src/ports/billing";

const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  [Iap.ErrorCode.UserCancelled, "cancelled"],
  [Iap.ErrorCode.DeferredPayment, "pending"],
  [Iap.ErrorCode.Pending, "pending"],
  [Iap.ErrorCode.AlreadyOwned, "purchased"],
]);

/** Called before each operation: it is a no-op while connected, and Play can disconnect. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error("initConnection returned false");
}

async function fetchSubscriptions(productId: string): Promise<ProductSubscription[]> {
  await connectToStore();
  return (await Iap.fetchProducts({ skus: [productId], type: "subs" })) as ProductSubscription[];
}

/** On Play, the base plan is the offer with no introductory phase. Undefined on iOS. */
function findBasePlan(product: ProductSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function isKeepPurchase(purchase: Purchase): boolean {
  return purchase.productId === KEEP_PRODUCT_ID;
}

async function findPurchase(): Promise<Purchase | undefined> {
  await connectToStore();
  return (await Iap.getAvailablePurchases()).find(isKeepPurchase);
}

async function isFinished(purchase: Purchase): Promise<boolean> {
  if (Platform.OS === "ios") {
    const unfinishedTransactions = await Iap.getPendingTransactionsIOS();
    return !unfinishedTransactions.some(({ id }) => id === purchase.id);
  }
  return "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid === true;
}

async function getStorePurchase(): Promise<StorePurchase | null> {
  const purchase = await findPurchase();
  if (!purchase?.purchaseToken) return null;
  return {
    // Neither store lists an expired or refunded subscription as available.
    state: purchase.purchaseState === "purchased" ? "active" : "pending",
    proof: {
      store: Platform.OS === "ios" ? "apple" : "google",
      purchaseToken: purchase.purchaseToken,
    },
    isFinished: await isFinished(purchase),
  };
}

/** expo-iap reports the result through its listeners, and some failures only by rejecting. */
async function requestSubscription(product: ProductSubscription): Promise<Purchase> {
  const sku = product.id;
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        // Buying an active subscription again delivers a transaction that was seen before.
        Iap.purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        Iap.purchaseErrorListener(reject),
      );
      Iap.requestPurchase({
        type: "subs",
        request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
      }).catch(reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

export function createBilling(): Billing {
  return {
    currentEntitlement: getStorePurchase,

    async getProducts() {
      return (await fetchSubscriptions(KEEP_PRODUCT_ID)).map((product) => ({
        productId: product.id,
        displayPrice: (findBasePlan(product) ?? product).displayPrice,
      }));
    },

    async purchase(productId) {
      const [product] = await fetchSubscriptions(productId);
      if (product === undefined) throw new Error(`The store has no product "${productId}"`);
      try {
        const { purchaseState } = await requestSubscription(product);
        return purchaseState === "purchased" ? "purchased" : "pending";
      } catch (error) {
        const outcome = OUTCOMES_BY_ERROR_CODE.get((error as { code?: unknown }).code);
        if (outcome === undefined) throw error;
        return outcome;
      }
    },

    async restore() {
      await connectToStore();
      await Iap.restorePurchases();
      return getStorePurchase();
    },

    async finishPurchase() {
      const purchase = await findPurchase();
      if (purchase !== undefined) await Iap.finishTransaction({ purchase, isConsumable: false });
    },

    async openSubscriptionSettings() {
      await connectToStore();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: KEEP_PRODUCT_ID,
        packageNameAndroid: applicationId,
      });
    },

    subscribeToChanges(listener) {
      const subscription = Iap.purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
