import { useMutation, useQuery } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { formatCount } from "../../utils/formatQuantity";

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { account } = useServices().keep;
  const pendingCount = useAppSelector((state) => state.keep.summary.pendingCount);
  const { data: deletionCount = 0 } = useQuery({
    queryKey: ["pendingDeletionCount"],
    queryFn: account.countPendingDeletions,
    gcTime: 0,
  });
  const signOut = useMutation({ mutationFn: account.signOut, onSettled: onClose });
  const message = compact([
    "Your copies stay in your account. Memories whose originals are gone won’t appear until you sign in again.",
    pendingCount > 0 && `${formatCount(pendingCount, "upload")} will wait until then.`,
    deletionCount > 0 &&
      `${formatCount(deletionCount, "hidden photo")} will stay in the cloud until then.`,
  ]).join(" ");

  return (
    <Dialog isVisible title="Sign out?" message={message} onCancel={onClose}>
      <Button label="Sign out" isBusy={signOut.isPending} onPress={() => signOut.mutate()} />
    </Dialog>
  );
}
