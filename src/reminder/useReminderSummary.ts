import { useReminderState } from "./useReminderState";

/** Returns the reminder's time, or "Off" if no notification will be delivered. */
export function useReminderSummary(): string {
  const { status, formattedTime } = useReminderState();
  return status === "on" ? formattedTime : "Off";
}
