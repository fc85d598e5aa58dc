import type { CrashReport } from "../../../api/crashes";

export const CRASH_REPORT: CrashReport = {
  errorType: "TypeError",
  frames: [
    { functionName: "TodayScreen", line: 1, column: 482_113 },
    { functionName: null, line: null, column: null },
  ],
  appVersion: "1.0.0",
  osName: "iOS",
  osVersion: "18.2",
};
