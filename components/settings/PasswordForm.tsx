import { readNewPassword, readPassword } from "@shared/input/account";
import { accept, type Reader } from "@shared/input/reading";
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
import { showToast } from "@/lib/ui/toast";

/** Only the server knows whether it is needed: just after a sign-in by mail it is not. */
const readCurrentPassword: Reader<string | undefined> = (typed) =>
  typed ? readPassword(typed) : accept(undefined);

export function PasswordForm(): ReactNode {
  const { offer } = useLocalSearchParams<{ offer?: string }>();
  // As it was on opening, so that the form does not change while it closes.
  const [hadPassword] = useState(useMe().hasPassword);
  const changePassword = useChangePassword();
  const form = useTypedForm({
    readers: { currentPassword: readCurrentPassword, password: readNewPassword },
    fieldOfFailure: hadPassword ? { BAD_CREDENTIALS: "currentPassword" } : {},
    onSubmit: async (change) => {
      await changePassword.send(change);
      showToast("Password saved");
      leaveScreen("/settings");
    },
  });
  return (
    <FormScreen
      title={hadPassword ? "Change password" : "Set a password"}
      backTo="/settings"
      form={form}
      submitTitle="Save password"
      footer={offer ? <ActionButton title="Not now" look="quiet" onPress={() => leaveScreen()} /> : null}
    >
      <AppText ink="muted">
        {hadPassword
          ? "Your other devices will be signed out."
          : "With a password you can sign in without waiting for an email."}
      </AppText>
      {hadPassword && (
        <PasswordField
          label="Current password"
          hint="Forgot it? Sign out, choose “Email me a link”, then leave this empty."
          {...form.field("currentPassword")}
        />
      )}
      <PasswordField
        label="New password"
        isNew
        hint={`At least ${LIMITS.passwordMin} characters.`}
        {...form.field("password")}
      />
    </FormScreen>
  );
}
