import { randomUUID } from "node:crypto";

import { describe, expect, test, vi } from "vitest";

import { KEEP_PRODUCT_ID } from "../../../api/entitlement";
import type { DevPurchase } from "../../../dev/keepServer/devPurchase";
import { createDevPurchaseProof } from "../../../dev/keepServer/devPurchase";
import { DAY_MS, HOUR_MS } from "../../../server/src/limits";
import type { Fixture } from "../support/fixture";
import { createJpeg } from "../support/images";

export function describeEntitlements(fixture: Fixture) {
  function getVerifier() {
    return fixture.server.dependencies.purchaseVerifiers.apple!;
  }

  /** By default the purchase is new and expires in one day. */
  async function claimPurchase(values: Partial<DevPurchase> = {}) {
    const purchase = {
      purchaseId: randomUUID(),
      expiresAt: fixture.getTime() + DAY_MS,
      isRevoked: false,
      ...values,
    };
    const { client } = await fixture.createAccount();
    const response = await client.post("/entitlement", createDevPurchaseProof(purchase));
    return { client, purchase, response };
  }

  /** Changes the store's record without notifying the server. */
  async function updateStoreRecord(purchase: DevPurchase) {
    await getVerifier().verifyProof(createDevPurchaseProof(purchase).purchaseToken);
  }

  function failStoreRequests() {
    return vi.spyOn(getVerifier(), "fetchStatus").mockRejectedValue(new Error("ECONNRESET"));
  }

  describe("entitlements", () => {
    test("a new account has none", async () => {
      const { client } = await fixture.createAccount();

      expect((await client.get("/entitlement")).body).toEqual({
        active: false,
        productId: null,
        expiresAt: null,
      });
    });

    test("an upload without one gets 403", async () => {
      const { client } = await fixture.createAccount();

      const response = await client.uploadCopy("a", await createJpeg("large", 1600, 1200));

      expect(response).toMatchObject({ status: 403, code: "entitlement_required" });
    });

    test("a verified proof activates it", async () => {
      const { client, purchase, response } = await claimPurchase();

      const expiresAt = new Date(purchase.expiresAt).toISOString();
      expect(response.body).toEqual({ active: true, productId: KEEP_PRODUCT_ID, expiresAt });
      expect((await client.get("/entitlement")).body).toEqual(response.body);
    });

    test("a client's own claim grants nothing", async () => {
      const { client } = await fixture.createAccount();

      const response = await client.post("/entitlement", {
        store: "apple",
        purchaseToken: "paid",
        active: true,
      });

      expect(response).toMatchObject({ status: 422, code: "invalid_purchase" });
      expect((await client.get("/entitlement")).body.active).toBe(false);
    });

    test.each([{ expiresAt: Date.UTC(2020, 0) }, { isRevoked: true }])(
      "a purchase with %o is inactive",
      async (values) => {
        const { response } = await claimPurchase(values);

        expect(response).toMatchObject({ status: 200, body: { active: false } });
      },
    );

    test("an expired proof does not displace an active purchase", async () => {
      const { client } = await claimPurchase();
      const expiredPurchase = { purchaseId: randomUUID(), expiresAt: 1, isRevoked: false };

      const response = await client.post("/entitlement", createDevPurchaseProof(expiredPurchase));

      expect(response.body.active).toBe(true);
    });

    test("a purchase moves to the account that claimed it last", async () => {
      const first = await claimPurchase();

      const second = await claimPurchase(first.purchase);

      expect(second.response.body.active).toBe(true);
      expect((await first.client.get("/entitlement")).body.active).toBe(false);
    });

    test("a purchase moves at most three times a week", async () => {
      const { purchase } = await claimPurchase();
      const statuses = [];

      for (let transfer = 1; transfer <= 4; transfer += 1)
        statuses.push((await claimPurchase(purchase)).response.status);

      expect(statuses).toEqual([200, 200, 200, 429]);
    });

    test("a superseded purchase serves no account", async () => {
      const first = await claimPurchase();
      const status = await getVerifier().fetchStatus(first.purchase.purchaseId);
      const successor = {
        ...status,
        purchaseId: randomUUID(),
        replacedPurchaseId: status.purchaseId,
      };
      vi.spyOn(getVerifier(), "verifyProof").mockResolvedValueOnce(successor);

      await claimPurchase();

      expect((await first.client.get("/entitlement")).body.active).toBe(false);
    });

    test("after expiry only uploads are refused", async () => {
      const { client } = await claimPurchase();
      const image = await createJpeg();
      await client.uploadCopy("a", image);

      fixture.advanceClock(DAY_MS);

      expect((await client.uploadCopy("b", image)).code).toBe("entitlement_required");
      expect(await client.listCopies()).toMatchObject([{ assetId: "a" }]);
      expect((await client.downloadCopy("a")).bytes).toEqual(image.bytes);
      expect((await client.get("/copies/a/verification")).status).toBe(200);
      expect((await client.delete("/copies/a")).status).toBe(204);
    });

    test("a renewal is detected without a new proof", async () => {
      const { client, purchase } = await claimPurchase();
      await updateStoreRecord({ ...purchase, expiresAt: purchase.expiresAt + 365 * DAY_MS });

      fixture.advanceClock(DAY_MS);

      expect((await client.uploadCopy("a", await createJpeg())).status).toBe(200);
    });

    test("a refund is detected within an hour", async () => {
      const { client, purchase } = await claimPurchase();
      await updateStoreRecord({ ...purchase, isRevoked: true });

      fixture.advanceClock(HOUR_MS);

      expect((await client.uploadCopy("a", await createJpeg())).code).toBe("entitlement_required");
    });

    test("a paid period stays active during a store outage", async () => {
      const { client } = await claimPurchase();
      failStoreRequests();

      fixture.advanceClock(2 * HOUR_MS);

      expect((await client.get("/entitlement")).body.active).toBe(true);
    });

    test("a failing store is not queried on every request", async () => {
      const { client } = await claimPurchase();
      const fetchStatus = failStoreRequests();
      fixture.advanceClock(2 * HOUR_MS);

      await client.get("/entitlement");
      await client.get("/entitlement");

      expect(fetchStatus).toHaveBeenCalledOnce();
    });

    test("a store outage at renewal time gives a retryable 503 instead of 403", async () => {
      const { client } = await claimPurchase();
      failStoreRequests();

      fixture.advanceClock(DAY_MS);

      expect(await client.uploadCopy("a", await createJpeg())).toMatchObject({
        status: 503,
        code: "store_unavailable",
      });
    });
  });
}
