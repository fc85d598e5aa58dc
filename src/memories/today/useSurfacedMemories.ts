import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import type { DaySelection } from "../rules/selectDay";
import { listMemories } from "../rules/selectDay";

/** Reports what Today displays. A browsed day, or Today under another screen, reports nothing. */
export function useSurfacedMemories(day: DaySelection | undefined): void {
  const { events } = useServices();
  const today = useAppSelector((state) => state.date.today);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || day === undefined || day.date !== today) return;
    events.emit("memoriesSurfaced", { assets: listMemories(day).map((memory) => memory.asset) });
  }, [day, events, isFocused, today]);
}
