import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openListFromClaims } from "@/components/lists/addresses";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { IconButton } from "@/components/ui/IconButton";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { ProgressLine } from "@/components/ui/ProgressLine";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import { whenInWords } from "@/lib/wording/dateWords";
import { CardSlice } from "./CardSlice";
import type { Progress, RecipientLine } from "./shoppingList";

function PurchaseProgress({ name, purchased, total }: Progress & { name: string }): ReactNode {
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressLine label={`Purchased for ${name}`} done={purchased} total={total} />
      </View>
      <AppText kind="badge" ink={purchased === total ? "success" : "muted"} style={styles.count}>
        {purchased} of {total} purchased
      </AppText>
    </View>
  );
}

export function RecipientHead({ line, today }: { line: RecipientLine; today: string }): ReactNode {
  const largeText = useIsLargeText();
  const { recipient, hasList, progress, nextEvent } = line;
  return (
    <CardSlice isFirst>
      <View style={styles.person}>
        {!largeText && <PersonAvatar person={recipient} size={40} />}
        <View style={column.fill}>
          <AppText kind="name" level={2} numberOfLines={2}>
            {recipient.name}
          </AppText>
          {nextEvent && (
            <View style={styles.event}>
              <AppText kind="detail" ink="muted" numberOfLines={1} style={styles.occasionTitle}>
                {nextEvent.title}
              </AppText>
              <AppText kind="detail" ink="muted">
                {whenInWords(nextEvent.nextDate, today)}
              </AppText>
            </View>
          )}
          {progress && progress.total > 0 && <PurchaseProgress name={recipient.name} {...progress} />}
        </View>
        {hasList && (
          <IconButton
            icon="chevron-forward"
            ink="muted"
            label={`Open ${recipient.name}'s list`}
            onPress={() => openListFromClaims(recipient.id)}
          />
        )}
      </View>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: 10,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  event: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xs },
  occasionTitle: { maxWidth: "100%" },
  progress: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    columnGap: SPACE.sm,
    marginTop: 2,
  },
  bar: { flexGrow: 1, minWidth: 48, paddingVertical: SPACE.xs },
  count: { flexShrink: 1 },
});
