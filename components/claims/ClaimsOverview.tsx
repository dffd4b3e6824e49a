import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { LongList } from "@/components/ui/LongList";
import { Panel } from "@/components/ui/Panel";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { usePeople } from "@/hooks/resources/people";
import { counted, inOneLine } from "@/lib/wording/words";
import type { GiftEntry } from "./giftEntries";
import { byRecipient, progressOf, totalOf, type Bundle } from "./giftLines";

function TotalTile({ title, ink, entries }: { title: string; ink: Ink; entries: GiftEntry[] }): ReactNode {
  return (
    <View accessible style={[styles.tile, { backgroundColor: usePalette().tint[ink] }]}>
      <AppText kind="title" ink={ink}>
        {entries.length.toLocaleString("en")}
      </AppText>
      <AppText kind="strong">{title}</AppText>
      <AppText kind="detail" ink="muted">
        {totalOf(entries)}
      </AppText>
    </View>
  );
}

function PersonTotal({ recipient: { person }, entries }: Bundle): ReactNode {
  const { purchased, total } = progressOf(entries);
  return (
    <Panel flush style={styles.person}>
      <PersonAvatar person={person} size={40} />
      <View accessible style={column.fill}>
        <AppText kind="strong" numberOfLines={1}>
          {person.name}
        </AppText>
        <AppText kind="detail" ink="muted">
          {[
            totalOf(entries),
            inOneLine([counted(total, "gift"), total > purchased && `${total - purchased} to buy`]),
          ]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
      </View>
    </Panel>
  );
}

/** Beside My claims on a tablet: what the gifts not yet given come to, in all and for each person. */
export function ClaimsOverview({ entries }: { entries: GiftEntry[] }): ReactNode {
  const people = usePeople().data ?? [];
  const open = entries.filter(({ needed, given }) => needed && !given);
  return (
    <LongList
      focusable
      data={byRecipient(open, people)}
      keyExtractor={({ recipient }) => recipient.person.id}
      renderItem={({ item }) => <PersonTotal {...item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <AppText kind="heading" level={2} style={styles.heading}>
            All occasions
          </AppText>
          <View style={styles.tiles}>
            <TotalTile title="to buy" ink="accent" entries={open.filter(({ purchased }) => !purchased)} />
            <TotalTile title="purchased" ink="success" entries={open.filter(({ purchased }) => purchased)} />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.section + SPACE.sm, paddingBottom: SPACE.gutter },
  tiles: { flexDirection: "row", gap: SPACE.sm, paddingBottom: SPACE.lg },
  tile: { flex: 1, padding: SPACE.lg, borderRadius: RADIUS.card },
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    marginBottom: SPACE.sm,
  },
});
