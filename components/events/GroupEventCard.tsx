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

/** Spelled out once a reminder is near, and until then just its day. */
function ReminderMark({ text, nextDay, isDue }: ReminderNote): ReactNode {
  const ink = isDue ? "accent" : "muted";
  return (
    <View style={styles.reminder}>
      <Icon name={isDue ? "notifications" : "notifications-outline"} size={13} ink={ink} />
      <AppText kind="badge" ink={ink} style={styles.reminderText}>
        {isDue ? text : nextDay}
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
  const person = event.personName && !event.title.includes(event.personName) && event.personName;
  const about = [inSeries([...groupNames.values()]), person].filter(Boolean).join(" · ");
  const sort = [event.type !== "other" && typeName, event.yearly && "Yearly"].filter(Boolean).join(" · ");
  const reminder = notifyEvents ? reminderNote(event, today, firstReminderDate) : null;
  const label = [event.title, when, about, sort, reminder?.text].filter(Boolean).join(". ");
  const press = onPress ? { onPress, label } : {};
  const mostLines = onPress && (largeText ? 3 : 2);
  return (
    <Panel
      {...press}
      stripe={nextDate ? palette.decoration[stripe] : palette.outline}
      style={[styles.card, onPress && styles.inRow, !largeText && styles.dateBeside]}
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
        <View style={!largeText && styles.titleLine}>
          <AppText kind="strong" numberOfLines={mostLines} style={!largeText && styles.words}>
            {event.title}
          </AppText>
          {reminder?.isDue === false && <ReminderMark {...reminder} />}
        </View>
        <AppText kind="detail" ink="muted" numberOfLines={mostLines}>
          <AppText kind="detail">{when}</AppText> · {about}
        </AppText>
        {!onPress && sort ? (
          <AppText kind="detail" ink="muted">
            {sort}
          </AppText>
        ) : null}
        {reminder?.isDue && <ReminderMark {...reminder} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
  // As tall as the card beside it.
  inRow: { flexGrow: 1 },
  dateBeside: { flexDirection: "row", gap: SPACE.md },
  dateLine: { flexDirection: "row", alignItems: "baseline", gap: SPACE.sm },
  date: { minWidth: 36, alignItems: "center", paddingTop: 2 },
  words: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm },
  reminder: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, marginTop: SPACE.xs },
  reminderText: { flexShrink: 1 },
});
