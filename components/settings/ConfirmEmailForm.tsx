import { readSignInCode } from "@shared/input/account";
import { LIMITS } from "@shared/limits";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CodeField } from "@/components/auth/CodeField";
import { ResendButton } from "@/components/auth/ResendButton";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { FormScreen, ModalScreen } from "@/components/ui/FormScreen";
import { useMe } from "@/context/session";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useRedeemSignInLink } from "@/hooks/resources/account";
import { leaveScreen } from "@/lib/ui/navigation";
import { EmailForm } from "./EmailForm";

const FRAME = { title: "Confirm your email", backTo: "/settings" } as const;

export function ConfirmEmailForm(): ReactNode {
  const { email, emailProven, needsEmail } = useMe();
  const redeem = useRedeemSignInLink();
  const form = useTypedForm({
    readers: { code: readSignInCode },
    fieldOfFailure: { BAD_CREDENTIALS: "code" },
    onSubmit: ({ code }) => redeem.send({ email, code }),
    onDone: () => leaveScreen("/settings"),
  });
  // The mail's link can be opened while this screen is up, by this person or by the address's real owner.
  if (needsEmail) return <EmailForm />;
  if (emailProven && !form.isBusy && !form.isSaved)
    return (
      <ModalScreen {...FRAME}>
        <AppText>{email} is confirmed.</AppText>
      </ModalScreen>
    );
  return (
    <FormScreen
      {...FRAME}
      form={{ ...form, isDirty: false }}
      submitTitle="Confirm"
      footer={
        <View>
          <ResendButton email={email} />
          <ActionButton
            title="Use another address"
            look="quiet"
            compact
            onPress={() => router.replace("/email")}
          />
        </View>
      }
    >
      <AppText ink="muted">
        Open the link sent to {email}, or type its code here. Both work for {LIMITS.signInLinkMinutes}{" "}
        minutes.
      </AppText>
      <CodeField {...form.field("code")} />
    </FormScreen>
  );
}
