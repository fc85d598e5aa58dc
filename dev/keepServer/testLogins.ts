import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";

import type { Credentials } from "../../api/accounts";
import { KEEP_PRODUCT_ID } from "../../api/entitlement";
import { hashPassword } from "../../server/src/accounts/secrets";
import type { Database, Dependencies } from "../../server/src/dependencies";
import type { Purchase } from "../../server/src/entitlements/purchaseRepository";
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

/** Call before the routes are registered. */
export async function registerTestLogins(
  app: FastifyInstance,
  { database, getTime }: Dependencies,
): Promise<void> {
  await findOrInsertUser(database, TEST_LOGINS.nonSubscriber);
  const subscriberId = await findOrInsertUser(database, TEST_LOGINS.subscriber);
  const expiresAt = new Date(getTime() + SUBSCRIPTION_DURATION_MS);
  const seededPurchase: Purchase = {
    store: "apple",
    purchaseId: "test-login-subscription",
    productId: KEEP_PRODUCT_ID,
    expiresAt,
    isInGoodStanding: true,
    replacedPurchaseId: null,
    refreshAt: expiresAt,
  };
  await database.purchases.assignPurchase(subscriberId, seededPurchase);

  // Once the subscriber posts a proof, the billing stand-in alone determines its entitlement.
  app.addHook("preHandler", async (request) => {
    const isProof = request.method === "POST" && request.routeOptions.url === "/entitlement";
    if (!isProof || request.session.userId !== subscriberId) return;
    await database.purchases.updatePurchase({ ...seededPurchase, expiresAt: new Date(0) });
  });
}
