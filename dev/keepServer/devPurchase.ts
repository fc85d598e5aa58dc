// Imported by the browser's billing stand-in: keep this file free of Node APIs.
import type { PurchaseProof } from "../../api/entitlement";

export interface DevPurchase {
  /** Identifies the subscription across renewals. Matches `[\w-]+`. */
  purchaseId: string;
  /** Epoch milliseconds, compared with the server's clock. */
  expiresAt: number;
  /** True after a refund. */
  isRevoked: boolean;
}

const TOKEN_PATTERN = /^dev:([\w-]+):(\d{1,15}):(paid|revoked)$/;

/** Returns a proof that only the dev server accepts. */
export function createDevPurchaseProof({
  purchaseId,
  expiresAt,
  isRevoked,
}: DevPurchase): PurchaseProof {
  const state = isRevoked ? "revoked" : "paid";
  return { store: "apple", purchaseToken: `dev:${purchaseId}:${Math.floor(expiresAt)}:${state}` };
}

export function parseDevPurchaseToken(purchaseToken: string): DevPurchase | null {
  const match = TOKEN_PATTERN.exec(purchaseToken);
  if (match === null) return null;
  const [, purchaseId, expiresAt, state] = match;
  return { purchaseId, expiresAt: Number(expiresAt), isRevoked: state === "revoked" };
}
