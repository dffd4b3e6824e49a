import type { GroupOverview } from "@shared/api";
import { nextOccurrence } from "@shared/occurrences";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { SPACE } from "@/constants/metrics";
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

export function GroupCard({ group, onOpen }: { group: GroupOverview; onOpen: () => void }): ReactNode {
  const { name, memberCount, coverage } = group;
  const members = counted(memberCount, "member");
  const nextEvent = nextEventInWords(group, useToday());
  const spoken = [name, members, nextEvent, coverage.total > 0 && coverageInWords(coverage)];
  return (
    <Panel label={spoken.filter(Boolean).join(", ")} onPress={onOpen} style={styles.card}>
      <View style={styles.line}>
        <View style={column.fill}>
          <AppText kind="name">{name}</AppText>
          <AppText kind="detail" ink="muted">
            {members}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} ink="muted" />
      </View>
      {nextEvent !== null && (
        <View style={styles.line}>
          <Icon name="calendar-outline" size={18} ink="accent" />
          <AppText kind="detail" style={column.fill}>
            {nextEvent}
          </AppText>
        </View>
      )}
      <Coverage coverage={coverage} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
