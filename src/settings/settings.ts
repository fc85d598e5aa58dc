import type { Strictness } from "../memories/rules/clutter";
import type { Mute } from "../memories/rules/mutes";
import type { CalendarDate } from "../time/calendarDate";

export interface FilterSettings {
  strictness: Strictness;
  preferPeople: boolean;
  collapseBursts: boolean;
  mutes: Mute[];
}

export interface Settings extends FilterSettings {
  reminderOn: boolean;
  /** "HH:mm" on a 24-hour clock. */
  reminderTime: string;
  hasOfferedReminder: boolean;
  /** The first date of the scheduled reminders. It tells whether today's was delivered. */
  firstReminderDate: CalendarDate | null;
}

export const DEFAULT_FILTER_SETTINGS: FilterSettings = {
  strictness: "balanced",
  preferPeople: true,
  collapseBursts: true,
  mutes: [],
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_FILTER_SETTINGS,
  reminderOn: false,
  reminderTime: "08:00",
  hasOfferedReminder: false,
  firstReminderDate: null,
};
