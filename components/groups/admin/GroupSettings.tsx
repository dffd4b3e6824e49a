import type { Group, GroupMember } from "@shared/api";
import { spacedInviteCode } from "@shared/input/invite";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { nameMatcher } from "@/components/ui/nameSearch";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { SearchableList } from "@/components/ui/SearchableList";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useGroupProgress } from "@/hooks/resources/groups";
import { useToday } from "@/hooks/ui/useToday";
import { memberInWords, namesakeInWords } from "../groupWords";
import { GroupTextSheet, type GroupText } from "./GroupTextSheet";
import { LeaveRow } from "./LeaveRow";
import { MemberSheet } from "./MemberSheet";
import { shareInvitation } from "./shareInvitation";
import { useGroupActions } from "./useGroupActions";

interface MemberRowProps {
  group: Group;
  member: GroupMember;
  onPress: () => void;
}

function MemberRow({ group, member, onPress }: MemberRowProps): ReactNode {
  const isViewer = member.id === useMe().id;
  const today = useToday();
  const { isChanging } = useGroupProgress(group.id);
  const role = member.role === "admin" ? "Admin" : "Member";
  const hasNamesake = namesakeInWords(member, group.members) !== undefined;
  return (
    <RowGroup>
      <LinkRow
        title={isViewer ? `${member.name} (you)` : member.name}
        detail={hasNamesake ? `${role}\n${memberInWords(member, group.members, today)}` : role}
        leading={<PersonAvatar person={member} size={36} />}
        busy={isChanging(member.id)}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function GroupSettings({ group }: { group: Group }): ReactNode {
  const { regenerate, confirmDeletion } = useGroupActions(group);
  const { isRegenerating, isDeleting } = useGroupProgress(group.id);
  const [editing, setEditing] = useState<GroupText>();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = group.members.find(({ id }) => id === chosenId);

  // The settings come before the members, since there may be two thousand of those.
  const header = (
    <View style={styles.header}>
      <RowGroup>
        <LinkRow
          icon="pencil-outline"
          title="Rename"
          detail={group.name}
          onPress={() => setEditing("name")}
        />
        <LinkRow
          icon="information-circle-outline"
          title="Description"
          detail={group.description ?? "A budget, a date, a rule"}
          onPress={() => setEditing("description")}
        />
        <LinkRow
          icon="share-outline"
          title="Share invite code"
          detail={isRegenerating ? "Getting the new code…" : spacedInviteCode(group.inviteCode ?? "")}
          disabled={isRegenerating}
          chevron={false}
          onPress={() => shareInvitation(group)}
        />
        <LinkRow
          icon="refresh"
          title="Regenerate code"
          detail="The old one stops working"
          chevron={false}
          busy={isRegenerating}
          onPress={regenerate}
        />
      </RowGroup>
      <RowGroup>
        {group.members.length > 1 && <LeaveRow group={group} />}
        <LinkRow
          destructive
          icon="trash-outline"
          title="Delete group"
          busy={isDeleting}
          onPress={confirmDeletion}
        />
      </RowGroup>
      <SectionHeading title="Members" />
    </View>
  );

  return (
    <>
      <SearchableList
        searchLabel="Search members"
        size={group.members.length}
        rowsFor={(search) =>
          group.members.filter(nameMatcher(search)).map((member) => ({ key: member.id, member }))
        }
        renderRow={({ member }) => (
          <MemberRow group={group} member={member} onPress={() => setChosenId(member.id)} />
        )}
        header={header}
      />
      {editing && <GroupTextSheet group={group} text={editing} onClose={() => setEditing(undefined)} />}
      {chosen && <MemberSheet group={group} member={chosen} onClose={() => setChosenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingBottom: SPACE.md } });
