import type { Transaction } from "kysely";

import type { Usage } from "../../copies/copyRepository";
import type { Schema } from "../schema";

/**
 * Locks the user's row and returns its usage, or undefined if there is no such user. Each
 * transaction takes this lock first, which serializes an account's writes and prevents deadlocks.
 */
export function lockUser(
  transaction: Transaction<Schema>,
  userId: string,
): Promise<Usage | undefined> {
  return transaction
    .selectFrom("users")
    .select(["copyCount", "usedBytes"])
    .where("id", "=", userId)
    .forUpdate()
    .executeTakeFirst();
}
