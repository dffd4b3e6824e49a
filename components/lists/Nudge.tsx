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

export const isSparse = ({ items }: GiverList): boolean => items.length < LIMITS.sparseList;

/** Nudge belongs at the foot of a list, unless it is wanted and ideas have pushed the foot out of view. */
export const isNudgeAbove = (list: GiverList): boolean =>
  isSparse(list) && giftsOf(list).length >= LIMITS.sparseList;

export function NudgeButton({ list, groupId, quiet }: NudgeProps & { quiet?: boolean }): ReactNode {
  const { owner } = list;
  const nudge = useNudge(owner.id);
  const people = usePeople();
  const sharedGroupId = groupId ?? people.data?.find(({ id }) => id === owner.id)?.groupIds[0];

  function send(): void {
    if (sharedGroupId)
      nudge.attempt(sharedGroupId, () =>
        showToast(`Your nudge is waiting for ${readerOf(list)} in Gift List`),
      );
  }

  return (
    <ActionButton
      title="Nudge"
      icon={quiet ? undefined : "hand-right-outline"}
      compact
      look={!isSparse(list) ? "neutral" : quiet ? "quiet" : "filled"}
      disabled={!sharedGroupId || !isSparse(list)}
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
        {isSparse(props.list)
          ? `Not much to choose from? Ask ${readerOf(props.list)} for more wishes.`
          : `You can nudge when a list has fewer than ${LIMITS.sparseList} wishes.`}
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
