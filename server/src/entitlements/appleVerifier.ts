import type {
  AppStoreServerAPIClient,
  LastTransactionsItem,
  SignedDataVerifier,
} from "@apple/app-store-server-library";
import {
  APIError,
  APIException,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import { z } from "zod";

import { KEEP_PRODUCT_ID } from "../../../api/entitlement";
import { ApiError } from "../http/apiError";
import type { PurchaseStatus, PurchaseVerifier } from "./purchaseVerifier";

const UNKNOWN_TRANSACTION_ERRORS = new Set<number | null>([
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
]);

const keepTransactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.literal(KEEP_PRODUCT_ID),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

type KeepTransaction = z.infer<typeof keepTransactionSchema>;

function rethrowProofError(error: unknown): never {
  const isRejected =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  if (!isRejected) throw error;
  const reason = VerificationStatus[error.status];
  throw new ApiError("invalid_purchase", `The signed transaction failed verification: ${reason}.`);
}

function rethrowRequestError(error: unknown): never {
  if (!(error instanceof APIException)) throw error;
  if (UNKNOWN_TRANSACTION_ERRORS.has(error.apiError)) {
    throw new ApiError("invalid_purchase", "The App Store has no such transaction.");
  }
  throw new ApiError("store_unavailable", `The App Store returned HTTP ${error.httpStatusCode}.`);
}

/** `signedDataVerifier` checks the certificate chain, the bundle id and the environment. */
export function createAppleVerifier(
  signedDataVerifier: SignedDataVerifier,
  apiClient: AppStoreServerAPIClient,
): PurchaseVerifier {
  async function decodeTransaction(signedTransaction: string): Promise<KeepTransaction> {
    const payload = await signedDataVerifier.verifyAndDecodeTransaction(signedTransaction);
    const { data: transaction } = keepTransactionSchema.safeParse(payload);
    if (transaction === undefined) {
      throw new ApiError("invalid_purchase", `The transaction is not for "${KEEP_PRODUCT_ID}".`);
    }
    return transaction;
  }

  async function fetchSubscription(originalTransactionId: string): Promise<LastTransactionsItem> {
    const { data: groups = [] } = await apiClient
      .getAllSubscriptionStatuses(originalTransactionId)
      .catch(rethrowRequestError);
    const subscription = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
    if (subscription === undefined)
      throw new ApiError("invalid_purchase", "The App Store has no such subscription.");
    return subscription;
  }

  async function getGracePeriodEnd({
    status,
    signedRenewalInfo,
  }: LastTransactionsItem): Promise<number | undefined> {
    if (status !== Status.BILLING_GRACE_PERIOD || signedRenewalInfo === undefined) return undefined;
    const renewalInfo = await signedDataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return renewalInfo.gracePeriodExpiresDate;
  }

  async function fetchStatus(originalTransactionId: string): Promise<PurchaseStatus> {
    const subscription = await fetchSubscription(originalTransactionId);
    const { status, signedTransactionInfo = "" } = subscription;
    const transaction = await decodeTransaction(signedTransactionInfo);
    const hasAccess = status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD;
    return {
      purchaseId: originalTransactionId,
      productId: transaction.productId,
      expiresAt: new Date((await getGracePeriodEnd(subscription)) ?? transaction.expiresDate),
      isInGoodStanding: hasAccess && transaction.revocationDate === undefined,
      replacedPurchaseId: null,
    };
  }

  return {
    fetchStatus,

    async verifyProof(signedTransaction) {
      const transaction = await decodeTransaction(signedTransaction).catch(rethrowProofError);
      // The signature stays valid after a refund, so the proof only identifies the subscription.
      return fetchStatus(transaction.originalTransactionId);
    },
  };
}
