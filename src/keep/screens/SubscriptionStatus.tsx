import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { selectHasSubscribed, selectIsSessionExpired, selectIsSubscriber } from "../keepSlice";
import { KeepOffer } from "./KeepOffer";
import { PurchaseControls } from "./PurchaseControls";

function RefreshNotice({ title, message }: { title: string; message: string }): ReactNode {
  const { subscription } = useServices().keep;
  const refresh = useMutation({ mutationFn: subscription.refreshEntitlement });
  return (
    <Notice icon="clock" title={title} message={message}>
      <Button
        variant="outlined"
        label="Check again"
        isBusy={refresh.isPending}
        onPress={() => refresh.mutate()}
      />
    </Notice>
  );
}

/** Shows the next step toward an active subscription, or nothing if there is one. */
export function SubscriptionStatus(): ReactNode {
  const account = useAppSelector((state) => state.keep.account);
  const purchaseStatus = useAppSelector((state) => state.keep.purchaseStatus);
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const hasSubscribed = useAppSelector(selectHasSubscribed);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isUnclaimed = purchaseStatus === "paid" || purchaseStatus === "restored";

  if (isSubscriber) return null;
  if (isSessionExpired) {
    return (
      <Notice
        icon="lock-closed"
        title="Please sign in again"
        message="Your session ended. Your copies and your queue are as you left them."
      />
    );
  }
  if (account === null && (isUnclaimed || purchaseStatus === "claimed")) {
    return (
      <Notice
        icon="check-circle"
        title="You’re subscribed"
        message="One more step: sign in or create an account, so your copies have somewhere to go."
      />
    );
  }
  if (isUnclaimed) {
    return (
      <RefreshNotice
        title="Confirming your purchase"
        message="The store has your subscription, so you don’t need to buy it again."
      />
    );
  }
  if (account?.entitlement === null)
    return <RefreshNotice title="Checking your subscription" message="This needs a connection." />;
  if (!hasSubscribed) return <KeepOffer />;
  return (
    <>
      <Notice
        icon="information-circle"
        title="Your subscription has ended"
        message="New memories aren’t being copied. The copies you have stay viewable."
      />
      <PurchaseControls purchaseLabel="Renew" />
    </>
  );
}
