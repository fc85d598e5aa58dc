import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useState } from "react";

import { ActionButton } from "../components/ActionButton";
import { Button } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { showToast } from "../components/toastStore";
import { useAppSelector } from "../hooks/useAppSelector";
import { useServices } from "../hooks/useServices";
import type { Asset } from "../memories/asset";
import type { DeleteOriginalResult } from "./copies/deleteOriginal";
import { getUploadEligibility } from "./copies/eligibility";
import { selectIsSubscriber } from "./keepSlice";
import { getErrorMessage } from "./screens/errorMessages";
import { useCopyState } from "./useCopyState";

const TOAST_DURATION_MS = 5000;

const CONFIRMATION_MESSAGE =
  "The memory stays as a copy of up to 1600 pixels. You give up the full-size photo and any Live Photo motion.\n\nIf your library syncs, as with iCloud Photos, the original leaves your other devices too.";

const RESULT_MESSAGES: Record<Exclude<DeleteOriginalResult, "cancelled">, string> = {
  deleted: "Original deleted. Your copy is kept.",
  offline: "Nothing was deleted. Go online so we can check your copy first.",
  "not-subscribed": "Nothing was deleted. This needs an active Keep subscription.",
  "not-verified": "Nothing was deleted: we couldn’t confirm your copy. Try again later.",
};

function showMessage(message: string): void {
  showToast({ message, durationMs: TOAST_DURATION_MS });
}

export function DeleteOriginalAction({ asset }: { asset: Asset }): ReactNode {
  const { keep } = useServices();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  // `asset.hasStoredCopy` can come from a duplicate, whose copy cannot be verified against this photo.
  const copyState = useCopyState(asset.id);
  // An id, so that the dialog closes if a rescan puts another photo behind it.
  const [confirmingAssetId, setConfirmingAssetId] = useState<string | null>(null);
  const deletion = useMutation({
    mutationFn: keep.deleteOriginal,
    onSuccess: (result) => {
      if (result !== "cancelled") showMessage(RESULT_MESSAGES[result]);
    },
    onError: (error) => showMessage(`The original wasn’t deleted. ${getErrorMessage(error)}`),
  });

  const isOffered =
    isSubscriber &&
    copyState === "stored" &&
    asset.source.kind === "library" &&
    getUploadEligibility(asset) === "eligible";
  if (!isOffered) return null;

  function confirmDeletion(): void {
    setConfirmingAssetId(null);
    deletion.mutate(asset.id);
  }

  return (
    <>
      <ActionButton
        icon="trash"
        label="Delete original"
        isDestructive
        isBusy={deletion.isPending}
        onPress={() => setConfirmingAssetId(asset.id)}
      />
      <Dialog
        isVisible={confirmingAssetId === asset.id}
        title="Delete the original?"
        message={CONFIRMATION_MESSAGE}
        onCancel={() => setConfirmingAssetId(null)}
      >
        <Button variant="destructive" label="Delete original" onPress={confirmDeletion} />
      </Dialog>
    </>
  );
}
