import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityFeed } from "./ActivityFeed";
import { listAddress } from "../addresses";
import { GroupPage } from "../GroupPage";

export function ActivityPage(): ReactNode {
  return (
    <GroupPage title="Activity" scroll={false}>
      {({ id }) => <ActivityFeed groupId={id} onOpen={(personId) => router.push(listAddress(personId))} />}
    </GroupPage>
  );
}
