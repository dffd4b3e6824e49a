import type { UpcomingEvent } from "@shared/api";
import { upcomingEvents } from "@shared/occurrences";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { SPACE, TARGET } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useGroupEvents } from "@/hooks/resources/events";
import { useToday } from "@/hooks/ui/useToday";
import { whenInWords } from "@/lib/wording/dateWords";
import { TYPE_LOOKS } from "./eventTypes";

const MOST_SHOWN = 6;

function StripCard({ event, today }: { event: UpcomingEvent; today: string }): ReactNode {
  const palette = usePalette();
  const when = whenInWords(event.nextDate, today);
  return (
    <Panel
      flush
      label={`${event.title}, ${when}`}
      stripe={palette.decoration[TYPE_LOOKS[event.type].stripe]}
      onPress={() => router.push({ pathname: "/event", params: { eventId: event.id } })}
      style={styles.card}
    >
      <AppText kind="label" numberOfLines={1}>
        {event.title}
      </AppText>
      <AppText kind="detail" ink="muted" numberOfLines={1}>
        {when}
      </AppText>
    </Panel>
  );
}

/** A group's next events, side by side. It reaches through the gutters of the screen that holds it. */
export function UpcomingStrip({ groupId }: { groupId: string }): ReactNode {
  const today = useToday();
  const ofGroup = (useGroupEvents().data ?? []).filter((event) => event.groupId === groupId);
  const upcoming = upcomingEvents(ofGroup, today).slice(0, MOST_SHOWN);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      role="group"
      aria-label="Upcoming events"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {upcoming.map((event) => (
        <StripCard key={event.id} event={event} today={today} />
      ))}
      <Panel
        flush
        label="Add an event"
        onPress={() => router.push({ pathname: "/event", params: { groupId } })}
        style={[styles.card, styles.add, upcoming.length === 0 && styles.alone]}
      >
        <Icon name="add" size={20} ink="accent" />
        <AppText kind="label" ink="accent">
          Add an event
        </AppText>
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  cards: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
  card: {
    justifyContent: "center",
    minHeight: 62,
    maxWidth: 220,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  alone: { flexGrow: 1, maxWidth: "100%", minHeight: TARGET },
  add: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
