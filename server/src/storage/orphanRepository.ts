/**
 * The journal of blob keys that no copy refers to. A key is "reserved" while its upload is in
 * progress, and "orphaned" once no copy can ever refer to it. Only orphaned blobs are deleted.
 */
export interface OrphanRepository {
  reserveKey(blobKey: string, now: Date): Promise<void>;
  /** Turns older reservations into orphans, after which their uploads cannot commit. */
  expireReservationsBefore(cutoff: Date): Promise<void>;
  /** Returns the keys after `cursor`, in ascending order. */
  listOrphanedKeys(cursor: string, limit: number): Promise<string[]>;
  deleteKeys(blobKeys: string[]): Promise<void>;
}
