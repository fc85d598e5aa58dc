import type { ErrorBoundaryProps } from "expo-router";
import { usePathname } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "../components/Button";
import { useGoBack } from "../hooks/useGoBack";
import { useServices } from "../hooks/useServices";
import { CrashView } from "./CrashView";

/** Every route file exports this as `ErrorBoundary`, so an error replaces only that route. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { ports } = useServices();
  const isToday = usePathname() === "/";
  const goBack = useGoBack();
  return (
    <CrashView
      ports={ports}
      error={error}
      title="Something went wrong"
      message="Your photos are safe."
    >
      <Button label="Try again" onPress={() => void retry()} />
      {!isToday && <Button label="Go back" variant="plain" onPress={goBack} />}
    </CrashView>
  );
}
