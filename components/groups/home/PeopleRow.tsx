import type { Recipient } from "@shared/api";
import { upcomingEvents } from "@shared/occurrences";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { LongList } from "@/components/ui/LongList";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { Tappable } from "@/components/ui/Tappable";
import { RADIUS, SPACE } from "@/constants/metrics";
import { MOST_SCALE, TYPE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { useGroupEvents } from "@/hooks/resources/events";
import { useToday } from "@/hooks/ui/useToday";
import { giftSummaryOf } from "../giftSummary";
import { inGivingOrder } from "./homeRows";

const AVATAR_SIZE = 56;
const FACE_WIDTH = 78;
const NAME_LINES = 2;

interface Choosing {
  selectedId: string | undefined;
  onOpen: (personId: string) => void;
}

const useFontScale = (): number => Math.min(Math.max(useWindowDimensions().fontScale, 1), MOST_SCALE.frame);

/** The first word, then the rest. Left to wrap, a word wider than the avatar would break in the middle. */
function linesOf(name: string): string[] {
  const [first = "", ...rest] = name.split(" ");
  return [first, rest.join(" ")].filter(Boolean);
}

function Face({ person, selectedId, onOpen }: Choosing & { person: Recipient }): ReactNode {
  const palette = usePalette();
  const { gifts, spoken } = giftSummaryOf(person);
  const width = FACE_WIDTH * useFontScale();
  const selected = person.id === selectedId;
  return (
    <Tappable
      label={spoken}
      onPress={() => onOpen(person.id)}
      {...(selected && { "aria-current": true })}
      style={[styles.face, { width }]}
    >
      <View style={[styles.ring, selected && { borderColor: palette.fill }]}>
        <PersonAvatar person={person} size={AVATAR_SIZE} />
        {gifts !== null && (
          <View style={[styles.tick, { backgroundColor: palette.success, borderColor: palette.card }]}>
            <Icon name="checkmark" size={14} ink="onFill" />
          </View>
        )}
      </View>
      <View style={styles.name}>
        {linesOf(person.name).map((line, nth) => (
          <AppText
            key={nth}
            kind="badge"
            ink={selected ? "accent" : "text"}
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_SCALE.frame}
          >
            {line}
          </AppText>
        ))}
      </View>
    </Tappable>
  );
}

/** Everyone from every group, once each. A tick marks those for whom the viewer has a gift. */
export function PeopleRow({ people, ...choosing }: Choosing & { people: Recipient[] }): ReactNode {
  const upcoming = upcomingEvents(useGroupEvents().data ?? [], useToday());
  const fontScale = useFontScale();
  const height = AVATAR_SIZE + SPACE.section + NAME_LINES * TYPE.badge.lineHeight * fontScale;
  return (
    <View role="group" aria-label="People" style={[styles.row, { height }]}>
      <LongList
        horizontal
        data={inGivingOrder(people, upcoming)}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <Face person={item} {...choosing} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.faces}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It scrolls through the page's gutters.
  row: { marginHorizontal: -SPACE.gutter },
  faces: { paddingHorizontal: SPACE.md },
  face: { alignItems: "center", gap: 2, marginTop: 2, paddingHorizontal: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: RADIUS.round },
  tick: {
    position: "absolute",
    right: -2,
    bottom: -2,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  name: { alignSelf: "stretch" },
});
