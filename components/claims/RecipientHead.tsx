import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { whenInWords } from "@/components/events/occasionWords";
import { column } from "@/components/ui/column";
import { GlyphButton } from "@/components/ui/GlyphButton";
import { Portrait } from "@/components/ui/Portrait";
import { ProgressLine } from "@/components/ui/ProgressLine";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/constants/metrics";
import { CardSlice } from "./CardSlice";
import { openListOf } from "./openList";
import type { RecipientLine } from "./shoppingList";

export function RecipientHead({ line, today }: { line: RecipientLine; today: string }): ReactNode {
  const { recipient, hasList, progress, nextOccasion } = line;
  return (
    <CardSlice isFirst>
      <View style={styles.person}>
        <Portrait person={recipient} size={40} />
        <View style={column.fill}>
          <Txt kind="name" level={2} numberOfLines={2}>
            {recipient.name}
          </Txt>
          {nextOccasion && (
            <View style={styles.occasion}>
              <Txt kind="detail" ink="muted" numberOfLines={1} style={styles.occasionTitle}>
                {nextOccasion.title}
              </Txt>
              <Txt kind="detail" ink="muted">
                {whenInWords(nextOccasion.nextDate, today)}
              </Txt>
            </View>
          )}
        </View>
        {hasList && (
          <GlyphButton
            icon="chevron-forward"
            ink="muted"
            label={`Open ${recipient.name}'s list`}
            onPress={() => openListOf(recipient.id)}
          />
        )}
      </View>
      {progress && progress.total > 0 && (
        <View style={styles.progress}>
          <View style={column.fill}>
            <ProgressLine
              label={`Purchased for ${recipient.name}`}
              done={progress.purchased}
              total={progress.total}
            />
          </View>
          <Txt kind="badge" ink={progress.purchased === progress.total ? "success" : "muted"}>
            {progress.purchased} of {progress.total} purchased
          </Txt>
        </View>
      )}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: SPACE.xs,
  },
  occasion: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xs },
  occasionTitle: { maxWidth: "100%" },
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
});
