import { asyncNoop } from "es-toolkit";
import { RateLimiterMemory } from "rate-limiter-flexible";

import type { CrashRepository } from "../../../server/src/crashes/crashRepository";
import type { Database } from "../../../server/src/dependencies";
import type { OrphanRepository } from "../../../server/src/storage/orphanRepository";
import { createMemoryAccountRepository } from "./accounts";
import { createMemoryCopyRepository } from "./copies";
import { createMemoryPurchaseRepository } from "./purchases";
import { MemoryTables } from "./tables";

function createMemoryOrphanRepository({ unreferencedBlobs }: MemoryTables): OrphanRepository {
  return {
    async reserveKey(blobKey, now) {
      unreferencedBlobs.set(blobKey, now);
    },

    async expireReservationsBefore(cutoff) {
      for (const [blobKey, reservedAt] of unreferencedBlobs) {
        if (reservedAt !== null && reservedAt < cutoff) unreferencedBlobs.set(blobKey, null);
      }
    },

    listOrphanedKeys: async (cursor, limit) =>
      [...unreferencedBlobs.keys()]
        .filter((blobKey) => blobKey > cursor && unreferencedBlobs.get(blobKey) === null)
        .sort()
        .slice(0, limit),

    async deleteKeys(blobKeys) {
      for (const blobKey of blobKeys) unreferencedBlobs.delete(blobKey);
    },
  };
}

function createMemoryCrashRepository(tables: MemoryTables): CrashRepository {
  return {
    async insertReport(report, receivedAt) {
      tables.crashReports.push({ report, receivedAt });
    },

    async deleteReportsBefore(cutoff) {
      tables.crashReports = tables.crashReports.filter(({ receivedAt }) => receivedAt >= cutoff);
    },
  };
}

export function createMemoryDatabase(): Database {
  const tables = new MemoryTables();
  return {
    accounts: createMemoryAccountRepository(tables),
    purchases: createMemoryPurchaseRepository(tables),
    copies: createMemoryCopyRepository(tables),
    orphans: createMemoryOrphanRepository(tables),
    crashes: createMemoryCrashRepository(tables),
    createRateLimiter: (options) => new RateLimiterMemory(options),
    checkHealth: asyncNoop,
    close: asyncNoop,
  };
}
