import { readPin } from "@shared/input/pin";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { signOutHere, takeBack } from "@/lib/session/lifecycle";
import { askToConfirm } from "@/lib/ui/confirmation";
import { PinField } from "./PinField";

async function askToSignOut(): Promise<void> {
  const confirmed = await askToConfirm({
    title: "Sign in again?",
    message: "This signs the phone out, and a parent then signs in. No wish is lost.",
    confirmLabel: "Sign out",
  });
  if (confirmed) await signOutHere();
}

export function TakeBackForm(): ReactNode {
  const form = useTypedForm({
    readers: { pin: readPin },
    fieldOfFailure: { BAD_CREDENTIALS: "pin" },
    onSubmit: ({ pin }) => takeBack(pin),
  });
  return (
    <FormScreen
      title="Take the phone back"
      form={{ ...form, isDirty: false }}
      submitTitle="Take back"
      footer={<ActionButton title="Forgot the PIN?" look="quiet" onPress={() => void askToSignOut()} />}
    >
      <AppText ink="muted">All done? Give the phone to your parent.</AppText>
      <PinField {...form.field("pin")} />
    </FormScreen>
  );
}
