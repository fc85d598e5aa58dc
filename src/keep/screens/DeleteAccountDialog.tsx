import { useMutation, useQuery } from "@tanstack/react-query";
import { compact, noop } from "es-toolkit";
import type { ReactNode } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { showToast } from "../../components/toastStore";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { formatCount } from "../../utils/formatQuantity";
import type { LastCopyCounts } from "../export/copyExporter";
import { selectIsSubscriber } from "../keepSlice";
import { getErrorMessage } from "./errorMessages";

interface DeleteAccountDialogProps {
  onSaveCopies: () => void;
  onClose: () => void;
}

function describeDataLoss(
  { visibleCount, hiddenCount }: LastCopyCounts,
  isSubscriber: boolean,
): string {
  const totalCount = visibleCount + hiddenCount;
  return compact([
    totalCount === 0
      ? "Your copies will be deleted. No memory exists only as a copy, so none is lost."
      : `${formatCount(totalCount, "memory exists only as a copy", "memories exist only as copies")} and will be lost for good unless saved first.`,
    hiddenCount > 0 &&
      `That includes ${formatCount(hiddenCount, "hidden photo")}, which you need to unhide in Settings before saving.`,
    isSubscriber && "This doesn’t cancel your subscription. Do that under Manage subscription.",
  ]).join("\n\n");
}

/** Counts again each time it is mounted. Deletion is offered only once the count is known. */
export function DeleteAccountDialog({
  onSaveCopies,
  onClose,
}: DeleteAccountDialogProps): ReactNode {
  const { account, exporter } = useServices().keep;
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const query = useQuery({
    queryKey: ["lastCopyCounts"],
    queryFn: exporter.countLastCopies,
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: account.deleteAccount,
    onSuccess: () => showToast({ message: "Your account was deleted." }),
    // The dialog covers toasts, so it shows the error itself.
    onError: noop,
  });
  const counts = query.data;
  const error = query.error ?? deletion.error;
  const errorMessage = error === null ? undefined : getErrorMessage(error);
  useAnnouncement(errorMessage);

  return (
    <Dialog
      isVisible
      title="Delete your account?"
      message={
        counts
          ? describeDataLoss(counts, isSubscriber)
          : "First we check which memories exist only as copies."
      }
      // A request that has been sent cannot be cancelled.
      onCancel={deletion.isPending ? noop : onClose}
    >
      {errorMessage !== undefined && (
        <AppText variant="small" color="destructive" aria-live="polite">
          {errorMessage}
        </AppText>
      )}
      {counts === undefined && (
        <Button
          variant="outlined"
          label={query.isFetching ? "Checking" : "Try again"}
          isBusy={query.isFetching}
          onPress={() => void query.refetch()}
        />
      )}
      {counts !== undefined && counts.visibleCount > 0 && (
        <Button
          label="Save copies to Photos"
          isDisabled={deletion.isPending}
          onPress={onSaveCopies}
        />
      )}
      {counts !== undefined && (
        <Button
          variant="destructive"
          label="Delete account and copies"
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      )}
    </Dialog>
  );
}
