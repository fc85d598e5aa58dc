import { KEEP_PRODUCT_ID } from "../../api/entitlement";
import type {
  PurchaseStatus,
  PurchaseVerifier,
} from "../../server/src/entitlements/purchaseVerifier";
import { ApiError } from "../../server/src/http/apiError";
import { parseDevPurchaseToken } from "./devPurchase";

/** Accepts proofs from `createDevPurchaseProof`. The latest proof of a purchase sets its status. */
export function createDevVerifier(): PurchaseVerifier {
  const statuses = new Map<string, PurchaseStatus>();

  return {
    async verifyProof(purchaseToken) {
      const purchase = parseDevPurchaseToken(purchaseToken);
      if (purchase === null)
        throw new ApiError("invalid_purchase", "purchaseToken is not a dev purchase token.");
      const status = {
        purchaseId: purchase.purchaseId,
        productId: KEEP_PRODUCT_ID,
        expiresAt: new Date(purchase.expiresAt),
        isInGoodStanding: !purchase.isRevoked,
        replacedPurchaseId: null,
      };
      statuses.set(status.purchaseId, status);
      return status;
    },

    async fetchStatus(purchaseId) {
      const status = statuses.get(purchaseId);
      // Treated as a store outage, so a purchase that PostgreSQL kept across a restart lasts until it expires.
      if (status === undefined)
        throw new Error("No proof for purchaseId was received since startup.");
      return status;
    },
  };
}
