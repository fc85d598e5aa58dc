import type { Store } from "../../../api/entitlement";
import type {
  Purchase,
  PurchaseRepository,
} from "../../../server/src/entitlements/purchaseRepository";
import type { MemoryTables } from "./tables";

function formatKey(store: Store, purchaseId: string): string {
  return `${store}:${purchaseId}`;
}

export function createMemoryPurchaseRepository({ purchases }: MemoryTables): PurchaseRepository {
  function isSuperseded({ store, purchaseId }: Purchase): boolean {
    return [...purchases.values()].some(
      ({ purchase }) => purchase.store === store && purchase.replacedPurchaseId === purchaseId,
    );
  }

  async function updateFields(
    store: Store,
    purchaseId: string,
    values: Partial<Purchase>,
  ): Promise<void> {
    const row = purchases.get(formatKey(store, purchaseId));
    if (row !== undefined) row.purchase = { ...row.purchase, ...values };
  }

  return {
    listPurchases: async (userId) =>
      [...purchases.values()]
        .filter((row) => row.userId === userId && !isSuperseded(row.purchase))
        .map((row) => row.purchase),

    findOwnerId: async (store, purchaseId) => purchases.get(formatKey(store, purchaseId))?.userId,

    async assignPurchase(userId, purchase) {
      purchases.set(formatKey(purchase.store, purchase.purchaseId), { userId, purchase });
    },

    updatePurchase: (purchase) => updateFields(purchase.store, purchase.purchaseId, purchase),

    postponeRefresh: (store, purchaseId, refreshAt) =>
      updateFields(store, purchaseId, { refreshAt }),
  };
}
