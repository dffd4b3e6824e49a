import { readPersonName } from "@shared/input/text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { column } from "@/components/ui/column";
import { Panel } from "@/components/ui/Panel";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { useIsLargeText } from "@/components/ui/screenSize";
import { TextField } from "@/components/ui/TextField";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChangeAvatar, useChangeMe } from "@/hooks/resources/account";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { choosePhoto } from "@/lib/device/photoPicker";
import { showToast } from "@/lib/ui/toast";

function NameForm(): ReactNode {
  const { id, displayName } = useMe();
  const changeMe = useChangeMe();
  const form = useTypedForm({
    readers: { displayName: readPersonName },
    initial: { displayName },
    record: { kind: "name", id, nameOf: () => "Your name", update: (_, changes) => changeMe.send(changes) },
    message: "Name saved",
  });
  return (
    <>
      <TextField
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        trailing={
          form.isDirty && (
            <ActionButton
              title="Save"
              label="Save name"
              look="quiet"
              compact
              busy={form.isBusy}
              onPress={form.submit}
            />
          )
        }
        {...form.field("displayName")}
      />
      {form.failure !== null && <Callout ink="danger" text={form.failure} />}
    </>
  );
}

export function ProfilePanel(): ReactNode {
  const { id, email, displayName, avatarUrl } = useMe();
  const largeText = useIsLargeText();
  const avatar = useChangeAvatar();

  async function pickAvatar(): Promise<void> {
    if (refuseIfOffline()) return;
    const choice = await choosePhoto();
    if (choice.outcome === "picked") avatar.attempt(choice.uri);
    else if (choice.outcome !== "cancelled") showToast(choice.message);
  }

  return (
    <Panel style={styles.panel}>
      <View style={[styles.avatar, largeText && styles.wrapping]}>
        <PersonAvatar person={{ id, name: displayName, avatarUrl }} size={64} />
        <View style={[styles.buttons, column.yielding]}>
          <ActionButton
            title={avatarUrl ? "Change photo" : "Add a photo"}
            look="outline"
            compact
            busy={Boolean(avatar.pendingInput)}
            onPress={() => void pickAvatar()}
          />
          {avatarUrl ? (
            <ActionButton
              title="Remove"
              label="Remove photo"
              look="quiet"
              compact
              busy={avatar.pendingInput === null}
              onPress={() => avatar.attempt(null)}
            />
          ) : null}
        </View>
      </View>
      <NameForm />
      <AppText kind="detail" ink="muted">
        Signed in as {email}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
  avatar: { flexDirection: "row", alignItems: "center", gap: SPACE.lg },
  wrapping: { flexWrap: "wrap" },
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xs },
});
