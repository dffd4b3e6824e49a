import type { Group } from "@shared/api";
import type { ReactNode } from "react";
import { Loaded } from "@/components/ui/Loaded";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { BackAction, ScreenHeader } from "@/components/ui/ScreenHeader";
import { useGroup } from "@/hooks/resources/groups";
import { counted, inOneLine } from "@/lib/wording/words";
import { ActivityFeed } from "../activity/ActivityFeed";
import { backToGroups } from "../addresses";
import { GroupGone } from "../GroupGone";
import { TwoPanes } from "../TwoPanes";
import { useShowBeside } from "../usePanes";
import { GroupMenu } from "./GroupMenu";
import { Roster } from "./Roster";
import { everyoneIn } from "./rosterRows";

interface GroupPanesProps {
  group: Group;
  personId: string | undefined;
  renderRoster: (selectedId: string | undefined) => ReactNode;
}

function GroupPanes({ group, personId, renderRoster }: GroupPanesProps): ReactNode {
  const showList = useShowBeside();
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
            <ActivityFeed groupId={group.id} onOpen={showList} />
          </ScreenBody>
        </>
      }
    >
      <BackAction value={backToGroups}>
        <ScreenHeader
          title={group.name}
          subtitle={inOneLine(headcount)}
          actions={<GroupMenu group={group} />}
        />
      </BackAction>
      <ScreenBody scroll={false}>{renderRoster(selectedId)}</ScreenBody>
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
  const group = query.data;
  const renderRoster = (selectedId?: string): ReactNode => (
    <Loaded query={query} gone={<GroupGone />}>
      {(loaded) => <Roster group={loaded} selectedId={selectedId} />}
    </Loaded>
  );
  return (
    <ScreenFrame title="Group">
      {group ? (
        <GroupPanes key={group.id} group={group} personId={personId} renderRoster={renderRoster} />
      ) : (
        <>
          <ScreenHeader title="Group" backTo="/" />
          {renderRoster()}
        </>
      )}
    </ScreenFrame>
  );
}
