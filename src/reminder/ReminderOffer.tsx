import type { ReactNode } from "react";

import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { showToast } from "../components/toastStore";
import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import { useUpdateSettings } from "../settings/useUpdateSettings";
import { useReminderState } from "./useReminderState";

const DENIAL_TOAST_DURATION_MS = 8000;

/** A card at the end of Today, from the first completed scan until the user answers it. */
export function ReminderOffer(): ReactNode {
  const { ports } = useServices();
  const { formattedTime, enableReminder } = useReminderState();
  const isVisible = useAppSelector(
    (state) =>
      !state.settings.hasOfferedReminder &&
      state.library.dayScanResults[state.date.today] === "complete",
  );
  const updateSettings = useUpdateSettings();

  function showResult(permission: "granted" | "denied"): void {
    if (permission === "granted") {
      showToast({ message: `Reminder set for ${formattedTime}` });
      return;
    }
    showToast({
      message: "Notifications are off for Perennial",
      action: { label: "Open Settings", onPress: () => void ports.system.openSettings() },
      durationMs: DENIAL_TOAST_DURATION_MS,
    });
  }

  if (!isVisible) return null;
  return (
    <Notice
      icon="bell"
      title="A reminder each morning?"
      message={`One notification at ${formattedTime}. You can change the time in Settings.`}
    >
      <Button label="Remind me" variant="outlined" onPress={() => enableReminder(showResult)} />
      <Button
        label="No thanks"
        variant="plain"
        onPress={() => updateSettings({ hasOfferedReminder: true })}
      />
    </Notice>
  );
}
