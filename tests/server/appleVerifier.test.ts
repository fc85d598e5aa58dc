import { generateKeyPairSync } from "node:crypto";
import { createServer } from "node:http";

import {
  APIError,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from "@apple/app-store-server-library";
import { afterAll, beforeEach, expect, test } from "vitest";

import { KEEP_PRODUCT_ID } from "../../api/entitlement";
import { createAppleVerifier } from "../../server/src/entitlements/appleVerifier";
import { DAY_MS, HOUR_MS } from "../../server/src/limits";
import { startTestKeepServer } from "../support/keepServer";
import { createCertificateChain } from "./support/certificateChain";
import { setUpServer } from "./support/fixture";
import type { KeepClient } from "./support/keepClient";
import { listenOnLoopback } from "./support/loopback";

const BUNDLE_ID = "com.example.perennial";
const EXPIRES_DATE = Date.now() + 30 * DAY_MS;

const chain = await createCertificateChain();
let originalTransactionId = 1000;
let storeResponse: { statusCode: number; body: object };
let client: KeepClient;

const appStore = createServer((request, response) => {
  const isKnown = request.url === `/inApps/v1/subscriptions/${originalTransactionId}`;
  const { statusCode, body } = isKnown
    ? storeResponse
    : { statusCode: 404, body: { errorCode: APIError.TRANSACTION_ID_NOT_FOUND } };
  response.writeHead(statusCode, { connection: "close" }).end(JSON.stringify(body));
});
const appStoreUrl = `http://127.0.0.1:${await listenOnLoopback(appStore)}`;

class LoopbackApiClient extends AppStoreServerAPIClient {
  protected override makeFetchRequest(path: string): Promise<any> {
    return fetch(appStoreUrl + path);
  }
}

const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const signingKey = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
// The test chain has no OCSP responder, so online checks are off.
const verifier = createAppleVerifier(
  new SignedDataVerifier([chain.rootCertificate], false, Environment.PRODUCTION, BUNDLE_ID, 1),
  new LoopbackApiClient(signingKey, "key-id", "issuer-id", BUNDLE_ID, Environment.PRODUCTION),
);
const fixture = setUpServer((overrides) => startTestKeepServer("memory", { overrides }), {
  purchaseVerifiers: { apple: verifier },
});

function signTransaction(values: object = {}, signer = chain) {
  return signer.signPayload({
    originalTransactionId: String(originalTransactionId),
    bundleId: BUNDLE_ID,
    productId: KEEP_PRODUCT_ID,
    environment: Environment.PRODUCTION,
    expiresDate: EXPIRES_DATE,
    ...values,
  });
}

function setSubscription(status: Status, transaction: object = {}, renewalInfo: object = {}) {
  const subscription = {
    originalTransactionId: String(originalTransactionId),
    status,
    signedTransactionInfo: signTransaction(transaction),
    signedRenewalInfo: chain.signPayload({ environment: Environment.PRODUCTION, ...renewalInfo }),
  };
  storeResponse = { statusCode: 200, body: { data: [{ lastTransactions: [subscription] }] } };
}

function postProof(purchaseToken = signTransaction()) {
  return client.post("/entitlement", { store: "apple", purchaseToken });
}

beforeEach(async () => {
  originalTransactionId += 1;
  setSubscription(Status.ACTIVE);
  ({ client } = await fixture.createAccount());
});
afterAll(() => appStore.close());

test("a signed transaction of an active subscription grants the entitlement", async () => {
  expect((await postProof()).body).toEqual({
    active: true,
    productId: KEEP_PRODUCT_ID,
    expiresAt: new Date(EXPIRES_DATE).toISOString(),
  });
});

test.each([
  { bundleId: "com.example.other" },
  { productId: "other.product" },
  { environment: Environment.SANDBOX },
  { environment: Environment.XCODE },
  { environment: Environment.LOCAL_TESTING },
  { signedDate: Date.UTC(2020, 0) },
  { originalTransactionId: "1" },
])("a transaction with %o is rejected", async (values) => {
  expect(await postProof(signTransaction(values))).toMatchObject({
    status: 422,
    code: "invalid_purchase",
  });
});

test("a transaction signed under another root is rejected", async () => {
  const proof = signTransaction({}, await createCertificateChain());

  expect((await postProof(proof)).code).toBe("invalid_purchase");
});

test("a transaction whose payload was altered is rejected", async () => {
  const [header, , signature] = signTransaction({ productId: "other.product" }).split(".");
  const [, payload] = signTransaction().split(".");

  expect((await postProof(`${header}.${payload}.${signature}`)).code).toBe("invalid_purchase");
});

test("a token that is not a JWS is rejected", async () => {
  expect((await postProof("dev:a:99999999999999:paid")).code).toBe("invalid_purchase");
});

test.each([
  ["refunded", Status.REVOKED, { revocationDate: Date.now() }],
  ["expired", Status.EXPIRED, { expiresDate: Date.now() - DAY_MS }],
  ["in billing retry", Status.BILLING_RETRY, {}],
])(
  "a validly signed proof grants nothing once the subscription is %s",
  async (_name, status, transaction) => {
    setSubscription(status, transaction);

    expect((await postProof()).body.active).toBe(false);
  },
);

test("a billing grace period extends the entitlement", async () => {
  const gracePeriodExpiresDate = Date.now() + 6 * DAY_MS;
  setSubscription(
    Status.BILLING_GRACE_PERIOD,
    { expiresDate: Date.now() - DAY_MS },
    { gracePeriodExpiresDate },
  );

  expect((await postProof()).body).toMatchObject({
    active: true,
    expiresAt: new Date(gracePeriodExpiresDate).toISOString(),
  });
});

test("a renewal is detected at expiry", async () => {
  await postProof();
  setSubscription(Status.ACTIVE, { expiresDate: EXPIRES_DATE + 365 * DAY_MS });

  fixture.advanceClock(31 * DAY_MS);

  expect((await client.get("/entitlement")).body.active).toBe(true);
});

test("a refund is detected within an hour", async () => {
  expect((await postProof()).body.active).toBe(true);
  setSubscription(Status.REVOKED, { revocationDate: Date.now() });

  fixture.advanceClock(HOUR_MS);

  expect((await client.get("/entitlement")).body.active).toBe(false);
});

test.each([401, 429, 500])(
  "HTTP %i from the App Store is an outage, not an invalid purchase",
  async (statusCode) => {
    storeResponse = { statusCode, body: {} };

    expect(await postProof()).toMatchObject({ status: 503, code: "store_unavailable" });
  },
);
