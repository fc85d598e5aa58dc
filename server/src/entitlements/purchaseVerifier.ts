import type { Store } from "../../../api/entitlement";

/** A subscription as its store reports it now. */
export interface PurchaseStatus {
  /** Stable across renewals: Apple's original transaction id, or Google Play's purchase token. */
  purchaseId: string;
  productId: string;
  /** The end of the paid period, including any billing grace period. */
  expiresAt: Date;
  /** False if the store withholds access whatever `expiresAt` is, as after a refund. */
  isInGoodStanding: boolean;
  /** The earlier purchase that this one supersedes. Google Play only. */
  replacedPurchaseId: string | null;
}

/**
 * Both methods throw an `ApiError` with the code `invalid_purchase` if the store rejects the
 * purchase. Any other error means that its status is unknown.
 */
export interface PurchaseVerifier {
  verifyProof(purchaseToken: string): Promise<PurchaseStatus>;
  fetchStatus(purchaseId: string): Promise<PurchaseStatus>;
}

/** A store that is not configured has no entry. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;

/** Below the app's request timeout of 30 s. */
export const STORE_TIMEOUT_MS = 10_000;
