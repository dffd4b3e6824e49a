import { router } from "expo-router";
import type { ReactNode } from "react";
import { BirthdayRow } from "@/components/events/BirthdayRow";
import { ReminderSettings } from "@/components/reminders/ReminderSettings";
import { LinkRow, RowGroup, SwitchRow } from "@/components/ui/Rows";
import { TabScreen } from "@/components/ui/Screens";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useMe } from "@/context/session";
import { useCanConfirmEmail, useChangeSettings } from "@/hooks/resources/account";
import { signOutHere } from "@/lib/session/lifecycle";
import { BackgroundSwatches } from "./BackgroundSwatches";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { MailSettings } from "./MailSettings";
import { ProfilePanel } from "./ProfilePanel";

export function SettingsScreen(): ReactNode {
  const me = useMe();
  const { attempt: change } = useChangeSettings();
  const canConfirmEmail = useCanConfirmEmail(me);
  return (
    <TabScreen title="Settings">
      <ProfilePanel />
      <RowGroup>
        <BirthdayRow />
        <LinkRow
          icon="happy-outline"
          title="Children"
          detail="Keep a list for a child"
          onPress={() => router.push("/children")}
        />
      </RowGroup>

      <SectionHeading title="Appearance" />
      <RowGroup>
        <BackgroundSwatches chosen={me.background} onChoose={(background) => change({ background })} />
        <SwitchRow
          icon="snow-outline"
          title="Christmas mode"
          detail="Lights and snow, in place of your background"
          checked={me.christmasMode}
          onChange={(christmasMode) => change({ christmasMode })}
        />
      </RowGroup>

      <SectionHeading title="Notifications" />
      <RowGroup>
        <SwitchRow
          icon="alarm-outline"
          title="Event reminders"
          detail="A week before, and on the day"
          checked={me.notifyEvents}
          onChange={(notifyEvents) => change({ notifyEvents })}
        />
        <SwitchRow
          icon="pulse-outline"
          title="Group activity"
          detail="New members, children and wishes"
          checked={me.notifyActivity}
          onChange={(notifyActivity) => change({ notifyActivity })}
        />
      </RowGroup>
      <ReminderSettings />
      <MailSettings />

      <SectionHeading title="Account" />
      <RowGroup>
        {canConfirmEmail && (
          <LinkRow
            icon="mail-open-outline"
            title="Confirm email"
            detail="So that it can get you back in"
            onPress={() => router.push("/confirm-email")}
          />
        )}
        <LinkRow
          icon="mail-outline"
          title="Change email"
          detail={me.needsEmail ? "This address is someone else's" : undefined}
          onPress={() => router.push("/email")}
        />
        <LinkRow
          icon="key-outline"
          title={me.hasPassword ? "Change password" : "Set a password"}
          onPress={() => router.push("/password")}
        />
        <LinkRow icon="log-out-outline" title="Sign out" chevron={false} onPress={() => void signOutHere()} />
        <DeleteAccountRow />
      </RowGroup>
    </TabScreen>
  );
}
