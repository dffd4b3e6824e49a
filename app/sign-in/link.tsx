import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { FormEnd } from "@/components/auth/FormEnd";
import { SignInFrame } from "@/components/auth/SignInFrame";
import { useRedemption } from "@/components/auth/useRedemption";
import { HOME_ADDRESS } from "@/components/shell/homeAddress";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useSessionState } from "@/context/session";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { failedWith } from "@/lib/api/failure";
import { openOutside } from "@/lib/device/outsideLinks";

/** A mailed link opens in the browser. The router drops a giftlist:// link's fragment, hence the parameter. */
const handToPhoneApp = (token: string): void =>
  openOutside(`giftlist://sign-in/link?token=${encodeURIComponent(token)}`);

/** Mail scanners open links and run their scripts, so only a tap spends the token. */
export default function MailedLinkRoute(): ReactNode {
  const params = useLocalSearchParams<{ "#"?: string; token?: string }>();
  const token = params["#"] ?? params.token ?? "";
  const { status, me } = useSessionState();
  const { redeem, questionStep, isSignedIn } = useRedemption();
  const [spentToken, setSpentToken] = useState<string>();
  const form = useTypedForm({
    readers: {},
    onSubmit: () =>
      redeem({ token }).catch((error: unknown) => {
        if (failedWith(error, "BAD_CREDENTIALS")) setSpentToken(token);
        throw error;
      }),
  });

  if (isSignedIn) return <Redirect href={HOME_ADDRESS[status]} />;
  if (questionStep) return questionStep;

  const otherWay = {
    title: me ? "Stay signed in as I am" : "Sign in another way",
    onPress: (): void => router.replace(HOME_ADDRESS[status]),
  };
  if (!token || token === spentToken)
    return (
      <SignInFrame title={token ? "You need a new link" : "This link is incomplete"}>
        <Callout
          ink="danger"
          text={form.failure ?? "Open it from the email again, or type the email's six-digit code."}
        />
        <ActionButton {...otherWay} />
      </SignInFrame>
    );
  return (
    <SignInFrame
      title="Finish signing in"
      message={
        me
          ? `You're signed in as ${me.email}. Continue to use the account this link was sent to.`
          : "Continue to sign in on this device."
      }
    >
      <FormEnd form={form} submitTitle="Continue">
        {Platform.OS === "web" && (
          <ActionButton
            title="Continue in the phone app"
            look="quiet"
            compact
            onPress={() => handToPhoneApp(token)}
          />
        )}
        <ActionButton look="quiet" compact {...otherWay} />
      </FormEnd>
    </SignInFrame>
  );
}
