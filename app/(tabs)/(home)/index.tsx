import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { signedInScreen } from "@/components/shell/signedInScreen";

const GroupsHome = signedInScreen((screens) => screens.GroupsHome);

export default function GroupsRoute(): ReactNode {
  const { person } = useLocalSearchParams<{ person?: string }>();
  return <GroupsHome personId={person || undefined} />;
}
