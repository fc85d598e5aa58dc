import type { ReminderNotification } from "../../src/ports/reminder";
import type { WidgetEntry } from "../../src/ports/widget";
import { MINUTE_MS } from "../../src/time/calendarDate";
import { getZoneOffsetMinutes } from "../../src/time/timeZone";
import type { PhoneSettings } from "../browser/phoneSettings";
import type { SimulatedPhone } from "../browser/simulatedPhone";
import type { PaymentResult, SubscriptionState } from "../keep/switchableBilling";

export const POLL_INTERVAL_MS = 250;

/** An immutable copy of the stand-ins' state. */
export interface PhoneSnapshot extends PhoneSettings {
  now: number;
  isForeground: boolean;
  photoCount: number;
  openSettingsCount: number;
  subscriptionState: SubscriptionState;
  paymentResult: PaymentResult;
  pendingNotifications: ReminderNotification[];
  deliveredNotifications: ReminderNotification[];
  widgetTimeline: readonly WidgetEntry[];
}

export interface SectionProps {
  phone: SimulatedPhone;
  snapshot: PhoneSnapshot;
}

export function takeSnapshot({ ports, getSettings }: SimulatedPhone): PhoneSnapshot {
  return {
    ...getSettings(),
    now: ports.clock.getNow(),
    isForeground: ports.system.isForeground(),
    photoCount: ports.photoLibrary.listRecords().length,
    openSettingsCount: ports.system.getOpenSettingsCount(),
    subscriptionState: ports.billing.getSubscriptionState(),
    paymentResult: ports.billing.getPaymentResult(),
    pendingNotifications: ports.reminder.listPendingNotifications(),
    deliveredNotifications: ports.reminder.listDeliveredNotifications(),
    widgetTimeline: ports.widget.getTimeline(),
  };
}

/** Sends the app to the background around `applyChange`, as a visit to the system settings does. */
export function applyChangeInBackground({ ports }: SimulatedPhone, applyChange: () => void): void {
  const wasForeground = ports.system.isForeground();
  ports.system.setForeground(false);
  applyChange();
  ports.system.setForeground(wasForeground);
}

/** "2027-01-08T09:00" */
export function formatLocalTime(instantMs: number, timeZone: string): string {
  const wallClockMs = instantMs + getZoneOffsetMinutes(timeZone, instantMs) * MINUTE_MS;
  return new Date(wallClockMs).toISOString().slice(0, 16);
}
