import type { Group } from "@shared/api";
import type { ReactNode } from "react";
import { LinkRow } from "@/components/ui/Rows";
import { useChildren } from "@/hooks/resources/children";
import { useMyClaims } from "@/hooks/resources/claims";
import { usePeople } from "@/hooks/resources/people";
import { claimsAtStake, leavingQuestion } from "./questions";
import { useGroupActions } from "./useGroupActions";

export function LeaveRow({ group, onMoveOn }: { group: Group; onMoveOn?: () => void }): ReactNode {
  const { leave } = useGroupActions(group, onMoveOn);
  const claims = useMyClaims().data ?? [];
  const people = usePeople().data ?? [];
  const ownChildIds = (useChildren().data ?? []).map(({ id }) => id);
  return (
    <LinkRow
      destructive
      icon="exit-outline"
      title="Leave group"
      onPress={() => leave(leavingQuestion(group, claimsAtStake(group.id, claims, people, ownChildIds)))}
    />
  );
}
