import { useState, type ReactNode } from "react";
import { EnterCodeStep, RequestLinkStep } from "@/components/auth/MailSteps";
import { PasswordStep } from "@/components/auth/PasswordStep";
import { dispatchSession, useSessionField } from "@/lib/session/store";

const awaitCode = (email: string | null): void => dispatchSession({ type: "codeSent", email });

export default function SignInRoute(): ReactNode {
  const codeSentTo = useSessionField("codeSentTo");
  const isSigningIn = useSessionField("account") !== null;
  // The code step stays up while the account's data loads.
  const [codeFor, setCodeFor] = useState(codeSentTo);
  if (codeSentTo !== codeFor && !isSigningIn) setCodeFor(codeSentTo);

  const [{ byMail, email }, setChoice] = useState({ byMail: false, email: "" });
  const choose = (byMail: boolean) => (typed: string) => {
    setChoice({ byMail, email: typed });
    awaitCode(null);
  };

  if (codeFor) return <EnterCodeStep email={codeFor} onBack={choose(true)} />;
  if (byMail) return <RequestLinkStep email={email} onBack={choose(false)} onSent={awaitCode} />;
  return <PasswordStep email={email} onUseMail={choose(true)} />;
}
