import { partition, sortBy } from "es-toolkit";

import type { Clock } from "../../src/ports/clock";
import type {
  NotificationPermission,
  Reminder,
  ReminderNotification,
} from "../../src/ports/reminder";

const STORAGE_KEY = "perennial.reminder";

interface ReminderRecording {
  permission: NotificationPermission;
  pending: ReminderNotification[];
  delivered: ReminderNotification[];
}

export interface RecordingReminder extends Reminder {
  /** Changes the permission, as the system settings do. */
  setPermission(permission: NotificationPermission): void;
  /** Sets the response to the system prompt. The default is "granted". */
  setPromptResponse(response: "granted" | "denied"): void;
  getPromptCount(): number;
  /** Ordered by trigger time. */
  listPendingNotifications(): ReminderNotification[];
  /** Lists the notifications whose trigger time the clock has passed, oldest first. */
  listDeliveredNotifications(): ReminderNotification[];
  tapNotification(): void;
}

/** With `storage`, the permission and the notifications outlive the app, as they do on a phone. */
export function createRecordingReminder(
  clock: Pick<Clock, "getNow">,
  storage?: Pick<Storage, "getItem" | "setItem">,
): RecordingReminder {
  const storedJson = storage?.getItem(STORAGE_KEY);
  let recording: ReminderRecording = storedJson
    ? JSON.parse(storedJson)
    : { permission: "undetermined", pending: [], delivered: [] };
  let promptResponse: "granted" | "denied" = "granted";
  let promptCount = 0;
  const tapListeners = new Set<() => void>();

  function updateRecording(changes: Partial<ReminderRecording>): void {
    recording = { ...recording, ...changes };
    storage?.setItem(STORAGE_KEY, JSON.stringify(recording));
  }

  function deliverDueNotifications(): void {
    const now = clock.getNow();
    const [due, pending] = partition(recording.pending, ({ triggerAt }) => triggerAt <= now);
    if (due.length === 0) return;
    const shown = recording.permission === "granted" ? due : [];
    updateRecording({ pending, delivered: [...recording.delivered, ...shown] });
  }

  function listPendingNotifications(): ReminderNotification[] {
    deliverDueNotifications();
    return recording.pending;
  }

  return {
    listPendingNotifications,
    getPermission: async () => recording.permission,
    getPromptCount: () => promptCount,
    listPendingDates: async () => listPendingNotifications().map(({ date }) => date),

    async requestPermission() {
      if (recording.permission !== "undetermined") return recording.permission;
      promptCount += 1;
      updateRecording({ permission: promptResponse });
      return promptResponse;
    },

    async scheduleNotification(notification) {
      const otherNotifications = listPendingNotifications().filter(
        ({ date }) => date !== notification.date,
      );
      // Both platforms drop a notification whose trigger time has passed.
      const added = notification.triggerAt > clock.getNow() ? [notification] : [];
      updateRecording({ pending: sortBy([...otherNotifications, ...added], ["triggerAt"]) });
    },

    async cancelNotification(cancelledDate) {
      const pending = listPendingNotifications().filter(({ date }) => date !== cancelledDate);
      updateRecording({ pending });
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    setPermission(permission) {
      deliverDueNotifications();
      updateRecording({ permission });
    },

    setPromptResponse(response) {
      promptResponse = response;
    },

    listDeliveredNotifications() {
      deliverDueNotifications();
      return recording.delivered;
    },

    tapNotification() {
      for (const listener of tapListeners) listener();
    },
  };
}
