import { afterEach, describe, expect, onTestFinished, test } from "vitest";

import { FAULTS_PATH, MAIL_PATH, TEST_LOGINS } from "../../dev/keepServer/controls";
import { createDevPurchaseProof } from "../../dev/keepServer/devPurchase";
import { startTestKeepServer } from "../support/keepServer";
import { setUpServer } from "./support/fixture";
import { createJpeg } from "./support/images";
import { KeepClient } from "./support/keepClient";

const fixture = setUpServer((overrides) => startTestKeepServer("memory", { overrides }));
const APP_ORIGIN = "http://localhost:8081";

afterEach(() => fixture.server.setFaults({}));

test.each([
  ["subscriber", true],
  ["nonSubscriber", false],
] as const)("the %s test login has active=%s", async (name, expectedActive) => {
  const { body: session } = await fixture.createClient().post("/auth/login", TEST_LOGINS[name]);

  expect((await fixture.createClient(session.token).get("/entitlement")).body.active).toBe(
    expectedActive,
  );
});

test("an expired proof ends the subscriber test login's entitlement", async () => {
  const server = await startTestKeepServer();
  onTestFinished(server.close);
  const { body: session } = await new KeepClient(server).post(
    "/auth/login",
    TEST_LOGINS.subscriber,
  );
  const proof = createDevPurchaseProof({ purchaseId: "a", expiresAt: 1, isRevoked: false });

  const response = await new KeepClient(server, session.token).post("/entitlement", proof);

  expect(response.body.active).toBe(false);
});

test("recorded mail is readable over HTTP", async () => {
  const { client, email } = await fixture.createAccount();

  await client.post("/auth/password-reset", { email });

  expect((await client.get(MAIL_PATH)).body).toMatchObject([
    { to: email, text: expect.stringContaining(fixture.server.url) },
  ]);
});

describe("faults", () => {
  test.each([
    ["server-error", 500],
    ["unauthorized", 401],
  ] as const)("%s returns %i and stores nothing", async (failure, expectedStatus) => {
    const { client } = await fixture.createSubscriber();
    fixture.server.setFaults({ failure, method: "PUT" });

    expect((await client.uploadCopy("a", await createJpeg())).status).toBe(expectedStatus);
    expect(await client.listCopies()).toEqual([]);
  });

  test("a lost reply fails the request but stores the copy", async () => {
    const { client } = await fixture.createSubscriber();
    fixture.server.setFaults({ failure: "lost-reply", requestCount: 1 });

    await expect(client.uploadCopy("a", await createJpeg())).rejects.toThrow(TypeError);
    expect(await client.listCopies()).toMatchObject([{ assetId: "a" }]);
  });

  test("a delay outlasts the client's timeout", async () => {
    fixture.server.setFaults({ delayMs: 60_000 });

    const request = fixture
      .createClient()
      .request("GET", "/health", { signal: AbortSignal.timeout(200) });

    await expect(request).rejects.toMatchObject({ name: "TimeoutError" });
  });

  test("a fault set over HTTP applies only to its path prefix", async () => {
    const { client } = await fixture.createAccount();
    const body = JSON.stringify({ failure: "server-error", pathPrefix: "/copies" });

    await client.request("PUT", FAULTS_PATH, {
      headers: { "content-type": "application/json" },
      body,
    });

    expect((await client.get("/copies")).status).toBe(500);
    expect((await client.get("/entitlement")).status).toBe(200);
  });
});

describe("CORS", () => {
  test.each([
    [APP_ORIGIN, APP_ORIGIN],
    ["http://localhost.example.com", null],
  ])("origin %s is allowed as %s, even in a fault's response", async (origin, expectedHeader) => {
    fixture.server.setFaults({ failure: "server-error" });

    const { headers } = await fixture.createClient().get("/health", { origin });

    expect(headers.get("access-control-allow-origin")).toBe(expectedHeader);
  });

  test("a preflight request does not consume a fault", async () => {
    fixture.server.setFaults({ failure: "server-error", requestCount: 1 });
    const headers = { origin: APP_ORIGIN, "access-control-request-method": "PUT" };

    const preflight = await fixture.createClient().request("OPTIONS", "/copies/a", { headers });

    expect(preflight.status).toBe(204);
    expect((await fixture.createClient().get("/health")).status).toBe(500);
  });
});
