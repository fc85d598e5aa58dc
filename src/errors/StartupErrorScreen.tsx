import type { ReactNode } from "react";

import { Button } from "../components/Button";
import type { Ports } from "../ports";
import { CrashView } from "./CrashView";

interface StartupErrorScreenProps {
  ports: Ports;
  error: Error;
  onRetry: () => void;
}

/** Shown if the database or the fonts fail to load. */
export function StartupErrorScreen({ ports, error, onRetry }: StartupErrorScreenProps): ReactNode {
  return (
    <CrashView
      ports={ports}
      error={error}
      title="Perennial couldn’t start"
      message="Your photos are safe. If your phone’s storage is full, free some space first."
    >
      <Button label="Try again" onPress={onRetry} />
    </CrashView>
  );
}
