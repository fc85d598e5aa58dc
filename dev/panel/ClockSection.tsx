import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { useState } from "react";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/time/calendarDate";
import { createCaptureTimeFromWallClock } from "../../src/time/captureTime";
import { parseExifDateTime } from "../../src/time/parseTime";
import { CheckboxField, PanelSection, SelectField } from "./Fields";
import type { SectionProps } from "./phoneSnapshot";
import { applyChangeInBackground, formatLocalTime } from "./phoneSnapshot";

const TIME_ZONES: readonly string[] = ["UTC", ...Intl.supportedValuesOf("timeZone")];

export function ClockSection({ phone, snapshot }: SectionProps): ReactNode {
  // While the field is edited, the running clock must not overwrite it.
  const [draftTime, setDraftTime] = useState<string | null>(null);

  function setTime(instantMs: number): void {
    applyChangeInBackground(phone, () => phone.setTime(instantMs));
  }

  function editTime(text: string): void {
    setDraftTime(text);
    const wallClockTime = parseExifDateTime(text);
    if (wallClockTime === null) return;
    setTime(
      createCaptureTimeFromWallClock(wallClockTime, phone.ports.clock.getUtcOffsetMinutes).takenAt,
    );
  }

  return (
    <PanelSection title="Clock">
      <label className="field">
        Now
        <input
          type="datetime-local"
          value={draftTime ?? formatLocalTime(snapshot.now, snapshot.timeZone)}
          onChange={(event) => editTime(event.target.value)}
          onBlur={() => setDraftTime(null)}
        />
      </label>
      <div className="field">
        <button onClick={() => phone.advanceTime(MINUTE_MS)}>+1 min</button>
        <button onClick={() => phone.advanceTime(HOUR_MS)}>+1 hour</button>
        <button onClick={() => phone.advanceTime(DAY_MS)}>+1 day</button>
        <button onClick={() => setTime(Date.now())}>Real time</button>
      </div>
      <SelectField
        label="Time zone"
        value={snapshot.timeZone}
        options={uniq([...TIME_ZONES, snapshot.timeZone])}
        onChange={(timeZone) =>
          applyChangeInBackground(phone, () => phone.updateSettings({ timeZone }))
        }
      />
      <CheckboxField
        label="24-hour clock"
        isChecked={snapshot.uses24HourClock}
        onChange={(uses24HourClock) =>
          applyChangeInBackground(phone, () => phone.updateSettings({ uses24HourClock }))
        }
      />
    </PanelSection>
  );
}
