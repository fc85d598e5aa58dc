import { sortBy, sumBy } from "es-toolkit";

import type {
  CommitResult,
  CopyRecord,
  CopyRepository,
  StoredImage,
  Usage,
} from "../../../server/src/copies/copyRepository";
import { computeNextUsage, isWithinQuota } from "../../../server/src/copies/quota";
import type { MemoryTables } from "./tables";

export function createMemoryCopyRepository({
  copies,
  unreferencedBlobs,
}: MemoryTables): CopyRepository {
  function listRecords(userId: string): CopyRecord[] {
    return [...(copies.get(userId)?.values() ?? [])];
  }

  function getUsage(userId: string): Usage {
    const records = listRecords(userId);
    return { copyCount: records.length, usedBytes: sumBy(records, ({ byteCount }) => byteCount) };
  }

  function recordOrphan(image: StoredImage | undefined): string[] {
    if (image === undefined) return [];
    unreferencedBlobs.set(image.blobKey, null);
    return [image.blobKey];
  }

  function rejectCopy(copy: CopyRecord, outcome: CommitResult["outcome"]): CommitResult {
    return { outcome, orphanedKeys: recordOrphan(copy) };
  }

  return {
    findImage: async (userId, assetId) => copies.get(userId)?.get(assetId),

    async listCopies(userId, cursor, limit) {
      const records = listRecords(userId).filter(({ assetId }) => assetId > cursor);
      return sortBy(records, ["assetId"]).slice(0, limit);
    },

    sampleBlobKeys: async (limit) =>
      [...copies.keys()]
        .flatMap(listRecords)
        .slice(0, limit)
        .map(({ blobKey }) => blobKey),

    getUsage: async (userId) => getUsage(userId),

    async commitCopy(userId, copy, quota) {
      const records = copies.get(userId);
      if (records === undefined) return rejectCopy(copy, "account-deleted");
      const replacedCopy = records.get(copy.assetId);
      const nextUsage = computeNextUsage(getUsage(userId), copy, replacedCopy);
      if (!isWithinQuota(nextUsage, quota)) return rejectCopy(copy, "quota-exceeded");
      if (!unreferencedBlobs.get(copy.blobKey)) return rejectCopy(copy, "reservation-expired");
      unreferencedBlobs.delete(copy.blobKey);
      records.set(copy.assetId, copy);
      return { outcome: "committed", orphanedKeys: recordOrphan(replacedCopy) };
    },

    async updateMetadata(userId, copy) {
      const records = copies.get(userId);
      if (records?.get(copy.assetId)?.blobKey !== copy.blobKey) return false;
      records.set(copy.assetId, copy);
      return true;
    },

    async deleteCopy(userId, assetId) {
      const records = copies.get(userId);
      const copy = records?.get(assetId);
      records?.delete(assetId);
      return recordOrphan(copy);
    },
  };
}
