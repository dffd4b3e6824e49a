import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import { randomKey } from "../device/randomKey";
import { changePreferences, currentPreferences } from "../session/preferences";
import type { NotificationText, PushPermission, PushService, TimedMessage } from "./types";

export const REFRESH_TASK = "gift-list.refresh";
/** The shortest that Android allows. Both systems may wait much longer. */
const REFRESH_MINUTES = 15;
/** iOS drops whatever is scheduled past 64. */
const MOST_SCHEDULED = 60;
const CHANNEL_NAMES = { reminders: "Event reminders", notices: "Lists and groups" };

/** So that nothing under way at a sign-out is scheduled or shown after it. */
const inTurn = pLimit(1);

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner without it.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until there is a channel. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  for (const [id, name] of Object.entries(CHANNEL_NAMES))
    await Notifications.setNotificationChannelAsync(id, {
      name,
      // Anything lower shows no banner.
      importance: Notifications.AndroidImportance.HIGH,
    });
}

function permissionIn({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

const scheduleNotification = (
  { id, title, body, path, at }: NotificationText & { at?: Date },
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path, dueAt: at?.getTime() ?? 0 } },
    trigger,
  });

async function reconcile(wanted: TimedMessage[]): Promise<void> {
  const nearest = wanted.slice(0, MOST_SCHEDULED);
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    // Android may deliver late, and a message that is due is no longer among the wanted ones.
    const isDue = Number(content.data?.dueAt) <= Date.now();
    if (!isDue && !nearest.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Also those already listed: their words may have changed, and a forced stop on Android drops their alarms.
  for (const message of nearest)
    await scheduleNotification(message, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: message.at,
      channelId: "reminders",
    });
}

/** Local notifications alone. No remote push token is ever asked for. */
export const pushService: PushService = {
  register: async () => {
    const deviceToken = currentPreferences().deviceToken ?? `local:${randomKey()}`;
    changePreferences({ deviceToken });
    await inTurn(async () => {
      await createChannels();
      await registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_MINUTES });
    });
    return deviceToken;
  },

  onMessage: (listener) => {
    const report = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener({ path });
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  permission: async () => permissionIn(await Notifications.getPermissionsAsync()),

  askPermission: async () => {
    await createChannels();
    return permissionIn(await Notifications.requestPermissionsAsync());
  },

  schedule: (wanted) => inTurn(() => reconcile(wanted)),

  show: async (message) => void (await inTurn(() => scheduleNotification(message, { channelId: "notices" }))),

  forget: () =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
      await unregisterTaskAsync(REFRESH_TASK);
    }),
};
