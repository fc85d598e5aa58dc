import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";

import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import type { CalendarDate } from "../time/calendarDate";
import { listMemories } from "./rules/selectDay";
import { useScannedDay } from "./useDay";

/**
 * Reports the memories that a screen displays for the current date. The first result counts even
 * if the user has opened another screen during the scan. Later ones need focus, so that trying
 * filter settings surfaces nothing.
 */
export function useSurfacedMemories(date: CalendarDate): void {
  const { events } = useServices();
  const day = useScannedDay(date);
  const isToday = useAppSelector((state) => state.date.today === date);
  const isFocused = useIsFocused();
  const hasReportedRef = useRef(false);

  useEffect(() => {
    if (day === undefined || !isToday || (hasReportedRef.current && !isFocused)) return;
    hasReportedRef.current = true;
    events.emit("memoriesSurfaced", { assets: listMemories(day).map((memory) => memory.asset) });
  }, [day, events, isFocused, isToday]);
}
