import { router } from "expo-router";
import type { ReactNode } from "react";
import { View, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { column } from "@/components/ui/column";
import { IconButton } from "@/components/ui/IconButton";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useCanConfirmEmail } from "@/hooks/resources/account";
import { changePreferences, usePreferences } from "@/lib/session/preferences";

/** One line on the first screen. Once it is dismissed, only Settings says that the address is unconfirmed. */
export function EmailReminder(): ReactNode {
  const me = useMe();
  const canConfirm = useCanConfirmEmail(me);
  const isDismissed = usePreferences().emailReminderDismissedFor === me.email;

  if (me.needsEmail)
    return (
      <View style={[column.content, styles.reminder]}>
        <Callout
          ink="warning"
          icon="mail-outline"
          text={`${me.email} is someone else's address. Please give your own.`}
          action={
            <ActionButton
              title="Change"
              label="Change email"
              look="quiet"
              compact
              onPress={() => router.push("/email")}
            />
          }
        />
      </View>
    );
  if (!canConfirm || isDismissed) return null;
  return (
    <View style={[column.content, styles.reminder]}>
      <Callout
        icon="mail-outline"
        text="Is your email right?"
        action={
          <>
            <ActionButton
              title="Confirm"
              label="Confirm email"
              look="quiet"
              compact
              onPress={() => router.push("/confirm-email")}
            />
            <IconButton
              icon="close"
              label="Dismiss the reminder"
              onPress={() => changePreferences({ emailReminderDismissedFor: me.email })}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ reminder: { paddingBottom: SPACE.sm } });
