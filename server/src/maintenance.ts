import { clearInterval, setInterval } from "node:timers";

import type { FastifyInstance } from "fastify";

import type { Dependencies } from "./dependencies";
import { CRASH_RETENTION_MS, MINUTE_MS } from "./limits";
import type { SweepContext } from "./storage/orphans";
import { sweepOrphans } from "./storage/orphans";

const MAINTENANCE_INTERVAL_MS = 15 * MINUTE_MS;

export async function runMaintenance(context: SweepContext): Promise<void> {
  const { database, getTime } = context;
  await sweepOrphans(context);
  await database.accounts.deleteExpiredTokens(new Date(getTime()));
  await database.crashes.deleteReportsBefore(new Date(getTime() - CRASH_RETENTION_MS));
}

/** Runs maintenance at startup and then periodically. A run can be interrupted at any point. */
export function scheduleMaintenance(app: FastifyInstance, dependencies: Dependencies): void {
  function startRun(): void {
    runMaintenance({ ...dependencies, logger: app.log }).catch((error: unknown) => {
      app.log.warn({ err: error }, "maintenance failed");
    });
  }

  startRun();
  const timer = setInterval(startRun, MAINTENANCE_INTERVAL_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}
