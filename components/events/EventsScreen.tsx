import type { GroupEvent } from "@shared/api";
import type { SameOccasion } from "@shared/occasions";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ReminderReachLine } from "@/components/reminders/ReminderReachLine";
import { ActionButton } from "@/components/ui/ActionButton";
import { column } from "@/components/ui/column";
import { EmptyView } from "@/components/ui/EmptyView";
import { PlusButton } from "@/components/ui/IconButton";
import { Loaded } from "@/components/ui/Loaded";
import { LongList } from "@/components/ui/LongList";
import { TabScreen } from "@/components/ui/Screens";
import { useIsLargeText, useIsWide } from "@/components/ui/screenSize";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SPACE } from "@/constants/metrics";
import { useGroupEvents } from "@/hooks/resources/events";
import { useGroups } from "@/hooks/resources/groups";
import { useToday } from "@/hooks/ui/useToday";
import { agendaLines } from "./agenda";
import { GroupChoiceSheet } from "./GroupChoiceSheet";
import { GroupEventCard } from "./GroupEventCard";
import { NeedsGroup } from "./NeedsGroup";

const addEvent = (): void => router.push("/event");
const openEvent = ({ id }: GroupEvent): void => router.push({ pathname: "/event", params: { eventId: id } });

const noEvents = (
  <EmptyView
    icon="calendar-outline"
    title="No events yet"
    message="Add a birthday or a holiday. The group is reminded a week before, and on the day."
  >
    <ActionButton title="Add your first event" onPress={addEvent} />
  </EmptyView>
);

function Agenda({ events }: { events: GroupEvent[] }): ReactNode {
  const today = useToday();
  const largeText = useIsLargeText();
  const perRow = useIsWide() && !largeText ? 2 : 1;
  const [choosingAmong, setChoosingAmong] = useState<SameOccasion<GroupEvent> | null>(null);
  // Each group's event is edited apart. Those from a profile are all the same.
  const open = (alike: SameOccasion<GroupEvent>): void =>
    alike.length > 1 && alike.some(({ fromProfile }) => !fromProfile)
      ? setChoosingAmong(alike)
      : openEvent(alike[0]);
  return (
    <>
      <LongList
        data={agendaLines(events, today, perRow)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        // An event that is added at the top belongs in view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<ReminderReachLine withRemedy />}
        renderItem={({ item: line }) => (
          <View style={styles.line}>
            {line.kind === "heading" ? (
              <SectionHeading title={line.key} />
            ) : (
              <View style={styles.row}>
                {Array.from({ length: perRow }, (_, place) => line.occasions[place]).map((alike, place) => (
                  <View key={place} style={column.fill}>
                    {alike && <GroupEventCard events={alike} onPress={() => open(alike)} />}
                  </View>
                ))}
              </View>
            )}
          </View>
        )}
      />
      {choosingAmong && (
        <GroupChoiceSheet
          events={choosingAmong}
          onChoose={openEvent}
          onClose={() => setChoosingAmong(null)}
        />
      )}
    </>
  );
}

export function EventsScreen(): ReactNode {
  const events = useGroupEvents();
  const hasNoGroup = useGroups().data?.length === 0;
  const empty = hasNoGroup ? <NeedsGroup /> : noEvents;
  return (
    <TabScreen
      title="Events"
      scroll={events.data?.length === 0}
      actions={!hasNoGroup && <PlusButton label="Add an event" onPress={addEvent} />}
    >
      <Loaded query={events}>{(all) => (all.length > 0 ? <Agenda events={all} /> : empty)}</Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: SPACE.md },
  row: { flexDirection: "row", gap: SPACE.md },
});
