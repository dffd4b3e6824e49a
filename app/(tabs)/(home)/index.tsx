import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroupsHome } from "@/components/groups/home/GroupsHome";

export default function GroupsRoute(): ReactNode {
  const { person } = useLocalSearchParams<{ person?: string }>();
  return <GroupsHome personId={person || undefined} />;
}
