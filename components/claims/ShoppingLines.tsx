import type { ClaimsReply } from "@shared/api";
import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { EmptyView } from "@/components/ui/EmptyView";
import { LongList } from "@/components/ui/LongList";
import { useGroupEvents } from "@/hooks/resources/events";
import { usePeople } from "@/hooks/resources/people";
import { useToday } from "@/hooks/ui/useToday";
import { ClaimSheet } from "./ClaimSheet";
import { MyClaimRow } from "./MyClaimRow";
import { RecipientHead } from "./RecipientHead";
import { RecordRow } from "./RecordRow";
import { RecordSheet } from "./RecordSheet";
import { shoppingLines, type ClaimFilter, type ShoppingLine } from "./shoppingList";
import { useClaimActions, type ClaimActions } from "./useClaimActions";

const NONE_MATCH: Record<ClaimFilter, ComponentProps<typeof EmptyView>> = {
  all: { icon: "gift-outline", title: "Everything is given", message: "Your past gifts are under Given." },
  claimed: { icon: "checkmark-done", title: "All bought", message: "What you claim next waits here." },
  purchased: {
    icon: "bag-outline",
    title: "Nothing purchased yet",
    message: "Tick the circle beside a gift once you have bought it.",
  },
  given: {
    icon: "gift-outline",
    title: "Nothing given yet",
    message: "A purchase moves here once it is marked as received.",
  },
};

interface ShoppingLinesProps {
  gifts: ClaimsReply;
  filter: ClaimFilter;
}

/** The claims under one filter. Mount it afresh for another, which also lets ticked rows go. */
export function ShoppingLines({ gifts, filter }: ShoppingLinesProps): ReactNode {
  const today = useToday();
  const people = usePeople();
  const events = useGroupEvents();
  const actions = useClaimActions();
  const [lingering, setLingering] = useState<string[]>([]);
  const [openId, setOpenId] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setLingering([]), []));

  const setPurchased: ClaimActions["setPurchased"] = (claim, purchased) => {
    setLingering((ids) => [...ids, claim.item.id]);
    actions.setPurchased(claim, purchased);
  };
  const setGiven: ClaimActions["setGiven"] = (claim, ...rest) => {
    setLingering((ids) => ids.filter((id) => id !== claim.item.id));
    actions.setGiven(claim, ...rest);
  };
  const lines = shoppingLines({
    ...gifts,
    filter,
    lingering,
    today,
    people: people.data ?? [],
    events: events.data ?? [],
  });
  const opened = gifts.claims.find(({ item }) => item.id === openId);
  const openedRecord = gifts.records.find(({ id }) => id === openId);
  // Once its claim is gone the sheet stays shut, even if Undo brings the claim back.
  if (openId && !opened && !openedRecord) setOpenId(null);

  function renderLine(line: ShoppingLine): ReactElement {
    if (line.kind === "recipient") return <RecipientHead line={line} today={today} />;
    if (line.kind === "record")
      return <RecordRow record={line.record} isLast={line.isLast} onOpen={setOpenId} />;
    return (
      <MyClaimRow claim={line.claim} isLast={line.isLast} onPurchased={setPurchased} onOpen={setOpenId} />
    );
  }

  return (
    <>
      <LongList
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        ListEmptyComponent={<EmptyView {...NONE_MATCH[filter]} />}
        renderItem={({ item }) => renderLine(item)}
      />
      {opened && (
        <ClaimSheet
          claim={opened}
          actions={{ ...actions, setPurchased, setGiven }}
          onClose={() => setOpenId(null)}
        />
      )}
      {openedRecord && <RecordSheet record={openedRecord} onClose={() => setOpenId(null)} />}
    </>
  );
}
