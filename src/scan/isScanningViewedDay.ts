import type { AppState } from "../state/store";
import { selectViewedDate } from "../time/dateSlice";
import { canReadLibrary } from "./librarySlice";

/** True until the viewed day's first scan has ended. Other background work waits for that. */
export function isScanningViewedDay(state: AppState): boolean {
  const { access, dayScanResults } = state.library;
  return canReadLibrary(access) && dayScanResults[selectViewedDate(state)] === undefined;
}
