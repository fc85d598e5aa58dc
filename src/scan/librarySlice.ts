import type { PayloadAction } from "@reduxjs/toolkit";
import { createSlice } from "@reduxjs/toolkit";

import type { PhotoAccess } from "../ports/photoLibrary";
import type { CalendarDate } from "../time/calendarDate";

export interface ScanProgress {
  listedCount: number;
  totalCount: number;
}

export type DayScanResult = "complete" | "failed";

export interface LibraryState {
  access: PhotoAccess;
  /** Set only during the first full listing. */
  scanProgress: ScanProgress | null;
  /** A date is absent until its first scan since launch has ended. */
  dayScanResults: Partial<Record<CalendarDate, DayScanResult>>;
}

const initialState: LibraryState = {
  access: "undetermined",
  scanProgress: null,
  dayScanResults: {},
};

export const librarySlice = createSlice({
  name: "library",
  initialState,
  reducers: {
    setPhotoAccess: (state, action: PayloadAction<PhotoAccess>) =>
      action.payload === state.access ? state : { ...initialState, access: action.payload },
    setScanProgress: (state, action: PayloadAction<ScanProgress | null>) => {
      state.scanProgress = action.payload;
    },
    setDayScanResult: (
      state,
      action: PayloadAction<{ date: CalendarDate; result: DayScanResult }>,
    ) => {
      state.dayScanResults[action.payload.date] = action.payload.result;
    },
  },
});

export const { setPhotoAccess, setScanProgress, setDayScanResult } = librarySlice.actions;

export function canReadLibrary(access: PhotoAccess): boolean {
  return access === "full" || access === "limited";
}
