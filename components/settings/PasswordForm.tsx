import { readNewPassword } from "@shared/input/account";
import { LIMITS } from "@shared/limits";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { PasswordField } from "@/components/ui/PasswordField";
import { useMe } from "@/context/session";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChangePassword } from "@/hooks/resources/account";
import { leaveScreen } from "@/lib/ui/navigation";
import { CurrentPasswordField, readCurrentPassword } from "./CurrentPasswordField";

export function PasswordForm(): ReactNode {
  const { offer } = useLocalSearchParams<{ offer?: string }>();
  // As it was on opening, so that the form does not change while it closes.
  const [hadPassword] = useState(useMe().hasPassword);
  const changePassword = useChangePassword();
  const form = useTypedForm({
    readers: { currentPassword: readCurrentPassword, password: readNewPassword },
    fieldOfFailure: hadPassword ? { BAD_CREDENTIALS: "currentPassword" } : {},
    onSubmit: changePassword.send,
    message: "Password saved",
    onDone: () => leaveScreen("/settings"),
  });
  // The mail stands in for the current password, unless the offer has waited too long.
  const [asksCurrent, setAsksCurrent] = useState(hadPassword && !offer);
  if (!asksCurrent && form.field("currentPassword").error) setAsksCurrent(true);

  const changeTitle = offer ? "Forgot your password?" : "Change password";
  return (
    <FormScreen
      title={hadPassword ? changeTitle : "Set a password"}
      backTo="/settings"
      form={form}
      submitTitle="Save password"
      footer={offer ? <ActionButton title="Not now" look="quiet" onPress={() => leaveScreen()} /> : null}
    >
      <AppText ink="muted">
        {hadPassword
          ? "A new password signs your other devices out."
          : "With a password you can sign in without waiting for an email."}
      </AppText>
      {asksCurrent && <CurrentPasswordField {...form.field("currentPassword")} />}
      <PasswordField
        label="New password"
        isNew
        hint={`At least ${LIMITS.passwordMin} characters.`}
        {...form.field("password")}
      />
    </FormScreen>
  );
}
