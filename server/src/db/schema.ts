import type { Generated, JSONColumnType, Kysely } from "kysely";

import type { CopyMetadata } from "../../../api/copies";
import type { CrashReport } from "../../../api/crashes";
import type { TokenRecord, User } from "../accounts/accountRepository";
import type { StoredImage } from "../copies/copyRepository";
import type { Purchase } from "../entitlements/purchaseRepository";

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Schema {
  users: User & { copyCount: Generated<number>; usedBytes: Generated<number> };
  sessions: TokenRecord;
  resetTokens: TokenRecord;
  purchases: Purchase & { userId: string };
  copies: StoredImage & { userId: string; assetId: string; metadata: JSONColumnType<CopyMetadata> };
  /** `reservedAt` is null for an orphan. */
  unreferencedBlobs: { blobKey: string; reservedAt: Date | null };
  crashReports: { receivedAt: Date; report: JSONColumnType<CrashReport> };
}

export type Connection = Kysely<Schema>;
