import { chunk } from "es-toolkit";

import type { ServiceContext } from "../dependencies";
import { UPLOAD_RESERVATION_LIFETIME_MS } from "../limits";
import { MAX_DELETE_BATCH_SIZE } from "./blobStore";

export type SweepContext = Pick<ServiceContext, "blobStore" | "database" | "getTime" | "logger">;

/** Never rejects: after a failure the keys stay in the journal, and the next sweep retries them. */
export async function tryDeleteOrphans(
  { blobStore, database, logger }: SweepContext,
  blobKeys: string[],
): Promise<void> {
  try {
    for (const batch of chunk(blobKeys, MAX_DELETE_BATCH_SIZE)) {
      await blobStore.deleteBlobs(batch);
      await database.orphans.deleteKeys(batch);
    }
  } catch (error) {
    logger.warn({ err: error }, "orphan deletion deferred to the next sweep");
  }
}

/** Deletes the blobs left by interrupted uploads and failed deletions. Instances may sweep concurrently. */
export async function sweepOrphans(context: SweepContext): Promise<void> {
  const { orphans } = context.database;
  const cutoff = new Date(context.getTime() - UPLOAD_RESERVATION_LIFETIME_MS);
  await orphans.expireReservationsBefore(cutoff);
  let blobKeys = await orphans.listOrphanedKeys("", MAX_DELETE_BATCH_SIZE);
  while (blobKeys.length > 0) {
    await tryDeleteOrphans(context, blobKeys);
    blobKeys = await orphans.listOrphanedKeys(blobKeys[blobKeys.length - 1], MAX_DELETE_BATCH_SIZE);
  }
}
