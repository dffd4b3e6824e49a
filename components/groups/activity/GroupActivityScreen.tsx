import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { listAddress } from "@/components/lists/addresses";
import { PushedScreen } from "@/components/ui/Screens";
import { useGroup } from "@/hooks/resources/groups";
import { groupAddress } from "../addresses";
import { ActivityFeed } from "./ActivityFeed";

export function GroupActivityScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useGroup(groupId).data;
  return (
    <PushedScreen title="Activity" subtitle={group?.name} backTo={groupAddress(groupId)} scroll={false}>
      <ActivityFeed groupId={groupId} onOpen={(personId) => router.push(listAddress(personId))} />
    </PushedScreen>
  );
}
