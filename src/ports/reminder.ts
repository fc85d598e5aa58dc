import type { CalendarDate } from "../time/calendarDate";
import type { Unsubscribe } from "./subscription";

/** "undetermined" means that a request can still show the system prompt. */
export type NotificationPermission = "undetermined" | "granted" | "denied";

export interface ReminderNotification {
  /** Identifies the notification, so a date has at most one. */
  date: CalendarDate;
  /** The wall-clock time. iOS follows it into another zone. */
  hour: number;
  minute: number;
  /** The same time as epoch milliseconds, in the phone's current zone. Android uses it. */
  triggerAt: number;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Reminder {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<"granted" | "denied">;
  /** Replaces the pending notification of the same date. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(date: CalendarDate): Promise<void>;
  /** Lists the dates that are scheduled and not yet delivered, in no particular order. */
  listPendingDates(): Promise<CalendarDate[]>;
  /** Reports taps while the app is running. A tap that launches the app opens Today by default. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}
