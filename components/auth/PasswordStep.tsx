import { CHILD_LINK_PATH } from "@shared/api";
import { readEmail, readNewEmail, readNewPassword, readPassword } from "@shared/input/account";
import { readInviteCode } from "@shared/input/invite";
import { accept, type Reader } from "@shared/input/reading";
import { LIMITS } from "@shared/limits";
import { useEffect, useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { PasswordField } from "@/components/ui/PasswordField";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useSignIn, useSignUp } from "@/hooks/resources/account";
import { failedWith } from "@/lib/api/failure";
import { takeOverReadyPage } from "@/lib/device/readyPage";
import { useSessionField } from "@/lib/session/store";
import { EmailField } from "./EmailField";
import { FormEnd } from "./FormEnd";
import { InvitationNote } from "./InvitationNote";
import { InviteCodeField } from "./InviteCodeField";
import { SignInFrame } from "./SignInFrame";

interface PasswordStepProps {
  email: string;
  onUseMail: (typedEmail: string) => void;
}

export function PasswordStep({ email, onUseMail }: PasswordStepProps): ReactNode {
  const waitingPath = useSessionField("pendingRedirect") ?? "";
  const inviteCode = /^\/join\/([^/?#]+)/.exec(waitingPath)?.[1];
  const hasChildLink = waitingPath.startsWith(CHILD_LINK_PATH);
  const [choseSignUp, setChoseSignUp] = useState<boolean>();
  const isNew = choseSignUp ?? (inviteCode !== undefined || hasChildLink);
  const [isByInvitation, setByInvitation] = useState(false);
  const asksForCode = isNew && isByInvitation;
  const readCode: Reader<string | undefined> = asksForCode ? readInviteCode : () => accept(undefined);
  const signIn = useSignIn();
  const signUp = useSignUp();
  const form = useTypedForm({
    readers: {
      email: isNew ? readNewEmail : readEmail,
      password: isNew ? readNewPassword : readPassword,
      inviteCode: readCode,
    },
    initial: { email },
    fieldOfFailure: { EMAIL_TAKEN: "email", INVITATION_NEEDED: "inviteCode" },
    onSubmit: (values) =>
      (isNew ? signUp : signIn).send(values).catch((error: unknown) => {
        if (failedWith(error, "INVITATION_NEEDED")) setByInvitation(true);
        throw error;
      }),
  });

  // Until the opened link has been dealt with, this form may still turn into the invitation's.
  const isSettled = useSessionField("openedLink") === null;
  useEffect(() => {
    if (isSettled) takeOverReadyPage();
  }, [isSettled]);

  const switchMode = (): void => {
    form.clearErrors();
    setChoseSignUp(!isNew);
  };

  return (
    <SignInFrame title={isNew ? "Create your account" : "Welcome back"}>
      {inviteCode !== undefined && (
        <InvitationNote code={inviteCode} next={`${isNew ? "Sign up" : "Sign in"} to join it.`} />
      )}
      {hasChildLink && (
        <Callout
          ink="child"
          icon="mail-open-outline"
          text={`A wish list is waiting. ${isNew ? "Sign up" : "Sign in"} to see it.`}
        />
      )}
      <EmailField {...form.field("email")} />
      <PasswordField
        label="Password"
        isNew={isNew}
        hint={isNew ? `At least ${LIMITS.passwordMin} characters.` : "Forgot it? Choose “Email me a link”."}
        {...form.field("password")}
      />
      {asksForCode && <InviteCodeField {...form.field("inviteCode")} />}
      <FormEnd form={form} submitTitle={isNew ? "Sign up" : "Sign in"}>
        <ActionButton
          title="Email me a link"
          look="quiet"
          compact
          onPress={() => onUseMail(form.texts.email)}
        />
        <ActionButton
          title={isNew ? "I already have an account" : "Create an account"}
          look="quiet"
          compact
          onPress={switchMode}
        />
      </FormEnd>
    </SignInFrame>
  );
}
