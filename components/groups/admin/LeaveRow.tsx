import type { Group } from "@shared/api";
import type { ReactNode } from "react";
import { LinkRow } from "@/components/ui/Rows";
import { useMe } from "@/context/session";
import { useGroupProgress } from "@/hooks/resources/groups";
import { useGroupActions } from "./useGroupActions";

export function LeaveRow({ group, onMoveOn }: { group: Group; onMoveOn?: () => void }): ReactNode {
  const me = useMe();
  const { leave } = useGroupActions(group, onMoveOn);
  const { isChanging } = useGroupProgress(group.id);
  return (
    <LinkRow destructive icon="exit-outline" title="Leave group" busy={isChanging(me.id)} onPress={leave} />
  );
}
