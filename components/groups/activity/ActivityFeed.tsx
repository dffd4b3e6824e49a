import type { ActivityEntry, Person } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { LongList } from "@/components/ui/LongList";
import { Panel } from "@/components/ui/Panel";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import { useActivity } from "@/hooks/resources/activity";
import { useGroup } from "@/hooks/resources/groups";
import { useOlderPage } from "@/hooks/ui/useOlderPage";
import { useToday } from "@/hooks/ui/useToday";
import { pastDayInWords, timeOfDay } from "@/lib/wording/dateWords";
import { GroupGone } from "../GroupGone";
import { everyoneIn } from "../roster/rosterRows";
import { entryInWords } from "./activityWords";

const nothingYet = (
  <EmptyView
    icon="pulse-outline"
    title="Nothing has happened yet"
    message="New members, children and wishes appear here. Claims never do."
  />
);

interface EntryCardProps {
  entry: ActivityEntry;
  /** With their picture, which an entry lacks. */
  owner: Person | undefined;
  previous: ActivityEntry | undefined;
  onOpen: (personId: string) => void;
}

function EntryCard({ entry, owner, previous, onOpen }: EntryCardProps): ReactNode {
  const today = useToday();
  const largeText = useIsLargeText();
  const [sentence, day, time] = [
    entryInWords(entry),
    pastDayInWords(entry.createdAt, today),
    timeOfDay(entry.createdAt),
  ];
  return (
    <View style={styles.entry}>
      {(!previous || pastDayInWords(previous.createdAt, today) !== day) && (
        <AppText kind="label" ink="muted" level={2} style={previous && styles.laterDay}>
          {day}
        </AppText>
      )}
      <Panel
        flush
        label={`${sentence}, ${day} at ${time}`}
        onPress={() => onOpen(entry.listOwner.id)}
        style={styles.card}
      >
        {!largeText && <PersonAvatar person={owner ?? entry.listOwner} size={36} />}
        <View style={styles.words}>
          <AppText style={column.yielding}>{sentence}</AppText>
          <AppText kind="detail" ink="muted">
            {time}
          </AppText>
        </View>
      </Panel>
    </View>
  );
}

/** Newest first, a page at a time. Each entry opens the list that it is about. */
export function ActivityFeed({
  groupId,
  onOpen,
}: Pick<EntryCardProps, "onOpen"> & { groupId: string }): ReactNode {
  const query = useActivity(groupId);
  const older = useOlderPage(query);
  const group = useGroup(groupId).data;
  const people = new Map(group && everyoneIn(group).map((person) => [person.id, person]));
  return (
    <Loaded query={query} gone={<GroupGone />}>
      {({ entries }) => (
        <LongList
          data={entries}
          ListEmptyComponent={nothingYet}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item, index }) => (
            <EntryCard
              entry={item}
              owner={people.get(item.listOwner.id)}
              previous={entries[index - 1]}
              onOpen={onOpen}
            />
          )}
          // So that a new entry comes into view at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={
            older && (
              <ActionButton title="Show older" look="outline" busy={older.isComing} onPress={older.fetch} />
            )
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  laterDay: { marginTop: SPACE.md },
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.md },
});
