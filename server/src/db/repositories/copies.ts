import type { Transaction } from "kysely";
import type { Pool } from "pg";

import type {
  CommitResult,
  CopyRecord,
  CopyRepository,
  StoredImage,
} from "../../copies/copyRepository";
import { computeNextUsage, isWithinQuota } from "../../copies/quota";
import type { Quota } from "../../limits";
import { selectImage } from "../preparedQueries";
import type { Connection, Schema } from "../schema";
import { lockUser } from "./lockUser";

const IMAGE_COLUMNS = ["blobKey", "byteCount", "sha256"] as const;

async function consumeReservation(db: Connection, blobKey: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("unreferencedBlobs")
    .where("blobKey", "=", blobKey)
    .where("reservedAt", "is not", null)
    .executeTakeFirst();
  return numDeletedRows === 1n;
}

/** Returns the orphaned keys: none if `image` is undefined. */
async function recordOrphan(db: Connection, image: StoredImage | undefined): Promise<string[]> {
  if (image === undefined) return [];
  await db
    .insertInto("unreferencedBlobs")
    .values({ blobKey: image.blobKey })
    .onConflict((conflict) => conflict.column("blobKey").doUpdateSet({ reservedAt: null }))
    .execute();
  return [image.blobKey];
}

async function commitCopy(
  transaction: Transaction<Schema>,
  userId: string,
  copy: CopyRecord,
  quota: Quota,
): Promise<CommitResult> {
  async function rejectCopy(outcome: CommitResult["outcome"]): Promise<CommitResult> {
    return { outcome, orphanedKeys: await recordOrphan(transaction, copy) };
  }

  const usage = await lockUser(transaction, userId);
  if (usage === undefined) return rejectCopy("account-deleted");
  const replacedImage = await transaction
    .selectFrom("copies")
    .select(IMAGE_COLUMNS)
    .where("userId", "=", userId)
    .where("assetId", "=", copy.assetId)
    .executeTakeFirst();
  const nextUsage = computeNextUsage(usage, copy, replacedImage);
  if (!isWithinQuota(nextUsage, quota)) return rejectCopy("quota-exceeded");
  const isReserved = await consumeReservation(transaction, copy.blobKey);
  if (!isReserved) return rejectCopy("reservation-expired");

  const row = { ...copy, userId, metadata: JSON.stringify(copy.metadata) };
  await transaction
    .insertInto("copies")
    .values(row)
    .onConflict((conflict) => conflict.columns(["userId", "assetId"]).doUpdateSet(row))
    .execute();
  await transaction.updateTable("users").set(nextUsage).where("id", "=", userId).execute();
  return { outcome: "committed", orphanedKeys: await recordOrphan(transaction, replacedImage) };
}

async function deleteCopy(
  transaction: Transaction<Schema>,
  userId: string,
  assetId: string,
): Promise<string[]> {
  const usage = await lockUser(transaction, userId);
  const image = await transaction
    .deleteFrom("copies")
    .where("userId", "=", userId)
    .where("assetId", "=", assetId)
    .returning(IMAGE_COLUMNS)
    .executeTakeFirst();
  if (usage === undefined || image === undefined) return [];
  await transaction
    .updateTable("users")
    .set({ copyCount: usage.copyCount - 1, usedBytes: usage.usedBytes - image.byteCount })
    .where("id", "=", userId)
    .execute();
  return recordOrphan(transaction, image);
}

export function createCopyRepository(db: Connection, pool: Pool): CopyRepository {
  return {
    findImage: (userId, assetId) => selectImage(pool, userId, assetId),

    listCopies: (userId, cursor, limit) =>
      db
        .selectFrom("copies")
        .select([...IMAGE_COLUMNS, "assetId", "metadata"])
        .where("userId", "=", userId)
        .where("assetId", ">", cursor)
        .orderBy("assetId")
        .limit(limit)
        .execute(),

    async sampleBlobKeys(limit) {
      const rows = await db.selectFrom("copies").select("blobKey").limit(limit).execute();
      return rows.map(({ blobKey }) => blobKey);
    },

    async getUsage(userId) {
      const usage = await db
        .selectFrom("users")
        .select(["copyCount", "usedBytes"])
        .where("id", "=", userId)
        .executeTakeFirst();
      return usage ?? { copyCount: 0, usedBytes: 0 };
    },

    commitCopy: (userId, copy, quota) =>
      db.transaction().execute((transaction) => commitCopy(transaction, userId, copy, quota)),

    async updateMetadata(userId, { assetId, blobKey, metadata }) {
      const { numUpdatedRows } = await db
        .updateTable("copies")
        .set({ metadata: JSON.stringify(metadata) })
        .where("userId", "=", userId)
        .where("assetId", "=", assetId)
        .where("blobKey", "=", blobKey)
        .executeTakeFirst();
      return numUpdatedRows === 1n;
    },

    deleteCopy: (userId, assetId) =>
      db.transaction().execute((transaction) => deleteCopy(transaction, userId, assetId)),
  };
}
