import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Notice } from "../components/Notice";
import { RowGroup, SwitchRow } from "../components/Row";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";
import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import { TimePicker } from "./TimePicker";
import { useReminderState } from "./useReminderState";

export function ReminderScreen(): ReactNode {
  const { ports, reminder } = useServices();
  const { status, formattedTime, enableReminder, disableReminder } = useReminderState();
  const savedTime = useAppSelector((state) => state.settings.reminderTime);
  const uses24HourClock = useAppSelector((state) => state.date.uses24HourClock);
  const timeChange = useMutation({ mutationFn: (time: string) => reminder.setReminderTime(time) });
  const { mutate: openSettings } = useMutation({ mutationFn: () => ports.system.openSettings() });

  return (
    <Screen title="Reminder">
      <RowGroup>
        <SwitchRow
          icon="bell"
          title="Daily reminder"
          description={status === "on" ? `Every day at ${formattedTime}` : "Off"}
          isOn={status === "on"}
          onChange={(isOn) => (isOn ? enableReminder() : disableReminder())}
        />
      </RowGroup>
      {status === "blocked" && (
        <Notice
          icon="exclamation-triangle"
          title="Notifications are off for Perennial"
          message="Allow them in your phone’s Settings, and the reminder will start."
        >
          <Button label="Open Settings" variant="outlined" onPress={() => openSettings()} />
          <Button label="Not now" variant="plain" onPress={disableReminder} />
        </Notice>
      )}
      <Section
        title="Time"
        footer="One notification a day, such as “Memories from 3 years” or “A quiet day”. It never shows a photo, and it needs no connection."
      >
        <Card>
          <TimePicker
            // Quick taps build on the value that is still being saved.
            value={timeChange.isPending ? timeChange.variables : savedTime}
            uses24HourClock={uses24HourClock}
            onChange={timeChange.mutate}
          />
        </Card>
      </Section>
    </Screen>
  );
}
