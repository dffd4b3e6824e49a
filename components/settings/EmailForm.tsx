import { readNewEmail } from "@shared/input/account";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmailField } from "@/components/auth/EmailField";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { FormScreen, ModalScreen } from "@/components/ui/FormScreen";
import { useMe } from "@/context/session";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChangeEmail } from "@/hooks/resources/account";
import { leaveScreen } from "@/lib/ui/navigation";
import { CurrentPasswordField, readCurrentPassword } from "./CurrentPasswordField";

const FRAME = { title: "Change email", backTo: "/settings" } as const;

export function EmailForm(): ReactNode {
  const { email, hasPassword, needsEmail } = useMe();
  const changeEmail = useChangeEmail();
  const form = useTypedForm({
    readers: { email: readNewEmail, currentPassword: readCurrentPassword },
    fieldOfFailure: { EMAIL_TAKEN: "email", BAD_CREDENTIALS: "currentPassword" },
    onSubmit: changeEmail.send,
    message: "Email changed",
    onDone: () => leaveScreen("/settings"),
  });
  if (!hasPassword)
    return (
      <ModalScreen {...FRAME}>
        <AppText ink="muted">
          Set a password first, so that a slip in the new address cannot lock you out.
        </AppText>
        <ActionButton title="Set a password" onPress={() => router.push("/password")} />
      </ModalScreen>
    );
  return (
    <FormScreen {...FRAME} form={form} submitTitle="Save email">
      <AppText ink="muted">
        {needsEmail
          ? `${email} is someone else's address. They saw this account's name, and none of its lists or groups.`
          : `You will sign in with the new address, in place of ${email}.`}
      </AppText>
      <EmailField label="New email" {...form.field("email")} />
      <CurrentPasswordField {...form.field("currentPassword")} />
    </FormScreen>
  );
}
