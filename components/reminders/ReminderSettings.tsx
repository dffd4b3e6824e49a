import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useMe } from "@/context/session";
import { askToNotify, useNotificationPermission } from "@/hooks/sync/notificationPermission";
import { ReminderReachLine } from "./ReminderReachLine";

const HOW_TO_ALLOW =
  "Notifications are off on this device. To turn them on, open the device's settings, choose Notifications and allow them.";

/** Says how reminders arrive, and if this device could show them, how to let it. */
export function ReminderSettings(): ReactNode {
  const { notifyEvents } = useMe();
  const permission = useNotificationPermission().data;
  return (
    <>
      {notifyEvents && <ReminderReachLine />}
      {permission === "askable" && (
        <ActionButton title="Allow notifications" look="outline" onPress={askToNotify} />
      )}
      {permission === "denied" && (
        <>
          <Callout text={HOW_TO_ALLOW} ink="warning" />
          <ActionButton title="Open device settings" look="outline" onPress={() => void openSettings()} />
        </>
      )}
    </>
  );
}
