import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationPermission, Reminder, ReminderNotification } from "../src/ports/reminder";

const CHANNEL_ID = "daily-reminder";

function createTrigger({
  date,
  hour,
  minute,
  triggerAt,
}: ReminderNotification): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  // Android has no calendar trigger. On iOS a date trigger is an interval that ignores the clock.
  if (Platform.OS === "android") return { type: DATE, date: triggerAt, channelId: CHANNEL_ID };
  const [year, month, day] = date.split("-").map(Number);
  return { type: CALENDAR, year, month, day, hour, minute, repeats: false };
}

/** Idempotent: Android keeps the importance that the user chose for an existing channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return (await isChannelBlocked()) ? "denied" : "granted";
  // Android 13 and later report the status "denied" before the first prompt too.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

export function createReminder(): Reminder {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      // Android 13 shows its prompt only after the app has a channel.
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return (await getPermission()) === "granted" ? "granted" : "denied";
    },

    async scheduleNotification(notification) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.date,
        content: { title: notification.title, body: notification.body, sound: true },
        trigger: createTrigger(notification),
      });
    },

    cancelNotification: (date) => Notifications.cancelScheduledNotificationAsync(date),

    async listPendingDates() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
