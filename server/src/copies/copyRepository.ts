import type { CopyMetadata } from "../../../api/copies";
import type { Quota } from "../limits";

export interface StoredImage {
  blobKey: string;
  byteCount: number;
  sha256: string;
}

export interface CopyRecord extends StoredImage {
  assetId: string;
  metadata: CopyMetadata;
}

export interface Usage {
  copyCount: number;
  usedBytes: number;
}

export interface CommitResult {
  outcome: "committed" | "quota-exceeded" | "account-deleted" | "reservation-expired";
  /** The replaced copy's key after a commit, or the new key after a refusal. */
  orphanedKeys: string[];
}

export interface CopyRepository {
  findImage(userId: string, assetId: string): Promise<StoredImage | undefined>;
  /** Returns the copies whose asset id is after `cursor`, in ascending byte order. */
  listCopies(userId: string, cursor: string, limit: number): Promise<CopyRecord[]>;
  /** Returns the blob keys of up to `limit` copies, from any accounts. */
  sampleBlobKeys(limit: number): Promise<string[]>;
  getUsage(userId: string): Promise<Usage>;
  /** Atomically consumes the key's reservation, checks the quota, and inserts or replaces the copy. */
  commitCopy(userId: string, copy: CopyRecord, quota: Quota): Promise<CommitResult>;
  /** Returns false if the copy no longer refers to `copy.blobKey`. */
  updateMetadata(userId: string, copy: CopyRecord): Promise<boolean>;
  /** Atomically deletes the copy and records its blob as an orphan. Returns the orphaned keys. */
  deleteCopy(userId: string, assetId: string): Promise<string[]>;
}
