import type { ReactNode } from "react";

import { formatCount } from "../../src/utils/formatQuantity";
import { CheckboxField, PanelSection, SelectField } from "./Fields";
import type { SectionProps } from "./phoneSnapshot";

interface PhoneSectionProps extends SectionProps {
  onRelaunch(): void;
}

export function PhoneSection({ phone, snapshot, onRelaunch }: PhoneSectionProps): ReactNode {
  function setFontScale(fontScale: number): void {
    phone.updateSettings({ fontScale });
    onRelaunch();
  }

  return (
    <PanelSection title="Phone">
      <CheckboxField
        label="Online"
        isChecked={snapshot.isConnected}
        onChange={(isConnected) => phone.updateSettings({ isConnected })}
      />
      <CheckboxField
        label="App in the foreground"
        isChecked={snapshot.isForeground}
        onChange={phone.ports.system.setForeground}
      />
      <SelectField
        label="Text size"
        value={snapshot.fontScale}
        options={[1, 1.25, 1.5, 2]}
        formatOption={(fontScale) => `${fontScale * 100}%`}
        onChange={setFontScale}
      />
      {snapshot.openSettingsCount > 0 && (
        <p role="status">
          The app opened the system settings {formatCount(snapshot.openSettingsCount, "time")}.
          Change its permissions here.
        </p>
      )}
    </PanelSection>
  );
}
