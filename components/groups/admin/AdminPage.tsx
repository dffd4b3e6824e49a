import type { Group } from "@shared/api";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Blank } from "@/components/ui/Blank";
import { Loaded } from "@/components/ui/Loaded";
import { PushedScreen } from "@/components/ui/Screens";
import { useGroup } from "@/hooks/groups";
import { groupAddress } from "../addresses";
import { GroupGone } from "../GroupGone";

interface AdminPageProps {
  title: string;
  scroll?: boolean;
  children: (group: Group) => ReactNode;
}

/** The frame of a screen for the admins of the group in the address. */
export function AdminPage({ title, scroll, children }: AdminPageProps): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroup(groupId);
  const refused = query.data?.role === "member";
  return (
    <PushedScreen
      title={title}
      subtitle={query.data?.name}
      backTo={groupAddress(groupId)}
      scroll={refused || scroll}
    >
      <Loaded query={query} gone={<GroupGone />}>
        {(group) =>
          refused ? (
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
