import type { CrashRepository } from "../../crashes/crashRepository";
import type { Connection } from "../schema";

export function createCrashRepository(db: Connection): CrashRepository {
  return {
    async insertReport(report, receivedAt) {
      await db
        .insertInto("crashReports")
        .values({ receivedAt, report: JSON.stringify(report) })
        .execute();
    },

    async deleteReportsBefore(cutoff) {
      await db.deleteFrom("crashReports").where("receivedAt", "<", cutoff).execute();
    },
  };
}
