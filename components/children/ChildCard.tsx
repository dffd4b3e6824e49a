import type { Child } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { listAddress } from "@/components/lists/addresses";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { IconButton } from "@/components/ui/IconButton";
import { Hairline, Panel } from "@/components/ui/Panel";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useDeleteChild } from "@/hooks/resources/children";
import { useGroups } from "@/hooks/resources/groups";
import { useToday } from "@/hooks/ui/useToday";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import { childDeletionQuestion, factsAbout } from "./childWords";
import { MoveRequests } from "./MoveRequests";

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
          {!largeText && <PersonAvatar person={child} />}
          <AppText kind="name" level={2} style={column.fill}>
            {name}
          </AppText>
        </View>
        {facts.map((fact) => (
          <AppText key={fact} kind="detail" ink="muted">
            {fact}
          </AppText>
        ))}
        <MoveRequests child={child} />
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
        <IconButton
          icon="create-outline"
          label={`Edit ${name}`}
          ink="muted"
          onPress={() => router.push({ pathname: "/child", params: { childId: id } })}
        />
        <IconButton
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
