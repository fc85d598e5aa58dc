import type { CrashReport } from "../../../api/crashes";

export interface CrashRepository {
  insertReport(report: CrashReport, receivedAt: Date): Promise<void>;
  deleteReportsBefore(cutoff: Date): Promise<void>;
}
