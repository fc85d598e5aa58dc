import { useMutation } from "@tanstack/react-query";

import { useServices } from "../hooks/useServices";
import type { Memory } from "./rules/selectMemories";
import { showUndoToast } from "./showUndoToast";

export function useHideMemory(): (memory: Memory) => void {
  const { curation } = useServices();
  const { mutate: unhideMemory } = useMutation({ mutationFn: curation.unhideMemory });
  const { mutate: hideMemory } = useMutation({
    mutationFn: curation.hideMemory,
    onSuccess: (_result, memory) =>
      showUndoToast("Hidden forever", () => unhideMemory(memory.asset.id)),
  });
  return hideMemory;
}
