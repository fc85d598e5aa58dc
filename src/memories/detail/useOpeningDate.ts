import { useEffect, useState } from "react";

import { useServices } from "../../hooks/useServices";
import type { CalendarDate } from "../../time/calendarDate";
import { readClock } from "../../time/dateTracker";

export interface OpeningDate {
  openedOn: CalendarDate;
  /** True once the app resumes on another date. Midnight alone does not interrupt the user. */
  isOutdated: boolean;
}

export function useOpeningDate(): OpeningDate {
  const { ports, events } = useServices();
  const [openedOn] = useState(() => readClock(ports.clock).today);
  const [isOutdated, setIsOutdated] = useState(false);

  useEffect(() => {
    const handleResume = (): void => setIsOutdated(readClock(ports.clock).today !== openedOn);
    events.on("appResumed", handleResume);
    return () => events.off("appResumed", handleResume);
  }, [events, openedOn, ports]);

  return { openedOn, isOutdated };
}
