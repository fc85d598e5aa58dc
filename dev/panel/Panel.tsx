import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useEffect, useRef, useState } from "react";

import { fetchChecked } from "../browser/http";
import { HOST_PATHS } from "../host/hostApi";
import { BillingSection } from "./BillingSection";
import { ClockSection } from "./ClockSection";
import { PhoneSection } from "./PhoneSection";
import type { SectionProps } from "./phoneSnapshot";
import { POLL_INTERVAL_MS, takeSnapshot } from "./phoneSnapshot";
import { PhotosSection } from "./PhotosSection";
import { ReminderSection } from "./ReminderSection";
import { ServerSection } from "./ServerSection";
import { WidgetSection } from "./WidgetSection";

import "./panel.css";

/** Returns null while the frame is loading. */
function readFrame(frame: HTMLIFrameElement | null): SectionProps | null {
  const phone = frame?.contentDocument?.defaultView?.simulatedPhone;
  return phone === undefined ? null : { phone, snapshot: takeSnapshot(phone) };
}

export function Panel(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sectionProps, setSectionProps] = useState<SectionProps | null>(null);
  const reset = useMutation({
    mutationFn: () => fetchChecked(HOST_PATHS.reset, { method: "POST" }),
  });

  useEffect(() => {
    const timer = setInterval(() => setSectionProps(readFrame(frameRef.current)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function relaunchApp(): void {
    frameRef.current?.contentWindow?.location.replace("/");
  }

  return (
    <main className="panel">
      <div className="screen" inert={sectionProps?.snapshot.isForeground === false}>
        {/* The app must not hold its database open during a reset. */}
        {!reset.isPending && (
          <iframe key={reset.submittedAt} ref={frameRef} title="Perennial" src="/" />
        )}
      </div>
      <div className="controls" onChange={() => setSectionProps(readFrame(frameRef.current))}>
        <header>
          <h1>Simulated phone</h1>
          <button onClick={relaunchApp}>Relaunch</button>
          <button onClick={() => reset.mutate()}>Reset app data</button>
        </header>
        {reset.error && <p role="alert">{reset.error.message}</p>}
        {sectionProps && (
          <div className="sections">
            <PhotosSection {...sectionProps} />
            <ClockSection {...sectionProps} />
            <PhoneSection {...sectionProps} onRelaunch={relaunchApp} />
            <BillingSection {...sectionProps} />
            <ServerSection config={sectionProps.phone.config} />
            <ReminderSection {...sectionProps} />
            <WidgetSection {...sectionProps} />
          </div>
        )}
      </div>
    </main>
  );
}
