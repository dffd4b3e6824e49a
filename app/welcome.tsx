import { readPersonName } from "@shared/input/text";
import type { ReactNode } from "react";
import { FormEnd } from "@/components/auth/FormEnd";
import { SignInFrame } from "@/components/auth/SignInFrame";
import { ActionButton } from "@/components/ui/ActionButton";
import { TextField } from "@/components/ui/TextField";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChangeMe } from "@/hooks/resources/account";
import { signOutHere } from "@/lib/session/lifecycle";

export default function NamePromptRoute(): ReactNode {
  const changeMe = useChangeMe();
  const form = useTypedForm({ readers: { displayName: readPersonName }, onSubmit: changeMe.send });
  return (
    <SignInFrame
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
    </SignInFrame>
  );
}
