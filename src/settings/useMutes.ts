import { useMutation } from "@tanstack/react-query";

import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import type { Mute } from "../memories/rules/mutes";
import { showUndoToast } from "../memories/showUndoToast";
import { formatMute } from "./muteDraft";

export interface Mutes {
  mutes: readonly Mute[];
  addMute: (mute: Mute) => void;
  removeMute: (mute: Mute) => void;
}

export function useMutes(): Mutes {
  const { settings } = useServices();
  const mutes = useAppSelector((state) => state.settings.mutes);
  const { mutate: removeMute } = useMutation({
    mutationFn: (mute: Mute) => settings.setMuted(mute, false),
  });
  const { mutate: addMute } = useMutation({
    mutationFn: (mute: Mute) => settings.setMuted(mute, true),
    onSuccess: (_result, mute) =>
      showUndoToast(`Muted ${formatMute(mute)}`, () => removeMute(mute)),
  });
  return { mutes, addMute, removeMute };
}
