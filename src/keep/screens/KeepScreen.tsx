import type { ReactNode } from "react";
import { useEffect } from "react";

import { Screen } from "../../components/Screen";
import { EmptyView, LoadingView } from "../../components/StatusViews";
import type { KeepAccount } from "../../db/repositories/keepAccounts";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { selectHasSubscribed } from "../keepSlice";
import { AccountForm } from "./AccountForm";
import { AccountSection } from "./AccountSection";
import { CopiesSection } from "./CopiesSection";
import { ExportSection } from "./ExportSection";
import { SubscriptionStatus } from "./SubscriptionStatus";
import { useCopyExport } from "./useCopyExport";

function AccountDetails({ account }: { account: KeepAccount }): ReactNode {
  const copyExport = useCopyExport();
  const hasSubscribed = useAppSelector(selectHasSubscribed);
  // An account keeps its copies after its purchase has moved to another account.
  const hasCopies = useAppSelector(
    ({ keep: { summary } }) => summary.storedCount + summary.pendingCount + summary.failedCount > 0,
  );
  return (
    <>
      {(hasSubscribed || hasCopies) && (
        <>
          <CopiesSection />
          <ExportSection copyExport={copyExport} />
        </>
      )}
      <AccountSection account={account} onSaveCopies={() => copyExport.mutate()} />
    </>
  );
}

function ConfiguredKeepScreen(): ReactNode {
  const { keep } = useServices();
  const { isLoaded, account, hasSession, purchaseStatus } = useAppSelector((state) => state.keep);

  useEffect(() => {
    keep.subscription.enableStore();
    void keep.runPendingWork();
  }, [keep]);

  if (!isLoaded) {
    return (
      <Screen title="Keep">
        <LoadingView label="Opening Keep" />
      </Screen>
    );
  }
  // The key scrolls to the top after sign-in and sign-out, which happen far down the page.
  return (
    <Screen key={String(hasSession)} title="Keep">
      <SubscriptionStatus />
      {!hasSession && (
        <AccountForm
          key={account?.userId}
          defaultMode={account === null && purchaseStatus === "paid" ? "register" : "signIn"}
          defaultEmail={account?.email ?? ""}
        />
      )}
      {account !== null && <AccountDetails account={account} />}
    </Screen>
  );
}

export function KeepScreen(): ReactNode {
  const { backend } = useServices().ports;
  if (backend.isConfigured()) return <ConfiguredKeepScreen />;
  // Without a server, the store would take a payment that grants nothing.
  return (
    <Screen title="Keep">
      <EmptyView
        title="Keep isn’t available in this version"
        message="Your daily memories work without it."
      />
    </Screen>
  );
}
