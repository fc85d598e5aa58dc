import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, it, vi } from "vitest";

import { PAGE_SIZE } from "../../src/scan/listLibrary";
import { HOUR_MS } from "../../src/time/calendarDate";
import { createScriptedApp } from "../support/scriptedApp";

const PHOTOS = [
  ...range(PAGE_SIZE + 600).map((index) => ({
    createdAt: Date.UTC(2019, 11, 1) + index * 13 * HOUR_MS,
    exifOffset: index % 2 ? "+09:00" : null,
  })),
  { fileName: "IMG-20200108-WA0001.jpg", directoryPath: "/Received" },
  { fileName: "IMG-20200108-WA0001.jpg", directoryPath: "/Sent" },
  { takenAt: "2018-01-08T10:00:00Z", isUnreadable: true },
];
const SQL_METHODS = ["executeScript", "runStatement", "queryRows"];

function readAssetRows(app) {
  return app.services.database.queryRows(
    "SELECT id, library_id, taken_at, utc_offset_minutes, month_day, quality_score, has_scoring_failed FROM assets ORDER BY id",
  );
}

/** Scans until `statementLimit` statements have run. The next one never returns, as in a kill. */
async function scanUntilKilled(app, statementLimit: number) {
  const connection = await app.ports.openSqlConnection();
  let statementCount = 0;
  await new Promise((resolve, reject) => {
    for (const methodName of SQL_METHODS) {
      const runMethod = connection[methodName];
      vi.spyOn(connection, methodName).mockImplementation((...parameters) => {
        statementCount += 1;
        return statementCount > statementLimit
          ? new Promise(() => resolve(null))
          : runMethod(...parameters);
      });
    }
    app.runFullScan().then(resolve, reject);
  });
  vi.restoreAllMocks();
  // SQLite discards an open transaction when its process dies.
  await connection.executeScript("ROLLBACK").catch(() => {});
  return statementCount;
}

it("a scan killed at random points resumes to the same result", async () => {
  const uninterruptedApp = await createScriptedApp({ photos: PHOTOS });
  const statementCount = await scanUntilKilled(uninterruptedApp, Infinity);
  const expected = await readAssetRows(uninterruptedApp);
  expect(expected).toHaveLength(PHOTOS.length);

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.noBias(fc.nat(statementCount)), { minLength: 1, maxLength: 3 }),
      async (statementLimits) => {
        const app = await createScriptedApp({ photos: PHOTOS });
        for (const statementLimit of statementLimits) {
          await scanUntilKilled(app, statementLimit);
          await app.relaunchApp();
        }
        await app.runFullScan();
        expect(await readAssetRows(app)).toEqual(expected);
      },
    ),
    { seed: 5, numRuns: 30 },
  );
});
