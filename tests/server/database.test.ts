import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { describe, expect, onTestFinished, test } from "vitest";

import { startDevKeepServer } from "../../dev/keepServer/startDevKeepServer";
import { migrateDatabase } from "../../server/src/db/migrate";
import { CRASH_RETENTION_MS, DAY_MS, SESSION_IDLE_TIMEOUT_MS } from "../../server/src/limits";
import { createTemporaryDatabase } from "../support/postgres";
import { CRASH_REPORT } from "./support/crashReport";
import { setUpServer } from "./support/fixture";
import { createJpeg } from "./support/images";
import { setUpProduction } from "./support/production";

test("concurrent migrations of an empty database apply each migration once", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  await Promise.all(range(6).map(() => migrateDatabase(database.url)));

  expect(await database.query("SELECT name FROM kysely_migration")).toEqual([
    { name: "0001-create-tables" },
  ]);
});

describe("rows", () => {
  const production = setUpProduction();
  const fixture = setUpServer((overrides) => {
    const { database, directory } = production.storage;
    return startDevKeepServer({
      databaseUrl: database.url,
      storageDirectory: directory,
      overrides,
    });
  });

  async function countUserRows(userId: string) {
    const [counts] = await production.storage.database.query(
      `SELECT (SELECT count(*)::int FROM users WHERE id = $1) AS users,
              (SELECT count(*)::int FROM sessions WHERE user_id = $1) AS sessions,
              (SELECT count(*)::int FROM reset_tokens WHERE user_id = $1) AS "resetTokens",
              (SELECT count(*)::int FROM purchases WHERE user_id = $1) AS purchases,
              (SELECT count(*)::int FROM copies WHERE user_id = $1) AS copies`,
      [userId],
    );
    return counts;
  }

  async function createPopulatedAccount() {
    const account = await fixture.createSubscriber();
    await account.client.uploadCopy("a", await createJpeg());
    await account.client.post("/auth/password-reset", { email: account.email });
    expect(Object.values(await countUserRows(account.userId))).toEqual([1, 1, 1, 1, 1]);
    return account;
  }

  test("deleting an account deletes all of its rows", async () => {
    const { client, userId } = await createPopulatedAccount();

    await client.delete("/account");

    expect(Object.values(await countUserRows(userId))).toEqual([0, 0, 0, 0, 0]);
  });

  test("maintenance deletes an idle account's tokens and keeps its copies", async () => {
    const { userId } = await createPopulatedAccount();

    fixture.advanceClock(SESSION_IDLE_TIMEOUT_MS + DAY_MS);
    await fixture.runMaintenance();

    expect(await countUserRows(userId)).toEqual({
      users: 1,
      sessions: 0,
      resetTokens: 0,
      purchases: 1,
      copies: 1,
    });
  });

  test("maintenance deletes only the crash reports that are past retention", async () => {
    await fixture.createClient().post("/crashes", { ...CRASH_REPORT, appVersion: "0.9.0" });
    fixture.advanceClock(CRASH_RETENTION_MS + DAY_MS);
    await fixture.createClient().post("/crashes", CRASH_REPORT);

    await fixture.runMaintenance();

    expect(await production.storage.database.query("SELECT report FROM crash_reports")).toEqual([
      { report: CRASH_REPORT },
    ]);
  });

  test("no session is created for a password that was reset during the login", async () => {
    const { userId } = await fixture.createAccount();
    const session = { tokenHash: randomUUID(), userId, expiresAt: new Date(Date.now() + DAY_MS) };

    const { accounts } = fixture.server.dependencies.database;

    expect(await accounts.insertSession(session, "previous hash")).toBe(false);
  });
});
