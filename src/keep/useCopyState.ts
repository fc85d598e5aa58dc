import { useQuery } from "@tanstack/react-query";

import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import type { CopyState } from "./copies/keptCopy";
import { selectHasSubscribed } from "./keepSlice";

/** Returns the state of the copy with exactly this id, or null if there is none. */
export function useCopyState(assetId: string): CopyState | null {
  const { keep } = useServices();
  const hasSubscribed = useAppSelector(selectHasSubscribed);
  const summary = useAppSelector((state) => state.keep.summary);
  const { data: copyState = null } = useQuery({
    // The summary changes whenever a copy's state does.
    queryKey: ["copyState", assetId, summary],
    queryFn: () => keep.getCopyState(assetId),
    placeholderData: (previousState, previousQuery) =>
      previousQuery?.queryKey[1] === assetId ? previousState : undefined,
    enabled: hasSubscribed,
    gcTime: 0,
  });
  return copyState;
}
