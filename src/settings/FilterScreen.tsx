import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "../components/AppText";
import { Card } from "../components/Card";
import { RoundButton } from "../components/RoundButton";
import { LinkRow, Row, RowGroup, SwitchRow } from "../components/Row";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";
import { SegmentedControl } from "../components/SegmentedControl";
import { useAppSelector } from "../hooks/useAppSelector";
import { formatMute } from "./muteDraft";
import { STRICTNESS_OPTIONS } from "./strictnessOptions";
import { useMutes } from "./useMutes";
import { useUpdateSettings } from "./useUpdateSettings";

export function FilterScreen(): ReactNode {
  const router = useRouter();
  const { strictness, preferPeople, collapseBursts } = useAppSelector((state) => state.settings);
  const updateSettings = useUpdateSettings();
  const { mutes, removeMute } = useMutes();

  return (
    <Screen title="Filter">
      <Section title="Strictness" footer="Screenshots are always left out.">
        <Card>
          <SegmentedControl
            label="Strictness"
            segments={Object.values(STRICTNESS_OPTIONS)}
            value={strictness}
            onChange={(value) => updateSettings({ strictness: value })}
          />
          <AppText variant="small" color="supportingText">
            {STRICTNESS_OPTIONS[strictness].description}
          </AppText>
        </Card>
      </Section>

      <Section title="Photos">
        <RowGroup>
          <SwitchRow
            title="Prefer photos with people"
            description="Show them first in each year."
            isOn={preferPeople}
            onChange={(isOn) => updateSettings({ preferPeople: isOn })}
          />
          <SwitchRow
            title="Collapse bursts"
            description="Show only the best of near-identical shots."
            isOn={collapseBursts}
            onChange={(isOn) => updateSettings({ collapseBursts: isOn })}
          />
          <LinkRow title="Hidden photos" onPress={() => router.navigate("/settings/hidden")} />
        </RowGroup>
      </Section>

      <Section
        title="Muted dates"
        footer="Muted photos stay out of Today, the reminder and the widget. Nothing is deleted."
      >
        <RowGroup>
          {mutes.map((mute) => (
            <Row key={formatMute(mute)} title={formatMute(mute)}>
              <RoundButton
                icon="x-mark"
                label={`Unmute ${formatMute(mute)}`}
                onPress={() => removeMute(mute)}
              />
            </Row>
          ))}
          <LinkRow
            icon="plus"
            title="Mute dates"
            onPress={() => router.navigate("/settings/mute")}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
