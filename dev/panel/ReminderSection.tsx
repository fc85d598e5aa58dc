import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { ReminderNotification } from "../../src/ports/reminder";
import { formatTimeOfDay } from "../../src/time/formatTime";
import { PanelSection, SelectField } from "./Fields";
import type { SectionProps } from "./phoneSnapshot";
import { applyChangeInBackground, POLL_INTERVAL_MS } from "./phoneSnapshot";

function formatNotification({ date, hour, minute, body }: ReminderNotification): string {
  return `${date} ${formatTimeOfDay(hour, minute, true)} · ${body}`;
}

export function ReminderSection({ phone, snapshot }: SectionProps): ReactNode {
  const { reminder, system } = phone.ports;
  const { data: permission = "undetermined" } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => reminder.getPermission(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const nextNotification = snapshot.pendingNotifications.at(0);

  function tapNotification(): void {
    system.setForeground(true);
    reminder.tapNotification();
  }

  return (
    <PanelSection title="Reminders">
      <SelectField
        label="Notifications"
        value={permission}
        options={["undetermined", "granted", "denied"]}
        onChange={(nextPermission) =>
          applyChangeInBackground(phone, () => reminder.setPermission(nextPermission))
        }
      />
      <p>
        {nextNotification ? `Next: ${formatNotification(nextNotification)}` : "None scheduled."}
      </p>
      <ul aria-label="Delivered reminders">
        {snapshot.deliveredNotifications.toReversed().map((notification, index) => (
          <li key={index}>
            <button onClick={tapNotification}>{formatNotification(notification)}</button>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
