import type { GroupOverview, Recipient } from "@shared/api";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { SearchableList } from "@/components/ui/SearchableList";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Spinner } from "@/components/ui/Spinner";
import { SPACE } from "@/constants/metrics";
import { useGroupEvents } from "@/hooks/resources/events";
import { usePeople } from "@/hooks/resources/people";
import { groupAddress } from "../addresses";
import { PersonCard } from "../PersonCard";
import { useOpenList } from "../usePanes";
import { GroupCard } from "./GroupCard";
import { homeRows, type HomeRow } from "./homeRows";
import { namesakeGroups } from "./peopleOrder";
import { PeopleRow } from "./PeopleRow";

interface GroupsOverviewProps {
  groups: GroupOverview[];
  selectedId: string | undefined;
}

const NOBODY: Recipient[] = [];

/** The row of people above the group cards, with a search through both. */
export function GroupsOverview({ groups, selectedId }: GroupsOverviewProps): ReactNode {
  const openPerson = useOpenList((person) => ({ pathname: "/", params: { person } }));
  const { data: people = NOBODY, isFetched, isLoadingError, refetch } = usePeople();
  const remarks = useMemo(() => namesakeGroups(people, groups), [people, groups]);
  const events = useGroupEvents();
  // Events decide the order of the people, and nothing should move once it can be tapped.
  if (!isFetched || !events.isFetched) return <Spinner />;

  const openGroup = (groupId: string): void => {
    const staysOpen = people.some(({ id, groupIds }) => id === selectedId && groupIds.includes(groupId));
    router.push(groupAddress(groupId, staysOpen ? selectedId : undefined));
  };

  const renderRow = (row: HomeRow): ReactNode => {
    if (row.kind === "heading") return <SectionHeading title={row.title} />;
    if (row.kind === "group")
      return <GroupCard group={row.group} people={people} onOpen={() => openGroup(row.key)} />;
    return (
      <PersonCard
        person={row.person}
        remark={remarks.get(row.key)}
        selected={row.key === selectedId}
        onOpen={openPerson}
      />
    );
  };

  return (
    <SearchableList
      searchLabel="Search groups and people"
      size={groups.length + people.length}
      rowsFor={(search) => homeRows(groups, people, search)}
      renderRow={renderRow}
      header={
        <View>
          {isLoadingError && (
            <Callout
              ink="warning"
              text="The people in your groups couldn't be loaded."
              action={<ActionButton title="Retry" look="quiet" compact onPress={() => void refetch()} />}
            />
          )}
          {people.length > 0 && (
            <PeopleRow
              people={people}
              groups={groups}
              remarks={remarks}
              selectedId={selectedId}
              onOpen={openPerson}
            />
          )}
          <View style={styles.heading}>
            <AppText kind="heading" level={2}>
              Your groups
            </AppText>
            <ActionButton
              title="Join with code"
              look="quiet"
              compact
              onPress={() => router.push("/join")}
              style={styles.join}
            />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  join: { paddingHorizontal: 0 },
});
