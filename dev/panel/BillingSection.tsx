import type { ReactNode } from "react";

import { PAYMENT_RESULTS, SUBSCRIPTION_STATES } from "../keep/switchableBilling";
import { PanelSection, SelectField } from "./Fields";
import type { SectionProps } from "./phoneSnapshot";

export function BillingSection({ phone, snapshot }: SectionProps): ReactNode {
  return (
    <PanelSection title="Billing">
      <SelectField
        label="Subscription"
        value={snapshot.subscriptionState}
        options={SUBSCRIPTION_STATES}
        onChange={phone.ports.billing.setSubscriptionState}
      />
      <SelectField
        label="Purchase result"
        value={snapshot.paymentResult}
        options={PAYMENT_RESULTS}
        onChange={phone.ports.billing.setPaymentResult}
      />
    </PanelSection>
  );
}
