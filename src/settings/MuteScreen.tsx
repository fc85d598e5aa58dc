import type { ReactNode } from "react";
import { useState } from "react";

import { DatePicker } from "../calendar/DatePicker";
import { Button } from "../components/Button";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";
import type { Segment } from "../components/SegmentedControl";
import { SegmentedControl } from "../components/SegmentedControl";
import { useGoBack } from "../hooks/useGoBack";
import { isDateMuted } from "../memories/rules/mutes";
import type { MuteDraft, MuteMode } from "./muteDraft";
import { buildMute, formatMute, selectDraftDate, setDraftMode } from "./muteDraft";
import { useMutes } from "./useMutes";

const MODES: readonly Segment<MuteMode>[] = [
  { value: "day", label: "One day" },
  { value: "range", label: "A range" },
  { value: "yearly", label: "Every year" },
];

const MODE_DESCRIPTIONS: Readonly<Record<MuteMode, string>> = {
  day: "Photos taken on that day won’t come back, and the day itself shows no memories.",
  range: "Photos taken in that time won’t come back, and those days show no memories.",
  yearly: "That date stays quiet every year, with no photos from any year.",
};

export function MuteScreen(): ReactNode {
  const goBack = useGoBack();
  const { addMute } = useMutes();
  const [draft, setDraft] = useState<MuteDraft>({ mode: "day", dates: [] });
  const mute = buildMute(draft);
  const rangePrompt = draft.dates.length === 0 ? "Choose the first day" : "Choose the last day";
  const prompt = draft.mode === "range" ? rangePrompt : "Choose a day";

  function submitMute(): void {
    if (mute === null) return;
    addMute(mute);
    goBack();
  }

  return (
    <Screen title="Mute dates">
      <Section footer={MODE_DESCRIPTIONS[draft.mode]}>
        <SegmentedControl
          label="What to mute"
          segments={MODES}
          value={draft.mode}
          onChange={(mode) => setDraft(setDraftMode(draft, mode))}
        />
      </Section>
      <DatePicker
        isDateSelected={(date) =>
          mute === null ? draft.dates.includes(date) : isDateMuted([mute], date)
        }
        onSelectDate={(date) => setDraft(selectDraftDate(draft, date))}
      />
      <Button
        label={mute === null ? prompt : `Mute ${formatMute(mute)}`}
        isDisabled={mute === null}
        onPress={submitMute}
      />
    </Screen>
  );
}
