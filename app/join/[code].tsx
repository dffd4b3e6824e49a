import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { signedInScreen } from "@/components/shell/signedInScreen";

const JoinForm = signedInScreen((screens) => screens.JoinForm);

export default function InviteLinkRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinForm key={code} linkedCode={code} />;
}
