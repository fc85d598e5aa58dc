import { describe, expect, it } from "vitest";

import { openNodeSqlConnection } from "../../dev/node/sqlConnection";
import { createDatabase } from "../../src/db/database";
import { migrateDatabase } from "../../src/db/migrate";
import { MIGRATIONS } from "../../src/db/migrations";
import { saveAssets } from "../../src/db/repositories/assets";
import { insertHiddenGroup } from "../../src/db/repositories/hiddenItems";
import { listAssetsById } from "../../src/db/repositories/viewableAssets";

const RECORD = {
  id: "photo",
  source: {
    kind: "library",
    libraryId: "ph://A/L0/001",
    createdAt: 1_641_636_000_000,
    listingPass: 1,
  },
  fileName: `it's "me"; DROP TABLE assets; --.jpg`,
  width: 3,
  height: 4,
  isScreenshot: false,
  burstId: null,
  captureTime: { takenAt: 1_641_636_000_000, utcOffsetMinutes: 60, timePrecision: "exact" },
  coordinates: { latitude: 0, longitude: 32.5 },
  hasMetadata: true,
} as const;

const openDatabase = () => createDatabase(openNodeSqlConnection());

async function readVersion(database) {
  return (await database.queryRows("PRAGMA user_version"))[0].user_version;
}

describe("migrations", () => {
  it.each(MIGRATIONS.map((_, index) => index + 1))(
    "keep the data of a version %d database",
    async (version) => {
      const database = openDatabase();
      await migrateDatabase(database, MIGRATIONS.slice(0, version));
      await saveAssets(database, [RECORD]);
      await insertHiddenGroup(database, {
        groupId: "photo",
        assetIds: ["photo"],
        hidesBurst: false,
        hiddenAt: 1,
      });
      await migrateDatabase(database);
      expect(await listAssetsById(database, ["photo"])).toMatchObject([
        {
          fileName: RECORD.fileName,
          coordinates: RECORD.coordinates,
          ...RECORD.captureTime,
          isHidden: true,
        },
      ]);
    },
  );

  it("roll a failed migration back to the previous version", async () => {
    const database = openDatabase();
    await expect(
      migrateDatabase(database, ["CREATE TABLE first (a)", "CREATE TABLE second (a); INVALID"]),
    ).rejects.toThrow(/syntax/);
    expect(await readVersion(database)).toBe(1);
    expect(await database.queryRows("SELECT name FROM sqlite_schema")).toEqual([{ name: "first" }]);
  });

  it("refuse a database from a newer release", async () => {
    const database = openDatabase();
    await database.executeScript("PRAGMA user_version = 99");
    await expect(migrateDatabase(database)).rejects.toThrow(/version 99 is newer/);
  });
});

describe("a transaction", () => {
  it("does not roll back a statement that was issued while it ran", async () => {
    const database = openDatabase();
    await database.executeScript("CREATE TABLE numbers (value)");
    await Promise.allSettled([
      database.runTransaction(async (connection) => {
        await connection.runStatement("INSERT INTO numbers VALUES (1)");
        throw new Error("Aborted");
      }),
      database.runStatement("INSERT INTO numbers VALUES (2)"),
    ]);
    expect(await database.queryRows("SELECT value FROM numbers")).toEqual([{ value: 2 }]);
  });
});
