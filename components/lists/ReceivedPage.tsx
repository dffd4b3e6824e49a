import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReceivedList } from "./ReceivedList";
import { PushedScreen } from "@/components/ui/Screens";
import { useChildren } from "@/hooks/children";

export function ReceivedPage(): ReactNode {
  const { ownerId } = useLocalSearchParams<{ ownerId: string }>();
  const child = useChildren().data?.find(({ id }) => id === ownerId);
  return (
    <PushedScreen
      title="Received"
      subtitle={child ? `From ${child.name}'s list` : "From your list"}
      backTo="/my-list"
      scroll={false}
    >
      <ReceivedList ownerId={ownerId} />
    </PushedScreen>
  );
}
