import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "../components/AppText";
import { LinkRow, RowGroup } from "../components/Row";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";
import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import { useReminderSummary } from "../reminder/useReminderSummary";
import { STRICTNESS_OPTIONS } from "./strictnessOptions";

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { system } = useServices().ports;
  const strictness = useAppSelector((state) => state.settings.strictness);
  const reminderSummary = useReminderSummary();

  return (
    <Screen title="Settings">
      <Section title="Every morning">
        <RowGroup>
          <LinkRow
            icon="adjustments-horizontal"
            title="Filter"
            value={STRICTNESS_OPTIONS[strictness].label}
            onPress={() => router.navigate("/settings/filter")}
          />
          <LinkRow
            icon="bell"
            title="Reminder"
            value={reminderSummary}
            onPress={() => router.navigate("/settings/reminder")}
          />
        </RowGroup>
      </Section>
      <Section title="Your memories">
        <RowGroup>
          <LinkRow
            icon="cloud"
            title="Keep"
            description="A cloud copy of each memory."
            onPress={() => router.navigate("/keep")}
          />
          <LinkRow
            icon="arrow-down-tray"
            title="Import"
            description="From Snapchat, Instagram and more."
            onPress={() => router.navigate("/import")}
          />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <LinkRow
            icon="lock-closed"
            title="Privacy"
            onPress={() => router.navigate("/settings/privacy")}
          />
          <LinkRow
            icon="heart"
            title="Credits"
            onPress={() => router.navigate("/settings/credits")}
          />
        </RowGroup>
      </Section>
      <AppText variant="monoDetail" color="supportingText" isCentered>
        {`Perennial ${system.getVersionInfo().appVersion}`}
      </AppText>
    </Screen>
  );
}
