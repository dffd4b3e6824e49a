import type { GroupOverview, Recipient } from "@shared/api";
import { useMemo, type ReactNode } from "react";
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
import { useGiftSummary } from "../useGiftSummary";
import { byNextOccasion } from "./peopleOrder";

const AVATAR_SIZE = 56;
const FACE_WIDTH = 78;
const NAME_LINES = 2;

interface Choosing {
  /** By person: what tells two of one name apart. */
  remarks: Map<string, string>;
  selectedId: string | undefined;
  onOpen: (personId: string) => void;
}

const useFontScale = (): number => Math.min(Math.max(useWindowDimensions().fontScale, 1), MOST_SCALE.frame);

/** The first word, then the rest. Left to wrap, a word wider than the avatar would break in the middle. */
function linesOf(name: string): string[] {
  const [first = "", ...rest] = name.split(" ");
  return [first, rest.join(" ")].filter(Boolean);
}

function Face({ person, remarks, selectedId, onOpen }: Choosing & { person: Recipient }): ReactNode {
  const palette = usePalette();
  const { gifts, spoken } = useGiftSummary(person);
  const width = FACE_WIDTH * useFontScale();
  const remark = remarks.get(person.id);
  const selected = person.id === selectedId;
  return (
    <Tappable
      label={remark ? `${spoken}, ${remark}` : spoken}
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
        {remark ? (
          <AppText
            kind="badge"
            ink="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_SCALE.frame}
          >
            {remark}
          </AppText>
        ) : null}
      </View>
    </Tappable>
  );
}

/** Everyone from every group, once each. A tick marks those for whom the viewer has a gift. */
export function PeopleRow(props: Choosing & { people: Recipient[]; groups: GroupOverview[] }): ReactNode {
  const { people, groups, ...choosing } = props;
  const events = useGroupEvents().data;
  const today = useToday();
  const ordered = useMemo(
    () => byNextOccasion(people, groups, events ?? [], today),
    [people, groups, events, today],
  );
  const lines =
    NAME_LINES + Number(people.some(({ id, name }) => choosing.remarks.has(id) && linesOf(name).length > 1));
  const height = AVATAR_SIZE + SPACE.section + lines * TYPE.badge.lineHeight * useFontScale();
  return (
    <>
      {ordered.byOccasion && (
        <AppText kind="label" ink="muted" level={2} style={styles.heading}>
          Whose occasion is next
        </AppText>
      )}
      <View role="group" aria-label="People" style={[styles.row, { height }]}>
        <LongList
          horizontal
          data={ordered.people}
          keyExtractor={(person) => person.id}
          renderItem={({ item }) => <Face person={item} {...choosing} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.faces}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.xs },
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
