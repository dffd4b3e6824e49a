import type { AccountAnswer, LinkProof } from "@shared/api";
import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useRedeemSignInLink } from "@/hooks/resources/account";
import { failedWith } from "@/lib/api/failure";
import { FormEnd } from "./FormEnd";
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

interface Redemption {
  redeem: (proof: LinkProof) => Promise<void>;
  /** To be shown in place of the screen, while the server wants to know whose account it is. */
  questionStep: ReactNode;
  isSignedIn: boolean;
}

/** Signs in with a mailed link or code. */
export function useRedemption(): Redemption {
  const { send } = useRedeemSignInLink();
  const [asked, setAsked] = useState<{ proof: LinkProof; question: string }>();
  const [isSignedIn, setSignedIn] = useState(false);

  async function redeem(proof: LinkProof): Promise<void> {
    try {
      await send(proof);
      setSignedIn(true);
    } catch (error) {
      if (!failedWith(error, "WHOSE_ACCOUNT")) throw error;
      setAsked({ proof, question: error.message });
    }
  }

  const questionStep = asked && (
    <WhoseAccountStep
      question={asked.question}
      onAnswer={(existing) => redeem({ ...asked.proof, existing })}
      onCancel={() => setAsked(undefined)}
    />
  );
  return { redeem, questionStep, isSignedIn };
}
