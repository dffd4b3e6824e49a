// Stands in for the system's notification centre, behind the functions of expo-notifications that the app calls.
import type {
  NotificationChannelInput,
  NotificationRequestInput,
  NotificationResponse,
} from "expo-notifications";
import { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
import { SchedulableTriggerInputTypes } from "expo-notifications/build/Notifications.types";
import { parseTrigger } from "expo-notifications/build/scheduleNotificationAsync";
import { Platform } from "react-native";

type Request = NotificationRequestInput & { identifier: string };

const untouched = () => ({
  permission: "undetermined" as "undetermined" | "granted" | "denied",
  /** What the person will say to the system's prompt. */
  answer: "granted" as "granted" | "denied",
  prompts: 0,
  channels: {} as Record<string, NotificationChannelInput>,
  scheduled: [] as Request[],
  delivered: [] as Request[],
  lastTap: null as NotificationResponse | null,
});

export const centre = untouched();
export const resetCentre = (): void => void Object.assign(centre, untouched());

const tapListeners = new Set<(response: NotificationResponse) => void>();

export function tapNotification(request: Request): void {
  const response = { notification: { request } } as unknown as NotificationResponse;
  centre.lastTap = response;
  tapListeners.forEach((listener) => listener(response));
}

const permissionStatus = () => ({
  granted: centre.permission === "granted",
  canAskAgain: centre.permission !== "denied",
});

async function cancel(identifier: string): Promise<void> {
  centre.scheduled = centre.scheduled.filter((request) => request.identifier !== identifier);
}

export const expoNotifications = {
  SchedulableTriggerInputTypes,
  AndroidImportance,
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string, channel: NotificationChannelInput) =>
    void (centre.channels[id] = channel),
  getPermissionsAsync: async () => permissionStatus(),
  requestPermissionsAsync: async () => {
    // Android 13 shows no prompt to an app without a channel.
    if (Platform.OS === "ios" || Object.keys(centre.channels).length > 0) {
      centre.prompts += 1;
      centre.permission = centre.answer;
    }
    return permissionStatus();
  },
  scheduleNotificationAsync: async (request: Request) => {
    // The library's own reading of the trigger, which throws on a malformed one.
    const isTimed = parseTrigger(request.trigger)?.type === "date";
    await cancel(request.identifier);
    if (isTimed) centre.scheduled.push(request);
    else if (centre.permission === "granted") centre.delivered.push(request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled],
  cancelScheduledNotificationAsync: cancel,
  cancelAllScheduledNotificationsAsync: async () => void (centre.scheduled = []),
  dismissAllNotificationsAsync: async () => void (centre.delivered = []),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener: (listener: (response: NotificationResponse) => void) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
