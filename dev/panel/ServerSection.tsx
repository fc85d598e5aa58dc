import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { MailMessage } from "../../server/src/mail/mailer";
import { fetchJson, sendJson } from "../browser/http";
import type { HostConfig } from "../host/hostApi";
import type { Faults } from "../keepServer/controls";
import { FAULTS_PATH, faultsSchema, MAIL_PATH, TEST_LOGINS } from "../keepServer/controls";
import { PanelSection, SelectField } from "./Fields";

const MAIL_POLL_INTERVAL_MS = 2000;
// The longest delay exceeds the app's request timeout.
const DELAYS_MS: readonly number[] = [0, 2000, 10_000, 35_000];

export function ServerSection({ config }: { config: HostConfig }): ReactNode {
  const faultsUrl = config.keepServerUrl + FAULTS_PATH;
  const mailUrl = config.keepServerUrl + MAIL_PATH;
  const faults = useQuery({ queryKey: [faultsUrl], queryFn: () => fetchJson<Faults>(faultsUrl) });
  const mail = useQuery({
    queryKey: [mailUrl],
    queryFn: () => fetchJson<MailMessage[]>(mailUrl),
    refetchInterval: MAIL_POLL_INTERVAL_MS,
  });
  const updateFaults = useMutation({
    mutationFn: (changes: Faults) => sendJson("PUT", faultsUrl, { ...faults.data, ...changes }),
    onSettled: () => faults.refetch(),
  });
  const latestMessage = mail.data?.at(-1);

  return (
    <PanelSection title="Keep server">
      <SelectField
        label="Failure"
        value={faults.data?.failure ?? "none"}
        options={faultsSchema.shape.failure.unwrap().options}
        onChange={(failure) => updateFaults.mutate({ failure })}
      />
      <SelectField
        label="Delay"
        value={faults.data?.delayMs ?? 0}
        options={DELAYS_MS}
        formatOption={(delayMs) => `${delayMs / 1000} s`}
        onChange={(delayMs) => updateFaults.mutate({ delayMs })}
      />
      <dl>
        <dt>Subscriber’s login</dt>
        <dd>
          <code>{TEST_LOGINS.subscriber.email}</code> <code>{TEST_LOGINS.subscriber.password}</code>
        </dd>
        <dt>Non-subscriber’s login</dt>
        <dd>
          <code>{TEST_LOGINS.nonSubscriber.email}</code>{" "}
          <code>{TEST_LOGINS.nonSubscriber.password}</code>
        </dd>
      </dl>
      {!config.isKeepPersistent && (
        <p>In memory: a restart forgets accounts and copies, and restores deleted originals.</p>
      )}
      {latestMessage && (
        <details>
          <summary>Mail to {latestMessage.to}</summary>
          <p>{latestMessage.text}</p>
        </details>
      )}
      {mail.isError && <p role="alert">The Keep server is unreachable. Reload this page.</p>}
    </PanelSection>
  );
}
