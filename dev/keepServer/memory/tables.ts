import type { CrashReport } from "../../../api/crashes";
import type { TokenRecord, User } from "../../../server/src/accounts/accountRepository";
import type { CopyRecord } from "../../../server/src/copies/copyRepository";
import type { Purchase } from "../../../server/src/entitlements/purchaseRepository";

/** No in-memory repository method awaits, so each one is atomic. */
export class MemoryTables {
  /** Keyed by user id. */
  readonly users = new Map<string, User>();
  /** Keyed by token hash. */
  readonly sessions = new Map<string, TokenRecord>();
  readonly resetTokens = new Map<string, TokenRecord>();
  /** Keyed by store and purchase id. */
  readonly purchases = new Map<string, { userId: string; purchase: Purchase }>();
  /** Keyed by user id, then by asset id. Each user has an entry. */
  readonly copies = new Map<string, Map<string, CopyRecord>>();
  /** Maps a blob key to its reservation time, or to null for an orphan. */
  readonly unreferencedBlobs = new Map<string, Date | null>();
  crashReports: { report: CrashReport; receivedAt: Date }[] = [];
}
