import type { Group } from "@shared/api";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Blank } from "@/components/ui/Blank";
import { Loaded } from "@/components/ui/Loaded";
import { PushedScreen } from "@/components/ui/Screens";
import { useGroup } from "@/hooks/groups";
import { groupAddress } from "./addresses";
import { GroupGone } from "./GroupGone";

interface GroupPageProps {
  title: string;
  forAdmins?: boolean;
  scroll?: boolean;
  children: (group: Group) => ReactNode;
}

/** The frame of a screen below the group in the address. */
export function GroupPage({ title, forAdmins, scroll, children }: GroupPageProps): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroup(groupId);
  return (
    <PushedScreen title={title} subtitle={query.data?.name} backTo={groupAddress(groupId)} scroll={scroll}>
      <Loaded query={query} gone={<GroupGone />}>
        {(group) =>
          forAdmins && group.role !== "admin" ? (
            <Blank
              icon="shield-outline"
              ink="muted"
              title="For admins only"
              message="Ask an admin to invite someone or to change the group."
            />
          ) : (
            children(group)
          )
        }
      </Loaded>
    </PushedScreen>
  );
}
