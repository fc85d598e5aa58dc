import { KEEP_PRODUCT_ID } from "../../api/entitlement";
import type { Billing, PurchaseOutcome, StorePurchase } from "../../src/ports/billing";
import type { Clock } from "../../src/ports/clock";
import { DAY_MS } from "../../src/time/calendarDate";
import { createDevPurchaseProof } from "../keepServer/devPurchase";

/** "cancelled" is a subscription that the store has revoked, as after a refund. */
export const SUBSCRIPTION_STATES = ["none", "pending", "active", "expired", "cancelled"] as const;
export const PAYMENT_RESULTS = ["purchased", "cancelled", "pending", "failed"] as const;

export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];
export type PaymentResult = PurchaseOutcome | "failed";

export interface SwitchableBilling extends Billing {
  getSubscriptionState(): SubscriptionState;
  /** Issues an unfinished transaction, which the app forwards to the server once signed in. */
  setSubscriptionState(state: SubscriptionState): void;
  getPaymentResult(): PaymentResult;
  /** Sets the result of later `purchase` calls. */
  setPaymentResult(result: PaymentResult): void;
  /** The number of calls that would have reached a real store. */
  getRequestCount(): number;
}

interface BillingRecord {
  purchaseId: string;
  subscriptionState: SubscriptionState;
  paymentResult: PaymentResult;
  expiresAt: number;
  isFinished: boolean;
}

const STORAGE_KEY = "perennial.billing";
const SUBSCRIPTION_DURATION_MS = 365 * DAY_MS;

function toStorePurchase(record: BillingRecord): StorePurchase | null {
  const { purchaseId, subscriptionState: state, expiresAt, isFinished } = record;
  if (state === "none") return null;
  return {
    state: state === "active" || state === "pending" ? state : "inactive",
    proof: createDevPurchaseProof({ purchaseId, expiresAt, isRevoked: state === "cancelled" }),
    isFinished,
  };
}

export function createSwitchableBilling(
  clock: Pick<Clock, "getNow">,
  storage: Pick<Storage, "getItem" | "setItem">,
): SwitchableBilling {
  const listeners = new Set<() => void>();
  let requestCount = 0;
  let record: BillingRecord = {
    purchaseId: Math.random().toString(36).slice(2),
    subscriptionState: "none",
    paymentResult: "purchased",
    expiresAt: 0,
    isFinished: true,
    ...JSON.parse(storage.getItem(STORAGE_KEY) ?? "{}"),
  };

  function updateRecord(changes: Partial<BillingRecord>): void {
    record = { ...record, ...changes };
    storage.setItem(STORAGE_KEY, JSON.stringify(record));
  }

  function setSubscriptionState(subscriptionState: SubscriptionState): void {
    // The server reads the real time and the app reads `clock`; the state must hold on both.
    const expiresAt =
      subscriptionState === "expired"
        ? Math.min(Date.now(), clock.getNow()) - DAY_MS
        : Math.max(Date.now(), clock.getNow()) + SUBSCRIPTION_DURATION_MS;
    updateRecord({ subscriptionState, expiresAt, isFinished: false });
    for (const listener of listeners) listener();
  }

  async function handleRequest<Result>(getResult: () => Result): Promise<Result> {
    requestCount += 1;
    return getResult();
  }

  function completePayment(): PurchaseOutcome {
    const { paymentResult } = record;
    if (paymentResult === "failed") throw new Error('paymentResult is "failed"');
    if (paymentResult === "purchased") setSubscriptionState("active");
    if (paymentResult === "pending") setSubscriptionState("pending");
    return paymentResult;
  }

  return {
    getProducts: () =>
      handleRequest(() => [{ productId: KEEP_PRODUCT_ID, displayPrice: "$19.99" }]),
    purchase: () => handleRequest(completePayment),
    restore: () => handleRequest(() => toStorePurchase(record)),
    currentEntitlement: () => handleRequest(() => toStorePurchase(record)),
    finishPurchase: () => handleRequest(() => updateRecord({ isFinished: true })),
    openSubscriptionSettings: () => handleRequest(() => undefined),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getSubscriptionState: () => record.subscriptionState,
    setSubscriptionState,
    getPaymentResult: () => record.paymentResult,
    setPaymentResult: (paymentResult) => updateRecord({ paymentResult }),
    getRequestCount: () => requestCount,
  };
}
