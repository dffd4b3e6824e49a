import type { AccountAnswer, LinkProof } from "@shared/api";
import { readInviteCode } from "@shared/input/invite";
import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useRedeemSignInLink } from "@/hooks/resources/account";
import { failedWith, type RequestFailure } from "@/lib/api/failure";
import { FormEnd } from "./FormEnd";
import { InviteCodeField } from "./InviteCodeField";
import { SignInFrame } from "./SignInFrame";

interface WhoseAccountProps {
  /** The server's words, which name the account and the day it was made. */
  question: string;
  onAnswer: (answer: AccountAnswer) => Promise<void>;
  onCancel: () => void;
}

function WhoseAccountStep({ question, onAnswer, onCancel }: WhoseAccountProps): ReactNode {
  const mine = useTypedForm({ readers: {}, onSubmit: () => onAnswer("mine") });
  const notMine = useTypedForm({ readers: {}, onSubmit: () => onAnswer("not-mine") });
  const isBusy = mine.isBusy || notMine.isBusy;
  const unlessBusy = (action: () => void) => (): void => (isBusy ? undefined : action());
  return (
    <SignInFrame title="Address already in use">
      <AppText centered>{question}</AppText>
      <FormEnd
        form={{ ...mine, failure: mine.failure ?? notMine.failure, submit: unlessBusy(mine.submit) }}
        submitTitle="Yes, it's mine"
      />
      <ActionButton
        title="No, start my own"
        look="outline"
        busy={notMine.isBusy}
        onPress={unlessBusy(notMine.submit)}
      />
      <ActionButton title="Back" look="quiet" compact onPress={unlessBusy(onCancel)} />
    </SignInFrame>
  );
}

interface InvitationProps {
  reason: string;
  onCode: (inviteCode: string) => Promise<void>;
  onCancel: () => void;
}

function InvitationStep({ reason, onCode, onCancel }: InvitationProps): ReactNode {
  const form = useTypedForm({
    readers: { inviteCode: readInviteCode },
    fieldOfFailure: { INVITATION_NEEDED: "inviteCode" },
    onSubmit: ({ inviteCode }) => onCode(inviteCode),
  });
  return (
    <SignInFrame title="You need an invitation" message={reason}>
      <InviteCodeField {...form.field("inviteCode")} />
      <FormEnd form={form} submitTitle="Sign up">
        <ActionButton title="Back" look="quiet" compact onPress={onCancel} />
      </FormEnd>
    </SignInFrame>
  );
}

interface Redemption {
  redeem: (proof: LinkProof) => Promise<void>;
  /** To be shown in place of the screen, while the server wants to know whose account it is, or an invitation. */
  questionStep: ReactNode;
  isSignedIn: boolean;
}

/** Signs in with a mailed link or code. */
export function useRedemption(): Redemption {
  const { send } = useRedeemSignInLink();
  const [asked, setAsked] = useState<{ proof: LinkProof; refusal: RequestFailure }>();
  const [isSignedIn, setSignedIn] = useState(false);

  async function redeem(proof: LinkProof): Promise<void> {
    try {
      await send(proof);
      setSignedIn(true);
    } catch (error) {
      // A step shows the refusal of its own answer itself.
      if (!failedWith(error, "WHOSE_ACCOUNT", "INVITATION_NEEDED") || error.code === asked?.refusal.code)
        throw error;
      setAsked({ proof, refusal: error });
    }
  }

  const cancel = (): void => setAsked(undefined);
  const questionStep =
    asked &&
    (asked.refusal.code === "WHOSE_ACCOUNT" ? (
      <WhoseAccountStep
        question={asked.refusal.message}
        onAnswer={(existing) => redeem({ ...asked.proof, existing })}
        onCancel={cancel}
      />
    ) : (
      <InvitationStep
        reason={asked.refusal.message}
        onCode={(inviteCode) => redeem({ ...asked.proof, inviteCode })}
        onCancel={cancel}
      />
    ));
  return { redeem, questionStep, isSignedIn };
}
