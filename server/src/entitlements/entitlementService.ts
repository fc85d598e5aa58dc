import { maxBy, withTimeout } from "es-toolkit";

import type { Entitlement, PurchaseProof, Store } from "../../../api/entitlement";
import type { ServiceContext } from "../dependencies";
import { ApiError, hasErrorCode } from "../http/apiError";
import { HOUR_MS, MINUTE_MS } from "../limits";
import type { Purchase } from "./purchaseRepository";
import type { PurchaseStatus, PurchaseVerifier } from "./purchaseVerifier";
import { STORE_TIMEOUT_MS } from "./purchaseVerifier";

/** Bounds how long a refund goes undetected. */
const ACTIVE_REFRESH_INTERVAL_MS = HOUR_MS;
/** Bounds how long a late renewal goes undetected, and spaces requests to a failing store. */
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

function isActive(status: PurchaseStatus, now: number): boolean {
  return status.isInGoodStanding && status.expiresAt.getTime() > now;
}

/** An active purchase is refreshed at its expiry at the latest, so a renewal leaves no gap. */
function computeRefreshTime(status: PurchaseStatus, now: number, activeIntervalMs: number): Date {
  if (!isActive(status, now)) return new Date(now + RETRY_INTERVAL_MS);
  return new Date(Math.min(now + activeIntervalMs, status.expiresAt.getTime()));
}

function toPurchase(store: Store, status: PurchaseStatus, now: number): Purchase {
  const refreshAt = computeRefreshTime(status, now, ACTIVE_REFRESH_INTERVAL_MS);
  return { ...status, store, refreshAt };
}

function toEntitlement(purchases: Purchase[], now: number): Entitlement {
  const activePurchases = purchases.filter((purchase) => isActive(purchase, now));
  const active = activePurchases.length > 0;
  const latest = maxBy(active ? activePurchases : purchases, ({ expiresAt }) =>
    expiresAt.getTime(),
  );
  return {
    active,
    productId: latest?.productId ?? null,
    expiresAt: latest?.expiresAt.toISOString() ?? null,
  };
}

export class EntitlementService {
  constructor(private readonly context: ServiceContext) {}

  async getEntitlement(userId: string): Promise<Entitlement> {
    const { database, getTime } = this.context;
    const now = getTime();
    const storedPurchases = await database.purchases.listPurchases(userId);
    const results = await Promise.allSettled(
      storedPurchases.map((purchase) => this.refreshIfDue(purchase, now)),
    );
    const purchases = results
      .filter((result) => result.status === "fulfilled")
      .map(({ value }) => value);
    const entitlement = toEntitlement(purchases, now);
    // A purchase that failed to refresh may have renewed, so "inactive" could be wrong.
    const failure = results.find((result) => result.status === "rejected");
    if (!entitlement.active && failure !== undefined) throw failure.reason;
    return entitlement;
  }

  async requireActiveEntitlement(userId: string): Promise<void> {
    const { active } = await this.getEntitlement(userId);
    if (!active)
      throw new ApiError("entitlement_required", "Uploading requires an active subscription.");
  }

  /** Verifies the proof with its store and moves the purchase to this account. */
  async claimPurchase(
    userId: string,
    { store, purchaseToken }: PurchaseProof,
  ): Promise<Entitlement> {
    const { database, getTime, rateLimits } = this.context;
    await rateLimits.consumeLimit("proofPerAccount", userId);
    const status = await this.queryStore(store, (verifier) => verifier.verifyProof(purchaseToken));
    const ownerId = await database.purchases.findOwnerId(store, status.purchaseId);
    if (ownerId !== undefined && ownerId !== userId) {
      await rateLimits.consumeLimit("transferPerPurchase", `${store}:${status.purchaseId}`);
    }
    await database.purchases.assignPurchase(userId, toPurchase(store, status, getTime()));
    return this.getEntitlement(userId);
  }

  /** While the store is unavailable, an active purchase lasts until its known expiry. */
  private async refreshIfDue(purchase: Purchase, now: number): Promise<Purchase> {
    if (purchase.refreshAt.getTime() > now) return purchase;
    const { database, logger } = this.context;
    try {
      const refreshedPurchase = toPurchase(purchase.store, await this.fetchStatus(purchase), now);
      await database.purchases.updatePurchase(refreshedPurchase);
      return refreshedPurchase;
    } catch (error) {
      if (!hasErrorCode(error, "store_unavailable") || !isActive(purchase, now)) throw error;
      logger.warn({ err: error }, "purchase refresh failed");
      const refreshAt = computeRefreshTime(purchase, now, RETRY_INTERVAL_MS);
      await database.purchases.postponeRefresh(purchase.store, purchase.purchaseId, refreshAt);
      return purchase;
    }
  }

  private async fetchStatus(purchase: Purchase): Promise<PurchaseStatus> {
    const { store, purchaseId } = purchase;
    try {
      return await this.queryStore(store, (verifier) => verifier.fetchStatus(purchaseId));
    } catch (error) {
      if (hasErrorCode(error, "invalid_purchase")) return { ...purchase, isInGoodStanding: false };
      throw error;
    }
  }

  private async queryStore(
    store: Store,
    query: (verifier: PurchaseVerifier) => Promise<PurchaseStatus>,
  ): Promise<PurchaseStatus> {
    const verifier = this.context.purchaseVerifiers[store];
    if (verifier === undefined)
      throw new ApiError("store_unavailable", `Store "${store}" is not configured on this server.`);
    try {
      return await withTimeout(() => query(verifier), STORE_TIMEOUT_MS);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError("store_unavailable", `The request to store "${store}" failed.`, { cause });
    }
  }
}
