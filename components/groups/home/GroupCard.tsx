import type { GroupOverview, Recipient } from "@shared/api";
import { nextOccurrence } from "@shared/occurrences";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { OCCASION_LOOKS } from "@/components/claims/occasionLooks";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { useIsLargeText, useIsNarrow } from "@/components/ui/screenSize";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useToday } from "@/hooks/ui/useToday";
import { whenInWords } from "@/lib/wording/dateWords";
import { counted } from "@/lib/wording/words";
import { Coverage } from "../Coverage";
import { coverageInWords } from "../groupWords";

/** The date is worked out again, since a copy kept for offline use may be days old. */
function nextEventInWords({ nextEvent }: GroupOverview, today: string): string | null {
  const date = nextEvent && nextOccurrence(nextEvent, today);
  return date ? `${nextEvent.title} ${whenInWords(date, today)}` : null;
}

function Faces({ people }: { people: Recipient[] }): ReactNode {
  const borderColor = usePalette().card;
  const most = useIsNarrow() ? 3 : 4;
  if (useIsLargeText()) return null;
  return people.slice(0, most).map((person, nth) => (
    <View key={person.id} style={[styles.face, nth > 0 && styles.overlapping, { borderColor }]}>
      <PersonAvatar person={person} size={30} />
    </View>
  ));
}

interface GroupCardProps {
  group: GroupOverview;
  /** Of all groups. */
  people: Recipient[];
  onOpen: () => void;
}

export function GroupCard({ group, people, onOpen }: GroupCardProps): ReactNode {
  const { id, name, memberCount, nextEvent } = group;
  const palette = usePalette();
  const members = counted(memberCount, "member");
  const next = nextEventInWords(group, useToday());
  const { ink, icon } = OCCASION_LOOKS[nextEvent?.type ?? "other"];
  const isForNext = next !== null && group.coverage.occasion?.title === nextEvent?.title;
  const coverage = isForNext ? { ...group.coverage, occasion: null } : group.coverage;
  const spoken = [name, members, next, coverage.total > 0 && coverageInWords(coverage)];
  return (
    <Panel label={spoken.filter(Boolean).join(", ")} onPress={onOpen} style={styles.card}>
      <View style={styles.line}>
        <View style={column.fill}>
          <AppText kind="name">{name}</AppText>
          <AppText kind="detail" ink="muted">
            {members}
          </AppText>
        </View>
        <Faces people={people.filter(({ groupIds }) => groupIds.includes(id))} />
      </View>
      {next !== null && (
        <View style={[styles.line, styles.event, { backgroundColor: palette.tint[ink] }]}>
          <Icon name={icon} size={20} ink={ink} />
          <View style={column.fill}>
            <AppText kind="label">{next}</AppText>
            {isForNext && <Coverage coverage={coverage} />}
          </View>
        </View>
      )}
      {!isForNext && <Coverage coverage={coverage} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  event: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: 10, borderRadius: RADIUS.control },
  face: { borderWidth: 2, borderRadius: RADIUS.round },
  overlapping: { marginLeft: -SPACE.md },
});
