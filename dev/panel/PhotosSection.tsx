import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { formatCount } from "../../src/utils/formatQuantity";
import { CheckboxField, PanelSection, SelectField } from "./Fields";
import type { SectionProps } from "./phoneSnapshot";
import { applyChangeInBackground } from "./phoneSnapshot";

export function PhotosSection({ phone, snapshot }: SectionProps): ReactNode {
  const rescan = useMutation({ mutationFn: () => phone.ports.photoLibrary.reloadPhotos() });
  return (
    <PanelSection title="Photos">
      <SelectField
        label="Photo access"
        value={snapshot.access}
        options={["undetermined", "full", "limited", "denied"]}
        onChange={(access) =>
          applyChangeInBackground(phone, () => phone.updateSettings({ access }))
        }
      />
      <SelectField
        label="Answer to the prompt"
        value={snapshot.accessResponse}
        options={["full", "limited", "denied"]}
        onChange={(accessResponse) => phone.updateSettings({ accessResponse })}
      />
      <SelectField
        label="Library fault"
        value={snapshot.libraryFault}
        options={["none", "stalled-backfill", "stalled", "failing"]}
        onChange={(libraryFault) =>
          applyChangeInBackground(phone, () => phone.updateSettings({ libraryFault }))
        }
      />
      <CheckboxField
        label="Allow deletions"
        isChecked={snapshot.deletionResponse === "deleted"}
        onChange={(isAllowed) =>
          phone.updateSettings({ deletionResponse: isAllowed ? "deleted" : "cancelled" })
        }
      />
      <div className="field">
        {formatCount(snapshot.photoCount, "photo")}
        <button onClick={() => rescan.mutate()}>Rescan</button>
      </div>
      <p>{phone.config.photoDirectory}</p>
      {rescan.error && <p role="alert">{rescan.error.message}</p>}
    </PanelSection>
  );
}
