import { readPersonName } from "@shared/input/text";
import type { ReactNode } from "react";
import { EntranceFrame } from "@/components/entrance/EntranceFrame";
import { FormEnd } from "@/components/entrance/FormEnd";
import { ActionButton } from "@/components/ui/ActionButton";
import { TextField } from "@/components/ui/TextField";
import { signOutHere, useChangeMe } from "@/hooks/account";
import { useTypedForm } from "@/hooks/useTypedForm";

export default function NamePromptRoute(): ReactNode {
  const changeMe = useChangeMe();
  const form = useTypedForm({ readers: { displayName: readPersonName }, onSubmit: changeMe.send });
  return (
    <EntranceFrame
      title="What should we call you?"
      message="People in your groups see this name. You can change it in Settings."
    >
      <TextField
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
        {...form.field("displayName")}
      />
      <FormEnd form={form} submitTitle="Continue">
        <ActionButton title="Sign out" look="quiet" compact onPress={() => void signOutHere()} />
      </FormEnd>
    </EntranceFrame>
  );
}
