import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityFeed } from "@/components/groups/activity/ActivityFeed";
import { listAddress } from "@/components/groups/addresses";
import { GroupPage } from "@/components/groups/GroupPage";

export default function ActivityRoute(): ReactNode {
  return (
    <GroupPage title="Activity" scroll={false}>
      {({ id }) => <ActivityFeed groupId={id} onOpen={(personId) => router.push(listAddress(personId))} />}
    </GroupPage>
  );
}
