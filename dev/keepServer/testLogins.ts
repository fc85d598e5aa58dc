import { randomUUID } from "node:crypto";

import type { Credentials } from "../../api/accounts";
import { KEEP_PRODUCT_ID } from "../../api/entitlement";
import { hashPassword } from "../../server/src/accounts/secrets";
import type { Database, Dependencies } from "../../server/src/dependencies";
import { DAY_MS } from "../../server/src/limits";
import { TEST_LOGINS } from "./controls";

const SUBSCRIPTION_DURATION_MS = 365 * DAY_MS;

/** Returns the user's id. */
async function findOrInsertUser(
  { accounts }: Database,
  { email, password }: Credentials,
): Promise<string> {
  const existingUser = await accounts.findUserByEmail(email);
  if (existingUser !== undefined) return existingUser.id;
  const id = randomUUID();
  await accounts.insertUser({ id, email, passwordHash: await hashPassword(password) });
  return id;
}

export async function seedTestLogins({ database, getTime }: Dependencies): Promise<void> {
  await findOrInsertUser(database, TEST_LOGINS.nonSubscriber);
  const subscriberId = await findOrInsertUser(database, TEST_LOGINS.subscriber);
  const expiresAt = new Date(getTime() + SUBSCRIPTION_DURATION_MS);
  await database.purchases.assignPurchase(subscriberId, {
    store: "apple",
    purchaseId: "test-login-subscription",
    productId: KEEP_PRODUCT_ID,
    expiresAt,
    isInGoodStanding: true,
    replacedPurchaseId: null,
    refreshAt: expiresAt,
  });
}
