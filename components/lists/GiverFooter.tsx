import type { GiverList, Person } from "@shared/api";
import { LIMITS } from "@shared/limits";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/constants/metrics";
import { useNudge } from "@/hooks/lists";
import { usePeople } from "@/hooks/people";
import { showToast } from "@/lib/toast";
import { openEditor } from "./addresses";

interface GiverFooterProps {
  list: GiverList;
  groupId?: string;
}

export function IdeaLink({ owner }: { owner: Person }): ReactNode {
  return (
    <LinkRow
      icon="bulb-outline"
      title="Thought of something else?"
      detail={`Add a gift that ${owner.name} won't see.`}
      onPress={() => openEditor({ ownerId: owner.id, kind: "idea" })}
    />
  );
}

function NudgeLine({ list: { owner, items }, groupId }: GiverFooterProps): ReactNode {
  const nudge = useNudge(owner.id);
  const people = usePeople();
  const sharedGroupId = groupId ?? people.data?.find(({ id }) => id === owner.id)?.groupIds[0];
  const isSparse = items.length < LIMITS.sparseList;
  const reader = owner.type === "child" ? `${owner.name}'s parents` : owner.name;
  return (
    <View style={styles.nudge}>
      <Txt kind="detail" ink="muted" style={styles.words}>
        {isSparse
          ? `Not much to choose from? Ask ${reader} for more wishes.`
          : `You can nudge when a list has fewer than ${LIMITS.sparseList} wishes.`}
      </Txt>
      <ActionButton
        title="Nudge"
        icon="hand-right-outline"
        compact
        look={isSparse ? "filled" : "outline"}
        disabled={!isSparse || !sharedGroupId}
        busy={nudge.isPending}
        onPress={() => sharedGroupId && nudge.attempt(sharedGroupId, () => showToast(`You nudged ${reader}`))}
      />
    </View>
  );
}

/** What a giver can do when nothing on the list suits. */
export function GiverFooter(props: GiverFooterProps): ReactNode {
  return (
    <RowGroup>
      <NudgeLine {...props} />
      <IdeaLink owner={props.list.owner} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  nudge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1 },
});
