import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { openSqlConnection } from "../../device/sqlConnection";
import { removeFileSystem, resetFileSystem } from "./doubles/expoFileSystem";
import { closeDatabases } from "./doubles/expoSqlite";
import { PHONE_OSES, setPhone } from "./doubles/phone";

vi.mock("expo-sqlite", () => import("./doubles/expoSqlite"));

beforeEach(resetFileSystem);
afterEach(closeDatabases);
afterAll(removeFileSystem);

describe.each(PHONE_OSES)("the SQL connection on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("uses write-ahead logging", async () => {
    const connection = await openSqlConnection();
    expect(await connection.queryRows("PRAGMA journal_mode")).toEqual([{ journal_mode: "wal" }]);
  });

  test("keeps bound values across a relaunch", async () => {
    const connection = await openSqlConnection();
    await connection.executeScript("CREATE TABLE items (instant INTEGER, name TEXT, score REAL)");
    await connection.runStatement("INSERT INTO items VALUES (?, ?, ?)", [
      1625423401000,
      "it's",
      null,
    ]);
    closeDatabases();
    expect(await (await openSqlConnection()).queryRows("SELECT * FROM items")).toEqual([
      { instant: 1625423401000, name: "it's", score: null },
    ]);
  });
});
