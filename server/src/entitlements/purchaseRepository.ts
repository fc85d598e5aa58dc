import type { Store } from "../../../api/entitlement";
import type { PurchaseStatus } from "./purchaseVerifier";

export interface Purchase extends PurchaseStatus {
  store: Store;
  /** When the status must next be fetched from the store. */
  refreshAt: Date;
}

export interface PurchaseRepository {
  /** Omits each purchase that another purchase, in any account, supersedes. */
  listPurchases(userId: string): Promise<Purchase[]>;
  findOwnerId(store: Store, purchaseId: string): Promise<string | undefined>;
  /** Inserts or updates the purchase, and makes `userId` its only owner. */
  assignPurchase(userId: string, purchase: Purchase): Promise<void>;
  /** Updates an existing purchase without changing its owner. */
  updatePurchase(purchase: Purchase): Promise<void>;
  /** Changes only `refreshAt`, so that it cannot overwrite a concurrent refresh's status. */
  postponeRefresh(store: Store, purchaseId: string, refreshAt: Date): Promise<void>;
}
