import { useEffect } from "react";

import { useServices } from "../hooks/useServices";
import { startShareCleanup } from "./shareFiles";

/** Called once, by the root layout. */
export function useShareCleanup(): void {
  const services = useServices();
  useEffect(() => startShareCleanup(services), [services]);
}
