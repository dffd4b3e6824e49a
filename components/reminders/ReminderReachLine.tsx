import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useMe } from "@/context/session";
import { useHealth } from "@/hooks/resources/account";
import { useNotificationPermission } from "@/hooks/sync/notificationPermission";
import { reminderReach } from "./reminderReach";

export function ReminderReachLine({ withRemedy }: { withRemedy?: boolean }): ReactNode {
  const me = useMe();
  const permission = useNotificationPermission().data;
  const sendsMail = useHealth().data?.mail;
  const reach = permission && reminderReach(me, permission, sendsMail);
  if (!reach) return null;
  const { text, arrives, remedy } = reach;
  return (
    <Callout
      text={text}
      icon={arrives ? "notifications-outline" : "notifications-off-outline"}
      action={
        withRemedy &&
        remedy && (
          <ActionButton
            title={remedy.title}
            look="quiet"
            compact
            onPress={() => router.navigate(remedy.path)}
          />
        )
      }
    />
  );
}
