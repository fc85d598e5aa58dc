import { fromByteArray } from "base64-js";
import type { ReactNode } from "react";

import { PanelSection } from "./Fields";
import type { SectionProps } from "./phoneSnapshot";
import { formatLocalTime } from "./phoneSnapshot";

function WidgetImage({ jpegBytes }: { jpegBytes: Uint8Array | null }): ReactNode {
  return jpegBytes && <img src={`data:image/jpeg;base64,${fromByteArray(jpegBytes)}`} alt="" />;
}

export function WidgetSection({ phone, snapshot }: SectionProps): ReactNode {
  return (
    <PanelSection title="Widget timeline">
      {snapshot.widgetTimeline.length === 0 && <p>No entries yet.</p>}
      <ul tabIndex={0}>
        {snapshot.widgetTimeline.map(({ startsAt, content }) => (
          <li key={startsAt} className="field">
            <div>
              <p>{formatLocalTime(startsAt, snapshot.timeZone).replace("T", " ")}</p>
              {content.kind === "memory"
                ? `${content.title} · ${content.subtitle}`
                : content.message}
            </div>
            {content.kind === "memory" && (
              <WidgetImage jpegBytes={phone.ports.widget.getImage(content.imageName)} />
            )}
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
