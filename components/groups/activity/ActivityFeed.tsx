import type { ActivityEntry, ActivityKind } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { EmptyView } from "@/components/ui/EmptyView";
import type { IconName } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Loaded } from "@/components/ui/Loaded";
import { LongList } from "@/components/ui/LongList";
import { Panel } from "@/components/ui/Panel";
import { SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { useActivity } from "@/hooks/resources/activity";
import { useOlderPage } from "@/hooks/ui/useOlderPage";
import { useToday } from "@/hooks/ui/useToday";
import { pastDayInWords, timeOfDay } from "@/lib/wording/dateWords";
import { GroupGone } from "../GroupGone";
import { entryInWords } from "./activityWords";

const KIND_LOOKS: Record<ActivityKind, { icon: IconName; ink: Ink }> = {
  member_joined: { icon: "person-add-outline", ink: "success" },
  item_added: { icon: "gift-outline", ink: "accent" },
  child_added: { icon: "happy-outline", ink: "child" },
};

const nothingYet = (
  <EmptyView
    icon="pulse-outline"
    title="Nothing has happened yet"
    message="New members, children and wishes appear here. Claims never do."
  />
);

interface EntryCardProps {
  entry: ActivityEntry;
  previous: ActivityEntry | undefined;
  onOpen: (personId: string) => void;
}

function EntryCard({ entry, previous, onOpen }: EntryCardProps): ReactNode {
  const today = useToday();
  const { icon, ink } = KIND_LOOKS[entry.kind];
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
        <IconDisc icon={icon} ink={ink} />
        <View style={column.fill}>
          <AppText>{sentence}</AppText>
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
  return (
    <Loaded query={query} gone={<GroupGone />}>
      {({ entries }) => (
        <LongList
          data={entries}
          ListEmptyComponent={nothingYet}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item, index }) => (
            <EntryCard entry={item} previous={entries[index - 1]} onOpen={onOpen} />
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
});
