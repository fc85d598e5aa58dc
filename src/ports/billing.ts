import type { PurchaseProof } from "../../api/entitlement";
import type { Unsubscribe } from "./subscription";

export interface Product {
  productId: string;
  /** The recurring price, localized by the store. */
  displayPrice: string;
}

export type PurchaseOutcome = "purchased" | "pending" | "cancelled";

/** The subscription of the phone's store account. Only the backend grants an entitlement. */
export interface StorePurchase {
  state: "active" | "pending" | "inactive";
  proof: PurchaseProof;
  /** False until `finishPurchase`. The store remembers this across launches. */
  isFinished: boolean;
}

/** The app store's billing. It does not connect until a method that returns a promise is called. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Shows the store's payment sheet. Rejects if the purchase fails. */
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Synchronizes with the store, which may ask the user to authenticate. */
  restore(): Promise<StorePurchase | null>;
  /** Never prompts. */
  currentEntitlement(): Promise<StorePurchase | null>;
  /** Acknowledges the current purchase. Google Play refunds one left unfinished for three days. */
  finishPurchase(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  /** Reports a transaction, such as a renewal or the approval of a pending purchase. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
