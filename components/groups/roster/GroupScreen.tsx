import type { Group } from "@shared/api";
import type { ReactNode } from "react";
import { Loaded } from "@/components/ui/Loaded";
import { Page } from "@/components/ui/Page";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { BackAction, ScreenHeader } from "@/components/ui/ScreenHeader";
import { useGroup } from "@/hooks/groups";
import { ActivityFeed } from "../activity/ActivityFeed";
import { backToGroups } from "../addresses";
import { GroupGone } from "../GroupGone";
import { counted } from "../groupWords";
import { showBeside, TwoPanes } from "../TwoPanes";
import { GroupMenu } from "./GroupMenu";
import { Roster } from "./Roster";
import { everyoneIn } from "./rosterRows";

function GroupPanes({ group, personId }: { group: Group; personId: string | undefined }): ReactNode {
  const everyone = everyoneIn(group);
  const selectedId = everyone.find(({ id }) => id === personId)?.id;
  const childCount = everyone.length - group.members.length;
  const headcount = [
    counted(group.members.length, "member"),
    childCount > 0 && counted(childCount, "child", "children"),
  ];
  return (
    <TwoPanes
      personId={selectedId}
      groupId={group.id}
      resting={
        <>
          <ScreenHeader title="Activity" subtitle="Choose someone to see their wishes" />
          <ScreenBody scroll={false}>
            <ActivityFeed groupId={group.id} onOpen={showBeside} />
          </ScreenBody>
        </>
      }
    >
      <BackAction value={backToGroups}>
        <ScreenHeader
          title={group.name}
          subtitle={headcount.filter(Boolean).join(" · ")}
          actions={<GroupMenu group={group} />}
        />
      </BackAction>
      <ScreenBody scroll={false}>
        <Roster group={group} selectedId={selectedId} />
      </ScreenBody>
    </TwoPanes>
  );
}

export function GroupScreen({
  groupId,
  personId,
}: {
  groupId: string;
  personId: string | undefined;
}): ReactNode {
  const query = useGroup(groupId);
  return (
    <Page title="Group">
      {!query.data && <ScreenHeader title="Group" backTo="/" />}
      <Loaded query={query} gone={<GroupGone />}>
        {(group) => <GroupPanes key={group.id} group={group} personId={personId} />}
      </Loaded>
    </Page>
  );
}
