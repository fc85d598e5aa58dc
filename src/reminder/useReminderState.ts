import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import { formatReminderTime } from "./reminderTime";

export interface ReminderState {
  /** "blocked" means that the user switched the reminder on, but notifications are refused. */
  status: "off" | "on" | "blocked";
  /** In the phone's 12- or 24-hour format. */
  formattedTime: string;
  enableReminder: (onPermissionResult?: (permission: "granted" | "denied") => void) => void;
  disableReminder: () => void;
}

export function useReminderState(): ReminderState {
  const { ports, events, reminder } = useServices();
  const { reminderOn, reminderTime } = useAppSelector((state) => state.settings);
  const uses24HourClock = useAppSelector((state) => state.date.uses24HourClock);
  const { data: permission, refetch: reloadPermission } = useQuery({
    queryKey: ["notificationPermission", reminderOn],
    queryFn: () => ports.reminder.getPermission(),
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const enabling = useMutation({
    mutationFn: () => reminder.enableReminder(),
    onSettled: (_permission, _error, _variables, _result, { client }) =>
      client.invalidateQueries({ queryKey: ["notificationPermission"] }),
  });
  const disabling = useMutation({ mutationFn: () => reminder.disableReminder() });

  // The user can change the permission in the system settings.
  useEffect(() => {
    const handleResume = (): void => void reloadPermission();
    events.on("appResumed", handleResume);
    return () => events.off("appResumed", handleResume);
  }, [events, reloadPermission]);

  function getStatus(): ReminderState["status"] {
    if (!reminderOn) return "off";
    if (permission === undefined || permission === "granted") return "on";
    // Android reports "undetermined" after a first refusal, because it can prompt once more.
    return permission === "denied" || enabling.data === "denied" ? "blocked" : "off";
  }

  return {
    status: getStatus(),
    formattedTime: formatReminderTime(reminderTime, uses24HourClock),
    enableReminder: (onPermissionResult) =>
      enabling.mutate(undefined, { onSuccess: onPermissionResult }),
    disableReminder: () => disabling.mutate(),
  };
}
