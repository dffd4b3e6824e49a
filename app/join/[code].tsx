import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { JoinForm } from "@/components/groups/entry/JoinForm";

export default function InviteLinkRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinForm key={code} linkedCode={code} />;
}
