import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { SPACE } from "@/constants/metrics";
import { askToNotify, useNotificationPermission } from "@/hooks/sync/notificationPermission";
import type { PushPermission } from "@/lib/push/types";

const EXPLANATIONS: Record<PushPermission, string> = {
  granted: "Notifications are on for this device. Reminders come at 09:00, a week before and on the day.",
  askable: "Notifications are off on this device. Until you allow them, reminders show in Events.",
  denied:
    "Notifications are off on this device, so reminders show only in Events. To turn them on, open the device's settings, choose Notifications and allow them.",
  unsupported:
    "In a browser, reminders show in Events and notices under the bell. For notifications, use the phone app.",
};

/** Says whether this device shows notifications, and if not, how to turn them on. */
export function ReminderSettings(): ReactNode {
  const permission = useNotificationPermission().data;
  if (!permission) return null;
  const isOff = permission === "askable" || permission === "denied";
  return (
    <View style={styles.stack}>
      <Callout
        text={EXPLANATIONS[permission]}
        ink={isOff ? "warning" : "muted"}
        icon={isOff ? "notifications-off-outline" : undefined}
      />
      {permission === "askable" && (
        <ActionButton title="Allow notifications" look="outline" onPress={askToNotify} />
      )}
      {permission === "denied" && (
        <ActionButton title="Open device settings" look="outline" onPress={() => void openSettings()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
