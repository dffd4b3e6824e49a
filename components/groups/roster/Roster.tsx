import type { Group, GroupMember } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { UpcomingStrip } from "@/components/events/UpcomingStrip";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Panel } from "@/components/ui/Panel";
import { SearchableList } from "@/components/ui/SearchableList";
import { SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useMe } from "@/context/session";
import { useGroups } from "@/hooks/resources/groups";
import { groupAddress } from "../addresses";
import { PickPrompt } from "../choices/PickPrompt";
import { Coverage } from "../Coverage";
import { namesakeInWords, parenthoodInWords } from "../groupWords";
import { PersonCard } from "../PersonCard";
import { useOpenList } from "../usePanes";
import { ActivityLink, InviteButton } from "./GroupLinks";
import { everyoneIn, rosterRows, type RosterRow } from "./rosterRows";

function InvitationPrompt({ groupId }: { groupId: string }): ReactNode {
  return (
    <Panel style={styles.prompt}>
      <AppText kind="name" level={2}>
        Only you so far
      </AppText>
      <AppText ink="muted">Send the others a link. There is nothing to install.</AppText>
      <InviteButton groupId={groupId} look="filled" />
    </Panel>
  );
}

/** Asks a member who shares a name with another to add a surname or a picture. */
function NamesakePrompt({ members }: Pick<Group, "members">): ReactNode {
  const myId = useMe().id;
  const me = members.find(({ id }) => id === myId);
  if (!me || me.avatarUrl || !namesakeInWords(me, members)) return null;
  return (
    <Callout
      ink="warning"
      text={`Someone else here is called ${me.name}. Add a surname or a picture to tell you apart.`}
      action={
        <ActionButton
          title="Change"
          label="Change my name or picture"
          look="quiet"
          compact
          onPress={() => router.navigate("/settings")}
        />
      }
    />
  );
}

export function Roster({ group, selectedId }: { group: Group; selectedId: string | undefined }): ReactNode {
  const me = useMe();
  const palette = usePalette();
  const openPerson = useOpenList((personId) => groupAddress(group.id, personId));
  const everyone = everyoneIn(group);
  const coverage = useGroups().data?.find(({ id }) => id === group.id)?.coverage;

  const remarkOn = (member: GroupMember, hasChildElsewhere = false): string =>
    [namesakeInWords(member, group.members), hasChildElsewhere && parenthoodInWords(member)]
      .filter(Boolean)
      .join(" · ");

  const renderRow = ({ person, member, hasChildElsewhere, underParent }: RosterRow): ReactNode => (
    <View style={underParent && styles.underParent}>
      {underParent && <View style={[styles.branch, { borderColor: palette.decoration.turquoise }]} />}
      <PersonCard
        person={person}
        isAdmin={member?.role === "admin"}
        remark={member && remarkOn(member, hasChildElsewhere)}
        underParent={underParent}
        selected={person.id === selectedId}
        onOpen={openPerson}
      />
    </View>
  );

  return (
    <SearchableList
      searchLabel="Search this group"
      size={everyone.length}
      rowsFor={(search) => rosterRows(group, me.id, search)}
      renderRow={renderRow}
      header={
        <View style={styles.header}>
          {group.description ? <AppText selectable>{group.description}</AppText> : null}
          {group.members.length === 1 && <InvitationPrompt groupId={group.id} />}
          {group.shows === "picked" && <PickPrompt groupId={group.id} />}
          <NamesakePrompt members={group.members} />
          <UpcomingStrip groupId={group.id} />
          <View style={styles.coverage}>
            <View style={styles.progress}>{coverage && <Coverage coverage={coverage} />}</View>
            <ActivityLink groupId={group.id} />
          </View>
        </View>
      }
      footer={
        group.role === "admin" && group.members.length > 1 ? (
          <InviteButton groupId={group.id} look="tinted" />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  coverage: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.gutter },
  // Its words wrap before the button beside them does.
  progress: { flexGrow: 1, flexBasis: 160 },
  prompt: { gap: SPACE.xs },
  underParent: { paddingLeft: SPACE.section },
  branch: {
    position: "absolute",
    left: 10,
    top: -SPACE.xs,
    bottom: "50%",
    width: 14,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderBottomLeftRadius: 10,
  },
});
