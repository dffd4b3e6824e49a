import type { Occasion } from "@shared/api";
import { nextOccurrence } from "@shared/occurrences";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Panel } from "@/components/ui/Panel";
import { useIsLargeText } from "@/components/ui/room";
import { Txt } from "@/components/ui/Txt";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useMe } from "@/context/session";
import { useToday } from "@/hooks/useToday";
import { dayOf, shortMonthOf, weekdayOf, whenInWords } from "@/lib/dateWords";
import { reminderNotes, type ReminderNote } from "./agenda";
import { TYPE_LOOKS } from "./occasionTypes";

function ReminderLine({ text, isDue }: ReminderNote): ReactNode {
  const palette = usePalette();
  const ink = isDue ? "accent" : "muted";
  return (
    <View style={[styles.reminder, isDue && [styles.due, { backgroundColor: palette.tint.accent }]]}>
      <Glyph name={isDue ? "notifications" : "notifications-outline"} size={13} ink={ink} />
      <Txt kind="badge" ink={ink} style={styles.reminderText}>
        {text}
      </Txt>
    </View>
  );
}

export function OccasionCard({ occasion, onPress }: { occasion: Occasion; onPress?: () => void }): ReactNode {
  const palette = usePalette();
  const largeText = useIsLargeText();
  const today = useToday();
  const { notifyEvents } = useMe();
  const nextDate = nextOccurrence(occasion, today);
  const date = nextDate ?? occasion.date;
  const { label: typeName, stripe } = TYPE_LOOKS[occasion.type];

  const when = `${weekdayOf(date)}, ${whenInWords(date, today).replace(/^on /, "")}`;
  const about = [occasion.groupName, occasion.personName ?? (occasion.type !== "other" && typeName)];
  const facts = [...about, occasion.yearly && "Yearly"].filter(Boolean).join(" · ");
  const reminders = notifyEvents ? reminderNotes(occasion, today) : [];
  const label = [occasion.title, when, facts, ...reminders.map(({ text }) => text)].join(". ");
  const press = onPress ? { onPress, label } : {};
  const mostLines = onPress && (largeText ? 3 : 2);
  return (
    <Panel
      {...press}
      stripe={nextDate ? palette.decoration[stripe] : palette.outline}
      style={[styles.card, !largeText && styles.dateBeside]}
    >
      <View style={largeText ? styles.dateLine : styles.date}>
        <Txt kind="badge" ink={nextDate ? "accent" : "muted"}>
          {shortMonthOf(date).toUpperCase()}
        </Txt>
        <Txt kind="heading" ink={nextDate ? "text" : "muted"}>
          {dayOf(date)}
        </Txt>
      </View>
      <View style={!largeText && styles.words}>
        <Txt kind="strong" numberOfLines={mostLines}>
          {occasion.title}
        </Txt>
        <Txt kind="detail">{when}</Txt>
        <Txt kind="detail" ink="muted" numberOfLines={mostLines}>
          {facts}
        </Txt>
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
