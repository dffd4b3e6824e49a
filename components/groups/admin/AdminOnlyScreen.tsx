import type { Group } from "@shared/api";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { PushedScreen } from "@/components/ui/Screens";
import { useGroup } from "@/hooks/resources/groups";
import { groupAddress } from "../addresses";
import { GroupGone } from "../GroupGone";

interface AdminOnlyScreenProps {
  title: string;
  scroll?: boolean;
  children: (group: Group) => ReactNode;
}

/** The frame of a screen for the admins of the group in the address. */
export function AdminOnlyScreen({ title, scroll, children }: AdminOnlyScreenProps): ReactNode {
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
            <EmptyView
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
