import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroupScreen } from "@/components/groups/roster/GroupScreen";

export default function GroupRoute(): ReactNode {
  const { groupId, person } = useLocalSearchParams<{ groupId: string; person?: string }>();
  return <GroupScreen groupId={groupId} personId={person} />;
}
