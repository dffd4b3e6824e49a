import { readInviteCode, tidyInviteCode } from "@shared/input/invite";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { InvitationNote } from "@/components/auth/InvitationNote";
import { ActionButton } from "@/components/ui/ActionButton";
import { FormScreen } from "@/components/ui/FormScreen";
import { TextField } from "@/components/ui/TextField";
import { FONT, MOST_SCALE } from "@/constants/typography";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useJoinGroup } from "@/hooks/resources/groups";
import { useInvitationPreview } from "@/hooks/resources/invitations";
import { failedWith } from "@/lib/api/failure";
import { useEnterGroup } from "./useEnterGroup";
import { useEntryChoices } from "./useEntryChoices";
import { WhatTheySee } from "./WhatTheySee";

/** A link only fills the code in. Joining shows one's wishes to others, so it always takes a tap. */
export function JoinForm({ linkedCode }: { linkedCode?: string }): ReactNode {
  const joinGroup = useJoinGroup();
  const enterGroup = useEnterGroup();
  const { choices, requestOf, amend } = useEntryChoices();
  const [known, setKnown] = useState<{ code: string; groupId?: string }>();
  const form = useTypedForm({
    readers: { code: readInviteCode },
    initial: { code: tidyInviteCode(linkedCode ?? "") },
    fieldOfFailure: { CODE_NOT_FOUND: "code", ALREADY_MEMBER: "code" },
    choices,
    record: {
      // One invitation's form must not start with the code typed for another.
      kind: `membership ${linkedCode ?? ""}`,
      identity: "code",
      nameOf: () => "Your membership",
      reopen: () =>
        router.push(linkedCode ? { pathname: "/join/[code]", params: { code: linkedCode } } : "/join"),
      create: (values, key) =>
        joinGroup.send({ code: values.code, ...requestOf(values) }, key).catch((error: unknown) => {
          if (failedWith(error, "ALREADY_MEMBER"))
            setKnown({ code: values.code, groupId: error.details.groupId });
          throw error;
        }),
      update: amend,
    },
    onDone: enterGroup,
  });
  const ownGroupId = known?.code === form.texts.code ? known.groupId : undefined;
  const isLinked = linkedCode !== undefined && form.texts.code === tidyInviteCode(linkedCode);
  const groupName = useInvitationPreview(form.texts.code).data?.groupName;
  const typingHint = groupName
    ? `This code is for “${groupName}”.`
    : "Type its 8 characters, or paste the whole invitation.";

  return (
    // A code is not worth a question about discarding it.
    <FormScreen title="Join a group" form={{ ...form, isDirty: false }} submitTitle="Join group">
      {isLinked && <InvitationNote code={form.texts.code} />}
      <TextField
        label="Invite code"
        hint={isLinked ? undefined : typingHint}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="go"
        autoFocus={linkedCode === undefined}
        // It is large to begin with, and all of it must stay in view.
        maxFontSizeMultiplier={MOST_SCALE.frame}
        style={styles.code}
        {...form.field("code")}
        onChangeText={(typed) => form.setText("code", tidyInviteCode(typed))}
      />
      {ownGroupId !== undefined && (
        <ActionButton title="Open that group" look="outline" onPress={() => enterGroup(ownGroupId)} />
      )}
      <WhatTheySee form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT.bold, fontSize: 26, letterSpacing: 4, textAlign: "center" },
});
