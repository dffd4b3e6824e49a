import type { ReactNode } from "react";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { useGivenGifts } from "@/hooks/resources/gifts";
import { usePeople } from "@/hooks/resources/people";
import { entriesOf } from "./giftEntries";
import { GiftLinesView } from "./GiftLinesView";
import { historyLines } from "./givenHistory";
import { useClaimActions } from "./useClaimActions";

const nothingGiven = (
  <EmptyView
    icon="gift-outline"
    title="Nothing given yet"
    message="Gifts move here once they are given or received."
  />
);

export function GivenLines(): ReactNode {
  const given = useGivenGifts();
  const people = usePeople().data ?? [];
  const actions = useClaimActions();
  const entries = given.data ? entriesOf(given.data) : [];
  return (
    <Loaded query={given}>
      {() => (
        <GiftLinesView
          inHistory
          lines={historyLines(entries, people)}
          entries={entries}
          actions={actions}
          empty={nothingGiven}
        />
      )}
    </Loaded>
  );
}
