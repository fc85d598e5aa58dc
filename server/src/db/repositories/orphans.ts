import type { OrphanRepository } from "../../storage/orphanRepository";
import type { Connection } from "../schema";

export function createOrphanRepository(db: Connection): OrphanRepository {
  return {
    async reserveKey(blobKey, now) {
      await db.insertInto("unreferencedBlobs").values({ blobKey, reservedAt: now }).execute();
    },

    async expireReservationsBefore(cutoff) {
      await db
        .updateTable("unreferencedBlobs")
        .set({ reservedAt: null })
        .where("reservedAt", "<", cutoff)
        .execute();
    },

    async listOrphanedKeys(cursor, limit) {
      const rows = await db
        .selectFrom("unreferencedBlobs")
        .select("blobKey")
        .where("reservedAt", "is", null)
        .where("blobKey", ">", cursor)
        .orderBy("blobKey")
        .limit(limit)
        .execute();
      return rows.map(({ blobKey }) => blobKey);
    },

    async deleteKeys(blobKeys) {
      await db.deleteFrom("unreferencedBlobs").where("blobKey", "in", blobKeys).execute();
    },
  };
}
