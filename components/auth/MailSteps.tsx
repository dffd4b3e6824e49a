import { readEmail, readSignInCode } from "@shared/input/account";
import { LIMITS } from "@shared/limits";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { TextField } from "@/components/ui/TextField";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useHealth, useMailSignInLink, useRedeemSignInLink } from "@/hooks/resources/account";
import { showToast } from "@/lib/ui/toast";
import { EmailField } from "./EmailField";
import { FormEnd } from "./FormEnd";
import { SignInFrame } from "./SignInFrame";

interface MailStepProps {
  email: string;
  onBack: (email: string) => void;
}

function NoMailNote(): ReactNode {
  if (useHealth().data?.mail !== false) return null;
  return (
    <Callout
      ink="warning"
      text="This server sends no mail. Whoever runs it can find your link and code in its outbox folder."
    />
  );
}

export function RequestLinkStep({
  email,
  onBack,
  onSent,
}: MailStepProps & { onSent: (email: string) => void }): ReactNode {
  const mailLink = useMailSignInLink();
  const form = useTypedForm({
    readers: { email: readEmail },
    initial: { email },
    onSubmit: (values) => mailLink.send(values.email).then(() => onSent(values.email)),
  });
  return (
    <SignInFrame
      title="Sign in by email"
      message="No password needed. This also works if you're new, or forgot yours."
    >
      <NoMailNote />
      <EmailField {...form.field("email")} />
      <FormEnd form={form} submitTitle="Send the link">
        <ActionButton title="Use a password" look="quiet" compact onPress={() => onBack(form.texts.email)} />
      </FormEnd>
    </SignInFrame>
  );
}

export function EnterCodeStep({ email, onBack }: MailStepProps): ReactNode {
  const mailLink = useMailSignInLink();
  const redeem = useRedeemSignInLink();
  const form = useTypedForm({
    readers: { code: readSignInCode },
    fieldOfFailure: { BAD_CREDENTIALS: "code" },
    onSubmit: ({ code }) => redeem.send({ email, code }),
  });
  return (
    <SignInFrame
      title="Check your email"
      message={`Open the link sent to ${email}, or type its code here. Both work for ${LIMITS.signInLinkMinutes} minutes.`}
    >
      <NoMailNote />
      <TextField
        label="Six-digit code"
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.field("code")}
      />
      <FormEnd form={form} submitTitle="Continue">
        <ActionButton
          title="Send it again"
          look="quiet"
          compact
          busy={mailLink.isPending}
          onPress={() => mailLink.attempt(email, () => showToast("A new link and code are on their way."))}
        />
        <ActionButton title="Use another address" look="quiet" compact onPress={() => onBack(email)} />
      </FormEnd>
    </SignInFrame>
  );
}
