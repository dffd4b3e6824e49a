import type { Group, GroupMember } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { listAddress } from "@/components/lists/addresses";
import { wishCount } from "@/components/lists/listWords";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { useMe } from "@/context/session";
import { useToday } from "@/hooks/ui/useToday";
import { memberInWords, namesakeInWords } from "../groupWords";
import { isLastAdmin } from "./questions";
import { useGroupActions } from "./useGroupActions";

interface MemberSheetProps {
  group: Group;
  member: GroupMember;
  onClose: () => void;
}

export function MemberSheet({ group, member, onClose }: MemberSheetProps): ReactNode {
  const isViewer = member.id === useMe().id;
  const today = useToday();
  const { switchRole, remove } = useGroupActions(group, onClose);
  const demotion = isViewer ? "Step down as admin" : "Remove admin rights";
  const openList = (): void => {
    onClose();
    router.push(listAddress(member.id));
  };
  return (
    <Sheet visible title={member.name} onClose={onClose}>
      <AppText ink="muted">{`${memberInWords(member, group.members, today)}\n${wishCount(member.itemCount)}`}</AppText>
      {!isViewer && namesakeInWords(member, group.members) !== undefined && (
        <Callout
          text={`Not sure which ${member.name} this is? Look at their wishes, or ask them to change their name.`}
          action={<ActionButton title="Open list" look="quiet" compact onPress={openList} />}
        />
      )}
      {isLastAdmin(group, member.id) ? (
        <Callout text="You're the only admin. Make someone else an admin before you step down or leave." />
      ) : (
        <RowGroup>
          <LinkRow
            icon={member.role === "admin" ? "shield-outline" : "shield-checkmark-outline"}
            title={member.role === "admin" ? demotion : "Make admin"}
            chevron={false}
            onPress={() => switchRole(member)}
          />
          {!isViewer && (
            <LinkRow
              destructive
              icon="person-remove-outline"
              title="Remove from group"
              onPress={() => remove(member)}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
