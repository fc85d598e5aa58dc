import { useMutation } from "@tanstack/react-query";

import { useServices } from "../hooks/useServices";
import type { Settings } from "./settings";

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  return useMutation({ mutationFn: settings.updateSettings }).mutate;
}
