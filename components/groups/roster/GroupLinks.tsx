import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { useIsWide } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import { groupPageAddress } from "../addresses";
import { useShowBeside } from "../usePanes";

export function ActivityLink({ groupId }: { groupId: string }): ReactNode {
  const wide = useIsWide();
  const showList = useShowBeside();
  // With two panes, the feed is what shows when no list does.
  const open = (): void => (wide ? showList(undefined) : router.push(groupPageAddress(groupId, "activity")));
  return <ActionButton title="Activity" look="quiet" compact onPress={open} style={styles.activity} />;
}

export function InviteButton({ groupId, look }: { groupId: string; look: "filled" | "tinted" }): ReactNode {
  return (
    <ActionButton
      title="Invite people"
      icon="person-add-outline"
      look={look}
      onPress={() => router.push(groupPageAddress(groupId, "invite"))}
      style={styles.invite}
    />
  );
}

const styles = StyleSheet.create({
  activity: { paddingHorizontal: 0 },
  invite: { marginTop: SPACE.sm },
});
