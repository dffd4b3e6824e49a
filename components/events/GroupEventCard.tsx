import type { GroupEvent } from "@shared/api";
import { nextOccurrence } from "@shared/occurrences";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { useIsLargeText } from "@/components/ui/screenSize";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useMe } from "@/context/session";
import { useFirstReminderDate, useToday } from "@/hooks/ui/useToday";
import { dayOf, shortMonthOf, weekdayOf, whenInWords } from "@/lib/wording/dateWords";
import { reminderNotes, type ReminderNote } from "./agenda";
import { TYPE_LOOKS } from "./eventTypes";

function ReminderLine({ text, isDue }: ReminderNote): ReactNode {
  const palette = usePalette();
  const ink = isDue ? "accent" : "muted";
  return (
    <View style={[styles.reminder, isDue && [styles.due, { backgroundColor: palette.tint.accent }]]}>
      <Icon name={isDue ? "notifications" : "notifications-outline"} size={13} ink={ink} />
      <AppText kind="badge" ink={ink} style={styles.reminderText}>
        {text}
      </AppText>
    </View>
  );
}

export function GroupEventCard({ event, onPress }: { event: GroupEvent; onPress?: () => void }): ReactNode {
  const palette = usePalette();
  const largeText = useIsLargeText();
  const today = useToday();
  const firstReminderDate = useFirstReminderDate();
  const { notifyEvents } = useMe();
  const nextDate = nextOccurrence(event, today);
  const date = nextDate ?? event.date;
  const { label: typeName, stripe } = TYPE_LOOKS[event.type];

  const when = `${weekdayOf(date)}, ${whenInWords(date, today).replace(/^on /, "")}`;
  const about = [event.groupName, event.personName ?? (event.type !== "other" && typeName)];
  const facts = [...about, event.yearly && "Yearly"].filter(Boolean).join(" · ");
  const reminders = notifyEvents ? reminderNotes(event, today, firstReminderDate) : [];
  const label = [event.title, when, facts, ...reminders.map(({ text }) => text)].join(". ");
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
        {reminders.length > 0 && (
          <View style={styles.reminders}>
            {reminders.map((note) => (
              <ReminderLine key={note.text} {...note} />
            ))}
          </View>
        )}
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
  reminders: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    marginTop: SPACE.sm,
  },
  reminder: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, maxWidth: "100%" },
  reminderText: { flexShrink: 1 },
  due: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
});
