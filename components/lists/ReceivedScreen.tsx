import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";
import { useMe } from "@/context/session";
import { useChildren } from "@/hooks/resources/children";
import { ReceivedList } from "./ReceivedList";

export function ReceivedScreen(): ReactNode {
  const { ownerId } = useLocalSearchParams<{ ownerId: string }>();
  const child = useChildren().data?.find(({ id }) => id === ownerId);
  const whose = useMe().id === ownerId ? "your" : child && `${child.name}'s`;
  return (
    <PushedScreen title="Received" subtitle={whose && `From ${whose} list`} backTo="/my-list" scroll={false}>
      <ReceivedList ownerId={ownerId} />
    </PushedScreen>
  );
}
