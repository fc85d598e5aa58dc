import type { Store } from "../../../../api/entitlement";
import type { Purchase, PurchaseRepository } from "../../entitlements/purchaseRepository";
import type { Connection } from "../schema";

const PURCHASE_COLUMNS = [
  "store",
  "purchaseId",
  "productId",
  "expiresAt",
  "isInGoodStanding",
  "replacedPurchaseId",
  "refreshAt",
] as const;

export function createPurchaseRepository(db: Connection): PurchaseRepository {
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
    listPurchases: (userId) =>
      db
        .selectFrom("purchases")
        .select(PURCHASE_COLUMNS)
        .where("userId", "=", userId)
        .where(({ exists, not, selectFrom }) =>
          not(
            exists(
              selectFrom("purchases as successor")
                .select("successor.purchaseId")
                .whereRef("successor.store", "=", "purchases.store")
                .whereRef("successor.replacedPurchaseId", "=", "purchases.purchaseId"),
            ),
          ),
        )
        .execute(),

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
