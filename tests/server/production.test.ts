import { describe, expect, onTestFinished, test, vi } from "vitest";

import { TEST_LOGINS } from "../../dev/keepServer/controls";
import { createDevPurchaseProof } from "../../dev/keepServer/devPurchase";
import { CRASH_REPORT } from "./support/crashReport";
import { createJpeg } from "./support/images";
import { KeepClient } from "./support/keepClient";
import { startDatabaseProxy } from "./support/loopback";
import { setUpProduction, WAIT_OPTIONS } from "./support/production";
import { spawnProductionServer } from "./support/serverProcess";
import { startSmtpServer } from "./support/smtpServer";

const production = setUpProduction();
const RESET_LINK_PATTERN = /https:\/\/keep\.example\.com\/reset-password\?token=(\S+)/;

describe("startup", () => {
  test("fails and names DATABASE_URL if it is missing", async () => {
    await expect(spawnProductionServer(production.storage, { DATABASE_URL: "" })).rejects.toThrow(
      /Exit code 1.*DATABASE_URL: Required/s,
    );
  });

  test("fails if the database is unreachable", async () => {
    const proxy = await startDatabaseProxy(production.storage.database.url);
    onTestFinished(proxy.close);
    proxy.beginOutage();

    await expect(
      spawnProductionServer(production.storage, { DATABASE_URL: proxy.url }),
    ).rejects.toThrow(/Exit code 1.*DATABASE_URL/s);
  });

  test("fails if the storage does not hold the database's images", async () => {
    const { client } = await production.startWithSubscriber();
    await client.uploadCopy("a", await createJpeg());

    const startup = production.startWithSubscriber({
      STORAGE_DIRECTORY: `${production.storage.directory}.empty`,
    });

    await expect(startup).rejects.toThrow(/Exit code 1.*Check STORAGE_DIRECTORY/s);
  });

  test("names missing mail settings", async () => {
    const { server } = await production.startWithSubscriber();

    expect(server.getOutput()).toContain("Missing: SMTP_URL, MAIL_FROM, PUBLIC_URL");
  });

  test("disables password reset without mail settings", async () => {
    const { client, account } = await production.startWithSubscriber();

    const response = await client.post("/auth/password-reset", { email: account.email });

    expect(response).toMatchObject({ status: 503, code: "mail_unavailable" });
  });

  test("enables no dev proof, test login or dev route", async () => {
    const { client } = await production.startWithSubscriber();
    const proof = createDevPurchaseProof({
      purchaseId: "a",
      expiresAt: Date.now() + 1e9,
      isRevoked: false,
    });

    expect((await client.post("/entitlement", proof)).code).toBe("store_unavailable");
    expect((await client.post("/auth/login", TEST_LOGINS.subscriber)).status).toBe(401);
    expect((await client.get("/dev/mail")).status).toBe(404);
  });
});

test("SIGTERM completes an upload in progress, then exits with code 0", async () => {
  const { server, client, account } = await production.startWithSubscriber();
  const lock = await production.blockCommits(account.userId);
  const upload = client.uploadCopy("a", await createJpeg());
  await lock.waitUntilBlocked();

  const exitCode = server.stop("SIGTERM");
  await vi.waitFor(() => expect(server.getOutput()).toContain("shutting down"), WAIT_OPTIONS);
  await lock.release();

  expect((await upload).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test("two processes share one login rate limit", async () => {
  const first = await production.startWithSubscriber();
  const second = await production.startWithSubscriber();
  const credentials = { email: first.account.email, password: "wrong" };

  for (let attempt = 0; attempt < 5; attempt += 1) {
    expect((await first.client.post("/auth/login", credentials)).status).toBe(401);
    expect((await second.client.post("/auth/login", credentials)).status).toBe(401);
  }

  expect((await second.client.post("/auth/login", credentials)).status).toBe(429);
});

test("clients behind a trusted proxy have separate rate limits", async () => {
  const { server } = await production.startWithSubscriber({ TRUSTED_PROXIES: "127.0.0.1" });
  function postCrash(address: string) {
    const headers = { "content-type": "application/json", "x-forwarded-for": address };
    return new KeepClient(server).request("POST", "/crashes", {
      headers,
      body: JSON.stringify(CRASH_REPORT),
    });
  }

  for (let count = 0; count < 20; count += 1) await postCrash("192.0.2.1");

  expect((await postCrash("192.0.2.1")).status).toBe(429);
  expect((await postCrash("192.0.2.2")).status).toBe(204);
});

test("a reset link is mailed through SMTP_URL and points to PUBLIC_URL", async () => {
  const smtp = await startSmtpServer();
  const { client, account } = await production.startWithSubscriber(smtp.variables);

  await client.post("/auth/password-reset", { email: account.email });

  expect(smtp.messages).toEqual([
    {
      from: "keep@example.com",
      to: account.email,
      text: expect.stringMatching(RESET_LINK_PATTERN),
    },
  ]);
});

describe("privacy", () => {
  test("the database holds passwords and tokens only as hashes", async () => {
    const smtp = await startSmtpServer();
    const { client, account } = await production.startWithSubscriber(smtp.variables);
    await client.post("/auth/password-reset", { email: account.email });
    const [, resetToken] = RESET_LINK_PATTERN.exec(smtp.messages[0].text)!;

    const rows = await production.storage.database.query(
      `SELECT users::text, sessions::text, reset_tokens::text FROM users, sessions, reset_tokens
       WHERE users.id = $1 AND sessions.user_id = $1 AND reset_tokens.user_id = $1`,
      [account.userId],
    );

    const storedText = JSON.stringify(rows);
    expect(storedText).toContain("$argon2id$v=19$m=19456,t=2,p=1$");
    for (const secret of [account.password, account.token, resetToken])
      expect(storedText).not.toContain(secret);
  });

  test("a crash report is stored without its sender's account or address", async () => {
    const { client } = await production.startWithSubscriber();
    const report = { ...CRASH_REPORT, errorType: "RangeError" };

    await client.post("/crashes", report);

    const rows = await production.storage.database.query(
      "SELECT * FROM crash_reports WHERE report->>'errorType' = 'RangeError'",
    );
    expect(rows).toEqual([{ id: expect.any(String), received_at: expect.any(Date), report }]);
  });

  test("logs hold no token, password, email, place, asset id or image", async () => {
    const smtp = await startSmtpServer({ rejectsRecipients: true });
    const { server, client, account } = await production.startWithSubscriber(smtp.variables);
    const image = await createJpeg();
    // PostgreSQL quotes the failing row in this constraint's error, as SMTP quotes the recipient.
    await production.storage.database.query(
      "ALTER TABLE copies ADD CHECK (asset_id <> 'private-id-2')",
    );

    const responses = [
      await client.uploadCopy("private-id-1", image, { place: "Reykjavik" }),
      await client.uploadCopy("private-id-2", image, { place: "Reykjavik" }),
      await client.downloadCopy("private-id-1"),
      await client.post("/auth/password-reset", { email: account.email }),
      await client.get("/reset-password?token=private-token"),
      await client.get(`/unknown/${account.email}`),
    ];
    await server.stop();

    expect(responses.map(({ status }) => status)).toEqual([200, 500, 200, 503, 410, 404]);
    const output = server.getOutput();
    expect(output).toContain('"route":"/copies/:assetId"');
    const imageSignatures = ["255,216,255", "/9j/", "ffd8ff"];
    const { token, password, email } = account;
    for (const secret of [token, password, email, "Reykjavik", "private-", ...imageSignatures]) {
      expect(output).not.toContain(secret);
    }
  });
});
