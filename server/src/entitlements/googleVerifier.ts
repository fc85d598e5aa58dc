import type { androidpublisher_v3 } from "@googleapis/androidpublisher";
import { z } from "zod";

import { KEEP_PRODUCT_ID } from "../../../api/entitlement";
import { ApiError } from "../http/apiError";
import type { PurchaseStatus, PurchaseVerifier } from "./purchaseVerifier";
import { STORE_TIMEOUT_MS } from "./purchaseVerifier";

// "Canceled" means that renewal is off; access lasts until the expiry time.
const STATES_WITH_ACCESS = new Set([
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_CANCELED",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
]);

/** The token is malformed, unknown, for another app, or long expired. */
const REJECTION_STATUS_CODES = new Set([400, 404, 410]);

const httpErrorSchema = z.object({ status: z.number() });

export interface GoogleVerifierOptions {
  publisher: androidpublisher_v3.Androidpublisher;
  packageName: string;
  /** If true, only license testers' purchases are accepted; if false, only paid ones. */
  isSandbox: boolean;
}

function rethrowRequestError(error: unknown): never {
  const { data: httpError } = httpErrorSchema.safeParse(error);
  if (httpError === undefined) throw error;
  const code = REJECTION_STATUS_CODES.has(httpError.status)
    ? "invalid_purchase"
    : "store_unavailable";
  throw new ApiError(code, `Google Play returned HTTP ${httpError.status}.`);
}

export function createGoogleVerifier({
  publisher,
  packageName,
  isSandbox,
}: GoogleVerifierOptions): PurchaseVerifier {
  async function fetchStatus(token: string): Promise<PurchaseStatus> {
    const { data: subscription } = await publisher.purchases.subscriptionsv2
      .get({ packageName, token }, { timeout: STORE_TIMEOUT_MS, retry: false })
      .catch(rethrowRequestError);

    if (Boolean(subscription.testPurchase) !== isSandbox) {
      throw new ApiError("invalid_purchase", "The purchase is from another store environment.");
    }
    const lineItem = subscription.lineItems?.find(({ productId }) => productId === KEEP_PRODUCT_ID);
    if (lineItem === undefined) {
      throw new ApiError("invalid_purchase", `The purchase is not for "${KEEP_PRODUCT_ID}".`);
    }
    const state = subscription.subscriptionState ?? "";
    // A purchase that awaits payment has no expiry time, and supersedes nothing until it is paid.
    const isUnpaid = state.startsWith("SUBSCRIPTION_STATE_PENDING");
    return {
      purchaseId: token,
      productId: KEEP_PRODUCT_ID,
      expiresAt: new Date(lineItem.expiryTime ?? Date.now()),
      isInGoodStanding: STATES_WITH_ACCESS.has(state),
      replacedPurchaseId: isUnpaid ? null : (subscription.linkedPurchaseToken ?? null),
    };
  }

  return { fetchStatus, verifyProof: fetchStatus };
}
