import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HomeScreen } from "@/components/groups/home/HomeScreen";

export default function GroupsRoute(): ReactNode {
  const { person } = useLocalSearchParams<{ person?: string }>();
  return <HomeScreen personId={person || undefined} />;
}
