import type { Occasion } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Blank } from "@/components/ui/Blank";
import { Callout } from "@/components/ui/Callout";
import { PlusButton } from "@/components/ui/GlyphButton";
import { Loaded } from "@/components/ui/Loaded";
import { LongList } from "@/components/ui/LongList";
import { TabScreen } from "@/components/ui/Screens";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useOccasions } from "@/hooks/events";
import { useGroups } from "@/hooks/groups";
import { useToday } from "@/hooks/useToday";
import { agendaLines } from "./agenda";
import { NeedsGroup } from "./NeedsGroup";
import { OccasionCard } from "./OccasionCard";

const addOccasion = (): void => router.push("/event");

const remindersOff = (
  <Callout
    icon="notifications-off-outline"
    text="Event reminders are off."
    action={
      <ActionButton title="Settings" look="quiet" compact onPress={() => router.navigate("/settings")} />
    }
  />
);

const noEvents = (
  <Blank
    icon="calendar-outline"
    title="No events yet"
    message="Add a birthday or a holiday. The group is reminded a week before, and on the day."
  >
    <ActionButton title="Add your first event" onPress={addOccasion} />
  </Blank>
);

function Agenda({ occasions }: { occasions: Occasion[] }): ReactNode {
  const today = useToday();
  const { notifyEvents } = useMe();
  return (
    <LongList
      data={agendaLines(occasions, today)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      // An event that is added at the top belongs in view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={notifyEvents ? null : remindersOff}
      renderItem={({ item: line }) => (
        <View style={styles.line}>
          {line.kind === "heading" ? (
            <SectionHeading title={line.key} />
          ) : (
            <OccasionCard
              occasion={line.occasion}
              onPress={() => router.push({ pathname: "/event", params: { eventId: line.occasion.id } })}
            />
          )}
        </View>
      )}
    />
  );
}

export function EventsScreen(): ReactNode {
  const occasions = useOccasions();
  const hasNoGroup = useGroups().data?.length === 0;
  const blank = hasNoGroup ? <NeedsGroup /> : noEvents;
  return (
    <TabScreen
      title="Events"
      scroll={occasions.data?.length === 0}
      actions={!hasNoGroup && <PlusButton label="Add an event" onPress={addOccasion} />}
    >
      <Loaded query={occasions}>{(all) => (all.length > 0 ? <Agenda occasions={all} /> : blank)}</Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: SPACE.md } });
