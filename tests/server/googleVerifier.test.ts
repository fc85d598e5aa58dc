import { randomUUID } from "node:crypto";
import { createServer } from "node:http";

import type { androidpublisher_v3 } from "@googleapis/androidpublisher";
import { androidpublisher, auth } from "@googleapis/androidpublisher";
import { afterAll, beforeEach, expect, test } from "vitest";

import { KEEP_PRODUCT_ID } from "../../api/entitlement";
import { createGoogleVerifier } from "../../server/src/entitlements/googleVerifier";
import { DAY_MS, HOUR_MS } from "../../server/src/limits";
import { startTestKeepServer } from "../support/keepServer";
import { setUpServer } from "./support/fixture";
import type { KeepClient } from "./support/keepClient";
import { listenOnLoopback } from "./support/loopback";

const PACKAGE_NAME = "com.example.perennial";
const TOKENS_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens/`;
const EXPIRY_TIME = new Date(Date.now() + 30 * DAY_MS).toISOString();

const responsesByPath = new Map<string, { statusCode: number; body: object }>();
let client: KeepClient;
let token: string;

const playStore = createServer((request, response) => {
  const { statusCode, body } = responsesByPath.get(request.url!) ?? createErrorResponse(400);
  response
    .writeHead(statusCode, { "content-type": "application/json", connection: "close" })
    .end(JSON.stringify(body));
});
const rootUrl = `http://127.0.0.1:${await listenOnLoopback(playStore)}/`;

// A fixed access token, so the library requests none.
const credentials = new auth.OAuth2();
credentials.setCredentials({ access_token: "test" });
const publisher = androidpublisher({
  version: "v3",
  auth: credentials,
  rootUrl,
  noProxy: [new URL(rootUrl)],
});
const verifierOptions = { publisher, packageName: PACKAGE_NAME, isSandbox: false };
const fixture = setUpServer((overrides) => startTestKeepServer("memory", { overrides }), {
  purchaseVerifiers: { google: createGoogleVerifier(verifierOptions) },
});

function createErrorResponse(statusCode: number) {
  return { statusCode, body: { error: { code: statusCode, message: "Request failed." } } };
}

function setSubscription(
  values: androidpublisher_v3.Schema$SubscriptionPurchaseV2 = {},
  purchaseToken = token,
) {
  const body = {
    subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
    lineItems: [{ productId: KEEP_PRODUCT_ID, expiryTime: EXPIRY_TIME }],
    ...values,
  };
  responsesByPath.set(TOKENS_PATH + purchaseToken, { statusCode: 200, body });
}

function postProof(purchaseToken = token, sender = client) {
  return sender.post("/entitlement", { store: "google", purchaseToken });
}

beforeEach(async () => {
  token = `${randomUUID()}.AO-J1O_x`;
  setSubscription();
  ({ client } = await fixture.createAccount());
});
afterAll(() => playStore.close());

test.each([
  ["ACTIVE", true],
  ["CANCELED", true],
  ["IN_GRACE_PERIOD", true],
  ["PENDING", false],
  ["ON_HOLD", false],
  ["PAUSED", false],
  ["EXPIRED", false],
])("state %s gives active=%s", async (state, active) => {
  setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect((await postProof()).body).toEqual({
    active,
    productId: KEEP_PRODUCT_ID,
    expiresAt: EXPIRY_TIME,
  });
});

test("a canceled subscription past its expiry time is inactive", async () => {
  setSubscription({ subscriptionState: "SUBSCRIPTION_STATE_CANCELED" });

  fixture.advanceClock(31 * DAY_MS);

  expect((await postProof()).body.active).toBe(false);
});

test.each([
  ["another product", { lineItems: [{ productId: "other.product", expiryTime: EXPIRY_TIME }] }],
  ["a license tester", { testPurchase: {} }],
])("a purchase of %s is rejected", async (_name, values) => {
  setSubscription(values);

  expect(await postProof()).toMatchObject({ status: 422, code: "invalid_purchase" });
});

test("a sandbox server accepts a license tester's purchase", async () => {
  setSubscription({ testPurchase: {} });

  const status = await createGoogleVerifier({ ...verifierOptions, isSandbox: true }).verifyProof(
    token,
  );

  expect(status.isInGoodStanding).toBe(true);
});

test("a token that Google Play does not know for this app is rejected", async () => {
  expect((await postProof("unknown")).code).toBe("invalid_purchase");
});

test.each(["..", "../tokens/a", "a?b"])(
  "the token %s cannot alter the request path",
  async (purchaseToken) => {
    expect((await postProof(purchaseToken)).code).toBe("invalid_request");
  },
);

test("a renewal is detected at expiry", async () => {
  await postProof();
  const expiryTime = new Date(Date.now() + 395 * DAY_MS).toISOString();
  setSubscription({ lineItems: [{ productId: KEEP_PRODUCT_ID, expiryTime }] });

  fixture.advanceClock(31 * DAY_MS);

  expect((await client.get("/entitlement")).body).toMatchObject({
    active: true,
    expiresAt: expiryTime,
  });
});

test("a revocation is detected within an hour", async () => {
  expect((await postProof()).body.active).toBe(true);
  setSubscription({ subscriptionState: "SUBSCRIPTION_STATE_EXPIRED" });

  fixture.advanceClock(HOUR_MS);

  expect((await client.get("/entitlement")).body.active).toBe(false);
});

test("a token that Google Play has retired becomes inactive", async () => {
  await postProof();
  responsesByPath.set(TOKENS_PATH + token, createErrorResponse(410));

  fixture.advanceClock(100 * DAY_MS);

  expect(await client.get("/entitlement")).toMatchObject({ status: 200, body: { active: false } });
});

test.each([
  ["ACTIVE", false],
  ["PENDING", true],
])(
  "after a linked purchase in state %s, the earlier token has active=%s",
  async (state, expectedActive) => {
    const linkedToken = randomUUID();
    setSubscription(
      { linkedPurchaseToken: token, subscriptionState: `SUBSCRIPTION_STATE_${state}` },
      linkedToken,
    );

    await postProof(linkedToken, (await fixture.createAccount()).client);

    expect((await postProof()).body.active).toBe(expectedActive);
  },
);

test.each([401, 403, 429, 503])(
  "HTTP %i from Google Play is an outage, not an invalid purchase",
  async (statusCode) => {
    responsesByPath.set(TOKENS_PATH + token, createErrorResponse(statusCode));

    expect(await postProof()).toMatchObject({ status: 503, code: "store_unavailable" });
  },
);
