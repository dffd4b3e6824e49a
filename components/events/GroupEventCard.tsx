import type { GroupEvent } from "@shared/api";
import type { SameOccasion } from "@shared/occasions";
import { nextOccurrence } from "@shared/occurrences";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useMe } from "@/context/session";
import { useFirstReminderDate, useToday } from "@/hooks/ui/useToday";
import { dayOf, shortMonthOf, weekdayOf, whenInWords } from "@/lib/wording/dateWords";
import { inSeries } from "@/lib/wording/words";
import { reminderNote, type ReminderNote } from "./agenda";
import { TYPE_LOOKS } from "./eventTypes";

function ReminderLine({ text, isDue }: ReminderNote): ReactNode {
  const ink = isDue ? "accent" : "muted";
  return (
    <View style={styles.reminder}>
      <Icon name={isDue ? "notifications" : "notifications-outline"} size={13} ink={ink} />
      <AppText kind="badge" ink={ink} style={styles.reminderText}>
        {text}
      </AppText>
    </View>
  );
}

interface GroupEventCardProps {
  /** One occasion, in each of the groups that hold it. */
  events: SameOccasion<GroupEvent>;
  onPress?: () => void;
}

export function GroupEventCard({ events, onPress }: GroupEventCardProps): ReactNode {
  const [event] = events;
  const palette = usePalette();
  const largeText = useIsLargeText();
  const today = useToday();
  const firstReminderDate = useFirstReminderDate();
  const { notifyEvents } = useMe();
  const nextDate = nextOccurrence(event, today);
  const date = nextDate ?? event.date;
  const { label: typeName, stripe } = TYPE_LOOKS[event.type];

  const when = `${weekdayOf(date)}, ${whenInWords(date, today).replace(/^on /, "")}`;
  const groupNames = new Map(events.map(({ groupId, groupName }) => [groupId, groupName]));
  const subject = event.personName ?? (event.type !== "other" && typeName);
  // A birthday from a profile has the name in its title.
  const about = [inSeries([...groupNames.values()]), !event.fromProfile && subject];
  const facts = [...about, event.yearly && "Yearly"].filter(Boolean).join(" · ");
  const reminder = notifyEvents ? reminderNote(event, today, firstReminderDate) : null;
  const label = [event.title, when, facts, reminder?.text].filter(Boolean).join(". ");
  const press = onPress ? { onPress, label } : {};
  const mostLines = onPress && (largeText ? 3 : 2);
  return (
    <Panel
      {...press}
      stripe={nextDate ? palette.decoration[stripe] : palette.outline}
      style={[styles.card, !largeText && styles.dateBeside]}
    >
      <View style={largeText ? styles.dateLine : styles.date}>
        <AppText kind="badge" ink={nextDate ? "accent" : "muted"}>
          {shortMonthOf(date).toUpperCase()}
        </AppText>
        <AppText kind="heading" ink={nextDate ? "text" : "muted"}>
          {dayOf(date)}
        </AppText>
      </View>
      <View style={!largeText && styles.words}>
        <AppText kind="strong" numberOfLines={mostLines}>
          {event.title}
        </AppText>
        <AppText kind="detail">{when}</AppText>
        <AppText kind="detail" ink="muted" numberOfLines={mostLines}>
          {facts}
        </AppText>
        {reminder && <ReminderLine {...reminder} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, paddingHorizontal: SPACE.lg },
  dateBeside: { flexDirection: "row", gap: SPACE.md },
  dateLine: { flexDirection: "row", alignItems: "baseline", gap: SPACE.sm },
  date: { minWidth: 36, alignItems: "center", paddingTop: 2 },
  words: { flex: 1 },
  reminder: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, marginTop: SPACE.xs },
  reminderText: { flexShrink: 1 },
});
