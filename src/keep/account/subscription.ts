import type { Entitlement } from "../../../api/entitlement";
import { KEEP_PRODUCT_ID } from "../../../api/entitlement";
import { saveEntitlement } from "../../db/repositories/keepAccounts";
import type { Product, PurchaseOutcome, StorePurchase } from "../../ports/billing";
import type { Unsubscribe } from "../../ports/subscription";
import { rejectOnTimeout } from "../../utils/timeout";
import { createBackgroundTask } from "../backgroundTask";
import type { KeepContext } from "../keepContext";
import { getOnlineSession } from "../keepContext";
import type { PurchaseStatus } from "../keepSlice";
import { setPurchaseStatus } from "../keepSlice";
import type { AccountSession } from "./sessionManager";

const STORE_TIMEOUT_MS = 15_000;

export interface Subscription {
  start(): Unsubscribe;
  /** Allows requests to the store without a session. Called when the user opens Keep. */
  enableStore(): void;
  /** Delivers an unclaimed purchase to the server and reloads the entitlement. Never rejects. */
  refreshEntitlement(): Promise<void>;
  loadProduct(): Promise<Product>;
  purchaseSubscription(): Promise<PurchaseOutcome>;
  /** Resolves to false if the store account has no active subscription. */
  restorePurchase(): Promise<boolean>;
}

export async function recordEntitlement(
  { ports, database, sessions }: KeepContext,
  { userId }: AccountSession,
  entitlement: Entitlement,
): Promise<void> {
  await saveEntitlement(database, userId, { ...entitlement, checkedAt: ports.clock.getNow() });
  await sessions.publishState();
}

export function createSubscription(context: KeepContext, onRefreshed: () => void): Subscription {
  const { store, sessions } = context;
  const { billing, clock } = context.ports;
  let isStoreEnabled = false;
  // A claim moves the purchase between accounts, so a finished one is claimed only on request.
  let isClaimRequested = false;

  function getPurchaseStatus(purchase: StorePurchase | null): PurchaseStatus {
    if (purchase === null || purchase.state === "inactive") return "none";
    if (purchase.state === "pending") return "pending";
    if (!purchase.isFinished) return "paid";
    return isClaimRequested ? "restored" : "claimed";
  }

  function needsClaim(purchase: StorePurchase): boolean {
    return purchase.state !== "pending" && (!purchase.isFinished || isClaimRequested);
  }

  async function claimPurchase(session: AccountSession, purchase: StorePurchase): Promise<void> {
    await recordEntitlement(context, session, await session.client.claimPurchase(purchase.proof));
    isClaimRequested = false;
    store.dispatch(setPurchaseStatus(getPurchaseStatus({ ...purchase, isFinished: true })));
    // Until this call the store keeps reporting the purchase as unfinished, also after a kill.
    if (!purchase.isFinished) await billing.finishPurchase();
  }

  const refreshTask = createBackgroundTask(clock, async () => {
    if (!isStoreEnabled && sessions.getSession() === null) return null;
    // A store outage must not block the entitlement request.
    const purchase = await rejectOnTimeout(billing.currentEntitlement(), STORE_TIMEOUT_MS).catch(
      () => null,
    );
    store.dispatch(setPurchaseStatus(getPurchaseStatus(purchase)));
    const session = await getOnlineSession(context);
    if (session === null) return null;
    try {
      if (purchase !== null && needsClaim(purchase)) await claimPurchase(session, purchase);
    } finally {
      // The account can be entitled through another purchase, even if this one is refused.
      await recordEntitlement(context, session, await session.client.getEntitlement());
      onRefreshed();
    }
    return null;
  });

  return {
    refreshEntitlement: refreshTask.requestRun,

    start() {
      const stopTask = refreshTask.start();
      const unsubscribe = billing.subscribeToChanges(() => void refreshTask.requestRun());
      return () => {
        stopTask();
        unsubscribe();
      };
    },

    enableStore() {
      isStoreEnabled = true;
    },

    async loadProduct() {
      const products = await rejectOnTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
      const product = products.find(({ productId }) => productId === KEEP_PRODUCT_ID);
      if (product === undefined) throw new Error(`The store has no product "${KEEP_PRODUCT_ID}"`);
      return product;
    },

    async purchaseSubscription() {
      const outcome = await billing.purchase(KEEP_PRODUCT_ID);
      if (outcome === "purchased") isClaimRequested = true;
      await refreshTask.requestRun();
      return outcome;
    },

    async restorePurchase() {
      const isFound = (await billing.restore())?.state === "active";
      isClaimRequested = isFound;
      await refreshTask.requestRun();
      return isFound;
    },
  };
}
