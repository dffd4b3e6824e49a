import { readEmail, readSignInCode } from "@shared/input/account";
import { LIMITS } from "@shared/limits";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useHealth, useMailSignInLink } from "@/hooks/resources/account";
import { CodeField } from "./CodeField";
import { EmailField } from "./EmailField";
import { FormEnd } from "./FormEnd";
import { ResendButton } from "./ResendButton";
import { SignInFrame } from "./SignInFrame";
import { useRedemption } from "./useRedemption";

interface MailStepProps {
  email: string;
  onBack: (email: string) => void;
}

function NoMailNote(): ReactNode {
  if (useHealth().data?.mail !== false) return null;
  return (
    <Callout ink="warning" text="This server sends no mail. Ask whoever runs it for your link or code." />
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

  const skipToCode = (): void => {
    const address = readEmail(form.texts.email);
    // Submitting shows what is wrong with the address.
    if (address.ok) onSent(address.value);
    else form.submit();
  };

  return (
    <SignInFrame
      title="Sign in by email"
      message="No password needed. This also works if you're new, or forgot yours."
    >
      <NoMailNote />
      <EmailField {...form.field("email")} />
      <FormEnd form={form} submitTitle="Send the link">
        <ActionButton title="I already have a code" look="quiet" compact onPress={skipToCode} />
        <ActionButton title="Use a password" look="quiet" compact onPress={() => onBack(form.texts.email)} />
      </FormEnd>
    </SignInFrame>
  );
}

export function EnterCodeStep({ email, onBack }: MailStepProps): ReactNode {
  const { redeem, questionStep } = useRedemption();
  const form = useTypedForm({
    readers: { code: readSignInCode },
    fieldOfFailure: { BAD_CREDENTIALS: "code" },
    onSubmit: ({ code }) => redeem({ email, code }),
  });
  if (questionStep) return questionStep;
  return (
    <SignInFrame
      title="Check your email"
      message={`Open the link sent to ${email}, or type its code here. Both work for ${LIMITS.signInLinkMinutes} minutes.`}
    >
      <NoMailNote />
      <CodeField {...form.field("code")} />
      <FormEnd form={form} submitTitle="Continue">
        <ResendButton email={email} />
        <ActionButton title="Use another address" look="quiet" compact onPress={() => onBack(email)} />
      </FormEnd>
    </SignInFrame>
  );
}
