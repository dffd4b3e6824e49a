import type { UpcomingOccasion } from "@shared/api";
import { upcomingOccasions } from "@shared/occurrences";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Panel } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { SPACE, TARGET } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useOccasions } from "@/hooks/events";
import { useToday } from "@/hooks/useToday";
import { whenInWords } from "@/lib/dateWords";
import { TYPE_LOOKS } from "./occasionTypes";

const MOST_SHOWN = 6;

function StripCard({ occasion, today }: { occasion: UpcomingOccasion; today: string }): ReactNode {
  const palette = usePalette();
  const when = whenInWords(occasion.nextDate, today);
  return (
    <Panel
      flush
      label={`${occasion.title}, ${when}`}
      stripe={palette.decoration[TYPE_LOOKS[occasion.type].stripe]}
      onPress={() => router.push({ pathname: "/event", params: { eventId: occasion.id } })}
      style={styles.card}
    >
      <Txt kind="label" numberOfLines={1}>
        {occasion.title}
      </Txt>
      <Txt kind="detail" ink="muted" numberOfLines={1}>
        {when}
      </Txt>
    </Panel>
  );
}

/** A group's next events, side by side. It reaches through the gutters of the screen that holds it. */
export function UpcomingStrip({ groupId }: { groupId: string }): ReactNode {
  const today = useToday();
  const ofGroup = (useOccasions().data ?? []).filter((occasion) => occasion.groupId === groupId);
  const upcoming = upcomingOccasions(ofGroup, today).slice(0, MOST_SHOWN);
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
      {upcoming.map((occasion) => (
        <StripCard key={occasion.id} occasion={occasion} today={today} />
      ))}
      <Panel
        flush
        label="Add an event"
        onPress={() => router.push({ pathname: "/event", params: { groupId } })}
        style={[styles.card, styles.add, upcoming.length === 0 && styles.alone]}
      >
        <Glyph name="add" size={20} ink="accent" />
        <Txt kind="label" ink="accent">
          Add an event
        </Txt>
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
