import type { Group } from "@shared/api";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TickBar } from "@/components/lists/WishTicks";
import { AppText } from "@/components/ui/AppText";
import { Chips } from "@/components/ui/Chips";
import { column } from "@/components/ui/column";
import { Loaded } from "@/components/ui/Loaded";
import { nameMatcher } from "@/components/ui/nameSearch";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { CheckRow, RowGroup } from "@/components/ui/Rows";
import { PushedScreen } from "@/components/ui/Screens";
import { SearchableList } from "@/components/ui/SearchableList";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useGroup } from "@/hooks/resources/groups";
import { useEditMembership } from "@/hooks/resources/memberships";
import { useIsStillHere } from "@/hooks/ui/useIsStillHere";
import { useTicks } from "@/hooks/ui/useTicks";
import { useUnsavedInput } from "@/hooks/ui/useUnsavedInput";
import { leaveScreen } from "@/lib/ui/navigation";
import { groupAddress } from "../addresses";
import { GroupGone } from "../GroupGone";
import { namesakeInWords } from "../groupWords";
import { rosterRows } from "../roster/rosterRows";

const OPTIONS = [
  { value: "everyone", label: "Everyone" },
  { value: "some", label: "Only some" },
] as const;

function GiveToForm({ group }: { group: Group }): ReactNode {
  const me = useMe();
  const editMembership = useEditMembership(group.id);
  const isStillHere = useIsStillHere();
  const [chosen, setChosen] = useState<"everyone" | "some">();
  const stored = group.giveToIds ? "some" : "everyone";
  const whom = chosen ?? stored;
  const rows = rosterRows(group, me.id, "").filter(({ key }) => key !== me.id);
  const ticks = useTicks(
    rows.map(({ person }) => person),
    group.giveToIds?.map((id) => ({ id })),
  );
  useUnsavedInput((whom !== stored || (whom === "some" && ticks.isChanged)) && !editMembership.isSent);
  const save = (): void =>
    editMembership.attempt(
      { giveToIds: whom === "some" ? ticks.ids : null },
      () => isStillHere() && leaveScreen(groupAddress(group.id)),
    );

  return (
    <>
      <View style={styles.choice}>
        <Chips label="Whom I give to" options={OPTIONS} value={whom} onChange={setChosen} />
        <AppText kind="detail" ink="muted">
          Who should get a gift from you? Only you see this.
        </AppText>
      </View>
      <View style={column.fill}>
        {whom === "some" && rows.length > 0 && (
          <SearchableList
            searchLabel="Search this group"
            size={rows.length}
            rowsFor={(search) => rows.filter(({ person }) => nameMatcher(search)(person))}
            renderRow={({ person, member }) => (
              <RowGroup>
                <CheckRow
                  title={person.name}
                  detail={member ? namesakeInWords(member, group.members) : "Child"}
                  leading={<PersonAvatar person={person} size={36} />}
                  checked={ticks.has(person.id)}
                  onChange={() => ticks.toggle(person.id)}
                />
              </RowGroup>
            )}
          />
        )}
      </View>
      <TickBar title="Save" busy={editMembership.isPending} onPress={save} />
    </>
  );
}

export function GiveToScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroup(groupId);
  return (
    <PushedScreen
      title="Whom I give to"
      subtitle={query.data?.name}
      backTo={groupAddress(groupId)}
      scroll={false}
    >
      <Loaded query={query} gone={<GroupGone />}>
        {(group) => <GiveToForm group={group} />}
      </Loaded>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACE.xs, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
