import type { Child } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { listAddress } from "@/components/lists/addresses";
import { ActionButton } from "@/components/ui/ActionButton";
import { column } from "@/components/ui/column";
import { GlyphButton } from "@/components/ui/GlyphButton";
import { Hairline, Panel } from "@/components/ui/Panel";
import { Portrait } from "@/components/ui/Portrait";
import { useIsLargeText } from "@/components/ui/room";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useDeleteChild } from "@/hooks/children";
import { useGroups } from "@/hooks/groups";
import { useToday } from "@/hooks/useToday";
import { askToConfirm } from "@/lib/confirmation";
import { refuseIfOffline } from "@/lib/connectivity";
import { childDeletionQuestion, factsAbout } from "./childWords";

export function ChildCard({ child }: { child: Child }): ReactNode {
  const { id, name } = child;
  const facts = factsAbout(child, useGroups().data ?? [], useMe().id, useToday());
  const largeText = useIsLargeText();
  const deleteChild = useDeleteChild();

  const askToDelete = async (): Promise<void> => {
    if (refuseIfOffline()) return;
    if (await askToConfirm(childDeletionQuestion(child))) deleteChild.attempt(id);
  };

  return (
    <Panel flush>
      <View style={styles.about}>
        <View style={styles.who}>
          {!largeText && <Portrait person={child} />}
          <Txt kind="name" level={2} style={column.fill}>
            {name}
          </Txt>
        </View>
        {facts.map((fact) => (
          <Txt key={fact} kind="detail" ink="muted">
            {fact}
          </Txt>
        ))}
      </View>
      <Hairline />
      <View style={styles.actions}>
        <ActionButton
          title="Open list"
          label={`Open list of ${name}`}
          icon="gift-outline"
          look="quiet"
          compact
          onPress={() => router.push(listAddress(id))}
          style={styles.open}
        />
        <GlyphButton
          icon="create-outline"
          label={`Edit ${name}`}
          ink="muted"
          onPress={() => router.push({ pathname: "/child", params: { childId: id } })}
        />
        <GlyphButton
          icon="trash-outline"
          label={`Delete ${name}`}
          ink="muted"
          onPress={() => void askToDelete()}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  about: { gap: SPACE.xs, padding: SPACE.lg },
  who: { flexDirection: "row", alignItems: "center", gap: SPACE.md, marginBottom: SPACE.xs },
  actions: { flexDirection: "row", alignItems: "center", padding: SPACE.xs },
  open: { flexShrink: 1, marginRight: "auto" },
});
