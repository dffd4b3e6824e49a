import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { signedInScreen } from "@/components/shell/signedInScreen";

const GroupScreen = signedInScreen((screens) => screens.GroupScreen);

export default function GroupRoute(): ReactNode {
  const { groupId, person } = useLocalSearchParams<{ groupId: string; person?: string }>();
  return <GroupScreen groupId={groupId} personId={person} />;
}
