import { phone } from "./phone";

export const SchedulableTriggerInputTypes = { CALENDAR: "calendar", DATE: "date" };
export const AndroidImportance = { NONE: 2, DEFAULT: 5 };

interface NotificationRequest {
  identifier: string;
  content: object;
  trigger: { type: string };
}

type NotificationHandler = { handleNotification(): Promise<{ shouldShowBanner: boolean }> };

function createNotificationCenter() {
  return {
    /** The runtime permission. Android 12 and earlier have none. */
    permission: "undetermined" as "undetermined" | "granted" | "denied",
    promptResponse: "granted" as "granted" | "denied",
    denialCount: 0,
    requests: new Map<string, NotificationRequest>(),
    channels: new Map<string, { importance: number }>(),
    handler: null as NotificationHandler | null,
    responseListeners: new Set<() => void>(),
  };
}

export const notificationCenter = createNotificationCenter();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createNotificationCenter());
}

export async function getPermissionsAsync() {
  const { permission, denialCount } = notificationCenter;
  const granted = permission === "granted";
  if (phone.os === "ios")
    return { status: permission, granted, canAskAgain: permission !== "denied" };
  if (phone.apiLevel >= 33) {
    return { status: granted ? "granted" : "denied", granted, canAskAgain: denialCount < 2 };
  }
  const isEnabled = permission !== "denied";
  return { status: isEnabled ? "granted" : "denied", granted: isEnabled, canAskAgain: isEnabled };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) {
    notificationCenter.permission = notificationCenter.promptResponse;
    if (notificationCenter.promptResponse === "denied") notificationCenter.denialCount += 1;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: NotificationRequest) {
  if (phone.os === "android" && request.trigger.type === "calendar") {
    throw new Error("Trigger of type: calendar is not supported on Android.");
  }
  notificationCenter.requests.set(request.identifier, request);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  notificationCenter.requests.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationCenter.requests.values()];
}

export async function setNotificationChannelAsync(id: string, channel: { importance: number }) {
  if (!notificationCenter.channels.has(id)) notificationCenter.channels.set(id, { ...channel });
}

export async function getNotificationChannelAsync(id: string) {
  return notificationCenter.channels.get(id) ?? null;
}

export function setNotificationHandler(handler: NotificationHandler) {
  notificationCenter.handler = handler;
}

export function addNotificationResponseReceivedListener(listener: () => void) {
  notificationCenter.responseListeners.add(listener);
  return { remove: () => notificationCenter.responseListeners.delete(listener) };
}
