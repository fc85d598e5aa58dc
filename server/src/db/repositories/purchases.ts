import type { Pool } from "pg";

import type { Store } from "../../../../api/entitlement";
import type { Purchase, PurchaseRepository } from "../../entitlements/purchaseRepository";
import { selectPurchases } from "../preparedQueries";
import type { Connection } from "../schema";

export function createPurchaseRepository(db: Connection, pool: Pool): PurchaseRepository {
  async function updateColumns(
    store: Store,
    purchaseId: string,
    values: Partial<Purchase>,
  ): Promise<void> {
    await db
      .updateTable("purchases")
      .set(values)
      .where("store", "=", store)
      .where("purchaseId", "=", purchaseId)
      .execute();
  }

  return {
    listPurchases: (userId) => selectPurchases(pool, userId),

    async findOwnerId(store, purchaseId) {
      const row = await db
        .selectFrom("purchases")
        .select("userId")
        .where("store", "=", store)
        .where("purchaseId", "=", purchaseId)
        .executeTakeFirst();
      return row?.userId;
    },

    async assignPurchase(userId, purchase) {
      const row = { ...purchase, userId };
      await db
        .insertInto("purchases")
        .values(row)
        .onConflict((conflict) => conflict.columns(["store", "purchaseId"]).doUpdateSet(row))
        .execute();
    },

    updatePurchase: (purchase) => updateColumns(purchase.store, purchase.purchaseId, purchase),

    postponeRefresh: (store, purchaseId, refreshAt) =>
      updateColumns(store, purchaseId, { refreshAt }),
  };
}
