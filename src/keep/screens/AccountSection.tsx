import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useState } from "react";

import { LinkRow, Row, RowGroup } from "../../components/Row";
import { Section } from "../../components/Section";
import type { KeepAccount } from "../../db/repositories/keepAccounts";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import type { Clock } from "../../ports/clock";
import { toCalendarDate } from "../../time/calendarDate";
import { formatDate } from "../../time/formatTime";
import { selectHasSubscribed } from "../keepSlice";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { SignOutDialog } from "./SignOutDialog";

interface AccountSectionProps {
  account: KeepAccount;
  onSaveCopies: () => void;
}

function describeEntitlement({ entitlement }: KeepAccount, clock: Clock): string | undefined {
  if (!entitlement?.active || entitlement.expiresAt === null) return undefined;
  const expiresAt = Date.parse(entitlement.expiresAt);
  return `Paid until ${formatDate(toCalendarDate(expiresAt, clock.getUtcOffsetMinutes(expiresAt)))}`;
}

export function AccountSection({ account, onSaveCopies }: AccountSectionProps): ReactNode {
  const { billing, clock } = useServices().ports;
  const hasSession = useAppSelector((state) => state.keep.hasSession);
  const hasSubscribed = useAppSelector(selectHasSubscribed);
  const [openDialog, setOpenDialog] = useState<"signOut" | "deleteAccount" | null>(null);
  const openSettings = useMutation({ mutationFn: () => billing.openSubscriptionSettings() });
  const closeDialog = (): void => setOpenDialog(null);

  function saveCopies(): void {
    closeDialog();
    onSaveCopies();
  }

  return (
    <Section title="Account">
      <RowGroup>
        <Row title={hasSession ? "Signed in" : "Last signed in"} description={account.email} />
        {hasSubscribed && (
          <LinkRow
            title="Manage subscription"
            description={describeEntitlement(account, clock)}
            trailingIcon="arrow-top-right-on-square"
            onPress={() => openSettings.mutate()}
          />
        )}
        <LinkRow title="Sign out" trailingIcon={null} onPress={() => setOpenDialog("signOut")} />
        {hasSession && (
          <LinkRow
            title="Delete account"
            isDestructive
            trailingIcon={null}
            onPress={() => setOpenDialog("deleteAccount")}
          />
        )}
      </RowGroup>
      {openDialog === "signOut" && <SignOutDialog onClose={closeDialog} />}
      {openDialog === "deleteAccount" && (
        <DeleteAccountDialog onSaveCopies={saveCopies} onClose={closeDialog} />
      )}
    </Section>
  );
}
