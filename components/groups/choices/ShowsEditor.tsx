import type { Audience, Group, Wish } from "@shared/api";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AudienceBadge } from "@/components/lists/AudienceBadge";
import { audienceMark, isPrivate } from "@/components/lists/listWords";
import { ModeBar } from "@/components/lists/ModeBar";
import { WishScroller } from "@/components/lists/WishScroller";
import { TickBar, TickCard } from "@/components/lists/WishTicks";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { SPACE } from "@/constants/metrics";
import { useEditMembership } from "@/hooks/resources/memberships";
import { useTicks } from "@/hooks/ui/useTicks";
import { useUnsavedInput } from "@/hooks/ui/useUnsavedInput";
import { showToast } from "@/lib/ui/toast";
import { ShowsChips } from "./ShowsChips";

type ManagedWish = Wish & Partial<Audience>;

interface ShowsEditorProps {
  group: Group;
  wishes: ManagedWish[];
  /** Those of them that the group sees now. */
  shown: Wish[];
  onDone: () => void;
}

const EXPLANATIONS = {
  all: "It sees every wish that you don't hide, new ones too.",
  picked: "It sees only what you tick. Unticking a wish can undo a claim.",
};

const PRIVATE: Audience = { groupIds: [] };

/** The choice and the picks are saved together, so that no claim on a picked wish is released in between. */
export function ShowsEditor({ group, wishes, shown, onDone }: ShowsEditorProps): ReactNode {
  const editMembership = useEditMembership(group.id);
  const [shows, setShows] = useState(group.shows);
  const picks =
    group.shows === "picked" ? shown : wishes.filter(({ groupIds }) => groupIds?.includes(group.id));
  const ticks = useTicks(wishes, picks);
  const isPicking = shows === "picked";
  const isChanged = shows !== group.shows || (isPicking && ticks.isChanged);
  const askFirst = useUnsavedInput(isChanged && !editMembership.isSent);

  const save = (): void =>
    editMembership.attempt(
      isPicking ? { shows, pickIds: ticks.changedTo(true), unpickIds: ticks.changedTo(false) } : { shows },
      () => {
        showToast(`Saved what ${group.name} sees`);
        onDone();
      },
    );

  const isHidden = ({ groupIds = null }: ManagedWish): boolean => isPrivate({ groupIds });
  // "All" must not publish what was made private.
  const tickAll = (ticked: boolean): void =>
    ticks.setAll(ticked, ticked ? wishes.filter((wish) => !isHidden(wish)) : wishes);

  return (
    <>
      <ModeBar hint="Choose what this group sees.">
        <ActionButton title="Cancel" look="outline" compact onPress={() => askFirst(onDone)} />
      </ModeBar>
      <WishScroller
        rows={isPicking ? wishes : []}
        header={
          <View style={styles.header}>
            <ShowsChips value={shows} onChange={setShows} />
            <AppText kind="detail" ink="muted">
              {EXPLANATIONS[shows]}
            </AppText>
          </View>
        }
        renderRow={(wish) => (
          <TickCard
            wish={wish}
            ticks={ticks}
            {...(isHidden(wish) && {
              badges: <AudienceBadge audience={PRIVATE} />,
              state: audienceMark(PRIVATE),
            })}
          />
        )}
      />
      <TickBar
        all={
          isPicking
            ? { ticked: wishes.every((wish) => isHidden(wish) || ticks.has(wish.id)), onChange: tickAll }
            : undefined
        }
        title="Save"
        busy={editMembership.isPending}
        onPress={save}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.xs, paddingBottom: SPACE.sm } });
