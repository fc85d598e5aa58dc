import { beforeEach, describe, expect, test, vi } from "vitest";

import { createReminder } from "../../device/reminder";
import {
  AndroidImportance,
  notificationCenter,
  resetNotificationCenter,
} from "../device/doubles/expoNotifications";
import { PHONE_OSES, setPhone } from "../device/doubles/phone";

vi.mock("expo-notifications", () => import("../device/doubles/expoNotifications"));
vi.mock("react-native", () => import("../device/doubles/reactNative"));

const NOTIFICATION = {
  date: "2027-01-09",
  hour: 7,
  minute: 30,
  triggerAt: Date.parse("2027-01-09T07:30:00Z"),
  title: "On this day",
  body: "A quiet day",
};

beforeEach(resetNotificationCenter);

describe.each(PHONE_OSES)("on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("the permission is undetermined before the first prompt", async () => {
    expect(await createReminder().getPermission()).toBe("undetermined");
  });

  test.each(["granted", "denied"] as const)(
    "a request returns the response %s",
    async (response) => {
      notificationCenter.promptResponse = response;
      expect(await createReminder().requestPermission()).toBe(response);
    },
  );

  test("scheduling a date again replaces its notification", async () => {
    const reminder = createReminder();
    await reminder.scheduleNotification(NOTIFICATION);
    await reminder.scheduleNotification({ ...NOTIFICATION, body: "Memories from 1 year" });
    expect([...notificationCenter.requests.values()]).toMatchObject([
      { content: { body: "Memories from 1 year" } },
    ]);
  });

  test("cancelling a date leaves the others pending", async () => {
    const reminder = createReminder();
    await reminder.scheduleNotification(NOTIFICATION);
    await reminder.scheduleNotification({ ...NOTIFICATION, date: "2027-01-10" });
    await reminder.cancelNotification("2027-01-09");
    expect(await reminder.listPendingDates()).toEqual(["2027-01-10"]);
  });
});

test("iOS gets a calendar trigger without a zone, with months from 1", async () => {
  setPhone("ios");
  await createReminder().scheduleNotification(NOTIFICATION);
  expect(notificationCenter.requests.get("2027-01-09")?.trigger).toEqual({
    type: "calendar",
    year: 2027,
    month: 1,
    day: 9,
    hour: 7,
    minute: 30,
    repeats: false,
  });
});

test("Android gets a date trigger on an existing channel", async () => {
  setPhone("android");
  await createReminder().scheduleNotification(NOTIFICATION);
  const [channelId] = notificationCenter.channels.keys();
  expect(notificationCenter.requests.get("2027-01-09")?.trigger).toEqual({
    type: "date",
    date: NOTIFICATION.triggerAt,
    channelId,
  });
});

test("a blocked Android channel counts as a refusal", async () => {
  setPhone("android");
  const reminder = createReminder();
  await reminder.requestPermission();
  for (const channel of notificationCenter.channels.values())
    channel.importance = AndroidImportance.NONE;
  expect(await reminder.getPermission()).toBe("denied");
});

test("Android 12 needs no prompt", async () => {
  setPhone("android", 31);
  expect(await createReminder().getPermission()).toBe("granted");
});

test("a notification is shown while the app is open", async () => {
  createReminder();
  expect(await notificationCenter.handler?.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

test("a tap reaches the subscriber", () => {
  const handleTap = vi.fn();
  createReminder().subscribeToTaps(handleTap);
  for (const listener of notificationCenter.responseListeners) listener();
  expect(handleTap).toHaveBeenCalledOnce();
});
