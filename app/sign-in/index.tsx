import { useState, type ReactNode } from "react";
import { EnterCodeStep, RequestLinkStep } from "@/components/auth/MailSteps";
import { PasswordStep } from "@/components/auth/PasswordStep";

type SignInStep = "password" | "mail" | "code";

export default function SignInRoute(): ReactNode {
  const [{ step, email }, setProgress] = useState({ step: "password" as SignInStep, email: "" });
  const goTo = (next: SignInStep) => (typed: string) => setProgress({ step: next, email: typed });

  if (step === "code") return <EnterCodeStep email={email} onBack={goTo("mail")} />;
  if (step === "mail")
    return <RequestLinkStep email={email} onBack={goTo("password")} onSent={goTo("code")} />;
  return <PasswordStep email={email} onUseMail={goTo("mail")} />;
}
