import type { GiverList } from "@shared/api";
import { LIMITS } from "@shared/limits";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import { useNudge } from "@/hooks/resources/lists";
import { usePeople } from "@/hooks/resources/people";
import { showToast } from "@/lib/ui/toast";
import { giftsOf } from "./gifts";

export interface NudgeProps {
  list: GiverList;
  groupId?: string;
}

const readerOf = ({ owner }: GiverList): string =>
  owner.type === "child" ? `${owner.name}'s parents` : owner.name;

/** Beneath so few rows, a line of its own is in view. Any longer list has the button above it. */
export const explainsNudge = (list: GiverList): boolean => giftsOf(list).length < LIMITS.sparseList;

export function NudgeButton({ list, groupId, quiet }: NudgeProps & { quiet?: boolean }): ReactNode {
  const { owner, items } = list;
  const nudge = useNudge(owner.id);
  const people = usePeople();
  const sharedGroupId = groupId ?? people.data?.find(({ id }) => id === owner.id)?.groupIds[0];
  const hasEnough = items.length >= LIMITS.sparseList;

  function send(): void {
    if (hasEnough)
      showToast(`A nudge asks for more wishes, when a list has fewer than ${LIMITS.sparseList}.`);
    else if (sharedGroupId) nudge.attempt(sharedGroupId, () => showToast(`You nudged ${readerOf(list)}`));
  }

  return (
    <ActionButton
      title="Nudge"
      icon={quiet ? undefined : "hand-right-outline"}
      compact
      look={hasEnough ? "muted" : quiet ? "quiet" : "filled"}
      disabled={!sharedGroupId}
      busy={nudge.isPending}
      onPress={send}
      style={quiet && styles.quiet}
    />
  );
}

export function NudgeLine(props: NudgeProps): ReactNode {
  const stacked = useIsLargeText();
  return (
    <View style={[styles.line, !stacked && styles.sideBySide]}>
      <AppText kind="detail" ink="muted" style={!stacked && column.fill}>
        {`Not much to choose from? Ask ${readerOf(props.list)} for more wishes.`}
      </AppText>
      <NudgeButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  quiet: { paddingHorizontal: 0 },
  line: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  sideBySide: { flexDirection: "row", alignItems: "center" },
});
