import type { PayloadAction } from "@reduxjs/toolkit";
import { createSlice } from "@reduxjs/toolkit";

import type { CalendarDate } from "./calendarDate";

export interface ClockReading {
  today: CalendarDate;
  timeZone: string;
  uses24HourClock: boolean;
}

export interface DateState extends ClockReading {
  /** The day chosen in the calendar. Null while today is viewed. */
  browsedDate: CalendarDate | null;
}

// createServices stores the first clock reading before anything reads the state.
const initialState: DateState = {
  today: "1970-01-01",
  timeZone: "UTC",
  uses24HourClock: false,
  browsedDate: null,
};

export const dateSlice = createSlice({
  name: "date",
  initialState,
  reducers: {
    setClockReading: (state, action: PayloadAction<ClockReading>) => {
      if (action.payload.today !== state.today) state.browsedDate = null;
      Object.assign(state, action.payload);
    },
    setBrowsedDate: (state, action: PayloadAction<CalendarDate | null>) => {
      state.browsedDate = action.payload === state.today ? null : action.payload;
    },
  },
  selectors: {
    selectViewedDate: (state): CalendarDate => state.browsedDate ?? state.today,
  },
});

export const { setClockReading, setBrowsedDate } = dateSlice.actions;
export const { selectViewedDate } = dateSlice.selectors;
