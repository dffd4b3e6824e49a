import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ComponentProps, type ReactNode } from "react";
import { EmptyView } from "@/components/ui/EmptyView";
import { useGroupEvents } from "@/hooks/resources/events";
import { useGroups } from "@/hooks/resources/groups";
import { usePeople } from "@/hooks/resources/people";
import { useToday } from "@/hooks/ui/useToday";
import type { GiftEntry } from "./giftEntries";
import { GiftLinesView } from "./GiftLinesView";
import { shoppingLines, type ClaimFilter } from "./shoppingList";
import { useClaimActions, type ClaimActions } from "./useClaimActions";

const NONE_MATCH: Record<ClaimFilter, ComponentProps<typeof EmptyView>> = {
  all: { icon: "gift-outline", title: "Everything is given", message: "Your past gifts are under Given." },
  claimed: { icon: "checkmark-done", title: "All bought", message: "What you claim next waits here." },
  purchased: {
    icon: "bag-outline",
    title: "Nothing purchased yet",
    message: "Tick the circle beside a gift once you have bought it.",
  },
};

/** The gifts under one filter. Mount it afresh for another, which also lets ticked rows find their place. */
export function ShoppingLines({ entries, filter }: { entries: GiftEntry[]; filter: ClaimFilter }): ReactNode {
  const today = useToday();
  const people = usePeople().data ?? [];
  const events = useGroupEvents().data ?? [];
  const groups = useGroups().data ?? [];
  const actions = useClaimActions();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  useFocusEffect(useCallback(() => () => setTicked({}), []));

  const setPurchased: ClaimActions["setPurchased"] = (claim, purchased) => {
    setTicked((before) => ({ [claim.item.id]: !purchased, ...before }));
    actions.setPurchased(claim, purchased);
  };
  return (
    <GiftLinesView
      lines={shoppingLines({ entries, filter, ticked, people, events, today, groups })}
      entries={entries}
      actions={{ ...actions, setPurchased }}
      empty={<EmptyView {...NONE_MATCH[filter]} />}
    />
  );
}
